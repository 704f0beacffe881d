import type { ShownScale } from '@stepwell/domain/questions/types/scales';
import type { ReactNode } from 'react';
import { Circle, Line, Path, Rect } from 'react-native-svg';
import type { Colours } from '../../../theme/colours';
import { around, between, degreesTo, Handle, type Spot } from './Board';

interface Room {
  width: number;
  /** Of the widest number on the scale. */
  labelWidth: number;
  colours: Colours;
}

/** How one kind of scale is drawn. A `share` runs from 0 at its first mark to 1 at its last. */
interface Instrument {
  height: number;
  /** A spot on the scale, moved `inset` towards its numbers. */
  at: (share: number, inset: number) => Spot;
  shareAt: (spot: Spot) => number;
  labelInset: number;
  /** A protractor's other scale, which runs backwards. */
  backwardsInset?: number;
  /** The way in which values grow. */
  grows: 'right' | 'left' | 'up';
  body: ReactNode;
  /** Drawn under the marks. */
  level?: (share: number, ink: string) => ReactNode;
  pointer: (share: number, ink: string) => ReactNode;
}

function across({ width, labelWidth }: Room, y: number, margin = 0) {
  const left = Math.max(16, labelWidth / 2 + 2) + margin;
  const length = width - 2 * left;
  return {
    at: (share: number, inset: number) => ({ x: left + share * length, y: y + inset }),
    shareAt: ({ x }: Spot) => (x - left) / length,
    labelInset: 32,
    grows: 'right' as const,
  };
}

function upright({ labelWidth }: Room, x: number, top: number, bottom: number) {
  return {
    at: (share: number, inset: number) => ({ x: x + inset, y: bottom - share * (bottom - top) }),
    shareAt: ({ y }: Spot) => (bottom - y) / (bottom - top),
    labelInset: 22 + labelWidth / 2,
    grows: 'up' as const,
  };
}

const stroke = (ink: string, strokeWidth: number) =>
  ({ stroke: ink, strokeWidth, strokeLinecap: 'round', strokeLinejoin: 'round', fill: 'none' }) as const;

function line(room: Room): Instrument {
  const scale = across(room, 58);
  return {
    ...scale,
    height: 108,
    body: <Line x1={2} x2={room.width - 2} y1={58} y2={58} {...stroke(room.colours.quiet, 3)} />,
    pointer: (share, ink) => (
      <>
        <Line {...between(scale.at(share, -34), scale.at(share, 14))} {...stroke(ink, 4)} />
        <Handle at={scale.at(share, -34)} ink={ink} />
      </>
    ),
  };
}

function ruler(room: Room): Instrument {
  const scale = across(room, 50, 2);
  const start = scale.at(0, 0).x;
  return {
    ...scale,
    height: 108,
    body: <Rect x={0} y={50} width={room.width} height={54} rx={8} fill={room.colours.raised} />,
    level: (share, ink) => (
      <Rect
        x={start}
        y={16}
        width={scale.at(share, 0).x - start}
        height={26}
        rx={3}
        fill={ink}
        opacity={0.5}
      />
    ),
    pointer: (share, ink) => (
      <Line {...between(scale.at(share, -38), scale.at(share, 14))} {...stroke(ink, 3)} />
    ),
  };
}

function jug(room: Room): Instrument {
  const [left, right] = [room.width / 2 - 80, room.width / 2 + 60];
  const scale = upright(room, left, 36, 232);
  const outline = `M${left - 18} 8 Q${left} 14 ${left} 30 V232 H${right} V8 Z`;
  return {
    ...scale,
    height: 250,
    labelInset: -10 - room.labelWidth / 2,
    body: (
      <>
        <Path d={`M${right} 44 h20 q20 0 20 22 v70 q0 26 -40 40`} {...stroke(room.colours.raised, 12)} />
        <Rect x={left - 1} y={230} width={right - left + 2} height={14} rx={6} fill={room.colours.edge} />
        <Path d={outline} {...stroke(room.colours.edge, 2)} fill={room.colours.page} />
      </>
    ),
    level(share, ink) {
      const { y } = scale.at(share, 0);
      return <Rect x={left} y={y} width={right - left} height={232 - y} fill={ink} opacity={0.4} />;
    },
    pointer: (share, ink) => (
      <Line {...between(scale.at(share, 0), scale.at(share, right - left))} {...stroke(ink, 3)} />
    ),
  };
}

