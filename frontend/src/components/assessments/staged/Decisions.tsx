import type { Verdict } from '@stepwell/domain/assessments/attempt';
import { Card } from '../../kit/Card';
import { Stack } from '../../kit/Layout';
import { Text } from '../../kit/Text';
import { Markdown } from '../../markdown/Markdown';
import { Consequence } from '../Consequence';

export const decisionsIn = ({ mark }: Pick<Verdict, 'mark'>) =>
  mark?.kind === 'staged' ? mark.decisions : [];

export function Decisions({ decisions }: { decisions: ReturnType<typeof decisionsIn> }) {
  return decisions.map((decision, place) => (
    <Card key={place}>
      <Stack gap="xs">
        <Text variant="strong" level={3}>{`Decision ${place + 1}`}</Text>
        <Markdown text={decision.situation} variant="small" />
      </Stack>
      <Consequence {...decision} />
    </Card>
  ));
}
