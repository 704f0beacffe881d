import type { TutorId } from '@stepwell/domain/tutors/tutorId';
import type { Drawing } from './drawing';
import { analyst } from './analyst';
import { apprentice } from './apprentice';
import { artist } from './artist';
import { builder } from './builder';
import { coach } from './coach';
import { detective } from './detective';
import { explorer } from './explorer';
import { gardener } from './gardener';
import { mentor } from './mentor';
import { navigator } from './navigator';
import { questioner } from './questioner';
import { storyteller } from './storyteller';

export const DRAWINGS: Record<TutorId, Drawing> = {
  analyst,
  apprentice,
  artist,
  builder,
  coach,
  detective,
  explorer,
  gardener,
  mentor,
  navigator,
  questioner,
  storyteller,
};
