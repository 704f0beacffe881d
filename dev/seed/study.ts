import { randomUUID } from 'node:crypto';
import { ownRef, parsedById } from '@stepwell/backend/core/documents';
import type { Caller, CorePorts } from '@stepwell/backend/core/endpoint';
import { readParts } from '@stepwell/backend/courses/store';
import { progressRefs } from '@stepwell/backend/progress/records';
import { makeSyncProgress } from '@stepwell/backend/progress/syncProgress';
import { atLocalTime, type LocalDate } from '@stepwell/domain/core/dates';
import { seededRandom } from '@stepwell/domain/core/random';
import { conceptsOf } from '@stepwell/domain/courses/outline';
import { courseMapOf } from '@stepwell/domain/pathways/courseMap';
import { segmentsLeft } from '@stepwell/domain/pathways/segments';
import type { PathwayCourse } from '@stepwell/domain/progress/reducer';
import { sessionLogPath, type SessionLog } from '@stepwell/domain/progress/sessionLog';
import { pathwayProgressSchema, progressOn } from '@stepwell/domain/progress/state';
import { rightResponse } from '@stepwell/domain/questions/score';

const QUESTIONS_PER_CONCEPT = 4;
const SHARE_RIGHT = 0.8;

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
  const banks = await readParts(
    db,
    outline.id,
    taught.map(({ id }) => ({ kind: 'bank' as const, id })),
  );
  const questions = banks.flatMap((bank) => bank?.questions.slice(0, QUESTIONS_PER_CONCEPT) ?? []);
  const random = seededRandom(segment.id);
  const endedAt = atLocalTime(localDate, '08:30').getTime();

  return {
    v: 1,
    id: randomUUID(),
    userId: pathway.userId,
    kind: 'lesson',
    pathwayId: pathway.id,
    courseId: outline.id,
    segmentId: segment.id,
    characterId: pathway.characterId,
    startedAt: endedAt - segment.estMinutes * 60_000,
    endedAt,
    localDate,
    localHour: 8,
    minutes: segment.estMinutes,
    completed: true,
    lessonIds: segment.lessons.map(({ id }) => id),
    revisitedConceptIds: [
      ...new Set(taught.flatMap(({ related }) => related.filter((id) => met.includes(id)).slice(0, 2))),
    ],
    answers: questions.map((question, index) => ({
      questionId: question.id,
      conceptId: question.conceptId,
      response: random() < SHARE_RIGHT ? rightResponse(question) : [],
      seconds: 20,
      hints: 0,
      afterExample: index % 2 === 0,
      atMinute: (segment.estMinutes * index) / questions.length,
    })),
    messages: [],
    pendingSync: true,
  };
}

/** Finishes the next segment on each date, through the real reducer. */
export async function study(
  ports: CorePorts,
  caller: Caller,
  pathwayCourse: PathwayCourse,
  dates: LocalDate[],
): Promise<void> {
  for (const date of dates) {
    const log = await nextSegmentLog(ports, pathwayCourse, date);
    await ownRef(ports.db, caller.uid, sessionLogPath(log.id)).create(log);
    await makeSyncProgress(ports).run(caller, { sinceRevision: Number.MAX_SAFE_INTEGER });
  }
}
