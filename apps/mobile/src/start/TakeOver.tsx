import { createContext, use, useLayoutEffect } from 'react';

export const TakeOverContext = createContext<() => void>(() => {});

/** Removes the Glance in the very frame that draws this component's siblings. */
export function TakeOver() {
  const takeOver = use(TakeOverContext);
  useLayoutEffect(takeOver, [takeOver]);
  return null;
}
