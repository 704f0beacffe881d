import { View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

const GOLD = '#FBBF24';
const STEPS = [0, 1, 2, 3, 4];
const CONFETTI = [
  { x: 28, y: 62, turn: 20, fill: '#F9A8D4' },
  { x: 62, y: 30, turn: -30, fill: GOLD },
  { x: 96, y: 54, turn: 50, fill: '#5EEAD4' },
  { x: 124, y: 16, turn: 15, fill: '#FFFFFF' },
  { x: 160, y: 34, turn: -45, fill: '#F9A8D4' },
  { x: 256, y: 58, turn: 35, fill: '#5EEAD4' },
  { x: 248, y: 98, turn: -20, fill: GOLD },
];

/** Steps that rise to a flag, for the gradient card. */
export function Summit() {
  return (
    <View aria-hidden style={{ alignItems: 'center' }}>
      <Svg viewBox="0 0 280 150" width="100%" height={150}>
        <Circle cx={212} cy={44} r={42} fill="#FFFFFF" opacity={0.12} />
        {STEPS.map((step) => (
          <Rect
            key={step}
            x={34 + step * 40}
            y={128 - step * 17}
            width={36}
            height={22 + step * 17}
            rx={8}
            fill="#FFFFFF"
            opacity={0.35 + step * 0.16}
          />
        ))}
        <Rect x={206} y={12} width={4} height={50} rx={2} fill="#FFFFFF" />
        <Path d="M210 14h34l-9 12 9 12h-34z" fill={GOLD} />
        {CONFETTI.map(({ x, y, turn, fill }) => (
          <Rect
            key={x}
            {...{ x, y, fill }}
            width={6}
            height={12}
            rx={2}
            transform={`rotate(${turn} ${x} ${y})`}
          />
        ))}
      </Svg>
    </View>
  );
}
