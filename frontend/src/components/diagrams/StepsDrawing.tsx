import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { seriesHue } from '../../theme/colours';
import { radius, space } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import { Row, Stack } from '../kit/Layout';
import { Tag } from '../kit/Tag';
import { MathsText } from '../markdown/MathsText';
import { Label, useLabelSize, type DrawingProps } from './drawing';

/** Beside its step's number, "+ 5" would read as "2 + 5". */
const STARTS_WITH_A_SIGN = /^[+−×÷] /;

export function StepsDrawing({ diagram: { steps, cycle } }: DrawingProps<'steps'>) {
  const { colours } = useTheme();
  const middle = useLabelSize().size + 2;
  const isNumbered = cycle || !steps.some(({ label }) => STARTS_WITH_A_SIGN.test(label));
  return (
    <View>
      {steps.map(({ label, detail }, place) => {
        const { ink, tint } = colours.hues[seriesHue(place)];
        return (
          <View key={place}>
            <Row stacks style={{ padding: space.md, borderRadius: radius.md, backgroundColor: tint }}>
              <Svg width={2 * middle} height={2 * middle} style={{ flexShrink: 0 }}>
                <Circle cx={middle} cy={middle} r={isNumbered ? middle : middle / 3} fill={ink} />
                {isNumbered && <Label x={middle} y={middle} text={String(place + 1)} tone="page" />}
              </Svg>
              <Stack gap="none" style={{ flexShrink: 1 }}>
                <MathsText variant="strong" text={label} />
                {!!detail && <MathsText variant="small" text={detail} />}
              </Stack>
            </Row>
            {(cycle || place < steps.length - 1) && (
              <Svg width={16} height={20} style={{ marginLeft: space.md + middle - 8 }}>
                <Path
                  d="M8 3V16M3 11l5 5 5-5"
                  fill="none"
                  stroke={colours.quiet}
                  strokeWidth={2}
                  strokeLinecap="round"
                  strokeLinejoin="round"
                />
              </Svg>
            )}
          </View>
        );
      })}
      {cycle && <Tag icon="repeat" hue="accent" label="Back to step 1" />}
    </View>
  );
}
