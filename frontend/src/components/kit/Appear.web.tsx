import { useEffectEvent, useLayoutEffect, useRef } from 'react';
import { View } from 'react-native';
import { useTheme } from '../../theme/useTheme';
import { LIFT, POP, type AppearProps } from './appearProps';

const SLOWING = 'cubic-bezier(0.33, 1, 0.67, 1)';
const OVERSHOOTING = 'cubic-bezier(0.33, 1.83, 0.67, 1)';

/** The browser plays it, because on the web `Animated` draws the view again for every frame. */
export function Appear({ delay = 0, rise = LIFT.rise, pop = false, ...props }: AppearProps) {
  const { reducedMotion } = useTheme();
  const view = useRef<View & HTMLElement>(null);

  const play = useEffectEvent(() => {
    if (reducedMotion) return;
    view.current?.animate(
      pop
        ? { transform: [`scale(${POP.fromScale})`, 'none'] }
        : { transform: [`translateY(${rise}px)`, 'none'], opacity: [0, 1] },
      { delay, duration: (pop ? POP : LIFT).ms, easing: pop ? OVERSHOOTING : SLOWING, fill: 'backwards' },
    );
  });
  useLayoutEffect(() => play(), []);

  return <View ref={view} {...props} />;
}
