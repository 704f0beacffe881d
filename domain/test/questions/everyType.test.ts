import { quizBankSchema } from '@stepwell/domain/assessments/callables';
import { markPaper } from '@stepwell/domain/assessments/markQuiz';
import { sealQuestion } from '@stepwell/domain/assessments/sealQuestion';
import { questionFaults } from '@stepwell/domain/courses/faults';
import { coursePartSchema, readablePartSchema } from '@stepwell/domain/courses/part';
import { isComplete, whatIsMissing } from '@stepwell/domain/questions/complete';
import { answerOf } from '@stepwell/domain/questions/feedback';
import { QUESTION_TYPES } from '@stepwell/domain/questions/kinds';
import { misconceptionsNamedBy, withRepairs } from '@stepwell/domain/questions/misconception';
import { questionSchema, responseSchema } from '@stepwell/domain/questions/question';
import { isRight, luckOf, markOf, rightResponse, wrongResponse } from '@stepwell/domain/questions/score';
import { showQuestion } from '@stepwell/domain/questions/shown';
import { spokenQuestion } from '@stepwell/domain/questions/spoken';
import { givesAnswerAway } from '@stepwell/domain/tutors/answerGuard';
import { NOTHING_HEARD, readBack, responseIn } from '@stepwell/domain/voice/hearing';
import { understand } from '@stepwell/domain/voice/understand';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { ask, EXAMPLES } from '../../../test/support/questionExamples';

const example = (type) => EXAMPLES.find((question) => question.type === type);
const faultsOf = (question) => questionFaults(question).filter((fault) => !fault.includes('scaffold'));

const ALOUD = {
  chooseOne: ['the bottom shelf'],
  chooseSeveral: ['warmth and moisture'],
  order: ['wet', 'add soap', 'rinse'],
  match: ['raw meat', 'raw fish'],
  sort: ({ lefts }) => lefts.map((item) => (/Flour|pasta/.test(item) ? 'dry store' : 'the fridge')),
  hazards: (shown) =>
    [...spokenQuestion(shown).matchAll(/Option (\w):\n(.*)/g)].flatMap(([, letter, words]) =>
      answerOf(example('hazards')).includes(words) ? letter : [],
    ),
  number: ['four pounds fifty'],
  fraction: ['seven over twenty'],
  ratio: ['two to three'],
  time: ['twenty five to three in the afternoon'],
  expression: ['four x open bracket x plus two close bracket'],
  numberLine: ['one and three quarters', 'three marks after one'],
  scale: ['two marks above 300'],
  protractor: ['sixty five degrees'],
  clock: ['two', 'seven'],
  shade: ['six parts'],
  plot: ['one down', 'two right and three up'],
  barChart: ['twelve', 'six pies', '16'],
  gaps: (shown) => [`option ${shown.gaps[0].choices.indexOf('their') + 1}`, 'has'],
  tap: ['the word after will'],
  correct: ['change was to w e r e', 'capital for Monday'],
  parts: ['twelve', '180 pounds'],
};

it('the manual has an example of every type', () => {
  expect(EXAMPLES.map(({ type }) => type).sort()).toEqual(QUESTION_TYPES.toSorted());
});

describe.each(EXAMPLES)('$type', (question) => {
  const shown = showQuestion(question, 'seed');
  const [right, wrong] = [rightResponse(question), wrongResponse(question)];

  it('is sound, and reads back as it was stored, with no list directly inside a list', () => {
    expect(faultsOf(question)).toEqual([]);
    expect(questionSchema.parse(JSON.parse(JSON.stringify(question)))).toStrictEqual(question);
    expect(JSON.stringify(question)).not.toContain('[[');
    expect(luckOf(question)).toBeLessThanOrEqual(0.5);
  });

  it('tells right, wrong and unfinished apart', () => {
    expect([right, wrong, []].map((response) => isRight(question, responseSchema.parse(response)))).toEqual([
      true,
      false,
      false,
    ]);
    expect([right, wrong, []].map((response) => isComplete(shown, response))).toEqual([true, true, false]);
    expect(markOf(question, []).marks).toBe(0);
  });

  it('marks any response within its total', () => {
    const entry = fc.oneof(
      fc.string(),
      fc.constantFrom(...right, ...wrong),
      fc.stringMatching(/^[-\dx:/^(). ]{0,9}$/),
    );
    fc.assert(
      fc.property(fc.array(entry, { maxLength: 5 }), (response) => {
        const { marks, outOf, right: isAll } = markOf(question, response);
        expect([marks >= 0 && marks <= outOf, marks === outOf]).toEqual([true, isAll]);
        expect(whatIsMissing(shown, response)).not.toBe('');
      }),
      { seed: 1 },
    );
  });

  it('is sealed with no key', () => {
    const bank = { v: 1, version: 'v', sealed: true, questions: [sealQuestion(question, 'secret')] };
    expect(quizBankSchema.parse(bank)).toEqual(bank);
    expect(JSON.stringify(bank)).not.toMatch(
      /Secret|"(answer|right|mistakes|groups|hazards|carry)":|\[\w+[|>\]]/,
    );
  });

  it('can be answered aloud', () => {
    const script = ALOUD[question.type];
    const said = (Array.isArray(script) ? script : script(shown)).reduce(
      ({ kind, hearing }, phrase) => {
        expect(kind).toBe('partial');
        expect(responseSchema.safeParse(responseIn(hearing)).success).toBe(true);
        expect(spokenQuestion(shown) + readBack(shown, hearing)).not.toMatch(/undefined|NaN/);
        return understand(phrase, shown, hearing);
      },
      { kind: 'partial', hearing: NOTHING_HEARD },
    );
    if (right.length > 1) expect(said.kind).toBe('partial');
    const meaning = said.kind === 'partial' ? understand('done', shown, said.hearing) : said;
    expect(understand('show the answer', shown).kind).toBe('message');
    expect(isRight(question, meaning.response)).toBe(true);
    expect(understand('why does this matter at work', shown).kind).toBe('message');
  });

  it('stops a tutor from stating its answer', () => {
    expect(givesAnswerAway(`Try this.\n${answerOf(question)}`, question)).toBe(true);
    expect(givesAnswerAway('Read it again slowly. What do you notice?', question)).toBe(false);
  });
});

