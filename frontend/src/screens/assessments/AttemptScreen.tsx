import { QuizRunner } from '../../components/assessments/quiz/QuizRunner';
import { WaitingScreen } from '../../components/assessments/WaitingScreen';
import { WorkRunner } from '../../components/assessments/work/WorkRunner';
import { EmptyState } from '../../components/kit/EmptyState';
import { Screen } from '../../components/kit/Screen';
import { useAssessment, type Setting } from '../../hooks/assessments/useAssessment';
import { useBrief } from '../../hooks/assessments/useBrief';
import { useAttempts } from '../../hooks/assessments/useAttempts';
import { useQuizDraft, useWorkDraft } from '../../hooks/assessments/useDrafts';
import type { RouteProps } from '../../navigation/routes';
import { useGo } from '../../navigation/useGo';

function QuizAttempt({ setting }: { setting: Setting }) {
  const go = useGo();
  const { draft } = useQuizDraft(setting.ids);
  if (draft === undefined) return <WaitingScreen />;
  if (draft) return <QuizRunner key={draft.id} setting={setting} draft={draft} />;
  return (
    <Screen title="Quiz" instruction="Press Open the quiz." back>
      <EmptyState
        icon="help-circle"
        title="No attempt is open"
        message="Open the quiz to start one, or to see your results."
        action={{ label: 'Open the quiz', onPress: () => go.backTo('Assessment', setting.ids) }}
      />
    </Screen>
  );
}

function WorkAttempt({ setting }: { setting: Setting }) {
  const brief = useBrief(setting);
  const attempts = useAttempts(setting.ids).data;
  const { draft } = useWorkDraft(setting.ids);
  if (!brief.data || !attempts || draft === undefined) return <WaitingScreen source={brief} />;
  return <WorkRunner setting={setting} brief={brief.data} saved={draft} attempts={attempts} />;
}

export function AttemptScreen({ route }: RouteProps<'Attempt'>) {
  const setting = useAssessment(route.params);
  if (!setting.data) return <WaitingScreen source={setting} />;
  const Attempt = setting.data.assessment.type === 'quiz' ? QuizAttempt : WorkAttempt;
  return <Attempt setting={setting.data} />;
}
