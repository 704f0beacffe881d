import { rightResponse, wrongResponse } from '@stepwell/domain/questions/score';
import { playEvery } from '../browser/support/everyQuestion';
import { press } from '../browser/support/fixtures';
import { respond } from '../browser/support/session';
import { ask, EXAMPLES } from '../support/questionExamples';
import type { Tour } from './tour';

const NOTICE =
  'The lift is closed until Friday. [Use the stairs by the main door.] Ask at reception if you need help.';

/** The looks that the manual's examples do not reach. */
const VARIANTS = [
  {
    type: 'scale',
    prompt: 'What does the parcel weigh?',
    to: 1000,
    step: 50,
    unit: 'g',
    answer: 650,
    read: true,
  },
  {
    type: 'scale',
    prompt: 'Show −6°C.',
    look: 'thermometer',
    from: -20,
    to: 20,
    step: 2,
    unit: '°C',
    answer: -6,
  },
  { type: 'scale', prompt: 'Measure out 3.6 cm.', look: 'ruler', to: 5, step: 0.2, unit: 'cm', answer: 3.6 },
  { type: 'protractor', prompt: 'Make an angle of 130°.', answer: 130 },
  { type: 'shade', prompt: 'Show 2/5 of the bar.', answer: '2/5' },
  { type: 'shade', prompt: 'Shade 12% of the grid.', answer: '12%', parts: 100 },
  { type: 'tap', prompt: 'Which sentence tells everyone what to do?', text: NOTICE },
  { type: 'gaps', prompt: 'Give the plural of box.', text: 'We packed six [boxes].' },
].map((fields, place) => ask({ id: `${fields.type}-${place}`, ...fields }));

export const questionsTour: Tour = async ({ page, learner, capture }) => {
  const isMissed = ({ id }) =>
    ['numberLine', 'plot', 'barChart', 'sort', 'gaps', 'hazards', 'parts', 'tap'].includes(id);
  await playEvery(
    page,
    await learner({ profile: { adjustments: { oneThingOnScreen: true } } }),
    [...EXAMPLES.slice(4), ...VARIANTS],
    async (question) => {
      if (['sort', 'gaps'].includes(question.id)) await capture(`${question.id}-new`);
      await respond(page, question, (isMissed(question) ? wrongResponse : rightResponse)(question));
      await capture(question.id);
      await press(page, 'Check');
      if (!isMissed(question)) return;
      await press(page, 'Show the answer');
      await capture(`${question.id}-missed`);
    },
  );
};
