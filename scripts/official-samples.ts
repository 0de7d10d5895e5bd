import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { isDeepStrictEqual } from 'node:util';
import {
  accountItem,
  accountRowItem,
  parseBalance,
} from '../apps/server/src/open-finance/parsers/accounts.ts';
import { billItem, cardItem, cardRowItem } from '../apps/server/src/open-finance/parsers/cards.ts';
import { parseConsent, resourceItem } from '../apps/server/src/open-finance/parsers/consents.ts';
import { parseLimits } from '../apps/server/src/open-finance/parsers/limits.ts';
import { allItemsOf, parsePage, type ItemParser } from '../apps/server/src/open-finance/parsers/parse.ts';
import { BankError } from '../apps/server/src/open-finance/reader.ts';

// Runs the official sample responses through the receiver's parsers, and compares each value that they
// accept with a second reading that shares no code with them. It opens files only, never a link in them.

type Raw = Record<string, unknown>;
/** One thing in a file: how the receiver reads it, and the fields that the second reading expects. */
type Reading = { actual(): unknown; expected(): object };
type Reader = (body: Raw) => Reading[];

function cents(money: unknown): number {
  const [whole = '', fraction = ''] = String((money as Raw).amount).split('.');
  const tenThousandths = BigInt(whole + fraction.padEnd(4, '0'));
  return Number((tenThousandths + (whole.startsWith('-') ? -50n : 50n)) / 100n);
}

const row = (item: Raw, money: unknown) => ({
  externalId: item.transactionId,
  description: String(item.transactionName).trim(),
  amountCents: item.creditDebitType === 'DEBITO' ? 0 - cents(money) : cents(money),
  occurredAt: new Date(Date.parse(String(item.transactionDateTime)) - 3 * 3_600_000)
    .toISOString()
    .slice(0, 10),
});

const list =
  (parser: ItemParser<unknown>, expected: (item: Raw) => object): Reader =>
  (body) =>
    [body.data as Raw | Raw[]].flat().map((item) => ({
      actual: () =>
        allItemsOf(parsePage({ ...body, data: Array.isArray(body.data) ? [item] : item }, parser))[0] ?? {},
      expected: () => expected(item),
    }));

const whole =
  <Data>(parse: (body: unknown) => object, expected: (data: Data) => object): Reader =>
  (body) => [{ actual: () => parse(body), expected: () => expected(body.data as Data) }];

function expectedBalance(data: Raw) {
  const [available, invested] = [cents(data.availableAmount), cents(data.automaticallyInvestedAmount)];
  return { cents: available > 0 && available <= invested ? invested : available + invested };
}

function expectedLimits(lines: Raw[]) {
  const totals = lines.filter((line) => line.creditLineLimitType === 'LIMITE_CREDITO_TOTAL');
  const shared = totals.filter((line) => line.consolidationType === 'CONSOLIDADO').slice(0, 1);
  const counted = shared.length > 0 ? shared : totals;
  const sum = (field: string) =>
    counted.length > 0 ? counted.reduce((total, line) => total + cents(line[field]), 0) : null;
  return {
    usedCents: sum('usedAmount'),
    creditLimitCents: sum('limitAmount'),
    availableLimitCents: sum('availableAmount'),
  };
}

const accountRows = list(accountRowItem(String), (item) => row(item, item.transactionAmount));
const cardRows = list(cardRowItem('2100-01-01'), (item) => row(item, item.brazilianAmount));
const CARD = 'creditCards/get-accounts-creditcardaccountid';

