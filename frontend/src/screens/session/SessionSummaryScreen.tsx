import { listOf } from '@stepwell/domain/core/wording';
import { outcomeOf } from '@stepwell/domain/session/outcome';
import type { SessionSummary } from '@stepwell/domain/session/summary';
import { NewBadges } from '../../components/achievements/NewBadges';
import { Button } from '../../components/kit/Button';
import { EmptyState } from '../../components/kit/EmptyState';
import { Screen } from '../../components/shell/Screen';
import { Skeleton } from '../../components/kit/Skeleton';
import {
  ConceptsCovered,
  NewLinks,
  StreakChange,
  SummaryHero,
  SyncState,
} from '../../components/session/SummaryCards';
import { FinishDate, WhatNext } from '../../components/session/WhatNext';
import { useLivePathway } from '../../hooks/pathways/usePathways';
import { useLastSummary } from '../../hooks/session/useLastSummary';
import { useGo } from '../../navigation/useGo';

function speechOf(summary: SessionSummary): string {
  const { heading, score, advice } = outcomeOf(summary);
  const covered = `You covered: ${listOf(summary.concepts.map(({ label }) => label))}.`;
  return [heading, score, advice, covered, `You have a ${summary.streak.after}-day streak.`]
    .filter(Boolean)
    .join('\n');
}

export function SessionSummaryScreen() {
  const go = useGo();
  const { summary } = useLastSummary();
  const { data: livePathway } = useLivePathway(summary?.pathwayId ?? null);
  const speech = summary ? speechOf(summary) : undefined;

  return (
    <Screen
      title="Session summary"
      instruction="Read what you did in this session. Then press Done."
      speech={speech}
      autoplay={!!summary}
      footer={<Button label="Done" onPress={go.back} />}
    >
      {summary === undefined && <Skeleton />}
      {summary === null && (
        <EmptyState
          icon="book"
          title="No session to show"
          message="A summary appears here when you finish a session."
        />
      )}
      {summary && (
        <>
          <SummaryHero summary={summary} />
          <SyncState summary={summary} />
          <StreakChange summary={summary} />
          {livePathway && <WhatNext livePathway={livePathway} summary={summary} />}
          <NewBadges codes={summary.badgeCodes} />
          <ConceptsCovered summary={summary} />
          <NewLinks summary={summary} />
          {livePathway && <FinishDate livePathway={livePathway} />}
        </>
      )}
    </Screen>
  );
}
