import { asksForEvidence, type WrittenBrief } from '@stepwell/domain/assessments/brief';
import { materialsOf, taskOf } from '@stepwell/domain/assessments/completeness';
import { STAY_SAFE } from '@stepwell/domain/assessments/safeTask';
import { CvLink } from '../../cv/CvLink';
import { DiagramView } from '../../diagrams/DiagramView';
import { Card } from '../../kit/Card';
import { Notice } from '../../kit/Notice';
import { Text } from '../../kit/Text';
import { Markdown } from '../../markdown/Markdown';

export function TaskCard({ title, brief }: { title: string; brief: WrittenBrief }) {
  return (
    <>
      <Card>
        <Text variant="heading" level={2}>
          {title}
        </Text>
        <Markdown text={taskOf(brief)} variant="lesson" />
        {asksForEvidence(brief) && <Notice icon="hand-left" title="Stay safe" message={STAY_SAFE} />}
      </Card>
      {brief.type === 'portfolio' && brief.uses === 'cv' && <CvLink />}
      {materialsOf(brief).map((diagram, place) => (
        <DiagramView key={place} diagram={diagram} />
      ))}
    </>
  );
}
