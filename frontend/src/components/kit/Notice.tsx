import { isFailure } from '@stepwell/domain/core/failure';
import { MESSAGES } from '@stepwell/domain/core/messages';
import { radius, space } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import { Announced } from './Announced';
import { Icon, type IconName } from './Icon';
import { Row, Stack } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

const KINDS = {
  info: { hue: 'accent', icon: 'information-circle' },
  good: { hue: 'good', icon: 'checkmark-circle' },
  warning: { hue: 'amber', icon: 'warning' },
  error: { hue: 'danger', icon: 'alert-circle' },
  offline: { hue: 'neutral', icon: 'cloud-offline' },
} as const;

export interface Action {
  label: string;
  onPress: () => void;
}

interface NoticeProps {
  message: string;
  kind?: keyof typeof KINDS;
  title?: string;
  icon?: IconName;
  action?: Action;
}

/** Only a Failure's words were written for learners. */
export function messageOf(error: unknown): string {
  return isFailure(error) ? error.message : MESSAGES.ourFault;
}

export function Notice({ message, kind = 'info', title, icon, action }: NoticeProps) {
  const { colours, cramped } = useTheme();
  const { hue } = KINDS[kind];
  return (
    <Announced
      message={kind === 'info' ? '' : message}
      urgent={kind === 'error'}
      style={{
        padding: space.md,
        paddingBottom: action && !cramped ? 0 : space.md,
        borderRadius: radius.lg,
        backgroundColor: colours.hues[hue].tint,
      }}
    >
      <Row gap="sm" align="flex-start">
        {!cramped && <Icon name={icon ?? KINDS[kind].icon} size={20} tone={hue} />}
        <Stack grow gap="none">
          {!!title && <Text variant="label">{title}</Text>}
          <Text variant="small">{message}</Text>
          {action && (
            <Touchable
              {...action}
              style={{ alignSelf: 'flex-start', maxWidth: '100%', borderRadius: radius.sm }}
            >
              <Text variant="label" tone={hue} style={{ textDecorationLine: 'underline' }}>
                {action.label}
              </Text>
            </Touchable>
          )}
        </Stack>
      </Row>
    </Announced>
  );
}

/** Shows nothing until there is an error. */
export function ErrorNotice({ error, onRetry }: { error: unknown; onRetry?: () => void }) {
  if (!error) return null;
  const action = onRetry && { label: 'Try again', onPress: onRetry };
  return (
    <Notice
      kind={isFailure(error, 'offline') ? 'offline' : 'error'}
      message={messageOf(error)}
      action={action}
    />
  );
}
