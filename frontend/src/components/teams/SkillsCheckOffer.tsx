import { hasPlacement } from '@stepwell/domain/courses/outline';
import { useLivePathway } from '../../hooks/pathways/usePathways';
import { useGo } from '../../navigation/useGo';
import { Notice } from '../kit/Notice';

/** An assigned pathway starts without the goal's own screen, where the check is usually offered. */
export function SkillsCheckOffer({ pathwayId }: { pathwayId: string }) {
  const go = useGo();
  const livePathway = useLivePathway(pathwayId).data;
  if (!livePathway || !hasPlacement(livePathway.outline)) return null;
  if (livePathway.courseMap.lessonsLeft === 0 || livePathway.progress.testedOut.length > 0) return null;
  const { title, courseId } = livePathway.pathway;
  return (
    <Notice
      icon="speedometer"
      message={`Do you know some of ${title} already? A short check lets you skip those lessons. You still take the assessments.`}
      action={{ label: 'Take the skills check', onPress: () => go.to('Placement', { courseId, pathwayId }) }}
    />
  );
}
