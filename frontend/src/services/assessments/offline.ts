import { getQuiz, quizBankSchema, type QuizBank } from '@stepwell/domain/assessments/callables';
import type { ModuleOutline } from '@stepwell/domain/courses/outline';
import type { Pathway } from '@stepwell/domain/pathways/pathway';
import { QUESTION_TYPES } from '@stepwell/domain/questions/kinds';
import { DOWNLOADS_FOLDER } from '../downloads/downloads';
import type { Learner } from '../account/openLearner';
import { readSaved } from '../readSaved';

type Device = Pick<Learner, 'store' | 'server' | 'downloads'>;

export function quizFileName({ courseId, assignment }: Pathway, assessmentId: string): string {
  return `${courseId}.${assignment ? 'sealedQuiz' : 'quiz'}.${assessmentId}`;
}

export async function savedQuiz(
  { store }: Device,
  pathway: Pathway,
  assessmentId: string,
): Promise<QuizBank | null> {
  const saved = await readSaved(store, DOWNLOADS_FOLDER, quizFileName(pathway, assessmentId));
  return quizBankSchema.safeParse(saved).data ?? null;
}

export async function downloadQuiz(
  { store, server, downloads }: Device,
  pathway: Pathway,
  assessmentId: string,
): Promise<QuizBank> {
  const bank = await server.call(getQuiz, { pathwayId: pathway.id, assessmentId, types: QUESTION_TYPES });
  await store.write(DOWNLOADS_FOLDER, quizFileName(pathway, assessmentId), JSON.stringify(bank));
  await downloads.relist();
  return bank;
}

/** Fetches whatever a module's assessments still need to open with no network. */
export async function downloadAssessments(
  device: Device,
  pathway: Pathway,
  { assessments }: Pick<ModuleOutline, 'assessments'>,
): Promise<void> {
  for (const { id, type } of assessments) {
    if (type !== 'quiz') await device.downloads.parts(pathway.courseId, [{ kind: 'brief', id }]);
    else if (!(await savedQuiz(device, pathway, id))) await downloadQuiz(device, pathway, id);
  }
}
