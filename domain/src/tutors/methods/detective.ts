import { numbered } from '../../core/wording';
import { blocksOf, type BlockOf } from '../../courses/lesson';
import { paragraphs, quoted, saying, type Move } from '../move';
import { onlyAnswer, using, type Method } from './definition';
import { askSum, openQuestion, pickOne, slipsIn, withSolution, workedOut } from './exercises';
import { factsOf, mixed, type Material } from './material';
import { slipsOf, wrongIdeasOf, type WrongIdea } from './wrongIdeas';

/** One false note among true ones. */
function caseOfNotes({ lesson }: Material, { claim, truth }: WrongIdea): Move[] {
  const sound = mixed(
    factsOf(lesson)
      .filter((fact) => fact !== truth)
      .slice(0, 3),
    claim,
  ).slice(0, 2);
  const solution = paragraphs(`The mistake is ${quoted(claim)}`, `Here is the fix. ${truth}`);
  const fixIt = {
    ...openQuestion('You found it. Now fix it. What should that note say?', truth),
    solution: `${truth} Case closed.`,
  };
  if (sound.length === 0) return [];
  return [
    pickOne({
      ask: 'Here is a case. Someone wrote these notes. One of them is a mistake. Can you find it?',
      noun: 'Note',
      right: claim,
      wrong: sound,
      onRight: withSolution(fixIt, 'Show me the fix'),
      onWrong: 'That note agrees with the lesson.',
      solution,
    }),
  ];
}

/** A sum with one of its usual wrong answers. */
const casesOfSums = ({ sums }: Material) =>
  sums()
    .flatMap(slipsIn)
    .map(({ sum, given, feedback }) => {
      const says = paragraphs(
        'Here is a case.',
        sum.prompt,
        `Someone answered **${given}**. That is a mistake. Find what they did, and tell me the right number.`,
      );
      const asked = askSum(says, sum, {
        right: `Case closed. Here is what to tell them. ${feedback}`,
        wrong: 'The case is still open. Here is a clue.',
      });
      return withSolution(
        { ...asked, solution: paragraphs(`Look at ${given}. ${feedback}`, workedOut(sum)) },
        'Show me the mistake',
      );
    });

/** A marker's comment is the clue to which of the usual slips was made. */
function casesOfSlips(material: Material): Move[] {
  const slips = slipsOf(material).slice(0, 3);
  return (slips.length > 1 ? slips : []).map(({ name, repair }) =>
    pickOne({
      ask: `Here is a case. Someone made one mistake. Your clue is the marker’s comment: ${quoted(repair)} Which mistake was it?`,
      noun: 'Mistake',
      right: name,
      wrong: slips.flatMap((other) => (other.name === name ? [] : other.name)),
      onRight: saying('You found it. Case closed. Look for the same mistake in your own work.'),
      onWrong: 'The clue was written about a different one.',
      solution: `The mistake is ${quoted(name)}.`,
    }),
  );
}

/** The example, with its last step moved to the start. */
function caseOfOrder({ heading, steps }: BlockOf<'example'>): Move {
  const solution = paragraphs('The first line belongs at the end. Here is the fix.', numbered(steps));
  const says = paragraphs(
    `Here is a case. Someone copied out **${heading}**, and made one mistake. Can you find it?`,
    numbered([...steps.slice(-1), ...steps.slice(0, -1)]),
  );
  return withSolution({ ...openQuestion(says, solution), solution }, 'Show me the mistake');
}

const cases = (material: Material) => [
  ...casesOfSums(material),
  ...wrongIdeasOf(material).flatMap((idea) => caseOfNotes(material, idea)),
  ...casesOfSlips(material),
  ...blocksOf(material.lesson, 'example').map(caseOfOrder),
];

export const detective: Method = {
  leadsWith: ['example', 'diagram'],
  opening: ({ title }) =>
    `Our case is **${title}**. I will show you some mistakes. You find each one, and fix it.`,
  under: {
    explanation: (material) => cases(material)[0],
    example: ({ mixUps }) =>
      saying(
        using(
          mixUps.at(-1),
          ({ name }) =>
            `A clue for later. A common mistake here is ${quoted(name)}. Can you see how this example avoids it?`,
        ) ?? 'Study each step. At which one could someone make a mistake?',
      ),
    task: () => saying('Inspect your work as if someone else did it. Can you find a mistake?'),
    recap: (material) => cases(material)[1],
  },
  button: 'Give me a case',
  exercises: cases,
  afterMiss: (miss) =>
    using(
      onlyAnswer(miss),
      (answer) => `Suppose that someone else answered “${answer}”. They missed one detail. Can you find it?`,
    ),
  nudge: 'Check each part of your answer against the question. Is there a part that does not fit?',
  praise: 'Solved. You noticed the detail that matters.',
  handOver: 'What mistake could someone make with that?',
};
