import { BADGES, type BadgeCode, type BadgeFamily } from '@stepwell/domain/achievements/badges';
import { useId } from 'react';
import { View } from 'react-native';
import Svg, { Defs, G, LinearGradient, Path, Stop } from 'react-native-svg';
import { useTheme } from '../../theme/useTheme';
import { EMBLEMS } from './emblems';

/** A closed shape round the centre of a 100 × 100 box, whose corners take the radii in turn. */
function polygon(corners: number, radii: number[]): string {
  const points = Array.from({ length: corners }, (_, corner) => {
    const angle = (2 * Math.PI * corner) / corners;
    const radius = radii[corner % radii.length] ?? 0;
    return `${50 + radius * Math.sin(angle)} ${50 - radius * Math.cos(angle)}`;
  });
  return `M${points.join('L')}z`;
}

const FRAMES: Record<BadgeFamily, { shape: string; light: string; deep: string }> = {
  learning: { shape: polygon(6, [45]), light: '#818CF8', deep: '#4338CA' },
  revising: { shape: polygon(8, [44]), light: '#14B8A6', deep: '#0F5F6E' },
  returning: { shape: polygon(24, [45, 39]), light: '#FB7A3C', deep: '#BE185D' },
  proving: {
    shape: 'M50 6L87 17V50C87 73 69 87 50 95C31 87 13 73 13 50V17z',
    light: '#C084FC',
    deep: '#6D28D9',
  },
};

const ROUNDED = { strokeLinecap: 'round', strokeLinejoin: 'round' } as const;

/** Each family has its own shape and colours. A locked badge is a plain outline. */
export function BadgeArt({ code, earned, size }: { code: BadgeCode; earned: boolean; size: number }) {
  const { colours } = useTheme();
  const gradient = useId();
  const { shape, light, deep } = FRAMES[BADGES[code].family];
  const { lines, white, gold, detail } = EMBLEMS[code];
  const paint = earned
    ? { frame: `url(#${gradient})`, white: '#FFFFFF', gold: '#FCD34D', detail: deep }
    : { frame: colours.raised, white: colours.edge, gold: colours.quiet, detail: colours.raised };
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Defs>
          <LinearGradient id={gradient} x1="0.2" y1="0" x2="0.8" y2="1">
            <Stop offset="0" stopColor={light} />
            <Stop offset="1" stopColor={deep} />
          </LinearGradient>
        </Defs>
        <Path d={shape} fill={paint.frame} stroke={paint.frame} strokeWidth={8} {...ROUNDED} />
        <Path
          d={shape}
          transform="translate(6 6) scale(0.88)"
          fill="none"
          stroke={paint.white}
          strokeOpacity={0.4}
          strokeWidth={2}
          strokeDasharray={earned ? undefined : '2 6'}
          {...ROUNDED}
        />
        <G transform="translate(26 25)" {...ROUNDED}>
          {lines && <Path d={lines} fill="none" stroke={paint.white} strokeWidth={3} />}
          {white && <Path d={white} fill={paint.white} stroke={paint.white} strokeWidth={2} />}
          {gold && <Path d={gold} fill={paint.gold} stroke={paint.gold} strokeWidth={2} />}
          {detail && <Path d={detail} fill="none" stroke={paint.detail} strokeWidth={3} />}
        </G>
      </Svg>
    </View>
  );
}
