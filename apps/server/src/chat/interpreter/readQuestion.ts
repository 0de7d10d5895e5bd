import type { QuestionContext, Reading, ToolCall } from '../calls.ts';
import {
  askOf,
  clarify,
  firstReading,
  hasAccount,
  hasPeriod,
  hasSubject,
  periodsOf,
  type Ask,
  type Intent,
} from './ask.ts';
import { ABOUT_MONEY } from './cueGroups.ts';
import { isSame } from './distinct.ts';
import { areWarranted } from './evidence.ts';
import { budget, canSpend, whereToSave } from './intents/advice.ts';
import { balance, projection } from './intents/balance.ts';
import { bill, instalments, limit } from './intents/cards.ts';
import { glossary, notInData, offTopic, smallTalk } from './intents/outside.ts';
import { recurring } from './intents/recurring.ts';
import { transactions } from './intents/transactions/index.ts';
import type { Question } from './message/questions.ts';
import { withStory } from './story/index.ts';
import { isElliptical, pointsFirmly } from './story/pointing.ts';
import { followUp, withUnit } from './thread/followUp.ts';
import type { Recalled } from './thread/recall.ts';
import { holds } from './token.ts';
import { isAboutSomethingElse } from './topic.ts';
import { vet } from './vetting.ts';

/** Questions that need none of the user's figures. */
const OUTSIDE: Intent[] = [glossary, offTopic, notInData];

/** From the most particular to the most general: the first that takes a question reads it. */
const INTENTS: Intent[] = [
  budget,
  canSpend,
  whereToSave,
  instalments,
  limit,
  projection,
  bill,
  recurring,
  balance,
  transactions,
];

const guess = (call: ToolCall): Reading => ({ calls: [call], understood: false });

function readingOf(ask: Ask): Reading {
  const outside = firstReading(OUTSIDE, ask);
  if (outside) return { calls: [outside].flat(), understood: true };
  if (isAboutSomethingElse(ask)) return guess({ tool: 'refusal' });
  const calls = [firstReading(INTENTS, ask) ?? []].flat();
  if (calls.length === 0) {
    const isOnlyTalk =
      ask.has('story', 'times') && !ask.has(...ABOUT_MONEY) && !hasSubject(ask) && !hasAccount(ask);
    return guess(isOnlyTalk ? { tool: 'refusal' } : clarify('unclear'));
  }
  const doubted = calls.map((call) => vet(ask, call)).find(({ understood }) => !understood);
  return doubted ?? (areWarranted(calls, ask) ? { calls, understood: true } : guess(clarify('unclear')));
}

function upToToday(ask: Ask): Ask {
  const periods = periodsOf(ask).map(({ from }) => ({ from, to: ask.today }));
  return { ...ask, periods: periods.map((period) => ({ period, ahead: period })) };
}

/** "Quanto gastei com isso?", with nothing before it to point at. */
const pointsAtNothing = (ask: Ask) =>
  pointsFirmly(ask.tokens) && ask.has('howMuch', 'howMany') && !hasSubject(ask) && !hasAccount(ask);

/** A follow-up has few words and each one counts: none may be unknown, and together they must change something. */
function missesPoint(own: Ask, { calls, understood }: Reading, earlier: Recalled | undefined): boolean {
  if (!understood || !isElliptical(own.tokens) || calls[0]?.tool === 'glossary') return false;
  const repeats = calls.every((call) => isSame(call, earlier?.call));
  return own.has('unknown', 'unknownVerb') || (repeats && own.has('and', 'other', 'without'));
}

/** Reads one question in the light of the story around it or, when that lends nothing, of the turn before it. */
export function readQuestion(
  question: Question,
  earlier: Recalled | undefined,
  context: QuestionContext,
): Reading {
  const { tokens, borrows, isLost, doubt, doubtAbout } = withStory(question, context.today);
  const own = askOf(
    earlier || holds(tokens, 'average') ? withUnit(tokens, earlier?.periods[0], context.today) : tokens,
    context,
  );
  const talk = holds(question.story.flat(), ...ABOUT_MONEY) ? undefined : smallTalk(own);
  if (talk) return { calls: [talk].flat(), understood: true };
  if (doubt && !firstReading(OUTSIDE, own)) return guess(doubt);
  const ask = earlier && !borrows && !isLost ? followUp(own, earlier) : own;
  const reading = readingOf(ask.has('sinceThen') ? upToToday(ask) : ask);
  if (ask !== own) return missesPoint(own, reading, earlier) ? guess(clarify('unclear')) : reading;
  const [unheeded] =
    reading.understood && !isLost ? reading.calls.flatMap((call) => doubtAbout?.(call) ?? []) : [];
  if (unheeded) return guess(unheeded);
  if (!reading.calls.some((call) => 'measure' in call)) return reading;
  if (question.isStatement) return guess(clarify('unclear'));
  if (isLost || (!question.chosen.subjects && pointsAtNothing(ask))) return guess(clarify('subject'));
  return ask.has('thatTime') && !hasPeriod(ask) ? guess(clarify('period')) : reading;
}
