import { radius, space } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import { Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SegmentedProps<T> {
  label: string;
  options: readonly { value: T; label: string }[];
  value: T;
  onChange: (value: T) => void;
  /** The options switch what the screen shows, rather than set a value. */
  tabs?: boolean;
}

export function Segmented<T extends string | number>({
  label,
  options,
  value,
  onChange,
  tabs,
}: SegmentedProps<T>) {
  const { colours } = useTheme();
  return (
    <Row
      wrap
      gap="none"
      role={tabs ? 'tablist' : 'radiogroup'}
      aria-label={label}
      style={{
        padding: 3,
        borderRadius: radius.lg,
        borderWidth: 1,
        borderColor: colours.divider,
        backgroundColor: colours.card,
      }}
    >
      {options.map((option) => {
        const selected = option.value === value;
        return (
          <Touchable
            key={option.value}
            label={option.label}
            onPress={() => onChange(option.value)}
            {...(tabs
              ? { role: 'tab', 'aria-selected': selected }
              : { role: 'radio', 'aria-checked': selected })}
            style={[
              { flexGrow: 1, maxWidth: '100%', paddingHorizontal: space.sm, borderRadius: radius.md },
              selected && { backgroundColor: colours.fill },
            ]}
          >
            <Text variant="label" centred tone={selected ? 'onFill' : 'quiet'}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}
