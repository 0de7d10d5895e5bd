import type { Subject } from '@pfa/core/contracts/selection';
import { MERCHANT_KINDS, type MerchantKind } from '@pfa/core/merchants';
import { distinct, isSame } from '../distinct.ts';
import { holds, is, isAccount, isSubject, leadTo, type Token, type Tokens } from '../token.ts';

const MOST_OF_EACH = 20;
const listOf = <T>(items: T[]) => (items.length > 0 ? [...new Set(items)].slice(0, MOST_OF_EACH) : undefined);

export function unionOf(subjects: readonly Subject[]): Subject | undefined {
  if (subjects.length === 0) return undefined;
  const categories = listOf(subjects.flatMap((subject) => subject.categories ?? []));
  const isCovered = (kind: MerchantKind) => categories?.includes(MERCHANT_KINDS[kind].categoryId);
  const kinds = listOf(subjects.flatMap((subject) => subject.kinds ?? []).filter((kind) => !isCovered(kind)));
  const merchants = listOf(subjects.flatMap((subject) => subject.merchants ?? []));
  return { ...(categories && { categories }), ...(kinds && { kinds }), ...(merchants && { merchants }) };
}

export const isSalary = ({ categories }: Subject): boolean => categories?.[0] === 'salario';

/** "Compras" is the category only where a category would stand: "com compras", "compras e lazer". */
function namesCategory(tokens: Tokens, index: number): boolean {
  const [before, after] = [tokens[index - 1], tokens[index + 1]];
  if (is(after, 'instalment')) return false;
  const hasOthers = tokens.some(isSubject);
  if (is(after, 'and', 'or') || (is(is(before, 'of') ? tokens[index - 2] : before, 'and', 'or') && hasOthers))
    return true;
  if (
    is(leadTo(tokens, index), 'with') ||
    is(before, 'idiom') ||
    is(before, 'at', 'except', 'without') ||
    (is(before, 'of') && holds(tokens, 'budget'))
  )
    return true;
  const meansRows = holds(tokens, 'howMany', 'largest', 'smallest', 'latest', 'list', 'instalment', 'which');
  return !meansRows && !hasOthers && !is(before, 'determiner') && !tokens.some(isAccount);
}

export const withShopping = (tokens: Tokens): Token[] =>
  tokens.map((token, index) =>
    is(token, 'shopping') && namesCategory(tokens, index)
      ? { ...token, subject: { categories: ['compras'] } }
      : token,
  );

/** From the widest to the narrowest. A channel is the way money went: PIX, TED or a transfer. */
const PRECISION = { channel: 0, category: 1, kind: 2, merchant: 3 };

function precisionOf({ subject }: Token): number {
  if (/^(PIX|TED|transferencias)$/.test(subject?.merchants?.[0] ?? subject?.categories?.[0] ?? ''))
    return PRECISION.channel;
  return subject?.merchants ? PRECISION.merchant : subject?.kinds ? PRECISION.kind : PRECISION.category;
}

const categoriesOf = ({ subject, within }: Token) => subject?.categories ?? (within ? [within] : []);

/** "Corridas de Uber" is Uber. Undefined when neither holds the other: "comida no posto", "mercado no pix". */
function narrower(first: Token, second: Token, link: Token | undefined): Token | undefined {
  const [wide, narrow] = precisionOf(first) < precisionOf(second) ? [first, second] : [second, first];
  const isMerchant = precisionOf(narrow) === PRECISION.merchant;
  if (precisionOf(narrow) === PRECISION.channel) return first.subject?.merchants ? first : second;
  if (precisionOf(wide) === PRECISION.channel)
    return wide === first || isMerchant || !link ? narrow : undefined;
  const areBrands =
    precisionOf(wide) === PRECISION.merchant &&
    wide.within &&
    narrow.within &&
    !isSame(wide.subject, narrow.subject);
  if ((precisionOf(wide) === precisionOf(narrow) && !link) || areBrands) return undefined;
  const isInside = categoriesOf(narrow).every((category) => categoriesOf(wide).includes(category));
  const describesIt = categoriesOf(wide).includes('assinaturas') || (isMerchant && is(link, 'of'));
  return isInside || describesIt ? (precisionOf(wide) === precisionOf(narrow) ? second : narrow) : undefined;
}

/** The subjects that are named, one entry for each. `clash` holds two that no filter can combine. */
export function subjectsIn(tokens: Tokens): { subjects: Subject[]; clash: Token[] } {
  const named: Token[] = [];
  const clash: Token[] = [];
  for (const token of tokens.filter(isSubject)) {
    const last = named.at(-1);
    const between = last
      ? tokens.slice(
          tokens.findLastIndex((other, at) => at < tokens.indexOf(token) && isSubject(other)) + 1,
          tokens.indexOf(token),
        )
      : [];
    const link = between.find((other) => is(other, 'preposition'));
    const isListed =
      (holds(between, 'pause', 'and', 'or', 'more', 'less', 'than', 'including') &&
        !holds(between, 'only')) ||
      (is(link, 'with') && holds(tokens, 'compare'));
    const narrow = last && !isListed ? narrower(last, token, link) : undefined;
    named.splice(narrow ? -1 : named.length, 1, narrow ?? token);
    if (last && link && !narrow && !isListed && (!is(link, 'with') || is(token, 'pix')))
      clash.push(last, token);
  }
  return { subjects: distinct(named.map(({ subject }) => subject)), clash };
}
