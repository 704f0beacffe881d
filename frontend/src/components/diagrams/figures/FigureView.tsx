import { useMemo } from 'react';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { useTheme } from '../../../theme/useTheme';
import { Key, Label, useLabelSize } from '../drawing';
import { laidOut, type FigureDiagram } from './figures';
import { MARGIN, type PlacedLabel } from './layOut';
import { lineHeightOf } from './lettering';
import type { Stroke } from './marks';

export const WIDEST_FIGURE = 420;
const WEIGHTS = { none: 0, grid: 1, thin: 1.5, dashed: 1.5, usual: 2.5, bold: 5 };

function StrokeView({ path, hue = 'accent', fill, solid, weight }: Stroke) {
  const { colours } = useTheme();
  const { ink } = colours.hues[hue];
  const d = `M${path.map(({ x, y }) => `${x.toFixed(1)} ${(-y).toFixed(1)}`).join('L')}${fill === undefined ? '' : 'Z'}`;
  return (
    <>
      {solid && <Path d={d} fill={colours.card} />}
      <Path
        d={d}
        fill={fill ? ink : 'none'}
        fillOpacity={fill}
        stroke={weight === 'grid' ? colours.edge : ink}
        strokeOpacity={weight === 'grid' ? 0.45 : 1}
        strokeWidth={WEIGHTS[weight ?? 'usual']}
        strokeDasharray={weight === 'dashed' ? '4 5' : undefined}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </>
  );
}

function LabelView({ lines, stacked, x, y, width, height, hue, quiet, backed }: PlacedLabel) {
  const { colours } = useTheme();
  const lineHeight = lineHeightOf(useLabelSize().size);
  const top = -y - height / 2;
  return (
    <>
      {backed && (
        <Rect
          x={x - width / 2 - 1}
          y={top}
          width={width + 2}
          height={height}
          rx={4}
          fill={colours.card}
          opacity={0.9}
        />
      )}
      {stacked && (
        <Rect
          x={x - width / 2}
          y={-y - 0.75}
          width={width}
          height={1.5}
          fill={hue ? colours.hues[hue].ink : colours.text}
        />
      )}
      {lines.map((line, row) => (
        <Label
          key={row}
          x={x}
          y={top + (row + 0.5) * lineHeight}
          text={line}
          tone={hue ?? (quiet ? 'quiet' : 'text')}
        />
      ))}
    </>
  );
}

export function FigureView({ diagram, width: given }: { diagram: FigureDiagram; width: number }) {
  const { colours } = useTheme();
  const { size } = useLabelSize();
  const { strokes, dots, labels, key, bounds } = useMemo(
    () => laidOut(diagram, { width: Math.min(given, WIDEST_FIGURE), size }),
    [diagram, given, size],
  );
  const [width, height] = [bounds.width + 2 * MARGIN, bounds.height + 2 * MARGIN];
  // Only labels that are together wider than the screen make the whole figure shrink.
  const shrink = Math.min(1, given / width);
  return (
    <>
      <Svg
        width={width * shrink}
        height={height * shrink}
        viewBox={`${bounds.x - MARGIN} ${-bounds.y - bounds.height - MARGIN} ${width} ${height}`}
        style={{ alignSelf: 'center' }}
      >
        {strokes.map((stroke, place) => (
          <StrokeView key={place} {...stroke} />
        ))}
        {dots.map(({ dot, hue = 'accent' }, place) => (
          <Circle
            key={place}
            cx={dot.x}
            cy={-dot.y}
            r={5.5}
            fill={colours.hues[hue].ink}
            stroke={colours.card}
            strokeWidth={1.5}
          />
        ))}
        {labels.map((label, place) => (
          <LabelView key={place} {...label} />
        ))}
      </Svg>
      <Key entries={key.map(({ text, hue = 'neutral' }) => ({ text, hue }))} />
    </>
  );
}
