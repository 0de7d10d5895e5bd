import { pino, type DestinationStream, type Logger } from 'pino';

export type { Logger };

/** An error's message can hold bound values or a bank's reply, so only its kind and stack frames are logged. */
function describeError(error: unknown): object {
  if (!(error instanceof Error)) return { type: typeof error };
  return {
    type: error.constructor.name,
    code: 'code' in error ? error.code : undefined,
    frames: error.stack
      ?.split(error.message)
      .at(-1)
      ?.match(/(?<=^ {4}at ).*/gm)
      ?.slice(0, 8),
    cause: error.cause === undefined ? undefined : describeError(error.cause),
  };
}

export function createLogger(level: string, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: describeError } }, destination);
}
