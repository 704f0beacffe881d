import { makeGetQuiz } from '@stepwell/backend/assessments/getQuiz';
import {
  bankKeys,
  issueBank,
  questionsToIssue,
  readIssuedBank,
} from '@stepwell/backend/assessments/quizBanks';
import { userRef } from '@stepwell/backend/core/documents';
import { outlineRef, readParts } from '@stepwell/backend/courses/store';
import { progressRefs } from '@stepwell/backend/progress/records';
import { drawQuiz } from '@stepwell/domain/assessments/draw';
import { DAY_MS, MINUTE_MS } from '@stepwell/domain/core/dates';
import { assessmentsOf, conceptsOf } from '@stepwell/domain/courses/outline';
import { rightResponse } from '@stepwell/domain/questions/score';
import { needHelpView, workView } from '@stepwell/domain/teams/reviewViews';
import { queueView } from '@stepwell/domain/teams/views';
import { describe, expect, it } from 'vitest';
import { disputeAttempt, handIn, prepareAttempt, submitAttempt } from '../../dev/seed/attempts';
import { nextSegmentLog, reviseFor, sendLog } from '../../dev/seed/study';
import { assignedPathwayCourse, assignGoal, createTeam, takeLessons } from '../../dev/seed/teamCalls';
import { loadCourse } from '../../scripts/content/loadCourse';
import { teamBackend } from '../support/teamBackend';

const { ports, db, clock, goal, courseId, newTeam, read, change } = await teamBackend();
const whole = loadCourse('food-safety').outline;
const [firstModule] = whole.modules;
const STAGED = assessmentsOf(whole).find(({ form }) => form === 'staged');
const [QUIZ] = firstModule.assessments;
const WRITTEN = firstModule.assessments.find(({ type, form }) => type === 'scenario' && !form);
await outlineRef(db, courseId).update({
  modules: [{ ...firstModule, assessments: [QUIZ, WRITTEN, STAGED] }],
});

function working(ann, course) {
  return {
    course,
    open: () => makeGetQuiz(ports).run(ann, { pathwayId: course.pathway.id, assessmentId: QUIZ.id }),
    prepare: (shareRight) => prepareAttempt(ports, ann, course, QUIZ.id, { shareRight }),
    submit: (shareRight, { id } = QUIZ) => submitAttempt(ports, ann, course, id, { shareRight }),
    revise: () => reviseFor(ports, ann, course, QUIZ.id),
    lessonsDone: async () =>
      (await progressRefs(db, ann.uid).pathways.doc(course.pathway.id).get()).get('lessonsDone') ?? [],
  };
}

async function annAtWork(terms = {}) {
  const { members, manager, teamId, assign, records } = await newTeam('Ann');
  const [ann] = members;
  const assigned = await assign(terms);
  const waiting = async () => (await read(manager, queueView, { view: 'queue', teamId })).rows[0];
  return {
    ...working(ann, await assigned.pathwayCourse(ann)),
    ann,
    records,
    editTerms: (edited) => assign(edited, assigned.key.assignmentId),
    row: async () => (await assigned.rows())[0],
    needHelp: async () => (await read(manager, needHelpView, { view: 'needHelp', teamId })).rows,
    review: async () =>
      (await read(manager, workView, { view: 'work', teamId, reviewId: (await waiting()).id })).work,
    async decide(approved, comment = '') {
      const { id: reviewId, attemptId } = await waiting();
      await change(manager, {
        action: 'decide',
        teamId,
        reviewId,
        attemptId,
        decision: { approved, comment },
      });
    },
    async inOwnTeam() {
      const key = await assignGoal(ports, await createTeam(ports, ann, 'Mine', [ann]), {
        ...goal,
        dueDate: '2028-06-30',
      });
      return working(ann, await assignedPathwayCourse(ports, ann, key));
    },
  };
}

