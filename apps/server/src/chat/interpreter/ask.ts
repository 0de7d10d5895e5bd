import type { Day } from '@pfa/core/calendar';
import type { AccountChoice, CallOf, ToolCall } from '../calls.ts';
import type { Cue } from './lexicon.ts';
import { accountsOfType, resolveMentions } from './slots/accounts.ts';
import type { Slots } from './slots/index.ts';
import type { Token } from './tokens.ts';
import type { AccountWord } from './vocabulary/subjects.ts';

/** One question, with what its story and the turn before it lend. */
export interface Ask extends Slots {
  tokens: Token[];
  today: Day;
  linked: readonly AccountChoice[];
  /** Whether it has any of these cues. */
  has(...cues: Cue[]): boolean;
  /** Whether any of its words or phrases is one of these. */
  says(pattern: RegExp): boolean;
}

/** Reads one family of questions, or leaves the question to the next. */
export type Intent = (ask: Ask) => ToolCall | ToolCall[] | undefined;

export function clarify(reason: CallOf<'clarify'>['reason'], tokens: readonly Token[] = []): ToolCall {
  const words = [...new Set(tokens.map(({ typed }) => typed.slice(0, 100)))].slice(0, 10);
  return words.length > 0 ? { tool: 'clarify', reason, words } : { tool: 'clarify', reason };
}

/** Asks back about whatever stands as a filter and can't be applied. */
export function doubtAbout({ strangers, unusable, accounts, subjects, tokens }: Ask): ToolCall | undefined {
  // Once the card or the shop is named, "sem multa" or "pra acabar" can't be meant as its name.
  const isSettled = subjects.length > 0 || accounts.some(({ ids }) => ids);
  const mayFilter = (token: Token) =>
    !isSettled || /^(com|de|do|da|e)$/.test(tokens[tokens.indexOf(token) - 1]?.text ?? '');
  const doubtful = [...strangers.filter(mayFilter), ...unusable];
  return doubtful.length > 0 ? clarify('unknown-words', doubtful) : undefined;
}

/** The accounts of each mention, among those that a tool reads. */
export function accountGroups(ask: Ask, among?: AccountWord): string[][] {
  const usable = accountsOfType(ask.linked, among).filter(({ id }) => !ask.excludedAccountIds.includes(id));
  if (ask.accounts.length > 0) return resolveMentions(ask.accounts, usable);
  return ask.excludedAccountIds.length > 0 ? [usable.map(({ id }) => id)] : [];
}

/** Runs `build` with the named accounts, or asks back when a name fits none. "O cartão" alone names them all. */
export function withAccounts(
  ask: Ask,
  among: AccountWord | undefined,
  build: (accountIds: string[] | undefined) => ReturnType<Intent>,
): ReturnType<Intent> {
  const isGeneral =
    ask.excludedAccountIds.length === 0 && ask.accounts.every(({ word, ids }) => word === among && !ids);
  const groups = isGeneral ? [] : accountGroups(ask, among);
  if (groups.some((ids) => ids.length === 0)) return clarify('account');
  return build(groups.length > 0 ? [...new Set(groups.flat())].slice(0, 50) : undefined);
}

export const namesCard = ({ accounts, linked }: Ask): boolean =>
  accounts.length > 0 &&
  accounts.every(({ word, ids }) =>
    word
      ? word === 'credit'
      : ids?.length && ids.every((id) => linked.find((account) => account.id === id)?.type === 'credit'),
  );
