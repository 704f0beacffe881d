import { TouchableRipple } from 'react-native-paper';
import { useTheme } from '../../theme/useTheme';
import type { PressSurfaceProps } from './pressSurfaceProps';

/** Paper's `borderless` clips to the corners, but would also make Android's ripple an unbounded circle. */
const ANDROID_RIPPLE = { color: 'rgba(128, 128, 128, 0.3)', borderless: false, foreground: true };

/** Shows that it is pressed, in the phone's own way. */
export function PressSurface({ style, children, ...control }: PressSurfaceProps) {
  const { reducedMotion } = useTheme();
  return (
    <TouchableRipple
      borderless
      background={ANDROID_RIPPLE}
      // Reduced motion turns the ripple off.
      style={({ pressed }) => [style, pressed && reducedMotion && { opacity: 0.7 }]}
      {...control}
    >
      <>{children}</>
    </TouchableRipple>
  );
}
