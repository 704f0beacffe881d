import { ownRef } from '@stepwell/backend/core/documents';
import type { Caller } from '@stepwell/backend/core/endpoint';
import { makeSyncProgress } from '@stepwell/backend/progress/syncProgress';
import type { HelpKind } from '@stepwell/domain/adaptation/helpKind';
import { sessionLogPath } from '@stepwell/domain/progress/sessionLog';
import { drawQuestions } from '@stepwell/domain/templates/draw';
import { startPathway } from '../../../dev/seed/pathways';
import { nextSegmentLog } from '../../../dev/seed/study';
import { daysFromToday, ports } from './fixtures';
import { questionsIn } from './session';

export const RATIO = 'functional-maths-ratio';

/** Yesterday, the learner made the same mistake with ratios before each of these kinds of help. */
export async function getStuckOnRatio(caller: Caller, kinds: HelpKind[]) {
  const begun = await startPathway(ports, caller, 'functional-maths');
  const log = await nextSegmentLog(ports, begun, daysFromToday(-1));
  const template = questionsIn('functional-maths').find(({ id }) => id === `${RATIO}-mix`);
  const answers = drawQuestions(template, { pool: 'practice', key: 'stuck', sector: null }, kinds.length).map(
    (question, place) => ({
      questionId: question.id,
      conceptId: RATIO,
      response: [String(question.mistakes.find(({ misconception }) => misconception).value)],
      helpGiven: kinds[place],
      seconds: 20,
      hints: 0,
      afterExample: false,
      atMinute: place,
    }),
  );
  await ownRef(ports.db, caller.uid, sessionLogPath(log.id)).create({ ...log, answers });
  await makeSyncProgress(ports).run(caller, { sinceRevision: 0 });
  return begun;
}
