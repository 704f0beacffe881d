import { z } from 'zod';

/** The settings that go with a learner to each device. One that they have never chosen is absent. */
export const displaySchema = z
  .object({
    theme: z.enum(['dark', 'light']),
    textScale: z.number().min(0.5).max(3),
    /** Null follows the device's own setting. */
    reducedMotion: z.boolean().nullable(),
  })
  .partial();
export type Display = z.infer<typeof displaySchema>;
