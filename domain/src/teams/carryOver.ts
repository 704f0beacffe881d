import { isSameCourse } from '../courses/identity';
import { assessmentsOf } from '../courses/outline';
import { courseMapOf } from '../pathways/courseMap';
import type { Pathway } from '../pathways/pathway';
import type { PathwayCourse } from '../progress/reducer';
import { progressOn, type Progress } from '../progress/state';
import { renewalStart } from './passes';

export interface EarlierWork {
  lessonIds: string[];
  /** Where each portfolio or practical was last handed in. */
  evidence: { pathwayId: string; assessmentId: string }[];
  /** Their own open pathways through the same course, which the assigned one replaces. */
  copies: Pathway[];
}

/**
 * What a member has done elsewhere that an assigned pathway could take, if they agree. Marks never carry over:
 * quizzes are taken again, and evidence is signed off. A renewal takes only study since it opened.
 */
export function earlierWorkFor(
  { pathway, outline }: PathwayCourse,
  progress: Pick<Progress, 'pathways'>,
  open: Pathway[],
): EarlierWork | null {
  const { assignment, courseId } = pathway;
  const here = progressOn(progress, pathway.id);
  if (!assignment || here.completedOn) return null;

  const copies = open.filter((other) => !other.assignment && isSameCourse(other.courseId, courseId));
  const since = assignment.renewal ? renewalStart(assignment.dueDate) : '';
  const elsewhere = Object.values(progress.pathways)
    // A generated lesson's id can mean different teaching in another course.
    .filter(({ id }) => (outline.builtIn ? id !== pathway.id : copies.some((copy) => copy.id === id)))
    .filter(({ completedOn, lastStudied }) => (completedOn ?? lastStudied?.date ?? '') >= since)
    .sort((a, b) => b.revision - a.revision);

  const done = new Set(elsewhere.flatMap(({ lessonsDone }) => lessonsDone));
  const lessonIds = courseMapOf(outline, pathway, here)
    .modules.flatMap(({ lessons }) => lessons)
    .flatMap(({ id, state }) => (state === 'toLearn' && done.has(id) ? id : []));
  const evidence = assessmentsOf(outline)
    .filter(({ id, type }) => (type === 'portfolio' || type === 'practical') && !here.assessments[id])
    .flatMap(({ id }) => {
      const source = elsewhere.find(({ assessments }) => assessments[id]);
      return source ? { pathwayId: source.id, assessmentId: id } : [];
    });
  if (lessonIds.length + evidence.length === 0) return null;
  return { lessonIds, evidence, copies: copies.filter(({ putAway }) => !putAway) };
}
