import { Failure } from '@stepwell/domain/core/failure';
import { sumBy } from '@stepwell/domain/core/numbers';
import type { CourseOutline } from '@stepwell/domain/courses/outline';
import type { PartKey, PartKind, PartOf } from '@stepwell/domain/courses/part';
import type { WritingProgress } from '@stepwell/domain/courses/writing';
import { courseMapOf } from '@stepwell/domain/pathways/courseMap';
import type { Pathway } from '@stepwell/domain/pathways/pathway';
import { NO_PROGRESS, progressOn } from '@stepwell/domain/progress/state';
import type { DocumentSnapshot } from 'firebase-admin/firestore';
import { authorFor, canWrite, type CoursePorts } from './author';
import { slotsOf } from './questionSlots';
import { isUsable, needsWriting, partIn, questionsStoredIn, readOutline, readPartSnapshots } from './store';
import { isOverdue, rankFor, type WritingJob } from './writing/job';
import { orderPart } from './writing/order';
import { describeStop } from './writing/stops';
import { recipeFor } from './writing/writePart';

interface PartsRequest<Kind extends PartKind> {
  courseId: string;
  keys: PartKey<Kind>[];
  /** Nobody is waiting for them yet. */
  ahead?: boolean;
}

interface Delivery<Kind extends PartKind> {
  /** In the order of `keys`, with null for each that is not ready. */
  parts: (PartOf<Kind> | null)[];
  writing?: WritingProgress;
  /** Unfinished sets, with the questions that have passed. */
  soFar?: PartOf<Kind>[];
}

/**
 * Parts exactly as stored, so sealed questions and key points are included. It never waits for the model:
 * whatever is missing is ordered on `uid`'s allowance, and the caller asks again.
 */
export async function requestParts<Kind extends PartKind>(
  ports: CoursePorts,
  uid: string,
  { courseId, keys, ahead = false }: PartsRequest<Kind>,
): Promise<Delivery<Kind>> {
  const snapshots = await readPartSnapshots(ports.db, courseId, keys);
  const parts = snapshots.map((stored) => (isUsable(stored) ? (partIn(stored) as PartOf<Kind>) : null));
  if (!snapshots.some(needsWriting)) return { parts };

  const outline = await readOutline(ports.db, courseId);
  if (outline.builtIn || !keys.every((key) => recipeFor(outline, key)))
    throw new Failure('notFound', 'That is not part of this course.');
  // The questions that are left can be used until a withdrawn one is replaced.
  const isReady = !parts.includes(null);
  if (isReady && !canWrite(ports, outline)) return { parts };
  authorFor(ports, outline);

  const now = ports.now();
  const asked = keys.flatMap((key, place) => (snapshots[place] ? { key, stored: snapshots[place] } : []));
  const orders = asked
    .filter(({ stored }) => needsWriting(stored))
    .map(async ({ key, stored }, place) => {
      const rank = rankFor(now, place, ahead || isUsable(stored));
      const job = await orderPart(ports, { courseId, key, payer: uid, rank });
      return isUsable(stored) ? [] : job;
    });
  const jobs = (await Promise.all(orders)).flat();
  if (isReady) return { parts };
  const soFar = snapshots.flatMap((stored) => (isUsable(stored) ? [] : (partIn(stored) ?? [])));
  return { parts, writing: progressOf(outline, asked, jobs, now), soFar: soFar as PartOf<Kind>[] };
}

/** Parts are asked for in the order in which they are needed, so a lesson's own job speaks for it. */
function progressOf(
  outline: CourseOutline,
  asked: { key: PartKey; stored: DocumentSnapshot }[],
  jobs: WritingJob[],
  now: number,
): WritingProgress {
  const passed = sumBy(asked, ({ stored }) => questionsStoredIn(stored).length);
  const wanted = sumBy(
    asked,
    ({ key, stored }) => (isUsable(stored) ? questionsStoredIn(stored) : slotsOf(outline, key)).length,
  );
  const [job] = jobs;
  const { status = 'queued', stop } = job ?? {};
  return {
    status,
    passed,
    wanted,
    problem: stop ? describeStop(stop, now) : null,
    retryInMs: Math.max(0, (stop?.retryAt ?? now) - now),
    ...(job && isOverdue(job, now) && { overdue: true }),
  };
}

/** Starts on a new pathway's first lesson while its learner is still making their plan. */
export async function orderFirstLesson(ports: CoursePorts, outline: CourseOutline, pathway: Pathway) {
  if (pathway.status !== 'draft' || pathway.courseId !== outline.id || !canWrite(ports, outline)) return;
  const { modules } = courseMapOf(outline, pathway, progressOn(NO_PROGRESS, pathway.id));
  const first = modules.flatMap(({ lessons }) => lessons).find(({ state }) => state === 'toLearn');
  if (!first) return;
  const keys: PartKey[] = [
    { kind: 'lesson', id: first.id },
    { kind: 'bank', id: first.conceptId },
  ];
  await requestParts(ports, pathway.userId, { courseId: outline.id, keys });
}
