import { z } from 'zod';
import { frameworkSchema } from './framework';
import { guideSchema } from './guide';
import { sharedSkillSchema } from './skills';

/** Every guide, as it is published. */
export const publishedCareersSchema = z.object({
  framework: frameworkSchema,
  guides: z.array(guideSchema),
  skills: z.array(sharedSkillSchema),
  /** By course, and then by concept id: the shared skills that it builds. */
  builds: z.record(z.string(), z.record(z.string(), z.array(z.string()))),
});
export type PublishedCareers = z.infer<typeof publishedCareersSchema>;

/** All that a device needs to work out the routes to one job. */
export const careerSchema = z.object({
  guide: guideSchema,
  /** The jobs that come before it on some way in. */
  guides: z.array(guideSchema),
  framework: frameworkSchema,
  /** The built-in courses that exist. */
  courses: z.array(z.string()),
});
export type Career = z.infer<typeof careerSchema>;
