import { monthOf } from '@pfa/core/calendar';
import { capitalise } from '@pfa/core/text';
import type { CallOf, Filter, Measure, ToolCall } from '../../calls.ts';
import { clarify, namesCard, withAccounts, type Ask, type Intent } from '../ask.ts';
import { ASKS_FIGURE, INTERROGATIVES, SHAPES, SPENDING } from '../cueGroups.ts';
import { unionOf } from '../slots/subjects.ts';
import { followsPreposition, is } from '../tokens.ts';
import { joined, periodsOf, sidesOf } from './comparisons.ts';

type Shape = (ask: Ask, base: Filter & { measure: Measure }) => ReturnType<Intent>;

const MOST_ROWS = 10;
const SOME_ROWS = 5;
const STEADY_KINDS = ['rent', 'condo', 'telecom', 'gym', 'health-plan', 'electricity', 'water'];

function measureOf(ask: Ask): Measure {
  const isSalary = ask.subjects.some(({ categories }) => categories?.includes('salario'));
  const isCharge =
    ask.says(/^(caiu|cairam|entrou)$/) &&
    (namesCard(ask) || ask.has('expense') || ask.says(/^gasto$/) || ask.tokens.some(({ within }) => within));
  const receives = (ask.has('income') && !isCharge) || (isSalary && !ask.has('spend'));
  if (ask.says(/^economizei$/) && (ask.has('compare', 'than') || ask.subjects.length > 0)) return 'spending';
  if (ask.has('net', 'leftOver', 'red', 'closed', 'balance') || (receives && ask.has(...SPENDING)))
    return 'net';
  return receives ? 'income' : 'spending';
}

/** The number in "os 3 maiores" or "top 5". */
const rowCount = ({ tokens }: Ask) =>
  tokens.find(
    ({ cents = 0 }, index) =>
      cents > 0 &&
      cents % 100 === 0 &&
      [tokens[index - 1], tokens[index + 1]].some((near) =>
        is(near, 'largest', 'smallest', 'latest', 'byCategory', 'item', 'expense'),
      ),
  );

const average: Shape = (ask, base) => {
  const isHabit = ask.has('usual') && ask.says(/^(costum[oa]|normalmente|geralmente)$/);
  const isRate =
    ask.has('perWeek', 'perDay', 'perItem') || (ask.has('perMonth') && ask.periods[0]?.unit !== 'month');
  const isAgainstUsual =
    ask.has('usual', 'average') &&
    ask.has('more', 'less', 'high', 'compare', 'change') &&
    !ask.has('howMuch') &&
    !ask.says(/^qual$/);
  if (!(ask.has('average') || isHabit || isRate || isAgainstUsual) || ask.has('byMonth', 'byDay'))
    return undefined;
  if (ask.has('howMany', 'largest', 'smallest') && !isAgainstUsual)
    return ask.has('average') || ask.has('howMany') ? clarify('unclear') : undefined;
  const isOfRows = ask.has('perItem') || (!isRate && ask.says(/^(cada|pedidos?|corridas?|compra)$/));
  const per = ask.has('perDay') ? 'day' : ask.has('perWeek') ? 'week' : isOfRows ? 'transaction' : 'month';
  const months = per === 'month' ? ask.periods[0]?.months : undefined;
  if (isAgainstUsual)
    return [
      { tool: 'total', ...base },
      { tool: 'average', ...base, per, period: undefined },
    ];
  return { tool: 'average', ...base, per, ...(months && months <= 60 && { months, period: undefined }) };
};

const comparison: Shape = (ask, { measure, ...filter }) => {
  const sides = sidesOf(ask, filter);
  if (!sides) return undefined;
  if (ask.has('howMany')) return sides.map((side) => ({ tool: 'count', measure, ...side }));
  return ask.has('byCategory', 'byMerchant') && ask.subjects.length < 2
    ? clarify('unclear')
    : { tool: 'compare', measure, sides };
};

/** "Qual compra mais pesou?" wants one row, whatever the adjective or verb. */
const asksForOneRow = (ask: Ask) =>
  ask.says(/^qual$/) &&
  ask.says(/^mais$/) &&
  ask.says(/^(compra|pedido|despesa|facada|paulada|pagamento|transacao|unico)$/) &&
  !ask.has('byCategory');

