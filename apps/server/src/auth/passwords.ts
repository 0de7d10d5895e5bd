import { randomUUID } from 'node:crypto';
import { hash, verify } from '@node-rs/argon2';

// Keyboards differ in how they compose accents.
export const hashPassword = (password: string): Promise<string> => hash(password.normalize('NFKC'));

const decoyHash = hashPassword(randomUUID());

/** Takes as long for an unknown user, so that timing does not tell who has an account. */
export async function passwordMatches(passwordHash: string | undefined, password: string): Promise<boolean> {
  return verify(passwordHash ?? (await decoyHash), password.normalize('NFKC'));
}
