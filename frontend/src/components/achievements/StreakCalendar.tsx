import { monthGrid, monthStart } from '@stepwell/domain/achievements/history';
import { dateInWords } from '@stepwell/domain/core/dateWords';
import { listOf } from '@stepwell/domain/core/wording';
import type { Streak } from '@stepwell/domain/progress/streak';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useToday } from '../../hooks/app/useToday';
import { ACTIVE_DAY } from '../../theme/colours';
import { radius } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import { Card } from '../kit/Card';
import { Row, Stack } from '../kit/Layout';
import { MonthHeading } from '../kit/MonthHeading';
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
      <MonthHeading month={month} from={dates[0] ?? today} to={today} onChange={setMonth} />
      <Stack
        accessible
        role="img"
        gap="xs"
        aria-label={`Days with a session in ${dateInWords(month, 'month')}: ${listOf(active.map(dayNumber)) || 'none'}`}
      >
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
