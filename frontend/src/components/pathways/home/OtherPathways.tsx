import type { LivePathway } from '@stepwell/domain/pathways/livePathway';
import { useToday } from '../../../hooks/app/useToday';
import { useChoosePathway } from '../../../hooks/pathways/useChosenPathway';
import { useGo } from '../../../navigation/useGo';
import { ListCard } from '../../kit/Card';
import { ListRow } from '../../kit/ListRow';
import { ProgressBar } from '../../kit/ProgressBar';
import { Section } from '../../kit/Section';
import { Thumbnail } from '../../pictures/Picture';
import { pictureOfPathway } from '../../pictures/pictureOf';
import { ConfidenceBar } from '../../selfStudy/ConfidenceBar';
import { describeDeadline, describeStanding } from '../pathwayWords';

export function OtherPathways({ livePathways }: { livePathways: LivePathway[] }) {
  const go = useGo();
  const today = useToday();
  const choose = useChoosePathway();
  if (livePathways.length === 0) return null;
  return (
    <Section title="Your other pathways">
      <ListCard>
        {livePathways.map((livePathway) => (
          <ListRow
            key={livePathway.pathway.id}
            leading={
              <Thumbnail
                name={pictureOfPathway(livePathway)}
                icon={livePathway.pathway.assignment ? 'people' : undefined}
              />
            }
            title={livePathway.pathway.title}
            detail={describeDeadline(livePathway, today) ?? describeStanding(livePathway, today)}
            onPress={() => {
              choose(livePathway.pathway.id);
              go.to('Pathway');
            }}
          >
            {livePathway.selfStudy ? (
              <ConfidenceBar livePathway={livePathway} />
            ) : (
              <ProgressBar label="Lessons done" hue="teal" share={livePathway.courseMap.share} />
            )}
          </ListRow>
        ))}
      </ListCard>
    </Section>
  );
}
