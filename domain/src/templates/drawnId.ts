import type { Sector } from '../catalogue/sectors';
import type { Template } from './template';

/** All that a question depends on, apart from its template. */
export interface Draw {
  seed: number;
  /** The learner's line of work. */
  sector: Sector | null;
}

const DRAWN_ID = /^(.+)__([a-z\d]+)_(\d{1,10})_(\d\d?)$/;

/** The id says how to make the question again. So every log, attempt and report that names it holds its seed. */
export const drawnId = ({ id, version }: Template, { seed, sector }: Draw) =>
  `${id}__${version}_${seed}_${sector ?? 0}`;

/** Null for a fixed question's id. */
export function readDrawnId(questionId: string) {
  const [, id, version, seed, sector] = DRAWN_ID.exec(questionId) ?? [];
  return id && version ? { id, version, seed: Number(seed), sector: Number(sector) || null } : null;
}

/** The id of a drawn question's template, or a fixed question's own. */
export const sourceIdOf = (questionId: string) => readDrawnId(questionId)?.id ?? questionId;
