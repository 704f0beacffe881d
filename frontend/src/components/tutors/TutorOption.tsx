import type { ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';
import { haptics } from '../../services/device/haptics';
import { space } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import { choiceFrame } from '../kit/Choice';
import { Icon } from '../kit/Icon';
import { Text } from '../kit/Text';
import { Touchable } from '../kit/Touchable';

interface TutorOptionProps {
  label: string;
  /** Shown on the chosen card when large text leaves no room for it at the foot of the screen. */
  sample: string;
  selected: boolean;
  onPress: () => void;
  style?: ViewStyle;
  children: ReactNode;
}

/** The card round a tutor who can be chosen. */
export function TutorOption({ label, sample, selected, onPress, style, children }: TutorOptionProps) {
  const { colours, cramped } = useTheme();
  function choose() {
    haptics.select();
    onPress();
  }
  return (
    <Touchable
      role="radio"
      aria-checked={selected}
      label={label}
      onPress={choose}
      style={[{ gap: space.sm, padding: space.md }, choiceFrame(colours, selected), style]}
    >
      {children}
      {selected && cramped && <Text variant="small">“{sample}”</Text>}
      {selected && (
        <View style={{ position: 'absolute', top: space.sm, right: space.sm }}>
          <Icon name="checkmark-circle" tone="accent" />
        </View>
      )}
    </Touchable>
  );
}
