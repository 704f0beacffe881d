import { toggled } from '@stepwell/domain/core/lists';
import { lengthInWords } from '@stepwell/domain/routes/words';
import type { JobFilters } from '@stepwell/domain/suggestions/jobsForYou';
import { useState } from 'react';
import { ScrollView, useWindowDimensions } from 'react-native';
import { layout, space } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import { Chip } from '../kit/Chip';
import { ChoiceSheet } from '../kit/ChoiceSheet';
import { Row } from '../kit/Layout';

const CONDITION_CHIPS = [
  ['quiet', 'Quiet'],
  ['routine', 'Set routine'],
  ['outdoors', 'Outdoors'],
  ['alone', 'Working alone'],
  ['home', 'From home'],
  ['partTime', 'Part time'],
] as const;

const TIME = 'Time to qualify';
const within = (months: number) => `Within ${lengthInWords(months)}`;
const TIMES = [
  { value: null, title: 'Any length of time' },
  ...[6, 12, 24, 48].map((value) => ({ value, title: within(value) })),
];

export function JobFilterChips({
  filters,
  onChange,
}: {
  filters: JobFilters;
  onChange: (filters: JobFilters) => void;
}) {
  const [choosingTime, setChoosingTime] = useState(false);
  const { cramped } = useTheme();
  const { width } = useWindowDimensions();
  // A thumb can slide one row. A mouse cannot, and large text would leave one chip in view.
  const slides = !cramped && width < layout.column;
  const { earning, withinMonths, conditions } = filters;
  const chips = (
    <Row wrap={!slides} gap="sm" role="group" aria-label="Filters">
      <Chip
        role="checkbox"
        label="Earn as I learn"
        selected={earning}
        onPress={() => onChange({ ...filters, earning: !earning })}
      />
      <Chip
        icon="time-outline"
        label={withinMonths ? within(withinMonths) : TIME}
        selected={!!withinMonths}
        onPress={() => setChoosingTime(true)}
      />
      {CONDITION_CHIPS.map(([condition, label]) => (
        <Chip
          key={condition}
          role="checkbox"
          label={label}
          selected={conditions.includes(condition)}
          onPress={() => onChange({ ...filters, conditions: toggled(conditions, condition) })}
        />
      ))}
    </Row>
  );
  return (
    <>
      {slides ? (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          style={{ flexGrow: 0, marginHorizontal: -space.lg }}
          contentContainerStyle={{ paddingHorizontal: space.lg }}
        >
          {chips}
        </ScrollView>
      ) : (
        chips
      )}
      {choosingTime && (
        <ChoiceSheet
          title={TIME}
          options={TIMES}
          value={withinMonths}
          onChange={(months) => onChange({ ...filters, withinMonths: months })}
          onClose={() => setChoosingTime(false)}
        />
      )}
    </>
  );
}
