import { ATTEMPTS } from '@stepwell/domain/assessments/attempt';
import { shortened } from '@stepwell/domain/core/wording';
import type { AssessmentOutline } from '@stepwell/domain/courses/outline';
import { useRefreshOnReturn } from '../../../hooks/app/useRefreshOnReturn';
import { useAttempts } from '../../../hooks/assessments/useAttempts';
import { useGo } from '../../../navigation/useGo';
import { Notice } from '../../kit/Notice';

const LONGEST_COMMENT = 140;

/** Shows from when work is returned until it is handed in again. */
export function ReturnedWork({
  pathwayId,
  assessment,
}: {
  pathwayId: string;
  assessment: AssessmentOutline;
}) {
  const go = useGo();
  const key = { pathwayId, assessmentId: assessment.id };
  const [latest] = useAttempts(key).data ?? [];
  useRefreshOnReturn(ATTEMPTS);
  if (latest?.decision?.approved !== false) return null;
  const { comment } = latest.decision;
  return (
    <Notice
      kind="warning"
      icon="return-down-back"
      title="Your work was returned"
      message={comment ? `${assessment.title}: “${shortened(comment, LONGEST_COMMENT)}”` : assessment.title}
      action={{
        label: 'See what to change',
        onPress: () => go.to('AttemptResult', { ...key, attemptId: latest.id }),
      }}
    />
  );
}
