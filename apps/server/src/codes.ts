import { randomInt } from 'node:crypto';
import { CODE_ALPHABET, CODE_LENGTH } from '@pfa/core/inputs';

/** For invites and for the codes that are mailed. */
export const randomCode = (): string =>
  Array.from({ length: CODE_LENGTH }, () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)]).join('');
