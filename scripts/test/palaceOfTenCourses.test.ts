import { distance } from '@stepwell/domain/core/geometry';
import { courseIdentity } from '@stepwell/domain/courses/identity';
import { conceptsOf } from '@stepwell/domain/courses/outline';
import { coursesOf } from '@stepwell/domain/palace/courses';
import { palaceOf } from '@stepwell/domain/palace/graph';
import { labelsOf } from '@stepwell/domain/palace/labels';
import { expect, it } from 'vitest';
import { day, pairsOf, sceneIn } from '../../domain/test/palace/palaces';
import { conceptsAfter, TEN_COURSES } from '../bench/palace/concepts';
import { loadBuiltInCourses } from '../content/loadCourse';

const taken = loadBuiltInCourses(TEN_COURSES);
const outlines = taken.map(({ outline }) => outline);
const concepts = conceptsAfter(taken, day(0));
const courses = coursesOf(concepts, outlines);

const sight = (width: number, height: number, textScale: number) => ({
  view: { x: 0, y: 0, width, height },
  font: { fontSize: 12 * textScale, lineHeight: 16 * textScale, letterSpacing: 0 },
});
const PHONE = sight(358, 440, 1);
const LARGE_TEXT = sight(288, 344, 2);

it('lists a shared concept in every course that teaches it', () => {
  expect(outlines.flatMap(conceptsOf).length).toBeGreaterThan(Object.keys(concepts).length);
  for (const outline of outlines) {
    const course = courses.find(({ id }) => id === courseIdentity(outline.id));
    const palace = palaceOf(course?.concepts ?? {});
    expect(course?.title).toBe(outline.title);
    expect(palace.concepts).toHaveLength(conceptsOf(outline).length);
    expect(palace.modules).toHaveLength(outline.modules.length);
  }
});

it('starts with separate orbs for courses, nearly all named on a phone', () => {
  const scene = sceneIn(PHONE.view, palaceOf(concepts), { courses });
  // GCSE Maths went over every concept of Functional Skills Maths.
  expect(scene).toMatchObject({ shows: 'courses', orbs: { length: 9 } });
  expect(pairsOf(scene.orbs).filter(([a, b]) => distance(a, b) < a.radius + b.radius)).toEqual([]);
  expect(labelsOf(scene, PHONE.view, PHONE.font).length).toBeGreaterThanOrEqual(8);
});

it('has names on every map on a small phone at 200% text', () => {
  const { view, font } = LARGE_TEXT;
  const scenes = courses.map((course) => sceneIn(view, palaceOf(course.concepts), { font }));
  for (const scene of [sceneIn(view, palaceOf(concepts), { courses, font }), ...scenes]) {
    const labels = labelsOf(scene, view, font);
    expect(labels.length).toBeGreaterThanOrEqual(3);
    expect(labels[0]?.font.fontSize).toBeGreaterThan(14);
  }
});
