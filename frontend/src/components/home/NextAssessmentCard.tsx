import type { Journey } from '@stepwell/domain/pathways/journey';
import { lessonsCovered, nextAssessment } from '@stepwell/domain/pathways/nextAssessment';
import { useGo } from '../../navigation/useGo';
import { ListCard } from '../kit/Card';
import { ListRow } from '../kit/ListRow';
import { ProgressBar } from '../kit/ProgressBar';

const LOOK = { icon: 'ribbon', hue: 'good', title: 'Next assessment' } as const;

export function NextAssessmentCard({ journey }: { journey: Journey | undefined }) {
  const go = useGo();
  const started = journey && journey.status !== 'draft';
  const assessment = started && nextAssessment(journey);
  return (
    <ListCard>
      {assessment ? (
        <ListRow
          {...LOOK}
          detail={assessment.title}
          onPress={() => go.to('Assessment', { pathwayId: journey.pathway.id, assessmentId: assessment.id })}
        >
          <ProgressBar
            label="Lessons done for this assessment"
            hue="good"
            share={lessonsCovered(journey, assessment)}
          />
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
