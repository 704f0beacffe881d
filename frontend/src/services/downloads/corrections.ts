import { assessmentsOf } from '@stepwell/domain/courses/outline';
import type { LivePathway } from '@stepwell/domain/pathways/livePathway';
import type { Pathway } from '@stepwell/domain/pathways/pathway';
import type { Learner } from '../account/openLearner';
import { downloadQuiz, quizFileName } from '../assessments/offline';

/** For each pathway, the content stamp that its downloads are known to have. */
const FOLDER = 'corrections';

type Device = Pick<Learner, 'store' | 'server' | 'downloads'>;
type OnCourse = Pick<LivePathway, 'pathway' | 'outline'>;

const downloadedQuizzes = ({ downloads }: Device, { pathway, outline }: OnCourse) =>
  assessmentsOf(outline).filter(({ id }) => downloads.sizes.get().has(quizFileName(pathway, id)));

/** Fetches a pathway's downloads again once its course is corrected, so that they are right before they are opened. */
export async function correctDownloads(device: Device, onCourse: OnCourse): Promise<void> {
  const { pathway, outline } = onCourse;
  if (!outline.contentStamp || (await device.store.read(FOLDER, pathway.id)) === outline.contentStamp) return;
  const quizzes = downloadedQuizzes(device, onCourse);
  await device.downloads.refresh(outline.id);
  for (const { id } of quizzes) await downloadQuiz(device, pathway, id);
  await device.store.write(FOLDER, pathway.id, outline.contentStamp);
}

/** A quiz covers its module's concepts, so unlike a lesson it belongs to one version of the course. */
export async function moveQuizzes(device: Device, before: OnCourse, moved: Pathway): Promise<void> {
  if (moved.courseId === before.pathway.courseId) return;
  for (const { id } of downloadedQuizzes(device, before)) {
    await downloadQuiz(device, moved, id);
    await device.downloads.remove([quizFileName(before.pathway, id)]);
  }
}
