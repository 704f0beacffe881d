import type { ReactNode } from 'react';
import { space } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import { IconButton } from '../kit/IconButton';
import { Row, Stack } from '../kit/Layout';
import { Text } from '../kit/Text';

interface ScreenHeaderProps {
  title: string;
  middle?: ReactNode;
  onMenu?: () => void;
  onBack?: () => void;
  children: ReactNode;
}

export function ScreenTitle({ title }: { title: string }) {
  return (
    <Text variant="subheading" level={1}>
      {title}
    </Text>
  );
}

/** Always in one order: menu, back, title, actions. With large text the title moves into the page. */
export function ScreenHeader({ title, middle, onMenu, onBack, children }: ScreenHeaderProps) {
  const { cramped } = useTheme();
  return (
    <Row gap="none" style={{ minHeight: 56, padding: space.xs }}>
      {onMenu && <IconButton label="Open menu" icon="menu" onPress={onMenu} />}
      {onBack && <IconButton label="Back" icon="chevron-back" onPress={onBack} />}
      <Stack grow style={{ paddingLeft: onMenu || onBack ? space.xs : space.md }}>
        {middle ?? (!cramped && <ScreenTitle title={title} />)}
      </Stack>
      {children}
    </Row>
  );
}
