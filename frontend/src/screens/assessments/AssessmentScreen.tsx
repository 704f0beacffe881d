import { QuizIntro } from '../../components/assessments/intro/QuizIntro';
import { WorkIntro } from '../../components/assessments/intro/WorkIntro';
import { WaitingScreen } from '../../components/assessments/WaitingScreen';
import { useAssessment } from '../../hooks/assessments/useAssessment';
import type { RouteProps } from '../../navigation/routes';

export function AssessmentScreen({ route }: RouteProps<'Assessment'>) {
  const setting = useAssessment(route.params);
  if (!setting.data) return <WaitingScreen source={setting} />;
  const Intro = setting.data.assessment.type === 'quiz' ? QuizIntro : WorkIntro;
  return <Intro setting={setting.data} />;
}