describe('a sealed quiz', () => {
  it('Promise: a guesser has seven papers in 30 days across all teams, and the manager is told after three', async () => {
    const work = await annAtWork();
    const own = await work.inOwnTeam();
    const end = clock.time + 30 * DAY_MS;
    const [scores, told] = [[], []];
    for (let tries = 0; clock.time <= end; tries += 1) {
      const [here, there] = tries % 2 ? [own, work] : [work, own];
      const { score, mark } = await here.submit(1 / 4);
      expect(mark).toEqual({ kind: 'quiz', concepts: [], questions: null });
      scores.push(score);
      told.push((await work.needHelp()).length);
      await there.revise();
      const { questions, hold } = await there.open();
      expect(questions).toEqual([]);
      clock.time = hold.until;
    }
    expect(scores).toEqual([25, ...Array(6).fill(null)]);
    expect(told).toEqual([0, 0, 1, 1, 1, 1, 1]);

    await work.submit(1);
    expect(await work.row()).toMatchObject({
      attempts: 8,
      results: [{ score: 100, attempts: 8, otherPapers: 3 }],
    });
    expect(await work.needHelp()).toEqual([]);
  });

  it('needs real revision of the weakest topics as well as the wait, and leaves no topic marks in mastery', async () => {
    const { ann, course, open, submit, revise } = await annAtWork();
    await revise();
    expect(await submit(2 / 3)).toMatchObject({ status: 'failed', score: 66 });
    const concepts = await progressRefs(db, ann.uid).concepts.get();
    expect(new Set(concepts.docs.map((each) => each.get('mastery'))).size).toBe(1);
    expect((await open()).hold.until).toBe(clock.time + 10 * MINUTE_MS);

    clock.time += DAY_MS;
    const log = await nextSegmentLog(ports, course, '2027-01-12');
    await sendLog(ports, ann, {
      ...log,
      kind: 'revision',
      revisitedConceptIds: QUIZ.conceptIds,
      answers: [],
    });
    expect((await open()).hold.reviseIds).not.toEqual([]);
    await revise();
    expect((await submit(3 / 4)).mark.concepts).toHaveLength(3);
  });

  it('keeps an abandoned paper in every team, marks it once, and then asks other questions', async () => {
    const work = await annAtWork();
    const own = await work.inOwnTeam();
    const paper = await work.open();
    expect(await own.open()).toEqual(paper);
    const queuedOffline = [await own.prepare(0), await work.prepare(0), await work.prepare(0)];
    const marked = [];
    for (const each of queuedOffline) marked.push(await handIn(ports, work.ann, each));
    expect(marked.map(({ status }) => status)).toEqual(['failed', 'notCounted', 'notCounted']);

    await work.revise();
    clock.time += 10 * MINUTE_MS;
    const next = await work.open();
    expect(new Set([...paper.questions, ...next.questions].map(({ id }) => id)).size).toBe(24);
  });

  it('shows a paper from long ago apart from this round’s attempts', async () => {
    const work = await annAtWork();
    await (await work.inOwnTeam()).submit(1);
    clock.time += 150 * DAY_MS;
    await work.submit(1);
    expect((await work.row()).results).toMatchObject([{ attempts: 1, otherPapers: 1 }]);
  });

  it('replaces an unused paper only once it is old and its bank has changed', async () => {
    const [work, unchanged] = [await annAtWork(), await annAtWork()];
    const [paper, kept] = [await work.open(), await unchanged.open()];
    const [held] = (await userRef(db, work.ann.uid).collection('sealedPapers').get()).docs;
    const bank = await readIssuedBank(db, courseId, held.get('bankVersion'));
    const earlierBank = { ...bank, questions: bank.questions.toReversed() };
    await held.ref.update({ bankVersion: await issueBank(db, courseId, earlierBank) });
    expect(await work.open()).toEqual(paper);

    clock.time += 121 * DAY_MS;
    expect(await unchanged.open()).toEqual(kept);
    const fresh = await work.open();
    expect(fresh.version).not.toBe(paper.version);
    expect(await work.open()).toEqual(fresh);
    expect((await work.submit(1)).status).toBe('passed');
  });

  it('marks an old paper that was answered before it was replaced, and spends the new one with it', async () => {
    const work = await annAtWork();
    const offline = await work.prepare(0);
    const [held] = (await userRef(db, work.ann.uid).collection('sealedPapers').get()).docs;
    const bank = await readIssuedBank(db, courseId, held.get('bankVersion'));
    const earlierBank = { ...bank, questions: bank.questions.toReversed() };
    await held.ref.update({ bankVersion: await issueBank(db, courseId, earlierBank) });

    clock.time += 121 * DAY_MS;
    const onNewPaper = await work.prepare(1);
    expect(onNewPaper.bankVersion).not.toBe(offline.bankVersion);
    expect((await handIn(ports, work.ann, offline)).status).toBe('failed');
    expect((await handIn(ports, work.ann, onNewPaper)).status).toBe('notCounted');
  });

  it('marks a paper that 1.0.0 drew offline, but gives no way round a wait', async () => {
    async function drawingOnPhone() {
      const { ann, course, prepare } = await annAtWork();
      const questions = questionsToIssue(await readParts(db, courseId, bankKeys(QUIZ, true)), course.pathway);
      const wholeBank = await issueBank(db, courseId, { assessmentId: QUIZ.id, sealed: true, questions });
      const blank = await prepare(0);
      const [held] = (await userRef(db, ann.uid).collection('sealedPapers').get()).docs;
      return async (number, respond, bankVersion = wholeBank) => {
        const answers = drawQuiz(questions, ann.uid, number).map((each) => ({
          questionId: each.id,
          response: respond(each),
        }));
        const handed = {
          id: crypto.randomUUID(),
          number,
          answers,
          bankVersion: bankVersion ?? held.get('bankVersion'),
        };
        return (await handIn(ports, ann, { ...blank, ...handed })).status;
      };
    }
    expect(await (await drawingOnPhone())(1, rightResponse)).toBe('passed');
    const send = await drawingOnPhone();
    expect(await send(1, rightResponse, null)).toBe('notCounted');
    expect(await send(1, () => [])).toBe('failed');
    expect(await send(2, rightResponse)).toBe('notCounted');
  });
});

