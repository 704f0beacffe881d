import { paragraphs, quoted, saying, withButtons, type Move } from '../move';
import { exampleInWords } from '../notes/takeNotes';
import { firstOf, onlyAnswer, using, type Method } from './definition';
import { keyTermsOf, type Material } from './material';

const MOST_PATHS = 3;

/** Things that a learner might wonder, each with the lesson's answer. */
function pathsOf(material: Material): [string, string][] {
  const { lesson, mixUps } = material;
  const paths = [
    using(mixUps[0], ({ name, repair }) => [
      'What do people get wrong?',
      `This is a common mistake: ${quoted(name)}. ${repair}`,
    ]),
    ...keyTermsOf(lesson)
      .slice(0, 2)
      .map(({ word, meaning }) => [`What does “${word}” mean?`, `**${word}**: ${meaning}`]),
    using(firstOf(material, 'explanation'), ({ anotherWay }) => ['How else can I see it?', anotherWay]),
    using(firstOf(material, 'task'), ({ instruction }) => ['What could I try myself?', instruction]),
    using(firstOf(material, 'example'), (example) => ['Where would I use this?', exampleInWords(example)]),
  ];
  return paths.filter((path): path is [string, string] => !!path);
}

/** Each answer offers the paths that are left. */
function explore(says: string, paths: [string, string][]): Move {
  const buttons = paths.slice(0, MOST_PATHS).map(([question, answer]) => {
    const rest = paths.filter(([other]) => other !== question);
    return [question, () => explore(paragraphs(answer, 'What would you like to find out next?'), rest)];
  });
  return withButtons({ says }, Object.fromEntries(buttons));
}

const INVITATION = 'What would you like to know? Choose a question, or ask your own.';

export const explorer: Method = {
  leadsWith: ['diagram', 'task'],
  opening: ({ title }) =>
    `We are exploring **${title}**. What would you like to know about it? Ask me at any time.`,
  under: {
    explanation: (material) => explore(INVITATION, pathsOf(material)),
    example: (material, { heading }) =>
      explore(
        `What does **${heading}** make you wonder? You choose where we go.`,
        pathsOf(material).slice(0, -1).reverse(),
      ),
    task: () => saying('Did anything surprise you? Ask me about it.'),
    recap: ({ lesson }) =>
      saying(
        `What do you still want to know about **${lesson.title}**? Ask me, and I will look through the course.`,
      ),
  },
  button: 'What can I explore?',
  exercises: (material) => [explore(INVITATION, pathsOf(material))],
  afterMiss: (miss) =>
    using(
      onlyAnswer(miss),
      (answer) =>
        `Now we know that it is not “${answer}”. What shall we look at: an example, or another way to say it?`,
    ),
  nudge: 'Which part of the question are you least sure of? Ask me about it.',
  praise: 'You found it. What does it make you want to know next?',
  handOver: 'What would you like to find out next?',
};
