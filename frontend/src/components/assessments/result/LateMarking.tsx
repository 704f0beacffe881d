import { useLateMarking } from '../../../hooks/assessments/useMarkingWait';
import { useAiQuestion } from '../../ai/AiQuestion';
import { Button } from '../../kit/Button';
import { ErrorNotice } from '../../kit/Notice';

/** For work that reached the server before its owner had allowed the AI, such as work that was queued offline. */
export function LateMarking({ attemptId }: { attemptId: string }) {
  const { consent, hasModel, ask, sheet } = useAiQuestion();
  const { mutate, isPending, error } = useLateMarking(attemptId);
  if (!hasModel || consent === false) return null;
  return (
    <>
      <Button
        kind="secondary"
        icon="sparkles"
        label="Ask the AI to mark it"
        busy={isPending}
        onPress={() => (consent ? mutate() : ask((allowed) => allowed && mutate()))}
      />
      <ErrorNotice error={error} />
      {sheet}
    </>
  );
}
