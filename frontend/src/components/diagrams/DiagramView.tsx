import { withPowersSaid } from '@stepwell/domain/core/notation';
import { describeDiagram, type Diagram } from '@stepwell/domain/diagrams/diagram';
import { memo, useState, type ComponentType } from 'react';
import { Stack } from '../kit/Layout';
import { MathsText } from '../markdown/MathsText';
import { BarModelDrawing, FractionDrawing } from './BarDrawings';
import { ChartDrawing } from './ChartDrawing';
import { ComparisonDrawing } from './ComparisonDrawing';
import { CountersDrawing, PlaceValueDrawing } from './CounterDrawings';
import { DocumentDrawing } from './DocumentDrawing';
import type { DrawingProps } from './drawing';
import { FigureView } from './figures/FigureView';
import { NumberLineDrawing } from './NumberLineDrawing';
import { PieDrawing } from './PieDrawing';
import { PlotDrawing } from './PlotDrawing';
import { PicturesDrawing, SceneDrawing } from './scene/SceneDrawings';
import { StepsDrawing } from './StepsDrawing';
import { TableDrawing } from './TableDrawing';
import { TilesDrawing } from './TilesDrawing';

/** Fits inside a card on the smallest phone. It is used only until the real width is measured. */
const FIRST_WIDTH = 220;

const DRAWINGS: { [Kind in Diagram['kind']]: ComponentType<DrawingProps<Kind>> } = {
  angles: FigureView,
  barModel: BarModelDrawing,
  bearings: FigureView,
  chart: (props) => (props.diagram.style === 'pie' ? <PieDrawing {...props} /> : <ChartDrawing {...props} />),
  circle: FigureView,
  comparison: ComparisonDrawing,
  compound: FigureView,
  counters: CountersDrawing,
  cubes: FigureView,
  document: DocumentDrawing,
  fraction: FractionDrawing,
  map: FigureView,
  numberLine: NumberLineDrawing,
  parallel: FigureView,
  pictures: PicturesDrawing,
  placeValue: PlaceValueDrawing,
  plot: PlotDrawing,
  polygon: FigureView,
  scene: SceneDrawing,
  shape: FigureView,
  steps: StepsDrawing,
  table: TableDrawing,
  tiles: TilesDrawing,
  tree: FigureView,
  venn: FigureView,
};

/** Drawn at the width that it is given, never scaled, so its labels stay a readable size. */
export const DiagramView = memo(function DiagramView({ diagram }: { diagram: Diagram }) {
  const [width, setWidth] = useState(FIRST_WIDTH);
  const Drawing = DRAWINGS[diagram.kind] as ComponentType<{ diagram: Diagram; width: number }>;
  // A screen reader moves through these a piece at a time.
  const isText = diagram.kind === 'document' || diagram.kind === 'table';
  return (
    <Stack
      {...(!isText && {
        accessible: true,
        role: 'img',
        'aria-label': withPowersSaid(describeDiagram(diagram)),
      })}
      // A screen that is covered by another has no width.
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setWidth(Math.floor(layout.width))}
    >
      <MathsText variant="strong" text={diagram.title} />
      <Drawing diagram={diagram} width={width} />
    </Stack>
  );
});
