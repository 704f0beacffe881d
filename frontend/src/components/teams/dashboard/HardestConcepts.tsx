import { countOf } from '@stepwell/domain/core/wording';
import { DEFAULT_PASS_MARK } from '@stepwell/domain/courses/outline';
import type { Dashboard } from '@stepwell/domain/teams/views';
import { Row, Stack } from '../../kit/Layout';
import { RowBody } from '../../kit/ListRow';
import { ProgressBar } from '../../kit/ProgressBar';
import { Section } from '../../kit/Section';
import { Text } from '../../kit/Text';

export function HardestConcepts({ concepts }: { concepts: Dashboard['hardest'] }) {
  return (
    <Section title="Hardest topics" detail="The team’s average mark at the first try">
      {concepts.length === 0 && (
        <RowBody
          icon="bar-chart"
          hue="neutral"
          title="None so far"
          detail="Topics appear here when people lose marks on them."
        />
      )}
      {concepts.map(({ id, label, score, people }) => (
        <Stack key={id} gap="xs">
          <Row wrap gap="xs" justify="space-between">
            <Text variant="label">{label}</Text>
            <Text variant="small" tone="quiet">{`${score}% · ${countOf(people, 'person', 'people')}`}</Text>
          </Row>
          <ProgressBar label={label} share={score / 100} hue={score < DEFAULT_PASS_MARK ? 'amber' : 'teal'} />
        </Stack>
      ))}
    </Section>
  );
}
