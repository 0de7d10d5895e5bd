import { resetCodeRequest } from '@pfa/core/contracts/auth';
import { cleanEmail } from '@pfa/core/inputs';
import type { Api } from '../http/api.ts';
import { perTarget } from '../http/rateLimit.ts';

/** Limits the tries on one e-mail address, whether or not it has an account. */
export const perEmail = (api: Api, max: number, timeWindow: string) =>
  perTarget(api, max, timeWindow, (body) => cleanEmail(resetCodeRequest.parse(body).email));
