import { addDays, daysInMonth, dayInMonth, isDay, type Day, type Period } from '@pfa/core/calendar';
import { HOLIDAYS } from './holidays.ts';
import {
  calendarUnit,
  daysFrom,
  daysOfMonth,
  fixed,
  inside,
  latestWeekday,
  monthsIn,
  monthsOfYear,
  oneDay,
  recurring,
  shift,
  wholeYear,
  type Span,
  type Unit,
} from './spans.ts';

const MONTHS =
  'janeiro|jan fevereiro|fev marco|mar abril|abr maio|mai junho|jun julho|jul agosto|ago setembro|set outubro|out novembro|nov dezembro|dez';
const WEEKDAYS = 'segunda|seg terca quarta quinta sexta|sex sabado|sab domingo|dom';
const ORDINALS = 'primeir[oa]|1[oa]? segund[oa]|2[oa]? terceir[oa]|3[oa]? quart[oa]|4[oa]?';
const UNITS: Record<Unit, string> = {
  weekend: '(?:fim|final) de semana',
  day: 'dias?',
  week: 'semanas?',
  fortnight: 'quinzenas?',
  month: 'mes|meses',
  bimester: 'bimestres?',
  quarter: 'trimestres?|tri',
  semester: 'semestres?',
  year: 'anos?',
};

const anyOf = (table: string) => `(${table.replaceAll(' ', '|')})`;
const placeIn = (table: string) => {
  const patterns = table.split(' ').map((forms) => new RegExp(`^(?:${forms})$`));
  return (word = '') => patterns.findIndex((pattern) => pattern.test(word)) + 1;
};
const [monthNamed, weekdayNamed, ordinalNamed] = [placeIn(MONTHS), placeIn(WEEKDAYS), placeIn(ORDINALS)];
const UNIT_PATTERNS = Object.entries(UNITS).map(
  ([unit, forms]) => [unit as Unit, new RegExp(`^(?:${forms})$`)] as const,
);
const unitNamed = (word = ''): Unit =>
  UNIT_PATTERNS.find(([, pattern]) => pattern.test(word))?.[0] ?? 'month';

const MONTH = anyOf(MONTHS);
const WEEKDAY = `${anyOf(WEEKDAYS)}(?: feira)?`;
const ORDINAL = anyOf(ORDINALS);
const UNIT = `(${Object.values(UNITS).join('|')})`;
const THIS = '(?:[nd]?es[st][ea]|corrente|presente|atual)';
const COUNT = String.raw`(\d{1,3}|uma?)`;
const START = '(?:comeco|comecinho|inicio|principio|virada)';
const END = '(?:fim|final|finalzinho|finzinho|termino|resto)';
const PAST =
  '(?:passad[oa]|anterior|que (?:passou|acabou|terminou|se passou|findou|foi|se foi|se encerrou|fechou)|find[oa]|precedente|transat[oa]|preterit[oa])';

const countOf = (word = '') => Number(word) || 1;
const offsetBy = (offset: number) => (today: Day, unit?: string) =>
  fixed(calendarUnit(today, unitNamed(unit), offset), unitNamed(unit));
const dayOffset = (days: number) => (today: Day) => fixed(oneDay(addDays(today, days)));
const dayNumber = (word = '') => (word === 'primeiro' ? 1 : parseInt(word, 10));
const dayNamed = (word?: string) => daysOfMonth(dayNumber(word), dayNumber(word));

/** "Os últimos N dias" include today. */
function rolling(today: Day, count?: string, word?: string): Span {
  const unit = unitNamed(word);
  const months = monthsIn(unit);
  const period = { from: addDays(shift(today, unit, -countOf(count)), 1), to: today };
  return { ...fixed(period), months: months && months * countOf(count) };
}

function fullUnits(today: Day, count?: string, word?: string): Span {
  const [first, last] = [-countOf(count), -1].map((offset) => calendarUnit(today, unitNamed(word), offset));
  return fixed(first && last ? { from: first.from, to: last.to } : null);
}

function weekday(name: string | undefined, before: (reference: Day) => Day): Span {
  return { at: (reference) => oneDay(latestWeekday(before(reference), weekdayNamed(name))), cycle: 'week' };
}

