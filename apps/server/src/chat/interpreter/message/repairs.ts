import { neighbour } from '../periods/arithmetic.ts';
import { is, isPeriod, isSubject, type Token, type Tokens } from '../token.ts';

const REACH = 4;

const slotKind = ({ when, subject, accountIds, cents }: Token) =>
  [when, subject, accountIds, cents].findIndex(Boolean);

/** "Em abril, quer dizer, em maio" is May alone. */
function withoutRetractions(tokens: Tokens): Token[] {
  const retracted = tokens.map((token, index) => {
    const meant = is(token, 'correction')
      ? tokens.slice(index + 1, index + 1 + REACH).find((next) => slotKind(next) >= 0)
      : undefined;
    const said = tokens.slice(Math.max(0, index - REACH), index);
    return meant && said.findLast((other) => slotKind(other) === slotKind(meant));
  });
  return tokens.filter((token) => !retracted.includes(token));
}

/** "O aluguel é o que mais pesa, mas quero ver sem ele" leaves out the rent. */
function withExcludedNamed(tokens: Tokens): Token[] {
  return tokens.map((token, index) => {
    const isRuledOut =
      is(token, 'that') && (is(tokens[index - 1], 'without', 'except') || is(tokens[index + 1], 'setAside'));
    const named = isRuledOut ? tokens.slice(0, index).findLast(isSubject) : undefined;
    return named ? { ...named } : token;
  });
}

/** "Esse mês ou no passado?" leaves the second unit unsaid. */
function withEarlierPeriodNamed(tokens: Tokens): Token[] {
  return tokens.map((token, index) => {
    const isUnsaid = is(token, 'before') && !isPeriod(token) && token.text !== 'antes disso';
    const { period, unit } = (isUnsaid && tokens.slice(0, index).findLast(isPeriod)?.when) || {};
    const earlier = period && unit && neighbour(period, unit, -1);
    return earlier ? { ...token, cues: [], when: { period: earlier, ahead: earlier, unit } } : token;
  });
}

/** What the speaker meant, where they took a word back or stood a pronoun for it. */
export const repaired = (tokens: Tokens): Token[] =>
  withEarlierPeriodNamed(withExcludedNamed(withoutRetractions(tokens)));
