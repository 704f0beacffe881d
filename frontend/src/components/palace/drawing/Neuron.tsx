import type { Disc } from '@stepwell/domain/core/geometry';
import { memo } from 'react';
import { Circle } from 'react-native-svg';
import type { HueName } from '../../../theme/colours';
import { useTheme } from '../../../theme/useTheme';
import { lightOf, paintOf } from './Paints';

const LEAST_RADIUS = 0.3;
const GLOW_RADII = 3.4;

interface NeuronProps extends Disc {
  hue: HueName;
  due: boolean;
  paints: string;
  testID: string;
}

/** A lit orb, or a hollow dashed ring when it is due for revision. */
export const Neuron = memo(function Neuron({ x, y, radius, hue, due, paints, testID }: NeuronProps) {
  const { colours, dark } = useTheme();
  // A gradient is sized from its shape, and Android refuses one with no radius.
  if (radius < LEAST_RADIUS) return null;
  const body = { testID, cx: x, cy: y, r: radius, stroke: lightOf(hue, dark) };
  if (due) {
    const dash = (2 * Math.PI * radius) / (radius < 9 ? 6 : 10);
    return (
      <Circle
        {...body}
        fill={colours.hues[hue].tint}
        strokeWidth={Math.min(2, radius / 4)}
        strokeLinecap="round"
        strokeDasharray={[dash / 2, dash / 2]}
      />
    );
  }
  return (
    <>
      <Circle cx={x} cy={y} r={radius * GLOW_RADII} fill={paintOf(paints, 'glow', hue)} />
      <Circle {...body} fill={paintOf(paints, 'orb', hue)} strokeWidth={1} />
    </>
  );
});
