import { ABOUT_MONEY, ASKS_FIGURE, INTERROGATIVES, MATTERS, SHAPES, VERBS } from './cueGroups.ts';
import type { Cue } from './lexicon.ts';
import { COMMA, holds, is, isSlot, type Token } from './tokens.ts';

interface Clause {
  tokens: Token[];
  sentence: number;
  /** Its sentence ends in a question mark, and not just in "né?". */
  isAsked: boolean;
}

/** One thing that is asked, and the clauses around it that only tell a story, nearest first. */
export interface Question {
  tokens: Token[];
  story: Token[][];
  sentence: number;
}

const MOST_QUESTIONS = 3;
const isLeadIn = (token: Token) =>
  is(
    token,
    'filler',
    'idiom',
    'and',
    'aside',
    'reason',
    'tell',
    'preposition',
    'greeting',
    'thanks',
    'you',
    'request',
  );
const firstWord = (tokens: Token[]) =>
  tokens.find((token) => is(token, ...INTERROGATIVES) || !isLeadIn(token));

const givesReason = (tokens: (Token | undefined)[]) =>
  is(tokens[0], 'reason') ||
  /^(e (pr[ao]|por) |(e )?que (eu |a gente )?(estou|quero|preciso|acho|nao|perdi|esqueci|minha|meu) )/.test(
    `${tokens.map((token) => token?.text).join(' ')} `,
  );

const FIGURES: Cue[] = ['balance', 'bill', 'limit', 'budget', 'forecast', 'due'];

/** "... e a fatura", "... e o meu limite". */
const addsMatter = ([and, ...next]: (Token | undefined)[]) =>
  is(and, 'and') &&
  /^[oa]s?$/.test(next[0]?.text ?? '') &&
  is(
    next.find((token) => !is(token, 'determiner')),
    ...FIGURES,
  );

/** "Academia me custou quanto" asks in place; "fui ao mercado quanto gastei" starts anew. */
function opensClause([token, ...next]: Token[], clause: Token[]): boolean {
  if (is(token, 'aside', 'reason')) return true;
  if (givesReason([token, ...next]))
    return holds(clause, ...ASKS_FIGURE) && holds(clause, ...VERBS) && clause.some(isSlot);
  if (addsMatter([token, ...next])) return holds(clause, ...FIGURES) && !holds(clause, 'pay', 'owe');
  if (is(token, 'tell')) return holds(clause, ...VERBS, ...ABOUT_MONEY) && !holds(clause, ...INTERROGATIVES);
  if (!is(token, ...ASKS_FIGURE, 'when', 'where')) return false;
  if (
    is(clause.at(-1), 'reason') ||
    (/ que$|^quem$|^data$/.test(token?.text ?? '') && !is(clause.at(-1), 'and'))
  )
    return false;
  const before = clause.findLast((other) => !is(other, 'preposition', 'filler'));
  if (is(before, 'be', 'spend', 'have', 'income', 'leftOver', 'due', 'future', 'finish')) return false;
  return holds(clause, ...VERBS, ...INTERROGATIVES);
}

function splitClauses(tokens: readonly Token[]): Clause[] {
  const clauses: Clause[] = [];
  let [sentence, open] = [0, [] as Token[]];
  const close = (keepsAnd = false) => {
    const and = keepsAnd && is(open.at(-1), 'and') ? open.splice(-1) : [];
    if (open.length > 0) clauses.push({ tokens: open, sentence, isAsked: false });
    open = and;
  };
  for (const [index, token] of tokens.entries()) {
    const isMark = /^[,.?]$/.test(token.text);
    if (isMark || opensClause(tokens.slice(index, index + 4), open)) close(!isMark);
    if (!isMark) open.push(token);
    if (
      token.text === '?' &&
      !/^(ne|sabe|viu|nao e|entende)$/.test(clauses.at(-1)?.tokens.at(-1)?.text ?? '')
    )
      for (const clause of clauses) clause.isAsked ||= clause.sentence === sentence;
    if (token.text === '.' || token.text === '?') sentence += 1;
  }
  close();
  return clauses;
}

const hasSubstance = (tokens: Token[]) =>
  holds(tokens, ...ABOUT_MONEY, ...SHAPES, 'offTopic', 'define', 'have') || tokens.some(isSlot);

/** How plainly a clause asks for something. */
function strength({ tokens, isAsked }: Clause): number {
  const opensAsQuestion = is(firstWord(tokens), ...INTERROGATIVES) || holds(tokens, 'tell');
  const asksFigure = tokens.some(
    (token, index) => is(token, ...ASKS_FIGURE) && tokens[index - 1]?.text !== 'sei',
  );
  const isTag =
    tokens.length < 3 && !tokens.some(isSlot) && !holds(tokens, ...INTERROGATIVES, ...MATTERS, ...SHAPES);
  if (isTag || (is(tokens[0], 'reason') && !is(tokens[0], 'why'))) return hasSubstance(tokens) ? 0.5 : 0;
  const mark = isAsked ? 2.5 : 0;
  if (asksFigure) return 4 + mark;
  if (opensAsQuestion && hasSubstance(tokens)) return 3 + mark;
  if (holds(tokens, ...ABOUT_MONEY, 'offTopic', 'remaining')) return 2 + mark;
  return hasSubstance(tokens) ? 1 + mark / 2 : 0;
}

