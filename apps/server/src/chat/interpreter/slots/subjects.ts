import type { Subject } from '@pfa/core/contracts/selection';
import { MERCHANT_KINDS } from '@pfa/core/merchants';
import { holds, is, type Token } from '../tokens.ts';

const MOST_OF_EACH = 20;
const unique = <T>(items: T[]) => (items.length > 0 ? [...new Set(items)].slice(0, MOST_OF_EACH) : undefined);

export function unionOf(subjects: readonly Subject[]): Subject | undefined {
  if (subjects.length === 0) return undefined;
  const categories = unique(subjects.flatMap((subject) => subject.categories ?? []));
  const isCovered = (kind: keyof typeof MERCHANT_KINDS) =>
    categories?.includes(MERCHANT_KINDS[kind].categoryId);
  const kinds = unique(subjects.flatMap((subject) => subject.kinds ?? []).filter((kind) => !isCovered(kind)));
  const merchants = unique(subjects.flatMap((subject) => subject.merchants ?? []));
  return { ...(categories && { categories }), ...(kinds && { kinds }), ...(merchants && { merchants }) };
}

const isChannel = ({ subject }: Token) =>
  /^(PIX|TED)$/.test(subject?.merchants?.[0] ?? '') || subject?.categories?.[0] === 'transferencias';
const precision = (token: Token) =>
  isChannel(token) ? 0 : token.subject?.merchants ? 3 : token.subject?.kinds ? 2 : 1;
const categoriesOf = (token: Token) => token.subject?.categories ?? (token.within ? [token.within] : []);

/** "Corridas de Uber" is Uber. Undefined when neither holds the other, as in "comida no posto". */
function narrower(first: Token, second: Token, link: string): Token | undefined {
  const [wide, narrow] = precision(first) <= precision(second) ? [first, second] : [second, first];
  if (isChannel(wide))
    return wide === second && !isChannel(first) && !narrow.subject?.merchants && link !== ''
      ? undefined
      : precision(narrow) === 0 && first.subject?.merchants
        ? first
        : narrow;
  const overlaps = categoriesOf(narrow).every((category) => categoriesOf(wide).includes(category));
  return overlaps || wide.text.startsWith('assinatura') || (narrow.subject?.merchants && /^d/.test(link))
    ? narrow
    : undefined;
}

/** "Compras" is the category only where a category would stand: "com compras", "compras e lazer". */
function withShopping(tokens: readonly Token[]): Token[] {
  const hasOthers = tokens.some((token) => token.subject);
  return tokens.map((token, index) => {
    if (!/^(compras|comprinhas)$/.test(token.text)) return token;
    const [before, after] = [tokens[index - 1], tokens[index + 1]];
    const isListed = (is(before, 'and', 'or') && hasOthers) || is(after, 'and', 'or');
    const isPlain = holds(tokens, 'howMany', 'largest', 'smallest', 'latest', 'list', 'instalment', 'which');
    const isBare =
      !isPlain && !is(before, 'determiner') && !tokens.some((other) => other.accountWord ?? other.accountIds);
    const isCategory =
      isListed ||
      /^(com|em)$/.test(before?.text ?? '') ||
      is(before, 'except', 'without') ||
      (before?.text === 'de' && holds(tokens, 'budget')) ||
      (isBare && !hasOthers);
    return isCategory && !is(after, 'instalment')
      ? { ...token, subject: { categories: ['compras'] } }
      : token;
  });
}

/** The subjects that are named, one entry for each. `clash` holds two that no filter can combine. */
export function subjectsIn(
  all: readonly Token[],
  isWanted: (index: number) => boolean,
): { subjects: Subject[]; clash: Token[] } {
  const tokens = withShopping(all);
  const named: Token[] = [];
  const clash: Token[] = [];
  let link: Token[] = [];
  tokens.forEach((token, index) => {
    if (!token.subject || !isWanted(index)) return void link.push(token);
    const last = named.at(-1);
    const isSeparate =
      !last ||
      holds(link, 'and', 'or', 'more', 'less', 'than', 'including') ||
      link.some(({ text }) => text === ',' || (text === 'com' && holds(all, 'compare')));
    const preposition = link.find((other) => is(other, 'preposition'))?.text ?? '';
    const isPair = last && !preposition && precision(last) === precision(token);
    const narrow = isSeparate || isPair ? undefined : narrower(last, token, preposition);
    if (narrow) named.splice(-1, 1, narrow);
    else named.push(token);
    if (!narrow && !isSeparate && preposition && preposition !== 'com') clash.push(last, token);
    link = [];
  });
  const subjects = new Map(
    named.flatMap(({ subject }) => (subject ? [[JSON.stringify(subject), subject] as const] : [])),
  );
  return { subjects: [...subjects.values()], clash };
}
