import { join } from 'node:path';
import type { Syllabus } from '@stepwell/backend/catalogue/records';
import type { GoalSkill } from '@stepwell/domain/catalogue/goal';
import { levelSchema } from '@stepwell/domain/catalogue/levels';
import { MOST_CONCEPTS_IN_A_MODULE } from '@stepwell/domain/courses/planModules';
import { z } from 'zod';
import { uniqueBy } from '../collections';
import type { Skill, SkillList } from '../model';
import type { Family } from '../qualifications/families';
import { END_POINT_KIND } from '../qualifications/title';
import { fileProblem } from '../reading/files';
import { readYamlFolder } from '../reading/yamlFile';
import { idFromText } from '../text/tidy';

const SYLLABUS_FOLDER = join(__dirname, '../../../content/syllabuses');

const wholePattern = z.string().transform((source) => new RegExp(`^(?:${source})$`, 'i'));
const keyPoints = z
  .string()
  .transform((line) => line.split(' | ').map((point) => point.trim().replace(/\.?$/, '.')))
  .pipe(z.array(z.string().min(8)).min(2, 'Give two or more key points, with " | " between them.'));
const topicsSchema = z
  .record(z.string().regex(/^[^[\]]+( \[(higher|unshared)\])*$/), keyPoints)
  .refine(
    (topics) => Object.keys(topics).length <= MOST_CONCEPTS_IN_A_MODULE,
    `A module holds at most ${MOST_CONCEPTS_IN_A_MODULE} topics.`,
  );

const syllabusSchema = z.strictObject({
  follows: z.string(),
  serves: z.array(
    z.strictObject({
      level: z.coerce.string().pipe(levelSchema),
      title: wholePattern,
      kind: wholePattern.optional(),
      body: wholePattern.optional(),
    }),
  ),
  /** A topic's id follows from its first name, so a topic with a new name gives that one here. */
  firstNamed: z.record(z.string(), z.string()).default({}),
  /** In place of its topics, a module can name the syllabus that it is shared with. */
  modules: z.record(z.string().regex(/^[^[\]]+( \[option\])?$/), z.union([topicsSchema, z.string()])),
});
type Written = z.output<typeof syllabusSchema>;

const unmarked = (name: string) => name.replace(/ \[\w+\]/g, '');

function readWritten(folder: string): Map<string, Written> {
  const all = readYamlFolder(folder, z.record(z.string(), syllabusSchema)).flatMap(Object.entries<Written>);
  const written = new Map(all);
  const repeated = all.find(([id, syllabus]) => written.get(id) !== syllabus);
  if (repeated) throw fileProblem(folder, `two syllabuses are called "${repeated[0]}".`);
  return written;
}

/** Our own syllabuses, whose format docs/catalogue.md gives. */
export function readSyllabuses(folder = SYLLABUS_FOLDER) {
  const written = readWritten(folder);

  function topicsOf(id: string, heading: string, listed: Written['modules'][string]) {
    const group = unmarked(heading);
    const ownerId = typeof listed === 'string' ? listed : id;
    const owner = written.get(ownerId);
    const topics = Object.entries(owner?.modules ?? {}).find(([name]) => unmarked(name) === group)?.[1];
    if (!owner || typeof topics !== 'object') {
      throw fileProblem(
        folder,
        `"${id}" shares "${group}" with "${ownerId}", which does not list its topics.`,
      );
    }
    return Object.entries(topics).flatMap(([marked, points]) => {
      if (ownerId !== id && marked.includes('[unshared]')) return [];
      const name = unmarked(marked);
      const skill: Skill = {
        id: idFromText('syl', `${ownerId} ${owner.firstNamed[name] ?? name}`),
        name,
        description: points.join(' '),
        keyPoints: points,
        otherNames: [],
        groups: [group],
        source: 'own',
        isKnowledge: true,
        curriculumLessons: [],
      };
      const inGoal: GoalSkill = { id: skill.id, name, group, essential: group === heading };
      return { skill, inGoal, higherOnly: marked.includes('[higher]') };
    });
  }

  const syllabuses = [...written].map(([id, { follows, serves, modules }]) => {
    const topics = Object.entries(modules).flatMap(([heading, listed]) => topicsOf(id, heading, listed));
    const every = topics.map(({ inGoal }) => inGoal);
    const repeated = every.find((topic) => every.find(({ name }) => name === topic.name) !== topic);
    if (repeated) throw fileProblem(folder, `"${id}" has two topics called "${repeated.name}".`);
    const skills = topics.filter(({ higherOnly }) => !higherOnly).map(({ inGoal }) => inGoal);
    const list: SkillList & Syllabus = {
      basis: 'syllabus',
      basisSources: [follows],
      skills,
      higherTierSkills: skills.length < every.length ? every : null,
    };
    return { id, serves, list, topics: topics.map(({ skill }) => skill) };
  });

  return {
    skills: uniqueBy(
      syllabuses.flatMap(({ topics }) => topics),
      ({ id }) => id,
    ),
    forFamily(family: Family): (SkillList & Syllabus) | undefined {
      if (family.kind === END_POINT_KIND) return undefined;
      const title = family.title.replaceAll('&', 'and');
      return syllabuses.find(({ serves }) => serves.some((rule) => fits(rule, family, title)))?.list;
    },
  };
}
export type Syllabuses = ReturnType<typeof readSyllabuses>;

function fits(rule: Written['serves'][number], { level, kind, members }: Family, title: string): boolean {
  return (
    rule.level === level &&
    rule.title.test(title) &&
    (rule.kind?.test(kind) ?? true) &&
    members.some(({ awardingBody }) => rule.body?.test(awardingBody) ?? true)
  );
}
