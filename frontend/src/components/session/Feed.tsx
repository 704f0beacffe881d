import { createContext, useCallback, useContext, useEffect, useRef, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useKeyboardOpen, useRoomToPin } from '../../hooks/session/useRoom';
import { space } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import { Stack } from '../kit/Layout';
import { COLUMN, Screen, type ScreenProps } from '../kit/Screen';

const BringIntoView = createContext<((view: View, roomAbove: number) => void) | null>(null);

/** A screen that follows what arrives in it. `pinned` stays at the top, while there is room for it. */
export function Feed({ pinned, children, ...screen }: ScreenProps & { pinned: ReactNode }) {
  const { reducedMotion, colours } = useTheme();
  const hasRoom = useRoomToPin();
  const isTyping = useKeyboardOpen();
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const contentTop = useRef(0);

  const bringIntoView = useCallback(
    (view: View, roomAbove: number) => {
      if (!content.current) return;
      view.measureLayout(content.current, (_x, top) => {
        const y = top < 1 ? 0 : contentTop.current + top - roomAbove;
        scroller.current?.scrollTo({ y: Math.max(0, y), animated: !reducedMotion });
      });
    },
    [reducedMotion],
  );

  const items = (
    <View
      ref={content}
      collapsable={false}
      style={{ gap: space.lg }}
      onLayout={({ nativeEvent }) => (contentTop.current = nativeEvent.layout.y)}
    >
      <BringIntoView value={bringIntoView}>{children}</BringIntoView>
    </View>
  );
  if (!hasRoom) {
    return (
      <Screen {...screen} scrollRef={scroller}>
        {pinned}
        {items}
      </Screen>
    );
  }
  return (
    <Screen {...screen} frame="fixed">
      <Stack gap="sm" style={[COLUMN, { paddingHorizontal: space.lg }, isTyping && { display: 'none' }]}>
        {pinned}
      </Stack>
      <ScrollView
        ref={scroller}
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        style={{ borderTopWidth: 1, borderColor: colours.divider }}
        contentContainerStyle={[COLUMN, { paddingHorizontal: space.lg, paddingTop: space.lg }]}
      >
        {items}
      </ScrollView>
    </Screen>
  );
}

/** Scrolls the feed to its children when they first appear, and again whenever `cue` changes. */
export function InView({
  cue,
  roomAbove = 96,
  children,
}: {
  cue?: string | number;
  roomAbove?: number;
  children?: ReactNode;
}) {
  const bringIntoView = useContext(BringIntoView);
  const view = useRef<View>(null);
  useEffect(() => {
    const frame = requestAnimationFrame(() => view.current && bringIntoView?.(view.current, roomAbove));
    return () => cancelAnimationFrame(frame);
  }, [bringIntoView, cue, roomAbove]);
  return (
    <View ref={view} collapsable={false}>
      {children}
    </View>
  );
}

/** Finished steps stay where they are. */
export function Settled({ children }: { children: ReactNode }) {
  return <BringIntoView value={null}>{children}</BringIntoView>;
}
