import { bulleted } from '../../core/wording';
import { blocksOf, type BlockOf } from '../../courses/lesson';
import { sentencesOf } from '../../voice/speakable';
import { paragraphs, quoted, saying, withButtons, type Move } from '../move';
import { firstOf, using, type Method } from './definition';
import { openQuestion, withSolution } from './exercises';
import { factsOf, keyTermsOf, nearestTo, type Material } from './material';
import { wrongIdeasOf } from './wrongIdeas';

/** Two things from the lesson, to be compared. */
function sideBySide({ lesson }: Material): Move[] {
  const terms = keyTermsOf(lesson).map(({ word, meaning }) => `**${word}**: ${meaning}`);
  const pair = (terms.length > 1 ? terms : factsOf(lesson)).slice(0, 2);
  const why = firstOf({ lesson }, 'explanation')?.anotherWay;
  if (pair.length < 2 || !why) return [];
  const says = paragraphs('Put these two facts side by side.', bulleted(pair), 'What pattern links them?');
  return [
    withButtons(openQuestion(says, why), {
      'Show me why it works': () => saying('Here is the reasoning.', why),
    }),
  ];
}

/** The example is the evidence, and the key point nearest to it is the rule. */
function ruleBehind({ lesson }: Material, { steps, result }: BlockOf<'example'>): Move | undefined {
  return using(nearestTo([...steps, result].join(' '), factsOf(lesson)), (rule) => {
    const evidence = bulleted([`Evidence: ${nearestTo(rule, steps) ?? steps[0]}`, `Outcome: ${result}`]);
    const solution = `The rule nearest to this evidence is: ${quoted(rule)}`;
    const says = paragraphs('Look at this case as evidence.', evidence, 'Which rule explains why?');
    return withSolution({ ...openQuestion(says, solution), solution }, 'Show me the rule');
  });
}

const claimsTested = (material: Material) =>
  wrongIdeasOf(material).map(({ claim, truth }) =>
    saying(
      'Let us test a claim against the evidence.',
      bulleted([
        `Claim: ${claim}`,
        `Evidence: ${truth}`,
        'Conclusion: the evidence does not support the claim.',
      ]),
    ),
  );

export const analyst: Method = {
  leadsWith: ['diagram', 'explanation'],
  opening: ({ title }) =>
    `Our subject is **${title}**. Compare the facts, and look for the rule that links them.`,
  under: {
    explanation: (material) => sideBySide(material)[0],
    example: ruleBehind,
    task: () => saying('Your own result is evidence too. Does it follow the same pattern?'),
    recap: (material) => claimsTested(material)[0],
  },
  button: 'Show me the evidence',
  exercises: (material) => [
    ...claimsTested(material).slice(0, 2),
    ...blocksOf(material.lesson, 'example').flatMap((example) => ruleBehind(material, example) ?? []),
    ...sideBySide(material),
  ],
  afterMiss: ({ question }) =>
    using(
      sentencesOf(question.prompt)
        .filter((sentence) => /\d/.test(sentence) && !sentence.endsWith('?'))
        .join('\n- '),
      (facts) => `Here is the evidence.\n\n- ${facts}\n\nDid your answer use each fact?`,
    ),
  nudge: 'Make two lists: what you know, and what you are asked. Which rule links them?',
  praise: 'That fits the evidence. Notice which rule you used.',
  handOver: 'Why is that true? Look for the rule behind it.',
};
