import type { SelfMark } from '@stepwell/domain/assessments/attempt';
import type { Guide } from '@stepwell/domain/assessments/guide';
import { mistakesOf, pointsOf, type Criterion } from '@stepwell/domain/assessments/rubric';
import { toggled } from '@stepwell/domain/core/lists';
import { shortened } from '@stepwell/domain/core/wording';
import { useEffect, useRef, useState } from 'react';
import { View, type ScrollView } from 'react-native';
import { useFollowUp } from '../../../hooks/assessments/useFollowUp';
import { space } from '../../../theme/metrics';
import { Button } from '../../kit/Button';
import { ListCard } from '../../kit/Card';
import { Choice } from '../../kit/Choice';
import { FoldingRow } from '../../kit/FoldingRow';
import { Stack } from '../../kit/Layout';
import { ErrorNotice, Notice } from '../../kit/Notice';
import { Section } from '../../kit/Section';
import { StepBar } from '../../kit/StepBar';
import { Text } from '../../kit/Text';
import { useFocusOnArrival } from '../../kit/useFocusOnArrival';
import { Screen } from '../../shell/Screen';
import { GoodAnswer, spokenGoodAnswer } from './GoodAnswer';
import type { ResultProps } from './Outcome';

const LONGEST_GUESS = 160;
/** A longer answer is folded away while ticking, so that the points stay in view. */
const SHORT_ANSWER = 400;
const POINTS = 'Which of these are in your answer?';
const MISTAKES = 'Does your answer say to do this?';
const GUESSES =
  'No AI model is connected. A “first guess” only matches words, so it can be wrong. You decide each point.';

interface TicksProps {
  criterion: Criterion;
  guesses: Guide['guesses'];
  ticks: SelfMark;
  onChange: (ticks: SelfMark) => void;
}

function Ticks({ criterion, guesses, ticks, onChange }: TicksProps) {
  const mistakes = mistakesOf(criterion);
  const box = (list: keyof SelfMark, { id, text }: { id: string; text: string }) => (
    <Choice
      key={id}
      role="checkbox"
      title={text}
      detail={guesses[id] && `First guess: “${shortened(guesses[id], LONGEST_GUESS)}”`}
      selected={ticks[list].includes(id)}
      onPress={() => onChange({ ...ticks, [list]: toggled(ticks[list], id) })}
    />
  );
  return (
    <>
      <Section title={POINTS} detail="The same idea in other words counts.">
        <Stack gap="sm" role="group" aria-label={POINTS}>
          {pointsOf(criterion).map((point) => box('madeIds', point))}
        </Stack>
      </Section>
      {mistakes.length > 0 && (
        <Section title={MISTAKES} detail="If it does not, leave the box empty.">
          <Stack gap="sm" role="group" aria-label={MISTAKES}>
            {mistakes.map((mistake) => box('mistakeIds', mistake))}
          </Stack>
        </Section>
      )}
    </>
  );
}

function spokenTicks(criterion: Criterion): string[] {
  const mistakes = mistakesOf(criterion).map(({ text }) => text);
  const points = pointsOf(criterion).map(({ text }) => text);
  return [criterion.title, POINTS, ...points, ...(mistakes.length > 0 ? [MISTAKES, ...mistakes] : [])];
}

/** The learner reads a good answer beside their own, then ticks what theirs says, one criterion at a time. */
export function SelfMarking({
  context,
  attempt,
  guide,
  onClose,
}: ResultProps & { guide: Guide; onClose: () => void }) {
  const { rubric, goodAnswer, guesses } = guide;
  const [step, setStep] = useState(0);
  const [ticks, setTicks] = useState<SelfMark>({ madeIds: [], mistakeIds: [] });
  const [opened, setOpened] = useState<boolean>();
  const saving = useFollowUp(context, attempt);
  const start = useFocusOnArrival(step);
  const scroll = useRef<ScrollView>(null);
  useEffect(() => void scroll.current?.scrollTo({ y: 0, animated: false }), [step]);

  const criterion = rubric[step - 1];
  const answer = attempt.texts.join('\n\n');
  const open = opened ?? (!criterion || answer.length <= SHORT_ANSWER);
  const finish = () => saving.mutate({ selfMark: ticks }, { onSuccess: onClose });

  return (
    <Screen
      title="Mark my answer"
      instruction={
        criterion
          ? 'Tick each thing that is in your answer. Then press the button at the bottom.'
          : 'Read this page. Then press Next.'
      }
      speech={(criterion
        ? spokenTicks(criterion)
        : ['Your answer.', answer, ...spokenGoodAnswer(goodAnswer)]
      ).join('\n')}
      autoplay
      back={step === 0 ? onClose : () => setStep(step - 1)}
      scrollRef={scroll}
      footer={
        <>
          <ErrorNotice error={saving.error} />
          {step < rubric.length ? (
            <Button label="Next" onPress={() => setStep(step + 1)} />
          ) : (
            <Button label="See my result" busy={saving.isPending} onPress={finish} />
          )}
        </>
      }
    >
      {criterion && <StepBar count={`${step} of ${rubric.length}`} share={step / rubric.length} />}
      <View ref={start} collapsable={false} tabIndex={-1} aria-live="polite">
        <Text variant="heading" level={2}>
          {criterion?.title ?? 'First, read it again'}
        </Text>
      </View>
      {!criterion && Object.keys(guesses).length > 0 && <Notice message={GUESSES} />}
      <ListCard>
        <FoldingRow icon="create" hue="accent" title="Your answer" open={open} onChange={setOpened} />
        {open && (
          <Text selectable style={{ padding: space.lg }}>
            {answer}
          </Text>
        )}
      </ListCard>
      {criterion ? (
        <Ticks criterion={criterion} guesses={guesses} ticks={ticks} onChange={setTicks} />
      ) : (
        <GoodAnswer passages={goodAnswer} />
      )}
    </Screen>
  );
}
