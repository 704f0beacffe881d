import { monthGrid, monthStart, nextMonth, previousMonth } from '@stepwell/domain/achievements/history';
import { dateInWords, WEEKDAY_NAMES } from '@stepwell/domain/core/dateWords';
import { listOf } from '@stepwell/domain/core/wording';
import type { Streak } from '@stepwell/domain/progress/streak';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useToday } from '../../hooks/app/useToday';
import { ACTIVE_DAY } from '../../theme/colours';
import { radius } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import { Card } from '../kit/Card';
import { IconButton } from '../kit/IconButton';
import { Row, Stack } from '../kit/Layout';
import { Text } from '../kit/Text';

const dayNumber = (date: string) => String(Number(date.slice(8)));

export function StreakCalendar({ streak: { days } }: { streak: Streak }) {
  const { colours } = useTheme();
  const today = useToday();
  const [month, setMonth] = useState(monthStart(today));
  const dates = Object.keys(days).sort();
  const active = dates.filter((date) => monthStart(date) === month);
  const { ink } = colours.hues.amber;

  return (
    <Card>
      <Row gap="none" justify="space-between">
        <IconButton
          label="Previous month"
          icon="chevron-back"
          disabled={month <= (dates[0] ?? today)}
          onPress={() => setMonth(previousMonth(month))}
        />
        <Text variant="strong" level={2} centred>
          {dateInWords(month, 'month')}
        </Text>
        <IconButton
          label="Next month"
          icon="chevron-forward"
          disabled={month >= monthStart(today)}
          onPress={() => setMonth(nextMonth(month))}
        />
      </Row>
      <Stack
        accessible
        role="img"
        gap="xs"
        aria-label={`Days with a session in ${dateInWords(month, 'month')}: ${listOf(active.map(dayNumber)) || 'none'}`}
      >
        <Row gap="none">
          {WEEKDAY_NAMES.map((name) => (
            <Text key={name} variant="caption" tone="quiet" centred style={{ flex: 1 }}>
              {name[0]}
            </Text>
          ))}
        </Row>
        {monthGrid(month).map((week, row) => (
          <Row key={row} gap="none" justify="space-around">
            {week.map((date, column) => (
              <View
                key={column}
                style={[
                  styles.day,
                  active.includes(date ?? '') && { backgroundColor: ACTIVE_DAY.fill },
                  date === today && { borderWidth: 2, borderColor: ink },
                ]}
              >
                {date && (
                  <Text variant="caption" tone="quiet" style={days[date] && { color: ACTIVE_DAY.ink }}>
                    {dayNumber(date)}
                  </Text>
                )}
              </View>
            ))}
          </Row>
        ))}
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({
  day: { width: 34, height: 34, alignItems: 'center', justifyContent: 'center', borderRadius: radius.round },
});
