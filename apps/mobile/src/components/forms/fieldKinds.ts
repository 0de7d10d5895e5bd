import { LIMITS } from '@pfa/core/inputs';
import type { TextFieldProps } from './TextField';

const verbatim = { autoCapitalize: 'none', autoCorrect: false } as const;
const password = { ...verbatim, icon: 'lock-closed-outline', secureTextEntry: true } as const;

/** The keypad, icon and autofill of each kind of field that several forms ask for. */
export const FIELD_KINDS = {
  name: { icon: 'person-outline', autoComplete: 'name', autoCapitalize: 'words' },
  email: {
    ...verbatim,
    icon: 'mail-outline',
    inputMode: 'email',
    autoComplete: 'email',
    placeholder: 'voce@exemplo.com',
  },
  password: { ...password, autoComplete: 'current-password' },
  newPassword: {
    ...password,
    autoComplete: 'new-password',
    hint: `Pelo menos ${LIMITS.passwordMinLength} caracteres`,
  },
  code: {
    icon: 'key-outline',
    autoCapitalize: 'characters',
    autoCorrect: false,
    autoComplete: 'one-time-code',
    style: { letterSpacing: 4, fontSize: 18 },
  },
} satisfies Record<string, Partial<TextFieldProps>>;
