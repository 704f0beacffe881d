import { randomUUID } from 'node:crypto';
import { ownRef, parsedById } from '@stepwell/backend/core/documents';
import type { Caller, CorePorts } from '@stepwell/backend/core/endpoint';
import { readParts } from '@stepwell/backend/courses/store';
import { progressRefs } from '@stepwell/backend/progress/records';
import { makeSyncProgress } from '@stepwell/backend/progress/syncProgress';
import { atLocalTime, type LocalDate } from '@stepwell/domain/core/dates';
import { seededRandom } from '@stepwell/domain/core/random';
import { ukDateOf } from '@stepwell/domain/core/ukTime';
import { assessmentsOf, conceptsOf } from '@stepwell/domain/courses/outline';
import { questionsIn } from '@stepwell/domain/courses/pools';
import { courseMapOf } from '@stepwell/domain/pathways/courseMap';
import { segmentsLeft } from '@stepwell/domain/pathways/segments';
import type { PathwayCourse } from '@stepwell/domain/progress/reducer';
import { sessionLogPath, type SessionLog } from '@stepwell/domain/progress/sessionLog';
import { pathwayProgressSchema, progressOn } from '@stepwell/domain/progress/state';
import type { Question } from '@stepwell/domain/questions/question';
import { rightResponse, wrongResponse } from '@stepwell/domain/questions/score';

const QUESTIONS_PER_CONCEPT = 4;
const SHARE_RIGHT = 0.8;

async function practiceOn(db: CorePorts['db'], courseId: string, conceptIds: string[]) {
  const banks = await readParts(
    db,
    courseId,
    conceptIds.map((id) => ({ kind: 'bank' as const, id })),
  );
  return banks.flatMap((bank) =>
    bank
      ? questionsIn(bank, { pool: 'practice', key: 'sample', sector: null }).slice(0, QUESTIONS_PER_CONCEPT)
      : [],
  );
}

function answersTo(questions: Question[], seed: string, minutes: number): SessionLog['answers'] {
  const random = seededRandom(seed);
  return questions.map((question, index) => ({
    questionId: question.id,
    conceptId: question.conceptId,
    response: random() < SHARE_RIGHT ? rightResponse(question) : wrongResponse(question),
    seconds: 20,
    hints: 0,
    afterExample: index % 2 === 0,
    atMinute: (minutes * index) / questions.length,
  }));
}

function morningLog({ pathway, outline }: PathwayCourse, localDate: LocalDate, minutes: number) {
  const endedAt = atLocalTime(localDate, '08:30').getTime();
  return {
    v: 1 as const,
    id: randomUUID(),
    userId: pathway.userId,
    pathwayId: pathway.id,
    courseId: outline.id,
    characterId: pathway.characterId,
    startedAt: endedAt - minutes * 60_000,
    endedAt,
    localDate,
    localHour: 8,
    minutes,
    completed: true,
    messages: [],
    pendingSync: true,
  };
}

/** The log of someone taking their next segment one morning, and getting most questions right. */
export async function nextSegmentLog(
  { db }: CorePorts,
  { pathway, outline }: PathwayCourse,
  localDate: LocalDate,
): Promise<SessionLog> {
  const stored = await progressRefs(db, pathway.userId).pathways.doc(pathway.id).get();
  const courseMap = courseMapOf(
    outline,
    pathway,
    progressOn({ pathways: parsedById(pathwayProgressSchema, [stored]) }, pathway.id),
  );
  const [segment] = segmentsLeft(courseMap, pathway.sessionMinutes);
  if (!segment) throw new Error(`${pathway.title} has no lessons left.`);

  const taught = conceptsOf(outline).filter(({ id }) =>
    segment.lessons.some(({ conceptId }) => conceptId === id),
  );
  const met = courseMap.modules
    .flatMap(({ lessons }) => lessons)
    .flatMap(({ state, conceptId }) => (state === 'done' ? conceptId : []));
  const questions = await practiceOn(
    db,
    outline.id,
    taught.map(({ id }) => id),
  );

  return {
    ...morningLog({ pathway, outline }, localDate, segment.estMinutes),
    kind: 'lesson',
    segmentId: segment.id,
    lessonIds: segment.lessons.map(({ id }) => id),
    revisitedConceptIds: [
      ...new Set(taught.flatMap(({ related }) => related.filter((id) => met.includes(id)).slice(0, 2))),
    ],
    answers: answersTo(questions, segment.id, segment.estMinutes),
  };
}

/** Finishes the next segment on each date, through the real reducer. */
export async function study(
  ports: CorePorts,
  caller: Caller,
  pathwayCourse: PathwayCourse,
  dates: LocalDate[],
): Promise<void> {
  for (const date of dates) await sendLog(ports, caller, await nextSegmentLog(ports, pathwayCourse, date));
}

export async function sendLog(ports: CorePorts, caller: Caller, log: SessionLog): Promise<void> {
  await ownRef(ports.db, caller.uid, sessionLogPath(log.id)).create(log);
  await makeSyncProgress(ports).run(caller, { sinceRevision: Number.MAX_SAFE_INTEGER });
}

/** Revises every topic of a quiz, which with a wait earns the next paper of an assigned one. */
export async function reviseFor(
  ports: CorePorts,
  caller: Caller,
  { pathway, outline }: PathwayCourse,
  quizId: string,
) {
  const conceptIds = assessmentsOf(outline).find(({ id }) => id === quizId)?.conceptIds ?? [];
  const questions = await practiceOn(ports.db, outline.id, conceptIds);
  await sendLog(ports, caller, {
    ...morningLog({ pathway, outline }, ukDateOf(ports.now()), 5),
    kind: 'revision',
    segmentId: null,
    lessonIds: [],
    revisitedConceptIds: conceptIds,
    answers: answersTo(questions, quizId, 5),
  });
}
