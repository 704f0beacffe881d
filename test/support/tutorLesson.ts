import { lessonSchema } from '@stepwell/domain/courses/lesson';
import { questionSchema } from '@stepwell/domain/questions/question';

export const LESSON = lessonSchema.parse({
  id: 'chilling',
  conceptId: 'cold',
  title: 'Keeping food cold',
  blocks: [
    {
      type: 'explanation',
      heading: 'Why cold matters',
      text: 'Bacteria multiply fast in the **danger zone**. Chilled food must stay at **8°C** or colder.',
      plain: ['Bacteria multiply fast in the danger zone.', 'The legal limit for chilled food is 8°C.'],
      anotherWay: 'Cold food gives bacteria less energy.',
    },
    {
      type: 'diagram',
      diagram: {
        kind: 'steps',
        title: 'A delivery',
        steps: [{ label: 'Check' }, { label: 'Record' }, { label: 'Store' }],
      },
      caption: 'Put a delivery away at once.',
    },
    {
      type: 'example',
      heading: 'The warm fridge',
      situation: 'Asha finds the fridge door open.',
      steps: ['She probes the food.', 'She tells her manager.'],
      result: 'The warm food is thrown away.',
    },
    { type: 'task', heading: 'Look', instruction: 'Read your fridge’s display.', lookFor: ['A number'] },
    { type: 'question' },
    { type: 'recap', points: ['Cold slows bacteria.'] },
  ],
});

const question = (id: string, prompt: string, fields: object) =>
  questionSchema.parse({
    id,
    type: id,
    conceptId: 'cold',
    difficulty: 1,
    prompt,
    explanation: 'The lesson gives the reason.',
    hints: ['A nudge.', 'The method.', 'Nearly there.'],
    ...fields,
  });

const options = (right: string[], wrong: string[]) => [
  ...wrong.map((text) => ({ text, feedback: 'That is not safe.' })),
  ...right.map((text) => ({ text, right: true })),
];

export const numberQuestion = (answer: number, prompt = 'What is the legal limit?', unit = '') =>
  question('number', prompt, { answer, unit });

export const CHOOSE_ONE = question('chooseOne', 'Where does raw chicken go in a fridge?', {
  options: options(['On the bottom shelf'], ['On the top shelf', 'Beside the salad']),
});
export const CHOOSE_SEVERAL = question('chooseSeveral', 'What do bacteria need?', {
  options: options(['Warmth', 'Moisture'], ['Light', 'Salt']),
});
export const ORDER = question('order', 'Put the steps in order.', {
  items: ['Wet your hands', 'Add soap', 'Rinse well', 'Dry with a towel'],
});
export const MATCH = question('match', 'Match each board to its food.', {
  pairs: [
    { left: 'Red', right: 'Raw meat' },
    { left: 'Blue', right: 'Raw fish' },
    { left: 'Green', right: 'Salad' },
  ],
});
