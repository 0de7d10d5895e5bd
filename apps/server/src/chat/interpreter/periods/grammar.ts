import {
  addDays,
  firstDayOf,
  lastDayOf,
  monthOf,
  type Day,
  type Month,
  type Period,
} from '@pfa/core/calendar';
import { PERIOD_OPENERS } from '../vocabulary/timeWords.ts';
import { namedSpan, type Found } from './names.ts';
import { daysOfMonth, fixed, inside, oneDay, shift, type Span } from './spans.ts';

export interface When extends Pick<Span, 'months' | 'isEnd' | 'isUntil' | 'unit' | 'endsUnit'> {
  /** Its latest occurrence. Null for a date that doesn't exist. */
  period: Period | null;
  /** Its next occurrence, for questions about what is to come. */
  ahead: Period | null;
  /** Set on days that name no month ("do dia 1 ao 5"): where they fall in a given one. */
  inMonth?: (month: Month) => Period | null;
}

const LONGEST_PERIOD = 20;
const HOLDERS = { week: ['week'], month: ['month'], year: ['year'] };

const after = (text: string, pattern: RegExp): string | undefined => {
  const match = pattern.exec(text);
  return match ? text.slice(match[0].length) : undefined;
};

/** A name and whatever holds it: "dia 5" "de maio" "do ano passado". */
function nested(text: string, today: Day): Found | undefined {
  const part = namedSpan(text, today);
  if (!part?.span.cycle) return part;
  const whole = nested(part.rest.replace(/^(?:agora )?(?:d[eoa]|n[oa]|em) /, ''), today);
  const holds = whole?.span.unit && HOLDERS[part.span.cycle].includes(whole.span.unit);
  return whole && holds ? { span: inside(part.span, whole.span), rest: whole.rest } : part;
}

/** In a range a bare number is a day: "de 10 a 20 de maio". */
function rangeEnd(text: string, named: Found | undefined): Found | undefined {
  const [bare, day] = /^(\d\d?o?|primeiro) (?!reais|mil|vezes|x )/.exec(text) ?? [];
  const number = parseInt(day ?? '', 10) || 1;
  return named ?? (bare ? { span: daysOfMonth(number, number), rest: text.slice(bare.length) } : undefined);
}

function between(first: Span, last: Span): Span {
  const at = (reference: Day) => {
    // In "de 2 de maio até o dia 15" the bare day follows the start; otherwise the start leads up to the end.
    const anchor = first.cycle === 'year' && last.cycle === 'month' ? first.at(reference) : null;
    const end = last.at(anchor ? addDays(shift(anchor.from, 'month', 1), -1) : reference);
    const start = end && first.at(end.to);
    return start && start.from <= end.to ? { from: start.from, to: end.to } : null;
  };
  return { at, cycle: last.cycle, endsUnit: first.unit === last.unit ? first.unit : undefined };
}

function since(span: Span, today: Day, isAfter = false): Span {
  const start = span.at(today);
  const from = start && (isAfter ? addDays(start.to, 1) : start.from);
  return fixed(from && from <= today ? { from, to: today } : null);
}

function until(span: Span, today: Day): Span {
  const at = (reference: Day) => {
    const end = span.at(reference);
    if (!end) return null;
    if (end.to > today) return { from: firstDayOf(monthOf(today)), to: end.to };
    return {
      from: span.unit === 'month' ? `${end.to.slice(0, 4)}-01-01` : firstDayOf(monthOf(end.to)),
      to: end.to,
    };
  };
  return { at, cycle: span.cycle, isEnd: span.isEnd, isUntil: true };
}

/** "Antes do dia 10" ends on the 9th. Of a day to come, and of a month's end, it only means "by then". */
function dayBefore(span: Span, today: Day): Span {
  const at = (reference: Day) => {
    const period = span.at(reference);
    return period && !span.isEnd && period.to <= today ? oneDay(addDays(period.from, -1)) : period;
  };
  return { ...span, at };
}

const TO_NOW =
  /^(?:pra (?:ca|frente|hoje)|em diante|ate (?:agora|aqui|entao|o (?:presente )?momento|a (?:presente data|data de hoje|data atual))) /;

