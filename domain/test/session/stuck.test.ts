import { LADDER } from '@stepwell/domain/adaptation/helpKind';
import { conceptsToRevise } from '@stepwell/domain/adaptation/revision';
import { ladderFor } from '@stepwell/domain/adaptation/struggle';
import { DAY_MS } from '@stepwell/domain/core/dates';
import { conceptsOf } from '@stepwell/domain/courses/outline';
import { NO_PROGRESS, progressSchema } from '@stepwell/domain/progress/state';
import { misconceptionsNamedBy } from '@stepwell/domain/questions/misconception';
import { HELP } from '@stepwell/domain/session/help';
import { courseForRevision } from '@stepwell/domain/session/start';
import { sessionSchema } from '@stepwell/domain/session/state';
import { questionFrom } from '@stepwell/domain/templates/draw';
import { describe, expect, it } from 'vitest';
import { loadCourse } from '../../../scripts/content/loadCourse';
import { bankOf, OUTLINE } from '../adaptation/builders';
import { NOON, sit } from './player';

const STUCK_ON = 'm0c1';
const DIAGRAM = { kind: 'fraction', title: 'Quarters', bars: [{ parts: 4, shaded: 3, label: '3/4' }] };
const MIX_UP = { id: 'adds-bottoms', name: 'Adding the bottom numbers', repair: 'Add only the top numbers.' };

const lessonOn = (conceptId, id) => ({
  id,
  conceptId,
  title: 'Lesson',
  blocks: [
    { type: 'explanation', heading: 'Why', text: 'Text', plain: ['A', 'B'], anotherWay: 'Or' },
    { type: 'diagram', caption: 'Look', diagram: DIAGRAM },
    { type: 'example', heading: 'Ana', situation: 'Text', steps: ['A', 'B'], result: 'C' },
    { type: 'question', questionIds: [] },
    { type: 'recap', points: [`The point of ${conceptId}`] },
  ],
});

function courseWith({ outline = OUTLINE, isTrap = (_question) => false } = {}) {
  const parts = conceptsOf(outline).flatMap(({ id, lessons }) => [
    {
      kind: 'bank',
      questions: bankOf(id).map((question) =>
        isTrap(question) ? { ...question, misconception: MIX_UP.id } : question,
      ),
      misconceptions: [MIX_UP],
    },
    ...lessons.map((lesson) => ({ kind: 'lesson', lesson: lessonOn(id, lesson.id) })),
  ]);
  return { outline, parts: parts.map((part) => ({ part })) };
}

/** One warm-up a day on the same concept, with every answer that day right or wrong. */
function days(hows, { content = courseWith(), context = {}, plan = {} } = {}) {
  let progress = NO_PROGRESS;
  return hows.map((how, day) => {
    const now = NOON + day * DAY_MS;
    const stages = [{ kind: 'warmUp', conceptIds: [STUCK_ON] }];
    const learner = sit({
      content,
      progress,
      now,
      stages,
      plan,
      context: { ...courseForRevision(content.outline, []), ...context },
    });
    const asides = [];
    while (learner.at() !== 'end') {
      const { step } = sessionSchema.parse(learner.session);
      if (step.kind === 'aside') asides.push(step);
      if (step.kind === 'question') learner.answer(how);
      learner.do('giveUp');
      learner.do('next');
    }
    progress = progressSchema.parse(learner.count().after);
    const askedIds = learner.session.asked.flatMap(({ question }) =>
      question.conceptId === STUCK_ON ? question.id : [],
    );
    return {
      now,
      progress,
      asides,
      askedIds,
      session: learner.session,
      concept: progress.concepts[STUCK_ON],
    };
  });
}

const wrongFor = (count) => Array(count).fill('wrong');
const helpIn = (played) => played.flatMap(({ asides }) => asides.map(({ why }) => why));

