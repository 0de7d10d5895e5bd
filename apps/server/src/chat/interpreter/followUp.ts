import type { Ask } from './ask.ts';
import { INTERROGATIVES, MATTERS, SHAPES, SPENDING } from './cueGroups.ts';
import { neighbour } from './intents/comparisons.ts';
import type { Cue } from './lexicon.ts';
import { periodAt, type When } from './periods/grammar.ts';
import { calendarUnit } from './periods/spans.ts';
import { distinct, type Recalled } from './recall.ts';
import { accountsOfType, type Mention } from './slots/accounts.ts';
import { isElliptical, pointsBack } from './story.ts';
import { holds, is, type Token } from './tokens.ts';

const CARD_MATTERS: Cue[] = ['bill', 'limit', 'due', 'closing'];
const TRANSACTION_MATTERS: Cue[] = [...SPENDING, 'income', 'net', 'leftOver'];

function opensWithAnd({ tokens }: Ask): boolean {
  const first = tokens.find(
    (token) =>
      token.text === 'agora' ||
      !(token.text === ',' || is(token, 'filler', 'idiom', 'thanks', 'aside', 'greeting', 'not')),
  );
  return is(first, 'and') || (first?.text === 'agora' && !holds(tokens, 'story'));
}

/** Whether the question only makes sense after the one before it. */
function leansOnEarlier(ask: Ask): boolean {
  const lacksCard = ask.has('due', 'closing') && ask.accounts.length + ask.subjects.length === 0;
  const named = [ask.subjects, ask.periods, ask.accounts].filter((slot) => slot.length > 0).length;
  const asksItself = ask.has(...INTERROGATIVES, ...SHAPES, 'tell');
  const isWhole =
    ask.has('byCategory', 'share', 'offTopic', 'future') ||
    ask.says(/^custo de vida$/) ||
    (ask.has('average') && named > 0) ||
    ask.periods.length > 1 ||
    ask.strangers.length + ask.strays.length > 0 ||
    (!ask.has('compare') &&
      (named > 1 ||
        (asksItself && ask.subjects.length + ask.accounts.length > 0) ||
        (ask.has('item') && named > 0) ||
        (named === 0 &&
          !ask.price.cents &&
          !asksItself &&
          ask.excluded.length === 0 &&
          !ask.has('all', 'both', 'more', 'less', 'high', 'usual'))));
  const isFiltered = ask.subjects.length + ask.accounts.length > 0;
  const points =
    (pointsBack(ask.tokens) && !isFiltered) ||
    (ask.has('thatTime') && ask.periods.length === 0) ||
    (ask.has('other') && ask.periods.length === 0 && ask.subjects.length === 0);
  const continues = opensWithAnd(ask) && !(ask.subjects.length > 0 && ask.periods.length > 0 && asksItself);
  return (
    continues ||
    points ||
    lacksCard ||
    (named === 0 && ask.says(/^sobrou$/)) ||
    (isElliptical(ask.tokens) && !isWhole)
  );
}

/** "E nos últimos 6?" counts in the unit of the question before. */
export function withUnit(tokens: Token[], earlier: Recalled, today: string): Token[] {
  const at = tokens.findIndex(
    (token, index) =>
      /^ultim[oa]s$/.test(token.text) && tokens[index + 1]?.cents && (tokens[index + 2]?.text ?? ',') === ',',
  );
  const [before] = earlier.periods;
  const isInDays =
    before?.period &&
    !before.months &&
    before.period.from.slice(8) !== calendarUnit(today, 'day', 1).from.slice(8);
  const unit = tokens[at]?.text === 'ultimas' ? 'semanas' : isInDays ? 'dias' : 'meses';
  const found = at < 0 ? undefined : periodAt(['ultimos', tokens[at + 1]?.text ?? '', unit], 0, today);
  return found ? tokens.toSpliced(at, 2, { text: unit, typed: unit, cues: [], when: found.when }) : tokens;
}

function periodsAfter(ask: Ask, earlier: Recalled): When[] {
  const thisMonth = calendarUnit(ask.today, 'month', 0);
  const base = earlier.periods[0] ?? { period: thisMonth, ahead: thisMonth, unit: 'month' };
  const [own] = ask.periods;
  const isStep =
    ask.has('before', 'after') &&
    earlier.isAboutTransactions &&
    ask.periods.length < 2 &&
    (!own || own.unit === base.unit);
  const step =
    isStep && base.period && neighbour({ ...base, period: base.period }, ask.has('after') ? 1 : -1);
  const periods = step ? [{ period: step, ahead: step, unit: base.unit }] : ask.periods;
  if (periods.length === 0)
    return ask.has('average', 'latest') && earlier.periods.every(({ unit }) => unit === 'month')
      ? []
      : earlier.periods;
  const isYardstick =
    periods.length === 1 && (ask.has('compare') || (ask.has('more', 'less') && ask.has('than')));
  return isYardstick ? [base, ...periods] : periods;
}

