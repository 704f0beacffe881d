import type { InputOf } from '@stepwell/domain/core/callable';
import { localDateOf } from '@stepwell/domain/core/dates';
import { isFailure } from '@stepwell/domain/core/failure';
import type { Exam } from '@stepwell/domain/exams/exam';
import { DECLARED_SKILLS_PATH, declaredSkillsSchema } from '@stepwell/domain/profile/declaredSkills';
import { conceptSchema } from '@stepwell/domain/progress/state';
import type { Question } from '@stepwell/domain/questions/question';
import { markOf } from '@stepwell/domain/questions/score';
import { ROUTE_PATH, routesFor, savedRouteSchema } from '@stepwell/domain/routes/savedRoute';
import { partInWords, READINESS } from '@stepwell/domain/tutors/replies/aboutExam';
import type { tutorReply } from '@stepwell/domain/tutors/tutorReply';
import type { TutorSlots } from '@stepwell/prompts/tutorReply';
import type { Firestore } from 'firebase-admin/firestore';
import { readGoalDetail } from '../catalogue/reader';
import { ifReadable, ownRef } from '../core/documents';
import { readParts } from '../courses/store';
import { progressRefs } from '../progress/records';

type Input = InputOf<typeof tutorReply>;

/** The tutor carries on without a job that has left the catalogue. */
export async function findJob(db: Firestore, goalRef: string) {
  try {
    const goal = await readGoalDetail(db, { goalType: 'job', goalRef });
    return goal.goalType === 'job' ? goal : undefined;
  } catch (error) {
    if (isFailure(error)) return undefined;
    throw error;
  }
}

export async function readRoute(db: Firestore, uid: string, now: number): Promise<TutorSlots['route']> {
  const records = await db.getAll(ownRef(db, uid, ROUTE_PATH), ownRef(db, uid, DECLARED_SKILLS_PATH));
  const saved = ifReadable(savedRouteSchema, records[0]);
  const career = saved?.jobId && (await findJob(db, saved.jobId))?.career;
  if (!career) return undefined;
  const pastJobs = ifReadable(declaredSkillsSchema, records[1])?.pastJobs;
  const { routes } = routesFor(career, saved, { today: localDateOf(new Date(now)), pastJobs });
  const { milestones } = routes.find(({ wayId }) => wayId === saved.wayId) ?? routes[0];
  // A wait for a birthday would tell the model the learner's age.
  const left = milestones.filter(({ status, kind }) => status !== 'done' && kind !== 'wait');
  return { job: career.guide.title, stepsLeft: left.map(({ title }) => title) };
}

export const examSlot = (
  { title, passMark, parts, topics }: Exam,
  readiness: Input['readiness'],
): TutorSlots['exam'] => ({
  title,
  passMark: `about ${passMark}%`,
  parts: parts.map(partInWords),
  readiness: readiness ? READINESS[readiness.level] : 'too early to say',
  weakestTopics: topics
    .filter(({ id }) => readiness?.weakestTopicIds.includes(id))
    .map((topic) => topic.title),
});

/** The latest that this session's answers show on the concept, or else the latest that is not mended. */
export async function readMisconception(
  db: Firestore,
  uid: string,
  { courseId, answers }: Input,
  conceptId: string | undefined,
  questions: ReadonlyMap<string, Question>,
): Promise<TutorSlots['misconception']> {
  if (!conceptId) return undefined;
  const shown = answers.flatMap(({ questionId, response }) => {
    const question = questions.get(questionId);
    return (question?.conceptId === conceptId && markOf(question, response).misconception) || [];
  });
  async function stored(id: string) {
    const concept = ifReadable(conceptSchema, await progressRefs(db, uid).concepts.doc(id).get());
    return concept?.memory.mixUps?.filter(({ stage }) => stage !== 'mended').at(-1)?.id;
  }
  const current = shown.at(-1) ?? (await stored(conceptId));
  if (!current) return undefined;
  const [bank] = await readParts(db, courseId, [{ kind: 'bank', id: conceptId }]);
  const listed = bank?.misconceptions?.find(({ id }) => id === current);
  return listed && { name: listed.name, repair: listed.repair };
}
