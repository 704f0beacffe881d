import type { LocalDate } from '../core/dates';
import { dateInWords } from '../core/dateWords';
import { assessmentsOf, conceptsOf, type AssessmentOutline } from '../courses/outline';
import type { LivePathway } from '../pathways/livePathway';
import type { Progress } from '../progress/state';
import type { Attempt } from './attempt';
import type { Evidence } from './evidence';

export const NOT_A_CERTIFICATE =
  'This is a record of study in Stepwell. It is not a regulated certificate or a qualification.';
export const SELF_RECORDED_MEANS =
  'Self-recorded work was reported by the learner. Nobody has checked its evidence.';
const DETAILS_MISSING =
  'Some details are missing: who checked this work, and its evidence. Open My record when you are online to load them.';

export const BASIS_NAMES = {
  key: 'Marked by Stepwell',
  model: 'Marked by AI',
  automatic: 'Marked automatically',
  manager: 'Checked by a manager',
  self: 'Self-recorded',
  unknown: 'Details missing',
};
export type Basis = Exclude<keyof typeof BASIS_NAMES, 'unknown'>;

/** Who vouches for a result. A marker reads only the reflection, so unchecked evidence stays self-recorded. */
export function basisOf({ type, mark, decision }: Pick<Attempt, 'type'> & Partial<Attempt>): Basis {
  if (decision) return 'manager';
  if (type === 'quiz') return 'key';
  if (type !== 'scenario') return 'self';
  return mark?.kind === 'rubric' && mark.marker.notice === null ? 'model' : 'automatic';
}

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
  /** Whether the pathway is finished, and who assigned it, in words. */
  standing: string;
  skillCount: number;
  shownSkills: { id: string; label: string }[];
  passes: Pass[];
  /** What is missing, and what the markers of these passes say about themselves. */
  notices: string[];
}

type Studied = Pick<LivePathway, 'pathway' | 'outline' | 'progress'>;

function goalRecordOf(
  { pathway, outline, progress }: Studied,
  concepts: Progress['concepts'],
  attempts: readonly Attempt[],
): GoalRecord {
  const own = attempts
    .filter(({ pathwayId }) => pathwayId === pathway.id)
    .sort((a, b) => b.number - a.number);
  const passed = assessmentsOf(outline).flatMap((assessment) => {
    const { passedOn, bestScore = null } = progress.assessments[assessment.id] ?? {};
    const attempt = own.find(
      ({ assessmentId, status, reviewReason, score }) =>
        assessmentId === assessment.id &&
        (status === 'passed' || (reviewReason === 'disputed' && (score ?? 0) >= assessment.passMark)),
    );
    const basis: Pass['basis'] =
      attempt || assessment.type === 'quiz' ? basisOf(attempt ?? { type: 'quiz' }) : 'unknown';
    return passedOn ? [{ assessment, passedOn, bestScore, attempt, basis }] : [];
  });
  const stage = progress.completedOn
    ? `Finished on ${dateInWords(progress.completedOn, 'withYear')}`
    : 'In progress';
  const skills = conceptsOf(outline);
  return {
    pathwayId: pathway.id,
    title: pathway.title,
    standing: pathway.assignment ? `${stage} · Assigned by ${pathway.assignment.teamName}` : stage,
    skillCount: skills.length,
    shownSkills: skills.filter(({ id }) => concepts[id]?.shownOn).map(({ id, label }) => ({ id, label })),
    passes: passed.map(({ assessment, passedOn, bestScore, attempt, basis }) => {
      const scorePassed = basis !== 'self' && basis !== 'unknown' && (bestScore ?? 0) >= assessment.passMark;
      return {
        assessment,
        passedOn,
        basis,
        score: scorePassed ? bestScore : null,
        evidence: attempt?.evidence ?? [],
      };
    }),
    notices: [
      ...(passed.some(({ basis }) => basis === 'unknown') ? [DETAILS_MISSING] : []),
      ...new Set(
        passed.flatMap(
          ({ attempt }) => (attempt?.mark?.kind === 'rubric' && attempt.mark.marker.notice) || [],
        ),
      ),
    ],
  };
}

/** What the learner has shown, by goal. A goal with nothing to show yet is left out. */
export function recordOf(
  livePathways: readonly Studied[],
  concepts: Progress['concepts'],
  attempts: readonly Attempt[],
): GoalRecord[] {
  return livePathways
    .map((livePathway) => goalRecordOf(livePathway, concepts, attempts))
    .filter(({ shownSkills, passes }) => shownSkills.length + passes.length > 0);
}
