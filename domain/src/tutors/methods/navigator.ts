import { countOf, listOf } from '../../core/wording';
import { blocksOf, type Block } from '../../courses/lesson';
import { after, saying, withButtons, type Move } from '../move';
import { firstOf, using, type Method, type Next } from './definition';
import type { Material } from './material';

const STOPS: Record<Block['type'], string> = {
  explanation: 'the main idea',
  diagram: 'a picture',
  example: 'an example',
  task: 'a task',
  question: 'some practice',
  recap: 'a recap',
};

const signpost = (_: Material, { type }: Block, next: Next) =>
  saying(
    `You have had ${STOPS[type]}. ${next ? `The next step is ${STOPS[next]}.` : 'That is the last step of this lesson.'}`,
  );

/** The explanation, one plain sentence at a time. */
function stepThrough(steps: string[], place = 0): Move {
  const here = saying(`**Step ${place + 1} of ${steps.length}.** ${steps[place]}`);
  if (place === steps.length - 1) return saying(here.says, 'That is the end of the route.');
  return withButtons(here, { [`Go to step ${place + 2}`]: () => stepThrough(steps, place + 1) });
}

export const navigator: Method = {
  leadsWith: [],
  opening: ({ title, blocks }) => {
    const route = listOf([...new Set(blocks.map(({ type }) => STOPS[type]))]);
    return `Our route through **${title}** has ${route}. We will take one step at a time.`;
  },
  under: { explanation: signpost, diagram: signpost, example: signpost, task: signpost, recap: signpost },
  button: 'Take me through it',
  exercises: ({ lesson }) =>
    blocksOf(lesson, 'explanation').map(({ heading, plain }) =>
      after(`The route through **${heading}** has ${countOf(plain.length, 'step')}.`, stepThrough(plain)),
    ),
  afterMiss: (miss) =>
    using(
      firstOf(miss, 'explanation'),
      ({ heading }) =>
        `Let us go back one step, to **${heading}**. Which point from there fits this question?`,
    ),
  nudge: 'Let us go back one step. Read the question again, and decide what to do first.',
  praise: 'That step is done. You are ready for the next one.',
  handOver: 'When that is clear, go on to the next step.',
};
