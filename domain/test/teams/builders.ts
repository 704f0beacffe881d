import { STANDARD_PLAN } from '../../src/adaptation/planTeaching';
import type { CourseOutline } from '../../src/courses/outline';
import { assignedPathway, linkTo } from '../../src/teams/assignedPathway';
import type { Assignment } from '../../src/teams/assignment';
import { listed } from '../../src/teams/person';
import { rightfulStanding } from '../../src/teams/rounds';
import { standingSchema } from '../../src/teams/standing';
import type { Member } from '../../src/teams/team';

export const TODAY = '2027-01-11';

export function outlineWith(lessonCount: number): CourseOutline {
  const lessons = Array.from({ length: lessonCount }, (_, index) => ({ id: `l${index}`, title: 'Lesson' }));
  const assessments = (['quiz', 'quiz', 'scenario', 'practical'] as const).map((type, index) => ({
    id: `${type}${index}`,
    type,
    title: type,
    conceptIds: ['cooling'],
    passMark: 70,
  }));
  const concepts = [{ id: 'cooling', label: 'Cooling', related: [], lessons }];
  return {
    v: 1,
    id: 'course-1',
    title: 'Food Safety',
    level: '2',
    builtIn: true,
    author: { id: 'test', notice: null },
    modules: [{ id: 'm', title: 'Module', requires: [], concepts, assessments }],
  };
}

export const ASSIGNMENT: Assignment = {
  v: 1,
  id: 'food',
  teamId: 'kitchen',
  teamName: 'Kitchen',
  goalType: 'qualification',
  goalRef: 'goal',
  title: 'Food Safety',
  courseId: 'course-1',
  dueDate: '2027-06-30',
  renewMonths: 6,
  extraProof: [],
  memberIds: null,
  createdAt: Date.parse(TODAY),
  withdrawnOn: null,
  delivered: true,
};

const MEMBER: Member = {
  v: 1,
  ...listed({ uid: 'ann', name: 'Ann', email: 'ann@example.test' }),
  teamId: 'kitchen',
  joinedOn: TODAY,
  leaving: false,
};

export const FACTS = {
  assignment: ASSIGNMENT,
  member: MEMBER,
  standing: null,
  today: TODAY,
  newPathwayId: 'p1',
};

export const NEW_STANDING = standingSchema.parse(rightfulStanding(FACTS));

export const linkFor = (dueOn) => linkTo(ASSIGNMENT, { ...NEW_STANDING, dueOn });

export function pathwayFor({ dueDate = ASSIGNMENT.dueDate, ...changes } = {}) {
  return assignedPathway({
    id: 'p1',
    userId: 'ann',
    createdAt: 0,
    assignment: ASSIGNMENT,
    outline: outlineWith(28),
    link: linkFor(dueDate),
    today: TODAY,
    teaching: STANDARD_PLAN,
    ...changes,
  });
}
