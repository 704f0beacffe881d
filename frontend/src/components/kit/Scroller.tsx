import { createContext, useCallback, useImperativeHandle, useRef, type Ref } from 'react';
import { ScrollView, type ScrollViewProps, type View } from 'react-native';
import { space } from '../../theme/metrics';

/** Scrolls just far enough to show the foot of a view. */
export const Reveal = createContext<((view: View) => void) | null>(null);

/** A scrolling area that can hold text fields. */
export function Scroller({
  ref,
  onScroll,
  children,
  ...props
}: ScrollViewProps & { ref?: Ref<ScrollView | null> }) {
  const scroller = useRef<ScrollView>(null);
  const scrolled = useRef(0);
  useImperativeHandle<ScrollView | null, ScrollView | null>(ref, () => scroller.current, []);

  const reveal = useCallback((view: View) => {
    scroller.current?.getNativeScrollRef()?.measureInWindow((_x, roomTop, _width, room) => {
      view.measureInWindow((_left, top, _wide, height) => {
        const hidden = top + height + space.sm - (roomTop + room);
        if (hidden > 0) scroller.current?.scrollTo({ y: scrolled.current + hidden, animated: false });
      });
    });
  }, []);

  return (
    <ScrollView
      ref={scroller}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      onScroll={(event) => {
        scrolled.current = event.nativeEvent.contentOffset.y;
        onScroll?.(event);
      }}
      {...props}
    >
      <Reveal value={reveal}>{children}</Reveal>
    </ScrollView>
  );
}
