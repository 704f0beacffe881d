import { clamp } from '@stepwell/domain/core/numbers';
import { textWidth } from '@stepwell/domain/core/wrapping';
import { labelAt, placeInWords, placeOf, placesOn } from '@stepwell/domain/questions/maths/graduation';
import { parseNumber } from '@stepwell/domain/questions/number';
import { describeScale, type ShownScale } from '@stepwell/domain/questions/types/scales';
import { Fragment } from 'react';
import { Line } from 'react-native-svg';
import { useTheme } from '../../../theme/useTheme';
import { Label, useLabelSize } from '../../diagrams/drawing';
import { Card } from '../../kit/Card';
import { Stack } from '../../kit/Layout';
import type { AnswerProps } from '../answerProps';
import { Arrows, between, Board, Readout, useBoardSize, type Arrow } from '../boards/Board';
import { INSTRUMENTS } from '../boards/instruments';
import { useInk, verdictIf } from '../verdicts';
import { NumberAnswer } from './TypedAnswer';

const TURNS = { right: 0, left: 180, up: -90 };
/** Two rings of numbers have to fit inside a protractor, so their size is a share of its width. */
const PROTRACTOR_LABEL = 1 / 24;

/** A number line, a measuring scale or a protractor, to set or to read. */
export function ScaleAnswer(props: AnswerProps<ShownScale>) {
  const { question, response, onChange, marking } = props;
  const { scale, look, pointer, unit } = question;
  const { last, every } = scale;
  const isSet = pointer === null;
  const { colours } = useTheme();
  const verdict = isSet ? verdictIf(marking?.right) : undefined;
  const { ink } = useInk(verdict);
  const board = useBoardSize(look === 'protractor' ? 400 : 560);
  const usual = useLabelSize().size;

  const numbered = placesOn(scale).filter((mark) => mark % every === 0);
  const widest = Math.max(...numbered.map((mark) => textWidth(labelAt(scale, mark), 1)));
  const size = Math.min(
    look === 'protractor' ? PROTRACTOR_LABEL * board.width : usual,
    (board.width / Math.max(6, numbered.length) - 4) / widest,
  );
  const drawn = INSTRUMENTS[look]({ width: board.width, labelWidth: widest * size, colours });

  const placeIn = ([value = '']: string[]) => placeOf(scale, parseNumber(value));
  const place = pointer ?? placeIn(response);
  const missed = verdict === 'wrong' ? placeIn(marking?.key ?? []) : null;
  const moveTo = (wanted: number) => {
    const next = clamp(Math.round(wanted), 0, last);
    if (next !== place) onChange([labelAt(scale, next)]);
  };
  const from = place ?? 0;
  const arrows: Arrow[] = [
    {
      label: 'Down to a numbered mark',
      icon: 'play-back',
      onPress: () => moveTo((Math.ceil(from / every) - 1) * every),
    },
    { label: 'Down one mark', icon: 'caret-back', onPress: () => moveTo(from - 1) },
    { label: 'Up one mark', icon: 'caret-forward', onPress: () => moveTo(from + 1) },
    {
      label: 'Up to a numbered mark',
      icon: 'play-forward',
      onPress: () => moveTo((Math.floor(from / every) + 1) * every),
    },
  ];
  // The protractor's end numbers sit just above its base line.
  const labelShare = (mark: number) =>
    drawn.backwardsInset ? clamp(mark / last, 0.045, 0.955) : mark / last;

  return (
    <Stack>
      <Card>
        <Board
          {...board}
          height={drawn.height}
          label={describeScale(question).join(' ')}
          slides={drawn.grows !== 'up'}
          onPick={isSet && !marking ? (spot) => moveTo(drawn.shareAt(spot) * last) : undefined}
        >
          {drawn.body}
          {place !== null && drawn.level?.(place / last, ink)}
          {placesOn(scale).map((mark) => (
            <Line
              key={mark}
              {...between(drawn.at(mark / last, 0), drawn.at(mark / last, mark % every ? 9 : 16))}
              stroke={mark % every ? colours.quiet : colours.text}
              strokeWidth={mark % every ? 1.25 : 2}
            />
          ))}
          {missed !== null && drawn.pointer(missed / last, colours.hues.good.ink)}
          {place !== null && drawn.pointer(place / last, ink)}
          {numbered.map((mark) => (
            <Fragment key={mark}>
              <Label
                {...drawn.at(labelShare(mark), drawn.labelInset)}
                text={labelAt(scale, mark)}
                size={size}
              />
              {!!drawn.backwardsInset && (
                <Label
                  {...drawn.at(labelShare(mark), drawn.backwardsInset)}
                  text={labelAt(scale, last - mark)}
                  size={size}
                  tone="blue"
                />
              )}
            </Fragment>
          ))}
          {look !== 'protractor' && (
            <Label x={board.width} y={usual / 2 + 1} anchor="end" text={unit} tone="quiet" />
          )}
        </Board>
        {isSet && !marking && (
          <Arrows
            arrows={drawn.grows === 'left' ? [...arrows].reverse() : arrows}
            turn={TURNS[drawn.grows]}
          />
        )}
        {isSet && (
          <Readout
            text={place === null ? 'Not placed yet' : `Placed ${placeInWords(scale, place)}`}
            verdict={verdict}
          />
        )}
      </Card>
      {!isSet && <NumberAnswer {...props} />}
    </Stack>
  );
}
