import { pino, type DestinationStream, type Logger } from 'pino';

export type { Logger };

/** An error's message can hold bound values or a bank's reply, so only its kind and stack frames are logged. */
function describeError(error: unknown): object {
  if (typeof error !== 'object' || error === null) return { type: typeof error };
  // Not always an Error: the job queue reports a plain copy of one.
  const { code, message, stack, cause } = error as Partial<NodeJS.ErrnoException>;
  const afterMessage = message ? stack?.split(message).at(-1) : stack;
  return {
    type: error.constructor?.name,
    code,
    frames: afterMessage?.match(/(?<=^ {4}at ).*/gm)?.slice(0, 8),
    cause: cause instanceof Error ? describeError(cause) : undefined,
  };
}

export function createLogger(level: string, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: describeError } }, destination);
}
