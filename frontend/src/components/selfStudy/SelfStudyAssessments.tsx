import { assessmentsOf, type AssessmentOutline } from '@stepwell/domain/courses/outline';
import type { LivePathway } from '@stepwell/domain/pathways/livePathway';
import { useWorkDraft } from '../../hooks/assessments/useDrafts';
import { useGo } from '../../navigation/useGo';
import { ListCard } from '../kit/Card';
import { EmptyState } from '../kit/EmptyState';
import { ListRow } from '../kit/ListRow';
import { AddEvidenceRow } from './AddEvidenceRow';

/** A study guide had portfolio tasks. One that the learner began stays within reach. */
function EarlierTask({ livePathway, task }: { livePathway: LivePathway; task: AssessmentOutline }) {
  const go = useGo();
  const ids = { pathwayId: livePathway.pathway.id, assessmentId: task.id };
  const { draft } = useWorkDraft(ids);
  if (!draft && !livePathway.progress.assessments[task.id]) return null;
  return (
    <ListCard>
      <ListRow
        icon="folder-open"
        hue="amber"
        title={task.title}
        detail="Your earlier work."
        onPress={() => go.to('Assessment', ids)}
      />
    </ListCard>
  );
}

export function SelfStudyAssessments({ livePathway }: { livePathway: LivePathway }) {
  const go = useGo();
  const { pathway, outline } = livePathway;
  return (
    <>
      <EmptyState
        icon="ribbon"
        title="Self-study has no quizzes"
        message={`You can still show what you can do. Keep evidence of your work for ${pathway.title}.`}
      />
      <ListCard>
        <AddEvidenceRow pathwayId={pathway.id} />
        <ListRow
          icon="document-text"
          title="See my record"
          detail="Share it with a teacher or an employer."
          onPress={() => go.to('Record')}
        />
      </ListCard>
      {assessmentsOf(outline).map((task) => (
        <EarlierTask key={task.id} livePathway={livePathway} task={task} />
      ))}
    </>
  );
}
