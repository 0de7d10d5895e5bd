import { z } from 'zod';
import { INPUT_RULES } from '../inputs/index.ts';
import { textWhere } from './common.ts';

// GET /account gives the user. DELETE /account deletes everything (204).
// GET /account/export gives all the user's data as JSON; GET /account/export/transactions gives a CSV.

/** PATCH /account gives the user. */
export const profileEdit = z.object({ displayName: textWhere(INPUT_RULES.displayName) });
export type ProfileEdit = z.infer<typeof profileEdit>;
