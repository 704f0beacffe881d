import { ATTEMPTS } from '@stepwell/domain/assessments/attempt';
import { QuizResult } from '../../components/assessments/result/QuizResult';
import { WorkResult } from '../../components/assessments/result/WorkResult';
import { WaitingScreen } from '../../components/assessments/WaitingScreen';
import { loadingFrom } from '../../hooks/app/loading';
import { useRefreshOnReturn } from '../../hooks/app/useRefreshOnReturn';
import { useAssessment } from '../../hooks/assessments/useAssessment';
import { useOneAttempt } from '../../hooks/assessments/useAttempts';
import type { RouteProps } from '../../navigation/routes';

export function AttemptResultScreen({ route }: RouteProps<'AttemptResult'>) {
  const setting = useAssessment(route.params);
  const attempt = useOneAttempt(route.params);
  useRefreshOnReturn(ATTEMPTS);
  if (!setting.data || !attempt.data)
    return <WaitingScreen title="Result" source={loadingFrom([setting, attempt], undefined)} />;
  const Result = setting.data.assessment.type === 'quiz' ? QuizResult : WorkResult;
  return <Result setting={setting.data} attempt={attempt.data} />;
}
