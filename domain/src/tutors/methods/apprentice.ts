import { bulleted, listOf } from '../../core/wording';
import { paragraphs, quoted, saying, withButtons, type Move } from '../move';
import { firstOf, using, type Method } from './definition';
import { mainIdeaOf, nearestTo, pointsOf, type Material } from './material';
import { judgeOwnWords } from './ownWords';
import { wrongIdeasOf, type WrongIdea } from './wrongIdeas';

/** Only what the lesson bears out goes into the notebook. */
function hearOwnWords(material: Material, message: string, learned: string[] = []): Move {
  const verdict = judgeOwnWords(message, material);
  const points = pointsOf(material.lesson).filter((point) => !learned.includes(point));
  const again = (...says: string[]) => teachMe(material, paragraphs(...says), learned);
  switch (verdict.is) {
    case 'clashes':
      return again(
        `Wait. That does not seem to match what I read: ${quoted(verdict.fact)}`,
        'I will not write it down yet. Can you teach me again?',
      );
    case 'unproven':
      return again(
        `I followed part of that. But I cannot check ${listOf(verdict.words.slice(0, 2).map(quoted))}, so I will not write it down yet.`,
        `The lesson says, ${quoted(verdict.fact)} Compare that with yours, then teach me again.`,
      );
    case 'unrelated':
      return again(
        'I cannot match that with the lesson, so I will not write it down yet.',
        `Could you start from this? ${quoted(points[0] ?? '')}`,
      );
    case 'fits': {
      const point = nearestTo(verdict.fact, points) ?? verdict.fact;
      const next = points.find((other) => other !== point);
      const thanks = `Thank you! That matches the lesson, so I have written it down: ${quoted(verdict.fact)}`;
      return next
        ? teachMe(material, paragraphs(thanks, `Now, how would you explain this one? ${quoted(next)}`), [
            ...learned,
            point,
          ])
        : saying(thanks);
    }
  }
}

const teachMe = (material: Material, says: string, learned: string[] = []): Move => ({
  says,
  hear: (message) => hearOwnWords(material, message, learned),
  solution: paragraphs('Let us read the key points together.', bulleted(pointsOf(material.lesson))),
});

const mainIdea = (material: Material) =>
  teachMe(
    material,
    `I am new to **${mainIdeaOf(material.lesson)}**. Can you teach me one thing about it, in your own words?`,
  );

/** It never states a wrong idea as true. It asks its teacher to check. */
const checkMyNote = (material: Material, { claim, truth }: WrongIdea) =>
  withButtons(
    {
      says: `You are my teacher, so please check my notebook. I am not sure of this line. ${quoted(claim)}`,
      solution: truth,
    },
    {
      'Keep that line': () =>
        teachMe(
          material,
          paragraphs(
            `Wait. I cannot keep it, because the lesson says, ${quoted(truth)}`,
            'Can you teach me that in your own words?',
          ),
        ),
      'Cross it out': () => ({
        ...teachMe(material, 'Thank you, it was wrong. What should I write instead?'),
        solution: truth,
      }),
    },
  );

export const apprentice: Method = {
  leadsWith: ['explanation', 'task'],
  opening: ({ title }) =>
    `I want to learn **${title}** too. After each step, teach it to me in your own words.`,
  under: {
    explanation: mainIdea,
    example: (material, { heading }) =>
      teachMe(
        material,
        `I read **${heading}**, but I could not do it alone. Can you teach me the rule that it uses?`,
      ),
    task: () => saying('How would you show me the way to do that? I have never tried it.'),
    recap: (material) => using(wrongIdeasOf(material)[0], (idea) => checkMyNote(material, idea)),
  },
  button: 'Let me teach you',
  exercises: (material) => [
    mainIdea(material),
    ...wrongIdeasOf(material).map((idea) => checkMyNote(material, idea)),
  ],
  hearOwnWords,
  afterMiss: (miss) =>
    using(
      firstOf(miss, 'explanation'),
      ({ heading }) =>
        `Can you teach me **${heading}** in your own words? Notice where it gets hard to explain.`,
    ),
  nudge: 'Can you teach me how you would work it out? Notice where it gets hard to explain.',
  praise: 'That is right! How would you explain it to someone new?',
  handOver: 'Can you teach that back to me in your own words?',
};
