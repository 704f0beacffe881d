import type { ShownOf } from '@stepwell/domain/questions/shown';
import { sayable, splitAtBrackets } from '@stepwell/domain/questions/types/bracketed';
import { fits, LONGEST_GAP, withGapsNamed } from '@stepwell/domain/questions/types/gaps';
import { Fragment, useState } from 'react';
import { View } from 'react-native';
import { useTheme } from '../../../theme/useTheme';
import { Card } from '../../kit/Card';
import { Row, Stack } from '../../kit/Layout';
import { TextField } from '../../kit/TextField';
import { MathsText } from '../../markdown/MathsText';
import type { AnswerProps } from '../answerProps';
import { Tile } from '../Tile';
import { verdictIf } from '../verdicts';

/** The words, where `inside` has the place of each gap. What touches a gap, such as a full stop, stays on its line. */
function wordsOf(pieces: readonly string[]) {
  const text = pieces.map((piece, place) => (place > 0 ? `[${place - 1}]${piece}` : piece)).join('');
  return (text.match(/\n|\S+/g) ?? []).map(splitAtBrackets);
}

/** One gap is open at a time, with its choices or its box under the text. */
export function GapsAnswer({
  question: { pieces, gaps },
  response,
  onChange,
  marking,
  onSubmit,
}: AnswerProps<ShownOf<'gaps'>>) {
  const { colours, textScale } = useTheme();
  const fillings = gaps.map((_, place) => response[place] ?? '');
  const [open, setOpen] = useState(Math.max(0, fillings.indexOf('')));
  const choices = gaps[open]?.choices ?? [];
  const next = fillings.findIndex((filling, place) => !filling && place !== open);
  const fill = (text: string) =>
    onChange(fillings.map((filling, place) => (place === open ? text : filling)));

  function gapAt(place: number) {
    const filling = fillings[place] ?? '';
    const key = marking?.key[place] ?? '';
    const isRight =
      marking && (marking.right || (gaps[place]?.choices.length ? filling === key : fits(filling, key)));
    const isOpen = !marking && place === open;
    return (
      <Tile
        text={filling}
        label={filling ? `${sayable(filling)}, in gap ${place + 1}` : `Gap ${place + 1}`}
        chosen={isOpen}
        verdict={verdictIf(isRight)}
        locked={!!marking}
        onPress={() => setOpen(place)}
        style={{
          flexShrink: 1,
          ...(!filling && { minWidth: 72, borderStyle: 'dashed' }),
          ...(!marking && !isOpen && { borderColor: colours.edge }),
        }}
      />
    );
  }

  return (
    <Stack>
      <Card>
        {/* A screen reader hears the text once, whole, and not a word at a time. */}
        <View
          accessible
          role="img"
          aria-label={withGapsNamed(pieces)}
          style={{ position: 'absolute', inset: 0, pointerEvents: 'none' }}
        />
        <Row wrap style={{ columnGap: 5 * textScale, rowGap: 6 }}>
          {wordsOf(pieces).map(({ outside, inside }, turn) =>
            outside[0] === '\n' ? (
              <View key={turn} style={{ width: '100%' }} />
            ) : (
              <Row key={turn} style={{ gap: 2, maxWidth: '100%' }}>
                {outside.map((letters, at) => (
                  <Fragment key={at}>
                    {!!letters && (
                      <View aria-hidden style={{ maxWidth: '100%' }}>
                        <MathsText text={letters} variant="lesson" />
                      </View>
                    )}
                    {at < inside.length && gapAt(Number(inside[at]))}
                  </Fragment>
                ))}
              </Row>
            ),
          )}
        </Row>
      </Card>
      {!marking && choices.length > 0 && (
        <Row gap="sm" wrap justify="center" role="radiogroup" aria-label={`Choices for gap ${open + 1}`}>
          {choices.map((choice, place) => (
            <Tile
              // By place, so that the keyboard's focus stays here when the next gap opens.
              key={place}
              role="radio"
              text={choice}
              label={sayable(choice)}
              chosen={fillings[open] === choice}
              onPress={() => {
                fill(choice);
                if (next >= 0) setOpen(next);
              }}
            />
          ))}
        </Row>
      )}
      {!marking && choices.length === 0 && (
        <TextField
          label={`Your answer for gap ${open + 1}`}
          autoComplete="off"
          autoCapitalize="none"
          autoCorrect={false}
          spellCheck={false}
          maxLength={LONGEST_GAP}
          submitBehavior="submit"
          value={fillings[open]}
          onChangeText={fill}
          onSubmitEditing={next >= 0 ? () => setOpen(next) : onSubmit}
        />
      )}
    </Stack>
  );
}
