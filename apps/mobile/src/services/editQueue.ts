import type { Month } from '@pfa/core/calendar';
import type { BudgetEdit } from '@pfa/core/contracts/budgets';
import type { TransactionEdit } from '@pfa/core/contracts/transactions';
import { onlineManager } from '@tanstack/react-query';
import { ApiError } from './api';
import type { UserStorage } from './userStorage';

/** Each is safe to repeat, because one whose reply was lost is sent again. */
export type Edit =
  | { kind: 'transaction'; id: string; change: TransactionEdit }
  | { kind: 'budget'; month: Month; change: BudgetEdit };

interface Delivery {
  send: (edit: Edit) => Promise<void>;
  /** The server refused the edit for good. */
  onDropped: (edit: Edit, error: ApiError) => void;
}

export type EditQueue = ReturnType<typeof createEditQueue>;

const STORAGE_KEY = 'queue';
const FIRST_RETRY_MS = 1_000;
const LONGEST_RETRY_MS = 60_000;

const isFinalRefusal = (error: unknown): error is ApiError =>
  error instanceof ApiError && !error.isTransient && error.status !== 401;

const isSame = (one: unknown, other: unknown) => JSON.stringify(one) === JSON.stringify(other);

/** One user's unsent edits. Each is stored before it is sent, and they go one at a time, in order. */
export function createEditQueue(storage: UserStorage, { send, onDropped }: Delivery) {
  const listeners = new Set<() => void>();
  let edits: Edit[] = [];
  let isRunning = false;
  let isSending = false;
  let failures = 0;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function publish(next: Edit[]) {
    if (isSame(next, edits)) return;
    edits = next;
    listeners.forEach((listener) => listener());
  }

  /** Storage is the truth, since another tab of the same browser shares it. */
  const readStored = (): Promise<Edit[]> =>
    storage
      .getItem(STORAGE_KEY)
      .then((saved) => JSON.parse(saved ?? '[]') as Edit[])
      .catch(() => edits);

  let lastTurn: Promise<unknown> = Promise.resolve();
  function inTurn(work: () => Promise<void>): Promise<void> {
    const turn = Promise.allSettled([lastTurn]).then(work);
    lastTurn = turn;
    return turn;
  }

  const reload = () => inTurn(async () => publish(await readStored()));

  /** A change counts only once it is stored. */
  const store = (change: (current: Edit[]) => Edit[]) =>
    inTurn(async () => {
      const next = change(await readStored());
      await storage.setItem(STORAGE_KEY, JSON.stringify(next));
      publish(next);
    });

  async function deliver(edit: Edit) {
    try {
      await send(edit);
    } catch (error) {
      if (!isFinalRefusal(error)) throw error;
      if (isRunning) onDropped(edit, error);
    }
    // Once stopped, the storage may belong to a newer queue.
    if (isRunning) await store((current) => (isSame(current[0], edit) ? current.slice(1) : current));
  }

  async function sendNext() {
    await reload();
    const [edit] = edits;
    if (!edit || !isRunning || isSending || !onlineManager.isOnline()) return;
    clearTimeout(timer);
    isSending = true;
    failures = await deliver(edit).then(
      () => 0,
      () => failures + 1,
    );
    isSending = false;
    if (failures === 0) void sendNext();
    else if (isRunning)
      timer = setTimeout(sendNext, Math.min(FIRST_RETRY_MS * 2 ** (failures - 1), LONGEST_RETRY_MS));
  }

  return {
    waiting: () => edits,
    subscribe(listener: () => void) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    /** Resolves once the edit would survive a restart. */
    async add(edit: Edit) {
      await store((current) => [...current, edit]);
      void sendNext();
    },
    /** Sends until the returned function is called. */
    start() {
      isRunning = true;
      const stopListening = onlineManager.subscribe(sendNext);
      void sendNext();
      return () => {
        isRunning = false;
        clearTimeout(timer);
        stopListening();
      };
    },
  };
}
