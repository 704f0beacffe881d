import { dateInWords } from '@stepwell/domain/core/dateWords';
import { countPasses } from '@stepwell/domain/progress/proof';
import { conceptsOf } from '@stepwell/domain/courses/outline';
import type { LivePathway } from '@stepwell/domain/pathways/livePathway';
import { WaitingScreen } from '../../components/assessments/WaitingScreen';
import { Appear } from '../../components/kit/Appear';
import { Button } from '../../components/kit/Button';
import { HeroCard } from '../../components/kit/Card';
import { EmptyState } from '../../components/kit/EmptyState';
import { Stack } from '../../components/kit/Layout';
import { Loadable } from '../../components/kit/Loadable';
import { WhatIsNewOffer } from '../../components/pathways/WhatIsNewOffer';
import { Screen } from '../../components/shell/Screen';
import { StatTiles } from '../../components/kit/StatTiles';
import { Text } from '../../components/kit/Text';
import { Summit } from '../../components/record/Summit';
import { WhatNext } from '../../components/record/WhatNext';
import { NextOnRoute } from '../../components/routes/NextOnRoute';
import { useToday } from '../../hooks/app/useToday';
import { useGoal } from '../../hooks/goals/useCatalogue';
import { useLivePathway } from '../../hooks/pathways/usePathways';
import { useProgress } from '../../hooks/progress/useProgress';
import { useMyRoute, useStepTaughtBy } from '../../hooks/routes/useMyRoute';
import { useShowRoute } from '../../hooks/routes/useStartRoute';
import type { PropsOf } from '../../navigation/params';
import { useGo } from '../../navigation/useGo';

function Celebration({ livePathway }: { livePathway: LivePathway }) {
  const { pathway, outline, progress, courseMap } = livePathway;
  const go = useGo();
  const today = useToday();
  const concepts = useProgress().data?.concepts ?? {};
  const detail = useGoal(pathway);
  const mine = useMyRoute().data;
  const step = useStepTaughtBy(pathway)?.step;
  const showRoute = useShowRoute();
  const onward = step
    ? { icon: 'footsteps' as const, label: 'See my route', onPress: showRoute }
    : { icon: 'search' as const, label: 'Find my next goal', onPress: () => go.to('GoalSearch') };
  const { passed } = countPasses(Object.values(progress.assessments));
  const shown = conceptsOf(outline).filter(({ id }) => concepts[id]?.shownOn);
  return (
    <Screen
      title="Pathway finished"
      instruction={`You have finished. Read what you can do next. Then press ${onward.label}.`}
      speech={`Well done. You finished ${pathway.title}. Stepwell prepares you, and does not award qualifications. Your next steps are on this screen.`}
      back
      footer={<Button kind={step ? 'secondary' : 'main'} {...onward} />}
    >
      <Appear rise={24}>
        <HeroCard>
          <Summit />
          <Stack gap="xs">
            <Text variant="display" tone="onFill" level={2} centred>
              Well done
            </Text>
            <Text tone="onFill" centred>
              {`You finished ${pathway.title}.`}
            </Text>
            <Text variant="label" tone="onFill" centred>
              {dateInWords(progress.completedOn ?? today, 'withYear')}
            </Text>
          </Stack>
          <Button kind="onHero" icon="document-text" label="See my record" onPress={() => go.to('Record')} />
        </HeroCard>
      </Appear>
      <Appear delay={150}>
        <StatTiles
          stats={[
            { icon: 'book', hue: 'blue', figure: String(courseMap.lessonsDone), label: 'Lessons' },
            { icon: 'ribbon', hue: 'good', figure: String(passed), label: 'Passes' },
            { icon: 'sparkles', hue: 'amber', figure: String(shown.length), label: 'Skills shown' },
          ]}
        />
      </Appear>
      <WhatIsNewOffer livePathway={livePathway} />
      {mine && step ? (
        <NextOnRoute {...mine} finished={step} />
      ) : (
        <Loadable source={detail} skeleton={[240, 160]}>
          {(goal) => <WhatNext goal={goal} />}
        </Loadable>
      )}
    </Screen>
  );
}

export function PathwayCompleteScreen({ route }: PropsOf<'PathwayComplete'>) {
  const go = useGo();
  const livePathway = useLivePathway(route.params.pathwayId);
  if (!livePathway.data) return <WaitingScreen title="Your pathway" source={livePathway} />;
  if (livePathway.data.status === 'completed') return <Celebration livePathway={livePathway.data} />;
  return (
    <Screen title="Your pathway" instruction="Press See my pathway to find what is left." back>
      <EmptyState
        icon="footsteps"
        title="Not finished yet"
        message="Finish the lessons and pass the assessments that this pathway needs."
        action={{ label: 'See my pathway', onPress: () => go.to('Pathway') }}
      />
    </Screen>
  );
}
