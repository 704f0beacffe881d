import { join } from 'node:path';
import type { Guide } from '@stepwell/domain/careers/guide';
import { CONDITIONS, FIELDS } from '@stepwell/domain/careers/vocabulary';
import type { About } from '@stepwell/domain/catalogue/searchEntry';
import { chunked, groupBy } from '@stepwell/domain/core/lists';
import { z } from 'zod';
import { highest, memoized, uniqueBy } from '../collections';
import { isMixedGroup } from '../jobs/borrowSkills';
import type { Job } from '../jobs/mergeJobs';
import type { LinkedGoals } from '../linkGoals';
import type { Skill } from '../model';
import { isOpen } from '../qualifications/families';
import type { LinkedFamily } from '../qualifications/linkSkills';
import { readYaml } from '../reading/yamlFile';

const MOST_SKILLS = 20;
/** Of the qualifications that would say the same, only the most widely offered do. The rest have their titles. */
const MOST_ALIKE = { plainWords: 5, skills: 3 };
/** A longer subject is too narrow to be what a description means. It is still found by its words. */
const LONGEST_SUBJECT = 40;
const PATTERNS_A_BATCH = 16;

const plainWordsSchema = z.record(
  z.string(),
  z.string().transform((phrases) => phrases.split(', ')),
);
export const readPlainWords = (file: 'jobs' | 'otherJobs' | 'subjects') =>
  readYaml(join(__dirname, `${file}.yaml`), plainWordsSchema);

const skillNames = ({ skills }: Pick<Job, 'skills'>) =>
  skills.filter(({ essential }) => essential).map(({ name }) => name);

function aboutPublishedJob(job: Job): About {
  const { source, description, keywords, otherTitles } = job;
  // The ONS describes a whole group of jobs at once, and such a job's skills are borrowed.
  return source === 'ons'
    ? { detail: keywords, background: otherTitles }
    : {
        detail: [description, ...keywords],
        background: [...otherTitles, ...skillNames(job).slice(0, MOST_SKILLS)],
      };
}

/** Gives each skill's name, and its description where we wrote that in plain words. */
function makeSkillReader({ skills }: LinkedGoals) {
  const ownNotes = new Map(
    skills.filter(({ skill }) => skill.source === 'own').map(({ skill }) => [skill.id, skill.description]),
  );
  return (taught: Job['skills']) => taught.flatMap(({ id, name }) => [name, ownNotes.get(id) ?? '']);
}

export function makeJobDescriber(goals: LinkedGoals): (job: Job) => About | undefined {
  const { careers, replaced } = goals;
  const readSkills = makeSkillReader(goals);
  const plainWords = readPlainWords('jobs');
  const otherJobs = new Map(Object.entries(readPlainWords('otherJobs')));
  const guides = new Map<string, Guide>(careers?.guides.map((guide) => [guide.id, guide]));
  const replacedBy = groupBy(replaced, ({ guideId }) => guideId);
  return (job) => {
    const guide = guides.get(job.id);
    const gist = otherJobs.get(job.title) ?? [];
    const byTitle = new Map(
      job.otherTitles
        .filter((title) => otherJobs.has(title))
        .map((title) => [title, { gist: otherJobs.get(title) }]),
    );
    if (isMixedGroup(job) && gist.length + byTitle.size === 0) return undefined;
    if (!guide) return { gist, byTitle, ...aboutPublishedJob(job) };
    return {
      gist: [guide.about, ...(plainWords[guide.id] ?? []), ...gist],
      byTitle,
      detail: [...guide.day, ...guide.names, FIELDS[guide.field].name],
      background: [
        ...(replacedBy.get(guide.id) ?? []).map(({ description }) => description),
        ...guide.conditions.map((condition) => CONDITIONS[condition]),
        ...readSkills(job.skills),
        ...job.otherTitles,
      ],
    };
  };
}

/** Most subjects fit no pattern, so patterns are first tried many at a time. */
function makePlainWordsFinder(): (subject: string) => string[] {
  const wordStart = (pattern: string) => new RegExp(`\\b(?:${pattern})`);
  const batches = chunked(Object.entries(readPlainWords('subjects')), PATTERNS_A_BATCH).map((batch) => ({
    any: wordStart(batch.map(([pattern]) => pattern).join('|')),
    each: batch.map(([pattern, phrases]) => ({ pattern: wordStart(pattern), phrases })),
  }));
  return memoized((subject: string) => {
    const text = subject.toLowerCase();
    const batch = batches.find(({ any }) => any.test(text));
    return batch?.each.find(({ pattern }) => pattern.test(text))?.phrases ?? [];
  });
}

/** Describes the open families that are most widely offered, and at least one on each subject. */
export function describeFamilies(goals: LinkedGoals): Map<LinkedFamily, About> {
  const plainWordsFor = makePlainWordsFinder();
  const readSkills = makeSkillReader(goals);
  const reach = memoized(
    ({ members, title, basis, builtInCourse }: LinkedFamily) =>
      members.filter(({ availability }) => availability === 'open').length +
      (builtInCourse || basis === 'syllabus' || basis === 'curriculum' ? 3 : 0) -
      title.length / 30,
  );

  const namesakes = groupBy(
    goals.families.filter(isOpen),
    ({ level, title }) => `${level} ${title.toLowerCase()}`,
  );
  const widestFirst = [...namesakes.values()]
    .map((same) => highest(same, reach))
    .sort((a, b) => reach(b) - reach(a));
  const firstFew = (most: number, keyOf: (family: LinkedFamily) => unknown) =>
    new Set([...groupBy(widestFirst, keyOf).values()].flatMap((alike) => alike.slice(0, most)));
  const withPlainWords = firstFew(MOST_ALIKE.plainWords, ({ subject }) => plainWordsFor(subject));
  const firstOfSubject = new Set(
    uniqueBy(widestFirst, ({ subject }) => subject.replace(/ ?[(:].*| - .*/, '').toLowerCase()),
  );
  const withSkills = firstFew(MOST_ALIKE.skills, (family) => skillNames(family).join());

  const isWorthDescribing = (family: LinkedFamily) =>
    withPlainWords.has(family) ||
    withSkills.has(family) ||
    (firstOfSubject.has(family) && (family.subject.length <= LONGEST_SUBJECT || reach(family) > 0));

  return new Map(
    widestFirst.filter(isWorthDescribing).map((family) => {
      const gist = withPlainWords.has(family) ? plainWordsFor(family.subject) : [];
      const taught = gist.length > 0 || withSkills.has(family) ? family.skills : [];
      const detail = [
        family.description,
        ...uniqueBy(taught, ({ group }) => group).map(({ group }) => group),
      ];
      return [family, { gist, detail, background: readSkills(taught) }];
    }),
  );
}

/** A published skill's names already describe it, several times over. */
export const aboutSkill = ({ source, description }: Skill): About | undefined =>
  source === 'own' ? { detail: [description] } : undefined;
