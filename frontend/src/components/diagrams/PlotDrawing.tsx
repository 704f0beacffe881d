import { Stack } from '../kit/Layout';
import { Text } from '../kit/Text';
import type { DrawingProps } from './drawing';
import { FigureView, WIDEST_FIGURE } from './figures/FigureView';

export function PlotDrawing({ diagram, width }: DrawingProps<'plot'>) {
  const { xLabel, yLabel } = diagram;
  return (
    <Stack gap="xs" style={{ width: Math.min(width, WIDEST_FIGURE), alignSelf: 'center' }}>
      <Text variant="caption" tone="quiet">
        {yLabel}
      </Text>
      <FigureView diagram={diagram} width={width} />
      <Text variant="caption" tone="quiet" style={{ textAlign: 'right' }}>
        {xLabel}
      </Text>
    </Stack>
  );
}
