import { seededRandom } from '../../core/random';
import { blocksOf, type BlockOf, type Lesson } from '../../courses/lesson';
import { castOf } from '../../templates/people';
import { paragraphs, quoted, saying, type Move } from '../move';
import { firstOf, using, type Method } from './definition';
import { openQuestion, withSolution } from './exercises';
import { lowerFirst, type Material } from './material';
import { beliefsOf, slipsOf, wrongIdeasOf, type WrongIdea } from './wrongIdeas';

/** One story runs through a lesson, with the same two people in it. */
function peopleIn({ id }: Lesson) {
  const { name, name2: friend, he, him, his, town } = Object.fromEntries(castOf(seededRandom(id)));
  return { name, friend, he, him, his, town };
}

const withEnding = (start: string, ending: string): Move =>
  withSolution({ ...openQuestion(start, ending), solution: ending }, 'What happens next?');

/** Someone is about to make one of the lesson's usual mistakes. */
function troubles(material: Material): Move[] {
  const { name, friend, he, him, his } = peopleIn(material.lesson);
  const believing = ({ claim, truth }: WrongIdea) =>
    withEnding(
      `The next morning, ${name} feels sure of one thing. ${quoted(claim)} That is what ${he} tells ${friend}. ${friend} stops work, and turns round.`,
      paragraphs(
        `“Many people think that,” says ${friend}. ${quoted(truth)}`,
        `${name} goes quiet. Then ${he} writes it down, glad that ${he} found out in time.`,
      ),
    );
  const slipping = slipsOf(material).map(({ name: slip, repair }) =>
    withEnding(
      `The next morning, ${name} has a first try. It goes wrong, and ${he} cannot see why. ${friend} sits down beside ${him}, and reads ${his} work.`,
      paragraphs(
        `${friend} soon sees the mistake: ${lowerFirst(slip)}. ${friend} says, ${quoted(repair)}`,
        `${name} tries again, slowly. This time it works.`,
      ),
    ),
  );
  return beliefsOf(material).length > 0 || slipping.length === 0
    ? [...wrongIdeasOf(material).map(believing), ...slipping]
    : slipping;
}

const retold = ({ heading, situation, steps, result }: BlockOf<'example'>) =>
  withEnding(
    paragraphs(`This story is called **${heading}**.`, situation),
    paragraphs(steps.join(' '), `And this is how the story ends. ${result}`),
  );

export const storyteller: Method = {
  leadsWith: ['example', 'explanation'],
  opening: (lesson) => {
    const { name, friend, he, town } = peopleIn(lesson);
    return `Here is a story. ${name} has just started a job in ${town}. By Friday, ${he} must learn **${lesson.title}**. A colleague, ${friend}, offers to help.`;
  },
  under: {
    explanation: (material, { anotherWay }) =>
      troubles(material)[0] ??
      using(peopleIn(material.lesson), ({ name, friend }) =>
        saying(`${name} looks puzzled, so ${friend} tries again. ${quoted(anotherWay)}`),
      ),
    example({ lesson }, { result }) {
      const { name, friend } = peopleIn(lesson);
      return saying(
        `Over lunch, ${friend} tells ${name} this story. “How did it end?” asks ${name}. ${friend} puts down the cup. ${quoted(result)}`,
      );
    },
    task: ({ lesson }) =>
      saying(`That afternoon, ${peopleIn(lesson).name} tries this same task, and then checks each point.`),
    recap({ lesson }, { points: [point = ''] }) {
      const { name, friend, he } = peopleIn(lesson);
      return saying(
        `On Friday, ${friend} is away, and ${name} has to manage alone. For a moment, ${he} is not sure. Then ${he} remembers. ${quoted(point)}`,
        `It goes well, and ${name} walks home pleased. That is the end of our story.`,
      );
    },
  },
  button: 'Tell me a story',
  exercises: (material) => [...blocksOf(material.lesson, 'example').map(retold), ...troubles(material)],
  afterMiss: (miss) =>
    using(
      firstOf(miss, 'example'),
      ({ situation }) =>
        `Think back to our story.\n\n${situation}\n\nWhat happened next? Use the same idea here.`,
    ),
  nudge: 'Imagine a person who acts on your answer. What happens to them next?',
  praise: 'Yes. That choice ends the story well.',
  handOver: 'When might that happen to you? Tell it as a short story.',
};
