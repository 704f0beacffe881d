import { clamp } from '@stepwell/domain/core/numbers';
import { View } from 'react-native';
import Svg, { Line, Path } from 'react-native-svg';
import { useTheme } from '../../theme/useTheme';
import { Stack } from '../kit/Layout';
import { Text } from '../kit/Text';

const BOX = { width: 300, height: 168 };
const DIAL = { x: 150, y: 154, radius: 122, thickness: 18 };
const LABEL_WIDTH = 124;

function pointAt(share: number, radius = DIAL.radius) {
  const angle = Math.PI * share;
  return { x: DIAL.x - radius * Math.cos(angle), y: DIAL.y - radius * Math.sin(angle) };
}

function Arc({ to, stroke, opacity }: { to: number; stroke: string; opacity?: number }) {
  const [start, end] = [pointAt(0), pointAt(to)];
  if (to === 0) return null;
  return (
    <Path
      d={`M${start.x} ${start.y}A${DIAL.radius} ${DIAL.radius} 0 0 1 ${end.x} ${end.y}`}
      {...{ stroke, opacity }}
      fill="none"
      strokeWidth={DIAL.thickness}
      strokeLinecap="round"
    />
  );
}

interface GaugeProps {
  /** Shares from 0 to 1. The stretch between them is paler. */
  low: number;
  high?: number;
  /** A percentage. */
  passMark: number;
  figure: string;
  caption: string;
}

/** Half a dial, with a tick at the pass mark. Enlarged words go below it, where they have room. */
export function Gauge({ low, high = low, passMark, figure, caption }: GaugeProps) {
  const { colours, textScale, readableText } = useTheme();
  const fits = textScale <= 1 && !readableText;
  const [inner, outer] = [
    pointAt(passMark / 100, DIAL.radius - 16),
    pointAt(passMark / 100, DIAL.radius + 16),
  ];
  const ink = colours.hues.accent.ink;
  const words = (
    <>
      <Text variant="display" centred style={fits && { fontSize: 36, lineHeight: 44 }}>
        {figure}
      </Text>
      <Text variant="small" tone="quiet" centred>
        {caption}
      </Text>
    </>
  );
  const passLabel = (
    <Text variant="caption" centred>
      Usual pass {passMark}%
    </Text>
  );
  return (
    <Stack
      accessible
      role="img"
      aria-label={`${figure.replace('–', ' to ')}, ${caption}. The usual pass mark is ${passMark}%.`}
      gap="xs"
      align="center"
    >
      <View style={{ width: '100%', maxWidth: BOX.width, aspectRatio: BOX.width / BOX.height }}>
        <Svg viewBox={`0 0 ${BOX.width} ${BOX.height}`} width="100%" height="100%">
          <Arc to={1} stroke={colours.divider} />
          <Arc to={high} stroke={ink} opacity={0.35} />
          <Arc to={low} stroke={ink} />
          <Line
            {...{ x1: inner.x, y1: inner.y, x2: outer.x, y2: outer.y }}
            stroke={colours.text}
            strokeWidth={3}
            strokeLinecap="round"
          />
        </Svg>
        {fits && (
          <>
            <View
              style={{
                position: 'absolute',
                width: LABEL_WIDTH,
                right: `${clamp(((BOX.width - outer.x - LABEL_WIDTH + 12) * 100) / BOX.width, -4, 60)}%`,
                bottom: `${100 - (Math.min(outer.y - 2, passMark < 50 ? 16 : Infinity) * 100) / BOX.height}%`,
              }}
            >
              {passLabel}
            </View>
            <View style={{ position: 'absolute', left: 0, right: 0, bottom: 10 }}>{words}</View>
          </>
        )}
      </View>
      {!fits && words}
      {!fits && passLabel}
    </Stack>
  );
}
