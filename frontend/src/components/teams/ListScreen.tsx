import { createContext, useCallback, useRef } from 'react';
import { View, type ScrollView } from 'react-native';
import { space } from '../../theme/metrics';
import { Screen, type ScreenProps } from '../shell/Screen';

export const ScrollToView = createContext<((view: View | null) => void) | null>(null);

/** A screen that a list inside it can scroll, so that each new page is read from its top. */
export function ListScreen({ children, ...screen }: ScreenProps) {
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const scrollToView = useCallback((view: View | null) => {
    if (!content.current) return;
    view?.measureLayout(content.current, (_x, y) => scroller.current?.scrollTo({ y, animated: false }));
  }, []);
  return (
    <Screen {...screen} scrollRef={scroller}>
      <View ref={content} collapsable={false} style={{ gap: space.lg }}>
        <ScrollToView value={scrollToView}>{children}</ScrollToView>
      </View>
    </Screen>
  );
}