function groupingOf(ask: Ask): CallOf<'breakdown'>['by'] | undefined {
  const ranks = ask.has('more', 'less', 'largest', 'smallest', 'share');
  if (ask.has('byMonth')) return 'month';
  if (ask.has('byDay') || (ask.has('when') && ranks && !ask.has('item', 'latest') && !ask.says(/^maior$/)))
    return 'day';
  if (ask.has('byAccount') && !ask.has('latest')) return 'account';
  if (ask.has('byMerchant') && (ranks || ask.has('which') || ask.says(/^(por|cada)$/))) return 'merchant';
  const isOneSubject = ask.subjects.length === 1 && (ask.subjects[0]?.categories?.length ?? 1) === 1;
  if (ask.has('byCategory') && (ask.subjects.length === 0 || (ranks && !isOneSubject))) return 'category';
  const opener = ask.tokens.find((token) => is(token, ...INTERROGATIVES));
  const isOfMoney = ask.has(...SPENDING, 'money', 'income', 'share') || ask.says(/^(fui|compro|foi)$/);
  const asksOnWhat =
    (isOfMoney && (ask.has('where') || /^((em|com|de|no) (o )?que|quem)$/.test(opener?.text ?? ''))) ||
    (isOfMoney &&
      (is(opener, 'what', 'which') || is(ask.tokens[0], 'than')) &&
      (ask.says(/^(mais|menos)$/) || (ask.has('what') && ask.has('money'))));
  if (asksForOneRow(ask)) return undefined;
  const isOneRow =
    ask.has('latest') ||
    (ask.has('largest', 'smallest') && ask.has('item', 'expense', 'spend') && !ask.has('share'));
  if (!(ask.has('share') && !(ask.has('howMuch') && isOneSubject)) && (!asksOnWhat || isOneRow))
    return undefined;

  return isOneSubject || ask.says(/^quem$/) ? 'merchant' : 'category';
}

const breakdown: Shape = (ask, base) => {
  const by = groupingOf(ask);
  if (!by) return undefined;
  const least = ask.has('less', 'smallest') && !ask.has('more') && base.exclude === undefined;
  return { tool: 'breakdown', ...base, by, least: least || undefined };
};

const count: Shape = (ask, base) => {
  if (!ask.has('howMany')) return undefined;
  const countsRows = ask.has('times', 'item', 'income', ...SPENDING) || ask.subjects.length > 0;
  return countsRows && !ask.says(/^(dias|meses|pessoas)$/) ? { tool: 'count', ...base } : clarify('unclear');
};

const find: Shape = (ask, base) => {
  const isPlural = ask.says(
    /^(maiores|menores|ultim[oa]s|principais|top|recentes|mais (car|alt|barat)[oa]s|mais recentes)$/,
  );
  const rows = Math.min(MOST_ROWS, (rowCount(ask)?.cents ?? 0) / 100) || (isPlural ? SOME_ROWS : undefined);
  if (ask.has('largest') || asksForOneRow(ask))
    return { tool: 'find', ...base, order: 'largest', limit: rows };
  if (ask.has('smallest')) return { tool: 'find', ...base, order: 'smallest', limit: rows };
  const isSteady =
    ask.subjects.some(({ kinds = [] }) => kinds.some((kind) => STEADY_KINDS.includes(kind))) ||
    ask.tokens.some(({ within }) => within === 'assinaturas');
  const asksPrice =
    isSteady &&
    !base.period &&
    ask.subjects.length === 1 &&
    !ask.has('be') &&
    ask.says(/^(pago|valor|mensalidade|custa|quanto e)$/);
  if (ask.has('latest', 'when') || asksPrice) return { tool: 'find', ...base, order: 'latest', limit: rows };
  const lists =
    ask.has('list') ||
    (ask.says(/^quais$/) && !ask.says(/^(gastos|despesas)$/)) ||
    (ask.has('what') && ask.says(/^(comprei|paguei)$/));
  if (!lists || ask.has('howMuch', 'total')) return undefined;
  const period = base.period ?? { from: `${monthOf(ask.today)}-01`, to: ask.today };
  return { tool: 'find', ...base, period, order: 'latest', limit: MOST_ROWS };
};

const SHAPES_IN_ORDER = [average, comparison, breakdown, count, find];

/** A number is harmless where a total would confirm or correct it ("gastei 900, né?"), and a filter elsewhere. */
function strayNumbers(ask: Ask) {
  const isGuess = !ask.has('howMuch', 'howMany', 'which', 'list', 'when', 'item');
  const counted = rowCount(ask);
  return ask.tokens.filter((token, index) => {
    const next = ask.tokens[index + 1];
    const countsNames =
      Boolean(next?.accountWord) ||
      is(next, 'each', 'all', 'filler', 'byCategory') ||
      ask.tokens[index - 1]?.text.endsWith('os');
    return token.cents !== undefined && token !== counted && !isGuess && !(countsNames && token.cents < 1000);
  });
}

