import type { GoalSkill } from '@stepwell/domain/catalogue/goal';
import { append, groupBy } from '@stepwell/domain/core/lists';
import { uniqueBy } from '../collections';
import type { Job } from '../jobs/mergeJobs';
import { nameTerms } from '../matching/subject';
import type { Curriculum, Skill } from '../model';
import { isOpen } from '../qualifications/families';
import type { LinkedFamily } from '../qualifications/linkSkills';

/** A skill and the goals that use it, with those that cannot do without it first. */
export interface SkillUses {
  skill: Skill;
  jobs: Job[];
  families: LinkedFamily[];
}

/** How many of its jobs, and of its qualifications, a skill shows. */
export const GOALS_SHOWN = 10;
const LONGEST_TOPIC = 30;

export const countUses = ({ jobs, families }: SkillUses) => jobs.length + families.length;

function usersBySkill<Goal>(goals: Goal[], skillsOf: (goal: Goal) => Pick<GoalSkill, 'id' | 'essential'>[]) {
  const lists = goals.map((goal) => ({ goal, skills: skillsOf(goal) }));
  const users = new Map<string, Goal[]>();
  for (const wanted of [true, false]) {
    for (const { goal, skills } of lists) {
      for (const { id, essential } of skills) if (essential === wanted) append(users, id, goal);
    }
  }
  return users;
}

/** A GCSE uses the units of every board and tier. */
function everySkillOf({ basis, subject, skills }: LinkedFamily, curricula: Curriculum[]): GoalSkill[] {
  if (basis !== 'curriculum') return skills;
  const taught = curricula.filter((curriculum) => curriculum.subject === subject.toLowerCase());
  return uniqueBy(
    taught.flatMap((curriculum) => curriculum.skills),
    ({ id }) => id,
  );
}

const topicKey = (text: string) => nameTerms(text).toSorted().join();

function familiesBySkill(skills: Skill[], families: LinkedFamily[], curricula: Curriculum[]) {
  const popularFirst = families.filter(isOpen).sort((a, b) => b.members.length - a.members.length);
  const topics = groupBy(
    skills.filter(({ name }) => name.length <= LONGEST_TOPIC),
    ({ name }) => topicKey(name),
  );
  /** A qualification in first aid teaches the skill "First aid", whatever its own list says. */
  const taughtBy = (family: LinkedFamily) => {
    const named = topics.get(topicKey(family.subject)) ?? [];
    return uniqueBy(
      [...named.map(({ id }) => ({ id, essential: true })), ...everySkillOf(family, curricula)],
      ({ id }) => id,
    );
  };
  return usersBySkill(popularFirst, taughtBy);
}

/** Our own skills are left out unless some goal uses them. */
export function findSkillUses(
  skills: Skill[],
  jobs: Job[],
  families: LinkedFamily[],
  curricula: Curriculum[],
): SkillUses[] {
  const bestKnownFirst = jobs.toSorted(
    (a, b) =>
      Number(a.source === 'ons') - Number(b.source === 'ons') || b.otherTitles.length - a.otherTitles.length,
  );
  const jobsUsing = usersBySkill(bestKnownFirst, (job) => [...job.skills, ...(job.listedSkills ?? [])]);
  const familiesUsing = familiesBySkill(skills, families, curricula);
  return skills
    .map((skill) => ({
      skill,
      jobs: jobsUsing.get(skill.id) ?? [],
      families: familiesUsing.get(skill.id) ?? [],
    }))
    .filter((uses) => uses.skill.source !== 'own' || countUses(uses) > 0);
}

/** A skill that matching has displaced from every list keeps the qualifications on its subject. */
export function withMatchedUses(
  all: SkillUses[],
  matched: LinkedFamily[],
  curricula: Curriculum[],
): SkillUses[] {
  const familiesUsing = familiesBySkill(
    all.map(({ skill }) => skill),
    matched,
    curricula,
  );
  return all.map((uses) => ({ ...uses, families: familiesUsing.get(uses.skill.id) ?? uses.families }));
}
