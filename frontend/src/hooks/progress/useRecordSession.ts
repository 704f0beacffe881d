import { applyEvent } from '@stepwell/domain/progress/reducer';
import { sessionEventOf, type LogContext } from '@stepwell/domain/progress/sessionEvent';
import { sessionLogPath, sessionLogSchema, type SessionLog } from '@stepwell/domain/progress/sessionLog';
import { progressOn } from '@stepwell/domain/progress/state';
import { useCallback } from 'react';
import { useLearner } from '../app/useLearner';
import { useOpenPathways } from '../pathways/usePathways';

const LABELS: Record<SessionLog['kind'], string> = {
  lesson: 'Session',
  revision: 'Revision',
  placement: 'Skills check',
  selfStudy: 'Study',
  cards: 'Revision cards',
  mock: 'Mock paper',
};

/** Queues a session's log, and returns what it earned without waiting for the network. */
export function useRecordSession() {
  const { outbox, progress } = useLearner();
  const open = useOpenPathways().data;
  return useCallback(
    async (finished: SessionLog, context: LogContext) => {
      const before = progress.get();
      const { lessonsDone } = progressOn(before, finished.pathwayId ?? '');
      const retaken = finished.lessonIds.some((id) => lessonsDone.includes(id));
      const log = { ...finished, ...(retaken && { retaken }) };
      const event = sessionEventOf(log, {
        ...context,
        checks: before.summary.checks,
        activePathways: open?.filter(({ status }) => status === 'active'),
      });
      await outbox.add({
        label: `${LABELS[log.kind]}: ${context.outline.title}`,
        steps: [{ type: 'create', path: sessionLogPath(log.id), data: sessionLogSchema.parse(log) }],
        event,
      });
      return { event, before, after: applyEvent(before, event) };
    },
    [outbox, progress, open],
  );
}
