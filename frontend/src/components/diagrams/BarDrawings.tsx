import { sumBy } from '@stepwell/domain/core/numbers';
import type { DiagramOf } from '@stepwell/domain/diagrams/diagram';
import { Fragment } from 'react';
import Svg, { Rect } from 'react-native-svg';
import { seriesHue } from '../../theme/colours';
import { useTheme } from '../../theme/useTheme';
import { Stack } from '../kit/Layout';
import { MathsText } from '../markdown/MathsText';
import { Callouts, HUE_OF_TONE, Key, Label, lettered, useLabelSize, type DrawingProps } from './drawing';
import { inLanes, laneCount, sizeToFit } from './geometry';

type Bar = DiagramOf<'barModel'>['bars'][number];

const BAR_HEIGHT = 42;

const totalOf = (parts: Bar['parts']) => sumBy(parts, ({ size }) => size);
const piece = (start: number, span: number) => ({
  x: start + 1,
  y: 1,
  width: Math.max(1, span - 3),
  height: BAR_HEIGHT - 2,
  rx: Math.min(8, span / 4),
});

export function FractionDrawing({ diagram: { bars }, width }: DrawingProps<'fraction'>) {
  const { colours } = useTheme();
  return bars.map(({ label, parts, shaded }, place) => {
    const { ink } = colours.hues[seriesHue(place)];
    return (
      <Stack key={place} gap="xs">
        <MathsText variant="small" text={label} />
        <Svg width={width} height={BAR_HEIGHT}>
          {Array.from({ length: parts }, (_, part) => (
            <Rect
              key={part}
              {...piece((part * width) / parts, width / parts)}
              fill={part < shaded ? ink : 'none'}
              stroke={part < shaded ? ink : colours.edge}
            />
          ))}
        </Svg>
      </Stack>
    );
  });
}

function ModelBar({ bar, unit, width }: { bar: Bar; unit: number; width: number }) {
  const { hues } = useTheme().colours;
  const { size, laneHeight } = useLabelSize();
  const parts = bar.parts.map((part, place) => {
    const [start, span] = [totalOf(bar.parts.slice(0, place)) * unit, part.size * unit];
    const fitted = sizeToFit(part.label, span, size + 1);
    return {
      text: part.label,
      hue: HUE_OF_TONE[part.tone],
      start,
      span,
      fitted,
      at: start + span / 2,
      stemFrom: BAR_HEIGHT,
    };
  });
  const { labels, key } = lettered(
    parts.filter(({ text, fitted }) => text && fitted === null),
    width * 0.8,
    size,
  );
  const callouts = inLanes(labels, width, size);
  const below = callouts.length > 0 ? 6 + laneCount(callouts) * laneHeight : 0;

  return (
    <Stack gap="xs">
      <MathsText variant="small" text={bar.label} />
      <Svg width={width} height={BAR_HEIGHT + below}>
        {parts.map(({ text, hue, start, span, fitted, at }, place) => (
          <Fragment key={place}>
            <Rect
              {...piece(start, span)}
              fill={hue === 'neutral' ? hues.neutral.tint : hues[hue].ink}
              stroke={hues[hue].ink}
            />
            {fitted !== null && (
              <Label
                x={at - 0.5}
                y={BAR_HEIGHT / 2}
                text={text}
                size={fitted}
                tone={hue === 'neutral' ? 'text' : 'page'}
              />
            )}
          </Fragment>
        ))}
        <Callouts callouts={callouts} middleOf={(lane) => BAR_HEIGHT + 6 + (lane + 0.5) * laneHeight} />
      </Svg>
      <Key entries={key} />
    </Stack>
  );
}

/** A part's size is often the answer, so only its label is shown. */
export function BarModelDrawing({ diagram: { bars }, width }: DrawingProps<'barModel'>) {
  const unit = width / Math.max(...bars.map(({ parts }) => totalOf(parts)));
  return bars.map((bar, place) => <ModelBar key={place} bar={bar} unit={unit} width={width} />);
}
