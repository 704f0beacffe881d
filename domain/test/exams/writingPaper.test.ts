import { expect, test } from 'vitest';
import { unfinishedWorkIn } from '../../src/account/unfinishedWork';
import { nextTaskIds, startWritingPaper, writingResultOf } from '../../src/exams/writingPaper';

const part = { minutes: 60, tasks: [{ assessmentIds: ['a', 'b', 'c'] }, { assessmentIds: ['x', 'y'] }] };
const briefs = [
  { id: 'a', rubric: [{ marks: 4 }, { marks: 6 }] },
  { id: 'x', rubric: [{ marks: 12 }] },
];

function paperWith(...texts) {
  const choices = { timed: true, extraPercent: 25, withHelp: false };
  const paper = startWritingPaper({ id: 'p', part, briefs, now: 0 }, choices);
  return { ...paper, tasks: paper.tasks.map((task, at) => ({ ...task, text: texts[at] ?? '' })) };
}

const marked = (id, mark, marks, outOf, status = 'failed') => ({
  id,
  type: 'scenario',
  status,
  mark: { ...mark, criteria: [{ marks, outOf }] },
});
const BY_AI = { kind: 'rubric', marker: { notice: null } };

test('one timer covers the paper, with its extra time', () => {
  expect(paperWith().timer).toEqual({ endsAt: 75 * 60_000 });
});

test('the next paper avoids the last one, then takes the least tried tasks', () => {
  expect(nextTaskIds(part, (id) => (id === 'b' ? 1 : 0), paperWith())).toEqual(['c', 'y']);
});

test('the total adds up the tasks, and each says who marked it', () => {
  const attempts = [marked('p-1', BY_AI, 5, 10), marked('p-2', { kind: 'self' }, 9, 12, 'passed')];
  const { total, tasks } = writingResultOf(paperWith('One', 'Two'), attempts);
  expect(total).toEqual({ marks: 14, outOf: 22 });
  expect(tasks.map(({ mark }) => mark.basis)).toEqual(['model', 'selfMarked']);
});

test('a blank task loses its marks, and a missing or unsure mark leaves no total', () => {
  const first = marked('p-1', BY_AI, 5, 10);
  const unsure = marked('p-2', BY_AI, 12, 12, 'needsReview');
  expect(writingResultOf(paperWith('One', ' '), [first]).total).toEqual({ marks: 5, outOf: 22 });
  expect(writingResultOf(paperWith('One', 'Two'), [first]).total).toBeNull();
  expect(writingResultOf(paperWith('One', 'Two'), [first, unsure]).total).toBeNull();
});

test('only a paper with words that are not handed in is unfinished work', () => {
  const papers = [paperWith(), paperWith('One'), { ...paperWith('One'), finished: true }];
  expect(unfinishedWorkIn(papers)).toEqual(['1 writing paper']);
});
