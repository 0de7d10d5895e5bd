import { parseTypedMoney, type Cents } from '@pfa/core/money';
import { wordList } from './phrases.ts';
import type { Word } from './words.ts';

const series = (words: string, first: number, step: number) =>
  wordList(words).flatMap((forms, index) =>
    forms.split('|').map((form) => [form, first + index * step] as const),
  );

const SPOKEN = new Map([
  ...series(
    `zero um|uma dois|duas tres quatro cinco seis sete oito nove dez onze doze treze catorze|quatorze quinze
    dezesseis dezessete dezoito dezenove`,
    0,
    1,
  ),
  ...series('vinte|vintao trinta quarenta cinquenta|cinquentao sessenta setenta oitenta noventa', 20, 10),
  ...series(
    `cem|cento duzentos|duzentas|duzentao trezentos|trezentas quatrocentos quinhentos|quinhentas|quinhentao
    seiscentos setecentos oitocentos novecentos`,
    100,
    100,
  ),
]);
const SCALES = new Map([
  ['mil', 1000],
  ['k', 1000],
  ['milao', 1000],
  ['milhao', 1_000_000],
  ['milhoes', 1_000_000],
]);

export const NUMBER_WORDS = [...SPOKEN.keys(), ...SCALES.keys(), 'centavos'];

interface Parsed {
  cents: Cents;
  end: number;
}

const textAt = (words: readonly Word[], index: number) => words[index]?.text ?? '';

/** "cento e vinte e cinco": each part must fit in the zeros of the one before it. */
function belowThousand(words: readonly Word[], start: number): Parsed | undefined {
  const text = textAt(words, start);
  const typed = /^\d/.test(text) ? parseTypedMoney(text) : null;
  if (typed !== null) return { cents: typed, end: start + 1 };
  const value = SPOKEN.get(text);
  if (value === undefined) return undefined;
  const room = value >= 100 ? 100 : value >= 20 ? 10 : 0;
  const next = textAt(words, start + 1) === 'e' ? SPOKEN.get(textAt(words, start + 2)) : undefined;
  const rest = next && next < room ? belowThousand(words, start + 2) : undefined;
  return { cents: value * 100 + (rest?.cents ?? 0), end: rest?.end ?? start + 1 };
}

function wholeNumber(words: readonly Word[], start: number, below = Infinity): Parsed | undefined {
  const head = /^mil(ao)?$/.test(textAt(words, start))
    ? { cents: 100, end: start }
    : belowThousand(words, start);
  const scale = head && SCALES.get(textAt(words, head.end));
  if (!head || !scale) return head;
  if (scale >= below) return undefined;
  const cents = head.cents * scale;
  const joined = textAt(words, head.end + 1) === 'e';
  const next = head.end + (joined ? 2 : 1);
  if (joined && textAt(words, next) === 'meio') return { cents: cents + scale * 50, end: next + 1 };
  const rest =
    joined || (SPOKEN.get(textAt(words, next)) ?? 0) >= 100 ? wholeNumber(words, next, scale) : undefined;
  return rest && rest.cents < scale * 100
    ? { cents: cents + rest.cents, end: rest.end }
    : { cents, end: head.end + 1 };
}

/** "dez reais e cinquenta centavos". */
function withCentavos(words: readonly Word[], whole: Parsed): Parsed {
  if (textAt(words, whole.end) === 'centavos')
    return { cents: Math.round(whole.cents / 100), end: whole.end + 1 };
  const named = /^rea(is|l)$/.test(textAt(words, whole.end));
  const and = whole.end + (named ? 1 : 0);
  const part = textAt(words, and) === 'e' ? belowThousand(words, and + 1) : undefined;
  if (!part || part.cents >= 10_000 || textAt(words, part.end) !== 'centavos') return whole;
  return { cents: whole.cents + Math.round(part.cents / 100), end: part.end + 1 };
}

/** A lone "um" is an article, and a lone "dez" may be December. */
function isOtherWord(words: readonly Word[], index: number): boolean {
  const [before, text, after] = [textAt(words, index - 1), textAt(words, index), textAt(words, index + 1)];
  if (text === 'um' || text === 'uma') return before !== 'dia' && after !== 'real';
  if (text !== 'dez' || /^(de|do|a|ao|dias|meses|semanas|vezes|x|parcelas|reais|contos?|pilas?)$/.test(after))
    return false;
  return /^(em|de|desde)$/.test(before) || /^(out|nov)/.test(textAt(words, index - 2));
}

/** Turns each run of number words into one word that is written in digits. */
export function joinNumbers(words: readonly Word[]): Word[] {
  const joined: Word[] = [];
  for (let index = 0, word = words[0]; word; word = words[index]) {
    const whole = wholeNumber(words, index);
    const number = whole && withCentavos(words, whole);
    if (
      !number ||
      !Number.isSafeInteger(number.cents) ||
      (number.end === index + 1 && isOtherWord(words, index))
    ) {
      joined.push(word);
      index += 1;
      continue;
    }
    const parts = words.slice(index, number.end);
    const text = parts.length === 1 && /^\d/.test(word.text) ? word.text : String(number.cents / 100);
    joined.push({ text, typed: parts.map((part) => part.typed).join(' '), cents: number.cents });
    index = number.end;
  }
  return joined;
}
