import { getQuiz, quizBankSchema, type QuizBank } from '@stepwell/domain/assessments/callables';
import type { OutputOf } from '@stepwell/domain/core/callable';
import type { Pathway } from '@stepwell/domain/pathways/pathway';
import { QUESTION_TYPES } from '@stepwell/domain/questions/kinds';
import { DOWNLOADS_FOLDER } from '../downloads/downloads';
import type { Wait } from '../downloads/writing';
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
  wait: Wait = {},
): Promise<QuizBank> {
  const wanted = { pathwayId: pathway.id, assessmentId, types: QUESTION_TYPES, ahead: wait.ahead };
  const bank = await downloads.untilWritten<OutputOf<typeof getQuiz>>(
    () => server.call(getQuiz, wanted),
    wait,
  );
  await store.write(DOWNLOADS_FOLDER, quizFileName(pathway, assessmentId), JSON.stringify(bank));
  await downloads.relist();
  return bank;
}