/** `named` is the name that the text starts with, if any. */
function range(text: string, named: Found | undefined, today: Day): Found | undefined {
  const listed = after(text, /^entre (?:os? |a )?/);
  const first = rangeEnd(listed ?? text, listed === undefined ? named : nested(listed, today));
  if (!first) return undefined;
  const toNow = first.span.months ? undefined : after(first.rest, TO_NOW);
  if (toNow !== undefined) return { span: since(first.span, today), rest: toNow };
  // "Jan-mar" has lost its hyphen by now.
  const isHyphenated =
    first.span.unit === 'month' &&
    first.span.cycle &&
    /^(?!mes)[a-z]/.test(first.rest) &&
    nested(first.rest, today)?.span.unit === 'month';
  const second = isHyphenated
    ? first.rest
    : after(first.rest, listed ? /^(?:e|a|ate) (?:[oa] )?/ : /^(?:ao?|ate) (?:[oa] )?/);
  const last = second === undefined ? undefined : rangeEnd(second, nested(second, today));
  if (!last) return undefined;
  const areBareNumbers = /^\d+ \w+ \d+ $/.test(text.slice(0, text.length - last.rest.length));
  // "Entre esta semana e a passada" runs backwards, and so names two periods.
  if (areBareNumbers || (listed && !between(first.span, last.span).at(today))) return undefined;
  return {
    span: { ...between(first.span, last.span), months: first.span.months, isEnd: last.span.isEnd },
    rest: last.rest,
  };
}

function opened(text: string, today: Day, opener: RegExp, close: (span: Span) => Span): Found | undefined {
  const rest = after(text, opener);
  if (rest === undefined) return undefined;
  const found = nested(rest, today);
  return range(rest, found, today) ?? (found && { span: close(found.span), rest: found.rest });
}

function anyPeriod(text: string, today: Day): Found | undefined {
  const named = nested(text, today);
  return (
    opened(
      text,
      today,
      /^(?:desde|partir d[eoa]) (?:[oa] |que (?:comecou|virou|entrou) (?:o |a )?)?/,
      (span) => since(span, today),
    ) ??
    opened(text, today, /^(?:depois d[eoa]|apos(?: [oa])?) (?!amanha)/, (span) => since(span, today, true)) ??
    opened(text, today, /^ate (?:[oa] )?/, (span) => until(span, today)) ??
    opened(text, today, /^antes d[eoa] (?!ontem)/, (span) => until(dayBefore(span, today), today)) ??
    range(text, named, today) ??
    named
  );
}

const plausible = (period: Period | null) =>
  period && period.from >= '2000' && period.to < '2100' ? period : null;

/** The period that starts at a word, and how many words it takes. */
export function periodAt(
  words: readonly string[],
  start: number,
  today: Day,
): { when: When; length: number } | undefined {
  const first = words[start] ?? '';
  if (words[start - 1] === 'r$' || !(PERIOD_OPENERS.has(first) || /^\d/.test(first))) return undefined;
  const text = `${words.slice(start, start + LONGEST_PERIOD).join(' ')} `;
  const found = anyPeriod(text, today);
  if (!found) return undefined;
  const { at, cycle, unit, months, isEnd, isUntil, endsUnit } = found.span;
  const period = plausible(at(today));
  const ahead = cycle && (!period || period.to < today) ? plausible(at(shift(today, cycle, 1))) : period;
  const length = text.slice(0, text.length - found.rest.length).split(' ').length - 1;
  const inMonth = cycle === 'month' ? (month: Month) => at(lastDayOf(month)) : undefined;
  return { when: { period, ahead, inMonth, unit, months, isEnd, isUntil, endsUnit }, length };
}

/** "Do dia 1 ao 5", said of May. Undefined when the days name their own month, or `frame` spans several. */
export function placedIn({ inMonth }: When, frame: When | undefined): When | undefined {
  const { from = '', to } = frame?.period ?? {};
  if (!inMonth || !to || monthOf(from) !== monthOf(to)) return undefined;
  const period = inMonth(monthOf(to));
  return { period: period && monthOf(period.from) === monthOf(to) ? period : null, ahead: period };
}
