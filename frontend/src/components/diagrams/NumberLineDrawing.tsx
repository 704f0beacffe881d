import { textWidth } from '@stepwell/domain/core/wrapping';
import { endsOfRange, type Inequality } from '@stepwell/domain/diagrams/kinds/numberLine';
import { quantityOf } from '@stepwell/domain/questions/quantity';
import { Fragment } from 'react';
import Svg, { Circle, Line, Path, Rect } from 'react-native-svg';
import { useTheme } from '../../theme/useTheme';
import { Callouts, HUE_OF_TONE, Key, Label, lettered, useLabelSize, type DrawingProps } from './drawing';
import { inLanes, laneCount, scale, sizeToFit, thinned, ticksBetween } from './geometry';

const JUMP_HEIGHT = 34;
const TICK = 6;

function Jump({ from, to, y }: { from: number; to: number; y: number }) {
  const { ink } = useTheme().colours.hues.teal;
  // A cubic curve rises three quarters of the way to its handles.
  const handles = y - JUMP_HEIGHT / 0.75;
  return (
    <>
      <Path
        d={`M${from} ${y}C${from} ${handles} ${to} ${handles} ${to} ${y - 6}`}
        fill="none"
        stroke={ink}
        strokeWidth={2.5}
      />
      <Path d={`M${to} ${y}l-6-11h12z`} fill={ink} />
    </>
  );
}

/** `x` places a number, or the edge of the line for an end that has none. */
function Range({ range, x }: { range: Inequality; x: (at: number | undefined, way: string) => number }) {
  const { colours } = useTheme();
  const { ink } = colours.hues.pink;
  const ends = endsOfRange(range);
  return (
    <>
      <Path d={`M${ends.map(({ at, way }) => `${x(at, way)} 0`).join('L')}`} stroke={ink} strokeWidth={5} />
      {ends.map(({ at, open, way }) =>
        at === undefined ? (
          <Path
            key={way}
            d={`M${x(at, way)} 0m${way === 'left' ? '-5 0l15' : '5 0l-15'} -9v18z`}
            fill={ink}
          />
        ) : (
          <Circle
            key={way}
            cx={x(at, way)}
            cy={0}
            r={7}
            fill={open ? colours.card : ink}
            stroke={ink}
            strokeWidth={3}
          />
        ),
      )}
    </>
  );
}

export function NumberLineDrawing({ diagram, width }: DrawingProps<'numberLine'>) {
  const { from, to, step, unit, marks, jumps } = diagram;
  const { colours } = useTheme();
  const { size, laneHeight } = useLabelSize();
  const numberWidth = (value: number) => textWidth(quantityOf(value, unit), size);
  const [left, right] = [numberWidth(from) / 2 + 5, width - numberWidth(to) / 2 - 5];
  const x = scale([from, to], [left, right]);

  const ends = [...new Set([...diagram.zones.flatMap((zone) => [zone.from, zone.to]), from, to])];
  const ticks = step ? ticksBetween(from, to, step) : ends;
  const numbered = step ? thinned(ticks, right - left, Math.max(...ticks.map(numberWidth)) + 10) : ends;
  const numbers = inLanes(
    numbered.map((value) => ({ text: quantityOf(value, unit), at: x(value) })),
    width,
    size,
  );

  const zones = diagram.zones.map((zone) => {
    const span = x(zone.to) - x(zone.from);
    const fitted = sizeToFit(zone.label, span, size);
    return { text: zone.label, hue: HUE_OF_TONE[zone.tone], at: x(zone.from) + span / 2, span, fitted };
  });

  // The line is at y = 0. Zones stand on it, jumps spring from them, and labels stack above.
  const band = zones.length > 0 ? size + 26 : 0;
  const top = -band - (jumps.length > 0 ? JUMP_HEIGHT + 2 : 14);
  const { labels, key } = lettered(
    [
      ...jumps.map((jump) => ({
        text: jump.label,
        hue: 'teal' as const,
        at: x((jump.from + jump.to) / 2),
        stemFrom: -band - JUMP_HEIGHT,
      })),
      ...marks.map((mark) => ({ text: mark.label, hue: 'accent' as const, at: x(mark.at), stemFrom: 0 })),
      ...zones.filter(({ fitted }) => fitted === null).map((zone) => ({ ...zone, stemFrom: -band })),
    ],
    width * 0.8,
    size,
  );
  const callouts = inLanes(labels, width, size);
  const above = callouts.length > 0 ? laneCount(callouts) * laneHeight - top : band + TICK + 4;
  const height = above + TICK + laneCount(numbers) * laneHeight;

  return (
    <>
      <Svg width={width} height={height} viewBox={`0 ${-above} ${width} ${height}`}>
        <Callouts callouts={callouts} middleOf={(lane) => top - (lane + 0.5) * laneHeight} />
        {zones.map(({ text, hue, at, span, fitted }, place) => (
          <Fragment key={place}>
            <Rect
              x={at - span / 2 + 1}
              y={-band}
              width={Math.max(2, span - 2)}
              height={band - 9}
              rx={8}
              fill={colours.hues[hue].ink}
            />
            {fitted !== null && <Label size={fitted} x={at} y={-(band + 9) / 2} text={text} tone="page" />}
          </Fragment>
        ))}
        <Line x1={left} x2={right} y1={0} y2={0} stroke={colours.quiet} strokeWidth={2} />
        {ticks.map((value) => (
          <Line
            key={value}
            x1={x(value)}
            x2={x(value)}
            y1={-TICK}
            y2={TICK}
            stroke={value === 0 ? colours.text : colours.quiet}
            strokeWidth={2}
            strokeLinecap="round"
          />
        ))}
        {numbers.map(({ text, centre, lane }, place) => (
          <Label key={place} x={centre} y={TICK + (lane + 0.55) * laneHeight} text={text} />
        ))}
        {marks.map(({ at }, place) => (
          <Circle
            key={place}
            cx={x(at)}
            cy={0}
            r={7}
            fill={colours.hues.accent.ink}
            stroke={colours.card}
            strokeWidth={2}
          />
        ))}
        {diagram.range && (
          <Range range={diagram.range} x={(at, way) => x(at ?? (way === 'left' ? from : to))} />
        )}
        {jumps.map((jump, place) => (
          <Jump key={place} from={x(jump.from)} to={x(jump.to)} y={-band - 2} />
        ))}
      </Svg>
      <Key entries={key} />
    </>
  );
}
