import { clamp } from '@stepwell/domain/core/numbers';
import { valueAt, type Graduation } from '@stepwell/domain/questions/maths/graduation';
import type { ShownOf } from '@stepwell/domain/questions/shown';
import {
  describeGrid,
  pointInWords,
  pointsIn,
  pointText,
  type Point,
} from '@stepwell/domain/questions/types/plot';
import { useId, useState } from 'react';
import { Circle, ClipPath, Defs, G, Line, Path, Rect } from 'react-native-svg';
import { useTheme } from '../../../theme/useTheme';
import { Label, useLabelSize } from '../../diagrams/drawing';
import { scale } from '../../diagrams/geometry';
import { Card } from '../../kit/Card';
import { Chip } from '../../kit/Chip';
import { Row } from '../../kit/Layout';
import type { AnswerProps } from '../answerProps';
import { Arrows, between, Board, Handle, Readout, useBoardSize, type Spot } from '../boards/Board';
import { GridLines, gutterFor } from '../boards/GridLines';
import { useInk, verdictIf } from '../verdicts';

const LARGEST_LABEL = 15;
/** How many times its own length a line is drawn past each point, which takes it off any grid. */
const REACH = 20;

const endsOf = (axis: Graduation) => [axis.from, valueAt(axis, axis.last)] as const;
const nearest = (axis: Graduation, value: number) =>
  valueAt(axis, clamp(Math.round((value - axis.from) / axis.step), 0, axis.last));

export function PlotAnswer({ question, response, onChange, marking }: AnswerProps<ShownOf<'plot'>>) {
  const { x, y, axes, count, isLine, join } = question;
  const { colours } = useTheme();
  const verdict = verdictIf(marking?.right);
  const { ink } = useInk(verdict);
  const board = useBoardSize(380);
  const size = Math.min(LARGEST_LABEL, useLabelSize().size);
  const clip = `grid${useId().replace(/\W/g, '')}`;
  const [active, setActive] = useState(0);

  const [left, right, top] = [gutterFor(y, size), board.width - 16, size + 14];
  const bottom = top + (right - left) * Math.min(1, x.step === y.step ? y.last / x.last : 0.85);
  const [toX, toY] = [scale(endsOf(x), [left, right]), scale(endsOf(y), [bottom, top])];
  const spotOf = (point: Point) => ({ x: toX(point.x), y: toY(point.y) });

  const slots = Array.from({ length: count }, (_, place) => response[place] ?? '');
  const [current] = pointsIn(slots[active]);
  const snapped = (point: Point) => pointText({ x: nearest(x, point.x), y: nearest(y, point.y) });
  function put(slot: number, text: string) {
    setActive(slot);
    onChange(slots.map((other, place) => (place === slot ? text : other)));
  }
  /** A tap chooses the point that is there, or else adds the next one, or else moves the chosen one. */
  function pick(spot: Spot) {
    const text = snapped({
      x: scale([left, right], endsOf(x))(spot.x),
      y: scale([bottom, top], endsOf(y))(spot.y),
    });
    put([slots.indexOf(text), slots.indexOf('')].find((slot) => slot >= 0) ?? active, text);
  }
  const nudge = (across: number, up: number) => () =>
    put(active, snapped({ x: (current?.x ?? 0) + across * x.step, y: (current?.y ?? 0) + up * y.step }));

  const given = pointsIn(question.given);
  function joined(texts: string[], stroke: string) {
    const own = pointsIn(texts.join());
    const [a, b] = own.map(spotOf);
    if (isLine && a && b) {
      const along = (times: number) => ({ x: a.x + (b.x - a.x) * times, y: a.y + (b.y - a.y) * times });
      return <Line {...between(along(-REACH), along(REACH))} stroke={stroke} strokeWidth={3} />;
    }
    const all = [...given, ...own];
    if (!join || all.length < 2) return null;
    const spots = (join === 'line' ? all.sort((one, other) => one.x - other.x) : all).map(spotOf);
    const isClosed = join === 'shape' && own.length === count;
    const path = `M${spots.map((spot) => `${spot.x} ${spot.y}`).join('L')}${isClosed ? 'Z' : ''}`;
    return (
      <Path d={path} stroke={stroke} strokeWidth={3} fill={isClosed ? stroke : 'none'} fillOpacity={0.15} />
    );
  }
  const missed = verdict === 'wrong' ? (marking?.key ?? []) : [];
  const good = colours.hues.good.ink;
  const where = `${count > 1 ? `Point ${active + 1}` : 'The point'} is ${current ? pointInWords(current) : 'not placed yet'}`;

  return (
    <Card>
      <Board
        {...board}
        height={bottom + size * 3}
        label={describeGrid(question).join(' ')}
        onPick={marking ? undefined : pick}
      >
        <Defs>
          <ClipPath id={clip}>
            <Rect x={left - 2} y={top - 2} width={right - left + 4} height={bottom - top + 4} />
          </ClipPath>
        </Defs>
        <GridLines
          axis={x}
          size={size}
          ends={(place) => [
            { x: toX(valueAt(x, place)), y: bottom },
            { x: toX(valueAt(x, place)), y: top },
          ]}
        />
        <GridLines
          axis={y}
          size={size}
          ends={(place) => [
            { x: left, y: toY(valueAt(y, place)) },
            { x: right, y: toY(valueAt(y, place)) },
          ]}
        />
        <Label x={(left + right) / 2} y={bottom + size * 2.3} text={axes[0] ?? ''} size={size} />
        <Label x={0} y={size / 2} anchor="start" text={axes[1] ?? ''} size={size} />
        <G clipPath={`url(#${clip})`}>
          {missed.length > 0 && joined(missed, good)}
          {joined(slots, ink)}
        </G>
        {given.map((point, place) => (
          <Handle key={place} at={spotOf(point)} ink={colours.text} glows={false} />
        ))}
        {pointsIn(missed.join()).map((point, place) => (
          <Circle
            key={place}
            cx={toX(point.x)}
            cy={toY(point.y)}
            r={10}
            stroke={good}
            strokeWidth={3}
            fill="none"
          />
        ))}
        {slots.flatMap((text, place) =>
          pointsIn(text).map((point) => (
            <Handle
              key={place}
              at={spotOf(point)}
              ink={missed.includes(text) ? good : ink}
              glows={!marking && place === active}
            />
          )),
        )}
      </Board>
      {!marking && count > 1 && (
        <Row gap="sm" wrap justify="center" role="radiogroup" aria-label="The point to move">
          {slots.map((_, place) => (
            <Chip
              key={place}
              role="radio"
              label={`Point ${place + 1}`}
              selected={place === active}
              onPress={() => setActive(place)}
            />
          ))}
        </Row>
      )}
      {!marking && (
        <Arrows
          arrows={[
            { label: 'Move left', icon: 'arrow-back', onPress: nudge(-1, 0) },
            { label: 'Move right', icon: 'arrow-forward', onPress: nudge(1, 0) },
            { label: 'Move down', icon: 'arrow-down', onPress: nudge(0, -1) },
            { label: 'Move up', icon: 'arrow-up', onPress: nudge(0, 1) },
          ]}
        />
      )}
      <Readout
        text={marking ? `You plotted ${slots.filter(Boolean).join(', ') || 'no points'}` : where}
        verdict={verdict}
      />
    </Card>
  );
}
