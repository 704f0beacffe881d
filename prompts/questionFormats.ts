/** One example of each further type is far shorter than its schema. Tests hold these to the real checks. */
export const TYPE_EXAMPLES = [
  { type: 'fraction', answer: '7/20', form: 'simplest' },
  { type: 'ratio', answer: '2:3', form: 'simplest' },
  { type: 'time', answer: '14:35' },
  { type: 'expression', answer: '4x(x + 2)', form: 'factorised' },
  { type: 'numberLine', to: 3, step: 0.25, answer: 1.75 },
  { type: 'scale', look: 'jug', to: 500, step: 25, unit: 'ml', answer: 350 },
  { type: 'protractor', answer: 65 },
  { type: 'clock', answer: '14:35' },
  { type: 'shade', parts: 8, answer: '3/4' },
  { type: 'plot', x: [-4, 4], answer: '(1, 2) (3, 4)' },
  { type: 'barChart', bars: ['Mon', 'Tue'], answer: [12, 6], step: 2 },
  { type: 'sort', groups: { Fridge: ['Milk', 'Ham'], Shelf: ['Flour', 'Rice'] } },
  { type: 'gaps', text: 'It [is|are] late.' },
  { type: 'tap', text: 'You will [recieve] a rota.' },
  { type: 'correct', text: 'We [was>were] late.' },
  {
    type: 'parts',
    parts: [
      { prompt: 'Find the area.', answer: 12, unit: 'm²' },
      { prompt: 'Find the cost.', answer: 180, unit: '£', carry: 'a * 15' },
    ],
  },
] as const;

export const TEMPLATE_EXAMPLE = {
  type: 'number',
  rows: 'things | each\nboxes of gloves | £4..8 by 0.5\ntubes of sealant | £3..7',
  let: 'n = 2..6; m = 3..12; cost = £n * each',
  if: 'm > n',
  prompt: '$name pays $cost for $n $things. What would $he pay for $m?',
  unit: '£',
  working: [{ 'Find the cost of one': 'each = cost / n' }, { 'Multiply by the new number': 'each * m' }],
  mistakes: [{ 'cost * m': '$cost is the cost of $n, not of one.' }],
};

export const furtherTypes = (examples: readonly object[]) =>
  `These types take the same prompt, explanation, hints and scaffold, with fields as in these examples. In gaps, the first choice is right.
${examples.map((example) => JSON.stringify(example)).join('\n')}`;

export const TEMPLATES = `Where the answer is calculated, write a template in place of the question, so that it can be asked with fresh numbers. One row is picked, then "let" is worked until "if" holds. Choose the answer first and build the other numbers from it, so that all are tidy and believable. The "working" has 2 to 5 steps and ends at the answer. It replaces the hints, explanation and scaffold.
${JSON.stringify(TEMPLATE_EXAMPLE)}`;
