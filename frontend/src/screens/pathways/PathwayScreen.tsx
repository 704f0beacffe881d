import { Fragment } from 'react';
import { Loadable } from '../../components/kit/Loadable';
import { WhatIsNewOffer } from '../../components/pathways/WhatIsNewOffer';
import { SelfStudyPathway } from '../../components/selfStudy/SelfStudyPathway';
import { Segmented } from '../../components/kit/Segmented';
import { PutAwayPathways } from '../../components/pathways/PutAwayPathways';
import { RouteView, spokenRoute } from '../../components/routes/RouteView';
import { Screen } from '../../components/shell/Screen';
import { Section } from '../../components/kit/Section';
import { describeStanding } from '../../components/pathways/pathwayWords';
import { NoPathway } from '../../components/pathways/NoPathway';
import { PathwayHeader } from '../../components/pathways/PathwayHeader';
import { PathwayOptions } from '../../components/pathways/PathwayOptions';
import { PathwaySwitcher } from '../../components/pathways/PathwaySwitcher';
import { ModuleMap } from '../../components/pathways/ModuleMap';
import { SkillsCheckOffer } from '../../components/teams/SkillsCheckOffer';
import { useToday } from '../../hooks/app/useToday';
import { useChosenPathway } from '../../hooks/pathways/useChosenPathway';
import { useMyRoute } from '../../hooks/routes/useMyRoute';
import { useSavedRoute } from '../../hooks/routes/useSavedRoute';
import { sessionChanged } from '../../state/session';
import { useAppDispatch, useAppSelector } from '../../state/store';

const VIEWS = [
  { value: 'route', label: 'Route' },
  { value: 'modules', label: 'Modules' },
] as const;
const ABOUT_THE_ROUTE =
  'These are your steps to the job, from top to bottom. Press a step to see what to do.';

export function PathwayScreen() {
  const today = useToday();
  const chosen = useChosenPathway();
  const shown = chosen.data?.livePathway;
  const mine = useMyRoute();
  const hasRoute = !!useSavedRoute().data?.jobId && mine.data !== null;
  const dispatch = useAppDispatch();
  const view = useAppSelector(({ session }) =>
    hasRoute && session.pathwayView !== 'modules' ? 'route' : 'modules',
  );
  const speech = shown && [
    shown.pathway.title,
    describeStanding(shown, today),
    ...shown.courseMap.modules.map(({ title, status }, index) =>
      shown.selfStudy ? title : `Module ${index + 1}: ${title}, ${status}`,
    ),
  ];
  return (
    <Screen
      title="Pathway"
      instruction={
        shown?.selfStudy
          ? 'This is self-study, so it has no lessons. Press a topic to see what it covers. Your plan is at the end.'
          : 'These are your modules, from top to bottom. Press a module to see its lessons. Your plan is at the end.'
      }
      speech={speech?.join('\n')}
      {...(view === 'route' && {
        instruction: ABOUT_THE_ROUTE,
        speech: mine.data && spokenRoute(mine.data, today),
      })}
    >
      {hasRoute && (
        <Segmented
          tabs
          label="What to show"
          options={VIEWS}
          value={view}
          onChange={(pathwayView) => dispatch(sessionChanged({ pathwayView }))}
        />
      )}
      {view === 'route' ? (
        <Loadable source={mine} skeleton={[60, 420, 96]}>
          {(route) => route && <RouteView {...route} />}
        </Loadable>
      ) : (
        <Loadable source={chosen} skeleton={[180, 88, 88, 88]}>
          {({ livePathway, livePathways }) =>
            livePathway ? (
              <Fragment key={livePathway.pathway.id}>
                <PathwaySwitcher livePathway={livePathway} livePathways={livePathways} />
                {livePathway.selfStudy ? (
                  <SelfStudyPathway livePathway={livePathway} />
                ) : (
                  <>
                    <PathwayHeader livePathway={livePathway} />
                    {(livePathway.pathway.assignment || livePathway.progress.lessonsDone.length === 0) && (
                      <SkillsCheckOffer pathwayId={livePathway.pathway.id} />
                    )}
                    <WhatIsNewOffer livePathway={livePathway} />
                    <Section title="Your modules">
                      <ModuleMap livePathway={livePathway} />
                    </Section>
                  </>
                )}
                <PathwayOptions livePathway={livePathway} />
              </Fragment>
            ) : (
              <NoPathway
                icon="footsteps"
                title="Your modules will be here"
                message="Choose a job or a qualification. Stepwell turns it into small steps."
              />
            )
          }
        </Loadable>
      )}
      {view === 'modules' && <PutAwayPathways livePathways={chosen.data?.livePathways ?? []} />}
    </Screen>
  );
}
