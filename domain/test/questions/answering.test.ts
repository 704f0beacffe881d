import { describeDiagram, diagramSchema } from '@stepwell/domain/diagrams/diagram';
import { afterKey, resultOf } from '@stepwell/domain/questions/calculator';
import { isComplete, whatIsMissing } from '@stepwell/domain/questions/complete';
import { feedbackFor } from '@stepwell/domain/questions/feedback';
import { parseNumber } from '@stepwell/domain/questions/number';
import { quantityOf } from '@stepwell/domain/questions/quantity';
import { isRight, rightResponse } from '@stepwell/domain/questions/score';
import { showQuestion } from '@stepwell/domain/questions/shown';
import { spokenQuestion } from '@stepwell/domain/questions/spoken';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { ask } from '../../../test/support/questionExamples';

const wrong = (text: string) => ({ text, feedback: `Secret: not ${text}.` });
const right = (text: string) => ({ text, right: true });

const ONE = ask({ type: 'chooseOne', options: [wrong('8'), right('12'), wrong('15'), wrong('20')] });
const SEVERAL = ask({ type: 'chooseSeveral', options: [right('Milk'), right('Egg'), wrong('Rice')] });
const PRICE = ask({
  type: 'number',
  answer: 4.5,
  unit: '£',
  mistakes: [{ value: 45, feedback: 'Secret: move the point.' }],
});
const ORDER = ask({ type: 'order', items: ['Wet', 'Soap', 'Dry'] });
const MATCH = ask({
  type: 'match',
  pairs: ['a', 'b', 'c'].map((left) => ({ left, right: left.toUpperCase() })),
});
const ALL = [ONE, SEVERAL, PRICE, ORDER, MATCH];

describe('typed numbers', () => {
  it.each([
    ['1,000', 1000],
    ['338 022', 338022],
    ['−£1 250 000.5', -1250000.5],
    ['1 250/500', 1.5],
    ['.5', 0.5],
    ['1/2', 0.5],
    ['£4.50', 4.5],
    ['−3', -3],
    ['1 1/2', 1.5],
    ['¾', 0.75],
  ])('%s is right for %d', (typed, answer) => {
    expect(isRight(ask({ type: 'number', answer }), [typed])).toBe(true);
  });

  it.each(['3x', '', '-', '3/', '1/0'])('"%s" asks for a number and is not marked', (typed) => {
    expect(whatIsMissing(ask({ type: 'number', answer: 3 }), [typed])).toMatch(/^Type a number/);
  });

  it('reads back any amount as the app writes it', () => {
    const pence = fc.integer({ min: -1e9, max: 1e9 });
    fc.assert(
      fc.property(pence, fc.constantFrom('', '£', '°C', 'cm²', '%'), (amount, unit) => {
        expect(parseNumber(quantityOf(amount / 100, unit), unit)).toBe(amount / 100);
      }),
    );
  });
});

it.each([
  ['8×7', '56'],
  ['5(14−32)÷9', '−10'],
  ['500×3=+1', '1,501'],
  ['2+2=7', '7'],
  ['19<+.5', '1.5'],
  ['1÷0=', ''],
  ['1÷3=×3', '1'],
  ['2π3²', '56.548668'],
  ['2−5=²', '9'],
  ['2000×1.03^4', '2,251.01762'],
  ['2^100', '1.26765×10^30'],
  [[...'3.2', '×10^', ...'−8'], '3.2×10^−8'],
  [['4', '×10^', ...'−8=²'], '1.6×10^−15'],
  [['√(', ...'5²+12²'], '13'],
  [['∛(', ...'−27'], '−3'],
  [['√(', ...'−4'], ''],
  [['8', 'sin(', ...'30'], '4'],
  [['tan⁻¹(', ...'3÷4'], '36.869898'],
  [['tan(', ...'90'], ''],
  [['cos⁻¹(', '<', '7'], '7'],
])('the calculator turns the keys %s into "%s"', (keys, result) => {
  expect(resultOf([...keys].reduce(afterKey, ''))).toBe(result);
});

