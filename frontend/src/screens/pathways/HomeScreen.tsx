import { dayPartOf } from '@stepwell/domain/adaptation/patterns';
import { todayFirst } from '@stepwell/domain/pathways/livePathway';
import { PATHWAYS } from '@stepwell/domain/pathways/pathway';
import { LateNotice } from '../../components/pathways/LateNotice';
import { ExamQuestion } from '../../components/pathways/home/ExamQuestion';
import { NextAssessmentCard } from '../../components/pathways/home/NextAssessmentCard';
import { OtherPathways } from '../../components/pathways/home/OtherPathways';
import { PalaceCard } from '../../components/pathways/home/PalaceCard';
import { StreakCard } from '../../components/pathways/home/StreakCard';
import { describeToday, FindGoalCard, TodayCard } from '../../components/pathways/home/TodayCard';
import { Card } from '../../components/kit/Card';
import { Waiting } from '../../components/kit/Loadable';
import { NextStudyCard } from '../../components/selfStudy/NextStudyCard';
import { Screen } from '../../components/shell/Screen';
import { Text } from '../../components/kit/Text';
import { ModuleStrip } from '../../components/pathways/ModuleStrip';
import { ManagedTeams } from '../../components/teams/ManagedTeams';
import { TrainingNotices } from '../../components/teams/notices/TrainingNotices';
import { useTeachingPlan } from '../../hooks/adaptation/useTeachingPlan';
import { useRefreshOnReturn } from '../../hooks/app/useRefreshOnReturn';
import { useNow, useToday } from '../../hooks/app/useToday';
import { useEarlyPathways } from '../../hooks/pathways/usePathways';
import { useAccount } from '../../hooks/profile/useAccount';
import { useMyRoute } from '../../hooks/routes/useMyRoute';

/** Always the same four cards in the same order: today, streak, next assessment and Mind Palace. */
export function HomeScreen() {
  const today = useToday();
  const { livePathways, progress } = useEarlyPathways();
  const { visualPathway } = useTeachingPlan();
  // A manager can assign a pathway at any time.
  useRefreshOnReturn(PATHWAYS);

  const account = useAccount().data;
  const firstName = account?.displayName.split(' ')[0];
  const greeting = [`Good ${dayPartOf(new Date(useNow()).getHours())}`, firstName].filter(Boolean).join(', ');
  const job = useMyRoute().data?.career.guide.title;
  const inUse = livePathways.data?.filter(({ pathway }) => !pathway.putAway) ?? [];
  const [livePathway, ...others] = todayFirst(inUse);
  const FirstCard = livePathway?.selfStudy && livePathway.status === 'active' ? NextStudyCard : TodayCard;

  return (
    <Screen
      title="Home"
      instruction="The first card is your next step. Press its button to begin."
      speech={[greeting, ...Object.values(describeToday(livePathway, today, job))].join('\n')}
    >
      <Text variant="display" level={2}>
        {greeting}
      </Text>
      {livePathways.data && progress ? (
        <>
          {livePathway ? <FirstCard livePathway={livePathway} /> : <FindGoalCard />}
          <TrainingNotices livePathways={livePathways.data} />
          {livePathways.data.map((each) => (
            <LateNotice key={each.pathway.id} livePathway={each} />
          ))}
          <ExamQuestion livePathways={inUse} />
          <StreakCard streak={progress.summary.streak} />
          <NextAssessmentCard livePathway={livePathway} />
          <PalaceCard progress={progress} />
          {livePathway && !livePathway.selfStudy && visualPathway && (
            <Card>
              <Text variant="strong">Your modules</Text>
              <ModuleStrip livePathway={livePathway} />
            </Card>
          )}
          <OtherPathways livePathways={others} />
          {(account?.role === 'manager' || account?.assesses) && <ManagedTeams />}
        </>
      ) : (
        <Waiting source={livePathways} skeleton={[190, 130, 84, 70]} />
      )}
    </Screen>
  );
}
