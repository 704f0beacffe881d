import { useToday } from '../../hooks/app/useToday';
import type { MyRoute } from '../../hooks/routes/useMyRoute';
import { useSavedRoute } from '../../hooks/routes/useSavedRoute';
import { usePathwayFinder } from '../../hooks/routes/useStudy';
import { Stack } from '../kit/Layout';
import { useIsShowing } from '../kit/useIsShowing';
import { describeStep } from './routeLooks';
import { StepSheet } from './StepSheet';
import { StudyButton } from './StudyButton';
import { TrailStep } from './TrailStep';

interface RouteTrailProps extends MyRoute {
  /** The step whose sheet is open. */
  openId: string | null;
  onOpen: (stepId: string | null) => void;
  /** A route that is only being looked at starts no lessons. */
  preview?: boolean;
}

export function RouteTrail({ career, route, openId, onOpen, preview }: RouteTrailProps) {
  const today = useToday();
  const isShowing = useIsShowing();
  const marks = useSavedRoute().data?.marks ?? {};
  const jobId = career.guide.id;
  const pathwayFor = usePathwayFinder(jobId);
  const open = route.milestones.find(({ id }) => id === openId);
  const isTaught =
    open &&
    !open.doneBy &&
    (open.status === 'here' || open.status === 'selfStudy' || (!open.course && !!pathwayFor(open)));
  return (
    <>
      <Stack gap="none" role="list" aria-label="Steps">
        {route.milestones.map((step, place) => (
          <TrailStep
            key={step.id}
            step={step}
            place={place}
            detail={describeStep(step, today, marks[step.id], pathwayFor(step))}
            current={step.id === (route.startHere ?? route.nextOutside)?.id}
            onPress={() => onOpen(step.id)}
          >
            {!preview && step.id === route.startHere?.id && <StudyButton step={step} jobId={jobId} />}
          </TrailStep>
        ))}
      </Stack>
      {open && isShowing && (
        <StepSheet
          step={open}
          mark={marks[open.id]}
          framework={career.framework}
          footer={!preview && isTaught && <StudyButton step={open} jobId={jobId} />}
          onClose={() => onOpen(null)}
        />
      )}
    </>
  );
}
