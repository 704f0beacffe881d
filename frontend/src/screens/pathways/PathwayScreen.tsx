import { Fragment } from 'react';
import { Loadable } from '../../components/kit/Loadable';
import { Notice } from '../../components/kit/Notice';
import { Screen } from '../../components/kit/Screen';
import { Section } from '../../components/kit/Section';
import { describeStanding } from '../../components/pathway/journeyWords';
import { NoPathway } from '../../components/pathway/NoPathway';
import { PathwayHeader } from '../../components/pathway/PathwayHeader';
import { PathwayOptions } from '../../components/pathway/PathwayOptions';
import { PathwaySwitcher } from '../../components/pathway/PathwaySwitcher';
import { RouteMap } from '../../components/pathway/RouteMap';
import { SkillsCheckOffer } from '../../components/teams/SkillsCheckOffer';
import { useToday } from '../../hooks/app/useToday';
import { useChosenJourney } from '../../hooks/pathways/useChosenJourney';

export function PathwayScreen() {
  const today = useToday();
  const chosen = useChosenJourney();
  const shown = chosen.data?.journey;
  const speech = shown && [
    shown.pathway.title,
    describeStanding(shown, today),
    ...shown.route.modules.map(({ title, status }, index) => `Module ${index + 1}: ${title}, ${status}`),
  ];
  return (
    <Screen
      title="Pathway"
      instruction="This is your route, from top to bottom. Press a module to see its lessons. Your plan is at the end."
      speech={speech?.join('\n')}
    >
      <Loadable source={chosen} skeleton={[180, 88, 88, 88]}>
        {({ journey, journeys }) =>
          journey ? (
            <Fragment key={journey.pathway.id}>
              <PathwaySwitcher journey={journey} journeys={journeys} />
              <PathwayHeader journey={journey} />
              {journey.pathway.assignment && <SkillsCheckOffer pathwayId={journey.pathway.id} />}
              {journey.outline.author.notice && <Notice message={journey.outline.author.notice} />}
              <Section title="Your route">
                <RouteMap journey={journey} />
              </Section>
              <PathwayOptions journey={journey} />
            </Fragment>
          ) : (
            <NoPathway
              icon="footsteps"
              title="Your route will be here"
              message="Choose a job or a qualification. Stepwell turns it into small steps."
            />
          )
        }
      </Loadable>
    </Screen>
  );
}