describe('a learner who misses one concept day after day', () => {
  const played = days(wrongFor(8));

  it('gets each kind of help once, and then a rest', () => {
    expect(helpIn(played).sort()).toEqual([...LADDER].sort());
    expect(helpIn(played).slice(-2)).toEqual(['lessonAgain', 'rest']);
  });

  it('gets the same help by saying yes under a fixed structure', () => {
    expect(helpIn(days(wrongFor(8), { plan: { fixedStructure: true } }))).toEqual(helpIn(played));
  });

  it("is never asked yesterday's questions", () => {
    const repeats = played.flatMap(({ askedIds }, day) =>
      askedIds.filter((id) => played[day - 1]?.askedIds.includes(id)),
    );
    expect(repeats).toEqual([]);
  });

  it('has no warm-up on it for three days', () => {
    const { concept, now } = played.at(-1);
    expect([1, 2, 4].map((later) => conceptsToRevise([concept], now + later * DAY_MS).length)).toEqual([
      0, 0, 1,
    ]);
  });

  it('is shown a prerequisite from a lower course, once that has arrived', () => {
    const outline = structuredClone(OUTLINE);
    outline.modules[0].concepts[1].requires = [{ id: 'halves', label: 'Find a half', course: 'lower' }];
    const content = courseWith({ outline });
    const asides = days(wrongFor(8), {
      content,
      context: { groundwork: [lessonOn('halves', 'halves1')] },
    }).flatMap((day) => day.asides);
    expect(asides).toContainEqual(
      expect.objectContaining({ heading: 'Find a half', text: '- The point of halves' }),
    );
    expect(helpIn(days(wrongFor(7), { content }))).toEqual(LADDER.filter((kind) => kind !== 'prerequisite'));
  });
});

it('judges help by the next answer, and tries sooner what has mostly worked', () => {
  const { help } = days([...wrongFor(8), 'right']).at(-1).progress.summary.learner;
  expect(help).toMatchObject({ picture: { tried: 1, worked: 0 }, rest: { tried: 1, worked: 1 } });
  const good = { tried: 4, worked: 3 };
  expect(ladderFor({ smallSteps: good, rest: good, picture: { tried: 1, worked: 1 } }).slice(0, 2)).toEqual([
    'smallSteps',
    'anotherWay',
  ]);
});

describe('a misconception', () => {
  const content = courseWith({ isTrap: ({ difficulty }) => difficulty === 1 });
  const stagesOf = (played) => played.map(({ concept }) => concept.memory.mixUps[0].stage);

  it('is named when it repeats, checked on later days, and then mended', () => {
    const played = days(['wrong', 'wrong', 'right', 'right'], { content });
    expect(played.map(({ asides }) => asides.map(({ heading }) => heading))).toEqual([
      [],
      [MIX_UP.name],
      [],
      [],
    ]);
    expect(misconceptionsNamedBy(played[2].session.asked[0].question)).toContain(MIX_UP.id);
    expect(stagesOf(played)).toEqual(['noticed', 'repaired', expect.any(String), 'mended']);
  });

  it('gives way to other help if the repair does not hold', () => {
    const played = days(wrongFor(5), { content });
    expect(helpIn(played)).toEqual(['repair', 'prerequisite', 'anotherWay', 'picture']);
    expect(stagesOf(played).at(-1)).toBe('repaired');
  });
});

it("works a missed template with other numbers, and knows which misconceptions the template's questions can show", () => {
  const { session, context } = sit({ content: loadCourse('functional-maths') });
  const template = context.parts
    .flatMap((part) => part.templates ?? [])
    .find(({ id }) => id === 'functional-maths-ratio-mix');
  const question = questionFrom(template, { pool: 'practice', key: 'missed', sector: null });
  const [{ text }] = HELP.workedExample({ question, lesson: null, session, context });
  expect(text).toContain('**Answer:**');
  expect(text).not.toContain(question.prompt);
  expect(misconceptionsNamedBy(template)).toContain(misconceptionsNamedBy(question)[0]);
});
