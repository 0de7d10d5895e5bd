import { ABOUT_MONEY, ASKS_FIGURE, INTERROGATIVES, VERBS } from '../cueGroups.ts';
import type { Cue } from '../lexicon.ts';
import { firstBeyond, holds, is, isSlot, type Token, type Tokens } from '../token.ts';

export interface Clause {
  tokens: Token[];
  sentence: number;
  /** Its sentence ends in a question mark, and not just in "né?". */
  isAsked: boolean;
}

const LOOKAHEAD = 5;
const FIGURES: Cue[] = ['balance', 'bill', 'limit', 'budget', 'forecast', 'due'];
const VERBS_OF_AMOUNT: Cue[] = ['be', 'spend', 'have', 'income', 'leftOver', 'due', 'future', 'finish'];
const REASON =
  /^(e (pr[ao]|por)|(e )?que (eu |a gente )?(estou|quero|preciso|acho|nao|perdi|esqueci|minha|meu))\b/;

/** "Porque...", "é pro imposto de renda", "que eu preciso anotar". */
export const givesReason = (tokens: Tokens): boolean =>
  is(tokens[0], 'reason') ||
  (is(tokens[0], 'and', 'than') && REASON.test(tokens.map(({ text }) => text).join(' ')));

/** "... ou foi só ilusão?", "... ou tô viajando?". */
const isIdleAlternative = (tokens: Tokens) =>
  is(tokens[0], 'or') &&
  is(tokens[1], 'be', 'and') &&
  !tokens.some(isSlot) &&
  !holds(tokens, ...ABOUT_MONEY, 'usual', 'high', 'comparative');

/** "... e a fatura", "... e o meu limite". */
export const addsFigure = (tokens: Tokens): boolean =>
  is(tokens[0], 'and') &&
  is(tokens[1], 'article') &&
  is(firstBeyond(tokens.slice(1), 'determiner'), ...FIGURES);

/** "Fui ao mercado quanto gastei" starts anew; "academia me custou quanto" asks in place. */
function asksAnew(interrogative: Token, clause: Tokens): boolean {
  const last = clause.at(-1);
  if (
    is(last, 'reason') ||
    (interrogative.text === 'quanto' && /^(em|com)$/.test(last?.text ?? '')) ||
    holds(clause.slice(-2), 'wonders') ||
    (is(interrogative, 'relative') && !is(last, 'and'))
  )
    return false;
  const verb = firstBeyond(clause.toReversed(), 'preposition', 'filler', 'idiom');
  return !is(verb, ...VERBS_OF_AMOUNT) && holds(clause, ...VERBS, ...INTERROGATIVES);
}

/** Dictation has no commas, so the words themselves must show where a clause ends. */
function opensClause(token: Token, ahead: Tokens, clause: Tokens): boolean {
  if (is(token, 'aside', 'reason') || isIdleAlternative(ahead)) return true;
  if (givesReason(ahead))
    return holds(clause, ...ASKS_FIGURE) && holds(clause, ...VERBS) && clause.some(isSlot);
  if (addsFigure(ahead)) return holds(clause, ...FIGURES) && !holds(clause, 'pay', 'owe');
  if (is(token, 'tell')) return holds(clause, ...VERBS, ...ABOUT_MONEY) && !holds(clause, ...INTERROGATIVES);
  return (
    is(token, ...ASKS_FIGURE, 'when', 'where') &&
    ahead.length > 1 &&
    !is(ahead[1], 'pause') &&
    asksAnew(token, clause)
  );
}

/** "Não é a fatura", "não quero saber do saldo". */
const deniesFigure = (tokens: Tokens) =>
  /^nao (e|quero)\b/.test(tokens.map(({ text }) => text).join(' ')) && holds(tokens.slice(0, 4), ...FIGURES);

function splitSentence(tokens: Tokens): Token[][] {
  let open: Token[] = [];
  const clauses = [open];
  tokens.forEach((token, index) => {
    if (is(token, 'pause')) return void clauses.push((open = []));
    if (opensClause(token, tokens.slice(index, index + LOOKAHEAD), open))
      clauses.push((open = is(open.at(-1), 'and') ? open.splice(-1) : []));
    open.push(token);
  });
  return clauses.filter((clause) => clause.length > 0);
}

export function clausesOf(tokens: Tokens): Clause[] {
  const ends = tokens.flatMap(({ text }, index) => (text === '.' || text === '?' ? [index] : []));
  return [...ends, tokens.length].flatMap((end, sentence) => {
    // People often leave the mark off the last of several questions.
    const mark =
      tokens[end] ??
      (holds(tokens.slice((ends.at(-1) ?? 0) + 1), ...ASKS_FIGURE) ? tokens[ends.at(-1) ?? end] : undefined);
    const isAsked = mark?.text === '?' && !is(tokens[end - 1], 'tagQuestion');
    const words = tokens.slice((ends[sentence - 1] ?? -1) + 1, end);
    return splitSentence(words)
      .filter((clause) => !deniesFigure(clause))
      .map((clause) => ({ tokens: clause, sentence, isAsked }));
  });
}
