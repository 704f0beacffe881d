import type { LivePathway } from '@stepwell/domain/pathways/livePathway';
import { nextAssessment } from '@stepwell/domain/pathways/nextAssessment';
import { promisedEnd } from '@stepwell/domain/pathways/timetable';
import { isPartwayTo } from '@stepwell/domain/session/resume';
import { sessionSchema } from '@stepwell/domain/session/state';
import type { IconName } from '../../components/kit/Icon';
import { useIsShowing } from '../../components/kit/useIsShowing';
import { useGo } from '../../navigation/useGo';
import { useDraft } from '../app/useDraft';
import { nextSessionName } from '../session/useSavedSession';
import { usePutAway, useSavePathway } from './usePathwayActions';

/** The one thing to do next on a pathway. */
export function useNextAction(livePathway: LivePathway): {
  label: string;
  icon: IconName;
  onPress: () => void;
} {
  const go = useGo();
  const savePathway = useSavePathway();
  const { bringBack } = usePutAway();
  const { pathway, status, segments, sessionMinutes, isPartway } = livePathway;
  const pathwayId = pathway.id;
  const saved = useDraft(nextSessionName(pathwayId), sessionSchema, { subscribed: useIsShowing() }).draft;

  if (pathway.putAway)
    return { label: 'Bring it back', icon: 'arrow-undo', onPress: () => void bringBack(pathway) };
  if (status === 'draft')
    return { label: 'Finish my plan', icon: 'calendar', onPress: () => go.to('Plan', { pathwayId }) };
  if (status === 'paused') {
    return {
      label: 'Resume pathway',
      icon: 'play',
      onPress: () =>
        void savePathway(pathway, {
          status: 'active',
          projectedEnd: promisedEnd(livePathway, { ...pathway, sessionMinutes }),
        }),
    };
  }
  if (livePathway.selfStudy && status === 'active')
    return { label: 'Open next topic', icon: 'book', onPress: () => go.to('Topic', { pathwayId }) };
  if (segments[0]) {
    const isBegun = isPartway || (saved && isPartwayTo(segments[0].id, saved));
    return {
      label: isBegun ? 'Continue session' : 'Start session',
      icon: 'play',
      onPress: () => go.to('Session', { pathwayId }),
    };
  }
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
