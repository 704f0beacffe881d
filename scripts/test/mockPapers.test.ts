import { addDays, atLocalTime, DAY_MS } from '@stepwell/domain/core/dates';
import { conceptsOf, lessonsIn } from '@stepwell/domain/courses/outline';
import { drawPaper, marksIn, marksOwed } from '@stepwell/domain/exams/drawPaper';
import {
  afterHandingIn,
  openSectionOf,
  running,
  sectionLogOf,
  startMock,
  stopped,
} from '@stepwell/domain/exams/mockDraft';
import { nextStepOf } from '@stepwell/domain/exams/nextStep';
import { examReadinessOf } from '@stepwell/domain/exams/readiness';
import { scoreOf } from '@stepwell/domain/exams/results';
import { leftOutOf } from '@stepwell/domain/exams/runUp';
import { livePathwayOf } from '@stepwell/domain/pathways/livePathway';
import { applyEvent } from '@stepwell/domain/progress/reducer';
import { sessionEventOf } from '@stepwell/domain/progress/sessionEvent';
import { sessionLogSchema } from '@stepwell/domain/progress/sessionLog';
import { NO_PROGRESS, progressOn } from '@stepwell/domain/progress/state';
import { rightResponse, wrongResponse } from '@stepwell/domain/questions/score';
import { describe, expect, test } from 'vitest';
import { aLog, aPathwayCourse } from '../../test/support/livePathways';
import { measureReadiness, SHAPES } from '../bench/readiness/simulate';
import { loadCourse } from '../content/loadCourse';
import { tryMocks } from '../content/tryMocks';

const MONDAY = '2027-01-11';
const NOON = atLocalTime(MONDAY).getTime();
const banksOf = ({ parts }) => parts.map(({ part }) => part).filter(({ kind }) => kind === 'bank');
const food = loadCourse('food-safety');
const { outline } = food;
const { exam } = outline;
const [part] = exam.parts;
const banks = banksOf(food);
const { pathway } = aPathwayCourse({ weekdays: [1, 3, 5], sessionMinutes: 10 }, outline);
const WHOLE = { inSections: false, timed: false, extraPercent: 0 };

const draw = (key, askedIds = [], changes = {}) =>
  drawPaper({ exam, part, banks, key, askedIds, sector: null, mayRepeat: true, ...changes });
const idsOf = (items) => items.map(({ id }) => id);
const counted = (progress, log, questions = []) =>
  applyEvent(progress, sessionEventOf(sessionLogSchema.parse(log), { outline, pathway, questions }));
const liveOn = (today, progress, changes = {}) =>
  livePathwayOf({
    ...{ outline, today, shortSessions: false, concepts: progress.concepts },
    pathway: { ...pathway, ...changes },
    progress: progressOn(progress, 'p'),
  });

function answered(id, questions, knows, choices = WHOLE) {
  const given = questions.map((one) => [one.id, (knows(one) ? rightResponse : wrongResponse)(one)]);
  return {
    ...startMock({ id, part, questions, askedIds: [], now: NOON }, choices),
    given: Object.fromEntries(given),
  };
}
const sit = (progress, id, questions, knows = () => true) =>
  counted(progress, sectionLogOf(answered(id, questions, knows), pathway, new Date(NOON)), questions);
const taught = lessonsIn(outline).reduce(
  (progress, { id }) => counted(progress, aLog(id, addDays(MONDAY, -7), [id])),
  NO_PROGRESS,
);

