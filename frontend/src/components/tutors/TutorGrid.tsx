import { tutorIdSchema, type TutorId } from '@stepwell/domain/tutors/tutorId';
import { TUTORS } from '@stepwell/domain/tutors/tutors';
import { useTheme } from '../../theme/useTheme';
import { Row, Stack } from '../kit/Layout';
import { Text } from '../kit/Text';
import { TutorOption } from './TutorOption';
import { TutorPortrait } from './TutorPortrait';

const NARROWEST_CARD = 136;

export interface TutorChoice {
  selected: TutorId;
  onSelect: (id: TutorId) => void;
}

/** Twelve divides by every number of columns that fits, so the rows are always full. */
export function TutorGrid({ selected, onSelect }: TutorChoice) {
  const { textScale } = useTheme();
  return (
    <Row wrap align="stretch" role="radiogroup" aria-label="All tutors">
      {tutorIdSchema.options.map((id) => {
        const { name, styleSummary, sample } = TUTORS[id];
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
