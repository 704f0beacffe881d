import type { TeachingPlan } from '@stepwell/domain/adaptation/teachingPlan';
import { countOf } from '@stepwell/domain/core/wording';
import type { LivePathway } from '@stepwell/domain/pathways/livePathway';
import { feedbackFor } from '@stepwell/domain/questions/feedback';
import { starsOf } from '@stepwell/domain/session/position';
import type { Step, StepOf } from '@stepwell/domain/session/state';
import { milestoneWords, offerWords, PROMPTS } from '@stepwell/domain/session/wording';
import { memo } from 'react';
import type { LiveSession } from '../../hooks/session/useSession';
import { HELP_LOOKS } from '../adaptation/helpWords';
import { DiagramView } from '../diagrams/DiagramView';
import { IconTile } from '../kit/IconTile';
import { Stack } from '../kit/Layout';
import { Markdown } from '../markdown/Markdown';
import { TutorPortrait } from '../tutors/TutorPortrait';
import { Agenda } from './Agenda';
import { BlockView } from './BlockView';
import { Burst } from './Burst';
import { InView } from './Feed';
import { Moment } from './Moment';
import { QuestionStep } from './QuestionStep';
import { Callout, Point, StepCard, type StepLook } from './StepCard';

const ASIDE_LOOKS: Record<StepOf<'aside'>['why'], StepLook> = {
  lastLesson: { label: 'Last lesson', icon: 'arrow-undo', hue: 'pink' },
  ...HELP_LOOKS,
  keyPoints: { label: 'Key points', icon: 'bookmark', hue: 'good' },
};

/** A step with nothing left to do in it. It is memoised, because a long lesson keeps many on screen. */
export const StillStep = memo(function StillStep({ step, plan }: { step: Step; plan: TeachingPlan }) {
  switch (step.kind) {
    case 'block':
      return <BlockView step={step} plan={plan} />;
    case 'question': {
      const { answer, explanation } = feedbackFor(step.question, step.response);
      return (
        <StepCard look={{ label: 'Answered', icon: 'checkmark-done', hue: 'neutral' }}>
          <Markdown text={step.question.prompt} variant="body" />
          <Callout label="The answer" icon="checkmark-circle" hue="neutral" text={answer} />
          <Markdown text={explanation} variant="body" />
        </StepCard>
      );
    }
    case 'recall':
      return (
        <StepCard look={{ label: 'Remember it', icon: 'git-network', hue: 'teal' }} heading={step.heading}>
          <Markdown text={PROMPTS.recall} />
          {step.revealed && (
            <InView>
              <Stack>
                {step.points.map((point, place) => (
                  <Point key={place} mark="checkmark" hue="teal" text={point} />
                ))}
              </Stack>
            </InView>
          )}
        </StepCard>
      );
    case 'aside':
      return (
        <StepCard look={ASIDE_LOOKS[step.why]} heading={step.heading}>
          {step.diagram && <DiagramView diagram={step.diagram} />}
          <Markdown text={step.text} />
        </StepCard>
      );
    default:
      return null;
  }
});

export function StepView(props: LiveSession & { livePathway?: LivePathway }) {
  const { session, context, dispatch } = props;
  const { step, characterId } = session;
  switch (step.kind) {
    case 'agenda':
      return <Agenda {...props} />;
    case 'block':
      return (
        <BlockView step={step} plan={context.plan} onNotes={(notes) => dispatch({ type: 'note', notes })} />
      );
    case 'question':
      return <QuestionStep {...props} step={step} />;
    case 'milestone': {
      const star = (
        <Burst>
          <IconTile icon="star" hue="amber" size={88} />
        </Burst>
      );
      return (
        <Moment
          picture={star}
          heading={milestoneWords(session)}
          text={`You have ${countOf(starsOf(session), 'star')} so far.`}
        />
      );
    }
    case 'offerHelp':
    case 'offerSkip':
    case 'offerCheck': {
      const tutor = (
        <TutorPortrait id={characterId} size={104} mood={step.kind === 'offerHelp' ? 'calm' : 'pleased'} />
      );
      return <Moment picture={tutor} {...offerWords(step)} />;
    }
    default:
      return <StillStep step={step} plan={context.plan} />;
  }
}
