import { faceTime } from '@stepwell/domain/questions/maths/times';
import type { ShownOf } from '@stepwell/domain/questions/shown';
import { CLOCK_STEP, handsInWords, readFace } from '@stepwell/domain/questions/types/clock';
import { useState } from 'react';
import { Circle, Line } from 'react-native-svg';
import { useTheme } from '../../../theme/useTheme';
import { Label } from '../../diagrams/drawing';
import { Card } from '../../kit/Card';
import { Stack } from '../../kit/Layout';
import { Segmented } from '../../kit/Segmented';
import type { AnswerProps } from '../answerProps';
import { around, Arrows, between, Board, degreesTo, Readout, useBoardSize } from '../boards/Board';
import { useInk, verdictIf } from '../verdicts';
import { TypedAnswer } from './TypedAnswer';

const HANDS = [
  { value: 'short', label: 'Short hand' },
  { value: 'long', label: 'Long hand' },
] as const;
const MINUTES = Array.from({ length: 60 }, (_, minute) => minute);

export function ClockAnswer(props: AnswerProps<ShownOf<'clock'>>) {
  const { question, response, onChange, marking } = props;
  const isSet = question.hands === null;
  const isOpen = isSet && !marking;
  const { colours } = useTheme();
  const verdict = isSet ? verdictIf(marking?.right) : undefined;
  const { ink } = useInk(verdict);
  const [hand, setHand] = useState<'short' | 'long'>('short');
  const board = useBoardSize(236);
  const size = board.width / 2;
  const centre = { x: size, y: size };

  const minutes = question.hands ?? readFace(response[0]) ?? 0;
  const numbers = { short: Math.floor(minutes / 60), long: (minutes % 60) / CLOCK_STEP };
  function pointTo(number: number) {
    const moved = { ...numbers, [hand]: (number + 12) % 12 };
    onChange([faceTime(moved.short * 60 + moved.long * CLOCK_STEP)]);
  }
  // The short hand is already part of the way to the next number, by as much as the long hand says.
  const numberAt = (degrees: number) => Math.round(degrees / 30 - (hand === 'short' ? numbers.long / 24 : 0));
  const drawHand = (which: typeof hand, length: number, degrees: number, strokeWidth: number) => (
    <Line
      {...between(centre, around(centre, length, degrees))}
      stroke={verdict || (isSet && hand === which) ? ink : colours.text}
      strokeWidth={strokeWidth}
      strokeLinecap="round"
    />
  );

  return (
    <Stack>
      <Card>
        <Board
          {...board}
          height={board.width}
          label={`A clock. ${handsInWords(minutes)}`}
          slides
          onPick={isOpen ? (spot) => pointTo(numberAt(degreesTo(centre, spot))) : undefined}
        >
          <Circle
            cx={size}
            cy={size}
            r={size - 4}
            fill={colours.page}
            stroke={colours.raised}
            strokeWidth={8}
          />
          {MINUTES.map((minute) => (
            <Line
              key={minute}
              {...between(
                around(centre, size - 11, minute * 6),
                around(centre, size - (minute % 5 ? 16 : 20), minute * 6),
              )}
              stroke={minute % 5 ? colours.edge : colours.text}
              strokeWidth={minute % 5 ? 1.25 : 2}
            />
          ))}
          {MINUTES.slice(1, 13).map((hour) => (
            <Label key={hour} {...around(centre, size - 34, hour * 30)} text={String(hour)} size={18} />
          ))}
          {drawHand('short', size * 0.38, minutes / 2, 8)}
          {drawHand('long', size - 46, minutes * 6, 4)}
          {!Number.isInteger(numbers.long) && drawHand('long', size - 12, minutes * 6, 1.5)}
          <Circle cx={size} cy={size} r={6} fill={colours.page} stroke={colours.text} strokeWidth={3} />
        </Board>
        {isOpen && (
          <>
            <Segmented label="The hand to move" options={HANDS} value={hand} onChange={setHand} />
            <Arrows
              arrows={[
                {
                  label: 'Turn the hand back',
                  icon: 'arrow-undo',
                  onPress: () => pointTo(numbers[hand] - 1),
                },
                {
                  label: 'Turn the hand forward',
                  icon: 'arrow-redo',
                  onPress: () => pointTo(numbers[hand] + 1),
                },
              ]}
            />
          </>
        )}
        {isSet && <Readout text={handsInWords(minutes)} verdict={verdict} />}
      </Card>
      {!isSet && <TypedAnswer {...props} signs={['.', ':']} />}
    </Stack>
  );
}
