import type { Day } from '@pfa/core/calendar';
import type { QuestionContext } from '../../calls.ts';
import type { Question } from '../message/questions.ts';
import type { Loans } from '../story/rivals.ts';
import { is, isAccountName, isPeriod, isSubject, ON, type Token, type Tokens } from '../token.ts';
import { answerTo, type Answer } from './answer.ts';

/** A message that was asked back about, what came before it, and the replies since, oldest first. */
export interface Pending {
  message: string;
  context: QuestionContext;
  answers: Answer[];
}

/** The message that this one answers for, when it is a short reply to the chat's last question. */
export function pendingFor(message: string, context: QuestionContext): Pending | undefined {
  const last = context.earlier.at(-1);
  const doubt = last?.calls.find((call) => call.tool === 'clarify');
  const answer = doubt && answerTo(doubt, message, context);
  if (!last || !answer) return undefined;
  const before = { ...context, earlier: context.earlier.slice(0, -1) };
  const pending = pendingFor(last.question, before) ?? {
    message: last.question,
    context: before,
    answers: [],
  };
  return { ...pending, answers: [...pending.answers, answer] };
}

/** Of several, only the faulty ones, so that "Itaú e Ipê" keeps the Ipê. */
function faultyOrAll(tokens: Tokens, isFaulty: (token: Token) => boolean): Tokens {
  return tokens.some(isFaulty) ? tokens.filter(isFaulty) : tokens;
}

/** The question's own words that the reply stands in for. */
function replacedBy(given: Tokens, kind: keyof Loans, own: Tokens, today: Day): Tokens {
  if (kind === 'subjects') return own.filter(isSubject);
  if (kind === 'periods')
    return faultyOrAll(
      own.filter((token) => isPeriod(token) || is(token, 'thatTime')),
      ({ when }) => !when?.period || when.period.from > today,
    );
  if (kind !== 'accounts') return [];
  const unlinked = own.filter(({ accountIds }) => accountIds?.length === 0);
  const names = unlinked.length === 0 && given.some(isAccountName) ? own.filter(isAccountName) : unlinked;
  const retypes = given.some(({ accountWord }) => accountWord);
  return own.filter((token) => names.includes(token) || is(token, 'other') || (retypes && token.accountWord));
}

/** The question with a reply put where the doubt was: "sem bugiganga" and "mercado" make "sem mercado". */
export function withAnswer(question: Question, { doubt, gives, settles }: Answer, today: Day): Question {
  const words = doubt.words ?? [];
  const isOffered = (token: Token) =>
    !is(token, 'preposition') && ` ${words.join(' ')} `.includes(` ${token.typed} `);
  const chosen = { ...question.chosen };
  let { tokens } = question;
  const quoted = tokens.filter(({ typed }) => words.includes(typed));
  for (const [kind, given] of Object.entries(gives) as [keyof Loans, Tokens][]) {
    const isAsked = kind === settles && (quoted.length > 0 || doubt.reason === 'choice');
    const gone = isAsked ? quoted : replacedBy(given, kind, tokens, today);
    tokens = tokens.flatMap((token) => (token === gone[0] ? given : gone.includes(token) ? [] : token));
    const lead = kind === 'accounts' && given.length > 0 ? [ON] : [];
    chosen[kind] = gone.length > 0 ? [] : [...lead, ...given];
  }
  const story = question.story.map((clause) => clause.filter((token) => !isOffered(token)));
  return { ...question, tokens, story, chosen };
}
