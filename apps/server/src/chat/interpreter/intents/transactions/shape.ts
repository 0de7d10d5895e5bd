import type { Filter, Measure } from '../../../calls.ts';
import type { Ask, Calls } from '../../ask.ts';

/** Reads one way of asking about the transactions that `base` selects, or leaves the question to the next. */
export type Shape = (ask: Ask, base: Filter & { measure: Measure }) => Calls | undefined;
