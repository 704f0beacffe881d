import type { GoalLink } from '@stepwell/domain/catalogue/detail';
import type { Job } from './jobs/mergeJobs';
import type { LinkedFamily } from './qualifications/linkSkills';

export function linkToFamily({ members, title, kind, level, sector, builtInCourse }: LinkedFamily): GoalLink {
  return {
    goalType: 'qualification',
    goalRef: members[0].goalRef,
    title,
    kind,
    level,
    sector,
    courseReady: builtInCourse !== null,
  };
}

export function linkToJob({ id, title, level, sector, builtInCourse }: Job): GoalLink {
  return {
    goalType: 'job',
    goalRef: id,
    title,
    kind: 'Job',
    level,
    sector,
    courseReady: builtInCourse !== null,
  };
}
