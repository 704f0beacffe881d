import { z } from 'zod';
import { localDateSchema } from '../core/dates';

export const sourceCreditSchema = z.object({
  name: z.string(),
  publisher: z.string(),
  terms: z.string(),
  /** The latest date that the source's own files state, where they state one. */
  dated: localDateSchema.nullable(),
});
export type SourceCredit = z.infer<typeof sourceCreditSchema>;