describe('drawing a mock', () => {
  test.each(['ann', 'bo', 'cy', 'di'])(
    'gives %s three papers in shape, and repeats only in the fourth',
    (who) => {
      const asked = [];
      for (const number of [1, 2, 3]) {
        const paper = draw(`${who}${number}`, asked);
        expect(marksOwed(exam.topics, part, paper).every(({ owed }) => Math.abs(owed) < 0.01)).toBe(true);
        asked.push(...idsOf(paper));
      }
      expect(new Set(asked).size).toBe(90);
      expect(idsOf(banks.flatMap(({ questions }) => questions)).filter((id) => asked.includes(id))).toEqual(
        [],
      );
      expect(new Set(idsOf(draw(`${who}4`, asked))).size).toBe(30);
    },
  );

  test('keeps to the calculator rule, with fresh numbers from templates', () => {
    const topics = [{ id: 'ratio', title: 'Ratio', weight: 100, conceptIds: ['functional-maths-ratio'] }];
    const maths = banksOf(loadCourse('functional-maths'));
    for (const calculator of [true, false]) {
      const own = { ...part, calculator, types: [], topicIds: ['ratio'], mockMarks: 5 };
      const changes = { exam: { ...exam, topics }, part: own, banks: maths };
      const paper = draw('one', [], changes);
      expect(marksIn(paper)).toBe(5);
      expect(paper.filter(({ noCalculator }) => noCalculator === calculator)).toEqual([]);
      expect(idsOf(draw('two', idsOf(paper), changes)).filter((id) => idsOf(paper).includes(id))).toEqual([]);
    }
  });

  test('questions of mixed sizes fill two parts exactly, with the share of problems', () => {
    const parts = [15, 45].map((marks) => ({ ...part, id: `p${marks}`, marks, mockMarks: 0 }));
    const mixed = banks.map(({ mock: [first] }) => ({
      questions: [],
      mock: [1, 1, 1, 1, 1, 1, 2, 2, 3, 3, 3, 4, 4, 5].map((marks, place) => ({
        ...first,
        id: `${first.id}-${place}`,
        marks,
        difficulty: marks > 2 ? 3 : 1,
      })),
    }));
    const tried = tryMocks({ ...exam, parts, problemSolving: 75 }, mixed);
    expect(tried).toMatchObject({ needs: [], exam: { parts: [{ mockMarks: 15 }, { mockMarks: 45 }] } });
  });

  test('asks a reading set whole and in order, then the one met longest ago', () => {
    const sets = banks.slice(0, 2).map(({ mock }) => ({ questionIds: idsOf(mock).reverse() }));
    const [first, second] = sets.map(({ questionIds }) => questionIds);
    const after = (asked) => idsOf(draw('key', asked, { part: { ...part, sets } }));
    expect([after([]), after(first), after([...second, ...first])]).toEqual([first, second, second]);
  });

  test('a course that is short of questions gets a shorter mock or none, and is told what to write', () => {
    const keeping = (count) =>
      tryMocks(
        { ...exam, parts: [{ ...part, mockMarks: 0 }] },
        banks.map((bank) =>
          bank.mock[0].conceptId === 'food-safety-storage'
            ? { questions: [], mock: bank.mock.slice(0, count) }
            : bank,
        ),
      );
    expect(keeping(0).needs).toContain('Multiple choice: storage needs 9 more marks.');
    expect([4, 0].map((count) => keeping(count).exam.parts[0].mockMarks)).toEqual([20, 0]);
  });
});

describe('sitting a mock', () => {
  test('ten-minute sections add up to one result, in any order and however often they are sent', () => {
    const questions = draw('sections');
    const logs = [];
    let draft = answered('paper', questions, ({ difficulty }) => difficulty < 3, {
      ...WHOLE,
      inSections: true,
    });
    for (; openSectionOf(draft); draft = afterHandingIn(draft))
      logs.push(sectionLogOf(draft, pathway, new Date(NOON)));
    expect(draft.sections.map(({ minutes }) => minutes)).toEqual([9, 9, 9, 9, 9]);
    const progress = [...logs.toReversed(), ...logs].reduce(
      (soFar, log) => counted(soFar, log, questions),
      NO_PROGRESS,
    );
    expect(progress.pathways.p.mocks).toMatchObject([{ minutesLeft: 0 }]);
    const marks = questions.filter(({ difficulty }) => difficulty < 3).length;
    expect(scoreOf(progress.pathways.p.mocks[0])).toEqual({ marks, outOf: 30 });
  });

  test('the timer allows extra time, and a break costs none', () => {
    const { timer } = answered('paper', draw('timed'), () => true, {
      ...WHOLE,
      timed: true,
      extraPercent: 25,
    });
    expect(timer).toEqual({ endsAt: NOON + 57 * 60_000 });
    expect(running(stopped(timer, NOON + 1000), NOON + 1000 + DAY_MS)).toEqual({
      endsAt: timer.endsAt + DAY_MS,
    });
  });
});

