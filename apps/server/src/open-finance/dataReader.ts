import { addMonthsToDay, earlierOf, saoPauloDay, type Period } from '@pfa/core/calendar';
import { COMPANY_MARK, type BankBill } from '@pfa/core/ledger';
import { apiBase, dataCalls, type ApiFamily, type ApiHosts, type ReadKind } from './allowList.ts';
import type { ReceiverContext } from './context.ts';
import { fault, isFault } from './faults.ts';
import { authorised, jsonOf } from './gateway.ts';
import { readAllPages } from './paging.ts';
import { accountItem, accountRowItem, parseBalance } from './parsers/accounts.ts';
import { billItem, cardItem, cardRowItem } from './parsers/cards.ts';
import { resourceItem } from './parsers/consents.ts';
import { parseLimits } from './parsers/limits.ts';
import { allItemsOf, type ItemParser } from './parsers/parse.ts';
import { grantedBy } from './permissions.ts';
import type { BankReader, RowFeed } from './reader.ts';

/** A bank may take five minutes to list the resources of a new consent. */
const RESOURCE_WAITS_MS = [100, 200, 500, 1000, 2000, 4000, 8000, ...Array<number>(20).fill(15_000)];
const LONGEST_PLAN_MONTHS = 48;
const CARDS = 'credit-cards-accounts';

/** One consent's side of a read. */
export interface ReadAccess {
  cpf: string;
  permissions: string[];
  accessToken: string;
  newAccessToken(): Promise<string>;
  logRead(kind: ReadKind): Promise<void>;
}

const feedPath = (feed: RowFeed) => (feed === 'recent' ? 'transactions-current' : 'transactions');
const between = (field: string, { from, to }: Period) => ({ [`from${field}`]: from, [`to${field}`]: to });

export function createDataReader(context: ReceiverContext, hosts: ApiHosts, access: ReadAccess): BankReader {
  const { gateway, vault, now } = context;
  const passage = gateway.passage(dataCalls(hosts), access.logRead);
  const send = authorised(passage, access.newAccessToken, access.accessToken);
  const get = (url: URL) => send({ method: 'GET', url: url.href });

  const counterparties = new Map([[access.cpf, 'self']]);
  const accountRow = accountRowItem((document) => {
    const mark = document.length > access.cpf.length ? COMPANY_MARK : '';
    const counterparty = counterparties.get(document) ?? mark + vault.digest(document);
    counterparties.set(document, counterparty);
    return counterparty;
  });
  const today = saoPauloDay(now());
  const cardRow = cardRowItem(today);

  function urlOf(family: ApiFamily, path: string[], query: Record<string, string> = {}): URL {
    const base = apiBase(hosts, family);
    if (!base) throw fault('not-offered');
    const url = new URL([base, ...path.map(encodeURIComponent)].join('/'));
    url.search = new URLSearchParams(query).toString();
    return url;
  }

  const list = async <Item>(parseItem: ItemParser<Item>, ...where: Parameters<typeof urlOf>) =>
    readAllPages(get, urlOf(...where), parseItem);

  async function getWhenReady(url: URL) {
    for (const wait of RESOURCE_WAITS_MS) {
      const reply = await get(url);
      if (reply.status !== 202) return reply;
      await gateway.pause(wait);
    }
    throw fault('unavailable', 'A instituição ainda não preparou os seus dados');
  }

  /** On cards 2.3.1, which gives no closing date, a call without dates would mean today's lines only. */
  async function linesOfBill(cardId: string, bill: BankBill) {
    const path = ['accounts', cardId, 'bills', bill.externalId, 'transactions'];
    if (bill.closingDate) return list(cardRow, CARDS, path);
    const since = (months: number) => {
      const period = { from: addMonthsToDay(today, -months), to: earlierOf(today, bill.dueDate) };
      return list(cardRow, CARDS, path, between('TransactionDate', period));
    };
    return since(LONGEST_PLAN_MONTHS).catch((error: unknown) => {
      if (isFault(error, 'refused')) return since(12);
      throw error;
    });
  }

  return {
    granted: grantedBy(access.permissions),
    async resources() {
      const listing = await readAllPages(getWhenReady, urlOf('resources', ['resources']), resourceItem);
      return allItemsOf(listing).filter((resource) => resource !== null);
    },
    accounts: () => list(accountItem, 'accounts', ['accounts']),
    cards: () => list(cardItem, CARDS, ['accounts']),
    balance: async (id) => parseBalance(jsonOf(await get(urlOf('accounts', ['accounts', id, 'balances'])))),
    accountRows: (id, feed, period) =>
      list(accountRow, 'accounts', ['accounts', id, feedPath(feed)], between('BookingDate', period)),
    limits: async (id) => parseLimits(jsonOf(await get(urlOf(CARDS, ['accounts', id, 'limits'])))),
    cardRows: (id, feed, period) =>
      list(cardRow, CARDS, ['accounts', id, feedPath(feed)], between('TransactionDate', period)),
    bills: (id, dueWithin) => list(billItem, CARDS, ['accounts', id, 'bills'], between('DueDate', dueWithin)),
    async billRows(cardId, bill) {
      const { items, unreadable } = await linesOfBill(cardId, bill);
      return { items: items.map((row) => ({ ...row, billExternalId: bill.externalId })), unreadable };
    },
  };
}
