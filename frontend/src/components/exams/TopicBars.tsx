import type { Exam, ExamTopic } from '@stepwell/domain/exams/exam';
import { Card } from '../kit/Card';
import { Row, Stack } from '../kit/Layout';
import { ProgressBar } from '../kit/ProgressBar';
import { Text } from '../kit/Text';
import { hueOfTopic } from './examWords';

export function TopicBars({
  exam,
  rows,
}: {
  exam: Exam;
  rows: { topic: ExamTopic; share: number; note: string }[];
}) {
  return (
    <Card>
      {rows.map(({ topic, share, note }) => (
        <Stack key={topic.id} gap="xs">
          <Row wrap gap="xs" justify="space-between">
            <Text style={{ flexShrink: 1 }}>{topic.title}</Text>
            <Text variant="small" tone="quiet">
              {note}
            </Text>
          </Row>
          <ProgressBar label={topic.title} share={share} hue={hueOfTopic(exam, topic)} />
        </Stack>
      ))}
    </Card>
  );
}
