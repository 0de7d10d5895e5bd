import { z } from 'zod';
import { INPUT_RULES, LIMITS } from '../inputs/index.ts';
import { id, instant, textWhere } from './common.ts';

/** GET /institutions?q=, by name. The search ignores case and accents. 503 `directory_unavailable`. */
export const institutionQuery = z.object({
  q: z.string().max(LIMITS.searchLength, 'A busca é longa demais').default(''),
});
export const institution = z.object({
  id: z.string(),
  name: z.string(),
  offers: z.object({ accounts: z.boolean(), cards: z.boolean() }),
});
export type Institution = z.infer<typeof institution>;
export const institutionList = z.object({ institutions: z.array(institution) });
export type InstitutionList = z.infer<typeof institutionList>;

export const consentScope = z.enum(
  ['accounts', 'cards', 'transactions'],
  'Só é possível compartilhar contas, cartões e transações',
);
export type ConsentScope = z.infer<typeof consentScope>;

export const consentStatus = z.enum(['pending', 'active', 'expired', 'revoked', 'failed']);
export type ConsentStatus = z.infer<typeof consentStatus>;

/** An active consent whose `lastSyncAt` is null is still on its first sync; if that can't be done, it becomes failed. */
export const consent = z.object({
  id,
  institutionId: z.string(),
  institutionName: z.string(),
  scopes: z.array(consentScope).describe('What the bank really granted, once it has answered'),
  status: consentStatus,
  createdAt: instant,
  grantedAt: instant.nullable(),
  expiresAt: instant.nullable(),
  expiringSoon: z.boolean().describe('Active, and ends within 15 days'),
  lastSyncAt: instant.nullable(),
  lastSyncError: z.string().nullable(),
  endReason: z.string().nullable().describe('Why it failed or was revoked, in Portuguese'),
  revocationPending: z.boolean().describe('Ended here; the bank has yet to confirm it'),
});
export type Consent = z.infer<typeof consent>;

/** GET /consents, newest first. A retry or a finished renewal takes the old one off the list. */
export const consentList = z.object({
  consents: z.array(consent),
  cpfOnFile: z.boolean(),
  cpfLocked: z.boolean().describe('A bank has accepted the CPF, so it can no longer be corrected'),
});
export type ConsentList = z.infer<typeof consentList>;

/** POST /consents. 400 `cpf_required` or `cpf_locked` (field `cpf`), 404 for an unknown institution, 409 `consent_limit`. */
export const consentRequest = z.object({
  institutionId: z.string('Escolha uma instituição').min(1).max(200),
  scopes: z
    .array(consentScope, 'Escolha o que compartilhar')
    .max(10)
    .refine(
      (scopes) => scopes.includes('accounts') || scopes.includes('cards'),
      'Escolha contas ou cartões: as transações não podem ser compartilhadas sozinhas',
    ),
  cpf: textWhere(INPUT_RULES.cpf).optional().describe('Needed only while none is on file'),
});
export type ConsentRequest = z.infer<typeof consentRequest>;

/**
 * The reply (201) of POST /consents and of POST /consents/:id/renew, which starts a new consent like
 * the given one (409 `consent_not_renewable` for a revoked one). When the institution is unavailable
 * the consent is failed and `redirectUrl` is null.
 */
export const consentHandOff = z.object({
  consent,
  redirectUrl: z.string().nullable(),
  returnUrl: z.string().describe('The bank sends the user back to this address, followed by a fragment'),
});
export type ConsentHandOff = z.infer<typeof consentHandOff>;

/**
 * POST /consents/:id/callback gives the consent, now active or failed. 400 `state_invalid` when the
 * fragment is not this consent's or was used already.
 *
 * POST /consents/:id/abandon (no body) fails a pending consent, and DELETE /consents/:id revokes any.
 * Both give the consent and are safe to repeat.
 */
export const callbackRequest = z.object({
  fragment: z
    .string()
    .min(1)
    .max(20_000)
    .describe('The fragment, with or without "#", or the whole return URL'),
});
export type CallbackRequest = z.infer<typeof callbackRequest>;

/** GET /read-only: what each bank granted, and our latest reads, newest first. */
export const readOnlyProof = z.object({
  grants: z.array(
    z.object({
      consentId: id,
      institutionName: z.string(),
      status: consentStatus,
      expiresAt: instant.nullable(),
      permissions: z.array(z.object({ code: z.string(), label: z.string() })),
    }),
  ),
  reads: z.array(
    z.object({
      at: instant,
      institutionName: z.string(),
      what: z.string().describe('In lower case, such as "saldo"'),
    }),
  ),
  keptDays: z.int(),
  moreReads: z.boolean().describe('Older reads exist: ask again with `before` set to the last `at`'),
});
export type ReadOnlyProof = z.infer<typeof readOnlyProof>;
export const readOnlyQuery = z.object({ before: instant.optional() });
