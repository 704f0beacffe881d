import { WEEKDAY_NAMES } from '@stepwell/domain/core/dateWords';
import { countOf } from '@stepwell/domain/core/wording';
import { streakOn, weekOf, weeksOnPlan, type Streak } from '@stepwell/domain/progress/streak';
import { View } from 'react-native';
import { useToday } from '../../hooks/app/useToday';
import { useGo } from '../../navigation/useGo';
import { radius } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import { Card } from '../kit/Card';
import { Icon } from '../kit/Icon';
import { Row } from '../kit/Layout';
import { Chevron, RowBody } from '../kit/ListRow';
import { Text } from '../kit/Text';

/** This week, Monday first, with a tick on each day that had a session. */
export function WeekDots({ streak }: { streak: Streak }) {
  const { colours } = useTheme();
  const today = useToday();
  const { ink } = colours.hues.amber;
  return (
    <Row aria-hidden gap="xs" justify="space-between">
      {weekOf(today).map((date, index) => (
        <View
          key={date}
          style={[
            {
              flex: 1,
              maxWidth: 40,
              minHeight: 40,
              alignItems: 'center',
              justifyContent: 'center',
              borderRadius: radius.round,
            },
            { backgroundColor: streak.days[date] ? ink : colours.raised },
            date === today && { borderWidth: 2, borderColor: ink },
          ]}
        >
          {streak.days[date] ? (
            <Icon name="checkmark" size={20} tone="page" />
          ) : (
            <Text variant="caption">{WEEKDAY_NAMES[index]?.[0]}</Text>
          )}
        </View>
      ))}
    </Row>
  );
}

export function StreakCard({ streak }: { streak: Streak }) {
  const go = useGo();
  const today = useToday();
  const days = streakOn(today, streak);
  const weeks = weeksOnPlan(today, streak);
  const title = days > 0 ? `${days}-day streak` : 'Start a streak';
  const detail = weeks > 0 ? `${countOf(weeks, 'week')} on plan` : 'Each day with a session counts.';
  return (
    <Card label={`${title}. ${detail}`} onPress={() => go.to('Achievements')}>
      <RowBody icon="flame" hue="amber" title={title} detail={detail} trailing={<Chevron />} />
      <WeekDots streak={streak} />
    </Card>
  );
}
