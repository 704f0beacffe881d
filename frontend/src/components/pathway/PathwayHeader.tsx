import type { Journey } from '@stepwell/domain/pathways/journey';
import { useToday } from '../../hooks/app/useToday';
import { useNextAction } from '../../hooks/pathways/useNextAction';
import { Button } from '../kit/Button';
import { Card } from '../kit/Card';
import { Row, Stack } from '../kit/Layout';
import { ProgressRing } from '../kit/ProgressRing';
import { Tag } from '../kit/Tag';
import { Text } from '../kit/Text';
import { describeDeadline, describeStanding } from './journeyWords';

export function PathwayHeader({ journey }: { journey: Journey }) {
  const today = useToday();
  const action = useNextAction(journey);
  const { share, lessonsDone, lessonsLeft } = journey.route;
  const deadline = describeDeadline(journey, today);
  return (
    <Card>
      <Row stacks gap="lg">
        <ProgressRing label="Lessons done" share={share} figure={`${Math.floor(100 * share)}%`} />
        <Stack gap="xs" style={{ flexShrink: 1 }}>
          <Text variant="heading" level={2}>
            {journey.pathway.title}
          </Text>
          <Text variant="small" tone="quiet">
            {`${lessonsDone} of ${lessonsDone + lessonsLeft} lessons\n${describeStanding(journey, today)}`}
          </Text>
        </Stack>
      </Row>
      {deadline && <Tag hue="amber" icon="calendar" label={deadline} />}
      <Button {...action} />
    </Card>
  );
}
