import { daysBetween } from '@stepwell/domain/core/dates';
import { dayInWords, whenInWords } from '@stepwell/domain/core/dateWords';
import { countOf, durationOf } from '@stepwell/domain/core/wording';
import type { Pathway } from '@stepwell/domain/pathways/pathway';
import type { Rhythm } from '@stepwell/domain/pathways/schedule';
import { isRunUp, lastDayOf } from '@stepwell/domain/pathways/timetable';
import type { PlanPreview } from '../../../hooks/pathways/usePlanForm';
import { Announced } from '../../kit/Announced';
import { HeroCard } from '../../kit/Card';
import { Stack } from '../../kit/Layout';
import { Text } from '../../kit/Text';
import { RouteLine } from '../../routes/RouteLine';

export function describeFinish({ workload, timetable, end }: PlanPreview, rhythm: Rhythm) {
  const {
    today,
    courseMap: { minutesLeft },
  } = workload;
  if (minutesLeft === 0)
    return {
      lead: 'You have no lessons left',
      headline: timetable.length > 0 ? 'Ready to prove it' : 'All done',
      detail:
        timetable.length > 0 ? 'You can go straight to the assessments.' : 'You can take any lesson again.',
    };
  const lessons = `${durationOf(minutesLeft)} of lessons`;
  if (!end) return { lead: 'To see your finish date', headline: 'Choose a day', detail: lessons };

  const weeks = Math.max(1, Math.ceil(daysBetween(today, end) / 7));
  return {
    lead: 'You would finish by',
    headline: dayInWords(end, today),
    detail: `${countOf(weeks, 'week')} · ${lessons}\n${timetable.some(isRunUp) ? 'The course ends' : 'Your last session is'} ${whenInWords(lastDayOf(timetable, today), today)}.`,
  };
}

export function FinishCard({
  lead,
  headline,
  detail,
  pathway,
}: ReturnType<typeof describeFinish> & { pathway: Pathway }) {
  return (
    <HeroCard>
      <Stack gap="none">
        <Text variant="subheading" tone="onFill" level={2}>
          {pathway.title}
        </Text>
        <RouteLine pathway={pathway} />
      </Stack>
      <Announced message={`${lead} ${headline}`}>
        <Text tone="onFill">{lead}</Text>
        <Text variant="display" tone="onFill">
          {headline}
        </Text>
        <Text variant="small" tone="onFill">
          {detail}
        </Text>
      </Announced>
    </HeroCard>
  );
}
