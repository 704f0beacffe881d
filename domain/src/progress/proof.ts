import { BASIS_RANKS } from '../assessments/basis';
import type { AttemptEvent, ProgressEvent } from './event';
import type { Concept, PathwayProgress } from './state';

const WORK_KEYS_KEPT = 20;

/** How a skill is held, beyond the learner's own tick. */
export type Standing = 'selfMarked' | 'shown' | 'signedOff';

export function standingOf({ shownOn, proof }: Pick<Concept, 'shownOn' | 'proof'>): Standing | null {
  if (shownOn) return proof?.basis === 'manager' ? 'signedOff' : 'shown';
  return proof ? 'selfMarked' : null;
}

/** The first of the strongest proofs stands. */
export function withProof(concept: Concept, before: Concept | undefined, event: ProgressEvent): Concept {
  const offered =
    event.type === 'attempt'
      ? event.proof
      : ({ basis: 'key', title: 'Skills check', conceptIds: event.shownIds } as const);
  if (!offered?.conceptIds.includes(concept.id)) return concept;
  const held = before?.proof?.basis ?? (before?.shownOn ? 'key' : null);
  const { basis, title } = offered;
  return held && BASIS_RANKS[held] >= BASIS_RANKS[basis]
    ? concept
    : { ...concept, proof: { basis, title, on: event.localDate } };
}

/** The event without its scores for concepts that the same work has moved before. */
export function withoutRepeatedWork(event: ProgressEvent, concepts: Record<string, Concept>): ProgressEvent {
  if (event.type !== 'attempt' || event.workKey === undefined) return event;
  const { workKey, conceptScores } = event;
  const fresh = Object.entries(conceptScores).filter(([id]) => !concepts[id]?.workKeys?.includes(workKey));
  return { ...event, conceptScores: Object.fromEntries(fresh) };
}

export function withWorkKey(concept: Concept, workKey: number | undefined): Concept {
  if (workKey === undefined) return concept;
  return { ...concept, workKeys: [...(concept.workKeys ?? []), workKey].slice(-WORK_KEYS_KEPT) };
}

type Result = PathwayProgress['assessments'][string];

/** A pass that somebody other than the learner has marked. */
export const isCheckedPass = (event: AttemptEvent) => event.passed && event.proof?.basis !== 'selfMarked';

export const hasCheckedPass = (result?: Result) => !!result?.passedOn && !result.selfMarked;

/** The best mark, unless the work was passed in spite of it. An overruled mark is nobody's score. */
export function scoreToShow(result: Result | undefined, passMark: number): number | null {
  const score = result?.bestScore ?? null;
  return result?.passedOn && score !== null && score < passMark ? null : score;
}

/** For the totals behind badges. A portfolio or a practical is the learner's own word anyway, and judgement is not. */
export const isFirstPass = (event: AttemptEvent, before?: Result) =>
  event.assessmentType === 'scenario'
    ? isCheckedPass(event) && !hasCheckedPass(before)
    : event.passed && !before?.passedOn;

/** The learner's own marking is counted apart from a pass. */
export function countPasses(results: readonly (Result | undefined)[]) {
  return {
    passed: results.filter(hasCheckedPass).length,
    selfMarked: results.filter((result) => result?.selfMarked).length,
  };
}
