import type { TutorId } from '../tutorId';
import { analyst } from './analyst';
import { apprentice } from './apprentice';
import { artist } from './artist';
import { builder } from './builder';
import { coach } from './coach';
import type { Method } from './definition';
import { detective } from './detective';
import { explorer } from './explorer';
import { gardener } from './gardener';
import { mentor } from './mentor';
import { navigator } from './navigator';
import { questioner } from './questioner';
import { storyteller } from './storyteller';

export const METHODS: Record<TutorId, Method> = {
  navigator,
  builder,
  analyst,
  storyteller,
  coach,
  explorer,
  questioner,
  apprentice,
  detective,
  artist,
  gardener,
  mentor,
};
