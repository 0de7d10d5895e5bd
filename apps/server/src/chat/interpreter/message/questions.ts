import { ascending } from '@pfa/core/collections';
import {
  ABOUT_MONEY,
  ASKS_FIGURE,
  COURTESIES,
  INTERROGATIVES,
  MATTERS,
  SHAPES,
  VERBS,
} from '../cueGroups.ts';
import { excludedTokens } from '../slots/exclusions.ts';
import type { Loans } from '../story/rivals.ts';
import { COMMA, firstBeyond, holds, is, isSlot, isSubject, type Token, type Tokens } from '../token.ts';
import { addsFigure, clausesOf, givesReason, type Clause } from './clauses.ts';

/** One thing that is asked, and the clauses around it that only tell a story, nearest first. */
export interface Question {
  tokens: Token[];
  story: Token[][];
  /** The part of the story that comes after the question, and so may amend it. */
  added: Token[][];
  sentence: number;
  /** Whether its own sentence goes on to name something, in words that could not be made part of it. */
  trailsOff: boolean;
  /** Whether it only tells something, and what the message then asks was not understood: "... Funcionou?". */
  isStatement: boolean;
  /** What the user said when asked back, which no loan from the story may rival. */
  chosen: Partial<Loans>;
}

const MOST_QUESTIONS = 3;

/** How plainly a clause asks. A question mark counts for more than any one step of this scale. */
const FORCE = { nothing: 0, aside: 1, naming: 2, aboutMoney: 4, question: 6, figure: 8 };
const QUESTION_MARK = 5;

const hasSubstance = (tokens: Tokens) =>
  holds(tokens, ...ABOUT_MONEY, ...SHAPES, 'offTopic', 'define', 'have') || tokens.some(isSlot);

function forceOf(tokens: Tokens): number {
  const isEcho =
    tokens.length < 3 && !tokens.some(isSlot) && !holds(tokens, ...INTERROGATIVES, ...MATTERS, ...SHAPES);
  if (isEcho || (is(tokens[0], 'reason') && !is(tokens[0], 'why')))
    return hasSubstance(tokens) ? FORCE.aside : FORCE.nothing;
  const asksAt = tokens.findIndex((token) => is(token, ...ASKS_FIGURE));
  // "Não faço ideia de quanto..." only wonders.
  if (asksAt >= 0)
    return holds(tokens.slice(Math.max(0, asksAt - 2), asksAt), 'wonders') && !holds(tokens, 'you')
      ? FORCE.question
      : FORCE.figure;
  if (!hasSubstance(tokens) && !holds(tokens, 'remaining')) return FORCE.nothing;
  const opener = tokens.find(
    (token) => is(token, ...INTERROGATIVES) || !is(token, ...COURTESIES, 'and', 'preposition'),
  );
  if (is(opener, ...INTERROGATIVES) || holds(tokens, 'tell')) return FORCE.question;
  return holds(tokens, ...ABOUT_MONEY, 'offTopic', 'remaining') ? FORCE.aboutMoney : FORCE.naming;
}

/** "Gastei muito ontem. Que filme você indica?" asks about the film. */
const asksOfUnknown = ({ tokens, isAsked }: Clause) =>
  (isAsked && tokens.length > 2 && holds(tokens, ...INTERROGATIVES)) ||
  (holds(tokens, 'unknown') && (isAsked || holds(tokens, 'you', 'create', 'tell')));

function strengthOf(clause: Clause): number {
  const { tokens, isAsked } = clause;
  const force = forceOf(tokens);
  if (force === FORCE.nothing && asksOfUnknown(clause)) return FORCE.aboutMoney;
  if (!isAsked || force < FORCE.naming) return force;
  return force + (force === FORCE.naming ? QUESTION_MARK / 2 : QUESTION_MARK);
}

const asksNext = ({ tokens }: Clause) =>
  addsFigure(tokens) || (is(tokens[0], 'and') && is(tokens[1], ...INTERROGATIVES) && !is(tokens[1], 'what'));

/** "Por que eu sou assim?", before the real question. */
const isRhetorical = ({ tokens }: Clause) =>
  is(tokens[0], 'why') && !tokens.some(isSlot) && !holds(tokens, 'bill');

/** The clauses that ask: the plainest, and those that go on asking after it. */
function headsOf(clauses: Clause[]): Clause[] {
  const strengths = clauses.map(strengthOf);
  const best = Math.max(...strengths);
  const strongest = clauses.filter((_, index) => strengths[index] === best);
  const [first] = strongest;
  if (!first || forceOf(first.tokens) < FORCE.question)
    return strongest.filter(
      (_, index) => addsFigure(strongest[index + 1]?.tokens ?? []) || index === strongest.length - 1,
    );
  // "Ainda tenho limite? Quanto?"
  const isBare = strongest.every(({ tokens }) => tokens.length <= 2 && !hasSubstance(tokens));
  const completed = clauses.findLast(
    ({ isAsked, sentence, tokens }) =>
      isBare && isAsked && sentence === first.sentence - 1 && holds(tokens, ...ABOUT_MONEY),
  );
  const asksLater = ({ isAsked, sentence, tokens }: Clause) =>
    isAsked && sentence > first.sentence && forceOf(tokens) >= FORCE.naming;
  return clauses.filter(
    (clause) =>
      strongest.includes(clause) ||
      clause === completed ||
      asksLater(clause) ||
      (clause.sentence >= first.sentence && asksNext(clause)),
  );
}

