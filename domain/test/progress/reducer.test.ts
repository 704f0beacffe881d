import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { aLog, aPathwayCourse, anOutline, eventOf } from '../../../test/support/livePathways';
import { addDays } from '../../src/core/dates';
import { conceptRefs } from '../../src/progress/event';
import { linksOf } from '../../src/progress/links';
import { applyEvent } from '../../src/progress/reducer';
import { NO_PROGRESS, progressSchema } from '../../src/progress/state';

const DAY = '2027-01-11';
const after = (events, pathwayCourse?) =>
  events.reduce((progress, event) => applyEvent(progress, event, pathwayCourse), NO_PROGRESS);
const session = (id, lessonIds, changes = {}) => eventOf(aLog(id, DAY, lessonIds, changes));
const quiz = (attemptNumber, score) => ({
  type: 'attempt',
  id: `attempt${attemptNumber}`,
  at: Date.parse(DAY),
  localDate: DAY,
  pathwayId: 'p',
  concepts: conceptRefs(anOutline(), ['m0c0']),
  shownIds: [],
  assessmentId: 'm0quiz',
  assessmentType: 'quiz',
  attemptNumber,
  score,
  passed: score >= 70,
  conceptScores: { m0c0: score / 100 },
});

describe('a finished segment', () => {
  it('gives each of two new concepts 0.05, and links them at 0.1', () => {
    const { concepts } = after([session('a', ['m0c0l0', 'm0c0l1', 'm0c1l0'])]);
    expect(Object.values(concepts).map(({ mastery }) => mastery)).toEqual([0.05, 0.05]);
    expect(linksOf(concepts)).toEqual([{ fromId: 'm0c0', toId: 'm0c1', strength: 0.1, madeOn: DAY }]);
  });

  it('strengthens the link when taken again, but adds no mastery', () => {
    const { concepts } = after(
      ['a', 'b', 'c'].map((id) => session(id, ['m0c0l0', 'm0c1l0'], { retaken: id !== 'a' })),
    );
    expect(concepts.m0c0).toMatchObject({ mastery: 0.05, links: { m0c1: { strength: 0.3 } } });
  });

  it('grows the link once when two devices each finish it', () => {
    const { concepts } = after(['phone', 'tablet'].map((id) => session(id, ['m0c0l0', 'm0c1l0'])));
    expect(concepts.m0c0).toMatchObject({ mastery: 0.05, links: { m0c1: { strength: 0.1 } } });
  });

  it('links a five-minute lesson to the concept that it revisits', () => {
    const { concepts } = after([
      session('a', ['m0c0l0']),
      session('b', ['m1c0l0'], { revisitedConceptIds: ['m0c0'] }),
    ]);
    expect(linksOf(concepts)).toMatchObject([{ fromId: 'm0c0', toId: 'm1c0' }]);
  });

  it('earns nothing for lessons that the course does not have', () => {
    const { concepts, summary } = after([session('a', ['invented'])]);
    expect([concepts, summary.streak.current]).toEqual([{}, 0]);
  });
});

describe('a marked attempt', () => {
  it('moves mastery to 0.7 × old + 0.3 × score', () => {
    expect(after([quiz(1, 100), quiz(2, 50)]).concepts.m0c0.mastery).toBe(0.36);
  });

  it('leaves a pass standing', () => {
    expect(after([quiz(1, 80), quiz(2, 20)]).pathways.p.assessments.m0quiz).toMatchObject({
      attempts: 2,
      bestScore: 80,
      passedOn: DAY,
    });
  });

  it('completes the pathway once', () => {
    const short = aPathwayCourse({}, anOutline({ modules: 1, concepts: 1, lessons: 1 }));
    const { summary, pathways } = after([session('a', ['m0c0l0']), quiz(1, 80), quiz(2, 90)], short);
    expect([pathways.p.completedOn, summary.totals.pathwaysCompleted]).toEqual([DAY, 1]);
  });

  it('that arrives late dates the completion by the last work, and not by its own', () => {
    const short = aPathwayCourse({}, anOutline({ modules: 1, concepts: 1, lessons: 1 }));
    const lesson = eventOf(aLog('a', addDays(DAY, 9), ['m0c0l0']));
    expect(after([lesson, quiz(1, 80)], short).pathways.p.completedOn).toBe(addDays(DAY, 9));
  });
});

it('gives the same progress when events are repeated as when each comes once', () => {
  const sessions = fc.array(
    fc.tuple(fc.nat(9), fc.subarray(['m0c0l0', 'm0c0l1', 'm0c1l0', 'm1c0l0']), fc.nat(100)),
    { minLength: 1 },
  );
  fc.assert(
    fc.property(sessions, fc.infiniteStream(fc.nat()), (drawn, picks) => {
      const events = drawn.map(([day, lessons, score], index) =>
        lessons.length > 0 ? eventOf(aLog(`e${index}`, addDays(DAY, day), lessons)) : quiz(index + 1, score),
      );
      const withRepeats = events.flatMap((event, index) => [event, events[picks.next().value % (index + 1)]]);
      expect(progressSchema.parse(after(withRepeats))).toEqual(after(events));
    }),
  );
});
