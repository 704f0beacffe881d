import { expect, it } from 'vitest';
import { describeMockScope } from '../../src/components/exams/examWords';

const part = { title: 'Paper 1' };
const graded = {
  parts: [part, { title: 'Paper 2' }],
  grades: [
    { grade: '3', from: 40 },
    { grade: '4', from: 60 },
  ],
};

it.each([
  [48, 0, 'That is about grade 4. This is for Paper 1 only.'],
  [47, 0, 'That is about grade 3. This is for Paper 1 only.'],
  [10, 0, 'This is for Paper 1 only.'],
  [48, 20, 'About 20 minutes to go. You can stop here.'],
])('grades a mock only when it is finished: %i of 80, with %i minutes left', (marks, minutesLeft, words) => {
  expect(describeMockScope(graded, part, { marks, outOf: 80, minutesLeft })).toBe(words);
});
