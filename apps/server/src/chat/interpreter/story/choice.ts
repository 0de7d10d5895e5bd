import type { ToolCall } from '../../calls.ts';
import { clarify } from '../ask.ts';
import { isSame } from '../distinct.ts';
import { is, isAccount, isSubject, type Token, type Tokens } from '../token.ts';
import type { Story } from './pointing.ts';

/** "Cartão do Aurora" is one option, of which either word is only a part. */
function inFull(token: Token, story: Story): Token {
  const clause = isAccount(token) ? story.find((tokens) => tokens.includes(token)) : undefined;
  if (!clause) return token;
  const endsName = (other: Token, at: number) =>
    !isAccount(other) && !(is(other, 'of') && isAccount(clause[at - 1]) && isAccount(clause[at + 1]));
  const place = clause.indexOf(token);
  const start = clause.findLastIndex((other, at) => at < place && endsName(other, at)) + 1;
  const end = clause.findIndex((other, at) => at > place && endsName(other, at));
  const words = clause.slice(start, end < 0 ? undefined : end).map(({ typed }) => typed);
  return { ...token, typed: words.join(' ') };
}

/** Asks which of a story's words is meant, naming each thing once. */
export function choiceOf(options: Tokens, story: Story): ToolCall | undefined {
  const isRepeat = (token: Token, at: number) =>
    isSubject(token) && options.slice(0, at).some(({ subject }) => isSame(subject, token.subject));
  const named = options.filter((token, at) => !isRepeat(token, at)).map((token) => inFull(token, story));
  return named.length > 0 ? clarify('choice', named) : undefined;
}
