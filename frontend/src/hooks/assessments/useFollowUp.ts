import { attemptPath, type Attempt } from '@stepwell/domain/assessments/attempt';
import { attemptEventOf } from '@stepwell/domain/assessments/attemptEvent';
import { markScenario } from '@stepwell/domain/assessments/callables';
import { afterSelfMark } from '@stepwell/domain/assessments/wayForward';
import { useMutation } from '@tanstack/react-query';
import { callStep } from '../../services/outbox/item';
import { useLearner } from '../app/useLearner';
import { isAssigned, type AssessmentContext } from './useAssessment';

type Addition = Pick<Attempt, 'dispute'> | Pick<Attempt, 'selfMark'>;

/** Adds a dispute or the learner's own marking to an attempt, and asks the server to take it up. */
export function useFollowUp(context: AssessmentContext, attempt: Attempt) {
  const { outbox } = useLearner();
  const { livePathway, assessment } = context;
  return useMutation({
    mutationFn(data: Addition) {
      const after = afterSelfMark({ ...attempt, ...data }, isAssigned(context), assessment.passMark);
      return outbox.add({
        label: 'dispute' in data ? 'Your query about a mark' : 'Your own marking',
        steps: [
          { type: 'merge', path: attemptPath(attempt.id), data },
          callStep(markScenario, { attemptId: attempt.id }),
        ],
        event:
          after.mark?.kind === 'self' ? attemptEventOf(after, livePathway.outline, assessment) : undefined,
        earns: true,
      });
    },
  });
}
