import type { Day } from '@pfa/core/calendar';
import type { ToolCall } from '../../calls.ts';
import { clarify } from '../ask.ts';
import { ABOUT_MONEY, INTERROGATIVES, SHAPES } from '../cueGroups.ts';
import type { Question } from '../message/questions.ts';
import {
  FULL_STOP,
  holds,
  is,
  isAccount,
  isAccountName,
  isPeriod,
  isSlot,
  isSubject,
  leadTo,
  type Token,
  type Tokens,
} from '../token.ts';
import { choiceOf } from './choice.ts';
import { lentMatter, lentPerson, lentPrice } from './matter.ts';
import { lacksSubject, lentAccounts, lentSubjects } from './names.ts';
import { isDatedVaguely, lentPeriods, withMonthOfStory } from './periods.ts';
import { isElliptical, pointsFirmly, type Story } from './pointing.ts';
import { rivalsIn } from './rivals.ts';
import { withoutSetting } from './setting.ts';
import { unheededBy } from './unheeded.ts';

interface Completed {
  tokens: Token[];
  /** Whether the story gave it a subject, an account or a period. */
  borrows: boolean;
  /** Whether it seems to mean something in the story that could not be taken from there with certainty. */
  isLost: boolean;
  /** What to ask back, when the story offers more than one reading. */
  doubt: ToolCall | undefined;
  /** What to ask back about a call that leaves out something the story names. */
  doubtAbout?: (call: ToolCall) => ToolCall | undefined;
}

/** Only a question that asks for a figure in its own words may borrow: "o que é bom pra azia?" does not. */
const asksForFigure = (own: Tokens) =>
  holds(own, 'howMuch', 'when', 'remaining', ...SHAPES, ...ABOUT_MONEY) ||
  (!holds(own, 'unknown') &&
    holds(own, ...INTERROGATIVES, 'tell', 'total', 'usual', 'high', 'have', 'comparative'));

/** "Meu carro faz barulho. Será que é a gasolina?" only names a subject, which after a story asks for no sum. */
const onlyRemarks = ({ tokens, story }: Question) =>
  story.some((clause) => clause.length > 3) && !asksForFigure(tokens) && !tokens.some(isPeriod);

/** The story rules something out or narrows the question, in words that could not be made part of it. */
function narrowsInVain({ tokens, story, trailsOff }: Question): boolean {
  const told = story.flat();
  const rulesOut = holds(told, 'except', 'setAside', 'rest') && told.some(isSubject);
  // "A gasolina a firma paga, deixa ela fora" narrows even a question with a subject of its own.
  const leavesItOut = story.some(
    (clause) => holds(clause, 'that') && is(clause.at(-1), 'without', 'setAside'),
  );
  return (leavesItOut && told.some(isSubject)) || (!tokens.some(isSubject) && (trailsOff || rulesOut));
}

const isUnknownObject = (token: Token, index: number, clause: Tokens) =>
  is(token, 'unknown') && is(leadTo(clause, index), 'preposition', 'spend', 'story', 'filler');

/** It wants a subject from a story that has an unknown one or several, or that is about another figure. */
function losesSubject(own: Tokens, asked: Tokens, story: Story): boolean {
  if (own.some((token) => isSubject(token) || isAccount(token))) return false;
  const periods = own.filter(isPeriod).length;
  const isWhole = holds(own, 'all') || periods > (holds(own, 'total') ? 0 : 1);
  const meansSomething = pointsFirmly(own) || (isElliptical(asked) && !isWhole);
  const mayBeMeant = (clause: Tokens) =>
    clause.some(isUnknownObject) || clause.filter(isSubject).length > 1 || holds(clause, 'willRemain', 'owe');
  return meansSomething && story.some(mayBeMeant);
}

/** What follows the question narrows it or takes it back: "Só ida pro trabalho", "Na verdade, o que entrou". */
const isAmended = ({ added }: Question) =>
  added.some(
    (clause) =>
      (/^(na verdade|ou melhor)$/.test(clause[0]?.text ?? '') && holds(clause, ...ABOUT_MONEY, ...SHAPES)) ||
      (clause[0]?.text === 'mas' && holds(clause, ...SHAPES)) ||
      (is(clause[0], 'only') && !clause.some(isSlot) && holds(clause, 'item', 'unknown')) ||
      (holds(clause, 'except', 'setAside') && clause.some(isSlot)),
  );

function doubtOf(question: Question, rivals: Tokens, story: Story): ToolCall | undefined {
  const { tokens: own } = question;
  if (rivals.length > 0) return choiceOf(rivals, story);
  if (isAmended(question)) return clarify('unclear');
  if (isDatedVaguely(question, story)) return clarify('period');
  // "Já paguei a do Aurora. E a outra, vence quando?"
  const meansAnother = holds(own, 'other') && !own.some(isSubject) && !own.some(isAccountName);
  return meansAnother && story.flat().some(isAccountName) ? clarify('account') : undefined;
}

const joined = (parts: Tokens[]) => parts.flatMap((part) => (part.length > 0 ? [...part, FULL_STOP] : []));

/** Adds what the question leaves to the story around it, and nothing else from that story. */
export function withStory(question: Question, today: Day): Completed {
  const { tokens: own, chosen } = question;
  const story = asksForFigure(own) ? withoutSetting(question.story, own, today) : [];
  const isAdrift = !chosen.subjects && (onlyRemarks(question) || narrowsInVain(question));
  if (story.length === 0)
    return {
      tokens: joined([own, ...Object.values(chosen)]),
      borrows: false,
      isLost: isAdrift,
      doubt: undefined,
    };
  const matter = chosen.matter ?? lentMatter(own, story);
  const asked = [...withMonthOfStory(own, story), ...matter];
  const accounts =
    chosen.accounts ?? lentAccounts([...own, ...matter.filter((token) => is(token, 'limit'))], story);
  const wantsSubject = !chosen.subjects && lacksSubject(asked, story);
  const subjects = chosen.subjects ?? (wantsSubject ? lentSubjects(own, story, accounts) : []);
  const leans = subjects.length + accounts.length > 0;
  const periods = chosen.periods ?? lentPeriods(asked, story, leans || !own.some(isSlot));
  const price = chosen.price ?? lentPrice(own, story);
  const kept = subjects.length > 0 ? asked.filter((token) => !is(token, 'pix')) : asked;
  const isUnsure = !leans && wantsSubject && losesSubject(own, asked, story);
  const lent = { matter, subjects, accounts, periods, price };
  return {
    doubtAbout: (call) => choiceOf(unheededBy(call, { ...question, tokens: asked }, lent, story), story),
    tokens: joined([kept, subjects, accounts, periods, price, lentPerson(own, story)]),
    borrows: leans || periods.length > 0,
    isLost: isUnsure || isAdrift,
    doubt: doubtOf(question, rivalsIn(question, lent, story), story),
  };
}
