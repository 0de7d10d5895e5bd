import { z } from 'zod';
import { instant } from './common.ts';

/** GET /meta, public. */
export const meta = z.object({
  now: instant,
  /** Set when the banks are the stand-in's, with a CPF that they accept. */
  demo: z.object({ cpf: z.string() }).nullable(),
});
export type Meta = z.infer<typeof meta>;
