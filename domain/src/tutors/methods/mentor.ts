import { bulleted, numbered } from '../../core/wording';
import { blocksOf, type BlockOf } from '../../courses/lesson';
import { paragraphs, quoted, saying, type Move } from '../move';
import { firstOf, using, type Method } from './definition';
import { askSum, openQuestion, withSolution } from './exercises';
import { factsOf, nearestTo, pointsOf, type Material, type Sum } from './material';

const thinkingAloud = ({ lesson }: Material, { steps, result }: BlockOf<'example'>) =>
  saying(
    'Here is what I think as I do this one.',
    bulleted([
      `“What matters most here?” ${nearestTo(steps.join(' '), factsOf(lesson)) ?? pointsOf(lesson)[0]}`,
      `“So where do I start?” ${steps[0]}`,
      `“Does the result make sense?” ${result}`,
    ]),
  );

const sumToTry = (sum: Sum) =>
  askSum(
    paragraphs(
      'Now you try one, with my help.',
      sum.prompt,
      `My first thought is, ${quoted(sum.hints[0])} You take it from there.`,
    ),
    sum,
    {
      right: 'That is how I would do it too.',
      wrong: 'Here is what I would check.',
    },
  );

function caseToFinish({ situation, steps: [first, ...rest], result }: BlockOf<'example'>): Move {
  const solution = paragraphs('Here is how I would go on.', numbered(rest), result);
  const says = paragraphs(
    'Now you take me through that case, with my help.',
    situation,
    `I will do the first step. ${first}`,
    'Your turn. What comes next? Think aloud.',
  );
  return { ...openQuestion(says, solution), solution };
}

const turns = ({ lesson, sums }: Material) =>
  [...sums().map(sumToTry), ...blocksOf(lesson, 'example').map(caseToFinish)].map((turn) =>
    withSolution(turn, 'Show me your way'),
  );

export const mentor: Method = {
  leadsWith: ['explanation', 'example', 'task'],
  opening: ({ title }) =>
    `I will show you how an experienced person thinks about **${title}**. You will have a turn too.`,
  under: {
    explanation: ({ lesson }) =>
      saying(
        `As I read this, I ask myself, “What will I need when I do it for real?” I would keep this. ${quoted(pointsOf(lesson)[0] ?? '')}`,
      ),
    example: thinkingAloud,
    task: () => saying('When I check my own work, I ask, “What have I missed?” Now you ask it.'),
    recap: (material) => turns(material)[0],
  },
  button: 'Do one with me',
  exercises: (material) => [
    ...blocksOf(material.lesson, 'example').map((example) => thinkingAloud(material, example)),
    ...turns(material),
  ],
  afterMiss: (miss) =>
    using(
      firstOf(miss, 'example'),
      ({ heading, steps }) =>
        `I would think of a similar case, such as **${heading}**. It began like this. ${steps[0]}\n\nWhat is the first step in your case?`,
    ),
  nudge: 'Here is what I do. I stop, and ask what matters most in this case. What would you say it is?',
  praise: 'That is how an experienced person would do it.',
  handOver: 'Where would you use that at work?',
};
