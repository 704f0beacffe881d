import { atLocalTime, daysBetween } from '@stepwell/domain/core/dates';
import { lessonsIn } from '@stepwell/domain/courses/outline';
import { deadlineAtRisk } from '@stepwell/domain/pathways/livePathway';
import { upcomingReminders } from '@stepwell/domain/pathways/reminders';
import { applyEvent } from '@stepwell/domain/progress/reducer';
import { NO_PROGRESS } from '@stepwell/domain/progress/state';
import { cardsDue, dueOn, memoryAfterRecall } from '@stepwell/domain/selfStudy/cards';
import { keyPointsOf, SELF_STUDY_AUTHOR, topicModules } from '@stepwell/domain/selfStudy/outline';
import { roundOnTopics } from '@stepwell/domain/selfStudy/round';
import { studyLogOf } from '@stepwell/domain/selfStudy/studyLog';
import { comingUp, sessionsBefore, topicsOf } from '@stepwell/domain/selfStudy/topics';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { aLivePathway, aLog, anOutline, aPathwayCourse, eventOf } from '../../../test/support/livePathways';
import { aStudyCard } from '../../../test/support/studyCards';

const MONDAY = '2027-01-11';
const at = (date, time = '12:00') => atLocalTime(date, time).getTime();
const skills = ['cells', 'enzymes', 'genes', 'plants'].map((id) => ({
  skill: { id, name: id, group: 'Biology', essential: true },
  notes: { id, name: id, description: '', curriculumLessons: [] },
}));
const course = aPathwayCourse(
  { examDate: '2027-01-12' },
  { ...anOutline(), builtIn: false, author: SELF_STUDY_AUTHOR, modules: topicModules(skills) },
);
const studied = (progress, date, topicIds, kind = 'selfStudy') =>
  applyEvent(
    progress,
    eventOf(
      studyLogOf(`${kind}-${date}`, course.pathway, { kind, topicIds, minutes: 45, endedAt: at(date) }),
      course,
    ),
    course,
  );

describe('logged study', () => {
  const after = studied(studied(NO_PROGRESS, MONDAY, ['cells', 'enzymes']), '2027-01-12', ['cells'], 'cards');

  it('grows the streak and the Mind Palace', () => {
    expect(after.summary.streak.current).toBe(2);
    expect(after.summary.totals).toMatchObject({ concepts: 2, links: 1, minutes: 90, revisions: 1 });
    expect(after.pathways.p.minutesLogged).toBe(90);
  });

  it('claims no lesson, tutor, mastery, finish or insight', () => {
    expect(after.summary.totals).toMatchObject({ lessons: 0, tutorsMet: [], pathwaysCompleted: 0 });
    expect(after.summary.learner).toEqual(NO_PROGRESS.summary.learner);
    expect(after.concepts.cells).toMatchObject({ mastery: 0, shownOn: null });
    const live = aLivePathway(MONDAY, course, after);
    expect(live).toMatchObject({ selfStudy: true, status: 'active', timetable: [], courseMap: { share: 0 } });
    expect(deadlineAtRisk(live)).toBeNull();
  });

  it('is the day’s planned session and ends its reminder, which a round of cards does not', () => {
    const monday = (progress) => {
      const live = aLivePathway(MONDAY, course, progress);
      return { due: live.dueToday, ...upcomingReminders([live], atLocalTime(MONDAY))[0] };
    };
    expect(monday(studied(NO_PROGRESS, MONDAY, ['cells'], 'cards'))).toMatchObject({
      due: 1,
      at: at(MONDAY, '19:00'),
      body: 'Baker (preparation): about 10 minutes.',
    });
    expect(monday(after)).toMatchObject({ due: 0, at: at('2027-01-13', '19:00') });
  });
});

