import type { ChoiceKind } from '@stepwell/domain/assessments/choice';
import { Stack } from '../kit/Layout';
import { Tag } from '../kit/Tag';
import { Text } from '../kit/Text';
import { Quote } from './Quote';
import { CHOICE_LOOKS } from './staged/choiceLooks';

interface ConsequenceProps {
  kind: ChoiceKind;
  /** What the learner chose or wrote. */
  text: string;
  follows: string;
  best?: string;
}

const betterThan = ({ kind, best }: ConsequenceProps) => (kind === 'best' ? undefined : best);

export function spokenConsequence(choice: ConsequenceProps): string {
  const better = betterThan(choice);
  const words = [`“${choice.text}”`, `${CHOICE_LOOKS[choice.kind].label}.`, choice.follows];
  return [...words, ...(better ? [`A better choice: ${better}`] : [])].join('\n');
}

/** A choice, how good it was, and what follows from it. */
export function Consequence(choice: ConsequenceProps) {
  const look = CHOICE_LOOKS[choice.kind];
  const better = betterThan(choice);
  return (
    <Stack>
      <Tag {...look} />
      <Quote text={choice.text} hue={look.hue} />
      <Stack gap="none">
        <Text variant="label" tone="quiet">
          What follows
        </Text>
        <Text>{choice.follows}</Text>
      </Stack>
      {!!better && (
        <Stack gap="none">
          <Text variant="label" tone="good">
            A better choice
          </Text>
          <Text>{better}</Text>
        </Stack>
      )}
    </Stack>
  );
}
