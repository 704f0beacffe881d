import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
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

function HeadingBand({ label, icon, hue, heading }: StepLook & { heading: string }) {
  const { colours, cramped } = useTheme();
  const { ink, tint } = colours.hues[hue];
  const edge = cramped ? space.md : space.lg;
  return (
    <Row
      style={[
        styles.band,
        { marginTop: -edge, marginHorizontal: -edge, paddingHorizontal: edge, backgroundColor: tint },
      ]}
    >
      {!cramped && (
        <View style={[styles.emblem, { backgroundColor: ink }]}>
          <Icon name={icon} size={22} colour={colours.page} />
        </View>
      )}
      <Stack grow gap="none">
        <Text variant="caption" tone={hue}>
          {label}
        </Text>
        <View accessible role="heading" aria-level={2}>
          <MathsText variant="heading" text={heading} />
        </View>
      </Stack>
    </Row>
  );
}

/** Every step has the same frame: what kind of step it is, any heading on a band of colour, then its content. */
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
      {heading ? <HeadingBand {...look} heading={heading} /> : <Tag {...look} />}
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

const styles = StyleSheet.create({
  band: {
    paddingVertical: space.md,
    borderTopLeftRadius: radius.xl - 1,
    borderTopRightRadius: radius.xl - 1,
  },
  emblem: {
    width: 40,
    height: 40,
    borderRadius: radius.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
