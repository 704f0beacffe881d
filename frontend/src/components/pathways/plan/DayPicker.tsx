import type { Weekday } from '@stepwell/domain/core/dates';
import { WEEKDAY_NAMES } from '@stepwell/domain/core/dateWords';
import { toggled } from '@stepwell/domain/core/lists';
import { radius, TARGET } from '../../../theme/metrics';
import { useTheme } from '../../../theme/useTheme';
import { Row } from '../../kit/Layout';
import { Text } from '../../kit/Text';
import { Touchable } from '../../kit/Touchable';

export function DayPicker({ value, onChange }: { value: Weekday[]; onChange: (days: Weekday[]) => void }) {
  const { colours, textScale } = useTheme();
  const size = TARGET * Math.sqrt(textScale);
  return (
    <Row wrap role="group" aria-label="Days" style={{ columnGap: 3, rowGap: 6 }}>
      {WEEKDAY_NAMES.map((name, index) => {
        const chosen = value.includes(index + 1);
        return (
          <Touchable
            key={name}
            role="checkbox"
            aria-checked={chosen}
            label={name}
            onPress={() => onChange(toggled(value, index + 1).sort())}
            style={{
              width: size,
              height: size,
              borderRadius: radius.round,
              borderWidth: 1,
              borderColor: chosen ? colours.hues.accent.ink : colours.divider,
              backgroundColor: chosen ? colours.fill : colours.card,
            }}
          >
            <Text variant="label" centred tone={chosen ? 'onFill' : 'quiet'}>
              {name.slice(0, 2)}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}
