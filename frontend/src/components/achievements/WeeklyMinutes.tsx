import { weeklyMinutes } from '@stepwell/domain/achievements/history';
import { dateInWords } from '@stepwell/domain/core/dateWords';
import { countOf } from '@stepwell/domain/core/wording';
import type { Streak } from '@stepwell/domain/progress/streak';
import { View } from 'react-native';
import { useToday } from '../../hooks/app/useToday';
import { radius } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import { Card } from '../kit/Card';
import { Row, Stack } from '../kit/Layout';
import { Text } from '../kit/Text';

const TALLEST_BAR = 88;

export function WeeklyMinutes({ streak }: { streak: Streak }) {
  const { colours, cramped } = useTheme();
  const weeks = weeklyMinutes(useToday(), streak, cramped ? 4 : 6);
  const most = Math.max(1, ...weeks.map(({ minutes }) => minutes));
  return (
    <Card>
      <Text variant="strong" level={2}>
        Minutes each week
      </Text>
      <Row gap="none" align="flex-end">
        {weeks.map(({ monday, minutes }) => (
          <Stack
            key={monday}
            grow
            accessible
            role="img"
            aria-label={`Week of ${dateInWords(monday, 'withYear')}: ${countOf(minutes, 'minute')}`}
            gap="xs"
            align="center"
          >
            <Text variant="caption">{minutes}</Text>
            <View
              style={{
                width: 28,
                height: 4 + (TALLEST_BAR * minutes) / most,
                borderRadius: radius.sm,
                backgroundColor: minutes > 0 ? colours.hues.teal.ink : colours.raised,
              }}
            />
            <Text variant="caption" tone="quiet" centred>
              {dateInWords(monday, 'dayAndMonth').replace(' ', '\n')}
            </Text>
          </Stack>
        ))}
      </Row>
    </Card>
  );
}