/** "Quando foi e de quanto foi o último?" is one question; "quanto está a fatura e quando vence?" is two. */
function groupHeads(heads: Clause[]): Clause[][] {
  const groups: Clause[][] = [];
  for (const head of heads) {
    const group = groups.at(-1) ?? [];
    const isAnother =
      hasSubstance(head.tokens) &&
      !holds(head.tokens, 'each') &&
      group.some(({ tokens }) => hasSubstance(tokens));
    if (isAnother || group.length === 0) groups.push([head]);
    else group.push(head);
  }
  return groups.slice(-MOST_QUESTIONS);
}

const tellsStory = (tokens: Tokens) =>
  tokens.some((token) => is(token, ...VERBS) && !is(token, 'filler', 'tell'));
const openerOf = (tokens: Tokens) => firstBeyond(tokens, 'filler', 'aside', 'and', 'request');

/** An exclusion belongs to the question wherever it stands. */
function setsScope(tokens: Tokens): boolean {
  const opener = openerOf(tokens);
  if (is(opener, 'except', 'including')) return true;
  if (is(tokens[0], 'only') && is(tokens[1], 'what') && tokens.some(isSlot)) return true;
  return (
    (is(opener, 'without') || holds(tokens, 'setAside', 'tell', 'request')) &&
    [...excludedTokens(tokens)].some(isSlot)
  );
}

/** Within the question's own sentence: "pegando os últimos três meses, ...", "se eu comprar um sofá, ...". */
function completesSentence(tokens: Tokens): boolean {
  if (holds(tokens.slice(0, 2), 'reason')) return holds(tokens, 'forecast');
  if (holds(tokens, 'can', 'forecast', 'compare')) return true;
  const givesPurpose = is(tokens[0], 'to') && /[aei]r$/.test(tokens[1]?.text ?? '');
  if (givesPurpose || (is(tokens[0], 'or') && !tokens.some(isSlot))) return false;
  if (is(tokens[0], 'fronting') && tokens.some(isSlot) && !holds(tokens, 'story')) return true;
  if (tellsStory(tokens) || holds(tokens, 'person') || (givesReason(tokens) && !is(tokens[0], 'and')))
    return false;
  return !holds(tokens, 'unknown') || tokens.some(isSlot) || is(openerOf(tokens), 'preposition', 'without');
}

/** After the question mark: "...? Mercado, iFood, bar, tudo". */
function isAfterthought(tokens: Tokens): boolean {
  if (holds(tokens, 'person', ...INTERROGATIVES) || givesReason(tokens)) return false;
  if (holds(tokens, 'unknown'))
    return is(openerOf(tokens), 'preposition', 'without') || is(tokens[0], 'only');
  return tokens.some(isSlot) || holds(tokens, ...SHAPES, 'all', 'each', 'usual');
}

/** "..., abatido o aluguel?" may narrow the question, where "..., porque fui ao mercado" explains it. */
const mayNarrow = (tokens: Tokens) =>
  tokens.some(isSubject) && !givesReason(tokens) && !holds(tokens, 'aside', 'mine', 'person', 'than');

function questionOf(heads: Clause[], others: Clause[], all: Clause[]): Question {
  const sentence = heads[0]?.sentence ?? 0;
  const storySentences = new Set(
    others.filter(({ tokens }) => tellsStory(tokens)).map((clause) => clause.sentence),
  );
  const place = all.findIndex((clause) => heads.includes(clause));
  // "Quanto, em média, eu gasto..." goes on after its commas.
  const isCutShort = heads.every(({ tokens }) => !hasSubstance(tokens) && !holds(tokens, ...VERBS));
  const belongs = (clause: Clause) => {
    if (
      setsScope(clause.tokens) ||
      (isCutShort && clause.sentence === sentence && all.indexOf(clause) > place)
    )
      return true;
    const isLeftBehind = all.indexOf(clause) < place && heads[0]?.tokens[0]?.text === 'mas';
    if (heads.some((head) => head.sentence === clause.sentence))
      return !isLeftBehind && completesSentence(clause.tokens);
    return (
      clause.sentence > sentence && !storySentences.has(clause.sentence) && isAfterthought(clause.tokens)
    );
  };
  const own = new Set([...heads, ...others.filter(belongs)]);
  const distance = (clause: Clause) => Math.abs(all.indexOf(clause) - place + 0.5);
  return {
    tokens: all.filter((clause) => own.has(clause)).flatMap(({ tokens }) => [...tokens, COMMA]),
    story: others
      .filter((clause) => !own.has(clause))
      .sort(ascending(distance))
      .map(({ tokens }) => tokens),
    added: others
      .filter((clause) => !own.has(clause) && all.indexOf(clause) > place)
      .map(({ tokens }) => tokens),
    sentence,
    chosen: {},
    isStatement:
      heads.every(({ isAsked, tokens }) => !isAsked && forceOf(tokens) < FORCE.question) &&
      others.some(
        (clause) =>
          clause.isAsked &&
          !own.has(clause) &&
          clause.sentence > sentence &&
          holds(clause.tokens, 'story', 'unknown', 'offTopic', 'how'),
      ),
    trailsOff: others.some(
      (clause) =>
        !own.has(clause) &&
        clause.sentence === sentence &&
        all.indexOf(clause) > place &&
        mayNarrow(clause.tokens),
    ),
  };
}

/** Finds what is asked in a message, however much else it says. */
export function questionsIn(tokens: Tokens): Question[] {
  const clauses = clausesOf(tokens);
  const heads = headsOf(clauses).filter(
    (head, index, all) => index === all.length - 1 || !isRhetorical(head),
  );
  const groups = groupHeads(heads);
  const starts = groups.map((group) => clauses.findIndex((clause) => group.includes(clause)));
  return groups.map((group, index) => {
    const around = clauses.slice(index === 0 ? 0 : starts[index], starts[index + 1]);
    return questionOf(
      group,
      around.filter((clause) => !heads.includes(clause)),
      clauses,
    );
  });
}
