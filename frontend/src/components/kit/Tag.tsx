import { memo } from 'react';
import type { HueName } from '../../theme/colours';
import { radius, space } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import { Icon, type IconName } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

interface TagProps {
  label: string;
  hue?: HueName;
  icon?: IconName;
}

/** A short fact. It cannot be pressed. */
export const Tag = memo(function Tag({ label, hue = 'neutral', icon }: TagProps) {
  const { colours, textScale } = useTheme();
  return (
    <Row
      gap="xs"
      style={{
        alignSelf: 'flex-start',
        maxWidth: '100%',
        paddingHorizontal: space.sm,
        paddingVertical: space.xs,
        borderRadius: radius.sm,
        backgroundColor: colours.hues[hue].tint,
      }}
    >
      {icon && <Icon name={icon} size={13 * textScale} tone={hue} />}
      <Text variant="caption" tone={hue}>
        {label}
      </Text>
    </Row>
  );
});
