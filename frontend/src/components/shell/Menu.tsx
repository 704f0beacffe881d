import { NavigationContainerRefContext } from '@react-navigation/native';
import { Fragment, useCallback, useContext, useSyncExternalStore } from 'react';
import { ScrollView } from 'react-native';
import { Divider } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MENU, type Destination } from '../../navigation/destinations';
import { ADDRESSES } from '../../navigation/addresses';
import { useGo } from '../../navigation/useGo';
import { radius, space } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import { Wordmark } from '../brand/Logo';
import { Icon } from '../kit/Icon';
import { IconButton } from '../kit/IconButton';
import { Row } from '../kit/Layout';
import { Text } from '../kit/Text';
import { Touchable } from '../kit/Touchable';
import { MenuAccount } from './MenuAccount';

function useCurrentScreen(): string | undefined {
  const navigation = useContext(NavigationContainerRefContext);
  const subscribe = useCallback(
    (check: () => void) => navigation?.addListener('state', check) ?? (() => {}),
    [navigation],
  );
  return useSyncExternalStore(subscribe, () => navigation?.getCurrentRoute()?.name);
}

/** The first part of a screen's address, so that a team's pages still mark Teams. */
function sectionOf(screen: string | undefined): string | undefined {
  return Object.entries(ADDRESSES)
    .find(([name]) => name === screen)?.[1]
    .path.split('/')[0];
}

function MenuLink({
  destination,
  current,
  onPress,
}: {
  destination: Destination;
  current: boolean;
  onPress: () => void;
}) {
  const { colours } = useTheme();
  const { label, icon } = destination;
  return (
    <Touchable
      role="link"
      label={label}
      current={current}
      onPress={onPress}
      style={[
        { paddingHorizontal: space.md, borderRadius: radius.md },
        current && { backgroundColor: colours.hues.accent.tint },
      ]}
    >
      <Row>
        <Icon name={current ? icon : `${icon}-outline`} tone={current ? 'accent' : 'quiet'} />
        <Text variant={current ? 'strong' : 'body'} tone={current ? 'accent' : 'text'}>
          {label}
        </Text>
      </Row>
    </Touchable>
  );
}

export function Menu({ onClose }: { onClose?: () => void }) {
  const go = useGo();
  const currentScreen = useCurrentScreen();
  const { top, bottom, left } = useSafeAreaInsets();
  const open = ({ name }: Destination) => {
    onClose?.();
    if (name !== currentScreen) go.fromHome(name);
  };
  return (
    <ScrollView
      role="navigation"
      aria-label="Main menu"
      contentContainerStyle={{
        flexGrow: 1,
        padding: space.md,
        paddingLeft: left + space.md,
        paddingTop: top + space.sm,
        paddingBottom: bottom + space.md,
      }}
    >
      <Row justify="space-between" style={{ minHeight: 56, paddingLeft: space.sm, marginBottom: space.sm }}>
        <Wordmark />
        {onClose && <IconButton label="Close menu" icon="close" onPress={onClose} />}
      </Row>
      {MENU.map((group) => (
        <Fragment key={group[0].name}>
          {group.map((destination) => (
            <MenuLink
              key={destination.name}
              destination={destination}
              current={ADDRESSES[destination.name].path === sectionOf(currentScreen)}
              onPress={() => open(destination)}
            />
          ))}
          <Divider style={{ height: 1, margin: space.sm }} />
        </Fragment>
      ))}
      <MenuAccount />
    </ScrollView>
  );
}
