import { correctSpelling, hasOwnSense, sensesOf } from '../lexicon.ts';
import { joinNumbers } from '../text/numbers.ts';
import { splitWords, textsOf, type Word } from '../text/words.ts';
import type { UserNames } from './userNames.ts';

const SHORTEST_RUN_TOGETHER = 8;
const LONGEST_RUN_TOGETHER = 20;

/** Dictation splits brands: "net flix", "i food". */
function joinBrands(words: readonly Word[]): Word[] {
  const joined: Word[] = [];
  for (const word of words) {
    const last = joined.at(-1);
    const text = (last?.typed.length === 1 ? last.typed.toLowerCase() : last?.text) + word.text;
    const isBrand =
      last &&
      text.length > 4 &&
      !hasOwnSense(word.text) &&
      sensesOf(text).some(({ subject }) => subject?.merchants);
    if (isBrand) joined.splice(-1, 1, { text, typed: `${last.typed} ${word.typed}` });
    else joined.push(word);
  }
  return joined;
}

/** A missed space: "quantogastei". */
function splitRunTogether(text: string): string[] | undefined {
  if (text.length < SHORTEST_RUN_TOGETHER || text.length > LONGEST_RUN_TOGETHER) return undefined;
  const cuts = Array.from(text, (_, at) => [text.slice(0, at), text.slice(at)]).slice(2, -1);
  const hasFunctionWord = (parts: string[]) =>
    parts.some((part) => /^(quanto|qual|gastei|mes|com|meu|minha)$/.test(part));
  return cuts.find((parts) => hasFunctionWord(parts) && parts.every(hasOwnSense));
}

/** "Gastei mas em abril" means "mais". */
const isMisspeltMais = (words: readonly Word[], index: number) =>
  /^ma[si]$/.test(words[index]?.text ?? '') &&
  /^(gast|torr|pag)\w+ (em|com|n[oa]|que|do|de|ess[ea])$/.test(
    `${words[index - 1]?.text} ${words[index + 1]?.text}`,
  );

const FIRST_PERSON: [RegExp, string][] = [
  [/gou$/, 'guei'],
  [/cou$/, 'quei'],
  [/ou$/, 'ei'],
  [/[ei]u$/, 'i'],
  [/^pode$/, 'posso'],
  [/[ae]$/, 'o'],
];

/** "A gente deve" is read as "devo", so that the vocabulary needs one person only. */
function inFirstPerson(words: readonly Word[], index: number): string | undefined {
  if (words[index - 1]?.text !== 'gente' && words[index - 2]?.text !== 'gente') return undefined;
  const lead = textsOf(words.slice(Math.max(0, index - 3), index)).join(' ');
  if (!/\ba gente( (ja|ainda|nao))?$/.test(lead)) return undefined;
  const verb = words[index]?.text ?? '';
  const [ending, own] = FIRST_PERSON.find(([pattern]) => pattern.test(verb)) ?? [];
  const changed = ending && own ? verb.replace(ending, own) : undefined;
  return changed && changed.length > 3 && hasOwnSense(changed) ? changed : undefined;
}

/** The words of a text in their standard spelling, with each number as one word. */
export function spelledWords(text: string, names?: UserNames): Word[] {
  const spell = (word: string): string[] => {
    if (hasOwnSense(word) || names?.knows(word)) return [word];
    const corrected = correctSpelling(word) ?? names?.correctSpelling(word);
    return corrected ? [corrected] : (splitRunTogether(word) ?? [word]);
  };
  const words = joinBrands(splitWords(text)).flatMap((word, index, all) =>
    (isMisspeltMais(all, index) ? ['mais'] : spell(inFirstPerson(all, index) ?? word.text)).map(
      (spelled) => ({ text: spelled, typed: word.typed }),
    ),
  );
  return joinNumbers(words);
}
