import { describeDiagram, type Diagram } from '@stepwell/domain/diagrams/diagram';
import { useState, type ComponentType } from 'react';
import { Stack } from '../kit/Layout';
import { MathsText } from '../markdown/MathsText';
import { BarModelDrawing, FractionDrawing } from './BarDrawings';
import { ChartDrawing } from './ChartDrawing';
import { ComparisonDrawing } from './ComparisonDrawing';
import type { DrawingProps } from './drawing';
import { NumberLineDrawing } from './NumberLineDrawing';
import { PieDrawing } from './PieDrawing';
import { PlotDrawing } from './PlotDrawing';
import { PicturesDrawing, SceneDrawing } from './scene/SceneDrawings';
import { ShapeDrawing } from './ShapeDrawing';
import { StepsDrawing } from './StepsDrawing';

/** Fits inside a card on the smallest phone. It is used only until the real width is measured. */
const FIRST_WIDTH = 220;

const DRAWINGS: { [Kind in Diagram['kind']]: ComponentType<DrawingProps<Kind>> } = {
  barModel: BarModelDrawing,
  chart: (props) => (props.diagram.style === 'pie' ? <PieDrawing {...props} /> : <ChartDrawing {...props} />),
  comparison: ComparisonDrawing,
  fraction: FractionDrawing,
  numberLine: NumberLineDrawing,
  pictures: PicturesDrawing,
  plot: PlotDrawing,
  scene: SceneDrawing,
  shape: ShapeDrawing,
  steps: StepsDrawing,
};

/** Drawn at the width that it is given, never scaled, so its labels stay a readable size. */
export function DiagramView({ diagram }: { diagram: Diagram }) {
  const [width, setWidth] = useState(FIRST_WIDTH);
  const Drawing = DRAWINGS[diagram.kind] as ComponentType<{ diagram: Diagram; width: number }>;
  return (
    <Stack
      accessible
      role="img"
      aria-label={describeDiagram(diagram)}
      // A screen that is covered by another has no width.
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setWidth(Math.floor(layout.width))}
    >
      <MathsText variant="strong" text={diagram.title} />
      <Drawing diagram={diagram} width={width} />
    </Stack>
  );
}
