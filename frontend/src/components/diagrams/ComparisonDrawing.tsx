import { textWidth } from '@stepwell/domain/core/wrapping';
import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { radius, space } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import { Row, Stack } from '../kit/Layout';
import { MathsText } from '../markdown/MathsText';
import { HUE_OF_TONE, type DrawingProps } from './drawing';

/** A column's padding, its bullet and the gap to the next column. */
const COLUMN_TRIM = 42;

export function ComparisonDrawing({ diagram: { columns }, width }: DrawingProps<'comparison'>) {
  const { colours, type } = useTheme();
  const { fontSize, lineHeight } = type('small');
  const lines = columns.flatMap(({ heading, points }) => [heading, ...points]);
  // Columns sit side by side only if no word would break and no point would run past three lines.
  const needed = Math.max(
    ...lines.map((line) => textWidth(line, fontSize) / 3),
    ...lines.flatMap((line) => line.split(/[ -]/)).map((word) => textWidth(word, fontSize)),
  );
  const across =
    [columns.length, 2].find(
      (count) => columns.length % count === 0 && count * (needed + COLUMN_TRIM) <= width,
    ) ?? 1;

  return (
    <Row wrap gap="sm" align="stretch">
      {columns.map(({ heading, tone, points }, place) => {
        const { ink, tint } = colours.hues[HUE_OF_TONE[tone]];
        return (
          <View
            key={place}
            style={{
              flexGrow: 1,
              flexBasis: `${80 / across}%`,
              borderRadius: radius.md,
              overflow: 'hidden',
              backgroundColor: tint,
            }}
          >
            <View style={{ paddingHorizontal: 10, paddingVertical: space.sm, backgroundColor: ink }}>
              <MathsText variant="label" tone="page" text={heading} />
            </View>
            <Stack gap="sm" style={{ padding: 10 }}>
              {points.map((point, line) => (
                <Row key={line} gap="sm" align="flex-start">
                  <Svg width={6} height={lineHeight} style={{ flexShrink: 0 }}>
                    <Circle cx={3} cy={lineHeight / 2} r={3} fill={ink} />
                  </Svg>
                  <MathsText variant="small" text={point} />
                </Row>
              ))}
            </Stack>
          </View>
        );
      })}
    </Row>
  );
}
