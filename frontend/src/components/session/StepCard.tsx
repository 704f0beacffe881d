import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { HueName } from '../../theme/colours';
import { radius, space } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import { Card } from '../kit/Card';
import { Icon, type IconName } from '../kit/Icon';
import { Row, Stack } from '../kit/Layout';
import { Tag } from '../kit/Tag';
import { Text } from '../kit/Text';
import { Markdown } from '../markdown/Markdown';
import { MathsText } from '../markdown/MathsText';

export interface StepLook {
  label: string;
  icon: IconName;
  hue: HueName;
}

/** Every step has the same frame: what kind of step it is, its heading, then its content. */
export function StepCard({
  look,
  heading,
  children,
}: {
  look: StepLook;
  heading?: string;
  children: ReactNode;
}) {
  return (
    <Card style={{ gap: space.lg, borderRadius: radius.xl }}>
      <Stack gap="sm">
        <Tag {...look} />
        {!!heading && (
          <View accessible role="heading" aria-level={2} style={{ flexShrink: 1 }}>
            <MathsText variant="heading" text={heading} />
          </View>
        )}
      </Stack>
      {children}
    </Card>
  );
}

/** A line of a lesson, after its number or an icon. */
export function Point({ mark, hue, text }: { mark: number | IconName; hue: HueName; text: string }) {
  const { colours, type, cramped } = useTheme();
  const side = type('caption').lineHeight + 11;
  const disc = {
    width: side,
    height: side,
    borderRadius: radius.round,
    backgroundColor: colours.hues[hue].tint,
  };
  return (
    <Row stacks gap={cramped ? 'xs' : 'md'} align="flex-start">
      <View style={[disc, { alignItems: 'center', justifyContent: 'center' }]}>
        {typeof mark === 'number' ? (
          <Text variant="caption" tone={hue}>
            {mark}
          </Text>
        ) : (
          <Icon name={mark} size={side * 0.6} tone={hue} />
        )}
      </View>
      <Markdown text={text} />
    </Row>
  );
}

/** A tinted box for something that stands apart, such as a result or a hint. */
export function Callout({ label, icon, hue, text }: StepLook & { text: string }) {
  return (
    <Card hue={hue} style={{ gap: space.xs, padding: space.md }}>
      <Row gap="sm">
        <Icon name={icon} size={18} tone={hue} />
        <Text variant="label" tone={hue}>
          {label}
        </Text>
      </Row>
      {!!text && <Markdown text={text} variant="body" />}
    </Card>
  );
}
