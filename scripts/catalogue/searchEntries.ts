import type {
  FamilyEntry,
  OccupationEntry,
  SearchEntries,
  SkillEntry,
} from '@stepwell/domain/catalogue/searchEntry';
import { groupBy } from '@stepwell/domain/core/lists';
import { commonest, highest } from './collections';
import type { Job } from './jobs/mergeJobs';
import type { LinkedGoals } from './linkGoals';
import type { LinkedFamily } from './qualifications/linkSkills';
import { countUses, GOALS_SHOWN, type SkillUses } from './skills/uses';
import { textKey } from './text/tidy';

function familyEntry({ title, kind, level, sector, builtInCourse, members }: LinkedFamily): FamilyEntry {
  const versions = members.map((member) => ({ id: member.goalRef, ...member }));
  return { title, kind, level, sector, courseReady: builtInCourse !== null, members: versions };
}

function jobEntry({ id, title, otherTitles, sector, level, source, builtInCourse }: Job): OccupationEntry {
  return { id, title, otherTitles, sector, level, source, courseReady: builtInCourse !== null };
}

function skillEntry(uses: SkillUses): SkillEntry {
  const { id, name, otherNames, groups, source } = uses.skill;
  const goals = [...uses.jobs.slice(0, GOALS_SHOWN), ...uses.families.slice(0, GOALS_SHOWN)];
  const sector = commonest(goals.map((goal) => goal.sector)) ?? null;
  return { id, name, otherNames, category: groups[0], sector, source, usedBy: countUses(uses) };
}

/** Where several skills share a name, search gets the one that most goals use. */
export function searchEntries({ families, jobs, skills }: LinkedGoals): SearchEntries {
  const namesakes = groupBy(skills, ({ skill }) => textKey(skill.name));
  return {
    qualifications: families.map(familyEntry),
    jobs: jobs.map(jobEntry),
    skills: [...namesakes.values()].map((same) => skillEntry(highest(same, countUses))),
  };
}
