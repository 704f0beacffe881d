import { countOf } from '../../core/wording';
import { blocksOf } from '../../courses/lesson';
import { paragraphs, saying, withButtons, type Move } from '../move';
import { using, type Method } from './definition';
import { askSum } from './exercises';
import { gapTests } from './gapTests';
import { lowerFirst, type Material } from './material';

const WORDS = { right: 'Yes! That is a win.', wrong: 'Good effort.' };

function drills({ lesson, sums }: Material): Move[] {
  const all = [
    ...sums().map((sum) =>
      askSum(paragraphs(`Quick drill. One tip: ${lowerFirst(sum.hints[0])}`, sum.prompt), sum, WORDS),
    ),
    ...gapTests(lesson, {
      ...WORDS,
      ask: 'Quick drill. One tip: say it aloud. Now fill the gap.',
      wrong: 'Good effort. Here it is. Say it once.',
    }),
  ];
  // Each drill's result has a button for the next.
  function drill(place: number): Move {
    const { says, hear, solution } = all[place] ?? saying('That is the whole set. Good work.');
    const onward = (move: Move) =>
      move.hear ? move : withButtons(move, { 'Go again': () => drill(place + 1) });
    if (!hear) return { says };
    return withButtons(
      { says, solution, hear: (answer) => using(hear(answer) ?? undefined, onward) ?? null },
      { 'Show me': () => onward(saying(solution)) },
    );
  }
  return all.map((_, place) => drill(place));
}

export const coach: Method = {
  leadsWith: ['explanation', 'example'],
  opening: (lesson) => {
    const points = blocksOf(lesson, 'recap').flatMap((recap) => recap.points).length || 1;
    return `Your target is ${countOf(points, 'key point')} on **${lesson.title}**. Learn a little, then practise. Ready?`;
  },
  under: {
    explanation: (material) => drills(material)[0],
    example: (material) => drills(material)[1],
    task: (_, { lookFor }) =>
      saying(`Count your ticks. Your target is ${lookFor.length}. Each one is a win.`),
    recap: (material) => drills(material).slice(2)[0],
  },
  button: 'Give me a drill',
  exercises: drills,
  afterMiss: ({ question }) => `Good effort. Here is one tip. ${question.hints[0]} Now go again.`,
  nudge: 'Say the question aloud once. Then give it your best try.',
  praise: 'Yes! That is a win. Keep going.',
  handOver: 'Now practise. Look away, and say it once.',
};
