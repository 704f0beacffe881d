import { textWidth } from '@stepwell/domain/core/wrapping';
import { quantityOf } from '@stepwell/domain/questions/quantity';
import { Fragment } from 'react';
import Svg, { Circle, Line } from 'react-native-svg';
import { useTheme } from '../../theme/useTheme';
import { Stack } from '../kit/Layout';
import { Text } from '../kit/Text';
import { Callouts, Key, Label, lettered, useLabelSize, type DrawingProps } from './drawing';
import { axisFor, inLanes, scale, thinned } from './geometry';

const MOST_SQUARES = 14;
/** Leaves a square to spare beyond the furthest point. */
const MARGIN = 1.05;

function gridFor(values: number[]) {
  const whole = values.every(Number.isInteger);
  const beyond = (value: number) =>
    whole ? Math.sign(value) * Math.ceil(Math.abs(value) * MARGIN) : value * MARGIN;
  const covered = [0, ...values.map(beyond)];
  const fine = axisFor(covered, MOST_SQUARES);
  // A coarser grid is better if only its lines pass through every point.
  const exact = [fine, axisFor(covered, MOST_SQUARES / 2)].find(({ ticks }) =>
    values.every((value) => ticks.includes(value)),
  );
  return exact ?? fine;
}

/** Reading a point from the grid is often the task, so its coordinates are never written. */
export function PlotDrawing({
  diagram: { xLabel, yLabel, points, line },
  width: room,
}: DrawingProps<'plot'>) {
  const { colours } = useTheme();
  const { size, laneHeight } = useLabelSize();
  const everything = [...points, ...(line ?? [])];
  const across = gridFor(everything.map((point) => point.x));
  const up = gridFor(everything.map((point) => point.y));
  const widest = (ticks: number[]) => Math.max(...ticks.map((tick) => textWidth(quantityOf(tick), size)));

  const width = Math.min(room, 420);
  const [left, right] = [widest(up.ticks) + 8, width - widest(across.ticks) / 2];
  const [top, bottom] = [laneHeight / 2, laneHeight / 2 + (right - left) * 0.9];
  const x = scale(across.ends, [left, right]);
  const y = scale(up.ends, [bottom, top]);
  const rule = (tick: number) =>
    tick === 0 ? { stroke: colours.quiet, strokeWidth: 2 } : { stroke: colours.edge, opacity: 0.45 };
  const { labels, key } = lettered(
    points.map((point) => ({
      text: point.label ?? '',
      hue: 'accent' as const,
      at: x(point.x),
      stemFrom: y(point.y),
    })),
    width / 2,
    size,
  );

  return (
    <Stack gap="xs" style={{ width, alignSelf: 'center' }}>
      <Text variant="caption" tone="quiet">
        {yLabel}
      </Text>
      <Svg width={width} height={bottom + laneHeight}>
        {across.ticks.map((tick) => (
          <Line key={tick} x1={x(tick)} x2={x(tick)} y1={top} y2={bottom} {...rule(tick)} />
        ))}
        {up.ticks.map((tick) => (
          <Line key={tick} x1={left} x2={right} y1={y(tick)} y2={y(tick)} {...rule(tick)} />
        ))}
        {thinned(across.ticks, right - left, widest(across.ticks) + 3).map((tick) => (
          <Label key={tick} x={x(tick)} y={bottom + laneHeight * 0.62} text={quantityOf(tick)} tone="quiet" />
        ))}
        {thinned(up.ticks, bottom - top, size + 2).map((tick) => (
          <Label key={tick} x={left - 8} y={y(tick)} text={quantityOf(tick)} tone="quiet" anchor="end" />
        ))}
        {line && (
          <Line
            x1={x(line[0].x)}
            y1={y(line[0].y)}
            x2={x(line[1].x)}
            y2={y(line[1].y)}
            stroke={colours.hues.teal.ink}
            strokeWidth={2.5}
            strokeLinecap="round"
          />
        )}
        {labels.map((label, place) => {
          const lift = label.stemFrom < 1.5 * laneHeight ? -0.85 : 0.85;
          return (
            <Fragment key={place}>
              {!!label.text && (
                <Callouts
                  callouts={inLanes([label], width, size)}
                  middleOf={() => label.stemFrom - lift * laneHeight}
                />
              )}
              <Circle
                cx={label.at}
                cy={label.stemFrom}
                r={6}
                fill={colours.hues.accent.ink}
                stroke={colours.card}
                strokeWidth={1.5}
              />
            </Fragment>
          );
        })}
      </Svg>
      <Text variant="caption" tone="quiet" style={{ textAlign: 'right' }}>
        {xLabel}
      </Text>
      <Key entries={key} />
    </Stack>
  );
}
