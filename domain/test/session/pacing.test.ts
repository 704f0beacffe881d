import { DAY_MS } from '@stepwell/domain/core/dates';
import { giveawayFaults } from '@stepwell/domain/courses/giveaways';
import { conceptsOf } from '@stepwell/domain/courses/outline';
import { taskFaults } from '@stepwell/domain/courses/tasks';
import { applyEvent } from '@stepwell/domain/progress/reducer';
import { NO_PROGRESS } from '@stepwell/domain/progress/state';
import { earlierCards } from '@stepwell/domain/session/earlierCards';
import { outcomeOf } from '@stepwell/domain/session/outcome';
import { tutorIdSchema } from '@stepwell/domain/tutors/tutorId';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { loadCourse } from '../../../scripts/content/loadCourse';
import { aLog, eventOf } from '../../../test/support/livePathways';
import { FOOD, NOON, pathwayOn, progressAfter, sit } from './player';

const MATHS = loadCourse('functional-maths');
const MARKED = ['warmUp', 'tryIt', 'practice', 'revisit'];
const isAStep = (name) => !/^(agenda|milestone|offer)/.test(name);

function afterLessons(content, count) {
  const { outline } = content;
  const lessonIds = conceptsOf(outline).flatMap(({ lessons }) => lessons.map(({ id }) => id));
  return lessonIds
    .slice(0, count % lessonIds.length)
    .map((id) => eventOf(aLog(id, '2027-02-01', [id]), { outline, pathway: pathwayOn(content) }))
    .reduce((progress, event) => applyEvent(progress, event), NO_PROGRESS);
}

/** Food safety, with each task changed. */
const withTasks = (change) =>
  FOOD.parts.map(({ part }) => {
    if (part.kind !== 'lesson') return part;
    const blocks = part.lesson.blocks.flatMap((block) => (block.type === 'task' ? change(block) : block));
    return { ...part, lesson: { ...part.lesson, blocks } };
  });

it('marks something at least every third step, with any tutor and adjustments', () => {
  const scenes = fc.record({
    content: fc.constantFrom(FOOD, MATHS, loadCourse('adult-care'), loadCourse('team-leading')),
    tutor: fc.constantFrom(...tutorIdSchema.options),
    lead: fc.constantFrom('text', 'diagram', 'task'),
    on: fc.subarray(['fixedStructure', 'extraRecaps', 'examplesFirst', 'variedTasks', 'smallRewards']),
    done: fc.nat(200),
    how: fc.constantFrom('right', 'wrong'),
  });
  const property = fc.property(scenes, ({ content, tutor, lead, on, done, how }) => {
    const plan = { lead, ...Object.fromEntries(on.map((name) => [name, true])) };
    const learner = sit({ content, tutor, plan, minutes: 20, progress: afterLessons(content, done) });
    const steps = learner.playUntil('end', how).filter(isAStep);
    expect(steps.map((name) => (MARKED.includes(name) ? 'Q' : '-')).join(''), steps.join(' ')).not.toContain(
      '---',
    );
  });
  fc.assert(property, { numRuns: 300 });
});

describe('a "Try it" sum', () => {
  const sum = { type: 'task', heading: 'Tip', instruction: 'Find 15% of £40.', lookFor: ['The tip is £6.'] };

  it('is marked and logged like any other answer', () => {
    const learner = sit({ content: MATHS });
    learner.playUntil('tryIt');
    learner.answer('wrong');
    expect(learner.count().event.answers.at(-1)).toMatchObject({
      questionId: learner.asking().question.id,
      right: false,
    });
  });

  it('that was written as a task fails the content check, and gives way to a marked question', () => {
    expect(taskFaults([sum])).toHaveLength(1);
    const seen = sit({ minutes: 5, context: { parts: withTasks(() => sum) } }).playUntil('end');
    expect(seen).toContain('tryIt');
    expect(seen).not.toContain('task');
  });
});

describe('an opening task', () => {
  it.each([{ plan: { lead: 'task' } }, { tutor: 'builder' }])('needs no teaching: %j', (scene) => {
    const learner = sit(scene);
    expect(learner.session.step.block).toMatchObject({ type: 'task', opener: true });
    learner.playUntil('explanation');
    learner.playUntil('task');
    expect(learner.session.step.block.heading).toBe('Find four hazards');
  });

  it('is the lesson’s own where that needs none, and is there in a lesson with no task', () => {
    const opening = (change) =>
      sit({ plan: { lead: 'task' }, context: { parts: withTasks(change) } }).session.step.block;
    expect(opening((task) => ({ ...task, opener: true })).heading).toBe('Find four hazards');
    expect(opening(() => []).type).toBe('task');
  });
});

it('has Gardener recall earlier work, and never the lesson that is still to come', () => {
  expect(sit({ tutor: 'gardener' }).at()).toBe('explanation');
  const learner = sit({ tutor: 'gardener', progress: progressAfter({}), now: NOON + DAY_MS / 24 });
  expect(learner.asking()).toMatchObject({
    purpose: 'revisit',
    question: { conceptId: 'food-safety-hazards' },
  });
});

it('lets the learner go back to a card, even one of the lesson that has just ended', () => {
  const learner = sit();
  const previous = () => earlierCards(learner.session, learner.context).at(-1)?.block.type;
  expect(previous()).toBeUndefined();
  learner.do('next');
  expect(previous()).toBe('explanation');
  learner.playUntil('recap');
  learner.do('next');
  expect(previous()).toBe('recap');
});

it('sums up a session with nothing right by its score and a next step, and celebrates a good one', () => {
  const outcome = (how) => {
    const learner = sit();
    learner.playUntil('end', how);
    return outcomeOf(learner.count().summary);
  };
  expect(outcome('wrong')).toMatchObject({
    wasHard: true,
    score: expect.stringMatching(/^0 of \d+ right/),
    conceptIdsToRevise: ['food-safety-hazards'],
  });
  expect(outcome('right')).toMatchObject({ wasHard: false, advice: null });
});

it('finds a picture that states the answer, or from which a fact can be worked out', () => {
  const question = FOOD.parts
    .flatMap(({ part }) => part.questions ?? [])
    .find(({ id }) => id === 'food-safety-cooking-q2');
  const { diagram } = question.scaffold;
  const withScaffold = (changes) =>
    giveawayFaults({ ...question, scaffold: { ...question.scaffold, ...changes } });
  expect(withScaffold({})).toEqual([]);
  expect(withScaffold({ diagram: { ...diagram, marks: [{ at: 0.5, label: 'Time at 75°C' }] } })).toHaveLength(
    1,
  );
  expect(withScaffold({ steps: ['It needs four times as long.'] })).toHaveLength(1);
  expect(withScaffold({ steps: ['That makes 2.'] })).toEqual(['The scaffold states the answer.']);
});
