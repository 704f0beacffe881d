import { sumBy } from '@stepwell/domain/core/numbers';
import { quantityOf } from '@stepwell/domain/questions/quantity';
import { letterOf } from '@stepwell/domain/questions/shown';
import { Fragment } from 'react';
import Svg, { Path } from 'react-native-svg';
import { seriesHue } from '../../theme/colours';
import { useTheme } from '../../theme/useTheme';
import { Key, Label, type DrawingProps } from './drawing';

const RADIUS = 96;
/** A thinner slice has no room for its letter. */
const THINNEST_LETTERED = 0.04;

/** The point that is a share of a turn clockwise from the top. */
function pointAt(turn: number, reach = RADIUS - 2) {
  return {
    x: RADIUS + reach * Math.sin(2 * Math.PI * turn),
    y: RADIUS - reach * Math.cos(2 * Math.PI * turn),
  };
}

/** Two arcs, so that a slice of more than half, or the whole, needs no special case. */
function slicePath(start: number, share: number): string {
  const [first, ...rest] = [0, 0.5, 1]
    .map((part) => pointAt(start + part * share))
    .map(({ x, y }) => `${x} ${y}`);
  return `M${RADIUS} ${RADIUS}L${first}${rest.map((end) => `A${RADIUS - 2} ${RADIUS - 2} 0 0 1 ${end}`).join('')}Z`;
}

export function PieDrawing({ diagram: { points, unit } }: DrawingProps<'chart'>) {
  const { colours } = useTheme();
  const sumOf = (some: typeof points) => sumBy(some, ({ value }) => value);
  const total = sumOf(points) || 1;
  return (
    <>
      <Svg width={2 * RADIUS} height={2 * RADIUS} style={{ alignSelf: 'center' }}>
        {points.map(({ value }, place) => {
          const [start, share] = [sumOf(points.slice(0, place)) / total, value / total];
          return (
            <Fragment key={place}>
              <Path
                d={slicePath(start, share)}
                fill={colours.hues[seriesHue(place)].ink}
                stroke={colours.card}
                strokeWidth={2}
                strokeLinejoin="round"
              />
              {share >= THINNEST_LETTERED && (
                <Label {...pointAt(start + share / 2, RADIUS * 0.66)} text={letterOf(place)} tone="page" />
              )}
            </Fragment>
          );
        })}
      </Svg>
      <Key
        entries={points.map(({ label, value }, place) => ({
          text: `${letterOf(place)}: ${label}, ${quantityOf(value, unit)}`,
          hue: seriesHue(place),
        }))}
      />
    </>
  );
}
