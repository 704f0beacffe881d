import { z } from 'zod';

/** How the learner last sat a mock. A choice that they have never made is absent. */
export const mockChoicesSchema = z
  .object({ inSections: z.boolean(), timed: z.boolean(), extraPercent: z.number().int().min(0).max(100) })
  .partial();
export type MockChoices = Required<z.infer<typeof mockChoicesSchema>>;
