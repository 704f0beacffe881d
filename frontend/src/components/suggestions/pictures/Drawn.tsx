import { Path } from 'react-native-svg';
import type { Shape } from './shapes';

/** Paints shapes in order, inside an Svg. */
export function Drawn({ shapes }: { shapes: readonly Shape[] }) {
  return shapes.map(([colour, path, line], place) =>
    line ? (
      <Path
        key={place}
        d={path}
        fill="none"
        stroke={colour}
        strokeWidth={line}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    ) : (
      <Path key={place} d={path} fill={colour} />
    ),
  );
}
