import type { TextFieldProps } from './TextField';

export const MONEY_FIELD = {
  prefix: 'R$',
  inputMode: 'decimal',
  autoCorrect: false,
  selectTextOnFocus: true,
} satisfies Partial<TextFieldProps>;

export const UNREADABLE_AMOUNT = 'Digite um valor como 1.500,00';