describe('a log', () => {
  it.each(['marked-', 'attempt-marked-', ''])(
    'named "%s" and an attempt’s id hides nothing',
    async (prefix) => {
      const { ann, course, prepare, row } = await annAtWork();
      const failing = await prepare(0);
      await sendLog(ports, ann, {
        ...(await nextSegmentLog(ports, course, '2027-01-11')),
        id: prefix + failing.id,
      });
      await handIn(ports, ann, failing);
      expect(await row()).toMatchObject({ results: [{ attempts: 1, score: 0 }] });
    },
  );

  it('credits a lesson only with an answer of its own, sent now or when the lesson was left', async () => {
    const { ann, course, lessonsDone } = await annAtWork();
    const log = await nextSegmentLog(ports, course, '2027-01-11');
    const send = (changes) => sendLog(ports, ann, { ...log, id: crypto.randomUUID(), ...changes });
    const lessonIds = conceptsOf(course.outline).flatMap(({ lessons }) => lessons.map(({ id }) => id));
    await send({ lessonIds, answers: [] });
    await send({ lessonIds, answers: log.answers.map((answer) => ({ ...answer, response: [] })) });
    expect(await lessonsDone()).toEqual([]);
    await send({ lessonIds, answers: [log.answers[0], log.answers[0]] });
    expect(await lessonsDone()).toEqual(lessonIds.slice(0, 1));

    await send({ lessonIds: [], completed: false });
    await send({ lessonIds: [lessonIds[1]], answers: [] });
    expect(await lessonsDone()).toEqual(lessonIds.slice(0, 2));
  });

  it('adds to mastery and the lesson total once, however many pathways teach the lesson', async () => {
    const work = await annAtWork();
    const { summary, concepts } = progressRefs(db, work.ann.uid);
    const earned = async () => [
      (await summary.get()).get('totals.lessons'),
      ...(await concepts.get()).docs.map((each) => each.get('mastery')),
    ];
    await takeLessons(ports, work.ann, (await work.inOwnTeam()).course);
    const once = await earned();
    await takeLessons(ports, work.ann, work.course);
    expect(await earned()).toEqual(once);
    expect(await work.lessonsDone()).toHaveLength(once[0]);
  });
});

describe('a required scenario', () => {
  const SCENARIOS = { extraProof: ['scenario'] };

  it('in stages counts only once a person has signed it, with no score', async () => {
    const { submit, row, review, decide } = await annAtWork(SCENARIOS);
    expect(await submit(1, STAGED)).toMatchObject({ status: 'needsReview' });
    expect((await row()).results[2]).toMatchObject({ passed: false, score: null });
    await decide(false, 'Tell me why.');
    await submit(1, STAGED);
    expect(await review()).toMatchObject({
      mark: { kind: 'staged' },
      returned: { number: 1, comment: 'Tell me why.', reviewerName: 'Priya Nair' },
    });
    await decide(true);
    const signedOff = { name: 'Priya Nair', at: clock.time };
    expect((await row()).results[2]).toMatchObject({ passed: true, score: null, signedOff });
  });

  it('is not met by a practice pass from before it was required', async () => {
    const { submit, editTerms, row } = await annAtWork();
    expect(await submit(1, STAGED)).toMatchObject({ status: 'passed' });
    await editTerms(SCENARIOS);
    expect((await row()).results[2]).toMatchObject({ passed: false, score: null, attempts: 1 });
  });

  it('in words needs a person once its key points have been seen anywhere', async () => {
    const work = await annAtWork(SCENARIOS);
    await (await work.inOwnTeam()).submit(0, WRITTEN);
    expect(await work.submit(1, WRITTEN)).toMatchObject({
      status: 'needsReview',
      reviewReason: 'seenAnswers',
    });
    expect((await work.row()).results[1]).toMatchObject({ passed: false, score: null });
    expect(await (await annAtWork(SCENARIOS)).submit(1, WRITTEN)).toMatchObject({ status: 'passed' });
  });

  it('leaves an overruled mark out of the record and its score', async () => {
    const { ann, course, submit, decide, records } = await annAtWork(SCENARIOS);
    const low = await submit(1 / 4, WRITTEN);
    expect(low.score).toBeLessThan(50);
    await disputeAttempt(ports, ann, low, 'I did say it.');
    await decide(true);
    await submit(1, STAGED);
    await decide(true);
    await submit(11 / 12);
    await takeLessons(ports, ann, course);
    const signed = { passed: true, score: null, signedOff: { name: 'Priya Nair' } };
    expect(await records()).toMatchObject([{ score: 91, results: [{ score: 91 }, signed, signed] }]);
  });
});
