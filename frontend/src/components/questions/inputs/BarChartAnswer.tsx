import { clamp } from '@stepwell/domain/core/numbers';
import { placeInWords, placeOf, valueAt } from '@stepwell/domain/questions/maths/graduation';
import type { ShownOf } from '@stepwell/domain/questions/shown';
import { describeBars } from '@stepwell/domain/questions/types/barChart';
import { Fragment, useState } from 'react';
import { Line, Rect } from 'react-native-svg';
import { seriesHue } from '../../../theme/colours';
import { useTheme } from '../../../theme/useTheme';
import { Key, Label, lettered, useLabelSize } from '../../diagrams/drawing';
import { scale as mapping } from '../../diagrams/geometry';
import { Card } from '../../kit/Card';
import type { AnswerProps } from '../answerProps';
import { Arrows, Board, Handle, Readout, useBoardSize, type Spot } from '../boards/Board';
import { GridLines, gutterFor } from '../boards/GridLines';
import { hueOf, verdictIf } from '../verdicts';

const PLOT_HEIGHT = 200;

export function BarChartAnswer({ question, response, onChange, marking }: AnswerProps<ShownOf<'barChart'>>) {
  const { lefts: names, scale, unit } = question;
  const { hues } = useTheme().colours;
  const board = useBoardSize(480);
  const { size } = useLabelSize();
  const [active, setActive] = useState(0);

  const [left, top] = [gutterFor(scale, size), unit ? size + 18 : 16];
  const bottom = top + PLOT_HEIGHT;
  const room = (board.width - left) / names.length;
  const toY = mapping([0, scale.last], [bottom, top]);

  const heightsIn = (values: string[]) =>
    names.map((_, bar) => placeOf(scale, Number(values[bar] ?? 0)) ?? 0);
  const [heights, key] = [heightsIn(response), marking && heightsIn(marking.key)];
  const bars = names.map((text, bar) => ({
    text,
    hue: key ? hueOf(verdictIf(key[bar] === heights[bar])) : seriesHue(bar),
  }));
  const named = lettered(bars, room - 2, size);
  const height = heights[active] ?? 0;

  function raise(changed: number, to: number) {
    const value = String(valueAt(scale, clamp(Math.round(to), 0, scale.last)));
    setActive(changed);
    onChange(names.map((_, bar) => (bar === changed ? value : (response[bar] ?? ''))));
  }
  const pick = ({ x, y }: Spot) =>
    raise(
      clamp(Math.floor((x - left) / room), 0, names.length - 1),
      mapping([bottom, top], [0, scale.last])(y),
    );
  const turnTo = (by: number) => () => setActive((active + by + names.length) % names.length);
  const rightCount = heights.filter((own, bar) => own === key?.[bar]).length;

  return (
    <Card>
      <Board
        {...board}
        height={bottom + size + 18}
        label={describeBars(question).join(' ')}
        onPick={marking ? undefined : pick}
      >
        <Label x={0} y={size / 2 + 1} anchor="start" text={unit} />
        <GridLines
          axis={scale}
          size={size}
          ends={(place) => [
            { x: left, y: toY(place) },
            { x: board.width, y: toY(place) },
          ]}
        />
        {named.labels.map(({ text, hue }, bar) => {
          const [x, y] = [left + room * (bar + 1 / 2), toY(heights[bar] ?? 0)];
          const wanted = key ? toY(key[bar] ?? 0) : y;
          return (
            <Fragment key={bar}>
              <Rect
                x={x - room * 0.32}
                y={y}
                width={room * 0.64}
                height={bottom - y}
                rx={3}
                fill={hues[hue].ink}
              />
              {!marking && <Handle at={{ x, y }} ink={hues[hue].ink} glows={bar === active} />}
              {wanted !== y && (
                <Line
                  x1={x - room * 0.42}
                  x2={x + room * 0.42}
                  y1={wanted}
                  y2={wanted}
                  stroke={hues.good.ink}
                  strokeWidth={4}
                  strokeLinecap="round"
                />
              )}
              <Label x={x} y={bottom + size / 2 + 15} text={text} />
            </Fragment>
          );
        })}
      </Board>
      <Key entries={named.key} />
      {!marking && (
        <Arrows
          arrows={[
            { label: 'Previous bar', icon: 'chevron-back', onPress: turnTo(-1) },
            { label: 'Lower the bar', icon: 'arrow-down', onPress: () => raise(active, height - 1) },
            { label: 'Raise the bar', icon: 'arrow-up', onPress: () => raise(active, height + 1) },
            { label: 'Next bar', icon: 'chevron-forward', onPress: turnTo(1) },
          ]}
        />
      )}
      <Readout
        text={
          marking
            ? `${rightCount} of ${names.length} bars right`
            : `${names[active]} is ${placeInWords(scale, height)}`
        }
        verdict={verdictIf(marking?.right)}
      />
    </Card>
  );
}
