import type { AssessmentContext } from '../../../hooks/assessments/useAssessment';
import { useChoosePathway } from '../../../hooks/pathways/useChosenPathway';
import { useGo } from '../../../navigation/useGo';
import { Button } from '../../kit/Button';

/** Leaves a result: for the celebration if the pathway is now finished, and otherwise for its assessments. */
export function Onward({ context: { livePathway, ids } }: { context: AssessmentContext }) {
  const go = useGo();
  const choose = useChoosePathway();
  const { pathwayId, assessmentId } = ids;
  if (
    livePathway.status === 'completed' &&
    livePathway.pathway.requiredAssessmentIds.includes(assessmentId)
  ) {
    return (
      <Button
        icon="flag"
        label="Finish my pathway"
        onPress={() => go.fromHome('PathwayComplete', { pathwayId })}
      />
    );
  }
  function leave() {
    choose(pathwayId);
    go.backTo('Assessments');
  }
  return <Button label="Done" onPress={leave} />;
}

export function ReviseTopics({ context: { assessment } }: { context: AssessmentContext }) {
  const go = useGo();
  const conceptIds = assessment.conceptIds.join();
  return (
    <Button
      kind="secondary"
      icon="book"
      label="Revise these topics"
      onPress={() => go.to('Revise', { conceptIds })}
    />
  );
}
