import type { ShownOf } from '@stepwell/domain/questions/shown';
import { withPick } from '@stepwell/domain/questions/types/finding';
import { Row, Stack } from '../../kit/Layout';
import type { AnswerProps } from '../answerProps';
import { Tile } from '../Tile';
import { verdictOn } from '../verdicts';

const SENTENCE = { justifyContent: 'space-between', paddingVertical: 6 } as const;

/** Each word or sentence is a tile, in the order of the text. */
export function TapAnswer({
  question: { pieces, by, count },
  response,
  onChange,
  marking,
}: AnswerProps<ShownOf<'tap'>>) {
  const tiles = pieces.map((piece, place) => {
    const pick = String(place);
    const [chosen, verdict] = [response.includes(pick), verdictOn(pick, response, marking)];
    return (
      <Tile
        key={place}
        text={piece}
        role={count > 1 ? 'checkbox' : 'radio'}
        chosen={chosen}
        verdict={verdict}
        locked={!!marking}
        onPress={() => onChange(withPick(response, pick, count))}
        style={by === 'word' ? undefined : SENTENCE}
      />
    );
  });
  const group = { role: count > 1 ? 'group' : 'radiogroup', 'aria-label': 'The text' } as const;
  if (by === 'word') {
    return (
      <Row wrap style={{ gap: 6 }} {...group}>
        {tiles}
      </Row>
    );
  }
  return (
    <Stack gap="xs" {...group}>
      {tiles}
    </Stack>
  );
}
