import { DrizzleQueryError } from 'drizzle-orm';
import { StartupError } from '../startupError.ts';

/** For a failure to connect or migrate. No user's data is bound there, so the database's own message is shown. */
export const refusal = (what: string) => (error: unknown) => {
  const { message, code } = (
    error instanceof DrizzleQueryError ? error.cause : error
  ) as NodeJS.ErrnoException;
  throw new StartupError(`${what}: ${message || code}.`);
};