describe('readiness', () => {
  const readiness = (progress, days = 0) =>
    examReadinessOf(exam, liveOn(MONDAY, progress), NOON + days * DAY_MS);
  const paper = draw('first');

  test('finishing every lesson is no evidence', () => {
    expect(readiness(taught)).toEqual({ level: 'unknown', answersNeeded: 15 });
  });

  test('a good mock makes a learner ready, and months away wear that down', () => {
    const progress = sit(taught, 'a', paper);
    expect(readiness(progress).level).toBe('ready');
    expect(readiness(progress, 200).low).toBeLessThan(readiness(progress).low);
  });

  test('questions that were met before, and answers with hints, earn nothing', () => {
    const failed = sit(taught, 'a', paper, () => false);
    expect(readiness(sit(sit(failed, 'b', paper), 'c', paper)).level).toBe('notYet');
    const log = sectionLogOf(
      answered('d', paper, () => true),
      pathway,
      new Date(NOON),
    );
    const hinted = { ...log, answers: log.answers.map((answer) => ({ ...answer, hints: 1 })) };
    expect(readiness(counted(taught, hinted, paper)).level).toBe('notYet');
  });

  test('full marks on one topic say little about those not tried', () => {
    const [topic] = exam.topics;
    const own = banks
      .flatMap(({ questions }) => questions)
      .filter(({ conceptId }) => topic.conceptIds.includes(conceptId));
    const { answers } = sectionLogOf(
      answered('a', own, () => true),
      pathway,
      new Date(NOON),
    );
    const lessons = conceptsOf(outline).flatMap((one) =>
      topic.conceptIds.includes(one.id) ? one.lessons : [],
    );
    const { level, topics } = readiness(
      counted(NO_PROGRESS, aLog('a', MONDAY, idsOf(lessons), { answers }), own),
    );
    expect(level).not.toBe('ready');
    expect(topics.toSorted((a, b) => b.share - a.share)[0].topic).toBe(topic);
  });

  test.each(Object.entries(SHAPES))(
    'in simulation, its range and its verdict hold: %s',
    (_, shape) => {
      const { held, readyPassed } = measureReadiness(shape, 400, 'tuning');
      expect(Math.abs(held - 0.8)).toBeLessThanOrEqual(0.05);
      expect(readyPassed).toBeGreaterThanOrEqual(0.9);
    },
    60_000,
  );
});

describe('aiming at the day', () => {
  const examDate = addDays(MONDAY, 56);
  const aimed = { examDate, requiredAssessmentIds: [] };

  test('every planned day before the exam has work, and the finish date does not move', () => {
    const live = liveOn(MONDAY, NO_PROGRESS, { examDate, sessionMinutes: 30 });
    expect(new Set(live.timetable.map(({ date }) => date)).size).toBe(24);
    expect(new Set(live.timetable.map(({ kind }) => kind)).size).toBe(4);
    expect(live.finishDate).toBe(liveOn(MONDAY, NO_PROGRESS, { sessionMinutes: 30 }).finishDate);
  });

  test('marks lost in a mock are practised first and most, in mixed rounds', () => {
    const roundsAfter = (knows) =>
      liveOn(MONDAY, sit(taught, 'a', draw('a'), knows), aimed)
        .timetable.filter(({ kind }) => kind === 'practice')
        .map(({ concepts }) => idsOf(concepts));
    const weak = 'food-safety-storage';
    const rounds = roundsAfter(({ conceptId }) => conceptId !== weak);
    const turns = (all) => all.filter((round) => round.includes(weak)).length;
    expect(rounds[0][0]).toBe(weak);
    expect(turns(rounds)).toBeGreaterThan(turns(roundsAfter(() => true)));
    expect(rounds.every((round) => new Set(round).size === 3)).toBe(true);
  });

  test('a round that is done leaves the day clear', () => {
    const log = aLog('r', MONDAY, [], { kind: 'revision', revisitedConceptIds: ['food-safety-law'] });
    expect(
      [taught, counted(taught, log)].map((progress) => liveOn(MONDAY, progress, aimed).dueToday),
    ).toEqual([1, 0]);
  });

  test('with too little time, the lessons worth most come first and the rest are named', () => {
    const soon = addDays(MONDAY, 14);
    const [short, plain] = [{ examDate: soon }, {}].map((changes) => liveOn(MONDAY, NO_PROGRESS, changes));
    const [left, leftInOrder] = [short, plain].map(({ timetable }) => leftOutOf(outline, timetable, soon));
    const lessonsLate = ({ timetable }) =>
      timetable.flatMap(({ date, segment }) => (date > soon && segment?.lessons) || []);
    expect(lessonsLate(short)).toHaveLength(lessonsLate(plain).length);
    expect(left.labels).toHaveLength(new Set(lessonsLate(short).map(({ conceptId }) => conceptId)).size);
    expect(left.marks).toBeLessThan(leftInOrder.marks);
    expect([short.segments[0], short.finishDate]).toEqual([plain.segments[0], plain.finishDate]);
  });
});

test('a beginner is led to the first quiz, and to a mock paper only with an exam ahead', () => {
  const suggested = (examDate) => nextStepOf(liveOn(MONDAY, NO_PROGRESS, { examDate })).kind;
  expect([null, addDays(MONDAY, -1), addDays(MONDAY, 60)].map(suggested)).toEqual([
    'assessment',
    'assessment',
    'mock',
  ]);
});
