import type { LivePathway } from '@stepwell/domain/pathways/livePathway';
import { useToday } from '../../hooks/app/useToday';
import { useNextAction } from '../../hooks/pathways/useNextAction';
import { Button } from '../kit/Button';
import { Row, Stack } from '../kit/Layout';
import { ProgressRing } from '../kit/ProgressRing';
import { Tag } from '../kit/Tag';
import { Text } from '../kit/Text';
import { PictureCard } from '../pictures/PictureCard';
import { pictureOfPathway } from '../pictures/pictureOf';
import { LateNotice } from './LateNotice';
import { describeDeadline, describeStanding } from './pathwayWords';

export function PathwayHeader({ livePathway }: { livePathway: LivePathway }) {
  const today = useToday();
  const action = useNextAction(livePathway);
  const { share, lessonsDone, lessonsLeft } = livePathway.courseMap;
  const deadline = describeDeadline(livePathway, today);
  return (
    <PictureCard name={pictureOfPathway(livePathway)}>
      <Row stacks gap="lg">
        <ProgressRing label="Lessons done" share={share} figure={`${Math.floor(100 * share)}%`} />
        <Stack gap="xs" style={{ flexShrink: 1 }}>
          <Text variant="heading" level={2}>
            {livePathway.pathway.title}
          </Text>
          <Text variant="small" tone="quiet">
            {`${lessonsDone} of ${lessonsDone + lessonsLeft} lessons\n${describeStanding(livePathway, today)}`}
          </Text>
        </Stack>
      </Row>
      {deadline && <Tag hue="amber" icon="calendar" label={deadline} />}
      <LateNotice livePathway={livePathway} />
      <Button {...action} />
    </PictureCard>
  );
}
