import { TUTORS } from '@stepwell/domain/tutors/tutors';
import type { Suggestion } from '@stepwell/domain/tutors/suggestions';
import { Icon } from '../kit/Icon';
import { Row, Stack } from '../kit/Layout';
import { Text } from '../kit/Text';
import type { TutorChoice } from './TutorGrid';
import { TutorOption } from './TutorOption';
import { TutorPortrait } from './TutorPortrait';

export function SuggestedTutors({
  suggestions,
  selected,
  onSelect,
}: TutorChoice & { suggestions: Suggestion[] }) {
  return (
    <Stack gap="sm" role="radiogroup" aria-label="Suggested tutors">
      {suggestions.map(({ id, reason }) => {
        const { name, styleSummary, sample } = TUTORS[id];
        return (
          <TutorOption
            key={id}
            sample={sample}
            label={`${name}. ${styleSummary}. ${reason}`}
            selected={id === selected}
            onPress={() => onSelect(id)}
          >
            <Row stacks>
              <TutorPortrait id={id} size={72} mood={id === selected ? 'pleased' : 'calm'} />
              <Stack gap="none" style={{ flexShrink: 1 }}>
                <Text variant="strong">{name}</Text>
                <Text variant="small" tone="quiet">
                  {styleSummary}
                </Text>
                <Row gap="xs">
                  <Icon name="sparkles" size={14} tone="teal" />
                  <Text variant="small" tone="teal">
                    {reason}
                  </Text>
                </Row>
              </Stack>
            </Row>
          </TutorOption>
        );
      })}
    </Stack>
  );
}
