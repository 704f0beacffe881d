import { z } from 'zod';

export const tutorIdSchema = z.enum([
  'navigator',
  'builder',
  'analyst',
  'storyteller',
  'coach',
  'explorer',
  'questioner',
  'apprentice',
  'detective',
  'artist',
  'gardener',
  'mentor',
]);
export type TutorId = z.infer<typeof tutorIdSchema>;

export const DEFAULT_TUTOR: TutorId = 'navigator';
