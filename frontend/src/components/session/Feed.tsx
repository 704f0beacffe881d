import { clamp } from '@stepwell/domain/core/numbers';
import { createContext, useCallback, useContext, useEffect, useRef, useState, type ReactNode } from 'react';
import { View, type ScrollView, type ScrollViewProps } from 'react-native';
import { useKeyboardOpen } from '../../hooks/session/useKeyboardOpen';
import { useRoomToPin } from '../../hooks/session/useRoomToPin';
import { space } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import { Stack } from '../kit/Layout';
import { COLUMN, Screen, type ScreenProps } from '../shell/Screen';
import { Scroller } from '../kit/Scroller';

/** Shows the start of whatever follows. */
const ROOM_BELOW = 96;

const BringIntoView = createContext<((view: View, toTop: boolean) => void) | null>(null);

const FeedHeight = createContext(0);

/** A screen that follows what arrives in it. `pinned` stays at the top, while there is room for it. */
export function Feed({ pinned, children, ...screen }: ScreenProps & { pinned: ReactNode }) {
  const { reducedMotion } = useTheme();
  const hasRoom = useRoomToPin();
  const isTyping = useKeyboardOpen();
  const [height, setHeight] = useState(0);
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const contentTop = useRef(0);
  const scrolled = useRef(0);
  const onScroll: ScrollViewProps['onScroll'] = ({ nativeEvent }) =>
    (scrolled.current = nativeEvent.contentOffset.y);

  const bringIntoView = useCallback(
    (view: View, toTop: boolean) =>
      scroller.current?.getNativeScrollRef()?.measureInWindow((_x, _y, _width, room) => {
        if (!content.current) return;
        view.measureLayout(content.current, (_left, top, _wide, height) => {
          const startAtTop = top < 1 ? 0 : contentTop.current + top - (toTop ? 0 : space.lg);
          const endInView = contentTop.current + top + height + ROOM_BELOW - room;
          const y = toTop ? startAtTop : clamp(scrolled.current, endInView, startAtTop);
          scrolled.current = y;
          scroller.current?.scrollTo({ y, animated: !reducedMotion });
        });
      }),
    [reducedMotion],
  );

  const items = (
    <View
      ref={content}
      collapsable={false}
      style={{ gap: space.lg }}
      onLayout={({ nativeEvent }) => (contentTop.current = nativeEvent.layout.y)}
    >
      <BringIntoView value={bringIntoView}>
        <FeedHeight value={height}>{children}</FeedHeight>
      </BringIntoView>
    </View>
  );
  if (!hasRoom) {
    return (
      <Screen {...screen} scrollRef={scroller} onScroll={onScroll}>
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
      <Scroller
        ref={scroller}
        onScroll={onScroll}
        onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
        contentContainerStyle={[COLUMN, { paddingHorizontal: space.lg }]}
      >
        {items}
      </Scroller>
    </Screen>
  );
}

interface InViewProps {
  cue?: string;
  /** Otherwise the feed moves no further than it must. */
  toTop?: boolean;
  children?: ReactNode;
}

/** Scrolls the feed to its children when they first appear, and again whenever `cue` changes. */
export function InView({ cue, toTop = false, children }: InViewProps) {
  const bringIntoView = useContext(BringIntoView);
  const view = useRef<View>(null);
  // Until the feed is measured, there may be too little below a step to bring it to the top.
  const hasRoomBelow = useContext(FeedHeight) > 0;
  useEffect(() => {
    const frame = requestAnimationFrame(() => view.current && bringIntoView?.(view.current, toTop));
    return () => cancelAnimationFrame(frame);
  }, [bringIntoView, cue, toTop, hasRoomBelow]);
  return (
    <View ref={view} collapsable={false}>
      {children}
    </View>
  );
}

/** Fills the feed, so that the current step can sit at the top with the finished ones out of sight. */
export function Screenful({ children }: { children: ReactNode }) {
  return (
    <View style={{ minHeight: useContext(FeedHeight), gap: space.md, paddingBottom: space.xs }}>
      {children}
    </View>
  );
}

/** Finished steps stay where they are. */
export function Settled({ children }: { children: ReactNode }) {
  return <BringIntoView value={null}>{children}</BringIntoView>;
}
