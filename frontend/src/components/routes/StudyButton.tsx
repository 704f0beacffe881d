import type { LivePathway } from '@stepwell/domain/pathways/livePathway';
import type { Milestone } from '@stepwell/domain/routes/route';
import { goalTeaching } from '@stepwell/domain/routes/study';
import { useStartGoal } from '../../hooks/goals/useStartGoal';
import { useNextAction } from '../../hooks/pathways/useNextAction';
import { usePathwayFinder } from '../../hooks/routes/useStudy';
import { Button } from '../kit/Button';
import { ErrorNotice } from '../kit/Notice';

interface StudyButtonProps {
  step: Milestone;
  jobId: string;
}

function CarryOn({ livePathway }: { livePathway: LivePathway }) {
  return <Button {...useNextAction(livePathway)} />;
}

function Begin({ step, jobId }: StudyButtonProps) {
  const { start, starting, error } = useStartGoal(goalTeaching(step, jobId));
  return (
    <>
      <ErrorNotice error={error} />
      <Button icon="play" label="Start this step" about={step.title} busy={starting} onPress={start} />
    </>
  );
}

/** Opens the pathway for a step that Stepwell teaches, and makes it first if there is none. */
export function StudyButton(props: StudyButtonProps) {
  const livePathway = usePathwayFinder(props.jobId)(props.step);
  return livePathway ? <CarryOn livePathway={livePathway} /> : <Begin {...props} />;
}
