import { TARGET } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import type { TimeSliderProps } from './timeSliderProps';

const RING_INSET = 8;

/** The browser's own slider. The phone library's web version cannot be used with a keyboard. */
export function TimeSlider({ label, valueText, value, last, onChange }: TimeSliderProps) {
  const { colours } = useTheme();
  return (
    <input
      type="range"
      aria-label={label}
      aria-valuetext={valueText}
      max={last}
      value={value}
      onChange={({ target }) => onChange(target.valueAsNumber)}
      style={{
        width: '100%',
        height: TARGET,
        margin: 0,
        // The focus ring stays clear of the words above it.
        outlineOffset: -RING_INSET,
        borderRadius: TARGET,
        accentColor: colours.hues.accent.ink,
        cursor: 'pointer',
      }}
    />
  );
}
