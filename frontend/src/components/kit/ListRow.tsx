import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { HueName } from '../../theme/colours';
import { radius, space, TARGET } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Row, Stack } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface RowWords {
  title: string;
  detail?: string;
  icon?: IconName;
  hue?: HueName;
}

interface RowBodyProps extends RowWords {
  /** In place of the icon tile. */
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Under the words, such as a bar or some tags. */
  children?: ReactNode;
}

export const spokenRow = ({ title, detail }: RowWords) => (detail ? `${title}. ${detail}` : title);

/** An icon, a title over its detail, and something at the end. Large text takes the icon's room. */
export function RowBody({ title, detail, icon, hue, leading, trailing, children }: RowBodyProps) {
  const { cramped } = useTheme();
  return (
    <Row gap={cramped ? 'xs' : 'md'}>
      {leading ?? (icon && !cramped && <IconTile icon={icon} hue={hue} />)}
      <Stack grow gap="none">
        <Text variant="strong">{title}</Text>
        {!!detail && (
          <Text variant="small" tone="quiet">
            {detail}
          </Text>
        )}
        {children && <View style={{ marginTop: space.sm }}>{children}</View>}
      </Stack>
      {trailing}
    </Row>
  );
}

export function Chevron() {
  return <Icon name="chevron-forward" size={20} tone="quiet" />;
}

/** A row of a ListCard. With `onPress` it opens something, and shows a chevron. */
export function ListRow({
  onPress,
  label,
  ...body
}: RowBodyProps & { onPress?: () => void; label?: string }) {
  if (!onPress) {
    return (
      <View style={rowStyles.row}>
        <RowBody {...body} />
      </View>
    );
  }
  return (
    <Touchable label={label ?? spokenRow(body)} onPress={onPress} style={rowStyles.row}>
      <RowBody trailing={<Chevron />} {...body} />
    </Touchable>
  );
}

export const rowStyles = StyleSheet.create({
  row: {
    minHeight: TARGET,
    justifyContent: 'center',
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.lg,
  },
});
