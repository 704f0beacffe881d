import { describeDiagram, type Diagram } from '@stepwell/domain/diagrams/diagram';
import { useState } from 'react';
import { Stack } from '../kit/Layout';
import { Text } from '../kit/Text';
import { BarModelDrawing, FractionDrawing } from './BarDrawings';
import { ChartDrawing } from './ChartDrawing';
import { ComparisonDrawing } from './ComparisonDrawing';
import { NumberLineDrawing } from './NumberLineDrawing';
import { PieDrawing } from './PieDrawing';
import { PlotDrawing } from './PlotDrawing';
import { ShapeDrawing } from './ShapeDrawing';
import { StepsDrawing } from './StepsDrawing';

/** Fits inside a card on the smallest phone. It is used only until the real width is measured. */
const FIRST_WIDTH = 220;

function Drawing({ diagram, width }: { diagram: Diagram; width: number }) {
  switch (diagram.kind) {
    case 'steps':
      return <StepsDrawing diagram={diagram} width={width} />;
    case 'comparison':
      return <ComparisonDrawing diagram={diagram} width={width} />;
    case 'numberLine':
      return <NumberLineDrawing diagram={diagram} width={width} />;
    case 'fraction':
      return <FractionDrawing diagram={diagram} width={width} />;
    case 'barModel':
      return <BarModelDrawing diagram={diagram} width={width} />;
    case 'chart': {
      const Chart = diagram.style === 'pie' ? PieDrawing : ChartDrawing;
      return <Chart diagram={diagram} width={width} />;
    }
    case 'plot':
      return <PlotDrawing diagram={diagram} width={width} />;
    case 'shape':
      return <ShapeDrawing diagram={diagram} width={width} />;
  }
}

/** Drawn at the width that it is given, never scaled, so its labels stay a readable size. */
export function DiagramView({ diagram }: { diagram: Diagram }) {
  const [width, setWidth] = useState(FIRST_WIDTH);
  return (
    <Stack
      accessible
      role="img"
      aria-label={describeDiagram(diagram)}
      // A screen that is covered by another has no width.
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setWidth(Math.floor(layout.width))}
    >
      <Text variant="strong">{diagram.title}</Text>
      <Drawing diagram={diagram} width={width} />
    </Stack>
  );
}
