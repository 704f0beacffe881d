import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { drawQuiz, quizLength } from '../../src/assessments/draw';
import { markPaper } from '../../src/assessments/markQuiz';
import { handedIn, questionsOf, quizDraftSchema, startQuiz } from '../../src/assessments/quizDraft';
import { marksToPass, percentOf } from '../../src/assessments/score';
import { sealQuestion } from '../../src/assessments/sealQuestion';
import { whatIsMissing } from '../../src/questions/complete';
import { questionSchema, type Question } from '../../src/questions/question';

const common = {
  conceptId: 'c0',
  difficulty: 1,
  prompt: 'Which?',
  explanation: 'Because.',
  hints: ['a', 'b', 'c'],
};
const options = ['one', 'key', 'three', 'four'].map((text) => ({
  text,
  right: text === 'key',
  feedback: 'No.',
}));
const choice = (id: string, rest = {}) =>
  questionSchema.parse({ ...common, id, type: 'chooseOne', options, ...rest });
const sum = (answer: number, rest = {}) =>
  questionSchema.parse({ ...common, id: 'sum', type: 'number', answer, ...rest });
const many = (count: number) => Array.from({ length: count }, (_, place) => choice(`q${place}`));

const bankOf = (concepts: number, each = 9) =>
  Array.from({ length: concepts * each }, (_, place) =>
    choice(`q${place}`, { conceptId: `c${Math.floor(place / each)}`, difficulty: (place % 3) + 1 }),
  );
const answering = (asked: Question[], right: number) =>
  asked.map(({ id }, place) => ({ questionId: id, response: [place < right ? 'key' : 'one'] }));
const idsOf = (questions: Question[]) => questions.map(({ id }) => id);

describe('the draw', () => {
  it('gives every learner and attempt each concept at each difficulty', () => {
    const bank = bankOf(4);
    fc.assert(
      fc.property(fc.string(), fc.integer({ min: 1, max: 500 }), (uid, number) => {
        const drawn = drawQuiz(bank, uid, number);
        expect(new Set(drawn.map(({ conceptId, difficulty }) => conceptId + difficulty)).size).toBe(12);
        expect(drawn).toHaveLength(quizLength(4));
      }),
    );
  });

  it('repeats no question until the bank is used up', () => {
    const seen = [1, 2, 3].flatMap((number) => idsOf(drawQuiz(bankOf(4), 'sam', number)));
    expect(new Set(seen).size).toBe(36);
  });

  it('is the same each time for one learner, and differs between learners', () => {
    expect(drawQuiz(bankOf(4), 'sam', 1)).toEqual(drawQuiz(bankOf(4), 'sam', 1));
    expect(idsOf(drawQuiz(bankOf(4), 'sam', 1)).sort()).not.toEqual(
      idsOf(drawQuiz(bankOf(4), 'alex', 1)).sort(),
    );
  });

  it('keeps its length when a difficulty is missing, and asks more of a small module', () => {
    const noHardOnes = bankOf(3).filter(({ difficulty }) => difficulty < 3);
    expect(new Set(drawQuiz(noHardOnes, 'sam', 2)).size).toBe(9);
    expect(new Set(drawQuiz(bankOf(1), 'sam', 2)).size).toBe(6);
  });
});

describe('marking', () => {
  it.each([
    ['Acceptance 9', 13, 20, 70, 65, 'failed'],
    ['Just under the pass mark', 16, 23, 70, 69, 'failed'],
    ['Exactly the pass mark', 29, 50, 58, 58, 'passed'],
  ])('%s: %i of %i against %i is %i and %s', (_, right, count, passMark, score, status) => {
    const asked = many(count);
    expect(markPaper({ asked, answers: answering(asked, right), passMark })).toMatchObject({ score, status });
  });

  it('passes exactly when the true share reaches the pass mark', () => {
    const upTo = (max: number) => fc.integer({ min: 1, max });
    fc.assert(
      fc.property(upTo(60), upTo(60), upTo(100), (marks, outOf, passMark) => {
        const reaches = marks * 100 >= passMark * outOf;
        expect(percentOf(marks, outOf) >= passMark).toBe(reaches);
        expect(marks >= marksToPass(outOf, passMark)).toBe(reaches);
      }),
    );
  });

  it.each([
    ['1,000', 1000],
    ['.5', 0.5],
    ['1/2', 0.5],
    ['£4.50', 4.5],
    ['−3', -3],
  ])('%s is right for %d', (typed, answer) => {
    const answers = [{ questionId: 'sum', response: [typed] }];
    expect(markPaper({ asked: [sum(answer)], answers, passMark: 70 }).score).toBe(100);
  });

  it('asks for a number in place of 3x', () => {
    expect(whatIsMissing(sum(3), ['3x'])).toMatch(/Type a number/);
  });

  it('leaves out a miss on a withdrawn question, and accepts either key of a corrected one', () => {
    const asked = many(8);
    const corrected = choice('q6', {
      options: options.map((option) => ({ ...option, right: option.text === 'one' })),
    });
    const current = [...asked.slice(0, 5), { ...corrected, id: 'q5' }, corrected];
    expect(markPaper({ asked, current, answers: answering(asked, 6), passMark: 70 })).toMatchObject({
      score: 100,
      mark: { questions: { q5: 'right', q6: 'right', q7: 'leftOut' } },
    });
  });

  it('marks as asked when the whole bank has been replaced', () => {
    const asked = many(8);
    expect(markPaper({ asked, current: [], answers: answering(asked, 1), passMark: 70 }).score).toBe(12);
  });
});

describe('a quiz in progress', () => {
  const bank = { v: 1, version: 'one', sealed: false, questions: bankOf(14) } as const;
  const start = { id: 'attempt', uid: 'sam', number: 1, now: 1000 };
  const untimed = { visual: false, timed: false, extraPercent: 0 };

  it('always picking the second option fails, and the order holds on reopening', () => {
    const draft = startQuiz(bank, start, untimed);
    const responses = Object.fromEntries(
      questionsOf(draft).map(({ id, choices }) => [id, choices.slice(1, 2)]),
    );
    const { answers } = handedIn({ ...draft, responses });
    expect(
      markPaper({ asked: drawQuiz(bank.questions, 'sam', 1), answers, passMark: 70 }).score,
    ).toBeLessThan(45);
    expect(questionsOf(quizDraftSchema.parse(JSON.parse(JSON.stringify(draft))))).toEqual(questionsOf(draft));
  });

  it('has a timer only if asked, with any extra time', () => {
    expect(startQuiz(bank, start, untimed).endsAt).toBeNull();
    expect(startQuiz(bank, start, { ...untimed, timed: true, extraPercent: 50 }).endsAt).toBe(
      1000 + 63 * 60_000,
    );
  });

  it('hands in the visual version exactly as the standard one', () => {
    expect(handedIn(startQuiz(bank, start, { ...untimed, visual: true }))).toEqual(
      handedIn(startQuiz(bank, start, untimed)),
    );
  });
});

it('seals a question so that not even a bar’s size gives its answer', () => {
  const bars = [
    {
      label: 'Bill',
      parts: [
        { size: 137, label: '?' },
        { size: 263, label: 'Rest' },
      ],
    },
  ];
  const question = sum(137, {
    sum: '400 - 263',
    explanation: 'It is 137.',
    scaffold: { diagram: { kind: 'barModel', title: 'Bill', bars }, steps: ['Subtract.'] },
  });
  expect(JSON.stringify(sealQuestion(question, 'secret'))).not.toMatch(/137|263/);
});
