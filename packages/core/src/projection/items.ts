import { laterOf, type Day } from '../calendar/index.ts';
import type { ChoiceView, ProjectionLine } from '../contracts/projection.ts';
import type { Cents } from '../money/index.ts';
import type { Choosable } from './types.ts';

/** A line, with what the projection needs to know and the user does not see. */
export interface Item extends ProjectionLine {
  /** Where it goes: in the figure, "não caiu", the variable bills, or only between two counted accounts. */
  standing: 'expected' | 'missed' | 'variable' | 'between';
  /** For `between`. */
  movesTo: string | null;
  /** Of a series' last six rows, newest first. */
  latestAmounts: Cents[];
}

/** What one source of obligations adds. */
export interface Items {
  /** From this month to the end of the next. */
  items: Item[];
  /** By key, for everything that the user can make a choice on. */
  targets: Map<string, Choosable>;
  choices: ChoiceView[];
}

/** The day on which a line moves the balance: what is late is expected today. */
export const cashDayOf = ({ day }: ProjectionLine, today: Day): Day => laterOf(day, today);

export function lineOf({ standing, movesTo, latestAmounts, ...line }: Item): ProjectionLine {
  return line;
}
