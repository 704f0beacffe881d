import { z } from 'zod';

/** `notYet` is on the register, but takes no learners so far. `endPoint` is for apprentices only. */
export const availabilitySchema = z.enum(['open', 'withdrawn', 'endPoint', 'notYet']);
export type Availability = z.infer<typeof availabilitySchema>;

export const takesNoLearners = (availability: Availability) =>
  availability === 'withdrawn' || availability === 'notYet';
