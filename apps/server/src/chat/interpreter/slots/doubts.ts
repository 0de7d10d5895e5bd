import { ASKS_FIGURE, SPENDING, VERBS } from '../cueGroups.ts';
import type { Cue } from '../lexicon.ts';
import {
  firstBeyond,
  followsPreposition,
  holds,
  is,
  isAccount,
  isAccountName,
  isNumber,
  isPeriod,
  isSlot,
  isSubject,
  leadTo,
  type Token,
  type Tokens,
} from '../token.ts';

/** Known words that name something, though nothing that a filter can hold. */
const FOREIGN: Cue[] = ['person', 'offTopic', 'itemised', 'notShared', 'investments', 'market', 'score'];
// prettier-ignore
const MAY_FOLLOW_COM: Cue[] = [
  'pause', 'determiner', 'preposition', 'and', 'that', 'all', 'both', 'other', 'except', 'howMuch', 'what', 'than',
  'expense', 'shopping', 'byCategory', 'instalment', 'fixedBills', 'bill', 'rest',
];
// prettier-ignore
const MAY_LEAD_TO_NOUN: Cue[] = [
  'pause', 'unknown', 'determiner', 'spend', 'expense', 'item', 'income', 'be', 'total', 'average', 'only', 'and', 'or', 'latest', 'largest',
  ...ASKS_FIGURE,
];
const CANNOT_BE_EXCLUDED: Cue[] = ['instalment', 'fixedBills', 'largest', 'that'];
const ADJECTIVE = /(nte|[ai]d[oa]s?|vel)$/;
const INFINITIVE = /[aei]r$/;

function standsAsFilter(token: Token, index: number, tokens: Tokens): boolean {
  const before = tokens[index - 1];
  const isPurpose = is(before, 'to') && INFINITIVE.test(token.text) && tokens.some(isSubject);
  const leadsList =
    is(tokens[index + 1], 'and', 'or', 'more') && isSubject(tokens[index + 2]) && is(token, 'unknown');
  const isListed =
    leadsList || (is(before, 'and', 'or', 'more') && (index === 1 || isSubject(tokens[index - 2])));
  if ((followsPreposition(tokens, index) && !isPurpose) || isListed) return true;
  const qualifiesName =
    (isSubject(before) || isAccount(before) || is(before, 'bill', 'balance', 'limit')) &&
    !ADJECTIVE.test(token.text);
  // "Abstraído o aluguel" and "desconte o aluguel" may well exclude it.
  const mayExclude = /(ndo|[ai]d[oa]s?)$/.test(token.text) || !before || is(before, 'pause', 'and');
  const governsSubject = mayExclude && is(tokens[index + 1], 'article') && isSubject(tokens[index + 2]);
  // "Quanto minha mãe mandou" is about her; in "quanto gastei, meu filho" he is only spoken to.
  const acts =
    is(token, 'person') &&
    is(before, 'determiner') &&
    is(tokens[index + 1], ...VERBS) &&
    holds(tokens.slice(0, index), ...ASKS_FIGURE);
  return acts || (is(token, 'unknown') && (is(before, 'determiner') || qualifiesName || governsSubject));
}

/** "As contas" and "com conta" are bills to pay, which no filter finds. */
function meansBills(index: number, tokens: Tokens): boolean {
  if (tokens.some(isAccountName) || holds(tokens, 'all', 'have', 'balance', 'how')) return false;
  if (!followsPreposition(tokens, index)) return tokens[index - 1]?.text === 'as';
  return holds(tokens, ...SPENDING) && /^(com|de)$/.test(leadTo(tokens, index)?.text ?? '');
}

/** A known word that here names something bought: "com dinheiro", "no trabalho". */
function isOutOfPlace(token: Token, index: number, tokens: Tokens): boolean {
  if (is(token, 'conta')) return meansBills(index, tokens);
  if (isSlot(token) || isNumber(token)) return false;
  const lead = leadTo(tokens, index);
  if (!is(lead, 'with', 'at') || !holds(tokens, ...SPENDING)) return false;
  const asksSum =
    holds(tokens, 'howMuch', 'howMany') && !holds(tokens, 'compare', 'can', 'budget', 'future', 'forecast');
  if (is(lead, 'with') && asksSum) return !is(token, ...MAY_FOLLOW_COM);
  return is(token, 'story', 'byMerchant', 'thing') && !holds(tokens, 'which', 'each', 'largest', 'more');
}