function nthOf(_: Day, ordinal?: string, word?: string): Span {
  const [nth, unit] = [ordinalNamed(ordinal), unitNamed(word)];
  const months = monthsIn(unit);
  if (months) return monthsOfYear((nth - 1) * months + 1, months);
  if (unit === 'fortnight') return nth === 1 ? daysOfMonth(1, 15) : daysOfMonth(16, 31);
  if (unit === 'weekend')
    return recurring('month', (month) => daysFrom(latestWeekday(dayInMonth(month, nth * 7), 6), 2));
  return unit === 'week' ? daysOfMonth(nth * 7 - 6, nth * 7) : daysOfMonth(nth, nth);
}

const weekAround = (day: Period | null) => day && calendarUnit(day.from, 'week', 0);

const lastDaysOfMonth = (count: number) =>
  recurring('month', (month) => daysFrom(dayInMonth(month, daysInMonth(month) - count + 1), count));

function numericDate(_: Day, day?: string, month?: string, year?: string): Span {
  const date = inside(dayNamed(day), monthsOfYear(Number(month), 1));
  return year ? inside(date, wholeYear(Number(year))) : date;
}

type Build = (today: Day, ...groups: (string | undefined)[]) => Span;

/** Tried in order, so a longer wording stands before the shorter one that it starts with. */
// prettier-ignore
const TABLE: [string, Build][] = [
  ...Object.entries(HOLIDAYS).map(([name, within]): [string, Build] => [`(?:feriado d[eoa] )?(?:${name})`, () => recurring('year', within)]),
  ['(?:dia de )?(?:anteontem|antes de ontem|ante ontem)', dayOffset(-2)],
  ['trasanteontem', dayOffset(-3)],
  ['(?:dia de )?ontem', dayOffset(-1)],
  ['(?:dia de )?hoje(?! em dia)', dayOffset(0)],
  ['(?:mesmo mes|mesma epoca) (?:d[oe]|no) ano passado', (today) => fixed(calendarUnit(shift(today, 'year', -1), 'month', 0), 'month')],
  ['retrasad([oa])', (today, gender) => offsetBy(-2)(today, gender === 'a' ? 'semana' : 'mes')],
  [`(?:ultimos ${COUNT}|${COUNT} ultimos) meses(?= (?:de 20\\d\\d|do ano) )`, (_, a, b) => monthsOfYear(13 - countOf(a ?? b), countOf(a ?? b))],
  ['outr[oa] (semana|mes)', offsetBy(-1)],
  [`ytd|${THIS} exercicio`, (today) => offsetBy(0)(today, 'ano')],
  ['q([1-4])', (today, nth) => nthOf(today, nth, 'trimestre')],
  [String.raw`semana do dia (\d\d?)`, (_, day) => ({ cycle: 'month', at: (reference) => weekAround(dayNamed(day).at(reference)) })],
  ['depois de amanha', dayOffset(2)],
  ['amanha', dayOffset(1)],
  [String.raw`(20[0-4]\d-\d\d-\d\d)`, (_, day = '') => fixed(isDay(day) ? oneDay(day) : null)],
  [String.raw`(?:mes )?(\d\d?)/(20\d\d|[2-9]\d)`, (_, month, year) => inside(monthsOfYear(Number(month), 1), wholeYear(Number(year)))],
  [String.raw`(?:dia )?(\d\d?)[/.-](\d\d?)[/.-](\d\d|20\d\d)`, numericDate],
  [String.raw`(?:dia )?(\d\d?)/(\d\d?)`, numericDate],
  [String.raw`(?:dia )?(\d\d?|primeiro) do (?:mes )?(\d\d?)`, numericDate],
  [String.raw`dias? (\d\d?o?|primeiro)`, (_, day) => dayNamed(day)],
  [String.raw`(\d\d?o?|primeiro)(?= (?:de )?${MONTH} | (?:do|${THIS}) mes )`, (_, day) => dayNamed(day)],
  [`(?:ultim[oa]s ${COUNT}|${COUNT} ultim[oa]s) ${UNIT} (?:fechad|complet|chei|inteir)[oa]s`, (today, a, b, unit) => fullUnits(today, a ?? b, unit)],
  [`${COUNT} ${UNIT} (?:anteriores|passad[oa]s|fechad[oa]s)`, fullUnits],
  [`(?:ultim[oa]s ${COUNT}|${COUNT} ultim[oa]s) dias(?= de ${MONTH} | do mes )`, (_, a, b) => lastDaysOfMonth(Math.min(28, countOf(a ?? b)))],
  [`(?:ultim[oa]s? ${COUNT}|${COUNT} ultim[oa]s|[nd]?es[st][ea]s ${COUNT}) ${UNIT}`, (today, a, b, c, unit) => rolling(today, a ?? b ?? c, unit)],
  [`${COUNT} ${UNIT} (?:pra (?:ca|tras)|ate (?:hoje|agora))`, rolling],
  [String.raw`(\d{1,3}) (dias|semanas|meses)(?! (?:atras|uteis) )`, rolling],
  // An average "do último semestre" is over the last six months.
  ['ultimo (bimestre|trimestre|semestre)(?! de 20| do ano)', (today, unit) => ({ ...offsetBy(-1)(today, unit), months: monthsIn(unitNamed(unit)) })],
  ['ultimo ano', (today) => rolling(today, '12', 'meses')],
  ['ultimos meses', (today) => rolling(today, '3', 'meses')],
  ['ultimas 24 (?:horas|h)', (today) => rolling(today, '2', 'dias')],
  [`(?:ha|faz) ${COUNT} ${UNIT}(?: atras)?|${COUNT} ${UNIT} atras`, (today, a, first, b, second) => offsetBy(-countOf(a ?? b))(today, first ?? second)],
  [`daqui (?:a )?${COUNT} ${UNIT}|proxim[oa]s ${COUNT} ${UNIT}`, (today, a, first, b, second) => fixed({ from: today, to: shift(today, unitNamed(first ?? second), countOf(a ?? b)) })],
  [`(?:primeiros ${COUNT}|${COUNT} primeiros) (dias|meses)`, (_, a, b, unit) => (unit === 'dias' ? daysOfMonth : monthsOfYear)(1, countOf(a ?? b))],
  [`${ORDINAL}(?= (?:e|ou|com|x) (?:[dn]?[oa] )?${ORDINAL} ${UNIT} )`, (today, nth, _, unit) => nthOf(today, nth, unit)],
  [`${ORDINAL} metade(?= do ano )`, (today, nth) => nthOf(today, nth, 'semestre')],
  [`${ORDINAL} metade`, (today, nth) => nthOf(today, nth, 'quinzena')],
  [`${ORDINAL} (?!dias|meses|semanas|ano|mes (?!do ano))${UNIT}(?! passad| retrasad)`, nthOf],
  [`ultima semana(?= de ${MONTH} | do mes )`, () => lastDaysOfMonth(7)],
  [`ultima quinzena(?= de ${MONTH} | do mes )`, () => daysOfMonth(16, 31)],
  [`ultimo trimestre(?= de 20| do ano )`, () => monthsOfYear(10, 3)],
  [`ultimo dia(?= de ${MONTH} | (?:do|${THIS}) mes )`, () => ({ ...lastDaysOfMonth(1), isEnd: true })],
  [`ultimo ${UNITS.weekend}(?= de ${MONTH} )|${UNITS.weekend}(?= da semana )`, () => ({ at: (day) => calendarUnit(day, 'weekend', 0), cycle: 'week' })],
  [`${START}(?= (?:d[eo]|${THIS}) (?:ano|20\\d\\d) )`, () => monthsOfYear(1, 1)],
  [`${END}(?= (?:d[eo]|${THIS}) (?:ano|20\\d\\d) )`, () => ({ ...monthsOfYear(12, 1), isEnd: true })],
  [`${START}(?= (?:da|${THIS}) semana )`, () => ({ at: (day) => daysFrom(latestWeekday(day, 1), 3), cycle: 'week' })],
  [`(?:comeco|comecinho|inicio|principio)(?= (?:d[eo]|${THIS}) (?:mes|${MONTH}) )`, () => daysOfMonth(1, 10)],
  [`(?:meio|meados|metade)(?= (?:d[eo]|${THIS}) (?:mes|${MONTH}) )`, () => daysOfMonth(11, 20)],
  [`(?:${END}|virada)(?= (?:(?:d[eo]|${THIS}) )?(?:mes|${MONTH}) )`, () => ({ ...daysOfMonth(21, 31), isEnd: true })],
  [`(?:${THIS} )?${UNIT} (?:retrasad[oa]|antes do passado)|penultim[oa] ${UNIT}`, (today, a, b) => offsetBy(-2)(today, a ?? b)],
  [`(?:${THIS} )?(?:${UNIT} ${PAST}|ultim[oa] ${UNIT}(?: fechado| completo| ${PAST})?)`, (today, a, b) => offsetBy(-1)(today, a ?? b)],
  [`${UNIT} que (?:vem|entra)|proxim[oa] ${UNIT}`, (today, a, b) => offsetBy(1)(today, a ?? b)],
  [`(?:mes de )?${MONTH} que vem|proximo (?:mes de )?${MONTH}`, (today, a, b) => fixed(monthsOfYear(monthNamed(a ?? b), 1).at(shift(today, 'year', 1)), 'month')],
  [`(?:${THIS} )?(?:mes (?:de )?)?${MONTH} (?:de )?(2\\d)(?! (?:reais|de|a|ao) )`, (_, month, year) => inside(monthsOfYear(monthNamed(month), 1), wholeYear(Number(year)))],
  [`(?:${THIS} )?(?:(?:mes|meses) (?:de )?)?${MONTH}(?: (?:proximo )?passado| ultimo| do corrente(?! ano))?`, (_, month) => monthsOfYear(monthNamed(month), 1)],
  [String.raw`mes (\d\d?)(?! reais)`, (_, month) => monthsOfYear(Number(month), 1)],
  [String.raw`(?:ano (?:de )?)?(20[1-4]\d)(?! (?:reais|contos?|pilas?) )`, (_, year) => wholeYear(Number(year))],
  [`${THIS} (?!dia)${UNIT}|${UNIT} (?:atual|corrente|vigente|em curso|em andamento|em que estamos|de agora)`, (today, a, b) => offsetBy(0)(today, a ?? b)],
  [`(?:(ultim[oa])|${ORDINAL}) ${WEEKDAY}(?= de ${MONTH} | (?:do|${THIS}) mes )`, (_, last, nth, name) => recurring('month', (month) => oneDay(latestWeekday(dayInMonth(month, last ? 31 : ordinalNamed(nth) * 7), weekdayNamed(name))))],
  [`${WEEKDAY} retrasad[oa]`, (_, name) => weekday(name, (day) => addDays(day, -8))],
  [`${WEEKDAY} ${PAST}|ultim[oa] ${WEEKDAY}`, (_, a, b) => weekday(a ?? b, (day) => addDays(day, -1))],
  [`${WEEKDAY} que vem|proxim[oa] ${WEEKDAY}`, (today, a, b) => weekday(a ?? b, () => addDays(today, 7))],
  [`(?:${THIS} )?${WEEKDAY}(?! (?:maior|via|parcela|vez|compra|categoria|mais) )`, (_, name) => weekday(name, (day) => day)],
  [`(${UNITS.weekend}|semana|quinzena|mes|bimestre|trimestre|semestre|ano)`, offsetBy(0)],
];

/** One pattern for the whole table, with a group around each row. */
const ANY_NAME = new RegExp(`^(?:${TABLE.map(([pattern]) => `(${pattern})`).join('|')}) `);

/** Each row's builder, at the number of its group in that pattern. */
const BUILD_AT = TABLE.flatMap(([pattern, build]) => {
  const innerGroups = pattern.match(/\((?!\?)/g) ?? [];
  return [build, ...innerGroups.map(() => undefined)];
});

export interface Found {
  span: Span;
  /** The text after it. Every word of such a text ends in a space. */
  rest: string;
}

export function namedSpan(text: string, today: Day): Found | undefined {
  const match = ANY_NAME.exec(text);
  if (!match) return undefined;
  const group = match.indexOf(match[0].slice(0, -1));
  const span = BUILD_AT[group - 1]?.(today, ...match.slice(group + 1));
  return span && { span, rest: text.slice(match[0].length) };
}
