import { countOf, numbered } from '../../core/wording';
import { blocksOf, type BlockOf } from '../../courses/lesson';
import { sentencesOf } from '../../voice/speakable';
import { paragraphs, saying, withButtons, type Move } from '../move';
import { firstOf, using, type Method } from './definition';
import { askSum, pickOne, withSolution } from './exercises';
import { factsOf, type Material, type Sum } from './material';

const SHORTEST_RULE = 5;

/** The worked example, put together again one piece at a time. */
function rebuild({ heading, situation, steps, result }: BlockOf<'example'>): Move {
  const pieces = [...steps, result];
  function from(place: number, says: string): Move {
    const [right = '', ...later] = pieces.slice(place);
    if (later.length === 0)
      return saying(says, `The last piece is this. ${right}`, 'You have built the whole thing.');
    return pickOne({
      ask: paragraphs(says, `Which piece goes ${place === 0 ? 'first' : 'next'}?`),
      noun: 'Piece',
      right,
      wrong: later.slice(-2),
      onRight: from(place + 1, 'That piece fits.'),
      onWrong: 'In the example, that piece comes later.',
      solution: paragraphs('The pieces go in this order.', numbered(pieces)),
    });
  }
  return from(0, paragraphs(`Now build **${heading}** yourself, piece by piece.`, situation));
}

/** Each key point is cut in two, and the learner joins the halves. */
function rulesToJoin({ lesson }: Material): Move[] {
  const halves = factsOf(lesson)
    .map((fact) => sentencesOf(fact)[0]?.split(' ') ?? [])
    .filter((words) => words.length >= SHORTEST_RULE && !words.join().includes('*'))
    .map((words) =>
      [words.slice(0, Math.ceil(words.length / 2)), words.slice(Math.ceil(words.length / 2))].map((half) =>
        half.join(' '),
      ),
    )
    .slice(0, 3);
  return halves.flatMap(([start, right = '']) => {
    const wrong = halves.flatMap(([, end]) => (end && end !== right ? end : []));
    const whole = `${start} ${right}`;
    if (wrong.length === 0) return [];
    return pickOne({
      ask: `Build one rule. The first piece is **${start}**. Which piece joins on to it?`,
      noun: 'Piece',
      right,
      wrong,
      onRight: saying('It fits. Here is what you built.', whole),
      onWrong: 'That piece belongs to another rule.',
      solution: whole,
    });
  });
}

const sumToBuild = (sum: Sum) =>
  withButtons(
    askSum(paragraphs('Build this one yourself.', sum.prompt, `Piece 1: ${sum.hints[0]}`), sum, BUILT),
    {
      'Add the next piece': () =>
        withSolution(askSum(`Piece 2: ${sum.hints[1]}`, sum, BUILT), 'Show it finished'),
    },
  );
const BUILT = { right: 'It works. You built it from these pieces.', wrong: 'One piece does not fit yet.' };

export const builder: Method = {
  leadsWith: ['task', 'explanation'],
  opening: ({ title }) => `You will learn **${title}** by doing it. A rough first try is all you need.`,
  under: {
    explanation: (material) => rulesToJoin(material)[0],
    example: (_, { steps }) =>
      saying(
        `That was made from ${countOf(steps.length, 'piece')}. Cover it, and write the first piece yourself. Then add the next.`,
      ),
    task: () => saying('Make a rough one first. Then mend one piece of it.'),
    recap: (material) => using(firstOf(material, 'example'), rebuild),
  },
  button: 'Give me something to build',
  exercises: (material) => [
    ...material.sums().map(sumToBuild),
    ...blocksOf(material.lesson, 'example').map(rebuild),
    ...rulesToJoin(material),
  ],
  afterMiss: ({ question }) =>
    using(question.scaffold?.steps[0], (step) => `Let us make it smaller. Do only this piece. ${step}`),
  nudge: 'Let us make it smaller. Write down one part that you are sure of. Then add the next part.',
  praise: 'That piece works. Now we can add to it.',
  handOver: 'Now use it. Write one small example of your own.',
};
