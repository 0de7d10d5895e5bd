import { addDays, monthOf, type Day } from '@pfa/core/calendar';
import type { CategoryId } from '@pfa/core/categories';
import type { ConsentScope } from '@pfa/core/contracts/consents';
import type { Home } from '@pfa/core/contracts/home';
import { accountItem, balanceItem, cardItem, rowItem, type Holdings } from '@pfa/stand-in-bank';
import { afterAll, beforeAll, expect, test } from 'vitest';
import type { Member } from '../../apps/server/src/testing/member.ts';
import { startWorld, type World } from '../../apps/server/src/testing/world.ts';
import { playStep, type Step } from '../steps.ts';
import { issue } from './card.ts';
import { figureOf } from './figures.ts';
import { centsOf, dayOf, isListed, notesOf, readLines, type Line } from './lines.ts';

const DOCUMENTS: Record<string, string> = {
  landlord: '11144477735',
  friend: '39053344705',
  employer: '11222333000181',
  company: '45997418000153',
};

interface Holding {
  kind: 'account' | 'card';
  bank: string;
  name: string;
  settings: Line['notes'];
  lines: Line[];
}

interface Stage {
  world: World;
  member: Member;
  today: Day;
  holdings: Holding[];
  /** Changes every id of rows and bills, as some banks do under a new consent. */
  idPrefix: string;
  hasLinked: boolean;
}

function accountOf({ name, settings, lines }: Holding, { today, member }: Stage) {
  const documents: Record<string, string | undefined> = { ...DOCUMENTS, self: member.cpf };
  const rows = lines.filter((line) => isListed(line, today));
  return {
    account: accountItem({ id: name, type: name === 'savings' ? name : 'checking' }),
    balance: balanceItem(centsOf(settings.balance ?? '1000'), {
      investedCents: centsOf(settings.swept ?? '0'),
    }),
    transactions: rows.map(({ id, notes, ...row }) => {
      const status = (['pending', 'scheduled'] as const).find((each) => each in notes);
      return rowItem({
        ...row,
        id: status ? undefined : id,
        status,
        time: notes.at,
        party: documents[notes.party ?? ''],
      });
    }),
  };
}

function bankStep(bank: string, stage: Stage): Step {
  const held = (kind: string) => stage.holdings.filter((each) => each.bank === bank && each.kind === kind);
  const isOldApi = held('card').some(({ settings }) => '2.3.1' in settings);
  const holdings = JSON.stringify({
    accounts: held('account').map((holding) => accountOf(holding, stage)),
    cards: held('card').map(({ name, settings, lines }) => ({
      account: cardItem({ id: name, name }),
      ...issue(lines, settings, stage.today, isOldApi),
    })),
  }).replace(/"(transactionId|billId)":"/g, `$&${stage.idPrefix}`);
  const cardsVersion = isOldApi ? '2.3.1' : '2.4.0';
  return {
    do: 'bank',
    institution: bank,
    name: `Banco ${bank}`,
    cardsVersion,
    ...(JSON.parse(holdings) as Holdings),
  };
}

const run = ({ world, member }: Stage, step: Step) => playStep(world, member, step);
const banksOf = ({ holdings }: Stage) => new Set(holdings.map(({ bank }) => bank));

function setDay(stage: Stage, day: Day, time = '15:00'): void {
  stage.today = day;
  stage.world.setNow(`${day}T${time}:00-03:00`);
}

async function link(stage: Stage, institution: string, scopes: string[] = []): Promise<void> {
  stage.hasLinked = true;
  await run(stage, bankStep(institution, stage));
  await run(stage, {
    do: 'connect',
    institution,
    scopes: scopes.length ? (scopes as ConsentScope[]) : undefined,
  });
}

async function sync(stage: Stage, day: Day, down?: string): Promise<void> {
  setDay(stage, day);
  for (const bank of banksOf(stage)) await run(stage, bankStep(bank, stage));
  if (down) await run(stage, { do: 'down', institution: down });
  await run(stage, { do: 'sync' });
}

async function see(stage: Stage, wanted: string): Promise<void> {
  const home = await stage.member.get<Home>('/home');
  const seen = [];
  for (const claim of wanted.split(', ')) {
    const name = claim.slice(0, claim.lastIndexOf(' '));
    seen.push(`${name} ${await figureOf(name, stage.member, home, monthOf(stage.today))}`);
  }
  expect(seen.join(', ')).toBe(wanted);
}

async function act(stage: Stage, verb: string, [first = '', ...rest]: string[]): Promise<unknown> {
  if (verb === 'link') return link(stage, first, rest);
  if (!stage.hasLinked) for (const bank of banksOf(stage)) await link(stage, bank);
  switch (verb) {
    case 'see':
      return see(stage, [first, ...rest].join(' '));
    case 'sync':
      return sync(stage, dayOf(first), notesOf(rest).down);
    case 'daily':
      while (stage.today < dayOf(first)) await sync(stage, addDays(stage.today, 1));
      return;
    case 'new-ids':
      return (stage.idPrefix += 'n');
    case 'renew':
      await run(stage, bankStep(first, stage));
      return run(stage, { do: verb, institution: first });
    case 'expire':
    case 'revoke':
      return run(stage, { do: verb, institution: first });
    case 'file':
    case 'rule': {
      const [description, categoryId] = [rest.join(' '), first as CategoryId];
      return run(stage, { do: 'categorise', description, categoryId, rule: verb === 'rule' });
    }
    case 'limit':
      return run(stage, {
        do: 'budget',
        month: monthOf(stage.today),
        limits: { [first]: centsOf(rest.join()) },
      });
    case 'own': {
      const row = (await stage.member.transactions()).find(
        ({ description }) => description === rest.join(' '),
      );
      return stage.member.patch(`/transactions/${row?.id}`, { ownTransfer: first === 'yes' });
    }
    default:
      throw new Error(`Unknown step "${verb}"`);
  }
}

async function play(world: World, script: string[]): Promise<void> {
  world.bank.reset();
  const member = await world.signUp();
  const stage: Stage = { world, member, today: '', holdings: [], idPrefix: '', hasLinked: false };
  setDay(stage, '2026-06-18');
  for (const [index, text] of script.entries()) {
    const [verb = '', ...words] = text.split(' ');
    const [first = '', ...rest] = words;
    if (/^\d/.test(verb)) stage.holdings.at(-1)?.lines.push(...readLines(text, `row-${index}`));
    else if (verb === 'today') setDay(stage, dayOf(first), rest[0]);
    else if (verb === 'account' || verb === 'card') {
      const [bank = '', name = verb] = first.split('/');
      stage.holdings.push({ kind: verb, bank, name, settings: notesOf(rest), lines: [] });
    } else await act(stage, verb, words);
  }
}

/**
 * Makes a test of each paragraph, whose first line works out the right value. A story starts on 18 June 2026,
 * an account holds R$ 1.000 unless told, and every bank is linked before the first step that is not a `link`.
 */
export function stories(text: string): void {
  let world: World;
  beforeAll(async () => void (world = await startWorld()));
  afterAll(() => world.close());
  for (const paragraph of text.trim().split('\n\n')) {
    const [title = '', ...script] = paragraph.split('\n').map((line) => line.trim());
    test(title, () => play(world, script));
  }
}
