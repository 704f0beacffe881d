import type { QuestionSlot } from '@stepwell/backend/courses/author';
import { modelAuthor } from '@stepwell/backend/courses/modelAuthor/modelAuthor';
import { isRight } from '@stepwell/domain/questions/score';
import { afterAll, beforeEach, describe, expect, it } from 'vitest';
import { courseModel, dataIn, LESSON_BLOCKS, percentQuestion } from '../../../test/support/courseModel';
import { startModelServer } from '../../../test/support/modelServer';
import { CURRICULUM_SKILL } from '../../../test/support/skillNotes';

const server = await startModelServer();
const author = modelAuthor(server.model);
afterAll(server.close);
beforeEach(() => {
  server.reset();
  server.respondWith(courseModel());
});

const course = { title: 'Retail Skills', level: null };
const SLOT: QuestionSlot = { conceptId: 'percentages', difficulty: 2, lesson: null };

/** The questions that passed. */
async function writeQuestions(length = 1, avoid: string[] = []) {
  const slots = Array.from({ length }, () => SLOT);
  const readings = await author.writeQuestions({
    course,
    purpose: 'bank',
    skills: [CURRICULUM_SKILL],
    slots,
    avoid,
  });
  return readings.flatMap((reading) => reading.value ?? []);
}

/** The writer always sends this one question, and the second reader solves honestly unless given an answer. */
function alwaysWrites(changes: object, answer?: string[]) {
  const honest = courseModel();
  server.respondWith((request) => {
    if (dataIn(request, 'wanted')) return { json: { questions: [{ ...percentQuestion(1), ...changes }] } };
    return answer ? { json: { solutions: [{ number: 1, answer }] } } : honest(request);
  });
}

describe('generated questions', () => {
  it.each(['B', '(b)', '12', 12])('with the key %j, choosing 12 is right', async (key) => {
    alwaysWrites({ key });
    expect((await writeQuestions()).map((question) => isRight(question, ['12']))).toEqual([true]);
  });

  it.each([
    ['a key that is no option', { key: 'E' }],
    ['a key that its sum contradicts', { key: '15' }],
    ['a wrong key with no sum', { key: '15', sum: undefined }],
    ['a wrong key with a sum to match', { key: '15', sum: '15' }],
    ['a numeric question with no scaffold', { scaffold: undefined }],
    ['LaTeX', { explanation: String.raw`\frac{15}{100} \times 80` }],
  ])('%s never reaches a learner', async (_, changes) => {
    alwaysWrites(changes);
    await expect(writeQuestions()).resolves.toEqual([]);
  });

  it('trusts the sum over a second reader who makes the same mistake', async () => {
    alwaysWrites({ key: '15' }, ['15']);
    await expect(writeQuestions()).resolves.toEqual([]);
  });

  it('does not bring back a question that was withdrawn', async () => {
    alwaysWrites({});
    await expect(writeQuestions(1, ['What is 15% of 80?'])).resolves.toEqual([]);
  });

  it('shows the second reader nothing but the question and its choices', async () => {
    await writeQuestions();
    const choices = expect.arrayContaining(['8', '12', '15', '20']);
    expect(server.requests.flatMap((request) => dataIn(request, 'paper') ?? [])).toEqual([
      { number: 1, type: 'chooseOne', prompt: 'What is 15% of 80?', choices },
    ]);
  });

  const steps = ['Wet', 'Soap', 'Rinse'];
  it.each([
    [{ type: 'number', answer: 12, unit: '£', sum: '80 * 0.15' }, ['£12.00'], ['13']],
    [{ type: 'chooseSeveral', key: ['8', 'D'] }, ['20', '8'], ['8']],
    [{ type: 'order', items: steps }, ['wet', 'soap', 'rinse'], steps.toReversed()],
    [{ type: 'match', pairs: steps.map((right, place) => ({ left: `Step ${place}`, right })) }, steps, []],
  ])('keeps %j only when the second reader agrees', async (changes, agreeing, differing) => {
    alwaysWrites({ sum: undefined, ...changes }, agreeing);
    expect(await writeQuestions()).toMatchObject([{ type: changes.type }]);
    alwaysWrites({ sum: undefined, ...changes }, differing);
    await expect(writeQuestions()).resolves.toEqual([]);
  });

  it('keeps nothing from a set that stops partway through question 7', async () => {
    const questions = Array.from({ length: 9 }, (_, place) => percentQuestion(place + 1, 100 + 20 * place));
    const whole = JSON.stringify({ questions });
    server.respondWith(() => whole.slice(0, whole.indexOf('"slot":7') + 60));
    await expect(writeQuestions(9)).rejects.toMatchObject({ kind: 'unavailable' });
    expect(server.requests).toHaveLength(2);
  });
});

describe('a generated lesson', () => {
  const offTheLine = { kind: 'numberLine', title: 'Cold', from: 0, to: 8, marks: [{ at: 63, label: 'Hot' }] };
  const withRecap = (point: string) => [...LESSON_BLOCKS, { type: 'recap', points: [point] }];

  it.each([
    ['Do not use LaTeX', withRecap(String.raw`\frac{3}{4} \times 8`)],
    ['links or images', withRecap('![A chart](https://example.test/chart.png)')],
    ['off the number line', [{ type: 'diagram', diagram: offTheLine, caption: 'Cold.' }, ...LESSON_BLOCKS]],
    ['end with a recap', LESSON_BLOCKS.slice(0, -1)],
  ])('is made again after the fault "%s"', async (fault, blocks) => {
    server.willReply({ json: { blocks } });
    const job = { course, skill: CURRICULUM_SKILL, lessonTitles: ['Ten per cent'], place: 0 };
    expect(await author.writeLesson(job)).toMatchObject(LESSON_BLOCKS);
    expect(server.requests[1]?.text).toContain(fault);
  });
});
