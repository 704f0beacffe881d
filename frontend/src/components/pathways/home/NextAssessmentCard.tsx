import type { LivePathway } from '@stepwell/domain/pathways/livePathway';
import { lessonsCovered, nextAssessment } from '@stepwell/domain/pathways/nextAssessment';
import { useGo } from '../../../navigation/useGo';
import { ListCard } from '../../kit/Card';
import { ListRow } from '../../kit/ListRow';
import { ProgressBar } from '../../kit/ProgressBar';
import { AddEvidenceRow } from '../../selfStudy/AddEvidenceRow';

const LOOK = { icon: 'ribbon', hue: 'good', title: 'Next assessment' } as const;

export function NextAssessmentCard({ livePathway }: { livePathway: LivePathway | undefined }) {
  const go = useGo();
  if (livePathway?.selfStudy)
    return (
      <ListCard>
        <AddEvidenceRow pathwayId={livePathway.pathway.id} />
      </ListCard>
    );
  const started = livePathway && livePathway.status !== 'draft';
  const assessment = started && nextAssessment(livePathway);
  const covered = assessment ? lessonsCovered(livePathway, assessment) : 0;
  return (
    <ListCard>
      {assessment ? (
        <ListRow
          {...LOOK}
          detail={`${assessment.title}\n${Math.floor(covered * 100)}% of its lessons done`}
          onPress={() =>
            go.to('Assessment', { pathwayId: livePathway.pathway.id, assessmentId: assessment.id })
          }
        >
          <ProgressBar label="Lessons done for this assessment" hue="good" share={covered} />
        </ListRow>
      ) : (
        <ListRow
          {...LOOK}
          detail={started ? 'You have passed them all.' : 'These come with your pathway.'}
          onPress={() => go.to('Assessments')}
        />
      )}
    </ListCard>
  );
}
