import { weightsPath } from '@stepwell/domain/adaptation/predictor';
import { refitCourses } from '@stepwell/domain/adaptation/refit';
import { formatVersion } from '@stepwell/domain/core/fields';
import { UK_TIME_ZONE } from '@stepwell/domain/core/ukTime';
import { FieldPath, type Firestore } from 'firebase-admin/firestore';
import { onSchedule } from 'firebase-functions/scheduler';
import { z } from 'zod';
import { parsed } from '../core/documents';
import type { CorePorts } from '../core/endpoint';
import type { Deployment } from '../core/serve';
import { makeHistoryReader } from './histories';

const LEARNERS_A_RUN = 500;

/** Each run carries on through the accounts from where the last one stopped. */
const CURSOR_PATH = 'jobs/refitPredictor';
export const cursorSchema = z.object({ v: formatVersion(1), lastUid: z.string() });

/** The weekly job that refits the predictor, and each question's difficulty, from real answers. */
export function makeRefitPredictor({ db }: Pick<CorePorts, 'db'>, { region }: Pick<Deployment, 'region'>) {
  const when = { schedule: 'every sunday 03:00', timeZone: UK_TIME_ZONE };
  return onSchedule({ ...when, region, memory: '1GiB', timeoutSeconds: 540 }, async () => {
    const uids = await nextLearners(db);
    const histories = await Promise.all(uids.map(makeHistoryReader(db)));
    const courses = [...refitCourses(histories)];
    await Promise.all(courses.map(([courseId, weights]) => db.doc(weightsPath(courseId)).set(weights)));
    const lastUid = uids.at(-1);
    if (lastUid) await db.doc(CURSOR_PATH).set({ v: 1, lastUid });
  });
}

async function nextLearners(db: Firestore): Promise<string[]> {
  const cursor = parsed(cursorSchema, await db.doc(CURSOR_PATH).get());
  const fromStart = db.collection('users').select().orderBy(FieldPath.documentId()).limit(LEARNERS_A_RUN);
  const queries = cursor ? [fromStart.startAfter(cursor.lastUid), fromStart] : [fromStart];
  const pages = await Promise.all(queries.map((query) => query.get()));
  return [...new Set(pages.flatMap(({ docs }) => docs.map(({ id }) => id)))].slice(0, LEARNERS_A_RUN);
}
