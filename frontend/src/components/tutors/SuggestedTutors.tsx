import { CHARACTERS } from '@stepwell/domain/tutor/characters';
import type { Suggestion } from '@stepwell/domain/tutor/suggestions';
import { Row, Stack } from '../kit/Layout';
import { Tag } from '../kit/Tag';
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
        const { name, styleSummary } = CHARACTERS[id];
        return (
          <TutorOption
            key={id}
            label={`${name}. ${styleSummary}. ${reason}`}
            selected={id === selected}
            onPress={() => onSelect(id)}
          >
            <Row stacks>
              <TutorPortrait id={id} size={72} mood={id === selected ? 'pleased' : 'calm'} />
              <Stack gap="xs" style={{ flexShrink: 1 }}>
                <Text variant="strong">{name}</Text>
                <Text variant="small" tone="quiet">
                  {styleSummary}
                </Text>
                <Tag icon="sparkles" hue="teal" label={reason} />
              </Stack>
            </Row>
          </TutorOption>
        );
      })}
    </Stack>
  );
}
