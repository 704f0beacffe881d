import type { DatedSession } from '@stepwell/domain/pathways/timetable';
import type { IconName } from '../../components/kit/Icon';
import { ASSESSMENT_LOOKS } from '../../components/pathways/assessmentLooks';
import { useGo } from '../../navigation/useGo';

/** The button that opens one of a pathway's dated sessions. */
export function useSessionAction(pathwayId: string) {
  const go = useGo();
  return (
    session: Exclude<DatedSession, { kind: 'lessons' }>,
  ): { label: string; icon: IconName; onPress: () => void } => {
    switch (session.kind) {
      case 'assessment':
        return {
          label: `Open the ${ASSESSMENT_LOOKS[session.assessment.type].name.toLowerCase()}`,
          icon: 'ribbon',
          onPress: () => go.to('Assessment', { pathwayId, assessmentId: session.assessment.id }),
        };
      case 'practice':
        return {
          label: 'Start practice',
          icon: 'play',
          onPress: () =>
            go.to('Revise', { pathwayId, conceptIds: session.concepts.map(({ id }) => id).join() }),
        };
      case 'mock':
        return {
          label: 'Open the mock paper',
          icon: 'document-text',
          onPress: () => go.to('Mock', { pathwayId, partId: session.part.id }),
        };
    }
  };
}
