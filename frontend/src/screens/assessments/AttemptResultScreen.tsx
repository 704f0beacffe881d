import { ATTEMPTS } from '@stepwell/domain/assessments/attempt';
import { QuizResult } from '../../components/assessments/result/QuizResult';
import { WorkResult } from '../../components/assessments/result/WorkResult';
import { StagedResult } from '../../components/assessments/staged/StagedResult';
import { WaitingScreen } from '../../components/assessments/WaitingScreen';
import { loadingFrom } from '../../utils/loading';
import { useRefreshOnReturn } from '../../hooks/app/useRefreshOnReturn';
import { useAssessment } from '../../hooks/assessments/useAssessment';
import { useOneAttempt } from '../../hooks/assessments/useAttempts';
import type { PropsOf } from '../../navigation/params';

export function AttemptResultScreen({ route }: PropsOf<'AttemptResult'>) {
  const context = useAssessment(route.params);
  const attempt = useOneAttempt(route.params);
  useRefreshOnReturn(ATTEMPTS);
  if (!context.data || !attempt.data)
    return <WaitingScreen title="Result" source={loadingFrom([context, attempt], undefined)} />;
  const { type, form } = context.data.assessment;
  const Work = form === 'staged' ? StagedResult : WorkResult;
  const Result = type === 'quiz' ? QuizResult : Work;
  return <Result context={context.data} attempt={attempt.data} />;
}
