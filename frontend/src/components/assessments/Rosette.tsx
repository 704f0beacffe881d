import Svg, { Circle, Path } from 'react-native-svg';
import type { HueName } from '../../theme/colours';
import { useTheme } from '../../theme/useTheme';
import { P } from '../pictures/stage';

const RIBBONS = 'M14 28L7 47l8-2l5 7l5-19zM34 28l7 19l-8-2l-5 7l-5-19z';
const STAR = 'M24 11l3 6.5l7 1l-5 5l1.2 7L24 27l-6.2 3.5l1.2-7l-5-5l7-1z';

/** A module's medal. It is an outline until it is won. */
export function Rosette({ hue, won }: { hue: HueName; won: boolean }) {
  const { colours, cramped } = useTheme();
  const { ink, tint } = colours.hues[hue];
  if (cramped) return null;
  return (
    <Svg aria-hidden width={48} height={54} viewBox="0 0 48 54">
      <Path d={RIBBONS} fill={ink} opacity={won ? 1 : 0.35} />
      <Circle
        cx={24}
        cy={21}
        r={18}
        fill={won ? P.yellow : tint}
        stroke={won ? P.gold : ink}
        strokeWidth={won ? 4 : 2}
      />
      <Path
        d={STAR}
        fill={won ? P.darkWood : 'none'}
        stroke={won ? P.darkWood : ink}
        strokeWidth={1.6}
        strokeLinejoin="round"
      />
    </Svg>
  );
}