/** A name that nobody knows is looked up as a merchant, so that the reply can say that it never appears. */
function guess(ask: Ask, call: ToolCall): ToolCall {
  const strays = ask.subjects.length > 0 && ask.has(...ASKS_FIGURE, 'total') ? [] : ask.strays;
  const doubtful = [...ask.strangers, ...strays, ...ask.unusable, ...strayNumbers(ask)];
  const [name] = ask.strangers;
  if (doubtful.length === 0) return call;
  const isLookedUp =
    name?.isUnknown &&
    doubtful.length === 1 &&
    call.tool === 'total' &&
    !call.include &&
    ask.has('spend') &&
    !ask.has('except', 'without') &&
    followsPreposition(ask.tokens, ask.tokens.indexOf(name));
  return isLookedUp
    ? { ...call, include: { merchants: [capitalise(name.typed.slice(0, 40))] } }
    : clarify('unknown-words', doubtful);
}

/** "Quanto está a gasolina?" is about prices out there, and "quanto está o Uber este mês?" about the user. */
function asksMarketPrice(ask: Ask): boolean {
  const isPresent =
    ask.says(/^(esta|estao|fica|sai|cobra|gasta|anda)$/) &&
    !ask.has('expense') &&
    !ask.says(/^(meus?|minhas?|eu|a gente|ja|gasto|de|me)$/);
  return (
    isPresent &&
    ask.subjects.some(({ merchants }) => !merchants) &&
    ask.periods.every(({ period }) => period?.from === ask.today)
  );
}

/** The sum is the default reading, but not of a question that shows signs of asking for something else. */
function asksForSum(ask: Ask): boolean {
  if (
    ask.has('define', 'limit', 'toReceive', 'forecast', 'can') ||
    ask.says(/^(deveria|devia|devo|ideal|custa)$/)
  )
    return ask.has('howMuch') && ask.says(/^(gastei|paguei)$/);
  if (asksMarketPrice(ask)) return false;
  if (ask.has('howMuch', 'total')) return true;
  if (ask.has('act', 'buy', 'future', 'why') && !ask.has(...SPENDING, 'income')) return false;
  const isTerse =
    !ask.has('story', 'how', 'which', 'what', 'where', 'order', 'move') &&
    !ask.tokens.some(({ isUnknown }) => isUnknown);
  return (
    isTerse ||
    ask.has(...SPENDING, 'income', 'net', 'leftOver', 'red', 'closed') ||
    (ask.has('how') && ask.has('be'))
  );
}

export const transactions: Intent = (ask) => {
  const isNamed =
    ask.subjects.length + ask.excluded.length > 0 ||
    (ask.periods.length > 0 &&
      (ask.periods.length + ask.accounts.length > 1 || ask.has('howMuch', 'total', 'red')));
  const isAsked =
    ask.has(...SPENDING, 'income', 'net', 'leftOver', 'item', 'closed') ||
    (ask.has(...SHAPES, 'where') &&
      (ask.has('money', 'byCategory', 'share', 'list', 'compare', 'average') ||
        ask.periods.length + ask.accounts.length > 0));
  if (!isNamed && !isAsked && !(ask.accounts.length > 0 && ask.has('howMuch'))) return undefined;
  if (ask.periods.some(({ period }) => !period || period.from > ask.today)) return clarify('period');
  const measure = measureOf(ask);
  const subjects = ask.subjects.filter(
    ({ categories }) => measure === 'income' || categories?.[0] !== 'salario',
  );
  if (measure === 'net' && subjects.length > 0) return clarify('unclear');
  return withAccounts(ask, undefined, (accountIds) => {
    const base = {
      measure,
      period: joined(periodsOf(ask)),
      include: unionOf(subjects),
      exclude: unionOf(ask.excluded),
      accountIds,
    };
    const shaped = SHAPES_IN_ORDER.reduce<ReturnType<Intent>>(
      (found, shape) => found ?? shape({ ...ask, subjects }, base),
      undefined,
    );
    if (!shaped && !asksForSum(ask)) return clarify('unclear');
    return [shaped ?? { tool: 'total' as const, ...base }].flat().map((call) => guess(ask, call));
  });
};