/** "E no do Ipê?" keeps the type of account, and "e no outro?" takes the rest of that type. */
function accountsAfter(ask: Ask, earlier: Recalled): Mention[] {
  const word = earlier.accounts[0]?.word;
  const ids = earlier.accounts.flatMap((mention) => mention.ids ?? []);
  if (ask.has('other') && ids.length > 0) {
    const type = ask.accounts[0]?.word ?? (word === 'credit' ? word : 'cash');
    return [
      {
        word: type,
        ids: accountsOfType(ask.linked, type)
          .map(({ id }) => id)
          .filter((id) => !ids.includes(id)),
      },
    ];
  }
  if (ask.accounts.length === 0) return ask.has('all') && !ask.has('both') ? [] : earlier.accounts;
  return ask.accounts.map((mention) => ({
    ...mention,
    word: mention.word ?? (word === 'credit' ? word : undefined),
  }));
}

function inheritedCues(ask: Ask, earlier: Recalled): Cue[] {
  const saysSpending = ask.has(...SPENDING);
  if (ask.has(...MATTERS, 'have'))
    return ask.has('due', 'closing', 'owe') && ask.subjects.length === 0 && !earlier.isAboutTransactions
      ? earlier.matter
      : [];
  if (ask.has(...SHAPES, 'where', 'when', 'usual', 'high')) return saysSpending ? [] : earlier.matter;
  if (saysSpending) return [];
  return ask.has('howMuch') && !earlier.shape.includes('limit') && !earlier.shape.includes('average')
    ? earlier.matter
    : [...earlier.matter, ...earlier.shape];
}

/** "E os dois juntos?" takes in what the last two questions differed by. */
function withTurnBefore(last: Recalled, ask: Ask): Recalled {
  const { before = last } = last;
  const shape = last.shape.filter((cue) => cue !== 'each');
  const periods = distinct([...before.periods, ...last.periods]);
  const subjects = distinct([...before.subjects, ...last.subjects]);
  const word = last.accounts[0]?.word;
  const accounts =
    word === 'credit' && !ask.has('compare') ? [{ word }] : distinct([...before.accounts, ...last.accounts]);
  return { ...last, shape, periods, subjects, accounts };
}

function priceAfter({ price, tokens }: Ask, earlier: Recalled): Ask['price'] {
  const count = tokens.find(
    ({ cents = Infinity }, index) => cents <= 7200 && cents % 100 === 0 && tokens[index - 1]?.text === 'em',
  )?.cents;
  const own = count && count === price.cents ? { instalments: count / 100 } : price;
  const isCash = tokens.some(({ text }) => text === 'a vista');
  return {
    cents: own.cents ?? earlier.price.cents,
    instalments: own.instalments ?? (isCash ? undefined : earlier.price.instalments),
  };
}

/** The earlier question with the new one's parts put in. */
export function followUp(ask: Ask, last: Recalled): Ask {
  if (!leansOnEarlier(ask)) return ask;
  const earlier = ask.has('both') ? withTurnBefore(last, ask) : last;
  const cues = inheritedCues(ask, earlier);
  const has = (...wanted: Cue[]) => ask.has(...wanted) || cues.some((cue) => wanted.includes(cue));
  const staysOnTransactions = earlier.isAboutTransactions && has(...TRANSACTION_MATTERS);
  const keepsAll = cues.length > 0 || (staysOnTransactions && earlier.matter.some((cue) => has(cue)));
  const keepsSubject =
    (keepsAll || has('budget')) &&
    ask.subjects.length === 0 &&
    !(ask.has('all') && !ask.has('both') && ask.accounts.length === 0);
  const keepsAccounts =
    (keepsAll && !ask.periods[0]?.isEnd) ||
    (has(...CARD_MATTERS) && !earlier.isAboutTransactions) ||
    pointsBack(ask.tokens) ||
    ask.has('other');
  const addsSubject = ask.has('compare', 'including') || ask.says(/^(somando|junto com)$/);
  return {
    ...ask,
    has,

    periods: keepsAll || staysOnTransactions ? periodsAfter(ask, earlier) : ask.periods,
    subjects:
      keepsSubject || (addsSubject && ask.subjects.length === 1 && earlier.subjects.length > 0)
        ? [...earlier.subjects, ...ask.subjects]
        : ask.has('including')
          ? []
          : ask.subjects,
    excluded: keepsSubject ? [...earlier.excluded, ...ask.excluded] : ask.excluded,
    accounts: keepsAccounts ? accountsAfter(ask, earlier) : ask.accounts,
    price: priceAfter(ask, earlier),
  };
}
