import { groupBy } from '../core/lists';
import { listOf, shortened } from '../core/wording';
import { LONGEST_LESSON_TITLE } from './lesson';
import { DEFAULT_PASS_MARK, type AssessmentType, type ModuleOutline } from './outline';
import { relatedConcepts } from './relatedConcepts';

const FEWEST_CONCEPTS = 3;
export const MOST_CONCEPTS_IN_A_MODULE = 6;
const LONGEST_JOINED_TITLE = 60;
/** The headings of skills that share no subject. They say nothing, so no module takes its name from one. */
export const CATCH_ALL_GROUPS = { skills: 'Core skills', knowledge: 'Key knowledge' };

const ASSESSMENT_NAMES: Record<AssessmentType, string> = {
  quiz: 'quiz',
  scenario: 'scenario',
  portfolio: 'portfolio task',
  practical: 'practical',
};

export interface SkillToTeach {
  id: string;
  name: string;
  group: string;
  /** A skill with none is left out. */
  lessonTitles: string[];
}

interface Planning {
  /** The kinds of assessment that the course's author can make. */
  assessmentTypes: readonly AssessmentType[];
  /** Each skill builds on those before it in its group, as in a curriculum. */
  cumulative: boolean;
}

interface Bundle {
  groups: string[];
  skills: SkillToTeach[];
}

/** Groups skills, given in teaching order, into modules. Every id follows from a skill's id. */
export function planModules(skills: readonly SkillToTeach[], planning: Planning): ModuleOutline[] {
  const taught = skills.filter(
    (skill, index) =>
      skill.lessonTitles.length > 0 && skills.findIndex(({ id }) => id === skill.id) === index,
  );
  const modules = joinSmall(byGroup(taught)).flatMap((bundle) => splitLarge(bundle, planning.cumulative));
  const related = relatedConcepts(modules.map((module) => module.skills));

  return modules.map(({ skills: members, ...module }, index) => ({
    ...module,
    concepts: members.map(({ id, name, lessonTitles }) => ({
      id,
      label: name,
      related: related.get(id) ?? [],
      lessons: lessonTitles.map((title, place) => ({
        id: `${id}-l${place + 1}`,
        title: shortened(title, LONGEST_LESSON_TITLE),
      })),
    })),
    assessments: typesFor(index, modules.length, planning.assessmentTypes).map((type) => ({
      id: `${module.id}-${type}`,
      type,
      title: `${module.title}: ${ASSESSMENT_NAMES[type]}`,
      conceptIds: members.map(({ id }) => id),
      passMark: DEFAULT_PASS_MARK,
    })),
  }));
}

function byGroup(skills: SkillToTeach[]): Bundle[] {
  const groups = groupBy(skills, ({ group }) => group.trim() || CATCH_ALL_GROUPS.skills);
  return [...groups].map(([group, members]) => ({ groups: [group], skills: members }));
}

/** Only neighbours are joined, which keeps the teaching order. */
function joinSmall(bundles: Bundle[]): Bundle[] {
  const joined: Bundle[] = [];
  for (const bundle of bundles) {
    const last = joined.at(-1);
    if (last && belongTogether(last.skills.length, bundle.skills.length)) {
      last.groups.push(...bundle.groups);
      last.skills.push(...bundle.skills);
    } else {
      joined.push(bundle);
    }
  }
  return joined;
}

function belongTogether(size: number, otherSize: number): boolean {
  const bothSmall = Math.max(size, otherSize) < FEWEST_CONCEPTS;
  const oneAlone = Math.min(size, otherSize) === 1;
  return (bothSmall || oneAlone) && size + otherSize <= MOST_CONCEPTS_IN_A_MODULE;
}

function splitLarge({ groups, skills }: Bundle, cumulative: boolean) {
  const count = Math.ceil(skills.length / MOST_CONCEPTS_IN_A_MODULE);
  const startOf = (part: number) => Math.ceil((part * skills.length) / count);
  const idOf = (part: number) => `m-${skills[startOf(part)]?.id}`;
  const subjects = groups.filter((group) => !Object.values(CATCH_ALL_GROUPS).includes(group));
  return Array.from({ length: count }, (_, part) => {
    const members = skills.slice(startOf(part), startOf(part + 1));
    const subject = subjects.length > 0 ? [titleOf(subjects)] : [];
    const contents = count > 1 || subjects.length === 0 ? [titleFromSkills(members)] : [];
    return {
      id: idOf(part),
      title: [...subject, ...contents].join(' – '),
      requires: cumulative && part > 0 ? [idOf(part - 1)] : [],
      skills: members,
    };
  });
}

/** The shortest name is the likeliest to fit whole. */
function titleFromSkills(skills: SkillToTeach[]): string {
  const [shortest = ''] = skills.map(({ name }) => name).sort((a, b) => a.length - b.length);
  return shortened(shortest, LONGEST_JOINED_TITLE) + (skills.length > 1 ? ', and more' : '');
}

function titleOf(groups: string[]): string {
  // "Health and safety and ordering" would read as one subject.
  const joined = groups.some((group) => /,| and /.test(group)) ? groups.join('; ') : listOf(groups);
  return groups.length === 1 || joined.length <= LONGEST_JOINED_TITLE ? joined : `${groups[0]}, and more`;
}

/** Portfolio tasks and practicals take longest, so modules take turns at them. */
function typesFor(module: number, modules: number, types: readonly AssessmentType[]): AssessmentType[] {
  const takingTurns: AssessmentType[] = types.filter((type) => type === 'portfolio' || type === 'practical');
  const turns = Math.min(modules, takingTurns.length);
  return types.filter(
    (type) => !takingTurns.includes(type) || takingTurns.indexOf(type) % turns === module % turns,
  );
}
