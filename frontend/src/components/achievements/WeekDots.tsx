import { WEEKDAY_NAMES } from '@stepwell/domain/core/dateWords';
import { weekOf, type Streak } from '@stepwell/domain/progress/streak';
import { View } from 'react-native';
import { useToday } from '../../hooks/app/useToday';
import { ACTIVE_DAY } from '../../theme/colours';
import { radius } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import { Icon } from '../kit/Icon';
import { Row } from '../kit/Layout';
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
              aspectRatio: 1,
              alignItems: 'center',
              justifyContent: 'center',
              borderRadius: radius.round,
            },
            { backgroundColor: streak.days[date] ? ACTIVE_DAY.fill : colours.raised },
            date === today && { borderWidth: 2, borderColor: ink },
          ]}
        >
          {streak.days[date] ? (
            <Icon name="checkmark" size={20} colour={ACTIVE_DAY.ink} />
          ) : (
            <Text variant="caption">{WEEKDAY_NAMES[index]?.[0]}</Text>
          )}
        </View>
      ))}
    </Row>
  );
}
