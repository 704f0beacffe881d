import { feedbackFor } from '@stepwell/domain/questions/feedback';
import { afterMiss } from '@stepwell/domain/session/speech';
import type { StepOf } from '@stepwell/domain/session/state';
import { nudgeWords, PROMPTS } from '@stepwell/domain/session/wording';
import { useObservable } from '../../hooks/app/useObservable';
import type { LiveSession } from '../../hooks/session/useSession';
import { Announced } from '../kit/Announced';
import { Notice } from '../kit/Notice';
import { FeedbackCard } from '../questions/FeedbackCard';
import { InView } from './Feed';
import { Callout } from './StepCard';

type UnderAnswerProps = LiveSession & { step: StepOf<'question'> };

/** The help so far, in the order it came: hints, the first miss, later hints, then any nudge. */
function Help({ step, session, context }: UnderAnswerProps) {
  const miss = afterMiss(step, session, context);
  const nudge = nudgeWords(step);
  const hints = step.question.hints.slice(0, step.hints).map((hint, place) => (
    <InView key={hint}>
      <Announced message={hint}>
        <Callout
          label={`Hint ${place + 1} of ${step.question.hints.length}`}
          icon="flashlight"
          hue="blue"
          text={hint}
        />
      </Announced>
    </InView>
  ));
  const earlier = miss?.hintsBefore ?? 0;
  return (
    <>
      {hints.slice(0, earlier)}
      {miss && (
        <InView>
          <Announced message={PROMPTS.tryAgain}>
            <Callout label={PROMPTS.tryAgain} icon="refresh" hue="amber" text={miss.notes.join('\n\n')} />
          </Announced>
        </InView>
      )}
      {hints.slice(earlier)}
      {nudge && (
        <InView cue={nudge}>
          <Notice kind="warning" icon="hand-left" message={nudge} />
        </InView>
      )}
    </>
  );
}

/** Help while a question is open, and then its feedback. */
export function UnderAnswer({ step: drawn, ...live }: UnderAnswerProps) {
  const checked = useObservable(live.lastChecked);
  const step = checked?.before === drawn ? checked.after : drawn;
  if (!step.marked) return <Help {...live} step={step} />;
  // The answer above can grow when its own marks are drawn.
  return (
    <InView cue={String(drawn.marked)}>
      <FeedbackCard feedback={feedbackFor(step.question, step.response)} />
    </InView>
  );
}
