import {
  MINUTES_PER_QUESTION,
  withExtraTime,
  type QuizOptions,
} from '@stepwell/domain/assessments/quizDraft';
import { countOf } from '@stepwell/domain/core/wording';
import { space } from '../../../theme/metrics';
import { ListCard } from '../../kit/Card';
import { Stack } from '../../kit/Layout';
import { Section } from '../../kit/Section';
import { Segmented } from '../../kit/Segmented';
import { SwitchRow } from '../../kit/SwitchRow';
import { Text } from '../../kit/Text';

const EXTRA_TIME = [0, 25, 50, 100].map((value) => ({ value, label: value === 0 ? 'None' : `+${value}%` }));

interface QuizChoicesProps {
  options: QuizOptions;
  onChange: (change: Partial<QuizOptions>) => void;
  questions: number;
  /** The quiz has questions about numbers, so it has a visual version. */
  numeric: boolean;
}

export function VisualSwitch(props: { value: boolean; onChange: (visual: boolean) => void }) {
  return (
    <SwitchRow
      icon="eye"
      hue="teal"
      title="Visual, step-by-step version"
      detail="Number questions come with a picture and steps. It counts the same, and nobody else is told."
      {...props}
    />
  );
}

type Timing = Pick<QuizOptions, 'timed' | 'extraPercent'>;

export function TimerChoices(props: {
  minutes: number;
  options: Timing;
  onChange: (change: Partial<Timing>) => void;
}) {
  const { options, onChange } = props;
  const minutes = countOf(withExtraTime(props.minutes, options.extraPercent), 'minute');
  return (
    <>
      <SwitchRow
        icon="timer"
        hue="amber"
        title="Use a timer"
        detail={
          options.timed ? `You will have ${minutes}.` : 'For exam practice. It does not change your mark.'
        }
        value={options.timed}
        onChange={(timed) => onChange({ timed })}
      />
      {options.timed && (
        <Stack gap="sm" style={{ padding: space.lg }}>
          <Text variant="label">Extra time</Text>
          <Segmented
            label="Extra time"
            options={EXTRA_TIME}
            value={options.extraPercent}
            onChange={(extraPercent) => onChange({ extraPercent })}
          />
        </Stack>
      )}
    </>
  );
}

export function QuizChoices({ options, onChange, questions, numeric }: QuizChoicesProps) {
  return (
    <Section title="Make it suit you">
      <ListCard>
        {numeric && <VisualSwitch value={options.visual} onChange={(visual) => onChange({ visual })} />}
        <TimerChoices minutes={questions * MINUTES_PER_QUESTION} {...{ options, onChange }} />
      </ListCard>
    </Section>
  );
}