/** The folders of the endpoints that the receiver calls. */
const READERS: Record<string, Reader> = {
  'accounts/get-accounts': list(accountItem, (item) => ({
    externalId: item.accountId,
    type: item.type === 'CONTA_POUPANCA' ? 'savings' : 'checking',
  })),
  'accounts/get-accounts-accountid-balances': whole(
    (body) => ({ cents: parseBalance(body).balanceCents }),
    expectedBalance,
  ),
  'accounts/get-accounts-accountid-transactions': accountRows,
  'accounts/get-accounts-accountid-transactions-current': accountRows,
  'consents/get-consents-consentid': whole(parseConsent, (data: Raw) => ({
    id: data.consentId,
    permissions: data.permissions,
    ...(data.status === 'AUTHORISED' && { state: 'authorised' }),
    expiresAt: new Date(String(data.expirationDateTime)),
  })),
  'creditCards/get-accounts': list(cardItem, (item) => ({
    externalId: item.creditCardAccountId,
    name: item.name,
  })),
  [`${CARD}-bills`]: list(billItem, (item) => ({
    externalId: item.billId,
    dueDate: item.dueDate,
    totalCents: cents(item.billTotalAmount),
    payments: (item.payments as Raw[]).map((payment) => ({
      paidAt: payment.paymentDate,
      cents: cents(payment),
      settles: /(REALIZADO|PARCELADO)$/.test(String(payment.valueType)),
    })),
  })),
  [`${CARD}-bills-billId-transactions`]: cardRows,
  [`${CARD}-limits`]: whole(parseLimits, expectedLimits),
  [`${CARD}-transactions`]: cardRows,
  [`${CARD}-transactions-current`]: cardRows,
  'resources/get-resources': list(resourceItem, (item) =>
    ['ACCOUNT', 'CREDIT_CARD_ACCOUNT'].includes(String(item.type))
      ? { externalId: item.resourceId, ...(item.status === 'AVAILABLE' && { status: 'available' }) }
      : {},
  ),
};

/** The samples predate the versions that banks serve. This undoes the three changes that refuse most of them. */
const modernised = (text: string) =>
  text
    .replace(/("amount"\s*:\s*)(-?[\d.]+)/g, '$1"$2"')
    .replace(/"transactionDate"\s*:\s*"([^"]*)"/g, '"transactionDateTime": "$1T15:00:00.000Z"')
    .replace(/"chargeIdentificator"\s*:\s*"[^"]*"/g, '"chargeIdentificator": null');

function outcomeOf({ actual, expected }: Reading): string {
  try {
    const value = actual() as Raw;
    const agrees = Object.entries(expected()).every(([field, wanted]) =>
      isDeepStrictEqual(value[field], wanted),
    );
    return agrees ? 'read' : 'MISREAD';
  } catch (error) {
    const field = error instanceof BankError && /campo (.*)\)/.exec(error.message)?.[1];
    return field ? `refused: ${field}` : 'MISREAD';
  }
}

function outcomesOf(text: string, reader: Reader): string[] {
  let body: Raw;
  try {
    body = JSON.parse(text) as Raw;
  } catch {
    return ['refused: not JSON'];
  }
  return reader(body).map(outcomeOf);
}

function report(title: string, root: string, prepare: (text: string) => string): void {
  const counts = new Map<string, number>();
  let files = 0;
  for (const [folder, reader] of Object.entries(READERS)) {
    for (const name of readdirSync(join(root, folder))) {
      files += 1;
      const text = new TextDecoder().decode(readFileSync(join(root, folder, name)));
      for (const outcome of outcomesOf(prepare(text), reader)) {
        counts.set(outcome, (counts.get(outcome) ?? 0) + 1);
        if (outcome !== 'MISREAD') continue;
        console.error(`Misread: ${folder}/${name}`);
        process.exitCode = 1;
      }
    }
  }
  const total = [...counts.values()].reduce((sum, count) => sum + count);
  console.log(`${title}: ${files} files, ${total} items, ${counts.get('MISREAD') ?? 0} misread`);
  for (const [outcome, count] of [...counts].sort(([, a], [, b]) => b - a)) {
    console.log(`${String(count).padStart(6)}  ${outcome}`);
  }
}

const [root] = process.argv.slice(2);
if (root) {
  report('As published', root, (text) => text);
  report('In the current format', root, modernised);
} else {
  console.error('Usage: npm run samples -- DIR');
  process.exitCode = 2;
}
