import { QuizIntro } from '../../components/assessments/intro/QuizIntro';
import { WorkIntro } from '../../components/assessments/intro/WorkIntro';
import { WaitingScreen } from '../../components/assessments/WaitingScreen';
import { useAssessment } from '../../hooks/assessments/useAssessment';
import type { PropsOf } from '../../navigation/params';

export function AssessmentScreen({ route }: PropsOf<'Assessment'>) {
  const context = useAssessment(route.params);
  if (!context.data) return <WaitingScreen source={context} />;
  const Intro = context.data.assessment.type === 'quiz' ? QuizIntro : WorkIntro;
  return <Intro context={context.data} />;
}
