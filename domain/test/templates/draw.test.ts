import { expect, it } from 'vitest';
import { markPaper } from '../../src/assessments/markQuiz';
import { readablePartSchema } from '../../src/courses/part';
import { practiceIn, questionsIn, quizQuestionsIn } from '../../src/courses/pools';
import { questionSchema, type Question } from '../../src/questions/question';
import { markOf, rightResponse, wrongResponse } from '../../src/questions/score';
import { asItStandsNow, drawQuestions, questionFrom, questionNamed } from '../../src/templates/draw';
import { render } from '../../src/templates/render';
import type { Pool, Template } from '../../src/templates/template';
import { aTemplate, mix, WRITTEN } from './support';

const PRACTICE = { pool: 'practice', key: 'k', sector: null } as const;
const BANK = { v: 1, author: { id: 'built-in', notice: null }, kind: 'bank' } as const;
const seeded = (template: Template, seed = 1) => render(template, { seed, sector: null }).question;
const withoutPeople = ({ prompt }: Question) => prompt.replace(/^\w+| s?he /g, '');

it('gives a seed the question that it has always given, or stored answers would be marked wrongly', () => {
  const { id, prompt, hints, explanation, scaffold } = seeded(mix());
  expect({ id, prompt, hints, explanation: explanation.replaceAll('  \n', ' '), scaffold })
    .toMatchInlineSnapshot(`
    {
      "explanation": "1. Add the parts: 1 + 5 = 6.
    2. Find one part: 72 ÷ 6 = 12.
    3. Multiply by the parts of sand: 12 × 5 = 60 kg.",
      "hints": [
        "Add the parts.",
        "Add the parts: 1 + 5 = 6. Find one part.",
        "Find one part: 72 ÷ 6 = 12. Multiply by the parts of sand: 12 × 5 = ?",
      ],
      "id": "mix__1pdqnux_1_0",
      "prompt": "Ravi makes 72 kg of mortar from cement and sand in the ratio 1:5. How much sand does he use?",
      "scaffold": {
        "diagram": {
          "cycle": false,
          "kind": "steps",
          "steps": [
            {
              "label": "1 + 5",
            },
            {
              "label": "72 ÷ (step 1)",
            },
            {
              "label": "(step 2) × 5",
            },
          ],
          "title": "One step at a time",
        },
        "steps": [
          "Add the parts.",
          "Find one part.",
          "Multiply by the parts of sand.",
        ],
      },
    }
  `);
});

it.each(WRITTEN)('makes $id again from its id alone, after the template has been stored', (written) => {
  const part = readablePartSchema.parse(
    JSON.parse(JSON.stringify({ ...BANK, questions: [], templates: [aTemplate(written)] })),
  );
  const questions = drawQuestions(aTemplate(written), { ...PRACTICE, sector: 5 }, 8);
  expect(questions).toHaveLength(8);
  for (const question of questions) {
    expect(questionNamed(question.id, part.kind === 'bank' ? practiceIn(part) : [])).toEqual(question);
    expect(questionSchema.parse(JSON.parse(JSON.stringify(question)))).toEqual(question);
  }
});

it('names the misconception behind a computed mistake', () => {
  const question = seeded(
    mix({ mistakes: [{ 'one * a': { misconception: 'other-share', feedback: 'That is $first.' } }] }),
  );
  expect(markOf(question, wrongResponse(question))).toMatchObject({
    misconception: 'other-share',
    notes: [expect.stringMatching(/cement|vinegar/)],
  });
});

it('sets most questions, but not all, in the learner’s line of work', () => {
  const aboutMortar = (sector: number) =>
    Array.from({ length: 100 }, (_, key) =>
      questionFrom(mix(), { ...PRACTICE, key: String(key), sector }),
    ).filter((question) => question?.prompt.includes('mortar')).length;
  expect(aboutMortar(5)).toBeGreaterThan(70);
  expect(aboutMortar(7)).toBeLessThan(30);
  expect(aboutMortar(7)).toBeGreaterThan(0);
});

it('never gives two pools the same numbers in the same setting', () => {
  const pools: Pool[] = ['practice', 'quiz', 'mock'];
  const asked = pools.flatMap((pool) => drawQuestions(mix(), { ...PRACTICE, pool }, 15).map(withoutPeople));
  expect(new Set(asked).size).toBe(45);
  expect(drawQuestions(mix({ pool: 'sealed' }), PRACTICE, 1)).toEqual([]);
});

it('asks every variant before it repeats one, and never runs out', () => {
  const proofread = aTemplate(WRITTEN.at(-1));
  const asked: Question[] = [];
  for (let turn = 0; turn < 12; turn += 1) {
    const next = questionFrom(
      proofread,
      { ...PRACTICE, key: String(turn) },
      asked.map(({ id }) => id),
    );
    if (next) asked.push(next);
  }
  expect(asked).toHaveLength(12);
  expect(new Set(asked.slice(0, 9).map(({ explanation }) => explanation)).size).toBe(9);
});

it('lends practice questions to a quiz only while the concept keeps nothing for quizzes', () => {
  const fixed = (id: string) => [{ ...seeded(mix()), id }];
  const bank = { ...BANK, questions: fixed('practice'), mock: fixed('mock') };
  expect(quizQuestionsIn(bank, PRACTICE)).toEqual(bank.questions);
  expect(quizQuestionsIn({ ...bank, quiz: fixed('quiz') }, PRACTICE)).toEqual(fixed('quiz'));
  expect(quizQuestionsIn({ ...bank, templates: [mix()] }, PRACTICE).map(({ id }) => id.slice(0, 5))).toEqual(
    Array(6).fill('mix__'),
  );
  expect(questionsIn(bank, { ...PRACTICE, pool: 'mock' })).toEqual(bank.mock);
});

it('counts either key in a quiz after a template is corrected', () => {
  const faulty = mix({ working: [...WRITTEN[0].working.slice(0, 2), { Multiply: 'one * b * 2' }] });
  const asked = seeded(faulty);
  const current = [asItStandsNow(asked, [mix()])].flatMap((question) => question ?? []);
  const scoreFor = (response: string[]) =>
    markPaper({ asked: [asked], current, answers: [{ questionId: asked.id, response }], passMark: 70 }).score;
  expect([rightResponse(asked), rightResponse(seeded(mix())), ['1']].map(scoreFor)).toEqual([100, 100, 0]);
  expect(questionNamed(asked.id, [mix()])).toBeNull();
  expect(asItStandsNow(asked, [])).toBeNull();
});

it('passes over a template with a diagram that is newer than the app', () =>
  expect(questionFrom(mix({ diagram: { kind: 'hologram', title: 'New' } }), PRACTICE)).toBeNull());
