import { conceptsOf, hasPlacement } from '@stepwell/domain/courses/outline';
import { useLearner } from '../../hooks/app/useLearner';
import { useObservable } from '../../hooks/app/useObservable';
import { useLivePathway } from '../../hooks/pathways/usePathways';
import { useGo } from '../../navigation/useGo';
import { Notice } from '../kit/Notice';

/** For someone who passed over the check on the goal's own screen, or was assigned the goal and never saw it. */
export function SkillsCheckOffer({ pathwayId }: { pathwayId: string }) {
  const go = useGo();
  const livePathway = useLivePathway(pathwayId).data;
  const { checks = [] } = useObservable(useLearner().progress).summary;
  if (!livePathway || !hasPlacement(livePathway.outline)) return null;
  if (livePathway.courseMap.lessonsLeft === 0 || livePathway.progress.testedOut.length > 0) return null;
  const { title, courseId, status, assignment } = livePathway.pathway;
  const checked = new Set(checks.map(({ id }) => id));
  // Training that is assigned again is checked afresh.
  if (!assignment && conceptsOf(livePathway.outline).some(({ id }) => checked.has(id))) return null;
  // A draft follows the skills that the learner holds, so its check belongs to no pathway.
  const check = () => go.to('Placement', status === 'draft' ? { courseId } : { courseId, pathwayId });
  return (
    <Notice
      icon="speedometer"
      message={`Do you know some of ${title} already? A short check lets you skip those lessons. You still take the assessments.`}
      action={{ label: 'Take the skills check', onPress: check }}
    />
  );
}
