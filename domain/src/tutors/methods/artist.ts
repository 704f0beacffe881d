import { bulleted, countOf, listOf, numbered } from '../../core/wording';
import { blocksOf, type BlockOf } from '../../courses/lesson';
import { quoted, saying, type Move } from '../move';
import { firstOf, using, type Method } from './definition';
import { keyTermsOf, mainIdeaOf, pointsOf, type Material } from './material';

const MOST_BRANCHES = 3;

function spiderDiagram({ lesson }: Material): Move {
  const terms = keyTermsOf(lesson).map(({ word }) => `**${word}**`);
  const branches = (terms.length > 1 ? terms : pointsOf(lesson).map(quoted)).slice(0, MOST_BRANCHES);
  const sketch = numbered([
    `Draw a circle. Write **${mainIdeaOf(lesson)}** in it.`,
    `Draw ${countOf(branches.length, 'arrow')} from it, for ${listOf(branches)}`.replace(/(?<!\.”)$/, '.'),
    'At the end of each arrow, draw one small thing that stands for it.',
  ]);
  return saying('Let us turn this into a picture.', sketch);
}

const comicStrip = ({ heading, steps, result }: BlockOf<'example'>) =>
  saying(
    `Draw **${heading}** as a row of ${steps.length + 1} boxes, with arrows between them.`,
    bulleted([`In the first box, draw this. ${steps[0]}`, `In the last box, draw this. ${result}`]),
    'Now sketch what goes between them.',
  );

const inTheMind = ({ anotherWay }: BlockOf<'explanation'>) =>
  saying('Picture this.', anotherWay, 'Sketch the first thing that you saw.');

export const artist: Method = {
  leadsWith: ['diagram', 'example'],
  opening: ({ title }) =>
    `Let us picture **${title}**. If you have a pen, sketch each idea. Boxes and arrows are enough.`,
  under: {
    explanation: spiderDiagram,
    example: (_, example) => comicStrip(example),
    task: () => saying('Could you show that as a sketch, with no words?'),
    recap: (material) => using(firstOf(material, 'explanation'), inTheMind),
  },
  button: 'Help me picture it',
  exercises: (material) => [
    ...blocksOf(material.lesson, 'explanation').map(inTheMind),
    spiderDiagram(material),
    ...blocksOf(material.lesson, 'example').map(comicStrip),
  ],
  afterMiss: (miss) =>
    using(
      miss.question.diagram ?? firstOf(miss, 'diagram')?.diagram,
      ({ title }) =>
        `Think of the picture called **${title}**. Sketch it. Where does this question fit on it?`,
    ),
  nudge: 'Draw the question. Use a box for each thing, and arrows between them. What do you see?',
  praise: 'Yes. Keep a picture of that in your mind.',
  handOver: 'How would you draw that? Try a quick sketch.',
};
