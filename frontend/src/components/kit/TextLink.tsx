import { radius } from '../../theme/metrics';
import { Icon, type IconName } from './Icon';
import { Row } from './Layout';
import type { Action } from './Notice';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface TextLinkProps extends Action {
  icon?: IconName;
  /** Said after the label by a screen reader, where several links share one label. */
  about?: string;
}

/** A small action that lines up with the text round it. */
export function TextLink({ label, about, icon, onPress }: TextLinkProps) {
  return (
    <Touchable
      label={about ? `${label}: ${about}` : label}
      onPress={onPress}
      style={{ alignSelf: 'flex-start', maxWidth: '100%', borderRadius: radius.sm }}
    >
      <Row gap="xs">
        {icon && <Icon name={icon} size={18} tone="accent" />}
        <Text variant="label" tone="accent">
          {label}
        </Text>
      </Row>
    </Touchable>
  );
}
