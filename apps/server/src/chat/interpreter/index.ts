import type { Day, Period } from '@pfa/core/calendar';
import type { Subject } from '@pfa/core/contracts/selection';
import type { Cents } from '@pfa/core/money';
import type { QuestionContext, Reading } from '../calls.ts';
import { accountGroups, askOf, clarify, periodsOf } from './ask.ts';
import { distinct } from './distinct.ts';
import { framed } from './framing.ts';
import { canSpend } from './intents/advice.ts';
import { givesOrder, resemblesOrder } from './intents/orders.ts';
import { questionsIn, type Question } from './message/questions.ts';
import { spelledWords } from './message/spelledWords.ts';
import { tokenise } from './message/tokenise.ts';
import { readQuestion } from './readQuestion.ts';
import { unionOf } from './slots/subjects.ts';
import type { Answer } from './thread/answer.ts';
import { recall } from './thread/recall.ts';
import { pendingFor, withAnswer } from './thread/resume.ts';
import { holds, isPeriod, type Tokens } from './token.ts';

/** A follow-up reaches over one reply without a figure, and "os dois" needs two with one. */
const TURNS_RECALLED = 2;
const READ_ONLY: Reading = { calls: [{ tool: 'read-only' }], understood: true };

/** In "quanto gastei e quanto recebi em maio?" the period serves both. */
function withSharedPeriod(question: Question, index: number, all: Question[]): Question {
  const next = all[index + 1];
  const needsNone =
    question.tokens.some(isPeriod) || holds(question.tokens, 'have', 'balance', 'bill', 'limit');
  if (needsNone || next?.sentence !== question.sentence) return question;
  return { ...question, tokens: [...question.tokens, ...next.tokens.filter(isPeriod)] };
}

/** Beside a real question, a greeting or an aside needs no reply of its own. */
function combined(readings: Reading[]): Reading {
  const asking = readings.filter(({ calls: [call] }) => call?.tool !== 'talk' && call?.tool !== 'refusal');
  const kept = asking.length > 0 ? asking : readings.slice(-1);
  if (kept.length === 0) return { calls: [clarify('unclear')], understood: false };
  return {
    calls: distinct(kept.flatMap(({ calls }) => calls)),
    understood: kept.every(({ understood }) => understood),
  };
}

const offersChoice = ({ calls }: Reading) =>
  calls.some((call) => call.tool === 'clarify' && call.reason === 'choice');
const asksBack = ({ calls }: Reading) => calls.some(({ tool }) => tool === 'clarify');

/** Reads each question in turn. Given answers, it keeps only those that the last one bears on. */
function readAll(tokens: Tokens, context: QuestionContext, answers: Answer[] = []): Reading[] {
  const called = context.earlier.slice(-TURNS_RECALLED).flatMap((turn) => turn.calls);
  return questionsIn(tokens)
    .map(withSharedPeriod)
    .flatMap((asked) => {
      const earlier = recall(called, context);
      let question = asked;
      let reading = readQuestion(question, earlier, context);
      let taken = 0;
      for (const answer of answers) {
        if (!asksBack(reading)) break;
        question = withAnswer(question, answer, context.today);
        reading = readQuestion(question, earlier, context);
        taken += 1;
      }
      called.push(...reading.calls);
      const calls = reading.calls.map((call) => framed(call, question.tokens));
      return taken === answers.length ? { calls, understood: reading.understood } : [];
    });
}

/** Chooses the tool calls that answer a message. It never computes or words a figure. */
export function interpret(message: string, context: QuestionContext): Reading {
  const pending = pendingFor(message, context);
  const resumed = pending
    ? readAll(tokenise(pending.message, context), pending.context, pending.answers)
    : [];
  if (resumed.length > 0) return combined(resumed);
  const tokens = tokenise(message, context);
  if (givesOrder(tokens)) return READ_ONLY;
  const readings = readAll(tokens, context);
  if (readings.some((reading) => reading.understood || offersChoice(reading))) return combined(readings);
  if (resemblesOrder(tokens)) return READ_ONLY;
  // "Vi um sofá de 2 mil e queria comprar. Que tal?" asks in no one clause.
  const purchase = !holds(tokens, 'iSpent', 'budget') && canSpend(askOf(tokens, context));
  return combined(
    purchase
      ? [purchase].flat().map((call) => ({ calls: [call], understood: call.tool !== 'clarify' }))
      : readings,
  );
}

interface Mentions {
  periods: Period[];
  include: Subject;
  exclude: Subject;
  accountIds: string[];
  unknownWords: string[];
}

/** What is named anywhere in a text, story included: a check on what a model makes of it. */
export function readMentions(text: string, context: QuestionContext): Mentions {
  const ask = askOf(tokenise(text, context), context);
  return {
    periods: periodsOf(ask),
    include: unionOf(ask.subjects) ?? {},
    exclude: unionOf(ask.excluded) ?? {},
    accountIds: [...new Set(accountGroups(ask).flat())],
    unknownWords: [...ask.strangers, ...ask.unusable].map(({ typed }) => typed),
  };
}

/** The first period that a text names. */
export const readPeriod = (text: string, today: Day): Period | null =>
  tokenise(text, { today, accounts: [], merchants: [] }).find(isPeriod)?.when?.period ?? null;

/** Every number in a text, typed or dictated, read as money. */
export const readAmounts = (text: string): Cents[] => spelledWords(text).flatMap(({ cents }) => cents ?? []);
