import type { Day } from '@pfa/core/calendar';
import type { Cents } from '@pfa/core/money';

/** "06-18" is in 2026. */
export const dayOf = (written: string): Day => (written.length === 5 ? `2026-${written}` : written);

export const centsOf = (reais: string): Cents => Math.round(Number(reais) * 100);

/** One movement of a story. */
export interface Line {
  id: string;
  day: Day;
  cents: Cents;
  description: string;
  /** The official type, and whatever else is written after the bar: `name` or `name=value`. */
  type: string | undefined;
  notes: Record<string, string | undefined>;
}

export const notesOf = (words: string[]): Line['notes'] =>
  Object.fromEntries(words.map((word) => [word.split('=')[0] ?? '', word.split('=')[1] ?? '']));

const LINE = /^((?:[\d-]{5,10} )+)([+-][\d.]+) ([^|]+?)(?: \| (.*))?$/;

/** "03-25 04-25 -1500 ALUGUEL | BOLETO party=landlord" is two movements. */
export function readLines(text: string, idPrefix: string): Line[] {
  const [, days, amount, description, rest = ''] = LINE.exec(text) ?? [];
  if (!days || !amount || !description) throw new Error(`Cannot read "${text}"`);
  const words = rest.split(' ');
  const type = words.find((word) => /^[A-Z_]+$/.test(word));
  return days
    .trim()
    .split(' ')
    .map((day, index) => ({
      id: `${idPrefix}-${index}`,
      day: dayOf(day),
      cents: centsOf(amount),
      description,
      type,
      notes: notesOf(words),
    }));
}

/** The bank lists a line from its day, or `from` another, `until` it withdraws it. */
export function isListed({ day, notes }: Line, today: Day): boolean {
  const from = notes.from ? dayOf(notes.from) : 'scheduled' in notes ? today : day;
  return from <= today && !(notes.until && dayOf(notes.until) <= today);
}
