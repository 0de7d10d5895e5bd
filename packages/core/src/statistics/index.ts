/** The middle value, or the mean of the middle two. Zero for no values. */
export function median(values: readonly number[]): number {
  const sorted = [...values].sort((a, b) => a - b);
  const middle = (sorted.length - 1) / 2;
  return ((sorted[Math.floor(middle)] ?? 0) + (sorted[Math.ceil(middle)] ?? 0)) / 2;
}

export const isWithinPercent = (value: number, percent: number, reference: number): boolean =>
  Math.abs(value - reference) * 100 <= percent * Math.abs(reference);

export const isHalfToTwice = (value: number, reference: number): boolean =>
  2 * value >= reference && value <= 2 * reference;
