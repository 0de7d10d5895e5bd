import { monthOf, monthsBetween, type Month } from '@pfa/core/calendar';
import type { CallOf, ToolCall } from '../../calls.ts';
import {
  clarify,
  hasAccount,
  hasPeriod,
  hasSubject,
  isAboutPast,
  namesBank,
  namesCard,
  withAccounts,
  type Ask,
  type Intent,
} from '../ask.ts';
import { SPENDING } from '../cueGroups.ts';
import { unionOf } from '../slots/subjects.ts';
import { followsPreposition, isAccount } from '../token.ts';

const MONTHS_AHEAD = 2;

/** "Quanto tenho no cartão?" and "quanto dá pra passar no Ipê?" don't say "limite". */
function impliesLimit(ask: Ask): boolean {
  if (
    hasSubject(ask) ||
    isAboutPast(ask) ||
    ask.has('bill', 'due', 'owe', 'instalment', 'subscription', 'when', 'howMany', 'item')
  )
    return false;
  if (!namesCard(ask))
    return ask.accounts.some(({ ids, word }) => ids && !word) && ask.has('can') && ask.has('buy');
  return (
    ask.has('remaining', 'leftOver', 'balance', 'can', 'overrun') || (ask.has('have') && !ask.has('spend'))
  );
}

function partOfLimit(ask: Ask): CallOf<'bill'>['about'] {
  if (ask.has('remaining', 'leftOver', 'still', 'can', 'overrun')) return 'limit';
  if (ask.has('used', 'spend')) return 'limit-used';
  return ask.tokens.some(({ text }) => text === 'total') && !ask.has('all', 'have') ? 'limit-total' : 'limit';
}

export const limit: Intent = (ask) =>
  (ask.has('limit') && !(ask.has('when') && ask.has('iPay'))) || impliesLimit(ask)
    ? withAccounts(ask, 'credit', (accountIds) => ({ tool: 'bill', about: partOfLimit(ask), accountIds }))
    : undefined;

/** "Quanto veio o cartão?" asks for its bill, and "quanto foi no cartão?" for what was spent on it. */
function impliesBill(ask: Ask): boolean {
  if (hasSubject(ask) || !(namesCard(ask) || namesBank(ask))) return false;
  if (ask.has('due', 'wasDue', 'closing', 'owe') || (ask.has('when') && ask.has('iPay'))) return true;
  const judgesIt = ask.has('usual', 'why') && ask.has('high', 'largest', 'be');
  if (judgesIt && !ask.has(...SPENDING, 'income', 'balance', 'conta')) return true;
  const wantsRow = ask.has('largest') && ask.has('which', 'what', 'howMuch');
  const isOfDays = ask.periods.some(({ unit }) => unit !== 'month') && isAboutPast(ask);
  if (!namesCard(ask) || wantsRow || isOfDays || ask.has(...SPENDING, 'item', 'howMany', 'share', 'each'))
    return false;
  const cardIsSubject = !followsPreposition(ask.tokens, ask.tokens.findIndex(isAccount));
  return ask.has('comes') || (cardIsSubject && ask.has('be', 'high', 'usual'));
}

/** "A fatura de julho" is the one due in the nearest July. "Deste mês" is just the current bill. */
function dueMonthOf(ask: Ask): Month | undefined {
  const [when] = ask.periods;
  const isDueDay =
    ask.has('due', 'wasDue') && when?.period?.from === when?.period?.to && !when?.inMonth && isAboutPast(ask);
  if ((when?.unit !== 'month' && !isDueDay) || !when?.period || !when.ahead) return undefined;
  if (ask.has('thisMonth') && !ask.has('wasDue', 'iPaid')) return undefined;
  const ahead = monthOf(when.ahead.from);
  return monthsBetween(monthOf(ask.today), ahead) <= MONTHS_AHEAD ? ahead : monthOf(when.period.from);
}

function whichBill(ask: Ask): CallOf<'bill'>['which'] {
  if (ask.has('lastClosed', 'latest', 'before', 'wasDue', 'iPaid')) return 'last-closed';
  if (ask.has('open')) return 'open';
  return ask.has('after') ? 'next' : undefined;
}

function partOfBill(ask: Ask): CallOf<'bill'>['about'] {
  // "Com vencimento em março" only says which bill.
  const asksDate = ask.has('when', 'closing') || (ask.has('due') && !dueMonthOf(ask));
  if (ask.has('howMuch', 'total') || !asksDate) return 'amount';
  return ask.has('closing') ? 'closing-date' : 'due-date';
}

const judgesBill = (ask: Ask) =>
  ask.has('usual', 'high', 'average', 'change', 'why') ||
  (ask.has('more', 'less', 'largest', 'compare') && !ask.has('which', 'item', 'expense', 'byAccount'));

function billCall(ask: Ask, accountIds: string[] | undefined): ToolCall {
  const dueMonth = dueMonthOf(ask);
  const isCurrent = !dueMonth || dueMonth >= monthOf(ask.today) || ask.has('than', 'compare');
  if (judgesBill(ask) && isCurrent) return { tool: 'bill-vs-usual', accountIds };
  const asksForRows =
    ask.has('share', 'list', 'howMany', 'byCategory') || (ask.has('largest') && ask.has('item', 'expense'));
  if (asksForRows || ask.periods.length > 1) return clarify('unclear');
  const recallsDueDay = ask.has('due') && ask.periods[0]?.inMonth;
  if (!dueMonth && !recallsDueDay && (isAboutPast(ask) || ask.periods[0]?.unit === 'year'))
    return clarify('period');
  return {
    tool: 'bill',
    about: partOfBill(ask),
    which: dueMonth ? undefined : whichBill(ask),
    dueMonth,
    accountIds,
  };
}

export const bill: Intent = (ask) => {
  if (!ask.has('bill') && !impliesBill(ask)) return undefined;
  if (!hasSubject(ask)) return withAccounts(ask, 'credit', (accountIds) => billCall(ask, accountIds));
  // "A fatura da Vivo" and "juros da fatura" are spending. No tool sums one subject within a card's bill.
  const isCharge = ask.subjects.some(({ kinds }) => kinds?.[0] === 'interest' || kinds?.[0] === 'bank-fee');
  return !isCharge && (hasAccount(ask) || ask.has('at')) ? clarify('unclear') : undefined;
};

export const instalments: Intent = (ask) => {
  const isDebtToShop = ask.has('owe', 'remaining') && ask.subjects.some(({ merchants }) => merchants);
  if (!ask.has('instalment') && !isDebtToShop) return undefined;
  const isStillOwed = ask.has(
    'remaining',
    'owe',
    'still',
    'future',
    'finish',
    'pay',
    'when',
    'upcoming',
    'ends',
  );
  if (!isStillOwed && hasSubject(ask) && (hasPeriod(ask) || ask.has('spend', 'howMuch', 'total')))
    return undefined;
  if (!isStillOwed && (ask.has('iSpent') || isAboutPast(ask))) return clarify('unclear');
  return withAccounts(ask, undefined, (accountIds) => ({
    tool: 'instalments',
    include: unionOf(ask.subjects),
    accountIds,
  }));
};
