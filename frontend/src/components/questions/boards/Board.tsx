import { useRef, useState, type ReactNode } from 'react';
import { View, type GestureResponderEvent, type LayoutChangeEvent, type ViewProps } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { haptics } from '../../../services/device/haptics';
import { useTheme } from '../../../theme/useTheme';
import { Announced } from '../../kit/Announced';
import type { IconName } from '../../kit/Icon';
import { Row } from '../../kit/Layout';
import { Text } from '../../kit/Text';
import { PadKey } from '../PadKey';
import { VerdictIcon, type Verdict } from '../verdicts';

/** Fits inside a card on the smallest phone. It is used only until the real width is measured. */
const FIRST_WIDTH = 220;
/** A finger that moves further than this is sliding or scrolling. */
const SLOP = 10;

export interface Spot {
  x: number;
  y: number;
}

/** The spot at an angle from a centre, in degrees clockwise from straight up. */
export function around(centre: Spot, distance: number, degrees: number): Spot {
  const angle = (degrees * Math.PI) / 180;
  return { x: centre.x + distance * Math.sin(angle), y: centre.y - distance * Math.cos(angle) };
}

/** From −180 to 180. */
export const degreesTo = (centre: Spot, { x, y }: Spot) =>
  (Math.atan2(x - centre.x, centre.y - y) * 180) / Math.PI;

export const between = (from: Spot, to: Spot) => ({ x1: from.x, y1: from.y, x2: to.x, y2: to.y });

export function useBoardSize(widest: number) {
  const [room, setRoom] = useState(FIRST_WIDTH);
  // A screen that is covered by another has no width.
  const onLayout = ({ nativeEvent: { layout } }: LayoutChangeEvent) => {
    if (layout.width > 0) setRoom(Math.floor(layout.width));
  };
  return { width: Math.min(room, widest), onLayout };
}

interface BoardProps extends ReturnType<typeof useBoardSize> {
  height: number;
  label: string;
  onPick?: (spot: Spot) => void;
  /** A finger that moves sideways goes on picking. Up and down still scrolls the page. */
  slides?: boolean;
  children: ReactNode;
}

/** A drawing that answers to a tap. The keys under it do all that a tap can, for keyboards and screen readers. */
export function Board({ width, height, onLayout, label, onPick, slides, children }: BoardProps) {
  const start = useRef({ x: 0, y: 0, isSliding: false });
  const moved = ({ nativeEvent }: GestureResponderEvent) => ({
    across: Math.abs(nativeEvent.pageX - start.current.x),
    down: Math.abs(nativeEvent.pageY - start.current.y),
  });
  const pick = ({ nativeEvent }: GestureResponderEvent) =>
    onPick?.({ x: nativeEvent.locationX, y: nativeEvent.locationY });
  const touches: ViewProps = {
    onStartShouldSetResponder: () => !!onPick,
    onResponderGrant({ nativeEvent }) {
      start.current = { x: nativeEvent.pageX, y: nativeEvent.pageY, isSliding: false };
    },
    onResponderMove(event) {
      const { across, down } = moved(event);
      if (slides && across > Math.max(SLOP, down)) start.current.isSliding = true;
      if (start.current.isSliding) pick(event);
    },
    onResponderTerminationRequest: () => !start.current.isSliding,
    onResponderRelease(event) {
      if (!start.current.isSliding && moved(event).down > SLOP) return;
      haptics.select();
      pick(event);
    },
  };
  return (
    <View onLayout={onLayout} style={{ alignItems: 'center' }}>
      <View
        accessible
        role="img"
        aria-label={label}
        style={{ width, height, cursor: onPick ? 'pointer' : 'auto', userSelect: 'none' }}
        {...touches}
      >
        <View style={{ pointerEvents: 'none' }}>
          <Svg width={width} height={height}>
            {children}
          </Svg>
        </View>
      </View>
    </View>
  );
}

/** The part of a drawing that the learner moves. */
export function Handle({ at, ink, glows = true }: { at: Spot; ink: string; glows?: boolean }) {
  const { colours } = useTheme();
  return (
    <>
      {glows && <Circle cx={at.x} cy={at.y} r={15} fill={ink} opacity={0.25} />}
      <Circle cx={at.x} cy={at.y} r={8} fill={ink} stroke={colours.card} strokeWidth={2} />
    </>
  );
}

/** What the drawing shows now, in words. */
export function Readout({ text, verdict }: { text: string; verdict?: Verdict }) {
  return (
    <Announced message={text}>
      <Row gap="xs" justify="center">
        <VerdictIcon verdict={verdict} size={20} />
        <Text variant="small" tone="quiet" centred>
          {text}
        </Text>
      </Row>
    </Announced>
  );
}

export interface Arrow {
  label: string;
  icon: IconName;
  onPress: () => void;
}

/** `turn` rotates every icon, in degrees. */
export function Arrows({ arrows, turn }: { arrows: Arrow[]; turn?: number }) {
  return (
    <Row gap="sm" align="stretch">
      {arrows.map(({ icon, ...key }) => (
        <PadKey key={key.label} {...key} face={{ icon, turn }} hue="accent" />
      ))}
    </Row>
  );
}
