import { withPowersRaised } from '@stepwell/domain/core/notation';
import { textWidth } from '@stepwell/domain/core/wrapping';
import type { Diagram, DiagramOf } from '@stepwell/domain/diagrams/diagram';
import { letterOf } from '@stepwell/domain/questions/shown';
import { Fragment, memo } from 'react';
import { View } from 'react-native';
import { Line, Rect, Text as SvgText } from 'react-native-svg';
import type { HueName } from '../../theme/colours';
import { useTheme } from '../../theme/useTheme';
import { Row, Stack } from '../kit/Layout';
import { inkOf, type Tone } from '../kit/Text';
import { MathsText } from '../markdown/MathsText';
import { type Placed, type Wanted } from './geometry';

export interface DrawingProps<Kind extends Diagram['kind']> {
  diagram: DiagramOf<Kind>;
  width: number;
}

export const HUE_OF_TONE = {
  neutral: 'neutral',
  cool: 'blue',
  good: 'good',
  caution: 'amber',
  danger: 'danger',
} as const satisfies Record<string, HueName>;

/** Labels inside a drawing grow less than other text does, so that there is still room to draw. */
export function useLabelSize() {
  const size = Math.round(13 + 5 * (useTheme().textScale - 1));
  return { size, laneHeight: size + 12 };
}

interface LabelProps {
  x: number;
  /** The middle of the letters. */
  y: number;
  text: string;
  tone?: Tone;
  size?: number;
  anchor?: 'start' | 'middle' | 'end';
}

export const Label = memo(function Label({ x, y, text, tone = 'text', size, anchor = 'middle' }: LabelProps) {
  const { colours, type } = useTheme();
  const usual = useLabelSize();
  const fontSize = size ?? usual.size;
  return (
    <SvgText
      x={x}
      y={y + fontSize * 0.36}
      textAnchor={anchor}
      fontSize={fontSize}
      fontFamily={type('label').fontFamily}
      fill={inkOf(colours, tone)}
    >
      {withPowersRaised(text)}
    </SvgText>
  );
});

interface Callout extends Wanted {
  hue: HueName;
}

interface CalloutsProps {
  callouts: (Callout & Placed & { stemFrom: number })[];
  middleOf: (lane: number) => number;
}

/** Labels on stems. Every stem is drawn first, so that none crosses a label. */
export function Callouts({ callouts, middleOf }: CalloutsProps) {
  const { hues } = useTheme().colours;
  const height = useLabelSize().laneHeight - 3;
  return (
    <>
      {callouts.map(({ at, lane, hue, stemFrom }, place) => (
        <Line
          key={place}
          x1={at}
          x2={at}
          y1={stemFrom}
          y2={middleOf(lane)}
          stroke={hues[hue].ink}
          strokeWidth={1.5}
        />
      ))}
      {callouts.map(({ text, centre, width, lane, hue }, place) => (
        <Fragment key={place}>
          <Rect
            x={centre - width / 2 + 1}
            y={middleOf(lane) - height / 2}
            width={width - 2}
            height={height}
            rx={7}
            fill={hues[hue].tint}
          />
          <Label x={centre} y={middleOf(lane)} text={text} tone={hue} />
        </Fragment>
      ))}
    </>
  );
}

interface KeyEntry {
  text: string;
  hue: HueName;
}

/** Swaps each label that is too wide for a letter, and lists what the letters stand for. */
export function lettered<Item extends KeyEntry>(items: Item[], room: number, fontSize: number) {
  const long = items.filter(({ text }) => textWidth(text, fontSize) > room);
  return {
    labels: items.map((item) =>
      long.includes(item) ? { ...item, text: letterOf(long.indexOf(item)) } : item,
    ),
    key: long.map(({ text, hue }, place) => ({ text: `${letterOf(place)}: ${text}`, hue })),
  };
}

export function Key({ entries }: { entries: KeyEntry[] }) {
  const { hues } = useTheme().colours;
  if (entries.length === 0) return null;
  return (
    <Stack gap="xs">
      {entries.map(({ text, hue }, place) => (
        <Row key={place} gap="sm">
          <View style={{ width: 12, height: 12, borderRadius: 4, backgroundColor: hues[hue].ink }} />
          <MathsText variant="small" text={text} />
        </Row>
      ))}
    </Stack>
  );
}
