import type { Journey } from '@stepwell/domain/pathways/journey';
import { useToday } from '../../hooks/app/useToday';
import { useChoosePathway } from '../../hooks/pathways/useChosenJourney';
import { useGo } from '../../navigation/useGo';
import { ListCard } from '../kit/Card';
import { ListRow } from '../kit/ListRow';
import { ProgressBar } from '../kit/ProgressBar';
import { Section } from '../kit/Section';
import { describeDeadline, describeStanding } from '../pathway/journeyWords';

export function OtherPathways({ journeys }: { journeys: Journey[] }) {
  const go = useGo();
  const today = useToday();
  const choose = useChoosePathway();
  if (journeys.length === 0) return null;
  return (
    <Section title="Your other pathways">
      <ListCard>
        {journeys.map((journey) => (
          <ListRow
            key={journey.pathway.id}
            icon={journey.pathway.assignment ? 'people' : 'footsteps'}
            hue="teal"
            title={journey.pathway.title}
            detail={describeDeadline(journey, today) ?? describeStanding(journey, today)}
            onPress={() => {
              choose(journey.pathway.id);
              go.to('Pathway');
            }}
          >
            <ProgressBar label="Lessons done" hue="teal" share={journey.route.share} />
          </ListRow>
        ))}
      </ListCard>
    </Section>
  );
}
