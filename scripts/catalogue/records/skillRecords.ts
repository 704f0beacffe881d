import type { CatalogueRecords } from '@stepwell/backend/catalogue/records';
import type { GoalLink } from '@stepwell/domain/catalogue/detail';
import type { GoalSkill } from '@stepwell/domain/catalogue/goal';
import type { SkillEntry } from '@stepwell/domain/catalogue/searchEntry';
import { append, commonest, groupBy, highest, uniqueBy } from '../collections';
import type { Job } from '../jobs/mergeJobs';
import { isOpen, linkToFamily, linkToJob } from '../links';
import { subjectTerms } from '../matching/subject';
import type { Curriculum, Skill } from '../model';
import type { LinkedFamily } from '../qualifications/linkSkills';
import { textKey } from '../text/tidy';

const GOALS_SHOWN = 10;
const RELATED_SHOWN = 4;
const LONGEST_TOPIC = 30;

/** The goals that use each skill, with those that cannot do without it first. */
function usersBySkill(
  goals: { link: GoalLink; skills: Pick<GoalSkill, 'id' | 'essential'>[] }[],
): Map<string, GoalLink[]> {
  const users = new Map<string, GoalLink[]>();
  for (const wanted of [true, false]) {
    for (const { link, skills } of goals) {
      for (const { id, essential } of skills) if (essential === wanted) append(users, id, link);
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

const topicKey = (text: string) => [...subjectTerms(text).keys()].sort().join();

export function skillRecords(
  skills: Skill[],
  jobs: Job[],
  families: LinkedFamily[],
  curricula: Curriculum[],
): CatalogueRecords['skill'] {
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
  const bestKnownFirst = jobs.toSorted(
    (a, b) =>
      Number(a.source === 'ons') - Number(b.source === 'ons') || b.otherTitles.length - a.otherTitles.length,
  );
  const jobsUsing = usersBySkill(bestKnownFirst.map((job) => ({ link: linkToJob(job), skills: job.skills })));
  const familiesUsing = usersBySkill(
    popularFirst.map((family) => ({ link: linkToFamily(family), skills: taughtBy(family) })),
  );
  const isUsed = ({ id }: Skill) => jobsUsing.has(id) || familiesUsing.has(id);
  const usedByCategory = groupBy(skills.filter(isUsed), ({ groups }) => groups[0]);
  const relatedTo = ({ groups }: Skill) =>
    groups.map((group) => usedByCategory.get(group)).find(Boolean) ?? [];

  const records: CatalogueRecords['skill'] = new Map();
  for (const skill of skills) {
    const { id, name, description, curriculumLessons, groups, source } = skill;
    const [usedInJobs = [], usedInFamilies = []] = [jobsUsing.get(id), familiesUsing.get(id)];
    if (source === 'own' && !isUsed(skill)) continue;
    const related = isUsed(skill) ? [] : relatedTo(skill).slice(0, RELATED_SHOWN);
    records.set(id, {
      id,
      name,
      description,
      curriculumLessons,
      category: groups[0],
      jobs: usedInJobs.slice(0, GOALS_SHOWN),
      jobCount: usedInJobs.length,
      qualifications: usedInFamilies.slice(0, GOALS_SHOWN),
      qualificationCount: usedInFamilies.length,
      relatedSkills: related.map((other) => ({ id: other.id, name: other.name })),
    });
  }
  return records;
}

/** One entry for each name: where several skills share it, the one that most goals use. */
export function skillEntries(skills: Skill[], records: CatalogueRecords['skill']): SkillEntry[] {
  const entries = skills.flatMap(({ id, name, otherNames, source }): SkillEntry[] => {
    const record = records.get(id);
    if (!record) return [];
    const sector = commonest([...record.jobs, ...record.qualifications].map((goal) => goal.sector)) ?? null;
    return [
      {
        id,
        name,
        otherNames,
        category: record.category,
        sector,
        source,
        usedBy: record.jobCount + record.qualificationCount,
      },
    ];
  });
  return [...groupBy(entries, ({ name }) => textKey(name)).values()].map((namesakes) =>
    highest(namesakes, ({ usedBy }) => usedBy),
  );
}
