import type { ReactNode } from 'react';
import { Stack } from './Layout';
import { Text } from './Text';

export function Section({
  title,
  detail,
  children,
}: {
  title: string;
  detail?: string;
  children: ReactNode;
}) {
  return (
    <Stack>
      <Stack gap="none">
        <Text variant="subheading" level={2}>
          {title}
        </Text>
        {!!detail && (
          <Text variant="small" tone="quiet">
            {detail}
          </Text>
        )}
      </Stack>
      {children}
    </Stack>
  );
}
