import type { ReactNode } from 'react';
import type { HueName } from '../../theme/colours';
import { space } from '../../theme/metrics';
import { Button } from './Button';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Stack } from './Layout';
import type { Action } from './Notice';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconName;
  hue?: HueName;
  title: string;
  /** Says what to do next. */
  message: string;
  action?: Action;
  children?: ReactNode;
}

export function EmptyState({ icon, hue, title, message, action, children }: EmptyStateProps) {
  return (
    <Stack
      gap="lg"
      align="center"
      style={{ paddingVertical: space.xxl, width: '100%', maxWidth: 420, alignSelf: 'center' }}
    >
      <IconTile icon={icon} hue={hue} size={72} />
      <Stack gap="sm" style={{ alignSelf: 'stretch' }}>
        <Text variant="heading" level={2} centred>
          {title}
        </Text>
        <Text tone="quiet" centred>
          {message}
        </Text>
      </Stack>
      {action ? (
        <Stack style={{ minWidth: 200, maxWidth: '100%' }}>
          <Button {...action} />
          {children}
        </Stack>
      ) : (
        children
      )}
    </Stack>
  );
}
