import { sumBy } from '../core/numbers';
import type { CourseMap } from '../pathways/courseMap';
import type { Exam } from './exam';
import { conceptMarksOf } from './forecast';

/** The concepts with the most marks for each lesson that fit into `room` lessons. Each brings what it builds on. */
export function worthMost(exam: Exam, { modules }: CourseMap, room: number): Set<string> {
  const marks = new Map(conceptMarksOf(exam).map(({ id, outOf }) => [id, outOf]));
  const concepts = modules.flatMap((module) => {
    const locks = modules.filter(({ title }) => module.waitsFor.includes(title));
    return module.concepts.map(({ id, requires = [] }) => ({
      id,
      lessons: module.lessons.filter(({ conceptId, state }) => conceptId === id && state === 'toLearn')
        .length,
      needs: [...requires, ...locks.flatMap((lock) => lock.concepts)].map((needed) => needed.id),
    }));
  });
  const left = new Map(concepts.filter(({ lessons }) => lessons > 0).map((concept) => [concept.id, concept]));
  const bundles = [...left.values()].map((concept) => {
    const bundle = new Set([concept]);
    for (const { needs } of bundle)
      needs.flatMap((id) => left.get(id) ?? []).forEach((one) => bundle.add(one));
    return [...bundle];
  });

  const chosen = new Set<string>();
  for (let free = room; ;) {
    const [best] = bundles
      .map((bundle) => bundle.filter(({ id }) => !chosen.has(id)))
      .map((added) => ({
        added,
        lessons: sumBy(added, ({ lessons }) => lessons),
        worth: sumBy(added, ({ id }) => marks.get(id) ?? 0),
      }))
      .filter(({ lessons }) => lessons > 0 && lessons <= free)
      .sort((a, b) => b.worth / b.lessons - a.worth / a.lessons);
    if (!best) return chosen;
    best.added.forEach(({ id }) => chosen.add(id));
    free -= best.lessons;
  }
}
