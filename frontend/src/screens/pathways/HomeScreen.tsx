import { dayPartOf } from '@stepwell/domain/adaptation/patterns';
import { PATHWAYS } from '@stepwell/domain/pathways/pathway';
import { NextAssessmentCard } from '../../components/home/NextAssessmentCard';
import { OtherPathways } from '../../components/home/OtherPathways';
import { PalaceCard } from '../../components/home/PalaceCard';
import { StreakCard } from '../../components/home/StreakCard';
import { describeToday, FindGoalCard, TodayCard } from '../../components/home/TodayCard';
import { Card } from '../../components/kit/Card';
import { Waiting } from '../../components/kit/Loadable';
import { Screen } from '../../components/kit/Screen';
import { Text } from '../../components/kit/Text';
import { RouteStrip } from '../../components/pathway/RouteStrip';
import { ManagedTeams } from '../../components/teams/ManagedTeams';
import { useTeachingPlan } from '../../hooks/adaptation/useTeachingPlan';
import { useRefreshOnReturn } from '../../hooks/app/useRefreshOnReturn';
import { useNow, useToday } from '../../hooks/app/useToday';
import { useEarlyJourneys } from '../../hooks/pathways/usePathways';
import { useAccount } from '../../hooks/profile/useAccount';

/** Always the same four cards in the same order: today, streak, next assessment and Mind Palace. */
export function HomeScreen() {
  const today = useToday();
  const { journeys, progress } = useEarlyJourneys();
  const { visualPathway } = useTeachingPlan();
  // A manager can assign a pathway at any time.
  useRefreshOnReturn(PATHWAYS);

  const account = useAccount().data;
  const firstName = account?.displayName.split(' ')[0];
  const greeting = [`Good ${dayPartOf(new Date(useNow()).getHours())}`, firstName].filter(Boolean).join(', ');
  const [journey, ...others] = journeys.data ?? [];

  return (
    <Screen
      title="Home"
      instruction="The first card is your next step. Press its button to begin."
      speech={[greeting, ...Object.values(describeToday(journey, today))].join('\n')}
    >
      <Text variant="display" level={2}>
        {greeting}
      </Text>
      {journeys.data && progress ? (
        <>
          {journey ? <TodayCard journey={journey} /> : <FindGoalCard />}
          <StreakCard streak={progress.summary.streak} />
          <NextAssessmentCard journey={journey} />
          <PalaceCard progress={progress} />
          {journey && visualPathway && (
            <Card>
              <Text variant="strong">Your route</Text>
              <RouteStrip journey={journey} />
            </Card>
          )}
          <OtherPathways journeys={others} />
          {account?.role === 'manager' && <ManagedTeams />}
        </>
      ) : (
        <Waiting source={journeys} skeleton={[190, 130, 84, 70]} />
      )}
    </Screen>
  );
}
