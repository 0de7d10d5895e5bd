import type { CategoryId } from '../categories/index.ts';
import { groupBy } from '../collections/index.ts';
import { merchantOf, merchantWords } from './merchantOf.ts';
import { wordsOf } from './words.ts';

interface Rule {
  matchText: string;
  categoryId: CategoryId;
}

/** Takes rules newest first. The newest whose words stand together in a description, or in its merchant, wins. */
export function ruleMatcher(rules: readonly Rule[]): (description: string) => CategoryId | undefined {
  if (rules.length === 0) return () => undefined;
  const byFirstWord = groupBy(
    rules.map((rule, age) => ({ age, words: wordsOf(rule.matchText) })),
    ({ words }) => words[0],
  );

  function newestIn(words: string[]): number {
    let newest = rules.length;
    words.forEach((word, start) => {
      const rule = byFirstWord
        .get(word)
        ?.find((each) => each.words.every((own, at) => own === words[start + at]));
      if (rule && rule.age < newest) newest = rule.age;
    });
    return newest;
  }

  return (description) => {
    const words = wordsOf(description);
    if (words.length > 0)
      return rules[Math.min(newestIn(words), newestIn(merchantWords(description)))]?.categoryId;
    const symbols = merchantOf(description);
    return rules.find((rule) => rule.matchText === symbols)?.categoryId;
  };
}
