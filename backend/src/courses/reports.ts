import { DAY_MS } from '@stepwell/domain/core/dates';
import { Failure } from '@stepwell/domain/core/failure';
import { formatVersion, instantSchema } from '@stepwell/domain/core/fields';
import {
  guideReportSchema,
  mistakeReportSchema,
  quoteReportSchema,
  reportMistake,
  topicReportSchema,
} from '@stepwell/domain/courses/callables';
import type { Firestore } from 'firebase-admin/firestore';
import { findCareers } from '../catalogue/careers';
import { readCurrentEdition } from '../catalogue/edition';
import { readSkillNotes } from '../catalogue/reader';
import { inAccountTransaction, userRef } from '../core/documents';
import { endpoint, type CorePorts } from '../core/endpoint';
import { recipeFor } from './writing/writePart';
import { readOutline } from './store';

export const MOST_REPORTS_A_DAY = 30;

/** Under `users/{uid}`, so that deleting an account removes its reports too. */
const REPORTS = 'mistakeReports';

const stored = { v: formatVersion(1), createdAt: instantSchema };
export const storedReportSchema = mistakeReportSchema
  .extend(stored)
  .or(guideReportSchema.extend(stored))
  .or(topicReportSchema.extend(stored))
  .or(quoteReportSchema.extend(stored));

export const makeReportMistake = ({ db, now }: CorePorts) =>
  endpoint(reportMistake, async ({ uid }, report) => {
    if ('guideId' in report) {
      const careers = await findCareers(db, await readCurrentEdition(db));
      if (!careers?.guides.some(({ id }) => id === report.guideId))
        throw new Failure('notFound', 'There is no guide to that job, so it cannot be reported.');
    } else if ('topicId' in report) {
      if ((await readSkillNotes(db, [report.topicId])).length === 0)
        throw new Failure('notFound', 'That topic is not in the catalogue, so it cannot be reported.');
    } else if ('about' in report) {
      await readOutline(db, report.courseId);
    } else if (!recipeFor(await readOutline(db, report.courseId), report.part)) {
      throw new Failure('notFound', 'That is not part of this course, so it cannot be reported.');
    }
    const reports = userRef(db, uid).collection(REPORTS);
    await inAccountTransaction(db, uid, async (transaction) => {
      if ((await transaction.get(reports.doc(report.id))).exists) return;
      const recent = await transaction.get(reports.where('createdAt', '>', now() - DAY_MS).count());
      if (recent.data().count >= MOST_REPORTS_A_DAY) {
        throw new Failure(
          'limit',
          `You have sent ${MOST_REPORTS_A_DAY} reports in a day. Please send this one tomorrow.`,
        );
      }
      transaction.create(reports.doc(report.id), { v: 1, ...report, createdAt: now() });
    });
    return {};
  });

/** Every learner's reports. One is deleted when it has been dealt with, so all of these are open. */
export async function readOpenReports(db: Firestore) {
  const { docs } = await db.collectionGroup(REPORTS).get();
  return docs.map((snapshot) => ({ ...storedReportSchema.parse(snapshot.data()), ref: snapshot.ref }));
}
