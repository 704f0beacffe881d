import { nearestIn } from '@stepwell/domain/core/geometry';
import type { Label } from '@stepwell/domain/palace/labels';
import { memo } from 'react';
import { G, Line, Rect, Text, type TextProps } from 'react-native-svg';
import type { Growth } from '../../../hooks/palace/useGrowth';
import type { HueOf } from '../../../hooks/palace/useModuleHues';
import { useTheme } from '../../../theme/useTheme';

/** How far a line's baseline is below its middle, in ems. */
const BASELINE = 0.35;

interface LabelsProps {
  labels: Label[];
  /** Joins each label to its orb, for when orbs are small and close together. */
  tethered: boolean;
  hueOf: HueOf;
  growth: Growth;
}

export const Labels = memo(function Labels({ labels, tethered, hueOf, growth }: LabelsProps) {
  const { colours, type } = useTheme();
  return labels.map(({ id, moduleKey, kind, font: size, anchor, lines, ...box }) => {
    const { lineHeight, ...font } = { ...type('caption'), ...size };
    const edge = nearestIn(box, anchor);
    const { ink, tint } = colours.hues[hueOf(moduleKey)];
    const firstBaseline =
      box.y + (box.height - (lines.length - 1) * lineHeight) / 2 + font.fontSize * BASELINE;
    const written = (paint: TextProps) =>
      lines.map((line, index) => (
        <Text
          key={index}
          x={box.x + box.width / 2}
          y={firstBaseline + index * lineHeight}
          textAnchor="middle"
          {...font}
          {...paint}
        >
          {line}
        </Text>
      ));
    return (
      <G key={id} testID="label" opacity={growth(id)}>
        {tethered && (
          <Line x1={anchor.x} y1={anchor.y} x2={edge.x} y2={edge.y} stroke={ink} strokeWidth={1.5} />
        )}
        {kind === 'group' ? (
          <Rect {...box} rx={10} fill={tint} fillOpacity={0.9} stroke={ink} strokeOpacity={0.3} />
        ) : (
          // An outline keeps the words clear where a link passes behind them.
          <G>
            {written({
              fill: 'none',
              stroke: colours.page,
              strokeOpacity: 0.75,
              strokeWidth: 3,
              strokeLinejoin: 'round',
            })}
          </G>
        )}
        {written({ fill: kind === 'group' ? ink : colours.text })}
      </G>
    );
  });
});
