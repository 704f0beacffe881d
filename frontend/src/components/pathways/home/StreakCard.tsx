import { countOf } from '@stepwell/domain/core/wording';
import { streakOn, weeksOnPlan, type Streak } from '@stepwell/domain/progress/streak';
import { useToday } from '../../../hooks/app/useToday';
import { useGo } from '../../../navigation/useGo';
import { WeekDots } from '../../achievements/WeekDots';
import { Card } from '../../kit/Card';
import { Chevron, RowBody } from '../../kit/ListRow';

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
