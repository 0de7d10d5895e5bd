import type { QuestionContext, Reading } from '../calls.ts';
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
import { budget, canSpend, whereToSave } from './intents/advice.ts';
import { balance, projection } from './intents/balance.ts';
import { bill, instalments, limit } from './intents/cards.ts';
import { glossary, notInData, offTopic, smallTalk } from './intents/outside.ts';
import { recurring } from './intents/recurring.ts';
import { transactions } from './intents/transactions/index.ts';
import type { Question } from './message/questions.ts';
import { pointsBack, withStory } from './message/story.ts';
import { followUp, withUnit } from './thread/followUp.ts';
import type { Recalled } from './thread/recall.ts';
import { holds } from './token.ts';
import { vet } from './vetting.ts';

/** From the most particular to the most general: the first that takes a question reads it. */
const INTENTS: Intent[] = [
  glossary,
  offTopic,
  notInData,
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

function notUnderstood(ask: Ask): Reading {
  const mayBeAboutMoney =
    ask.has(...ABOUT_MONEY) || hasSubject(ask) || hasAccount(ask) || !ask.has('unknown', 'story');
  return { calls: [mayBeAboutMoney ? clarify('unclear') : { tool: 'refusal' }], understood: false };
}

function readingOf(ask: Ask): Reading {
  const found = firstReading(INTENTS, ask);
  if (!found) return notUnderstood(ask);
  const readings = [found].flat().map((call) => vet(ask, call));
  return (
    readings.find(({ understood }) => !understood) ?? {
      calls: readings.flatMap(({ calls }) => calls),
      understood: true,
    }
  );
}

function upToToday(ask: Ask): Ask {
  const periods = periodsOf(ask).map(({ from }) => ({ from, to: ask.today }));
  return { ...ask, periods: periods.map((period) => ({ period, ahead: period })) };
}

/** "Quanto gastei com isso?" or "naquele mês", with nothing before it to point at. */
const pointsAtNothing = (ask: Ask) =>
  (pointsBack(ask.tokens) && ask.has('howMuch', 'howMany') && !hasSubject(ask) && !hasAccount(ask)) ||
  (ask.has('thatTime') && !hasPeriod(ask));

/** Reads one question in the light of the story around it or, when that lends nothing, of the turn before it. */
export function readQuestion(
  question: Question,
  earlier: Recalled | undefined,
  context: QuestionContext,
): Reading {
  const { tokens, borrows, isLost } = withStory(question);
  const own = askOf(
    earlier || holds(tokens, 'average') ? withUnit(tokens, earlier?.periods[0], context.today) : tokens,
    context,
  );
  const talk = holds(question.story.flat(), ...ABOUT_MONEY) ? undefined : smallTalk(own);
  if (talk) return { calls: [talk].flat(), understood: true };
  const ask = earlier && !borrows && !isLost ? followUp(own, earlier) : own;
  const reading = readingOf(ask.has('sinceThen') ? upToToday(ask) : ask);
  const dangles = ask === own && ((isLost && !hasSubject(ask) && !hasAccount(ask)) || pointsAtNothing(ask));
  return dangles && reading.calls.some((call) => 'measure' in call)
    ? { calls: [clarify('subject')], understood: false }
    : reading;
}
