import { z } from 'zod';
import { INPUT_RULES, LIMITS } from '../inputs/index.ts';
import { id, instant, textWhere } from './common.ts';

const email = textWhere(INPUT_RULES.email);
const newPassword = textWhere(INPUT_RULES.password);
const typedPassword = z.string('Informe a senha').max(LIMITS.passwordMaxLength, 'Senha longa demais');
export const typedCode = z.string('Informe o código').max(64, 'Código longo demais');

export const user = z.object({
  id,
  email: z.string(),
  displayName: z.string(),
  emailConfirmed: z.boolean(),
  createdAt: instant,
});
export type User = z.infer<typeof user>;

export const session = z.object({ token: z.string(), user });
export type Session = z.infer<typeof session>;

/** POST /auth/signup gives a session, or 403 `invite_required`, or 409 `email_taken`. */
export const signUpRequest = z.object({
  code: typedCode.nullish(),
  email,
  password: newPassword,
  displayName: textWhere(INPUT_RULES.displayName),
});
export type SignUpRequest = z.infer<typeof signUpRequest>;

/** POST /auth/signin gives a session, or 401 `wrong_credentials`. POST /auth/signout and /auth/signout-all give 204. */
export const signInRequest = z.object({ email, password: typedPassword });
export type SignInRequest = z.infer<typeof signInRequest>;

/** POST /auth/password gives 204 and ends the other sessions, or 403 `wrong_password`. */
export const changePasswordRequest = z.object({ currentPassword: typedPassword, newPassword });
export type ChangePasswordRequest = z.infer<typeof changePasswordRequest>;

/** POST /auth/reset/request gives 204 for any address. */
export const resetCodeRequest = z.object({ email });

/** POST /auth/reset gives a session and ends all others, or 400 `code_invalid`. */
export const resetRequest = z.object({ email, code: typedCode, newPassword });
export type ResetRequest = z.infer<typeof resetRequest>;

/** POST /auth/email/confirm gives the user, or 400 `code_invalid`. POST /auth/email/send mails a new code (204). */
export const confirmEmailRequest = z.object({ code: typedCode });

/** POST /auth/passkeys/options (signed in) and POST /auth/passkeys/signin/options (public): WebAuthn's JSON options. */
export const passkeyChallenge = z.object({ challengeId: id, options: z.unknown() });
export type PasskeyChallenge = z.infer<typeof passkeyChallenge>;

/** POST /auth/passkeys gives the passkey; POST /auth/passkeys/signin gives a session. */
export const passkeyAnswer = z.object({
  challengeId: id,
  credential: z.looseObject({ id: z.string().max(1400) }),
});

/** GET /auth/passkeys gives `{passkeys}`; DELETE /auth/passkeys/:id gives 204. */
export const passkey = z.object({ id, createdAt: instant, lastUsedAt: instant.nullable() });
export const passkeyList = z.object({ passkeys: z.array(passkey) });
export type Passkey = z.infer<typeof passkey>;
