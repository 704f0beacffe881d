import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import type { GoalSkill } from '@stepwell/domain/catalogue/goal';
import { TIERS } from '@stepwell/domain/catalogue/goalRef';
import { localDateSchema } from '@stepwell/domain/core/dates';
import { groupBy, type NonEmpty } from '@stepwell/domain/core/lists';
import { uniqueBy } from '../collections';
import type { Skill, Skip, SourceReader } from '../model';
import { latest } from '../reading/dates';
import { readGraph, type GraphNode } from '../reading/graph';
import { capitalised } from '../text/tidy';
import { openGovernmentCredit } from './credits';
import { inSequence, readUnit } from './oakUnits';

const FILE_ENDING = '-key-stage-4.ttl';
const UNITS_IN_A_STAGE = 3;

/** One place in the teaching order. Where schools choose a set text or period, `others` are the alternatives. */
interface Slot {
  subject: string;
  unit: Skill;
  others: Skill[];
}

/** Oak's English programme holds the units of two GCSEs. */
function gcseSubject(oakSubject: string, unitName: string): string {
  if (oakSubject === 'computing') return 'computer science';
  if (oakSubject !== 'english') return oakSubject;
  return /^(fiction|non-fiction|spoken language|writing)/i.test(unitName)
    ? 'english language'
    : 'english literature';
}

function slotsOf(programme: GraphNode, oakSubject: string, skip: Skip): Slot[] {
  // Alphabetical order picks the same set text each time that it comes round.
  const sortName = ({ name }: Skill) => name.replace(/^\W+/, '');
  return inSequence(programme.linked('hasUnitVariantInclusion')).flatMap((inclusion) => {
    const variants = [
      ...inclusion.linked('includesUnitVariant'),
      ...inclusion
        .linked('includesUnitVariantChoice')
        .flatMap((choice) => choice.linked('hasUnitVariantOption')),
    ];
    const subject = gcseSubject(oakSubject, variants[0]?.text('label') ?? '');
    const [unit, ...others] = variants
      .map((variant): Skill => ({ ...readUnit(variant), groups: [`GCSE ${capitalised(subject)}`] }))
      .filter(({ curriculumLessons }) => curriculumLessons.length > 0)
      .sort((a, b) => sortName(a).localeCompare(sortName(b), 'en'));
    if (!unit) skip('a unit has no lessons');
    return unit ? [{ subject, unit, others }] : [];
  });
}

/** Modules are runs of units, since grouping by theme would change the teaching order. */
function inStages(slots: Slot[]): GoalSkill[] {
  const listed = ({ id, name, curriculumLessons }: Skill, group: string, essential: boolean) => ({
    id,
    name,
    group,
    essential,
    lessonCount: curriculumLessons.length,
  });
  const topicOf = ({ name }: Skill) => name.replace(/:.*/, '');
  const stages = groupBy(slots, (slot) => Math.floor(slots.indexOf(slot) / UNITS_IN_A_STAGE) + 1);
  const taught = [...stages].flatMap(([number, stage]) => {
    const topics = new Set(stage.map(({ unit }) => topicOf(unit)));
    const heading = `Stage ${number}: ${topicOf(stage[0].unit)}${topics.size > 1 ? ', and more' : ''}`;
    return stage.map(({ unit }) => listed(unit, heading, true));
  });
  const alternatives = slots.flatMap(({ others }) =>
    others.map((unit) => listed(unit, 'Other options', false)),
  );
  return uniqueBy([...taught, ...alternatives], ({ id }) => id);
}

const suffixOf = (programme: GraphNode, property: string) =>
  programme.linked(property)[0]?.name.split('-').at(-1) ?? null;

function readCourse(years: NonEmpty<GraphNode>, oakSubject: string, skip: Skip) {
  const board = suffixOf(years[0], 'hasExamBoard');
  const tier = TIERS.find((name) => name === suffixOf(years[0], 'hasTier')) ?? null;
  const slots = years
    .toSorted((a, b) => Number(suffixOf(a, 'coversYearGroup')) - Number(suffixOf(b, 'coversYearGroup')))
    .flatMap((programme) => slotsOf(programme, oakSubject, skip));
  return {
    curricula: [...groupBy(slots, (slot) => slot.subject)].map(([subject, own]) => ({
      subject,
      board,
      tier,
      skills: inStages(own),
    })),
    skills: slots.flatMap(({ unit, others }) => [unit, ...others]),
  };
}

export const readOak: SourceReader = (folder, skip) => {
  const files = readdirSync(folder).filter((name) => name.endsWith(FILE_ENDING));
  const courses = files.sort().flatMap((name) => {
    const nodesOfType = readGraph(join(folder, name));
    const dated = localDateSchema.safeParse(nodesOfType('Ontology')[0]?.text('modified').slice(0, 10)).data;
    const oakSubject = name.slice(0, -FILE_ENDING.length).replaceAll('-', ' ');
    const examined = nodesOfType('Programme').filter((programme) => programme.text('isExamined') !== 'false');
    const byCourse = groupBy(
      examined,
      (programme) => `${programme.text('hasExamBoard')} ${programme.text('hasTier')}`,
    );
    return [...byCourse.values()].map((years) => ({ ...readCourse(years, oakSubject, skip), dated }));
  });
  const dated = latest(courses.map((course) => course.dated));
  return {
    curricula: courses.flatMap(({ curricula }) => curricula),
    skills: courses.flatMap(({ skills }) => skills),
    credits: [openGovernmentCredit('Key stage 4 curriculum', 'Oak National Academy', dated)],
  };
};
