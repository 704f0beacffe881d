import { Fragment, memo } from 'react';
import { Defs, RadialGradient, Stop } from 'react-native-svg';
import { PALETTES, type HueName } from '../../../theme/colours';
import { useTheme } from '../../../theme/useTheme';

/** The light theme's inks are dark enough for text, which is too dull for something that glows. */
const VIVID: Record<HueName, string> = {
  accent: '#3B6CF6',
  good: '#16A34A',
  danger: '#EF4444',
  amber: '#E07B06',
  blue: '#0A95DB',
  teal: '#0D9F90',
  pink: '#EC4899',
  purple: '#9B55F7',
  neutral: '#6B7280',
};
const HUES = Object.keys(VIVID) as HueName[];
export const WHITE = '#FFFFFF';

export const lightOf = (hue: HueName, dark: boolean) => (dark ? PALETTES.dark.hues[hue].ink : VIVID[hue]);

/** `paints` names one drawing's gradients. A page cannot use those of a drawing on a hidden screen. */
export const paintOf = (paints: string, kind: 'glow' | 'orb', hue: HueName) =>
  `url(#${paints}-${kind}-${hue})`;

export const Paints = memo(function Paints({ id }: { id: string }) {
  const { dark } = useTheme();
  return (
    <Defs>
      {HUES.map((hue) => (
        <Fragment key={hue}>
          <RadialGradient id={`${id}-glow-${hue}`}>
            {[1, 0.72, 0.36, 0.13, 0.03, 0].map((opacity, index) => (
              <Stop
                key={opacity}
                offset={index / 5}
                stopColor={dark ? VIVID[hue] : lightOf(hue, true)}
                stopOpacity={opacity}
              />
            ))}
          </RadialGradient>
          <RadialGradient id={`${id}-orb-${hue}`} fx="42%" fy="38%">
            <Stop offset={0} stopColor={WHITE} />
            <Stop offset={dark ? 0.68 : 0.5} stopColor={lightOf(hue, true)} />
            <Stop offset={1} stopColor={VIVID[hue]} />
          </RadialGradient>
        </Fragment>
      ))}
    </Defs>
  );
});
