import { levelSchema } from '@stepwell/domain/catalogue/levels';
import { courseAboutSchema, courseListingSchema, servingSchema } from '@stepwell/domain/courses/listing';
import { titlePattern } from '@stepwell/domain/courses/serving';
import { z } from 'zod';
import { nameSchema } from './contentFolder';

const level = z.coerce.string().pipe(levelSchema);

function isPattern(source: string): boolean {
  try {
    return !titlePattern(source).test('');
  } catch {
    return false;
  }
}

const serving = servingSchema
  .extend({ level: level.optional() })
  .refine(
    ({ qualifications, jobs }) => qualifications.length + jobs.length > 0,
    'Name qualifications or jobs.',
  )
  .refine(({ qualifications }) => qualifications.every(isPattern), {
    path: ['qualifications'],
    message: 'Each is a regular expression for a title.',
  })
  .refine(({ covers, lacks }) => (covers === 'part') === (lacks !== undefined), {
    path: ['lacks'],
    message: 'Say what the course lacks when it covers part, and only then.',
  })
  .refine(({ covers, kinds, jobs }) => covers === 'part' || (kinds.length > 0 && jobs.length === 0), {
    path: ['covers'],
    message:
      'One title can be a short Award or a long Diploma, so `all` needs `kinds`. No course covers all of a job.',
  });

export const courseHeadSchema = z.object({
  ...courseListingSchema.omit({ slug: true }).shape,
  ...courseAboutSchema.pick({ sources: true, checkedOn: true }).shape,
  level,
  serves: z.array(serving).default([]),
});

export const modulesSchema = z
  .array(
    z.object({
      id: nameSchema,
      title: z.string().min(1).max(80),
      requires: z.array(nameSchema).default([]),
      concepts: z.array(z.string()).min(1),
      assessments: z.array(nameSchema),
    }),
  )
  .min(1);
