import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { TABS } from '../../navigation/destinations';
import { useGo } from '../../navigation/useGo';
import { radius, space } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import { Icon } from '../kit/Icon';
import { Row } from '../kit/Layout';
import { Text } from '../kit/Text';
import { Touchable } from '../kit/Touchable';

/** Four labels do not fit at large text sizes, so the icons stand alone there and the menu has the words. */
export function TabBar({ current }: { current: string | undefined }) {
  const { colours, cramped } = useTheme();
  const { bottom } = useSafeAreaInsets();
  const go = useGo();
  return (
    <Row
      role="tablist"
      aria-label="Home tabs"
      gap="none"
      style={{
        paddingBottom: bottom,
        borderTopWidth: 1,
        borderColor: colours.divider,
        backgroundColor: colours.page,
      }}
    >
      {TABS.map(({ name, label, icon }) => {
        const selected = name === current;
        const tone = selected ? 'accent' : 'quiet';
        return (
          <Touchable
            key={name}
            role="tab"
            aria-selected={selected}
            label={label}
            onPress={() => go.to(name)}
            style={{
              flexGrow: 1,
              minWidth: 68,
              alignItems: 'center',
              gap: 2,
              paddingVertical: space.sm,
              borderRadius: radius.md,
            }}
          >
            <View
              style={[
                { paddingHorizontal: space.lg, paddingVertical: 3, borderRadius: radius.lg },
                selected && { backgroundColor: colours.hues.accent.tint },
              ]}
            >
              <Icon name={selected ? icon : `${icon}-outline`} size={cramped ? 30 : 22} tone={tone} />
            </View>
            {!cramped && (
              <Text variant="caption" tone={tone}>
                {label}
              </Text>
            )}
          </Touchable>
        );
      })}
    </Row>
  );
}
