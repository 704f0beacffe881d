import type { ActivityAnswer } from '@stepwell/domain/suggestions/likes';
import { radius, space } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import { Icon } from '../kit/Icon';
import { Row } from '../kit/Layout';
import { Text } from '../kit/Text';
import { Touchable } from '../kit/Touchable';

const ANSWERS = [
  { answer: 'no', label: 'No', icon: 'thumbs-down', hue: 'pink' },
  { answer: 'maybe', label: 'Not sure', icon: 'help-circle', hue: 'neutral' },
  { answer: 'yes', label: 'Yes', icon: 'thumbs-up', hue: 'good' },
] as const;

interface ActivityAnswersProps {
  /** What the learner said last time. */
  given?: ActivityAnswer;
  onAnswer: (answer: ActivityAnswer) => void;
}

/** Three buttons of one size, so that none looks like the right answer. */
export function ActivityAnswers({ given, onAnswer }: ActivityAnswersProps) {
  const { colours, cramped } = useTheme();
  return (
    <Row gap="sm" align="stretch">
      {ANSWERS.map(({ answer, label, icon, hue }) => (
        <Touchable
          key={answer}
          label={answer === given ? `${label}. Your last answer` : label}
          onPress={() => onAnswer(answer)}
          style={{
            flex: 1,
            alignItems: 'center',
            gap: space.xs,
            paddingVertical: cramped ? space.xs : space.md,
            borderRadius: radius.lg,
            borderWidth: 2,
            borderColor: answer === given ? colours.hues[hue].ink : 'transparent',
            backgroundColor: colours.hues[hue].tint,
          }}
        >
          {!cramped && <Icon name={icon} size={26} tone={hue} />}
          <Text variant={cramped ? 'label' : 'strong'} tone={hue} centred>
            {label}
          </Text>
        </Touchable>
      ))}
    </Row>
  );
}
