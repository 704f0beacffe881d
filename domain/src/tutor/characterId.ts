import { z } from 'zod';

export const characterIdSchema = z.enum([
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
export type CharacterId = z.infer<typeof characterIdSchema>;

export const DEFAULT_CHARACTER: CharacterId = 'navigator';
