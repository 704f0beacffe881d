import { LinearGradient } from 'expo-linear-gradient';
import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { Divider } from 'react-native-paper';
import type { HueName } from '../../theme/colours';
import { radius, space } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import { Touchable } from './Touchable';

interface SurfaceProps {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

type Pressed = { onPress: () => void; label: string } | { onPress?: undefined; label?: undefined };

export function Card({ hue, onPress, label, style, children }: SurfaceProps & Pressed & { hue?: HueName }) {
  const { colours, cramped } = useTheme();
  const look: ViewStyle = {
    gap: space.md,
    padding: cramped ? space.md : space.lg,
    borderRadius: radius.lg,
    borderWidth: 1,
    borderColor: hue ? 'transparent' : colours.divider,
    backgroundColor: hue ? colours.hues[hue].tint : colours.card,
  };
  if (!onPress) return <View style={[look, style]}>{children}</View>;
  return (
    <Touchable label={label} onPress={onPress} style={[look, style]}>
      {children}
    </Touchable>
  );
}

/** A card of rows, with a line between each. */
export function ListCard({ children, style }: SurfaceProps) {
  return (
    <Card style={[{ padding: 0, gap: 0 }, style]}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={isValidElement(row) ? row.key : index}>
          {index > 0 && <Divider style={{ height: 1, marginHorizontal: space.lg }} />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

/** The gradient card that holds a screen's main fact or action. Its text uses the `onFill` tone. */
export function HeroCard({ children, style }: SurfaceProps) {
  const { colours, cramped } = useTheme();
  return (
    <LinearGradient
      colors={colours.gradient}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={[
        { gap: space.lg, padding: cramped ? space.lg : 20, borderRadius: radius.xl, overflow: 'hidden' },
        style,
      ]}
    >
      {children}
    </LinearGradient>
  );
}
