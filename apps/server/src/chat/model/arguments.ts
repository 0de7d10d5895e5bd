import type { Period } from '@pfa/core/calendar';
import { CATEGORY_IDS, categoryName } from '@pfa/core/categories';
import type { Subject } from '@pfa/core/contracts/selection';
import { MERCHANT_KIND_IDS, MERCHANT_KINDS } from '@pfa/core/merchants';
import type { Cents } from '@pfa/core/money';
import { foldText } from '@pfa/core/text';
import type { QuestionContext } from '../calls.ts';
import { readAmounts, readMentions, readPeriod } from '../interpreter/index.ts';
import { unionOf } from '../interpreter/slots/subjects.ts';
import { subjectNames } from '../wording/names.ts';
import { BadCall } from './forms.ts';

/** A question as the model got it. */
export interface Asked {
  question: string;
  context: QuestionContext;
}

const ownWords = ({ question, context }: Asked): string[] => [
  question,
  ...context.earlier.map((turn) => turn.question),
];

const spaced = (text: string) => ` ${foldText(text.replace(/[^\p{L}\p{M}\p{N}]+/gu, ' '))} `;

/** Typed, and with a word that stands where a filter would: "gastos" and "dinheiro" are no shops. */
const wasTypedAsName = (name: string, asked: Asked) =>
  ownWords(asked).some(
    (text) =>
      spaced(text).includes(spaced(name)) &&
      readMentions(text, asked.context).unknownWords.some((word) => spaced(name).includes(spaced(word))),
  );

export const namesMentioned = (asked: Asked): string[] =>
  ownWords(asked).flatMap((text) => {
    const { include, exclude } = readMentions(text, asked.context);
    return [...subjectNames(include), ...subjectNames(exclude)];
  });

/** A category or kind may be the model's own reading. A merchant must be one that the user typed. */
export function subjectNamed(name: string, asked: Asked): Subject {
  const category = CATEGORY_IDS.find((id) => foldText(categoryName(id)) === foldText(name));
  if (category) return { categories: [category] };
  const kind = MERCHANT_KIND_IDS.find((id) => foldText(MERCHANT_KINDS[id].name) === foldText(name));
  if (kind) return { kinds: [kind] };

  const { include, unknownWords } = readMentions(name, asked.context);
  const known = unknownWords.length === 0 ? subjectNames(include) : [];
  const mentioned = namesMentioned(asked);
  if (known.length > 0 && known.every((each) => mentioned.includes(each))) return include;
  if (wasTypedAsName(name, asked)) return { merchants: [spaced(name).trim()] };
  throw new BadCall(`"${name}" is not a category, a kind or a name in the message.`);
}

export const subjectOf = (names: string[] = [], asked: Asked): Subject | undefined =>
  unionOf(names.map((name) => subjectNamed(name, asked)));

export function accountsNamed(name: string, asked: Asked): string[] {
  const { accountIds } = readMentions(name, asked.context);
  const mentioned = ownWords(asked).flatMap((text) => readMentions(text, asked.context).accountIds);
  if (accountIds.some((id) => mentioned.includes(id))) return accountIds;
  throw new BadCall(`"${name}" is not an account that the message names.`);
}

export const accountIdsOf = (names: string[] | undefined, asked: Asked): string[] | undefined =>
  names && [...new Set(names.flatMap((name) => accountsNamed(name, asked)))];

export function periodOf(words: string, { context }: Asked): Period {
  const period = readPeriod(words, context.today);
  if (!period)
    throw new BadCall(`"${words}" is no period. Write one like "mês passado" or "1 a 15 de maio".`);
  return period;
}

/** A number counts only if the user said it. */
export function saidCents(value: number, asked: Asked): Cents {
  const cents = Math.round(value * 100);
  if (ownWords(asked).some((text) => readAmounts(text).includes(cents))) return cents;
  throw new BadCall(`The user did not say ${value}.`);
}
