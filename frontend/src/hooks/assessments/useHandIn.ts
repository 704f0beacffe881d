import {
  attemptSchema,
  hasAcceptedFiles,
  newSubmission,
  type Handed,
  type Verdict,
} from '@stepwell/domain/assessments/attempt';
import { attemptEventOf } from '@stepwell/domain/assessments/attemptEvent';
import { localDateOf } from '@stepwell/domain/core/dates';
import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';
import { useGo } from '../../navigation/useGo';
import { EVIDENCE_FOLDER, stepsToSend } from '../../services/assessments/sending';
import { useLearner } from '../app/useLearner';
import { useProfile } from '../profile/useProfile';
import type { AssessmentContext } from './useAssessment';
import { useAttempts } from './useAttempts';

/** `verdict` is the phone's own marking, which shows until the server's arrives. */
type HandIn = Handed & { verdict?: Verdict };

/** Queues an attempt, clears its draft and opens its result. It never waits for the network. */
export function useHandIn(
  { ids, livePathway, assessment }: AssessmentContext,
  clearDraft: () => Promise<void>,
) {
  const { outbox, store } = useLearner();
  const { aiConsent } = useProfile();
  const go = useGo();
  const earlier = useAttempts(ids).data ?? [];
  // A second tap can land before the button has redrawn as busy.
  const begun = useRef(false);

  const { mutate, isPending, isSuccess, error } = useMutation({
    async mutationFn({ verdict, ...handed }: HandIn) {
      const now = new Date();
      const submission = newSubmission(livePathway.pathway, assessment, {
        ...handed,
        submittedAt: now.getTime(),
        localDate: localDateOf(now),
      });
      const accepted = earlier
        .filter(hasAcceptedFiles)
        .flatMap(({ evidence }) => evidence.map(({ id }) => id));
      const onDevice = (await store.list(EVIDENCE_FOLDER)).map(({ name }) => name);
      await outbox.add({
        label: assessment.title,
        steps: stepsToSend(
          submission,
          onDevice.filter((id) => !accepted.includes(id)),
          aiConsent,
        ),
        event:
          verdict &&
          attemptEventOf(attemptSchema.parse({ ...submission, ...verdict }), livePathway.outline, assessment),
        earns: true,
      });
      go.instead('AttemptResult', { ...ids, attemptId: handed.id });
      await clearDraft();
    },
    onError: () => (begun.current = false),
  });

  function handIn(work: HandIn) {
    if (!begun.current) mutate(work);
    begun.current = true;
  }
  return { handIn, busy: isPending || isSuccess, error };
}
