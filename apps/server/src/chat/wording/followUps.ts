import { monthOf, type Day } from '@pfa/core/calendar';
import type { Slice } from '../facts/slice.ts';

export function followUpsOn({ measure, period, selection }: Slice, today: Day): string[] {
  const otherMonth = monthOf(period.from) === monthOf(today) ? 'E no mês passado?' : 'E este mês?';
  if (measure !== 'spending') return [otherMonth, 'Quanto sobrou no mês passado?'];
  return selection.include
    ? [otherMonth, 'E a média por mês?', 'E o maior gasto?']
    : [otherMonth, 'E por categoria?', 'Onde posso economizar?'];
}
