import { randomInt } from 'node:crypto';
import { CODE_ALPHABET, CODE_LENGTH } from '@pfa/core/inputs';

export const randomCode = (): string =>
  Array.from({ length: CODE_LENGTH }, () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)]).join('');
