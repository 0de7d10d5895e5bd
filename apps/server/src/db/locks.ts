import { setTimeout as sleep } from 'node:timers/promises';
import type { Engine } from './engine.ts';

type TryExclusive = Engine['tryExclusive'];

const POLL_MS = 50;

/** Locks that only this process sees. */
export function localLocks(): TryExclusive {
  const held = new Set<string>();
  return async (key, work) => {
    if (held.has(key)) return false;
    held.add(key);
    await work().finally(() => held.delete(key));
    return true;
  };
}

/** Runs this process's work under one key in the order of the calls, each after the last has ended. */
export function localQueues() {
  const lastOf = new Map<string, Promise<unknown>>();
  return <T>(key: string, work: () => Promise<T>): Promise<T> => {
    const turn = lastOf.get(key)?.then(work, work) ?? work();
    lastOf.set(key, turn);
    return turn.finally(() => lastOf.get(key) === turn && lastOf.delete(key));
  };
}

/** Runs `work` as soon as no process is running work under that key. */
export async function inTurn(
  { tryExclusive }: Pick<Engine, 'tryExclusive'>,
  key: string,
  work: () => Promise<unknown>,
): Promise<void> {
  while (!(await tryExclusive(key, async () => void (await work())))) await sleep(POLL_MS);
}
