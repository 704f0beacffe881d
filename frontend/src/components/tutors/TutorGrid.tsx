import { characterIdSchema, type CharacterId } from '@stepwell/domain/tutor/characterId';
import { CHARACTERS } from '@stepwell/domain/tutor/characters';
import { useTheme } from '../../theme/useTheme';
import { Row, Stack } from '../kit/Layout';
import { Text } from '../kit/Text';
import { TutorOption } from './TutorOption';
import { TutorPortrait } from './TutorPortrait';

const NARROWEST_CARD = 136;

export interface TutorChoice {
  selected: CharacterId;
  onSelect: (id: CharacterId) => void;
}

/** Twelve divides by every number of columns that fits, so the rows are always full. */
export function TutorGrid({ selected, onSelect }: TutorChoice) {
  const { textScale } = useTheme();
  return (
    <Row wrap align="stretch" role="radiogroup" aria-label="All tutors">
      {characterIdSchema.options.map((id) => {
        const { name, styleSummary, sample } = CHARACTERS[id];
        return (
          <TutorOption
            key={id}
            sample={sample}
            label={`${name}. ${styleSummary}`}
            selected={id === selected}
            onPress={() => onSelect(id)}
            style={{
              flexGrow: 1,
              flexBasis: NARROWEST_CARD * textScale,
              alignItems: 'center',
              justifyContent: 'flex-start',
            }}
          >
            <TutorPortrait id={id} size={96} mood={id === selected ? 'pleased' : 'calm'} />
            <Stack gap="none" style={{ alignSelf: 'stretch' }}>
              <Text variant="strong" centred>
                {name}
              </Text>
              <Text variant="small" tone="quiet" centred>
                {styleSummary}
              </Text>
            </Stack>
          </TutorOption>
        );
      })}
    </Row>
  );
}
