import { z } from 'zod';
import { formatVersion, idSchema } from '../core/fields';

/** Least sure first. A rating is the learner's own word, and earns nothing. */
export const RATINGS = ['notYet', 'partly', 'confident'] as const;
export type Rating = (typeof RATINGS)[number];

export const ratingsPath = (pathwayId: string) => `topicRatings/${pathwayId}`;

export const topicRatingsSchema = z.object({
  v: formatVersion(1),
  ratings: z.record(idSchema, z.enum(RATINGS)),
});
