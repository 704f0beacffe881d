import { accountSchema } from '@stepwell/domain/account/account';
import { adjustmentsFor } from '@stepwell/domain/adaptation/adjustments';
import { planTeaching, STANDARD_PLAN } from '@stepwell/domain/adaptation/planTeaching';
import type { InputOf } from '@stepwell/domain/core/callable';
import { Failure } from '@stepwell/domain/core/failure';
import { MESSAGES } from '@stepwell/domain/core/messages';
import { pathwayPath, pathwaySchema } from '@stepwell/domain/pathways/pathway';
import { PROFILE_PATH, profileSchema } from '@stepwell/domain/profile/profile';
import { NO_PROGRESS, summarySchema } from '@stepwell/domain/progress/state';
import { isRight } from '@stepwell/domain/questions/score';
import { banksFor } from '@stepwell/domain/progress/sessionEvent';
import { withoutPersonalDetails } from '@stepwell/domain/tutors/privacy';
import type { tutorReply } from '@stepwell/domain/tutors/tutorReply';
import type { TutorSlots } from '@stepwell/prompts/tutorReply';
import type { Firestore } from 'firebase-admin/firestore';
import { ifReadable, ownRef, parsed, userRef } from '../core/documents';
import { questionsAnswered, readSources } from '../courses/answeredQuestions';
import { readOutline, readParts } from '../courses/store';
import { progressRefs } from '../progress/records';
import { examSlot, findJob, readMisconception, readRoute } from './learnerSlots';

type Input = InputOf<typeof tutorReply>;

const RECENT_MISTAKES = 3;

/** Looks up everything that the ids stand for. Nothing in the result says who the learner is. */
export async function gatherSlots(
  db: Firestore,
  uid: string,
  input: Input,
  now: number,
): Promise<TutorSlots> {
  const [{ displayName, adjustments }, route, course, lesson, questions] = await Promise.all([
    readLearner(db, uid),
    readRoute(db, uid, now),
    readCourse(db, uid, input),
    readLesson(db, input),
    readQuestionsById(db, input),
  ]);
  const anonymous = (text: string) => withoutPersonalDetails(text, displayName);
  const question = questions.get(input.asked?.questionId ?? '');
  if (input.asked && !question)
    throw new Failure('notFound', 'The tutor can only help with practice questions.');

  const mistakes = input.answers.flatMap(({ questionId, response }) => {
    const tried = questions.get(questionId);
    return tried && !isRight(tried, response)
      ? { question: tried.prompt, answered: response.map(anonymous) }
      : [];
  });
  return {
    characterId: input.characterId,
    ...course,
    route,
    misconception: await readMisconception(
      db,
      uid,
      input,
      question?.conceptId ?? lesson?.conceptId,
      questions,
    ),
    underCard: input.underCard ? anonymous(input.underCard) : undefined,
    lesson,
    asked: input.asked && question ? { ...input.asked, question } : null,
    adjustments,
    mistakes: mistakes.slice(-RECENT_MISTAKES),
    messages: input.messages.map(({ role, text }) => ({ role, text: anonymous(text) })),
  };
}

async function readLearner(db: Firestore, uid: string) {
  const records = await db.getAll(
    userRef(db, uid),
    ownRef(db, uid, PROFILE_PATH),
    progressRefs(db, uid).summary,
  );
  const account = parsed(accountSchema, records[0]);
  if (!account) throw new Failure('signedOut', MESSAGES.signInAgain);
  const profile = ifReadable(profileSchema, records[1]);
  const { learner } = parsed(summarySchema, records[2]) ?? NO_PROGRESS.summary;
  const plan = profile ? planTeaching(profile, learner).plan : STANDARD_PLAN;
  const jobTitle = plan.careerJobId ? (await findJob(db, plan.careerJobId))?.title : undefined;
  return { displayName: account.displayName, adjustments: adjustmentsFor(plan, jobTitle) };
}

async function readCourse(db: Firestore, uid: string, { pathwayId, courseId, readiness }: Input) {
  const [outline, stored] = await Promise.all([
    readOutline(db, courseId),
    pathwayId ? ownRef(db, uid, pathwayPath(pathwayId)).get() : null,
  ]);
  const pathway = stored && parsed(pathwaySchema, stored);
  // A concept can still be revised after its pathway has been removed.
  const topic = pathway?.courseId === courseId ? pathway.title : outline.title;
  return { topic, exam: outline.exam && examSlot(outline.exam, readiness) };
}

async function readLesson(db: Firestore, { courseId, lessonId }: Input) {
  if (!lessonId) return null;
  const [part] = await readParts(db, courseId, [{ kind: 'lesson', id: lessonId }]);
  if (!part) throw new Failure('notFound', 'That lesson is not in this course.');
  return part.lesson;
}

/** Only open banks are read, so no sealed question can reach the tutor. */
async function readQuestionsById(db: Firestore, { courseId, asked, answers }: Input) {
  const named = [...answers, ...(asked ? [asked] : [])];
  const questions = await questionsAnswered(
    db,
    courseId,
    await readSources(db, courseId, banksFor(named)),
    named,
  );
  return new Map(questions.map((question) => [question.id, question]));
}
