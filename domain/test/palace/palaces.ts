import { EMPTY_CONCEPT_MEMORY } from '@stepwell/domain/adaptation/learnerModel';
import { addDays } from '@stepwell/domain/core/dates';
import { boundsOf, middleOf, padded, type Box, type Positions } from '@stepwell/domain/core/geometry';
import { fitted, spreadToFill, zoomed } from '@stepwell/domain/palace/camera';
import type { PalaceCourse } from '@stepwell/domain/palace/courses';
import { palaceOf, type Palace } from '@stepwell/domain/palace/graph';
import { layOut } from '@stepwell/domain/palace/layout/layOut';
import { runAtOnce } from '@stepwell/domain/palace/layout/slices';
import { openingScale } from '@stepwell/domain/palace/opening';
import { sceneOf } from '@stepwell/domain/palace/scene';
import type { Concept } from '@stepwell/domain/progress/state';
import fc from 'fast-check';

export const day = (number: number) => addDays('2027-03-01', number);

/** The concepts' ids are c0, c1 and so on. */
export function palaceWith(details: Partial<Concept>[]): Palace {
  const concepts = details.map((detail, index): Concept => ({
    v: 1,
    revision: 1,
    id: `c${index}`,
    label: `Concept ${index}`,
    courseId: 'course',
    moduleId: 'module',
    moduleTitle: 'Module',
    pathwayId: null,
    mastery: 0.05,
    metOn: day(0),
    lastReviewed: 0,
    shownOn: null,
    links: {},
    memory: EMPTY_CONCEPT_MEMORY,
    ...detail,
  }));
  return palaceOf(Object.fromEntries(concepts.map((concept) => [concept.id, concept])));
}

export const placesOf = (palace: Palace, saved: Positions = new Map()) => runAtOnce(layOut(palace, saved));

export const fontOf = (fontSize: number) => ({ fontSize, lineHeight: fontSize * 1.4, letterSpacing: 0.3 });

export function sceneIn(
  view: Box,
  palace: Palace,
  { zoom = 1, font = fontOf(12), courses = [] as PalaceCourse[] } = {},
) {
  const frame = padded(view, -20);
  const positions = spreadToFill(placesOf(palace), frame);
  const outlook = { frame, bounds: boundsOf([...positions.values()]) };
  const camera = zoomed(fitted(outlook), zoom, middleOf(frame), outlook);
  const opensAt = openingScale(palace, { positions, camera: fitted(outlook), view }, font);
  return sceneOf(palace, { positions, camera, view, opensAt, courses, isDue: () => false });
}

export function pairsOf<Item>(items: readonly Item[]): [Item, Item][] {
  return items.flatMap((a, index) => items.slice(0, index).map((b): [Item, Item] => [a, b]));
}

const anyLink = fc.record({ strength: fc.constantFrom(0.1, 1), madeOn: fc.nat(9).map(day) });

/** Links may lead to a missing concept, or from a concept to itself. */
export const anyPalace = fc
  .array(
    fc.record({
      label: fc.lorem({ maxCount: 16 }),
      courseId: fc.constantFrom('a', 'b'),
      moduleId: fc.constantFrom('m', 'n', 'o'),
      mastery: fc.constantFrom(0, 0.4, 1),
      metOn: fc.nat(9).map(day),
      links: fc.dictionary(
        fc.nat(40).map((index) => `c${index}`),
        anyLink,
        { maxKeys: 5 },
      ),
    }),
    { minLength: 1, maxLength: 40, size: 'max' },
  )
  .map(palaceWith);
