import { textWidth, wrapped } from '@stepwell/domain/core/wrapping';
import { quantityOf } from '@stepwell/domain/questions/quantity';
import { letterOf } from '@stepwell/domain/questions/shown';
import { Fragment } from 'react';
import Svg, { Circle, Line, Polyline, Rect } from 'react-native-svg';
import { seriesHue } from '../../theme/colours';
import { useTheme } from '../../theme/useTheme';
import { Text } from '../kit/Text';
import { Key, Label, useLabelSize, type DrawingProps } from './drawing';
import { axisFor, scale } from './geometry';

const PLOT_HEIGHT = 150;
const MOST_NAME_LINES = 3;
/** An axis starts at zero, unless a line stays above this share of its peak and would look flat. */
const FLAT_ABOVE = 0.8;

/** A bar or line chart. Where the names or the values do not fit their columns, both move to a key. */
export function ChartDrawing({
  diagram: { style, unit, points, series, hideValues },
  width,
}: DrawingProps<'chart'>) {
  const { colours } = useTheme();
  const { size, laneHeight } = useLabelSize();
  const sets = [
    points.map(({ value }) => value),
    ...(series ? [points.map(({ second = 0 }) => second)] : []),
  ];
  const values = sets.flat();
  const isNearlyFlat = style === 'line' && Math.min(...values) > FLAT_ABOVE * Math.max(...values);
  const axis = axisFor(isNearlyFlat ? values : [0, ...values], hideValues ? 10 : 5);
  const left = Math.max(...axis.ticks.map((tick) => textWidth(quantityOf(tick), size))) + 8;
  const floor = laneHeight + Math.max(PLOT_HEIGHT, axis.ticks.length * (size + 5));
  const y = scale(axis.ends, [floor, laneHeight]);
  const column = (width - left) / points.length;
  const x = (place: number) => left + (place + 0.5) * column;
  const barWidth = Math.min(56, (column * 0.72) / sets.length);

  const nameSize = size - 1;
  const font = { fontSize: nameSize, lineHeight: size + 2, letterSpacing: 0 };
  const written = points.map(({ label }) => wrapped(label, column - 2, font, Infinity).lines);
  const valueRoom = series && style === 'bar' ? barWidth + 2 : column;
  const fits =
    written.every((lines) => lines.length <= MOST_NAME_LINES) &&
    written.flat().every((line) => textWidth(line, nameSize) <= column) &&
    (hideValues || values.every((value) => textWidth(quantityOf(value), nameSize) <= valueRoom));
  const names = fits ? written : points.map((_, place) => [letterOf(place)]);
  const height = floor + 12 + Math.max(...names.map((lines) => lines.length)) * (size + 2);

  return (
    <>
      {!!unit && (
        <Text variant="caption" tone="quiet">
          {unit}
        </Text>
      )}
      <Svg width={width} height={height}>
        {axis.ticks.map((tick, place) => (
          <Fragment key={tick}>
            <Line
              x1={left}
              x2={width}
              y1={y(tick)}
              y2={y(tick)}
              stroke={colours.edge}
              opacity={place === 0 ? 1 : 0.3}
            />
            <Label x={left - 8} y={y(tick)} text={quantityOf(tick)} tone="quiet" anchor="end" />
          </Fragment>
        ))}
        {sets.map((set, which) => {
          const { ink, tint } = colours.hues[seriesHue(which)];
          // The second series is hollow or dashed, so that colour is not all that tells it apart.
          const look = { fill: which ? tint : ink, stroke: ink, strokeWidth: 2 };
          const middle = (place: number) =>
            x(place) + (style === 'bar' ? (which - (sets.length - 1) / 2) * barWidth : 0);
          const isUnder = (value: number, place: number) =>
            style === 'line' && value < (sets[1 - which]?.[place] ?? 0);
          return (
            <Fragment key={which}>
              {style === 'line' && (
                <Polyline
                  points={set.map((value, place) => `${x(place)},${y(value)}`).join(' ')}
                  fill="none"
                  stroke={ink}
                  strokeWidth={3}
                  strokeDasharray={which ? '6 5' : undefined}
                  strokeLinejoin="round"
                />
              )}
              {set.map((value, place) => (
                <Fragment key={place}>
                  {style === 'bar' ? (
                    <Rect
                      x={middle(place) - barWidth / 2 + 1.5}
                      y={y(value) + 1}
                      width={barWidth - 3}
                      height={Math.max(0, floor - y(value) - 2)}
                      rx={3}
                      {...look}
                    />
                  ) : (
                    <Circle cx={x(place)} cy={y(value)} r={4.5} {...look} />
                  )}
                  {fits && !hideValues && (
                    <Label
                      x={middle(place)}
                      y={y(value) + laneHeight * (isUnder(value, place) ? 0.6 : -0.6)}
                      text={quantityOf(value)}
                      size={nameSize}
                    />
                  )}
                </Fragment>
              ))}
            </Fragment>
          );
        })}
        {names.flatMap((lines, place) =>
          lines.map((line, row) => (
            <Label
              key={`${place} ${row}`}
              x={x(place)}
              y={floor + 10 + (row + 0.5) * (size + 2)}
              text={line}
              size={nameSize}
            />
          )),
        )}
      </Svg>
      {series && (
        <Key
          entries={series.map((name, which) => ({
            text: `${name} (${which ? 'hollow' : 'solid'})`,
            hue: seriesHue(which),
          }))}
        />
      )}
      {!fits && (
        <Key
          entries={points.map(({ label }, place) => ({
            text: [
              `${letterOf(place)}: ${label}`,
              ...(hideValues ? [] : sets.map((set) => quantityOf(set[place] ?? 0, unit))),
            ].join(', '),
            hue: 'accent',
          }))}
        />
      )}
    </>
  );
}
