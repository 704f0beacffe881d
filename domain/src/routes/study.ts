import type { GoalKey } from '../catalogue/goal';
import { parseQualificationRef } from '../catalogue/goalRef';
import { courseGoal } from '../courses/courseGoal';
import { courseIdentity } from '../courses/identity';
import { isSameGoal } from '../goals/suggestions';
import type { Pathway } from '../pathways/pathway';
import type { Milestone, Route } from './route';

type Studied = Pick<Pathway, 'goalType' | 'goalRef' | 'courseId'>;

export const skillsStepId = (jobId: string) => `${jobId}_skills`;

/** The goal whose pathway teaches a milestone. */
export const goalTeaching = ({ course }: Milestone, jobId: string): GoalKey =>
  course ? courseGoal(course) : { goalType: 'job', goalRef: jobId };

/** The qualification that a milestone names. */
export const qualificationOf = ({ number }: Milestone): GoalKey | null =>
  number ? { goalType: 'qualification', goalRef: number.replaceAll('/', '') } : null;

/** A course teaches its milestone whichever goal the learner reached it by. With no course, either tier of its qualification does. */
export function teaches(pathway: Studied, step: Milestone, jobId: string): boolean {
  if (step.course) return courseIdentity(pathway.courseId) === step.course;
  const qualification = qualificationOf(step);
  if (qualification) return parseQualificationRef(pathway.goalRef).id === qualification.goalRef;
  return step.id === skillsStepId(jobId) && isSameGoal(pathway, { goalType: 'job', goalRef: jobId });
}

/** Of the milestones that are left, the one to start in Stepwell today. */
export function firstToStudy(remaining: Milestone[]): Milestone | null {
  const ready = remaining.filter(
    ({ kind, alongside, after }) =>
      (kind === 'preparation' || alongside) && !remaining.some(({ id }) => after.includes(id)),
  );
  return (
    ready.find(({ status }) => status === 'here') ??
    ready.find(({ status }) => status === 'selfStudy') ??
    null
  );
}

/** A finished pathway ends a step of preparation. A qualification still needs its real assessment. */
export function withFinished(route: Route, finished: readonly Studied[], jobId: string): Route {
  const milestones = route.milestones.map((step): Milestone => {
    if (step.doneBy || !finished.some((pathway) => teaches(pathway, step, jobId))) return step;
    return step.kind === 'preparation'
      ? { ...step, status: 'done', doneBy: 'studied' }
      : { ...step, status: 'elsewhere' };
  });
  const toStudy = milestones.filter(
    ({ status, course }) => status !== 'done' && !(course && status === 'elsewhere'),
  );
  return { ...route, milestones, startHere: firstToStudy(toStudy) };
}
