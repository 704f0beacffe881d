import { modelAuthor } from '@stepwell/backend/courses/modelAuthor/modelAuthor';
import { TEMPLATE_EXAMPLE, TYPE_EXAMPLES } from '@stepwell/prompts/questionFormats';
import { afterAll, beforeEach, expect, it } from 'vitest';
import { dataIn } from '../../../test/support/courseModel';
import { startModelServer } from '../../../test/support/modelServer';
import { CURRICULUM_SKILL } from '../../../test/support/skillNotes';

const server = await startModelServer();
afterAll(server.close);
beforeEach(() => void server.reset());

async function write(draft, solve, purpose = 'bank') {
  server.respondWith((request) => ({
    json: dataIn(request, 'wanted')
      ? { questions: [{ slot: 1, ...draft }] }
      : {
          solutions: dataIn(request, 'paper').map((asked) => ({
            number: asked.number,
            answer: solve(asked),
          })),
        },
  }));
  const readings = await modelAuthor(server.model).writeQuestions({
    course: { title: 'Retail Skills', level: null },
    purpose,
    skills: [CURRICULUM_SKILL],
    slots: [{ conceptId: 'costs', difficulty: 2, lesson: null }],
    avoid: [],
  });
  return readings.flatMap((reading) => reading.value ?? []);
}

function unitCost({ prompt }) {
  const [cost, count, wanted] = prompt.match(/\d+(?:\.\d+)?/g);
  return [(cost / count) * wanted];
}

it('keeps a template that passes the check and a second solve', async () => {
  expect(await write(TEMPLATE_EXAMPLE, unitCost)).toMatchObject([{ difficulty: 2, source: { if: 'm > n' } }]);
});

const [first] = TEMPLATE_EXAMPLE.working;
it.each([
  ['a working that does not answer its prompt', { working: [first, { Multiply: 'each * (m + 1)' }] }],
  ['a mistake that is right', { mistakes: [{ 'm * each': 'No.' }] }],
  ['code for a formula', { let: 'n = process.exit(1)' }],
  ['a link', { prompt: `${TEMPLATE_EXAMPLE.prompt} [See](https://example.com)` }],
])('refuses a template with %s', (_, changes) =>
  expect(write({ ...TEMPLATE_EXAMPLE, ...changes }, unitCost)).resolves.toEqual([]),
);

it('takes templates only for a bank', () =>
  expect(write(TEMPLATE_EXAMPLE, unitCost, 'placement')).resolves.toEqual([]));

/** A right and a wrong answer, as the second reader is told to give them. */
const ANSWERS = {
  fraction: [['7/20'], ['7/10']],
  ratio: [['2:3'], ['3:2']],
  time: [['14:35'], ['14:30']],
  expression: [['4x(x + 2)'], ['4x(x + 8)']],
  numberLine: [['1.75'], ['1.5']],
  scale: [['350'], ['300']],
  protractor: [['65'], ['115']],
  clock: [['14:35'], ['14:30']],
  shade: [['6'], ['3']],
  plot: [
    ['(1, 2)', '(3, 4)'],
    ['(2, 1)', '(3, 4)'],
  ],
  barChart: [
    ['12', '6'],
    ['6', '12'],
  ],
  gaps: [['is'], ['are']],
  tap: [['recieve'], ['rota']],
  correct: [['We were late.'], ['We is late.']],
  parts: [
    ['12', '180'],
    ['14', '210'],
  ],
};
const HELP = {
  prompt: 'Answer this.',
  explanation: 'Because.',
  hints: ['Look.', 'Think.', 'Check.'],
  scaffold: {
    diagram: { kind: 'steps', title: 'Method', steps: [{ label: 'Look' }, { label: 'Think' }] },
    steps: ['Look.'],
  },
};

it.each(TYPE_EXAMPLES)('keeps a $type question only if the second reader agrees', async (example) => {
  const sorted = ({ left }) =>
    left.map((item) => (example.groups.Fridge.includes(item) ? 'Fridge' : 'Shelf'));
  const [right, wrong = Array(4).fill('Shelf')] = ANSWERS[example.type] ?? [];
  expect(await write({ ...HELP, ...example }, (asked) => right ?? sorted(asked))).toHaveLength(1);
  await expect(write({ ...HELP, ...example }, () => wrong)).resolves.toEqual([]);
});
