import { bulleted } from '../../core/wording';
import { saying, type Move } from '../move';
import { using, type Method } from './definition';
import { withSolution } from './exercises';
import { gapTests } from './gapTests';
import { mainIdeaOf, nearestTo, pointsOf, type Material } from './material';
import { judgeOwnWords } from './ownWords';

const recalls = ({ lesson }: Material) =>
  gapTests(lesson, {
    ask: 'Take your time. Without looking back, can you recall the missing words?',
    right: 'You remembered it. It will stay for longer now.',
    wrong: 'It has not stayed yet, and that is normal. Read it once more.',
  }).map((recall) => withSolution(recall, 'Remind me'));

/** Keeps what was recalled, and adds one point to it. */
function hearOwnWords(material: Material, message: string): Move {
  const verdict = judgeOwnWords(message, material);
  const points = pointsOf(material.lesson);
  if (verdict.is === 'unrelated')
    return saying('I cannot match that with the lesson. Here is one point to keep.', points[0]);
  const another = points.find((point) => point !== nearestTo(verdict.fact, points));
  if (verdict.is === 'fits')
    return saying('You remembered that.', another && `Now add a little more to it. ${another}`);
  return saying('Some of it has stayed. Compare it with the lesson’s words.', verdict.fact);
}

const freeRecall = (material: Material): Move => ({
  says: `Look away for a moment. Tell me one thing that you remember about **${mainIdeaOf(material.lesson)}**.`,
  hear: (message) => hearOwnWords(material, message),
  solution: bulleted(pointsOf(material.lesson)),
});

export const gardener: Method = {
  leadsWith: [],
  recallsFirst: true,
  opening: ({ title }) => `Take your time. We will add **${title}** to what you know already.`,
  under: {
    explanation: (material) =>
      using(recalls(material)[0], ({ solution }) =>
        saying('Keep just one thing for now. Read it slowly. You can try to recall it later.', solution),
      ),
    example: (material) => recalls(material)[0],
    task: () => saying('Before you go on, recall one thing from earlier. A little is enough.'),
    recap: (material) =>
      using(freeRecall(material), (recall) =>
        withSolution({ ...recall, says: `${recall.says} Try again tomorrow too.` }, 'Remind me'),
      ),
  },
  button: 'Help me remember',
  exercises: (material) => [withSolution(freeRecall(material), 'Remind me'), ...recalls(material)],
  hearOwnWords,
  afterMiss: ({ lesson }) =>
    using(
      lesson?.title,
      (title) =>
        `This takes more than one try, and that is normal. Without looking, what do you remember from **${title}**?`,
    ),
  nudge: 'This takes more than one try, and that is normal. Without looking, recall one key point.',
  praise: 'You remembered it. Each time you do, it stays for longer.',
  handOver: 'Wait a moment. Then see how much of that you can recall.',
};
