import type { QualificationDetail } from '../catalogue/detail';
import type { GoalKey } from '../catalogue/goal';
import { parseQualificationRef } from '../catalogue/goalRef';
import { isSameGoal } from './suggestions';

type Versioned = GoalKey & Pick<QualificationDetail, 'title' | 'versions' | 'tier'>;

const versionNamed = ({ versions }: Versioned, goalRef: string) =>
  versions.find((version) => parseQualificationRef(version.goalRef).id === parseQualificationRef(goalRef).id);

/** Those of `goals` that are this qualification, at another tier or from another awarding body. */
export const otherVersionsOf = <Goal extends GoalKey>(qualification: Versioned, goals: readonly Goal[]) =>
  goals.filter(
    (goal) =>
      goal.goalType === 'qualification' &&
      !isSameGoal(goal, qualification) &&
      versionNamed(qualification, goal.goalRef),
  );

/** Such as "GCSE Mathematics (AQA, higher tier)". An official title starts with its body's everyday name. */
export function versionTitle(qualification: Versioned, goalRef = qualification.goalRef): string {
  const version = versionNamed(qualification, goalRef);
  const body = version?.officialTitle.match(/^(.+?) (Entry|Level)\b/)?.[1] ?? version?.awardingBody;
  const tier = qualification.tier && `${parseQualificationRef(goalRef).tier ?? 'foundation'} tier`;
  return `${qualification.title} (${[body, tier].filter(Boolean).join(', ')})`;
}
