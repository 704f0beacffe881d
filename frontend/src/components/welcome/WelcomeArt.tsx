import { View } from 'react-native';
import Svg, { Circle, Defs, G, LinearGradient, Path, RadialGradient, Rect, Stop } from 'react-native-svg';
import { radius } from '../../theme/metrics';

const STEP = { width: 62, rise: 27, left: 25, floor: 230 };
const STEP_COLOURS = ['#60A5FA', '#2DD4BF', '#F472B6', '#A5B4FC', '#FBBF24'];
const STARS = [
  [34, 40, 1.6],
  [78, 78, 1.1],
  [112, 28, 1.3],
  [168, 56, 1],
  [206, 22, 1.5],
  [24, 112, 1],
  [338, 128, 1.1],
  [140, 84, 0.9],
] as const;

const topOf = (step: number) => STEP.floor - STEP.rise * (step + 1);

function Climber() {
  const limb = { fill: 'none', strokeLinecap: 'round', strokeLinejoin: 'round' } as const;
  return (
    <G transform="translate(134 176)">
      <Path d="M0 -38L-6 -20L-10 -4" {...limb} stroke="#C7D2FE" strokeWidth={8} />
      <Path d="M2 -40L20 -47L24 -31" {...limb} stroke="#E0E7FF" strokeWidth={8} />
      <Rect x={-17} y={-68} width={15} height={24} rx={6} fill="#F472B6" transform="rotate(10 -9 -56)" />
      <Path d="M1 -42L5 -63" {...limb} stroke="#FBBF24" strokeWidth={16} />
      <Path d="M7 -63L19 -57L30 -66" {...limb} stroke="#F59E0B" strokeWidth={6} />
      <Circle cx={31} cy={-67} r={3.4} fill="#C68863" />
      <Circle cx={9} cy={-81} r={9} fill="#C68863" />
      <Path d="M0 -78C-4 -92 15 -96 18 -85C10 -87 6 -84 5 -77Z" fill="#1E1B4B" />
    </G>
  );
}

/** A learner climbing five steps towards the sunrise. */
export function WelcomeArt() {
  return (
    <View
      aria-hidden
      style={{ width: '100%', aspectRatio: 360 / 230, borderRadius: radius.xl, overflow: 'hidden' }}
    >
      <Svg width="100%" height="100%" viewBox="0 0 360 230">
        <Defs>
          <LinearGradient id="welcomeSky" x1="0" y1="1" x2="1" y2="0">
            <Stop offset="0" stopColor="#312E81" />
            <Stop offset="0.55" stopColor="#4F46E5" />
            <Stop offset="1" stopColor="#8B5CF6" />
          </LinearGradient>
          <RadialGradient id="welcomeGlow">
            <Stop offset="0" stopColor="#FDE68A" stopOpacity={0.8} />
            <Stop offset="0.45" stopColor="#F472B6" stopOpacity={0.3} />
            <Stop offset="1" stopColor="#F472B6" stopOpacity={0} />
          </RadialGradient>
          <LinearGradient id="welcomeStep" x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor="#312E81" />
            <Stop offset="1" stopColor="#1E1B4B" />
          </LinearGradient>
        </Defs>
        <Rect width={360} height={230} fill="url(#welcomeSky)" />
        <Circle cx={290} cy={74} r={130} fill="url(#welcomeGlow)" />
        <Circle cx={290} cy={74} r={40} fill="#FDE68A" />
        {STARS.map(([cx, cy, r]) => (
          <Circle key={cx} cx={cx} cy={cy} r={r} fill="#FFFFFF" opacity={0.75} />
        ))}
        <Path d="M0 176C50 140 96 168 150 140S270 128 360 150V230H0Z" fill="#312E81" opacity={0.45} />
        {STEP_COLOURS.map((colour, step) => (
          <G key={colour} transform={`translate(${STEP.left + step * STEP.width} ${topOf(step)})`}>
            <Rect width={360} height={200} rx={8} fill="url(#welcomeStep)" />
            <Rect width={step === 4 ? 100 : STEP.width + 4} height={6} rx={3} fill={colour} />
          </G>
        ))}
        <Path
          d="M180 112Q204 84 236 104Q250 66 284 82"
          fill="none"
          stroke="#FFFFFF"
          strokeWidth={2.5}
          strokeLinecap="round"
          strokeDasharray="0.1 8"
        />
        <Path d="M304 95V50" stroke="#1E1B4B" strokeWidth={3.5} strokeLinecap="round" />
        <Path
          d="M305 50L332 59L305 69Z"
          fill="#DB2777"
          stroke="#DB2777"
          strokeWidth={2}
          strokeLinejoin="round"
        />
        <Climber />
      </Svg>
    </View>
  );
}
