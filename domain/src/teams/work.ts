import { knownBestScore } from '../assessments/bestScore';
import type { Attempt } from '../assessments/attempt';
import type { PapersGiven } from '../assessments/sights';
import type { LocalDate } from '../core/dates';
import { sum } from '../core/numbers';
import { assessmentsOf } from '../courses/outline';
import { courseMapOf } from '../pathways/courseMap';
import type { ProgressEvent } from '../progress/event';
import type { PathwayCourse } from '../progress/reducer';
import type { PathwayProgress } from '../progress/state';
import { isStuck } from './needHelp';
import { passEnd, withPass } from './passes';
import { completionSchema, type Completion, type Result, type Standing } from './standing';

/** Progress moves in coarse steps, so that watching it does not show how long someone's sessions are. */
const PROGRESS_STEP = 10;

/** What a team is told about an attempt, beyond what it earned. */
export interface ForTeam {
  decision?: Attempt['decision'];
  papers?: PapersGiven;
  /** In place of the event's own, which say less about a sealed paper. */
  topicScores?: Record<string, number>;
}

export interface Work extends PathwayCourse, ForTeam {
  earlier: PathwayProgress;
  /** With the event already counted. */
  progress: PathwayProgress;
  /** None when work that is already counted is measured against new terms. */
  event?: ProgressEvent;
  /** The UK date on which the server received the work. */
  receivedOn: LocalDate;
}

/** What one event on an assigned pathway means for the team. Nothing changes a round once it is complete. */
export function afterWork(before: Standing, work: Work): { standing: Standing; completion?: Completion } {
  const { pathway, outline, progress, receivedOn } = work;
  if (before.progress === 100) return { standing: before };

  const results = resultsOf(work, before.results).map((result) => withNews(result, work));
  const workedOn = before.workedOn && before.workedOn > receivedOn ? before.workedOn : receivedOn;
  const standing: Standing = {
    ...before,
    stage: before.stage === 'passed' ? 'passed' : 'inProgress',
    results,
    score: meanScoreOf(results),
    attempts: sum(results.map(({ attempts }) => attempts)),
    needsHelp: results.some(isStuck),
    progress: percentDone(work, results),
    workedOn: countsTowardsCompletion(before, results, work) ? workedOn : before.workedOn,
    firstScores: { ...conceptPercentages(work), ...before.firstScores },
  };
  if (!progress.completedOn) return { standing };

  const dueOn = standing.dueOn ?? workedOn;
  const completion = completionSchema.parse({
    ...standing,
    id: pathway.id,
    title: pathway.title,
    courseId: outline.id,
    completedOn: workedOn,
    dueOn,
    late: workedOn > dueOn,
    validUntil: passEnd(workedOn, standing.renewMonths),
  } satisfies Completion);
  return { standing: withPass(standing, completion), completion };
}

const passesIn = (results: Result[]) => results.filter(({ passed }) => passed).length;

/** Marks come from the learner's progress. What only the team holds is kept from `known`. */
function resultsOf(
  { pathway, outline, progress }: Pick<Work, 'pathway' | 'outline' | 'progress'>,
  known: Result[],
): Result[] {
  return assessmentsOf(outline)
    .filter(({ id }) => pathway.requiredAssessmentIds.includes(id))
    .map((assessment) => {
      const { id, title, type } = assessment;
      const earned = progress.assessments[id];
      const kept = known.find((result) => result.id === id);
      const attempts = Math.max(earned?.attempts ?? 0, kept?.attempts ?? 0);
      const score = knownBestScore({ pathway, progress }, assessment);
      return { ...kept, id, title, type, attempts, score, passed: !!earned?.passedOn };
    });
}

/** Null while a quiz's low score is withheld, because the mean of the rest would be too high. */
function meanScoreOf(results: Result[]): number | null {
  const isWithheld = ({ type, attempts, score, passed }: Result) =>
    type === 'quiz' && attempts > 0 && score === null && !passed;
  const scores = results.flatMap(({ score }) => score ?? []);
  return scores.length > 0 && !results.some(isWithheld) ? Math.floor(sum(scores) / scores.length) : null;
}

function withNews(result: Result, { event, decision, papers }: Work): Result {
  if (event?.type !== 'attempt' || event.assessmentId !== result.id) return result;
  if (papers) {
    const attempts = Math.max(result.attempts, papers.lately);
    const otherPapers = papers.ever - event.attemptNumber;
    return { ...result, attempts, ...(otherPapers > 0 && { otherPapers }) };
  }
  if (!decision?.approved || !decision.reviewerId) return result;
  return { ...result, signedOff: { uid: decision.reviewerId, name: decision.reviewerName, at: decision.at } };
}

/** Revising, or taking a lesson again, while a sign-off is awaited must not make anyone late. */
function countsTowardsCompletion(before: Standing, results: Result[], work: Work): boolean {
  const lessonsLeft = (progress: PathwayProgress) =>
    courseMapOf(work.outline, work.pathway, progress).lessonsLeft;
  return (
    passesIn(results) > passesIn(before.results) || lessonsLeft(work.progress) < lessonsLeft(work.earlier)
  );
}

/** Each lesson and each required assessment is one step. A lesson skipped by placement counts as done. */
function percentDone({ pathway, outline, progress }: Work, results: Result[]): number {
  const { modules, lessonsLeft } = courseMapOf(outline, pathway, progress);
  const lessons = sum(modules.map((module) => module.lessons.length));
  const done = lessons - lessonsLeft + passesIn(results);
  return PROGRESS_STEP * Math.floor(((100 / PROGRESS_STEP) * done) / (lessons + results.length));
}

function conceptPercentages({ event, topicScores }: Work): Record<string, number> {
  const shares = event?.type === 'attempt' ? Object.entries(topicScores ?? event.conceptScores) : [];
  return Object.fromEntries(shares.map(([id, share]) => [id, Math.round(100 * share)]));
}
