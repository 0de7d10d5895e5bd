import { monthOf, type Day } from '@pfa/core/calendar';
import type { Slice } from '../facts/slice.ts';

export const anotherMonth = ({ period }: Slice, today: Day): string =>
  monthOf(period.from) === monthOf(today) ? 'E no mês passado?' : 'E este mês?';

export function followUpsOn(slice: Slice, today: Day): string[] {
  const { measure, selection } = slice;
  const otherMonth = anotherMonth(slice, today);
  if (measure !== 'spending') return [otherMonth, 'Quanto sobrou no mês passado?'];
  return selection.include
    ? [otherMonth, 'E a média por mês?', 'E o maior gasto?']
    : [otherMonth, 'E por categoria?', 'Onde posso economizar?'];
}
