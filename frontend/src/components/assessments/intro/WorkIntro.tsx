import type { Brief } from '@stepwell/domain/assessments/brief';
import { totalOf } from '@stepwell/domain/assessments/score';
import type { AssessmentOutline } from '@stepwell/domain/courses/outline';
import { isAssigned, isForTeam, type AssessmentContext } from '../../../hooks/assessments/useAssessment';
import { useBrief } from '../../../hooks/assessments/useBrief';
import { useAttempts } from '../../../hooks/assessments/useAttempts';
import { useAnyDraft } from '../../../hooks/assessments/useDrafts';
import { useGo } from '../../../navigation/useGo';
import { Bullets } from '../../kit/Bullets';
import { Button } from '../../kit/Button';
import { Card } from '../../kit/Card';
import { Loadable } from '../../kit/Loadable';
import { Section } from '../../kit/Section';
import { improveLabel } from '../attemptWords';
import { Rubric, spellingRule, spokenRubric } from '../Rubric';
import { IntroScreen } from './IntroScreen';

function summaryOf(context: AssessmentContext): string {
  const { type, form } = context.assessment;
  if (form === 'staged') {
    const signOff = isForTeam(context)
      ? ' Your manager or an assessor then sees your choices, and signs it off.'
      : '';
    return `Make one decision at a time. Each choice changes what happens next.${signOff}`;
  }
  if (form === 'writing')
    return 'Plan a longer answer, then type it or say it. Afterwards you see a good example, and can redraft yours.';
  if (type === 'scenario')
    return 'Read a short situation, then say what you would do. You can type or speak your answer.';
  const task =
    type === 'portfolio'
      ? 'Make or plan something that shows your skills. Add photos, a PDF or notes, then say how it went.'
      : 'Follow a checklist. Add evidence as you go, then say how it went.';
  const outcome = isAssigned(context)
    ? 'Your manager or an assessor sees all of it, and signs it off.'
    : 'Only your reflection is marked, so the result reads “self-recorded”.';
  return `${task} ${outcome}`;
}

const STAGE_RULES = [
  'A good choice earns 2 marks, and a partly right one earns 1.',
  'You cannot pass with an unsafe choice.',
  'You can try again. Only your first go can show a skill.',
];

function sizeOf(brief: Brief) {
  const { minutes } = brief;
  return brief.type === 'staged'
    ? { minutes, count: brief.stages.length, of: 'Possible stages' }
    : { minutes, count: totalOf(brief.rubric, 'marks'), of: 'Marks' };
}

function startLabel({ type, form }: AssessmentOutline, triedBefore: boolean): string {
  if (!triedBefore) return form === 'writing' ? 'Start my answer' : `Start ${type}`;
  return form === 'staged' ? 'Try again' : improveLabel(form);
}

export function WorkIntro({ context }: { context: AssessmentContext }) {
  const { ids, assessment } = context;
  const go = useGo();
  const source = useBrief(context);
  const brief = source.data;
  const begun = !!useAnyDraft(ids, assessment);
  const triedBefore = !!useAttempts(ids).data?.length;
  return (
    <IntroScreen
      context={context}
      summary={summaryOf(context)}
      size={brief && sizeOf(brief)}
      marking={brief && (brief.type === 'staged' ? STAGE_RULES : spokenRubric(brief.rubric))}
      footer={
        <Button
          icon="play"
          label={begun ? 'Carry on' : startLabel(assessment, triedBefore)}
          disabled={!brief}
          onPress={() => go.to('Attempt', ids)}
        />
      }
    >
      <Loadable source={source} skeleton={[96, 220]}>
        {(loaded) =>
          loaded.type === 'staged' ? (
            <Section title="How it is marked">
              <Card>
                <Bullets items={STAGE_RULES} icon="checkmark" tone="pink" />
              </Card>
            </Section>
          ) : (
            <Section title="How it is marked" detail={spellingRule(loaded.rubric)}>
              <Rubric rubric={loaded.rubric} />
            </Section>
          )
        }
      </Loadable>
    </IntroScreen>
  );
}
