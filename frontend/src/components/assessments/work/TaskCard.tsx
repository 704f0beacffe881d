import type { Brief } from '@stepwell/domain/assessments/brief';
import { taskOf } from '@stepwell/domain/assessments/completeness';
import { STAY_SAFE } from '@stepwell/domain/assessments/safeTask';
import { Card } from '../../kit/Card';
import { Notice } from '../../kit/Notice';
import { Text } from '../../kit/Text';
import { Markdown } from '../../markdown/Markdown';

export function TaskCard({ title, brief }: { title: string; brief: Brief }) {
  return (
    <Card>
      <Text variant="heading" level={2}>
        {title}
      </Text>
      <Markdown text={taskOf(brief)} variant="lesson" />
      {brief.type !== 'scenario' && <Notice icon="hand-left" title="Stay safe" message={STAY_SAFE} />}
    </Card>
  );
}
