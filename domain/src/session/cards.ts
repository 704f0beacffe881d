import type { TeachingPlan } from '../adaptation/teachingPlan';
import { seededRandom } from '../core/random';
import type { Block, BlockOf, Lesson } from '../courses/lesson';
import { isSum } from '../courses/tasks';
import { tutorsOrder } from '../tutors/method';
import type { TutorId } from '../tutors/tutorId';
import type { StepOf } from './state';

type Card = Pick<StepOf<'block'>, 'block' | 'picture'>;

export const stepOf = (card: Card): StepOf<'block'> => ({
  kind: 'block',
  ...card,
  revealed: 0,
  given: null,
  notes: '',
});

/** These suit any lesson, because they ask only for what the learner brings to it. */
const OPENERS = [
  {
    heading: 'Make a guess',
    ask: 'Say or write one thing that you expect it to tell you.',
    lookFor: 'You made a guess. It does not have to be right.',
  },
  {
    heading: 'Start with what you know',
    ask: 'Say or write where you might meet this, at home or at work.',
    lookFor: 'You thought of one time or place. A guess is fine.',
  },
  {
    heading: 'Ask a question',
    ask: 'Say or write one question that you want it to answer.',
    lookFor: 'You have a question. Look for its answer in the lesson.',
  },
] as const;

function openerFor({ id, title }: Lesson): BlockOf<'task'> {
  const { heading, ask, lookFor } = OPENERS[Math.floor(seededRandom(id)() * OPENERS.length)] ?? OPENERS[0];
  return {
    type: 'task',
    opener: true,
    heading,
    instruction: `This lesson is **${title}**.\n\n${ask}`,
    lookFor: [lookFor],
  };
}

const isExplanation = ({ type }: Block) => type === 'explanation';
const needsTeaching = (block: Block) => block.type === 'task' && !block.opener;

/** Where a task comes before the explanation, it is one that needs no teaching: the lesson's own, or else ours. */
function inOrder(lesson: Lesson, tutorId: TutorId, plan: TeachingPlan): Block[] {
  const { blocks } = lesson;
  const firstTask = blocks.find(({ type }) => type === 'task');
  if (firstTask && !needsTeaching(firstTask)) return tutorsOrder(tutorId, blocks, plan);

  const opener = openerFor(lesson);
  const offered = [...blocks];
  offered.splice(firstTask ? blocks.indexOf(firstTask) : blocks.length, 0, opener);
  const ordered = tutorsOrder(tutorId, offered, plan);
  const explained = ordered.findIndex(isExplanation) + 1;
  const opening = ordered.slice(0, explained);
  if (!opening.includes(opener)) return tutorsOrder(tutorId, blocks, plan);
  return [...new Set([...opening.filter((block) => !needsTeaching(block)), ...ordered])];
}

/** A picture shares a step with the teaching next to it, and with the explanation if it can. */
function withPicturesJoined(blocks: Block[], { visualNumbers, stepByStep }: TeachingPlan): Card[] {
  // Someone who needs numbers as pictures should not tap through every sentence before seeing one.
  const leadsExplanation = visualNumbers && stepByStep;
  const cards: Card[] = blocks.map((block) => ({ block }));
  return cards.filter(({ block }, place) => {
    if (block.type !== 'diagram') return true;
    const [before, after] = [cards[place - 1], cards[place + 1]];
    const host = ['explanation', 'example', 'task']
      .flatMap((type) => [before, after].filter((card) => card?.block.type === type))
      .find((card) => !card?.picture);
    if (host)
      host.picture = {
        block,
        isFirst: host === after || (leadsExplanation && host.block.type === 'explanation'),
      };
    return !host;
  });
}

/** A lesson as this learner and tutor take it. With no questions on the device, nothing can be marked. */
export function cardsOf(lesson: Lesson, tutorId: TutorId, plan: TeachingPlan, hasQuestions: boolean): Card[] {
  const blocks = hasQuestions
    ? lesson.blocks.map((block): Block =>
        block.type === 'task' && isSum(block) ? { type: 'question', questionIds: [], tryIt: true } : block,
      )
    : lesson.blocks.filter(({ type }) => type !== 'question');
  const cards = withPicturesJoined(inOrder({ ...lesson, blocks }, tutorId, plan), plan);
  // The third step is a question, so the explanation comes no later than second.
  const explained = cards.findIndex(({ block }) => isExplanation(block));
  if (hasQuestions && explained > 1) cards.splice(1, 0, ...cards.splice(explained, 1));
  return cards;
}
