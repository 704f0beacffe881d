import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radius, space } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import { Appear } from './Appear';
import { IconButton } from './IconButton';
import { Row, Stack } from './Layout';
import { Overlay } from './Overlay';
import { Scroller } from './Scroller';
import { Text } from './Text';

interface SheetProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
  footer?: ReactNode;
}

/** Rises from the bottom of a phone, and is a centred dialog on a wide screen. Render it only while it is open. */
export function Sheet({ title, onClose, children, footer }: SheetProps) {
  const { colours, wide, cramped } = useTheme();
  const { top, bottom } = useSafeAreaInsets();
  const actions = footer && <Stack gap="sm">{footer}</Stack>;
  return (
    <Overlay
      label={title}
      onClose={onClose}
      style={{ paddingTop: top, alignItems: 'center', justifyContent: wide ? 'center' : 'flex-end' }}
    >
      <Appear
        rise={40}
        style={[
          {
            width: '100%',
            maxWidth: 520,
            maxHeight: '88%',
            paddingBottom: bottom,
            backgroundColor: colours.page,
          },
          { borderWidth: 1, borderColor: colours.divider, borderRadius: radius.xl },
          !wide && { borderBottomLeftRadius: 0, borderBottomRightRadius: 0, borderBottomWidth: 0 },
        ]}
      >
        <Row justify="space-between" style={{ padding: space.sm, paddingLeft: space.lg, paddingBottom: 0 }}>
          <Text variant="subheading" level={2}>
            {title}
          </Text>
          <IconButton label="Close" icon="close" onPress={onClose} />
        </Row>
        <Scroller contentContainerStyle={{ gap: space.md, padding: space.lg, paddingTop: space.sm }}>
          {children}
          {cramped && actions}
        </Scroller>
        {!cramped && actions && (
          <Stack
            style={{
              padding: space.lg,
              paddingTop: space.md,
              borderTopWidth: 1,
              borderColor: colours.divider,
            }}
          >
            {actions}
          </Stack>
        )}
      </Appear>
    </Overlay>
  );
}
