import { coloursOf, coursesOf } from '@stepwell/domain/palace/courses';
import { palaceOf } from '@stepwell/domain/palace/graph';
import { expect, it } from 'vitest';
import { palaceWith } from './palaces';

const palace = palaceWith([
  { courseId: 'food', moduleId: 'first', moduleTitle: 'Hazards' },
  { courseId: 'food', moduleId: 'second', moduleTitle: 'Cleaning' },
  { courseId: 'maths', moduleId: 'first', moduleTitle: 'Numbers' },
]);
const courses = coursesOf(Object.fromEntries(palace.concepts.map((concept) => [concept.id, concept])), []);

it('names a course by its first module until its outline arrives', () => {
  expect(courses.map(({ title }) => title)).toEqual(['Hazards and more', 'Numbers']);
});

it('gives two courses a colour each', () => {
  expect([...coloursOf(palace.modules, courses).values()]).toEqual([0, 0, 1]);
});

it('colours one course’s modules by their place in it, and a module that it has dropped apart from them', () => {
  const food = { ...courses[0]!, moduleIds: ['unmet', 'first'] };
  expect([...coloursOf(palaceOf(food.concepts).modules, [food]).values()]).toEqual([1, 2]);
});
