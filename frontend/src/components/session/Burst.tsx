import type { ReactNode } from 'react';
import Svg, { Circle, Rect } from 'react-native-svg';
import { PALETTES, seriesHue } from '../../theme/colours';
import { useTheme } from '../../theme/useTheme';
import { Appear } from '../kit/Appear';

const SIDE = 168;
const SPECKS = 14;

/** A ring of confetti round its child. A hero card is dark in every theme, so it needs the bright colours. */
export function Burst({ onHero, children }: { onHero?: boolean; children: ReactNode }) {
  const { colours } = useTheme();
  const { hues } = onHero ? PALETTES.dark : colours;
  return (
    <Appear
      pop
      style={{
        width: SIDE,
        height: SIDE,
        alignSelf: 'center',
        alignItems: 'center',
        justifyContent: 'center',
      }}
    >
      <Svg aria-hidden width={SIDE} height={SIDE} viewBox="-84 -84 168 168" style={{ position: 'absolute' }}>
        {Array.from({ length: SPECKS }, (_, place) => {
          const speck = {
            fill: hues[seriesHue(place)].ink,
            transform: `rotate(${(360 * place) / SPECKS})`,
          };
          return place % 2 === 0 ? (
            <Rect key={place} x={-2} y={-80} width={4} height={13} rx={2} {...speck} />
          ) : (
            <Circle key={place} cy={-66} r={3} {...speck} />
          );
        })}
      </Svg>
      {children}
    </Appear>
  );
}
