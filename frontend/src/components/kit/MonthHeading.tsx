import { monthStart, nextMonth, previousMonth } from '@stepwell/domain/achievements/history';
import type { LocalDate } from '@stepwell/domain/core/dates';
import { dateInWords, WEEKDAY_NAMES } from '@stepwell/domain/core/dateWords';
import { IconButton } from './IconButton';
import { Row } from './Layout';
import { Text } from './Text';

interface MonthHeadingProps {
  month: LocalDate;
  /** The first and last dates that there is anything to show for. */
  from: LocalDate;
  to: LocalDate;
  onChange: (month: LocalDate) => void;
}

/** The top of a calendar: its month, the way to the others, and the days of the week. */
export function MonthHeading({ month, from, to, onChange }: MonthHeadingProps) {
  return (
    <>
      <Row gap="none" justify="space-between">
        <IconButton
          label="Previous month"
          repeats
          icon="chevron-back"
          disabled={month <= from}
          onPress={() => onChange(previousMonth(month))}
        />
        <Text variant="strong" level={2} centred>
          {dateInWords(month, 'month')}
        </Text>
        <IconButton
          label="Next month"
          repeats
          icon="chevron-forward"
          disabled={month >= monthStart(to)}
          onPress={() => onChange(nextMonth(month))}
        />
      </Row>
      <Row gap="none" aria-hidden>
        {WEEKDAY_NAMES.map((name) => (
          <Text key={name} variant="caption" tone="quiet" centred style={{ flex: 1 }}>
            {name[0]}
          </Text>
        ))}
      </Row>
    </>
  );
}
