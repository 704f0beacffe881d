import type { WritingProgress } from '@stepwell/domain/courses/writing';
import { useTheme } from '../../theme/useTheme';
import { Announced } from './Announced';
import { Card } from './Card';
import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { Row, Stack } from './Layout';
import { ProgressBar } from './ProgressBar';
import { Spinner } from './Spinner';
import { Text } from './Text';

const STAGES = [
  { now: 'Waiting for the AI writer', done: 'Sent to the AI writer' },
  { now: 'Writing and checking' },
  { now: 'It opens here by itself' },
];

const AS_USUAL = 'This is new. The writing carries on if you leave this screen.';
const OVERDUE =
  'This is taking a long time. The AI may be slow, or not answering. You can wait, or come back later.';

function Stages({ reached }: { reached: number }) {
  return STAGES.map(({ now, done }, place) => (
    <Row key={now}>
      {place < reached && <Icon name="checkmark-circle" size={20} tone="good" />}
      {place === reached && <Spinner label="In progress" />}
      {place > reached && <Icon name="ellipse-outline" size={20} tone="quiet" />}
      <Stack grow>
        <Text variant="label" tone={place === reached ? undefined : 'quiet'}>
          {place < reached ? done : now}
        </Text>
      </Stack>
    </Row>
  ));
}

/** How far the server has got with something that nobody had needed before, or why it has stopped. */
export function BeingWritten({ progress, title }: { progress: WritingProgress; title?: string }) {
  const { status, passed, wanted, problem, overdue } = progress;
  const { cramped } = useTheme();
  const subject = title ?? (wanted > 0 ? 'Writing your questions' : 'Writing your task');
  const heading = problem ? 'Writing has stopped' : subject;
  const news = problem ?? (overdue ? OVERDUE : null);
  const next =
    status === 'stopped'
      ? 'Stepwell will try again by itself while this screen is open. You can also come back later.'
      : 'Stepwell is trying again now.';
  return (
    <Card>
      <Announced message={news ?? heading}>
        <Stack>
          <Row>
            {!cramped && <IconTile icon={problem ? 'pause' : 'create'} hue={news ? 'amber' : 'accent'} />}
            <Stack grow>
              <Text variant="heading" level={2}>
                {heading}
              </Text>
            </Stack>
          </Row>
          <Text tone={news ? undefined : 'quiet'}>{news ?? AS_USUAL}</Text>
        </Stack>
      </Announced>
      {problem ? (
        <Text tone="quiet">{next}</Text>
      ) : (
        <Stages reached={Number(status === 'writing' || passed > 0)} />
      )}
      {wanted > 0 && (
        <Stack gap="xs">
          <ProgressBar label="Questions checked" share={passed / wanted} />
          <Text variant="small" tone="quiet">
            {passed} of {wanted} questions checked
          </Text>
        </Stack>
      )}
    </Card>
  );
}
