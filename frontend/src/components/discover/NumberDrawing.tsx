import type { PuzzlePicture } from '@stepwell/domain/adaptation/puzzle';
import Svg, { Circle, G, Path, Rect, Text } from 'react-native-svg';
import { useTheme } from '../../theme/useTheme';

type Picture<Kind> = Extract<PuzzlePicture, { kind: Kind }>;

const WIDTH = 300;
const HEIGHT = 120;

const upTo = (count: number) => Array.from({ length: count }, (_, place) => place);

export function NumberDrawing({ picture }: { picture: Picture<'scales' | 'line' | 'plates'> }) {
  return (
    <Svg aria-hidden viewBox={`0 0 ${WIDTH} ${HEIGHT}`} width="100%" height={HEIGHT}>
      {picture.kind === 'scales' && <Scales {...picture} />}
      {picture.kind === 'line' && <FlagOnLine {...picture} />}
      {picture.kind === 'plates' && <Plates {...picture} />}
    </Svg>
  );
}

function Numeral({
  x,
  y,
  fill,
  children,
}: {
  x: number;
  y: number;
  fill: string;
  children: string | number;
}) {
  const { fontFamily } = useTheme().type('heading');
  return (
    <Text x={x} y={y} fill={fill} fontFamily={fontFamily} fontSize={22} textAnchor="middle">
      {children}
    </Text>
  );
}

function Scales({ left, right }: Picture<'scales'>) {
  const { hues, page, quiet } = useTheme().colours;
  const pan = (weights: (number | null)[], middle: number) =>
    weights.map((weight, place) => {
      const x = middle + 52 * (place - (weights.length - 1) / 2);
      const look = weight === null ? { fill: 'none', strokeDasharray: '6 5' } : { fill: hues.teal.ink };
      return (
        <G key={x}>
          <Rect
            x={x - 22}
            y={6}
            width={44}
            height={44}
            rx={10}
            stroke={hues.teal.ink}
            strokeWidth={2}
            {...look}
          />
          <Numeral x={x} y={36} fill={weight === null ? hues.teal.ink : page}>
            {weight ?? '?'}
          </Numeral>
        </G>
      );
    });
  return (
    <>
      {pan(left, 66)}
      {pan([...right, null], 234)}
      <Path
        d="M10 56H122M178 56H290M66 56V76H234V56"
        fill="none"
        stroke={quiet}
        strokeWidth={5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Path d="M150 80L172 114H128Z" fill={quiet} stroke={quiet} strokeWidth={5} strokeLinejoin="round" />
    </>
  );
}

function FlagOnLine({ from, to, steps, flagAt }: Picture<'line'>) {
  const { hues, text, quiet } = useTheme().colours;
  const xOf = (step: number) => 24 + ((WIDTH - 48) * step) / steps;
  const ticks = upTo(steps + 1).map((step) => `M${xOf(step)} 66V82`);
  return (
    <>
      <Path
        d={`M${xOf(0)} 74H${xOf(steps)}${ticks.join('')}`}
        stroke={quiet}
        strokeWidth={3}
        strokeLinecap="round"
      />
      <Path
        d={`M${xOf(flagAt)} 74V12l34 14l-34 14`}
        fill={hues.teal.ink}
        stroke={hues.teal.ink}
        strokeWidth={4}
        strokeLinejoin="round"
      />
      <Circle cx={xOf(flagAt)} cy={74} r={7} fill={hues.teal.ink} />
      <Numeral x={xOf(0)} y={110} fill={text}>
        {String(from)}
      </Numeral>
      <Numeral x={xOf(steps)} y={110} fill={text}>
        {String(to)}
      </Numeral>
    </>
  );
}

function Plates({ plates, each }: Picture<'plates'>) {
  const { hues, card } = useTheme().colours;
  const room = WIDTH / plates;
  return upTo(plates).map((plate) => (
    <G key={plate} transform={`translate(${room * (plate + 0.5)} ${HEIGHT / 2}) scale(${room / 100})`}>
      <Circle r={45} fill={card} stroke={hues.teal.ink} strokeWidth={3} />
      {upTo(each).map((biscuit) => (
        <Circle
          key={biscuit}
          cy={-26}
          r={9}
          fill={hues.amber.ink}
          transform={`rotate(${(360 * biscuit) / each})`}
        />
      ))}
    </G>
  ));
}
