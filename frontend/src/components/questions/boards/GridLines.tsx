import { textWidth } from '@stepwell/domain/core/wrapping';
import { labelAt, placesOn, valueAt, type Graduation } from '@stepwell/domain/questions/maths/graduation';
import { Fragment } from 'react';
import { Line } from 'react-native-svg';
import { useTheme } from '../../../theme/useTheme';
import { Label } from '../../diagrams/drawing';
import { between, type Spot } from './Board';

/** The room that an upright axis needs for its numbers. */
export const gutterFor = (axis: Graduation, size: number) =>
  Math.max(
    ...placesOn(axis).map((place) => (place % axis.every ? 0 : textWidth(labelAt(axis, place), size))),
  ) + 12;

interface GridLinesProps {
  axis: Graduation;
  /** The two ends of the line for one mark. Its number stands beyond the first. */
  ends: (place: number) => [Spot, Spot];
  size: number;
}

export function GridLines({ axis, ends, size }: GridLinesProps) {
  const { colours } = useTheme();
  return placesOn(axis).map((place) => {
    const [from, to] = ends(place);
    const [isAxis, isNumbered] = [valueAt(axis, place) === 0, place % axis.every === 0];
    const label =
      from.y === to.y
        ? { x: from.x - 8, y: from.y, anchor: 'end' as const }
        : { x: from.x, y: from.y + size };
    return (
      <Fragment key={place}>
        <Line
          {...between(from, to)}
          stroke={isAxis ? colours.text : colours.edge}
          strokeWidth={isAxis ? 2 : 1}
          opacity={isAxis || isNumbered ? 0.9 : 0.45}
        />
        {isNumbered && <Label {...label} text={labelAt(axis, place)} size={size} tone="quiet" />}
      </Fragment>
    );
  });
}
