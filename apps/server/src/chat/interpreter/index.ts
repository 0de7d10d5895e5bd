import type { Day, Period } from '@pfa/core/calendar';
import type { Subject } from '@pfa/core/contracts/selection';
import type { QuestionContext, Reading, ToolCall } from '../calls.ts';
import { accountGroups, clarify, type Ask, type Intent } from './ask.ts';
import { questionsIn, type Question } from './clauses.ts';
import { ABOUT_MONEY } from './cueGroups.ts';
import { followUp, withUnit } from './followUp.ts';
import { budget, canSpend, whereToSave } from './intents/advice.ts';
import { bill, instalments, limit } from './intents/cards.ts';
import { periodsOf } from './intents/comparisons.ts';
import { givesOrder } from './intents/orders.ts';
import { glossary, notInData, offTopic, smallTalk } from './intents/outside.ts';
import { balance, projection, recurring } from './intents/standing.ts';
import { transactions } from './intents/transactions.ts';
import { recall, type Recalled } from './recall.ts';
import { excludedTokens } from './slots/exclusions.ts';
import { slotsOf } from './slots/index.ts';
import { unionOf } from './slots/subjects.ts';
import { pointsBack, withStory } from './story.ts';
import { holds, isSlot, tokensOf, type Token } from './tokens.ts';

export { numbersIn as readAmounts } from './tokens.ts';

/** From the most particular to the most general: the first that takes a question reads it. */
// prettier-ignore
const INTENTS: Intent[] = [glossary, offTopic, notInData, budget, canSpend, whereToSave, instalments, limit, projection, bill, recurring, balance, transactions];

function askOf(tokens: Token[], { today, accounts }: QuestionContext): Ask {
  const excluded = excludedTokens(tokens);
  const kept = tokens.filter((token) => !excluded.has(token));
  const cues = new Set(kept.flatMap((token) => token.cues));
  return {
    ...slotsOf(tokens, today, accounts),
    tokens,
    today,
    linked: accounts,
    has: (...wanted) => wanted.some((cue) => cues.has(cue)),
    says: (pattern) => kept.some(({ text }) => pattern.test(text)),
  };
}

function readingOf(ask: Ask): Reading {
  const found = INTENTS.reduce<ReturnType<Intent>>((call, intent) => call ?? intent(ask), undefined);
  const isAboutMoney = ask.has(...ABOUT_MONEY) || ask.tokens.some((token) => isSlot(token) && !token.when);
  const isBlank = ask.strangers.length + ask.strays.length === 0 && !ask.has('story');
  if (!found)
    return { calls: [isAboutMoney || isBlank ? clarify('unclear') : { tool: 'refusal' }], understood: false };
  const calls = [found].flat();
  const isGuess = (call: ToolCall) =>
    call.tool === 'clarify' || (call.tool === 'total' && ask.strangers.length > 0);
  return { calls, understood: !calls.some(isGuess) };
}

function readQuestion(question: Question, earlier: Recalled | undefined, context: QuestionContext): Reading {
  const { tokens, unplaced } = withStory(question);
  const own = askOf(earlier ? withUnit(tokens, earlier, context.today) : tokens, context);
  const talk = question.story.some((clause) => holds(clause, ...ABOUT_MONEY)) ? undefined : smallTalk(own);
  if (talk) return { calls: [talk].flat(), understood: true };
  const leansOnStory =
    unplaced.length > 0 || tokens.filter(isSlot).length > question.tokens.filter(isSlot).length;
  const ask = earlier && !leansOnStory ? followUp(own, earlier) : own;
  const reading = readingOf(ask);
  const isFiltered = ask.subjects.length + ask.accounts.length > 0;
  const dangles =
    (ask === own &&
      !isFiltered &&
      (unplaced.length > 0 || (pointsBack(tokens) && ask.has('howMuch', 'howMany')))) ||
    (ask.has('thatTime') && !earlier && ask.periods.length === 0);
  return dangles && reading.calls.some((call) => 'measure' in call)
    ? { calls: [clarify('subject')], understood: false }
    : reading;
}

/** In "quanto gastei e quanto recebi em maio?" the period serves both. */
function sharePeriod(question: Question, next: Question | undefined): Question {
  const period = next?.sentence === question.sentence ? next.tokens.filter(({ when }) => when) : [];
  return question.tokens.some(({ when }) => when) ||
    holds(question.tokens, 'have', 'balance', 'bill', 'limit')
    ? question
    : { ...question, tokens: [...question.tokens, ...period] };
}

/** Chooses the tool calls that answer a message. It never computes or words a figure. */
export function interpret(message: string, context: QuestionContext): Reading {
  const tokens = tokensOf(message, context);
  if (givesOrder(tokens)) return { calls: [{ tool: 'read-only' }], understood: true };
  const calledBefore = context.earlier.slice(-2).flatMap((turn) => turn.calls);
  const readings = questionsIn(tokens).map((question, index, all) => {
    const reading = readQuestion(
      sharePeriod(question, all[index + 1]),
      recall(calledBefore, context),
      context,
    );
    calledBefore.push(...reading.calls);
    return reading;
  });
  // "Vi um sofá de 2 mil e queria comprar. Que tal?" asks in no one clause.
  const purchase = readings.some(({ understood }) => understood)
    ? undefined
    : canSpend(askOf(tokens, context));

  const kept = readings.filter(({ calls: [call] }) => call?.tool !== 'talk' && call?.tool !== 'refusal');
  const chosen = purchase
    ? [{ calls: [purchase].flat(), understood: true }]
    : kept.length > 0
      ? kept
      : readings.slice(-1);
  // Through JSON, equal calls fall together and arguments that were left out disappear.
  const calls = [...new Set(chosen.flatMap((reading) => reading.calls.map((call) => JSON.stringify(call))))];
  if (calls.length === 0) return { calls: [clarify('unclear')], understood: false };
  return {
    calls: calls.map((call) => JSON.parse(call) as ToolCall),
    understood: chosen.every((reading) => reading.understood),
  };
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
  const ask = askOf(tokensOf(text, context), context);
  return {
    periods: periodsOf(ask),
    include: unionOf(ask.subjects) ?? {},
    exclude: unionOf(ask.excluded) ?? {},
    accountIds: [...new Set(accountGroups(ask).flat())],
    unknownWords: [...ask.strangers, ...ask.unusable].map(({ typed }) => typed),
  };
}

/** The first period that a text names. */
export function readPeriod(text: string, today: Day): Period | null {
  return (
    tokensOf(text, { today, accounts: [], merchants: [] }).find(({ when }) => when)?.when?.period ?? null
  );
}