function thermometer(room: Room): Instrument {
  const middle = room.width / 2 - 24;
  const scale = upright(room, middle + 16, 20, 212);
  return {
    ...scale,
    height: 264,
    body: (
      <>
        <Rect x={middle - 13} y={4} width={26} height={236} rx={13} fill={room.colours.raised} />
        <Circle cx={middle} cy={240} r={22} fill={room.colours.raised} />
      </>
    ),
    level(share, ink) {
      const { y } = scale.at(share, 0);
      return (
        <>
          <Rect x={middle - 6} y={y} width={12} height={240 - y} fill={ink} />
          <Circle cx={middle} cy={240} r={15} fill={ink} />
        </>
      );
    },
    pointer: (share, ink) => (
      <Line {...between(scale.at(share, -30), scale.at(share, 14))} {...stroke(ink, 3)} />
    ),
  };
}

const SWEEP = 280;

function dial({ width, labelWidth, colours }: Room): Instrument {
  const size = Math.min(width, 256) / 2;
  const centre = { x: width / 2, y: size };
  const at = (share: number, inset: number) => around(centre, size - 12 - inset, (share - 1 / 2) * SWEEP);
  return {
    height: size * 2,
    at,
    shareAt: (spot) => degreesTo(centre, spot) / SWEEP + 1 / 2,
    labelInset: 22 + Math.max(8, labelWidth / 2),
    grows: 'right',
    body: (
      <Circle cx={centre.x} cy={centre.y} r={size - 4} {...stroke(colours.raised, 8)} fill={colours.page} />
    ),
    pointer: (share, ink) => (
      <>
        <Line {...between(centre, at(share, 2))} {...stroke(ink, 3.5)} />
        <Handle at={centre} ink={ink} />
      </>
    ),
  };
}

function protractor({ width, colours }: Room): Instrument {
  const size = width / 2 - 14;
  const centre = { x: width / 2, y: size + 24 };
  const at = (share: number, inset: number) => around(centre, size - inset, 90 - share * 180);
  const wedge = (share: number, inset: number) => {
    const [from, to] = [at(0, inset), at(share, inset)];
    return `M${centre.x} ${centre.y} L${from.x} ${from.y} A${size - inset} ${size - inset} 0 0 0 ${to.x} ${to.y} Z`;
  };
  return {
    height: size + 44,
    at,
    shareAt: (spot) => (90 - degreesTo(centre, spot)) / 180,
    labelInset: Math.min(60, size * 0.43),
    backwardsInset: Math.min(31, size * 0.23),
    grows: 'left',
    body: (
      <>
        <Path d={wedge(1, 0)} fill={colours.hues.blue.tint} />
        <Rect
          x={centre.x - size}
          y={centre.y - 1}
          width={size * 2}
          height={15}
          fill={colours.hues.blue.tint}
        />
        <Line {...between(centre, at(0, -12))} {...stroke(colours.text, 3)} />
      </>
    ),
    level: (share, ink) => <Path d={wedge(share, size - 30)} fill={ink} opacity={0.45} />,
    pointer: (share, ink) => (
      <>
        <Line {...between(centre, at(share, -2))} {...stroke(ink, 3)} />
        <Handle at={at(share, -6)} ink={ink} glows={false} />
      </>
    ),
  };
}

export const INSTRUMENTS: Record<ShownScale['look'], (room: Room) => Instrument> = {
  line,
  ruler,
  jug,
  thermometer,
  dial,
  protractor,
};
