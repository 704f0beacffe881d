import { applyEvent } from '@stepwell/domain/progress/reducer';
import { sessionEventOf, type LogContext } from '@stepwell/domain/progress/sessionEvent';
import { sessionLogPath, sessionLogSchema, type SessionLog } from '@stepwell/domain/progress/sessionLog';
import { useCallback } from 'react';
import { useLearner } from '../app/useLearner';

const LABELS: Record<SessionLog['kind'], string> = {
  lesson: 'Session',
  revision: 'Revision',
  placement: 'Skills check',
};

/** Queues a finished session, and returns what it earned without waiting for the network. */
export function useRecordSession() {
  const { outbox, progress } = useLearner();
  return useCallback(
    async (log: SessionLog, context: LogContext) => {
      const event = sessionEventOf(log, context);
      const before = progress.get();
      await outbox.add({
        label: `${LABELS[log.kind]}: ${context.outline.title}`,
        steps: [{ type: 'create', path: sessionLogPath(log.id), data: sessionLogSchema.parse(log) }],
        event,
      });
      return { event, before, after: applyEvent(before, event) };
    },
    [outbox, progress],
  );
}
