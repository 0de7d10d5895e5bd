import { monthOf, monthsBetween, type Month } from '@pfa/core/calendar';
import type { CallOf } from '../../calls.ts';
import { clarify, doubtAbout, namesCard, withAccounts, type Ask, type Intent } from '../ask.ts';
import { SPENDING } from '../cueGroups.ts';
import { unionOf } from '../slots/subjects.ts';
import { followsPreposition, namesAccount } from '../tokens.ts';

const MONTHS_AHEAD = 2;

/** "A fatura de julho" is the one due in the nearest July. "Deste mês" is just the current bill. */
function dueMonthOf(ask: Ask): Month | undefined {
  const [when] = ask.periods;
  if (when?.unit !== 'month' || !when.period || !when.ahead) return undefined;
  if (ask.says(/^(\w*es[st]e )?mes( atual)?$/) && !ask.has('wasDue') && !ask.says(/^paguei$/))
    return undefined;
  const ahead = monthOf(when.ahead.from);
  return monthsBetween(monthOf(ask.today), ahead) <= MONTHS_AHEAD ? ahead : monthOf(when.period.from);
}

function whichBill(ask: Ask): CallOf<'bill'>['which'] {
  if (ask.has('lastClosed', 'latest', 'before', 'wasDue') || ask.says(/^paguei$/)) return 'last-closed';
  if (ask.has('open')) return 'open';
  return ask.has('after') ? 'next' : undefined;
}

export const limit: Intent = (ask) => {
  const hasRoom =
    ask.has('remaining', 'leftOver', 'balance', 'can', 'overrun') ||
    (ask.has('have') && !ask.has('spend', 'owe'));
  const isOnCard =
    namesCard(ask) ||
    (ask.accounts.some(({ ids, word }) => ids && !word) && ask.has('can') && ask.has('buy'));
  const isImplied =
    isOnCard &&
    hasRoom &&
    !ask.has('bill', 'due', 'owe', 'instalment', 'subscription', 'when') &&
    ask.subjects.length === 0;
  if (!ask.has('limit') && !isImplied) return undefined;
  const isLeft = ask.has('remaining', 'leftOver', 'still');
  const isTotal = !isLeft && ask.says(/^total$/) && !ask.has('all', 'have');
  const about =
    ask.has('used', 'spend') && !isLeft && !ask.has('can', 'overrun')
      ? 'limit-used'
      : isTotal
        ? 'limit-total'
        : 'limit';
  return (
    doubtAbout(ask) ?? withAccounts(ask, 'credit', (accountIds) => ({ tool: 'bill', about, accountIds }))
  );
};

/** "Quanto veio o cartão?" asks for its bill, and "quanto foi no cartão?" for what was spent on it. */
function isAboutBill(ask: Ask): boolean {
  if (ask.has('bill')) return true;
  const namesBank = ask.accounts.some(({ ids }) => ids);
  if (ask.subjects.length > 0 || !(namesCard(ask) || namesBank)) return false;
  if (ask.has('due', 'wasDue', 'closing', 'owe') || (ask.has('when') && ask.says(/^(pago|pagar|paga)$/)))
    return true;
  const isSubject = !followsPreposition(ask.tokens, ask.tokens.findIndex(namesAccount));
  const isCurrent = ask.says(/^(esta|estao|veio|vem|vir|valor)$/);
  return (
    namesCard(ask) &&
    !ask.has(...SPENDING, 'item', 'largest', 'howMany', 'share') &&
    (isCurrent || (isSubject && ask.has('be', 'high', 'usual')))
  );
}

export const bill: Intent = (ask) => {
  if (!isAboutBill(ask)) return undefined;
  const isInterest = ask.subjects.some(({ kinds }) => kinds?.[0] === 'interest' || kinds?.[0] === 'bank-fee');
  if (isInterest) return undefined;
  if (ask.subjects.length > 0)
    return ask.accounts.length > 0 || ask.says(/^na$/) ? clarify('unclear') : undefined;
  const doubt = doubtAbout(ask);
  if (doubt) return doubt;
  return withAccounts(ask, 'credit', (accountIds) => {
    const isJudged =
      ask.has('usual', 'high', 'average', 'change', 'why') ||
      (ask.has('more', 'less', 'largest', 'compare') && !ask.has('which', 'item', 'expense', 'byAccount'));
    const dueMonth = dueMonthOf(ask);
    if (isJudged && (!dueMonth || dueMonth >= monthOf(ask.today) || ask.has('than', 'compare')))
      return { tool: 'bill-vs-usual', accountIds };
    if (
      ask.has('share', 'list', 'howMany', 'byCategory') ||
      (ask.has('largest') && ask.has('item', 'expense')) ||
      ask.periods.length > 1
    )
      return clarify('unclear');
    if (
      ask.periods.some(({ unit, period }) => unit !== 'month' && period && period.to < ask.today) ||
      ask.periods[0]?.unit === 'year'
    )
      return clarify('period');
    const wantsAmount = ask.has('howMuch', 'total');
    const wantsDate = ask.has('when') || (!wantsAmount && ask.has('due', 'closing'));
    const about = wantsDate && !wantsAmount ? (ask.has('closing') ? 'closing-date' : 'due-date') : 'amount';
    return { tool: 'bill', about, which: dueMonth ? undefined : whichBill(ask), dueMonth, accountIds };
  });
};

export const instalments: Intent = (ask) => {
  const isOwed =
    ask.has('remaining', 'owe', 'still', 'future', 'finish', 'pay', 'when', 'upcoming') ||
    ask.says(/^(acaba|termina)m?$/);
  const isDebt = ask.has('owe', 'remaining') && ask.subjects.some(({ merchants }) => merchants);
  const isOnePayment =
    ask.subjects.length > 0 && !isOwed && (ask.periods.length > 0 || ask.has('spend', 'howMuch', 'total'));
  if (!(ask.has('instalment') || isDebt) || isOnePayment) return undefined;
  if (
    !isOwed &&
    (ask.says(/^(paguei|gastei)$/) || ask.periods.some(({ period }) => period && period.to < ask.today))
  )
    return clarify('unclear');
  return (
    doubtAbout(ask) ??
    withAccounts(ask, undefined, (accountIds) => ({
      tool: 'instalments',
      include: unionOf(ask.subjects),
      accountIds,
    }))
  );
};
