import { Row, Stack } from './Layout';
import { ProgressBar } from './ProgressBar';
import { Text } from './Text';

/** How far through some questions the learner is. `count` is such as "3 of 14". */
export function StepBar({ count, share }: { count: string; share: number }) {
  return (
    <Row>
      <Stack grow>
        <ProgressBar label={`Question ${count}`} share={share} />
      </Stack>
      <Text variant="small" tone="quiet">
        {count}
      </Text>
    </Row>
  );
}
