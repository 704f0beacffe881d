import { dayInWords } from '@stepwell/domain/core/dateWords';
import { countOf, durationOf } from '@stepwell/domain/core/wording';
import { projectedEnd, weeksNeeded, type Rhythm } from '@stepwell/domain/pathways/schedule';
import type { LocalDate } from '@stepwell/domain/core/dates';
import { Announced } from '../../kit/Announced';
import { HeroCard } from '../../kit/Card';
import { Text } from '../../kit/Text';

export function describeFinish(today: LocalDate, minutesLeft: number, rhythm: Rhythm) {
  if (minutesLeft === 0)
    return {
      lead: 'You have no lessons left',
      headline: 'Ready to prove it',
      detail: 'You can go straight to the assessments.',
    };
  if (rhythm.weekdays.length === 0)
    return {
      lead: 'To see your finish date',
      headline: 'Choose a day',
      detail: `${durationOf(minutesLeft)} of lessons`,
    };
  return {
    lead: 'You would finish on',
    headline: dayInWords(projectedEnd(today, minutesLeft, rhythm), today),
    detail: `${countOf(weeksNeeded(minutesLeft, rhythm), 'week')} · ${durationOf(minutesLeft)} of lessons`,
  };
}

export function FinishCard({ lead, headline, detail }: ReturnType<typeof describeFinish>) {
  return (
    <HeroCard>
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
