import { modelMarker } from '@stepwell/backend/assessments/modelMarker';
import { afterAll, expect, it } from 'vitest';
import { startModelServer } from '../../test/support/modelServer';
import { weightedKappa } from '../eval/marking/agreement';
import { evaluateMarker, parseMarkedAnswers } from '../eval/marking/evaluate';
import { checkMarker, loadOwnAnswers } from '../eval/marking/ownSet';

const server = await startModelServer();
afterAll(server.close);

const pairs = (given: number[], predicted: number[]) =>
  given.map((mark, place) => ({ given: mark, predicted: predicted[place] ?? 0 }));

it('works out quadratic weighted kappa', () => {
  expect(weightedKappa(pairs([0, 0.5, 1], [0, 0.5, 1]))).toBe(1);
  expect(weightedKappa(pairs([0, 1], [1, 0]))).toBe(-1);
  // With two grades it is Cohen's kappa: (0.75 - 0.5) / (1 - 0.5).
  expect(weightedKappa(pairs([0, 0, 1, 1], [0, 1, 1, 1]))).toBe(0.5);
  expect(weightedKappa(pairs([1, 1], [1, 1]))).toBeNull();
});

it('reports agreement, the share sent to review and the baseline', async () => {
  const answers = Object.entries({ full: 1, half: 0.5, none: 0, unsure: 1, broken: 1 }).map(
    ([answer, score]) => ({
      question: 'Why?',
      reference: 'Because.',
      answer,
      score,
    }),
  );
  const marks: Record<string, number> = { full: 4, half: 2, none: 0, unsure: 0 };
  server.respondWith(({ text }) => {
    const answer = /name="answer">"(\w+)"/.exec(text)?.[1] ?? '';
    const criteria = [{ id: 'answer', quotes: [answer], marks: marks[answer] }];
    return answer === 'broken'
      ? { status: 500 }
      : { json: { criteria, confidence: answer === 'unsure' ? 0.3 : 0.9 } };
  });

  expect(await evaluateMarker(modelMarker(server.model), answers)).toEqual([
    'Marker: test-model',
    'Answers: 5, of which 1 could not be marked',
    'Sent to review: 25.0%',
    'Every mark: kappa 0.385, same pass or fail 75.0%, mean gap 25.0 points, 4 answers',
    'Marks not sent to review: kappa 1.000, same pass or fail 100.0%, mean gap 0.0 points, 3 answers',
    'Always full marks: kappa 0.000, same pass or fail 50.0%, mean gap 37.5 points, 4 answers',
  ]);
});

it('names the line that it cannot read', () => {
  const good = JSON.stringify({ question: 'q', reference: 'r', answer: 'a', score: 1 });
  expect(() => parseMarkedAnswers(`${good}\n\n{"score":7}`)).toThrow('Line 3');
});

it('uses its own answers to catch a marker that passes everything', async () => {
  const giving = (share) => ({
    authorship: { id: 'fixed', notice: null },
    judge: async ({ rubric, answer }) => ({
      criteria: rubric.map(({ id, marks }) => ({ id, marks: marks * share, quotes: [answer] })),
      confidence: 1,
    }),
  });
  const answers = loadOwnAnswers();
  expect(await checkMarker(giving(1), answers)).toMatchObject({
    sound: false,
    lines: expect.arrayContaining([
      'Good paraphrases passed: 5 of 5, with 0 sent to review',
      'Wrongly passed: food-safety-birthday-table, unsafe',
    ]),
  });
  expect((await checkMarker(giving(0), answers)).lines).toEqual(
    expect.arrayContaining([
      'Pasted tasks failed: 5 of 5, with 0 sent to review',
      'Unsafe choices named and failed: 0 of 5, with 0 sent to review',
    ]),
  );
}, 60_000);
