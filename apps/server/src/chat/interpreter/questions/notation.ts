import { lastDayOf, monthOf, type Period } from '@pfa/core/calendar';
import type { Subject } from '@pfa/core/contracts/selection';
import type { Filter, Reading, ToolCall } from '../../calls.ts';

const THIS_YEAR = /^2026-/;

/** "05" is May 2026, "06-10" a day, "2025" a year, and ".." joins the ends of anything else. */
function periodNote({ from, to }: Period, today: string): string {
  const short = (text: string) => text.replace(THIS_YEAR, '');
  const end = to > today && from <= today ? today : to;
  const isRunning = end === today && from !== today;
  if (
    from.endsWith('-01-01') &&
    (isRunning ? from.startsWith(today.slice(0, 4)) : end === `${from.slice(0, 4)}-12-31`)
  )
    return from.slice(0, 4);
  if (
    from.endsWith('-01') &&
    monthOf(from) === monthOf(end) &&
    (isRunning || end === lastDayOf(monthOf(end)))
  )
    return short(monthOf(from));
  return from === end ? short(from) : `${short(from)}..${isRunning ? '' : short(end)}`;
}

const namesOf = (subject: Subject = {}) =>
  [...(subject.categories ?? []), ...(subject.kinds ?? []), ...(subject.merchants ?? [])]
    .map((name) => name.replaceAll(' ', '_'))
    .sort();

function filterNotes({ period, include, exclude, accountIds = [] }: Filter, today: string): string[] {
  const accounts = accountIds.toSorted().map((id) => `@${id}`);
  return [
    ...namesOf(include),
    ...namesOf(exclude).map((name) => `-${name}`),
    ...accounts,
    ...(period ? [periodNote(period, today)] : []),
  ];
}

const FILTER_KEYS = ['period', 'include', 'exclude', 'accountIds', 'sides', 'words', 'reason', 'framing'];
const UNSAID = ['spending', 'amount'];

function callNote(call: ToolCall, today: string): string {
  const plain = Object.entries(call)
    .filter(([key, value]) => !FILTER_KEYS.includes(key) && !UNSAID.includes(String(value)))
    .map(([key, value]) => (value === true ? key : String(value)));
  const filters = call.tool === 'compare' ? call.sides : [call as Filter];
  const sides = filters.map((filter) => filterNotes(filter, today).join(' ')).sort();
  const note = [...plain, sides.join(' vs ')].join(' ').trim();
  return /^(total|count|breakdown|find .*est)/.test(note) && !note.includes('latest')
    ? note.replace(/ 06$/, '')
    : note;
}

/** A reading in the short form in which the question sets give what they expect. "?" is asking back. */
export function notationOf({ calls, understood }: Reading, today: string): string {
  const declines = !understood && calls.some(({ tool }) => tool !== 'refusal');
  return declines ? '?' : calls.map((call) => callNote(call, today)).join(' & ');
}