describe('the plan', () => {
  const ratings = { cells: 'confident', genes: 'partly', plants: 'notYet' };
  const planOn = (progress) => {
    const live = aLivePathway(MONDAY, course, progress);
    return comingUp(live, topicsOf(live, ratings, progress.concepts), 4).map(
      ({ date, topic }) => `${date.slice(8)} ${topic.id}`,
    );
  };

  it('starts with the least sure topic, and gives each unsure one a turn', () => {
    expect(planOn(NO_PROGRESS)).toEqual(['11 plants', '13 genes', '15 enzymes', '18 plants']);
  });

  it('holds still when it is followed', () => {
    expect(planOn(studied(NO_PROGRESS, MONDAY, ['plants'])).slice(0, 3)).toEqual(
      planOn(NO_PROGRESS).slice(1),
    );
  });

  it('does not count the exam’s own day', () => {
    expect(sessionsBefore('2027-01-18', MONDAY, course.pathway, 20)).toBe(3);
  });
});

describe('a card', () => {
  it('comes back on a later day, sooner if it was forgotten, and within what the rules accept', () => {
    fc.assert(
      fc.property(fc.array(fc.constantFrom('forgot', 'partly', 'knew'), { maxLength: 15 }), (recalls) => {
        let [card, today] = [aStudyCard('a'), MONDAY];
        for (const recall of recalls) {
          expect(cardsDue([card], today)).toEqual([card]);
          const graded = (grade) => ({ ...card, memory: memoryAfterRecall(card, grade, at(today, '21:00')) });
          expect(graded('forgot').memory.dueAt).toBeLessThanOrEqual(graded('knew').memory.dueAt);
          card = graded(recall);
          expect(card.memory.difficulty).toBeGreaterThanOrEqual(1);
          expect(card.memory.difficulty).toBeLessThanOrEqual(10);
          expect(daysBetween(today, dueOn(card, today))).toBeGreaterThan(0);
          today = dueOn(card, today);
        }
      }),
    );
  });

  it('stands for its topic in revision, and a topic with none is recalled whole', () => {
    const topics = topicsOf(aLivePathway(MONDAY, course), {}, {}).slice(0, 2);
    const cards = Array.from({ length: 20 }, (_, place) => aStudyCard(`c${place}`));
    expect(roundOnTopics(topics, cards).map(({ card, topic }) => card?.id ?? topic.id)).toEqual([
      'c0',
      'c1',
      'c2',
      'c3',
      'c4',
      'enzymes',
    ]);
  });
});

it('takes key points from a syllabus, a curriculum or a description, and never makes one up', () => {
  const notes = { name: 'Cells', description: 'Name the parts. Use a microscope.' };
  expect(keyPointsOf({ ...notes, keyPoints: ['Organelles'] })).toEqual(['Organelles']);
  expect(keyPointsOf({ ...notes, curriculumLessons: [{ title: 'Plant cells', outcome: '' }] })).toEqual([
    'Plant cells',
  ]);
  expect(keyPointsOf(notes)).toEqual(['Name the parts.', 'Use a microscope.']);
  expect(keyPointsOf({ name: 'Cells', description: 'Cells' })).toEqual([]);
});

it('opens a study guide as self-study, with its topics, progress and tasks', () => {
  const guide = aPathwayCourse(
    { heldConceptIds: ['m0c1'] },
    { ...anOutline(), builtIn: false, author: { id: 'study-guide', notice: 'No AI model.' } },
  );
  const progress = applyEvent(NO_PROGRESS, eventOf(aLog('old', MONDAY, ['m0c0l0']), guide), guide);
  const live = aLivePathway(MONDAY, guide, progress);
  expect(live).toMatchObject({
    selfStudy: true,
    status: 'active',
    segments: [],
    progress: { lessonsDone: ['m0c0l0'] },
  });
  expect(live.courseMap.lessonsDone).toBe(1);
  expect(lessonsIn(live.outline)).toEqual([]);
  expect(live.outline.modules[0].assessments).toEqual(guide.outline.modules[0].assessments);
  expect(topicsOf(live, {}, progress.concepts).slice(0, 2)).toMatchObject([
    { studiedAt: expect.any(Number), rating: null },
    { studiedAt: null, rating: 'confident' },
  ]);
  expect(
    aLivePathway(MONDAY, { ...guide, pathway: { ...guide.pathway, status: 'completed' } }, progress).status,
  ).toBe('completed');
});