it.each([
  [{ type: 'numberLine', to: 10, answer: 2.5 }, /not on a mark/],
  [{ type: 'shade', parts: 10, answer: '1/3' }, /whole number of parts/],
  [{ type: 'plot', x: [-4, 4], answer: 'y = x^2' }, /straight line/],
  [{ type: 'plot', x: [0, 4], answer: '(5, 1)' }, /not on a crossing/],
  [{ type: 'expression', answer: '2x + 4', form: 'factorised' }, /not in the form/],
  [{ type: 'fraction', answer: '1/2', mistakes: [{ '2/4': 'No.' }] }, /counts as right/],
  [{ type: 'time', answer: '25:00' }, /cannot be read/],
  [{ type: 'gaps', text: 'No gap here.' }, /gaps/],
  [
    {
      type: 'parts',
      parts: [
        { prompt: 'A', answer: 2 },
        { prompt: 'B', answer: 5, carry: 'a * 2' },
      ],
    },
    /Part b/,
  ],
])('a faulty question is refused: %j', (fields, fault) => {
  expect(faultsOf(ask(fields)).join()).toMatch(fault);
});

it('the items to sort come in many orders', () => {
  const orders = ['a', 'b', 'c', 'd', 'e', 'f'].map((seed) =>
    showQuestion(example('sort'), seed).lefts.join(),
  );
  expect(new Set(orders).size).toBeGreaterThan(3);
});

describe('a question in parts', () => {
  it.each([
    [['a:12', 'b:180'], 3],
    [['a:14', 'b:210'], 2],
    [['a:12', 'b:170'], 1],
    [['b:180'], 3],
    [['b:210'], 0],
    [['a:14', 'b:200'], 0],
  ])('gives %j %d of 3 marks', (response, marks) => {
    expect(markOf(example('parts'), response)).toMatchObject({ marks, outOf: 3 });
  });

  it('counts by its marks in a quiz', () => {
    const answers = [
      { questionId: 'parts', response: ['a:14', 'b:210'] },
      { questionId: 'ratio', response: ['2:3'] },
    ];
    expect(markPaper({ asked: [example('parts'), example('ratio')], answers, passMark: 70 }).score).toBe(75);
  });
});

it('a wrong answer names its misconception, and shows its repair', () => {
  const listed = [{ id: 'adds-bottoms', name: 'Adding the bottoms', repair: 'Keep the bottom number.' }];
  const question = ask(
    withRepairs({ type: 'fraction', answer: '3/5', mistakes: [{ '3/10': 'adds-bottoms' }] }, listed),
  );
  expect(misconceptionsNamedBy(question)).toEqual(['adds-bottoms']);
  expect(markOf(question, ['3/10'])).toMatchObject({
    misconception: 'adds-bottoms',
    notes: ['Keep the bottom number.'],
  });
  expect(markOf(question, ['1/5'])).not.toHaveProperty('misconception');
});

it('the app skips a question type, diagram or block that it does not know, where a writer is refused', () => {
  const signed = { v: 1, author: { id: 'built-in', notice: null } };
  const known = example('ratio');
  const bank = {
    ...signed,
    kind: 'bank',
    questions: [{ ...known, type: 'hum' }, known, { ...known, diagram: { kind: 'film' } }],
  };
  const recap = { type: 'recap', points: ['Wash.'] };
  const lesson = { id: 'l', conceptId: 'c', title: 'T', blocks: [{ type: 'film' }, recap] };
  expect(readablePartSchema.parse(bank).questions).toEqual([known]);
  expect(readablePartSchema.parse({ ...signed, kind: 'lesson', lesson }).lesson.blocks).toEqual([recap]);
  expect(coursePartSchema.safeParse(bank).success).toBe(false);
  expect(readablePartSchema.safeParse({ ...bank, questions: [{ ...known, prompt: '' }] }).success).toBe(
    false,
  );
});
