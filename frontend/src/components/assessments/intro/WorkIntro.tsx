import { totalOf } from '@stepwell/domain/assessments/score';
import type { AssessmentContext } from '../../../hooks/assessments/useAssessment';
import { useBrief } from '../../../hooks/assessments/useBrief';
import { useAttempts } from '../../../hooks/assessments/useAttempts';
import { useWorkDraft } from '../../../hooks/assessments/useDrafts';
import { useGo } from '../../../navigation/useGo';
import { Button } from '../../kit/Button';
import { Loadable } from '../../kit/Loadable';
import { Section } from '../../kit/Section';
import { Rubric } from '../Rubric';
import { IntroScreen } from './IntroScreen';

function summaryOf({ livePathway, assessment: { type } }: AssessmentContext): string {
  if (type === 'scenario')
    return 'Read a short situation, then say what you would do. You can type or speak your answer.';
  const task =
    type === 'portfolio'
      ? 'Make or plan something that shows your skills. Add photos, a PDF or notes, then say how it went.'
      : 'Follow a checklist. Add evidence as you go, then say how it went.';
  const outcome = livePathway.pathway.assignment
    ? 'Your manager sees all of it, and signs it off.'
    : 'Only your reflection is marked, so the result reads “self-recorded”.';
  return `${task} ${outcome}`;
}

export function WorkIntro({ context }: { context: AssessmentContext }) {
  const { ids, assessment } = context;
  const go = useGo();
  const brief = useBrief(context);
  const { draft } = useWorkDraft(ids);
  const fresh = useAttempts(ids).data?.length ? 'Improve and resubmit' : `Start ${assessment.type}`;
  return (
    <IntroScreen
      context={context}
      summary={summaryOf(context)}
      size={
        brief.data && { count: totalOf(brief.data.rubric, 'marks'), of: 'Marks', minutes: brief.data.minutes }
      }
      footer={
        <Button
          icon="play"
          label={draft ? 'Carry on' : fresh}
          disabled={!brief.data}
          onPress={() => go.to('Attempt', ids)}
        />
      }
    >
      <Loadable source={brief} skeleton={[96, 220]}>
        {({ rubric }) => (
          <Section title="How it is marked" detail="Spelling and grammar never cost a mark.">
            <Rubric rubric={rubric} />
          </Section>
        )}
      </Loadable>
    </IntroScreen>
  );
}
