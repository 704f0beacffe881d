import { QuizRunner } from '../../components/assessments/quiz/QuizRunner';
import { StagedRunner } from '../../components/assessments/staged/StagedRunner';
import { WaitingScreen } from '../../components/assessments/WaitingScreen';
import { WorkRunner } from '../../components/assessments/work/WorkRunner';
import { EmptyState } from '../../components/kit/EmptyState';
import { Screen } from '../../components/shell/Screen';
import { useAssessment, type AssessmentContext } from '../../hooks/assessments/useAssessment';
import { useBrief, useWrittenBrief } from '../../hooks/assessments/useBrief';
import { useAttempts } from '../../hooks/assessments/useAttempts';
import { useQuizDraft, useStagedDraft, useWorkDraft } from '../../hooks/assessments/useDrafts';
import type { PropsOf } from '../../navigation/params';
import { useGo } from '../../navigation/useGo';

function QuizAttempt({ context }: { context: AssessmentContext }) {
  const go = useGo();
  const { draft } = useQuizDraft(context.ids);
  if (draft === undefined) return <WaitingScreen />;
  if (draft) return <QuizRunner key={draft.id} context={context} draft={draft} />;
  return (
    <Screen title="Quiz" instruction="Press Open the quiz." back>
      <EmptyState
        icon="help-circle"
        title="No attempt is open"
        message="Open the quiz to start one, or to see your results."
        action={{ label: 'Open the quiz', onPress: () => go.backTo('Assessment', context.ids) }}
      />
    </Screen>
  );
}

function WorkAttempt({ context }: { context: AssessmentContext }) {
  const brief = useWrittenBrief(context);
  const attempts = useAttempts(context.ids).data;
  const { draft } = useWorkDraft(context.ids);
  if (!brief.data || !attempts || draft === undefined) return <WaitingScreen source={brief} />;
  return <WorkRunner context={context} brief={brief.data} saved={draft} attempts={attempts} />;
}

function StagedAttempt({ context }: { context: AssessmentContext }) {
  const brief = useBrief(context);
  const attempts = useAttempts(context.ids).data;
  const { draft } = useStagedDraft(context.ids);
  if (brief.data?.type !== 'staged' || !attempts || draft === undefined)
    return <WaitingScreen source={brief} />;
  return <StagedRunner context={context} brief={brief.data} />;
}

export function AttemptScreen({ route }: PropsOf<'Attempt'>) {
  const context = useAssessment(route.params);
  if (!context.data) return <WaitingScreen source={context} />;
  const { type, form } = context.data.assessment;
  const Work = form === 'staged' ? StagedAttempt : WorkAttempt;
  const Attempt = type === 'quiz' ? QuizAttempt : Work;
  return <Attempt context={context.data} />;
}
