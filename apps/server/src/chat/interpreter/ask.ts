import type { Period } from '@pfa/core/calendar';
import type { AccountChoice, CallOf, QuestionContext, ToolCall } from '../calls.ts';
import type { Cue } from './lexicon.ts';
import { accountsOfType, resolveMentions } from './slots/accounts.ts';
import { slotsOf, type Slots } from './slots/index.ts';
import { cutTo } from './text/words.ts';
import type { Tokens } from './token.ts';
import type { AccountWord } from './vocabulary/subjects.ts';

/** One question, with what its story and the turn before it lend. */
export interface Ask extends Slots {
  today: string;
  linked: readonly AccountChoice[];
  /** Whether it has any of these cues. */
  has: (...cues: Cue[]) => boolean;
}

export type Calls = ToolCall | ToolCall[];

/** Reads one family of questions, or leaves the question to the next. */
export type Intent = (ask: Ask) => Calls | undefined;

const MOST_ACCOUNTS = 50;

export function askOf(tokens: Tokens, { today, accounts }: QuestionContext): Ask {
  const slots = slotsOf(tokens, today, accounts);
  const cues = new Set<Cue>();
  for (const token of slots.tokens) for (const cue of token.cues) cues.add(cue);
  const isCued = (cue: Cue) => cues.has(cue);
  return Object.assign(slots, { today, linked: accounts, has: (...wanted: Cue[]) => wanted.some(isCued) });
}

export function firstReading<Args extends unknown[]>(
  readers: readonly ((...args: Args) => Calls | undefined)[],
  ...args: Args
): Calls | undefined {
  return readers.reduce<Calls | undefined>((found, read) => found ?? read(...args), undefined);
}

export function clarify(reason: CallOf<'clarify'>['reason'], tokens: Tokens = []): ToolCall {
  const words = [...new Set(tokens.map(({ typed }) => cutTo(typed, 100)))].slice(0, 10);
  return words.length > 0 ? { tool: 'clarify', reason, words } : { tool: 'clarify', reason };
}

export const periodsOf = ({ periods }: Ask): Period[] => periods.flatMap(({ period }) => period ?? []);
export const isAboutPast = (ask: Ask): boolean => periodsOf(ask).some(({ to }) => to < ask.today);
export const hasSubject = ({ subjects }: Ask): boolean => subjects.length > 0;
export const hasPeriod = ({ periods }: Ask): boolean => periods.length > 0;
export const hasAccount = ({ accounts }: Ask): boolean => accounts.length > 0;
export const namesBank = ({ accounts }: Ask): boolean => accounts.some(({ ids }) => ids);

export function namesCard({ accounts, linked }: Ask): boolean {
  const isCard = (id: string) => accountsOfType(linked, 'credit').some((card) => card.id === id);
  return (
    accounts.length > 0 &&
    accounts.every(({ word, ids = [] }) => (word ? word === 'credit' : ids.length > 0 && ids.every(isCard)))
  );
}

/** The accounts of each mention, among those that a tool reads. */
export function accountGroups(ask: Ask, among?: AccountWord): string[][] {
  const usable = accountsOfType(ask.linked, among).filter(({ id }) => !ask.excludedAccountIds.includes(id));
  if (hasAccount(ask)) return resolveMentions(ask.accounts, usable);
  return ask.excludedAccountIds.length > 0 ? [usable.map(({ id }) => id)] : [];
}

function whichAccount(offered: AccountChoice[]): ToolCall {
  const accountIds = offered.slice(0, MOST_ACCOUNTS).map(({ id }) => id);
  return accountIds.length > 0 ? { tool: 'clarify', reason: 'account', accountIds } : clarify('account');
}

/** Runs `build` with the named accounts, or asks back when a name fits none. "O cartão" alone names them all. */
export function withAccounts(
  ask: Ask,
  among: AccountWord | undefined,
  build: (accountIds: string[] | undefined) => Calls,
): Calls {
  const isGeneral =
    ask.excludedAccountIds.length === 0 && ask.accounts.every(({ word, ids }) => word === among && !ids);
  const groups = isGeneral ? [] : accountGroups(ask, among);
  if (groups.some((ids) => ids.length === 0)) return whichAccount(accountsOfType(ask.linked, among));
  return build(groups.length > 0 ? [...new Set(groups.flat())].slice(0, MOST_ACCOUNTS) : undefined);
}
