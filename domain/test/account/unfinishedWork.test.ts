import { expect, it } from 'vitest';
import { unfinishedWorkIn } from '../../src/account/unfinishedWork';
import { newSession } from '../../src/session/start';

const session = newSession(
  { kind: 'lesson', pathwayId: 'p', courseId: 'c', characterId: 'coach', stages: [] },
  's',
  0,
);
const written = { id: 'w', texts: ['', '  '], stepsDone: [], evidence: [], note: '' };
const quiz = { id: 'q', responses: { one: [] } };
const check = { id: 'c', startedAt: 0, answers: [] };
const answer = {
  questionId: 'q',
  conceptId: 'c',
  response: [],
  seconds: 1,
  hints: 0,
  afterExample: false,
  atMinute: 0,
};

it('does not count a draft that was only opened, or one that is not work', () => {
  expect(unfinishedWorkIn([session, written, quiz, check, ['gcse maths'], null, undefined])).toEqual([]);
});

it('names each kind of work that has been begun', () => {
  expect(
    unfinishedWorkIn([
      { ...session, finishedLessonIds: ['l'] },
      { ...written, texts: ['I would wash my hands'] },
      { ...written, note: 'The fridge was at 4' },
      { ...quiz, responses: { one: ['12'] } },
      { ...check, answers: [answer] },
    ]),
  ).toEqual(['1 session', '1 quiz', '2 written assessments', '1 skills check']);
});
