import { needsCalculator } from '@stepwell/domain/questions/calculator';
import { feedbackFor } from '@stepwell/domain/questions/feedback';
import { canGiveUp, showsScaffold } from '@stepwell/domain/session/answering';
import { conceptIn } from '@stepwell/domain/session/context';
import { afterMiss } from '@stepwell/domain/session/speech';
import { rightInARow } from '@stepwell/domain/session/position';
import type { Purpose, StepOf } from '@stepwell/domain/session/state';
import { SHOW_ANSWER } from '@stepwell/domain/session/wording';
import { afterRightAnswer } from '@stepwell/domain/tutors/method';
import { useEffect, useState } from 'react';
import type { LiveSession } from '../../hooks/session/useSession';
import { haptics } from '../../services/device/haptics';
import { Button } from '../kit/Button';
import { Row, Stack } from '../kit/Layout';
import { SayableButtons } from '../kit/sayable';
import { Tag } from '../kit/Tag';
import { QuestionView } from '../questions/QuestionView';
import type { Mood } from '../tutors/portraits/face';
import { BlockView } from './BlockView';
import { Settled } from './Feed';
import type { StepLook } from './StepCard';
import { TutorCorner } from './TutorCorner';
import { UnderAnswer } from './UnderAnswer';

const LOOKS: Record<Purpose, StepLook> = {
  warmUp: { label: 'Warm-up', icon: 'sunny', hue: 'amber' },
  tryIt: { label: 'Try it', icon: 'hand-left', hue: 'teal' },
  practice: { label: 'Practice', icon: 'extension-puzzle', hue: 'pink' },
  revisit: { label: 'Link back', icon: 'git-network', hue: 'teal' },
  revise: { label: 'Revision', icon: 'refresh', hue: 'blue' },
  check: { label: 'Quick check', icon: 'flash', hue: 'accent' },
};

type QuestionStepProps = LiveSession & { step: StepOf<'question'> };

/** An example that has just been seen starts folded away. */
function ExampleFirst({ step: { example, purpose }, session, context }: QuestionStepProps) {
  const wasSeen = session.past.some((seen) => seen.kind === 'block' && seen.block.type === 'example');
  const [open, setOpen] = useState(!wasSeen || purpose === 'revisit');
  if (!example) return null;
  if (!open)
    return (
      <Button
        kind="secondary"
        icon="footsteps"
        label="See the worked example"
        onPress={() => setOpen(true)}
      />
    );
  return (
    <Settled>
      <BlockView
        plan={context.plan}
        step={{ kind: 'block', block: example, revealed: Infinity, given: null, notes: '' }}
      />
    </Settled>
  );
}

type Miss = ReturnType<typeof afterMiss>;

function tutorsLine(
  { step, session }: QuestionStepProps,
  isRight: boolean,
  miss: Miss,
): { text: string; mood?: Mood } {
  if (isRight) return { text: afterRightAnswer(session.characterId), mood: 'pleased' };
  if (step.marked) return { text: 'Mistakes help you learn. Ask me about this one.' };
  if (miss) return { text: miss.tutor, mood: 'thinking' };
  return { text: step.hints === 0 ? 'Press the light bulb for a hint.' : 'Ask me if you need more help.' };
}

export function QuestionStep(props: QuestionStepProps) {
  const { step, session, context, dispatch } = props;
  const { question, purpose, response, marked, missed } = step;
  const { plan } = context;
  const isRight = marked && feedbackFor(question, response).right;
  const miss = marked ? undefined : afterMiss(step, session, context);
  const earnsStar = isRight && !missed && plan.smallRewards;
  const run = earnsStar ? rightInARow(session) : 0;
  const isFromEarlier = purpose === 'warmUp' || purpose === 'revisit';
  useEffect(() => {
    if (isRight) haptics.succeed();
  }, [isRight]);

  return (
    <Stack testID={`question-${question.id}`}>
      <ExampleFirst {...props} />
      <Row wrap gap="sm">
        <Tag {...LOOKS[purpose]} />
        {isFromEarlier && <Tag label={conceptIn(context, question.conceptId)?.label ?? ''} />}
        {plan.noTimePressure && <Tag icon="cafe" hue="good" label="Take your time" />}
      </Row>
      {/* Each type hears its own answers, so "seven" is not a press of the 7 key. */}
      <SayableButtons value={null}>
        <QuestionView
          question={question}
          seed={session.id}
          response={response}
          revealed={marked}
          scaffold={showsScaffold(step, plan)}
          calculator={plan.calculator || needsCalculator(question)}
          onChange={(changed) => dispatch({ type: 'respond', response: changed })}
          onSubmit={() => dispatch({ type: 'next' })}
          explained={false}
        />
      </SayableButtons>
      <UnderAnswer {...props} />
      {earnsStar && (
        <Row wrap gap="sm">
          <Tag icon="star" hue="amber" label="You earned a star" />
          {run > 1 && <Tag icon="flame" hue="pink" label={`${run} in a row`} />}
        </Row>
      )}
      <TutorCorner {...props} {...tutorsLine(props, isRight, miss)} />
      {canGiveUp(step) && (
        <Button kind="quiet" label={SHOW_ANSWER} onPress={() => dispatch({ type: 'giveUp' })} />
      )}
    </Stack>
  );
}
