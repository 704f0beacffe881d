import { textWidth, wrapped } from '@stepwell/domain/core/wrapping';
import { quantityOf } from '@stepwell/domain/questions/quantity';
import { letterOf } from '@stepwell/domain/questions/shown';
import { Fragment } from 'react';
import Svg, { Circle, Line, Polyline, Rect } from 'react-native-svg';
import { useTheme } from '../../theme/useTheme';
import { Text } from '../kit/Text';
import { Key, Label, useLabelSize, type DrawingProps } from './drawing';
import { axisFor, scale } from './geometry';

const PLOT_HEIGHT = 150;
const MOST_NAME_LINES = 3;
/** An axis starts at zero, unless a line stays above this share of its peak and would look flat. */
const FLAT_ABOVE = 0.8;

/** A bar or line chart. Where the names or the values do not fit their columns, both move to a key. */
export function ChartDrawing({ diagram: { style, unit, points }, width }: DrawingProps<'chart'>) {
  const { colours } = useTheme();
  const { ink } = colours.hues.accent;
  const { size, laneHeight } = useLabelSize();
  const values = points.map(({ value }) => value);
  const isNearlyFlat = style === 'line' && Math.min(...values) > FLAT_ABOVE * Math.max(...values);
  const axis = axisFor(isNearlyFlat ? values : [0, ...values], 5);
  const left = Math.max(...axis.ticks.map((tick) => textWidth(quantityOf(tick), size))) + 8;
  const floor = laneHeight + PLOT_HEIGHT;
  const y = scale(axis.ends, [floor, laneHeight]);
  const column = (width - left) / points.length;
  const x = (place: number) => left + (place + 0.5) * column;
  const barWidth = Math.min(56, column * 0.68);

  const nameSize = size - 1;
  const font = { fontSize: nameSize, lineHeight: size + 2, letterSpacing: 0 };
  const written = points.map(({ label }) => wrapped(label, column - 2, font, Infinity).lines);
  const fits =
    written.every((lines) => lines.length <= MOST_NAME_LINES) &&
    [...written.flat(), ...values.map((value) => quantityOf(value))].every(
      (text) => textWidth(text, nameSize) <= column,
    );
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
        {style === 'line' && (
          <Polyline
            points={values.map((value, place) => `${x(place)},${y(value)}`).join(' ')}
            fill="none"
            stroke={ink}
            strokeWidth={3}
            strokeLinejoin="round"
          />
        )}
        {values.map((value, place) => (
          <Fragment key={place}>
            {style === 'bar' ? (
              <Rect
                x={x(place) - barWidth / 2}
                y={y(value)}
                width={barWidth}
                height={floor - y(value)}
                rx={4}
                fill={ink}
              />
            ) : (
              <Circle cx={x(place)} cy={y(value)} r={6} fill={ink} stroke={colours.card} strokeWidth={2} />
            )}
            {fits && (
              <Label x={x(place)} y={y(value) - laneHeight * 0.6} text={quantityOf(value)} size={nameSize} />
            )}
            {names[place]?.map((line, row) => (
              <Label
                key={row}
                x={x(place)}
                y={floor + 10 + (row + 0.5) * (size + 2)}
                text={line}
                size={nameSize}
              />
            ))}
          </Fragment>
        ))}
      </Svg>
      {!fits && (
        <Key
          entries={points.map(({ label, value }, place) => ({
            text: `${letterOf(place)}: ${label}, ${quantityOf(value, unit)}`,
            hue: 'accent',
          }))}
        />
      )}
    </>
  );
}
