import { z } from 'zod';
import { SAFE_ID } from '../allowList.ts';
import type { BankResource } from '../reader.ts';
import { codeAs, externalId, instant } from './fields.ts';
import { parseOrFail, type ItemParser } from './parse.ts';

export interface BankConsent {
  id: string;
  /** `ended` is any other final state: not authorised in time, broken or blocked. */
  state: 'awaiting' | 'authorised' | 'declined' | 'expired' | 'revoked' | 'ended';
  permissions: string[];
  expiresAt: Date | null;
}

/** Old consents say "no end date" with this year. */
const NO_END_YEAR = 2300;

const rejectionCode = codeAs<BankConsent['state']>(
  {
    CUSTOMER_MANUALLY_REJECTED: 'declined',
    CUSTOMER_MANUALLY_REVOKED: 'revoked',
    CONSENT_MAX_DATE_REACHED: 'expired',
  },
  'ended',
);

const consent = z.object({
  data: z.object({
    consentId: z.string().regex(SAFE_ID),
    status: z.enum(['AWAITING_AUTHORISATION', 'AUTHORISED', 'REJECTED']),
    permissions: z.array(z.string()),
    expirationDateTime: instant.refine((at) => at.getTime() >= 0).nullish(),
    rejection: z.object({ reason: z.object({ code: rejectionCode }).nullish() }).nullish(),
  }),
});

export function parseConsent(body: unknown): BankConsent {
  const {
    consentId,
    status,
    permissions,
    expirationDateTime: end,
    rejection,
  } = parseOrFail(consent, body).data;
  const states = {
    AWAITING_AUTHORISATION: 'awaiting',
    AUTHORISED: 'authorised',
    REJECTED: rejection?.reason?.code ?? 'ended',
  } as const;
  return {
    id: consentId,
    state: states[status],
    permissions,
    expiresAt: end && end.getUTCFullYear() < NO_END_YEAR ? end : null,
  };
}

/** Null for a product that we do not read, such as a loan. */
export const resourceItem: ItemParser<BankResource | null> = z
  .object({
    resourceId: externalId,
    type: codeAs({ ACCOUNT: 'account', CREDIT_CARD_ACCOUNT: 'card' }, null),
    status: codeAs({ AVAILABLE: 'available', UNAVAILABLE: 'gone' }, 'waiting'),
  })
  .transform(({ resourceId, type, status }) => type && { externalId: resourceId, product: type, status });
