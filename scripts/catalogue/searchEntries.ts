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
import { aboutSkill, describeFamilies, makeJobDescriber } from './searchAbout/about';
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
  return {
    id,
    name,
    otherNames,
    category: groups[0],
    sector,
    source,
    usedBy: countUses(uses),
    about: aboutSkill(uses.skill),
  };
}

/** Where several skills share a name, search gets the one that most goals use. */
export function searchEntries(goals: LinkedGoals): SearchEntries {
  const { families, jobs, skills } = goals;
  const [aboutFamily, aboutJob] = [describeFamilies(goals), makeJobDescriber(goals)];
  const namesakes = groupBy(skills, ({ skill }) => textKey(skill.name));
  return {
    qualifications: families.map((family) => ({ ...familyEntry(family), about: aboutFamily.get(family) })),
    jobs: jobs.map((job) => ({ ...jobEntry(job), about: aboutJob(job) })),
    skills: [...namesakes.values()].map((same) => skillEntry(highest(same, countUses))),
  };
}
