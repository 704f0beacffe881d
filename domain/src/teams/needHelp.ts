import type { Result } from './standing';

export const TRIES_BEFORE_HELP = 3;
export const MOST_NEEDING_HELP = 10;

/** The manager is told, so that somebody can help. */
export const isStuck = ({ type, passed, attempts }: Result) =>
  type === 'quiz' && !passed && attempts >= TRIES_BEFORE_HELP;
