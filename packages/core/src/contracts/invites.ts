import { z } from 'zod';
import { typedCode } from './auth.ts';
import { id, instant } from './common.ts';

/** POST /invites/check, public, gives `{valid: true}` or 404 `invite_invalid`. */
export const inviteCheckRequest = z.object({ code: typedCode });
export const inviteCheck = z.object({ valid: z.literal(true) });

/** POST /invites gives one, or 409 `invite_limit`. DELETE /invites/:id revokes an unused one (204). */
export const invite = z.object({
  id,
  code: z.string(),
  status: z.enum(['active', 'used', 'expired', 'revoked']),
  createdAt: instant,
  expiresAt: instant,
});
export type Invite = z.infer<typeof invite>;

/** GET /invites: the active ones, then the newest of the others. */
export const inviteList = z.object({ invites: z.array(invite) });
