import { dayOfMonth, monthName, weekdayName, type Day } from '@pfa/core/calendar';
import type { User } from '@pfa/core/contracts/auth';
import { capitalise } from '@pfa/core/text';
import { BandHeader } from '../../components/common';

export function Greeting({ user, today }: { user: User; today: Day }) {
  const [firstName] = user.displayName.trim().split(/\s/);
  const date = `${capitalise(weekdayName(today))}, ${dayOfMonth(today)}${dayOfMonth(today) === 1 ? 'º' : ''} de ${monthName(today)}`;
  return <BandHeader title={`Olá, ${firstName}`} subtitle={date} />;
}
