import { markupFaults } from '@stepwell/backend/courses/modelAuthor/replies';
import { briefFaults, lessonFaults, questionFaults } from '@stepwell/domain/courses/faults';
import { assessmentsOf, conceptsOf } from '@stepwell/domain/courses/outline';
import { describe, expect, it } from 'vitest';
import { loadBuiltInCourses } from '../content/loadCourse';

/** A blind guess among four options scores a quarter. No trick may score much more. */
const BEST_SHARE_FOR_A_TRICK = 0.35;

const courses = loadBuiltInCourses();

const idsOf = (items: { id: string }[]) => items.map(({ id }) => id);
const repeatsIn = (texts: string[]) => texts.filter((text, place) => texts.indexOf(text) !== place);
const faultsIn = <Item extends { id: string }>(items: Item[], faultsOf: (item: Item) => string[]) =>
  items.flatMap((item) => [...faultsOf(item), ...markupFaults(item)].map((fault) => `${item.id}: ${fault}`));

it('has the four built-in courses', () => {
  expect(courses.map(({ slug }) => slug)).toEqual([
    'adult-care',
    'food-safety',
    'functional-maths',
    'team-leading',
  ]);
});

describe.each(courses)('$slug', ({ outline, parts: stored }) => {
  const parts = stored.map(({ part }) => part);
  const questionsIn = (kind: 'bank' | 'sealed' | 'placement') =>
    parts.flatMap((part) => (part.kind === kind ? part.questions : []));
  const [open, sealed] = [questionsIn('bank'), questionsIn('sealed')];
  const questions = [...open, ...sealed];
  const lessons = parts.flatMap((part) => (part.kind === 'lesson' ? part.lesson : []));
  const briefs = parts.flatMap((part) => (part.kind === 'brief' ? part.brief : []));
  const concepts = conceptsOf(outline);
  const on = <Item extends { conceptId: string }>(id: string, items: Item[]) =>
    items.filter(({ conceptId }) => conceptId === id);

  it('has at least 4 modules, 12 concepts and 24 lessons', () => {
    expect(outline.modules.length).toBeGreaterThanOrEqual(4);
    expect(concepts.length).toBeGreaterThanOrEqual(12);
    expect(lessons.length).toBeGreaterThanOrEqual(24);
  });

  it('gives each concept 8 open questions at three difficulties, 4 sealed and 3 for placement', () => {
    for (const { id } of concepts) {
      expect(on(id, open).length, id).toBeGreaterThanOrEqual(8);
      expect(new Set(on(id, open).map(({ difficulty }) => difficulty)).size, id).toBe(3);
      expect(on(id, sealed).length, id).toBeGreaterThanOrEqual(4);
      expect(on(id, questionsIn('placement')).length, id).toBeGreaterThanOrEqual(3);
    }
    expect(idsOf(open)).toEqual(expect.arrayContaining(idsOf(questionsIn('placement'))));
  });

  it('has a quiz and a scenario in every module, two portfolio tasks and two practicals', () => {
    for (const { id, assessments } of outline.modules) {
      expect(
        assessments.map(({ type }) => type),
        id,
      ).toEqual(expect.arrayContaining(['quiz', 'scenario']));
    }
    expect(briefs.filter(({ type }) => type === 'portfolio').length).toBeGreaterThanOrEqual(2);
    expect(briefs.filter(({ type }) => type === 'practical').length).toBeGreaterThanOrEqual(2);
  });

  it('repeats no id, and no open question among the sealed ones', () => {
    const named = [outline.modules, concepts, lessons, questions, assessmentsOf(outline)];
    expect(named.flatMap((items) => repeatsIn(idsOf(items)))).toEqual([]);
    expect(idsOf(sealed.filter(({ prompt }) => open.some((other) => other.prompt === prompt)))).toEqual([]);
  });

  it('refers only to concepts that it has, and requires only earlier modules', () => {
    const mentioned = [
      ...concepts.flatMap(({ related }) => related),
      ...assessmentsOf(outline).flatMap(({ conceptIds }) => conceptIds),
    ];
    expect(mentioned.filter((id) => !idsOf(concepts).includes(id))).toEqual([]);
    expect(idsOf(concepts.filter(({ id, related }) => related.includes(id)))).toEqual([]);
    for (const [place, { id, requires }] of outline.modules.entries()) {
      expect(idsOf(outline.modules.slice(0, place)), id).toEqual(expect.arrayContaining(requires));
    }
  });

  it('lists exactly a concept’s own questions in its lessons', () => {
    for (const { id } of concepts) {
      const blocks = on(id, lessons).flatMap((lesson) => lesson.blocks);
      const listed = blocks.flatMap((block) => (block.type === 'question' ? block.questionIds : []));
      expect(new Set(listed), id).toEqual(new Set(idsOf(on(id, open))));
    }
  });

  it('has sums that give their keys, scaffolds for numbers and diagrams that can be drawn', () => {
    expect([
      ...faultsIn(questions, questionFaults),
      ...faultsIn(lessons, ({ blocks }) => lessonFaults(blocks)),
      ...faultsIn(briefs, briefFaults),
    ]).toEqual([]);
  });

  /** Each trick rates an option, and guesses among those that it rates highest. */
  it.each<[string, (text: string, place: number) => number]>([
    ['longest', (text) => text.length],
    ['shortest', (text) => -text.length],
    ['first', (_, place) => Number(place === 0)],
    ['second', (_, place) => Number(place === 1)],
    ['third', (_, place) => Number(place === 2)],
    ['last', (_, place) => place],
  ])('does not reward always choosing the %s option', (_, rate) => {
    const chances = questions
      .filter((question) => question.type === 'chooseOne')
      .map(({ options }) => {
        const ratings = options.map(({ text }, place) => rate(text, place));
        const favoured = options.filter((_option, place) => ratings[place] === Math.max(...ratings));
        return favoured.filter(({ right }) => right).length / favoured.length;
      });
    expect(chances.reduce((sum, chance) => sum + chance) / chances.length).toBeLessThanOrEqual(
      BEST_SHARE_FOR_A_TRICK,
    );
  });
});
