import type { BlockOf } from '../../courses/lesson';
import { after, paragraphs, quoted, saying, withButtons, type Move } from '../move';
import { onlyAnswer, using, type Method } from './definition';
import { openQuestion } from './exercises';
import { factsOf, nearestTo, plainOf, pointsOf, type Material } from './material';
import { wrongIdeasOf, type WrongIdea } from './wrongIdeas';

/** It never says who is right. It puts the lesson's words beside the claim, and asks again. */
function doubting({ claim, truth }: WrongIdea): Move {
  const evidence = `What do you make of this? ${quoted(truth)}`;
  const bothTrue = withButtons(saying(evidence, `Can that be true, and ${quoted(claim)} too?`), {
    'They cannot both be true': () =>
      openQuestion('So which one will you keep? What changed your mind?', truth),
    'Both can be true': () =>
      openQuestion(
        'What would someone do if they believed the claim? What would the lesson have them do? Are those the same?',
        truth,
      ),
  });
  return withButtons(
    { says: `Someone says, ${quoted(claim)} What do you think?`, solution: evidence },
    {
      'I agree': () => after('What makes you think so?', bothTrue),
      'I disagree': () =>
        openQuestion(
          paragraphs('What is your reason?', `Is it the same as this one? ${quoted(truth)}`),
          truth,
        ),
    },
  );
}

const whyThisStep = ({ lesson }: Material, { steps: [step = ''], result }: BlockOf<'example'>) =>
  openQuestion(
    `Look at the first step. ${quoted(step)} Why start there? What would happen without it?`,
    nearestTo(step, factsOf(lesson)) ?? result,
  );

const howDoYouKnow = ({ lesson }: Material, point = '') =>
  openQuestion(
    `${quoted(point)} How do you know? What would you say to someone who doubted it?`,
    nearestTo(point, plainOf(lesson)) ?? point,
  );

export const questioner: Method = {
  leadsWith: ['task', 'example'],
  opening: ({ title }) =>
    `Our topic is **${title}**. What do you already think about it? How could you check?`,
  under: {
    explanation: (material, { plain }) =>
      using(wrongIdeasOf(material)[0], doubting) ?? howDoYouKnow(material, plain[0]),
    example: whyThisStep,
    task: () => saying('What was your reason for that? How could you check it?'),
    recap: (material, { points }) => howDoYouKnow(material, points.at(-1)),
  },
  button: 'Make me think',
  exercises: (material) => [
    ...wrongIdeasOf(material).map(doubting),
    ...pointsOf(material.lesson).map((point) => howDoYouKnow(material, point)),
  ],
  afterMiss: (miss) =>
    using(
      onlyAnswer(miss),
      (answer) => `You said “${answer}”. What would need to be true for that to be right? Is it true here?`,
    ),
  nudge: 'What is your reason for each part of your answer? Which reason are you least sure of?',
  praise: 'Yes. How do you know that it is right?',
  handOver: 'What would change if that were not true?',
};