describe('a shown question', () => {
  it.each([
    [{ explanation: '12 × sin 37° = 7.2 cm.' }, true],
    [{ explanation: '2,500 × 1.05^5 = £3,190.70.' }, true],
    [{ explanation: '√81 = 9.' }, undefined],
    [{ explanation: 'sin 30° = 0.5.', noCalculator: true }, undefined],
    [{ prompt: 'Use a calculator to find the interest.' }, true],
  ])('with %o needs a calculator: %s', (fields, needs) => {
    expect(showQuestion({ ...ALL[0], ...fields }, 'seed').needsCalculator).toBe(needs);
  });

  it('holds no key, hint or feedback', () => {
    expect(JSON.stringify(ALL.map((question) => showQuestion(question, 'seed')))).not.toMatch(
      /Secret|right|4\.5/,
    );
  });

  it('keeps its order for one seed, and puts the key in every place over many', () => {
    expect(showQuestion(ONE, 'seed')).toEqual(showQuestion(ONE, 'seed'));
    const places = Array.from({ length: 40 }, (_, seed) =>
      showQuestion(ONE, `${seed}`).choices.indexOf('12'),
    );
    expect(new Set(places).size).toBe(4);
  });

  it('never starts out solved', () => {
    fc.assert(
      fc.property(fc.string(), fc.constantFrom(ORDER, MATCH), (seed, question) => {
        expect(isRight(question, showQuestion(question, seed).choices)).toBe(false);
      }),
    );
  });

  it('is spoken with its options lettered in the order shown', () => {
    const shown = showQuestion(ONE, 'seed');
    expect(spokenQuestion(shown)).toContain(`Which?\nChoose one.\nOption A:\n${shown.choices[0]}\nOption B:`);
  });

  it('says to choose several only once', () => {
    const spoken = (prompt: string) => spokenQuestion({ ...showQuestion(SEVERAL, 'seed'), prompt });
    expect(spoken('Which?')).toContain('Which?\nChoose all that are right.\nOption A');
    expect(spoken('Which? Choose all that apply.')).toContain('Choose all that apply.\nOption A');
  });

  it.each(ALL)('of type $type is complete only when every part is given', (question) => {
    const key = rightResponse(question);
    expect(isComplete(question, key)).toBe(true);
    expect(isComplete(showQuestion(question, 'seed'), [...key.slice(1), ''])).toBe(false);
  });
});

describe('feedback', () => {
  it('explains the mistake that this learner made', () => {
    expect(feedbackFor(ONE, ['15'])).toMatchObject({
      right: false,
      notes: ['Secret: not 15.'],
      answer: '12',
    });
    expect(feedbackFor(PRICE, ['£45'])).toMatchObject({
      notes: ['Secret: move the point.'],
      answer: '£4.50',
    });
  });

  it('gives credit for the part that was right', () => {
    expect(feedbackFor(SEVERAL, ['Egg', 'Rice']).notes).toEqual([
      'You found 1 of the 2 right answers.',
      'Secret: not Rice.',
    ]);
    expect(feedbackFor(ORDER, ['Wet', 'Dry', 'Soap']).notes).toEqual(['You had 1 of 3 in the right place.']);
  });
});

describe('a diagram in words', () => {
  const described = (fields: object) => describeDiagram(diagramSchema.parse({ title: 'Title', ...fields }));

  it('names the parts of a bar without giving their sizes', () => {
    const parts = [
      { size: 50, label: '£50' },
      { size: 7, label: '?' },
    ];
    expect(described({ kind: 'barModel', bars: [{ label: 'New', parts }] })).toBe(
      'Title.\nNew: a bar with 2 parts, marked £50 and unknown.',
    );
  });

  it('says only which ticks a jump lands between', () => {
    const jumps = [{ from: -240, to: 160, label: 'Paid' }];
    expect(described({ kind: 'numberLine', from: -300, to: 200, step: 100, jumps })).toContain(
      'Paid: a jump from −240 to between 100 and 200.',
    );
  });

  it('gives the lengths of a shape', () => {
    expect(described({ kind: 'shape', shape: 'cylinder', unit: 'cm', width: 20, height: 30 })).toContain(
      'A cylinder, 20 cm across and 30 cm high.',
    );
  });
});

it('puts no second mark after a sentence in the answer to a match', () => {
  const pairs = [
    { left: 'Unplug the kettle.', right: 'Instruct' },
    { left: 'Try our menu!', right: 'Persuade' },
    { left: 'A timetable', right: 'Inform' },
  ];
  expect(feedbackFor(ask({ type: 'match', pairs }), []).answer).toBe(
    '- Unplug the kettle. **Instruct**\n- Try our menu! **Persuade**\n- A timetable: **Inform**',
  );
});
