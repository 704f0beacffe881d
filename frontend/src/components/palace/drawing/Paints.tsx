import { Fragment, memo } from 'react';
import { Defs, RadialGradient, Stop } from 'react-native-svg';
import { PALETTES, type HueName } from '../../../theme/colours';
import { useTheme } from '../../../theme/useTheme';

/** The light theme's inks are dark enough for text, which is too dull for something that glows. */
const VIVID: Record<HueName, string> = {
  accent: '#4C63F5',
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
/** At night an orb is lit from inside, and by day from above. */
const HIGHLIGHT = { fx: '40%', fy: '34%' };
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
          <RadialGradient id={`${id}-orb-${hue}`} {...(!dark && HIGHLIGHT)}>
            <Stop offset={dark ? 0.16 : 0} stopColor={WHITE} />
            <Stop offset={dark ? 0.9 : 0.55} stopColor={lightOf(hue, true)} />
            <Stop offset={1} stopColor={lightOf(hue, dark)} />
          </RadialGradient>
        </Fragment>
      ))}
    </Defs>
  );
});
