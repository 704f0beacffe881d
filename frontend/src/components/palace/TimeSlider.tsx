import Slider from '@react-native-community/slider';
import { TARGET } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import type { TimeSliderProps } from './timeSliderProps';

export function TimeSlider({ label, valueText, value, last, onChange }: TimeSliderProps) {
  const { colours } = useTheme();
  return (
    <Slider
      accessibilityLabel={label}
      accessibilityValue={{ text: valueText }}
      value={value}
      maximumValue={last}
      step={1}
      tapToSeek
      onValueChange={onChange}
      minimumTrackTintColor={colours.hues.accent.ink}
      maximumTrackTintColor={colours.edge}
      thumbTintColor={colours.hues.accent.ink}
      style={{ height: TARGET }}
    />
  );
}
