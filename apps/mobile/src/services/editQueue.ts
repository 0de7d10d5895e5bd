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

/** One user's unsent edits. Each is stored before it is sent, and they go one at a time, in order. */
export function createEditQueue(storage: UserStorage, { send, onDropped }: Delivery) {
  const listeners = new Set<() => void>();
  let edits: Edit[] = [];
  let isRunning = false;
  let isSending = false;
  let failures = 0;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function publish(next: Edit[]) {
    edits = next;
    listeners.forEach((listener) => listener());
  }

  let lastWrite: Promise<unknown> = storage
    .getItem(STORAGE_KEY)
    .then((saved) => saved && publish(JSON.parse(saved)));

  /** Writes take turns, and a change counts only once it is stored. */
  function store(change: (current: Edit[]) => Edit[]): Promise<void> {
    const write = Promise.allSettled([lastWrite]).then(async () => {
      const next = change(edits);
      await storage.setItem(STORAGE_KEY, JSON.stringify(next));
      publish(next);
    });
    lastWrite = write;
    return write;
  }

  async function deliver(edit: Edit) {
    try {
      await send(edit);
    } catch (error) {
      if (!isFinalRefusal(error)) throw error;
      if (isRunning) onDropped(edit, error);
    }
    // Once stopped, the storage may belong to a newer queue.
    if (isRunning) await store((current) => current.filter((other) => other !== edit));
  }

  async function sendNext() {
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
      void Promise.allSettled([lastWrite]).then(sendNext);
      return () => {
        isRunning = false;
        clearTimeout(timer);
        stopListening();
      };
    },
  };
}
