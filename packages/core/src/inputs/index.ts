import { cpf } from 'cpf-cnpj-validator';

// Each input's rule, declared once for the app's forms and the server's contracts.

export const LIMITS = {
  activeInvites: 5,
  inviteDays: 14,
  emailLength: 254,
  displayNameLength: 80,
  passwordMinLength: 8,
  passwordMaxLength: 200,
  budgetLimitCents: 100_000_000,
  questionLength: 1000,
  chatHistory: 200,
  searchLength: 100,
  rules: 500,
  consents: 50,
  passkeys: 20,
  rowsPerSync: 200_000,
  bodyBytes: 65_536,
} as const;

/** No 0, O, 1, I or L, which look alike. */
export const CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';
export const CODE_LENGTH = 8;

/** Invite, confirmation and reset codes are read in any case, with spaces or hyphens. */
export const cleanCode = (text: string): string => text.replace(/[\s\-\u2010-\u2015]/g, '').toUpperCase();
export const cleanEmail = (text: string): string => text.trim().toLowerCase();
export const cleanCpf = (text: string): string => text.replace(/[\s./\-\u2010-\u2015]/g, '');

export interface InputRule {
  accepts(text: string): boolean;
  message: string;
}

const lengthWithin = (text: string, min: number, max: number) => text.length >= min && text.length <= max;

export const INPUT_RULES = {
  email: {
    accepts: (text) =>
      text.length <= LIMITS.emailLength &&
      /^[\w.!#$%&'*+/=?^`{|}~-]+@[a-z\d-]+(\.[a-z\d-]+)+$/.test(cleanEmail(text)),
    message: 'Informe um e-mail válido',
  },
  password: {
    accepts: (text) => lengthWithin(text, LIMITS.passwordMinLength, LIMITS.passwordMaxLength),
    message: `A senha deve ter de ${LIMITS.passwordMinLength} a ${LIMITS.passwordMaxLength} caracteres`,
  },
  displayName: {
    accepts: (text) => lengthWithin(text.trim(), 1, LIMITS.displayNameLength),
    message: `Informe seu nome, com até ${LIMITS.displayNameLength} caracteres`,
  },
  code: {
    accepts: (text) => cleanCode(text).length === CODE_LENGTH,
    message: `O código tem ${CODE_LENGTH} caracteres`,
  },
  cpf: {
    accepts: (text) => /^\d{11}$/.test(cleanCpf(text)) && cpf.isValid(cleanCpf(text)),
    message: 'Informe um CPF válido',
  },
} satisfies Record<string, InputRule>;

export const QUESTION_TOO_LONG_MESSAGE =
  'Sua mensagem passou de 1.000 caracteres. Resuma a pergunta e envie de novo';

export const BUDGET_LIMIT_MESSAGE = 'Informe um valor entre R$ 0 e R$ 1.000.000';

export const isBudgetLimit = (cents: number): boolean =>
  Number.isInteger(cents) && cents >= 0 && cents <= LIMITS.budgetLimitCents;

export const confirmsDeletion = (text: string): boolean => text.trim().toUpperCase() === 'EXCLUIR';
