import type { LivePathway } from '@stepwell/domain/pathways/livePathway';
import { nextAssessment } from '@stepwell/domain/pathways/nextAssessment';
import type { IconName } from '../../components/kit/Icon';
import { useGo } from '../../navigation/useGo';
import { useSavePathway } from './usePathwayActions';

/** The one thing to do next on a pathway. */
export function useNextAction(livePathway: LivePathway): {
  label: string;
  icon: IconName;
  onPress: () => void;
} {
  const go = useGo();
  const savePathway = useSavePathway();
  const { pathway, status, segments, finishDate } = livePathway;
  const pathwayId = pathway.id;

  if (status === 'draft')
    return { label: 'Finish my plan', icon: 'calendar', onPress: () => go.to('Plan', { pathwayId }) };
  if (status === 'paused') {
    return {
      label: 'Resume pathway',
      icon: 'play',
      onPress: () => void savePathway(pathway, { status: 'active', projectedEnd: finishDate }),
    };
  }
  if (segments.length > 0)
    return { label: 'Start session', icon: 'play', onPress: () => go.to('Session', { pathwayId }) };
  const assessment = status === 'active' && nextAssessment(livePathway);
  if (assessment) {
    return {
      label: 'Open next assessment',
      icon: 'ribbon',
      onPress: () => go.to('Assessment', { pathwayId, assessmentId: assessment.id }),
    };
  }
  return {
    label: 'See what comes next',
    icon: 'flag',
    onPress: () => go.to('PathwayComplete', { pathwayId }),
  };
}
