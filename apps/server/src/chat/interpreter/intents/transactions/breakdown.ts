import type { CallOf } from '../../../calls.ts';
import { clarify, hasSubject, type Ask } from '../../ask.ts';
import { DEGREES, INTERROGATIVES, SPENDING } from '../../cueGroups.ts';
import { is } from '../../token.ts';
import { asksForOneRow } from './rows.ts';
import type { Shape } from './shape.ts';

type Grouping = CallOf<'breakdown'>['by'];

const isOfOneSubject = ({ subjects }: Ask) =>
  subjects.length === 1 && (subjects[0]?.categories?.length ?? 1) === 1;

function namedGrouping(ask: Ask): Grouping | undefined {
  const ranks = ask.has(...DEGREES, 'share');
  if (ask.has('byMonth')) return 'month';
  const isOfPeak =
    ask.has('comparative') ||
    ask.tokens.some(
      (token, at) => is(token, 'largest') && is(ask.tokens[at - 1], 'of') && is(ask.tokens[at - 2], 'when'),
    );
  if (ask.has('byDay') || (ask.has('when') && isOfPeak && !ask.has('item', 'latest'))) return 'day';
  if (ask.has('byAccount') && !ask.has('latest')) return 'account';
  if (ask.has('byMerchant') && (ranks || ask.has('which', 'per'))) return 'merchant';
  return ask.has('byCategory') && (!hasSubject(ask) || (ranks && !isOfOneSubject(ask)))
    ? 'category'
    : undefined;
}

/** "Pra onde foi meu dinheiro?", "com o que mais gastei?", "qual foi o vilão?". */
function asksWhereItWent(ask: Ask): boolean {
  if (asksForOneRow(ask) || (ask.has('whichOne') && ask.has('item') && !ask.has('share', 'shopping')))
    return false;
  const wantsSum =
    (ask.has('howMuch') && isOfOneSubject(ask)) ||
    (ask.has('total') && !ask.has(...INTERROGATIVES, ...DEGREES));
  if (ask.has('share')) return !wantsSum;
  const wantsRow = ask.has('latest') || (ask.has('largest', 'smallest') && ask.has('item', ...SPENDING));
  if (wantsRow || !ask.has(...SPENDING, 'money', 'income', 'iWent')) return false;
  const opener = ask.tokens.find((token) => is(token, ...INTERROGATIVES));
  const asksWhich = is(opener, 'what', 'which') || is(ask.tokens[0], 'than');
  return (
    ask.has('where') ||
    is(opener, 'onWhat') ||
    (asksWhich && ask.has('comparative')) ||
    (is(opener, 'what') && ask.has('money') && !ask.has('tell'))
  );
}

export const breakdown: Shape = (ask, base) => {
  const implied =
    isOfOneSubject(ask) || ask.tokens.some(({ text }) => text === 'quem') ? 'merchant' : 'category';
  const by = namedGrouping(ask) ?? (asksWhereItWent(ask) ? implied : undefined);
  const least = ask.has('less', 'smallest') && !ask.has('more') && !base.exclude;
  // Among subjects that were named, "e mais o quê?" is no ranking.
  if (by === 'category' && ask.subjects.some(({ merchants }) => merchants)) return clarify('unclear');
  return by && { tool: 'breakdown', ...base, by, least: least || undefined };
};
