import type { LocalDate } from '../core/dates';
import { dateInWords } from '../core/dateWords';
import { factLine } from '../core/wording';
import { assessmentsOf, type AssessmentOutline } from '../courses/outline';
import { scoreToShow } from '../progress/proof';
import type { PathwayProgress, Progress } from '../progress/state';
import { isSelfStudy } from '../selfStudy/outline';
import type { Attempt } from './attempt';
import { BASIS_RANKS, basisOf, type Basis } from './basis';
import { skillsCovered, type Covered, type Studied } from './coverage';
import type { Evidence } from './evidence';
import { standardNumberOf, type EvidenceEntry } from './evidenceEntry';
import { resultByMarker } from './wayForward';

export const NOT_A_CERTIFICATE =
  'This is a record of study in Stepwell. It is not a regulated certificate or a qualification.';
export const UNCHECKED_MEANS =
  'Self-marked work was marked by the learner. Nobody has checked self-recorded evidence, or evidence that the learner added.';
const DETAILS_MISSING =
  'Some details are missing: who checked this work, and its evidence. Open My record when you are online to load them.';
export const ENTRIES_MISSING =
  'Any evidence that you added yourself may be missing. Open My record when you are online to load it.';

/** One attempt that passed. */
export interface Pass {
  assessment: AssessmentOutline;
  passedOn: LocalDate;
  score: number | null;
  /** Unknown when the pass has reached this device and its attempt has not. */
  basis: Basis | 'unknown';
  evidence: Evidence[];
}

export interface GoalRecord {
  pathwayId: string;
  title: string;
  course: { id: string; title: string; selfStudy: boolean };
  finishedOn: LocalDate | null;
  /** Whether the pathway is finished, and who assigned it, in words. */
  standing: string;
  skills: Covered[];
  passes: Pass[];
  entries: EvidenceEntry[];
  /** What is missing, and what the markers of these passes say about themselves. */
  notices: string[];
}

/** The best vouched for, then the highest scoring, then the latest. */
function bestPassing({ id, passMark }: AssessmentOutline, attempts: readonly Attempt[]): Attempt | undefined {
  const rankOf = (attempt: Attempt) => BASIS_RANKS[basisOf(attempt)];
  const passes = (attempt: Attempt) =>
    attempt.status === 'passed' ||
    (attempt.reviewReason === 'disputed' && resultByMarker(attempt, passMark) === 'passed');
  return attempts
    .filter((attempt) => attempt.assessmentId === id && passes(attempt))
    .sort((a, b) => rankOf(b) - rankOf(a) || (b.score ?? 0) - (a.score ?? 0) || b.number - a.number)[0];
}

function passOf(
  assessment: AssessmentOutline,
  progress: PathwayProgress,
  attempt: Attempt | undefined,
): Pass[] {
  const result = progress.assessments[assessment.id];
  if (!result?.passedOn) return [];
  if (attempt) {
    const basis = basisOf(attempt);
    // A portfolio's or a practical's score is only for its reflection.
    const score = ['quiz', 'scenario'].includes(attempt.type) ? attempt.score : null;
    return [{ assessment, passedOn: attempt.localDate, score, basis, evidence: attempt.evidence }];
  }
  // Version 1.0.0 did not keep the date of a best score, so it is known only for a single attempt.
  const { on, score } = result.bestPass ?? {
    on: result.passedOn,
    score: result.attempts === 1 ? scoreToShow(result, assessment.passMark) : null,
  };
  return assessment.type === 'quiz' || assessment.form === 'staged'
    ? [{ assessment, passedOn: on, score, basis: 'key', evidence: [] }]
    : [
        {
          assessment,
          passedOn: on,
          score: null,
          basis: result.selfMarked ? 'selfMarked' : 'unknown',
          evidence: [],
        },
      ];
}

function goalRecordOf(
  studied: Studied,
  concepts: Progress['concepts'],
  attempts: readonly Attempt[],
  entries: readonly EvidenceEntry[],
): GoalRecord {
  const { pathway, outline, progress } = studied;
  const isOwn = ({ pathwayId }: { pathwayId: string }) => pathwayId === pathway.id;
  const own = attempts.filter(isOwn);
  const best = assessmentsOf(outline).map((assessment) => ({
    assessment,
    attempt: bestPassing(assessment, own),
  }));
  const passes = best.flatMap(({ assessment, attempt }) => passOf(assessment, progress, attempt));
  const unloaded = best.flatMap(({ assessment, attempt }) => (attempt ? [] : assessment));
  const lacksDetails = passes.some(
    ({ assessment, basis }) => basis !== 'key' && unloaded.includes(assessment),
  );
  const stage = progress.completedOn
    ? `Finished on ${dateInWords(progress.completedOn, 'withYear')}`
    : 'In progress';
  return {
    pathwayId: pathway.id,
    title: pathway.title,
    course: { id: outline.id, title: outline.title, selfStudy: isSelfStudy(outline) },
    finishedOn: progress.completedOn,
    standing: pathway.assignment ? `${stage} · Assigned by ${pathway.assignment.teamName}` : stage,
    skills: skillsCovered(studied, concepts, entries),
    passes,
    entries: entries.filter(isOwn),
    notices: [
      ...(lacksDetails ? [DETAILS_MISSING] : []),
      ...new Set(
        best.flatMap(({ attempt }) => (attempt?.mark?.kind === 'rubric' && attempt.mark.marker.notice) || []),
      ),
    ],
  };
}

/** What the learner has shown, by goal. A goal with nothing to show yet is left out. */
export function recordOf(
  livePathways: readonly Studied[],
  concepts: Progress['concepts'],
  attempts: readonly Attempt[],
  entries: readonly EvidenceEntry[] = [],
  entriesMissing = false,
): GoalRecord[] {
  return livePathways
    .map((livePathway) => goalRecordOf(livePathway, concepts, attempts, entries))
    .map((goal) => (entriesMissing ? { ...goal, notices: [...goal.notices, ENTRIES_MISSING] } : goal))
    .filter(
      (goal) => goal.skills.some(({ standing }) => standing) || goal.passes.length + goal.entries.length > 0,
    );
}

/** An entry's date, and what it is tied to. */
export function describeEntry(
  { localDate, skillIds, standardIds }: EvidenceEntry,
  skills: readonly Covered[],
): string {
  return factLine(
    dateInWords(localDate, 'short'),
    ...skills.filter(({ id }) => skillIds.includes(id)).map(({ label }) => label),
    ...standardIds.map((id) => `Standard ${standardNumberOf(id)}`),
  );
}