/** Talk that runs into a whole question: "mano do céu quanto gastei de iFood". "Com X quanto gastei" is no such talk. */
function isPreamble(index: number, tokens: Tokens): boolean {
  const asksAt = tokens.findIndex((token) => is(token, ...ASKS_FIGURE));
  if (index > asksAt || is(leadTo(tokens, index), 'with', 'at', 'except', 'without')) return false;
  return tokens.slice(asksAt).some(isSubject) && !tokens.slice(0, asksAt).some(isSubject);
}

/** "Quanto gastei viajando?": a verb that follows the spending says what it was on. */
const tellsManner = (token: Token, index: number, tokens: Tokens) =>
  is(token, 'unknownVerb') &&
  !(is(tokens[index + 1], 'preposition') && isSubject(tokens[index + 2])) &&
  /(ndo|em|am)$/.test(token.text) &&
  is(
    firstBeyond(
      tokens
        .slice(0, index)
        .filter((other) => !isPeriod(other))
        .toReversed(),
      'filler',
    ),
    'iSpent',
  );

/** Words that stand where a filter would, and name nothing that can be looked for. */
export const strangersIn = (tokens: Tokens): Token[] =>
  tokens.filter((token, index) => {
    const isForeign = is(token, 'unknown') || (is(token, ...FOREIGN) && !isSubject(token));
    const mayFilter = (isForeign ? standsAsFilter : isOutOfPlace)(token, index, tokens);
    return (mayFilter || tellsManner(token, index, tokens)) && !isPreamble(index, tokens);
  });

/** Unknown words that may be nouns. After "me", "já" or "vezes" comes a verb; after "gastei", perhaps a purchase. */
export const straysIn = (tokens: Tokens): Token[] =>
  tokens.filter((token, index) => {
    if (!is(token, 'unknown')) return false;
    const before = tokens[index - 1];
    const isImperative = (!before || is(before, 'pause')) && is(tokens[index + 1], 'determiner');
    const isParticiple = is(before, 'expense', 'item', 'be', 'total') && ADJECTIVE.test(token.text);
    const isVerb = isImperative || isParticiple || (is(before, 'howMuch') && /[ae]m$/.test(token.text));
    return !isVerb && (!before || isPeriod(before) || is(before, ...MAY_LEAD_TO_NOUN));
  });

/** Filters that were understood, but that no tool applies: "à noite", "sem as parcelas", "não no cartão". */
export function unusableIn(tokens: Tokens, excluded: ReadonlySet<Token>): Token[] {
  const excludesSubject = [...excluded].some(isSubject);
  return tokens.filter((token, index) => {
    if (excluded.has(token) && (isPeriod(token) || (is(token, ...CANNOT_BE_EXCLUDED) && !excludesSubject)))
      return true;
    // "Tirando" with no name after it, or "o resto" with nothing taken away.
    if (is(token, 'except', 'setAside', 'rest'))
      return excluded.size === 0 || holds([...excluded], 'usual', 'compare');
    // "Durante a viagem" and "quando estava doente" date it by something other than the calendar.
    if (is(token, 'during') && is(tokens[index - 1], ...SPENDING)) {
      const next = firstBeyond(tokens.slice(index + 1), 'determiner', 'filler');
      return isSubject(next) || is(next, ...VERBS, 'unknown');
    }
    // "Faz quanto tempo que não abasteço?" denies nothing.
    if (is(token, 'not') && holds(tokens, 'when')) return false;
    if (!is(token, 'not')) return is(token, 'unsupported') && !isPeriod(token);
    const denied = firstBeyond(tokens.slice(index + 1), 'preposition', 'determiner', 'be', 'filler');
    return denied !== undefined && !excluded.has(denied) && (isSlot(denied) || is(denied, 'bill'));
  });
}
