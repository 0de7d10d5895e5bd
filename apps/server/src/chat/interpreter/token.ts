import type { CategoryId } from '@pfa/core/categories';
import type { Subject } from '@pfa/core/contracts/selection';
import type { Cents } from '@pfa/core/money';
import type { Cue } from './lexicon.ts';
import type { When } from './periods/grammar.ts';
import type { AccountWord } from './vocabulary/subjects.ts';

/** A word or phrase with everything that it may mean. */
export interface Token {
  text: string;
  typed: string;
  cues: Cue[];
  when?: When;
  cents?: Cents;
  subject?: Subject;
  /** The category of a brand or a kind of merchant. */
  within?: CategoryId;
  accountWord?: AccountWord;
  /** The accounts that bear this name: none for a bank that isn't linked. */
  accountIds?: string[];
}

export type Tokens = readonly Token[];

export const COMMA: Token = { text: ',', typed: ',', cues: ['pause'] };
export const ON: Token = { text: 'no', typed: 'no', cues: ['preposition', 'at'] };
export const FULL_STOP: Token = { text: '.', typed: '.', cues: ['pause'] };

/** A plain loop, since one question makes thousands of these checks. */
function hasAny({ cues: own }: Pick<Token, 'cues'>, cues: readonly Cue[]): boolean {
  for (let at = 0; at < own.length; at += 1) if (cues.includes(own[at] as Cue)) return true;
  return false;
}

export const is = (token: Pick<Token, 'cues'> | undefined, ...cues: Cue[]): boolean =>
  token !== undefined && hasAny(token, cues);
export const holds = (tokens: Tokens, ...cues: Cue[]): boolean => tokens.some((token) => hasAny(token, cues));
/** The first token that has none of these cues. */
export const firstBeyond = (tokens: Tokens, ...cues: Cue[]): Token | undefined =>
  tokens.find((token) => !hasAny(token, cues));

export const isSubject = (token: Token | undefined): boolean => token?.subject !== undefined;
export const isPeriod = (token: Token | undefined): boolean => token?.when !== undefined;
export const isOneDay = ({ when }: Token): boolean =>
  when?.period ? when.period.from === when.period.to : false;
export const isNumber = (token: Token | undefined): boolean => token?.cents !== undefined;
export const isAccountName = (token: Token | undefined): boolean => token?.accountIds !== undefined;
export const isAccount = (token: Token | undefined): boolean =>
  token?.accountWord !== undefined || isAccountName(token);
export const isSlot = (token: Token | undefined): boolean =>
  isPeriod(token) || isSubject(token) || isAccount(token);

/** The word that leads to a place, articles aside: "com" in "com a minha ...". */
export const leadTo = (tokens: Tokens, index: number): Token | undefined =>
  tokens
    .slice(Math.max(0, index - 4), index)
    .findLast((token) => !is(token, 'determiner') || /^[nd](es|aq)/.test(token.text));

export const followsPreposition = (tokens: Tokens, index: number): boolean =>
  is(leadTo(tokens, index), 'preposition', 'determiner', 'except', 'without');