const tellsStory = (tokens: Token[]) =>
  tokens.some((token) => is(token, ...VERBS) && !is(token, 'filler', 'tell'));

/** "Fora o aluguel", "somando os dois cartões": no story, only more of the question. */
function addsTo(head: Clause, { tokens, sentence }: Clause, isAmidStory: boolean): boolean {
  const sameSentence = sentence === head.sentence;
  const first = tokens.find((token) => !is(token, 'filler', 'aside', 'and', 'request'));
  if (
    is(first, 'except', 'including') ||
    (holds(tokens, 'setAside') && tokens.some(isSlot)) ||
    (is(first, 'without') && tokens.some(isSlot)) ||
    (sameSentence && holds(tokens, 'can', 'forecast', 'compare'))
  )
    return true;
  const isFronted =
    sameSentence &&
    /^(d[eoa]s?|de tudo|entre|considerando|somando|juntando|contando|pegando)$/.test(tokens[0]?.text ?? '');
  if (isFronted && tokens.some(isSlot) && !holds(tokens, 'story')) return true;
  if (tellsStory(tokens) || holds(tokens, 'person') || (givesReason(tokens) && !is(tokens[0], 'and')))
    return false;
  if (sentence < head.sentence || (!sameSentence && (isAmidStory || givesReason(tokens)))) return false;
  const narrows = tokens.some(isSlot) || holds(tokens, ...SHAPES, 'all', 'each');
  if (!tokens.some((token) => token.isUnknown))
    return sameSentence || (narrows && !holds(tokens, ...INTERROGATIVES));
  return (
    (sameSentence && tokens.some(isSlot)) ||
    is(first, 'preposition', 'without') ||
    holds(tokens.slice(0, 1), 'only')
  );
}

function headsOf(clauses: Clause[]): Clause[] {
  const best = Math.max(...clauses.map(strength));
  const strongest = clauses.filter((clause) => strength(clause) === best);
  const [first] = strongest;
  if (!first || best % 2.5 === 2 || best < 3)
    return strongest.filter(
      (clause, index) => index === strongest.length - 1 || addsMatter(strongest[index + 1]?.tokens ?? []),
    );
  const asksToo = (clause: Clause) =>
    clause.isAsked && strength(clause) > 2 && clause.sentence > first.sentence;
  const continues = (clause: Clause) =>
    is(clause.tokens[0], 'and') && is(clause.tokens[1], ...INTERROGATIVES) && !is(clause.tokens[1], 'what');
  return clauses.filter(
    (clause) =>
      strongest.includes(clause) ||
      asksToo(clause) ||
      continues(clause) ||
      (clause.sentence === first.sentence && addsMatter(clause.tokens)),
  );
}

/** "Quando foi e de quanto foi o último?" is one question; "quanto está a fatura e quando vence?" is two. */
function groupHeads(heads: Clause[]): Clause[][] {
  const groups: Clause[][] = [];
  for (const head of heads) {
    const group = groups.at(-1);
    const standsAlone = hasSubstance(head.tokens) && !holds(head.tokens, 'each');
    if (group && !(standsAlone && group.some(({ tokens }) => hasSubstance(tokens)))) group.push(head);
    else groups.push([head]);
  }
  return groups.slice(-MOST_QUESTIONS);
}

export function questionsIn(tokens: readonly Token[]): Question[] {
  const clauses = splitClauses(tokens);
  const heads = headsOf(clauses);
  const groups = groupHeads(heads);
  const ownerOf = (clause: Clause) =>
    groups.findLast(([head]) => head && clauses.indexOf(head) < clauses.indexOf(clause)) ?? groups[0];
  return groups.map((group) => {
    const place = clauses.findIndex((clause) => group.includes(clause));
    const others = clauses.filter((clause) => !heads.includes(clause) && ownerOf(clause) === group);
    const told = new Set(
      others.filter((clause) => tellsStory(clause.tokens)).map((clause) => clause.sentence),
    );
    const added = others.filter((clause) =>
      group.some((head) => addsTo(head, clause, told.has(clause.sentence))),
    );
    const distance = (clause: Clause) => Math.abs(clauses.indexOf(clause) - place + 0.5);
    return {
      tokens: clauses
        .filter((clause) => group.includes(clause) || added.includes(clause))
        .flatMap((clause) => [...clause.tokens, COMMA]),
      story: others
        .filter((clause) => !added.includes(clause))
        .sort((a, b) => distance(a) - distance(b))
        .map((clause) => clause.tokens),
      sentence: group[0]?.sentence ?? 0,
    };
  });
}
