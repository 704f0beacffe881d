import { makeReportMistake, MOST_REPORTS_A_DAY } from '@stepwell/backend/courses/reports';
import { outlineRef } from '@stepwell/backend/courses/store';
import { DAY_MS } from '@stepwell/domain/core/dates';
import { ukDateOf } from '@stepwell/domain/core/ukTime';
import {
  MAX_QUOTE_LENGTH,
  MAX_REPORT_NOTE_LENGTH,
  type MistakeReport,
} from '@stepwell/domain/courses/callables';
import { describe, expect, it } from 'vitest';
import { runReportsCommand } from '../../scripts/reports/commands';
import { courseBackend } from '../support/courseBackend';

const { db, clock, ports, signUp, newCourse, jobsAsked, written } = await courseBackend();
const LESSON = { kind: 'lesson', id: 'percentages-l1' } as const;
const BANK = { kind: 'bank', id: 'percentages' } as const;

const operator = (...words: string[]) => runReportsCommand(db, words);

async function learnerOnNewCourse() {
  const [courseId, learner] = await Promise.all([newCourse(), signUp()]);
  const usual = { id: 'r1', courseId, part: LESSON, questionId: null, note: 'The tip is wrong.' };
  const report = (changes: Partial<MistakeReport> = {}) =>
    makeReportMistake(ports).run(learner, { ...usual, ...changes });
  return { courseId, uid: learner.uid, report };
}

describe('reporting a mistake', () => {
  it('is stored once however often it is sent, listed without its author, and deleted with them', async () => {
    const { courseId, uid, report } = await learnerOnNewCourse();
    await report({ note: 'The tip\u001b[2J\nis wrong.' });
    await report();
    const list = await operator('list');
    expect(list).toContain(
      `${courseId}/lesson/percentages-l1  (1 report)\n  2027-01-11  The tip [2J is wrong.`,
    );
    expect(list).not.toContain(uid);

    await db.recursiveDelete(db.doc(`users/${uid}`));
    expect(await operator()).not.toContain(courseId);
  });

  it('refuses a blank note, a long note and a part that the course does not have', async () => {
    const { report } = await learnerOnNewCourse();
    await expect(report({ note: ' ' })).rejects.toThrow('Tell us what is wrong.');
    await expect(report({ note: 'x'.repeat(MAX_REPORT_NOTE_LENGTH + 1) })).rejects.toThrow(
      'characters or fewer',
    );
    await expect(report({ part: { kind: 'lesson', id: 'other' } })).rejects.toMatchObject({
      kind: 'notFound',
    });
  });

  it('has a daily limit, which a resent report does not meet', async () => {
    const { report } = await learnerOnNewCourse();
    for (let sent = 0; sent < MOST_REPORTS_A_DAY; sent += 1) await report({ id: `r${sent}` });
    await expect(report({ id: 'extra' })).rejects.toMatchObject({ kind: 'limit' });
    expect(await report({ id: 'r0' })).toEqual({});
    clock.time += DAY_MS;
    expect(await report({ id: 'extra' })).toEqual({});
  });
});

it.each(['reply', 'mark'])(
  'keeps a reported %s under its author, for the operator to read and close',
  async (about) => {
    const [courseId, learner] = await Promise.all([newCourse(), signUp()]);
    const sent = {
      id: 'r1',
      about,
      courseId,
      itemId: 'coach',
      note: 'Rude.',
      quote: 'No\u001b[2J.',
      ownWords: 'Why?',
    };
    const report = (changes = {}) => makeReportMistake(ports).run(learner, { ...sent, ...changes });
    await expect(report({ quote: 'x'.repeat(MAX_QUOTE_LENGTH + 1) })).rejects.toMatchObject({
      kind: 'invalid',
    });
    await expect(report({ courseId: 'other' })).rejects.toMatchObject({ kind: 'notFound' });
    await report();
    expect((await db.doc(`users/${learner.uid}/mistakeReports/r1`).get()).data()).toMatchObject(sent);

    const item = `${about}:${courseId}/coach`;
    expect(await operator()).toContain(`${item}  (1 report)`);
    expect(await operator('show', item)).toBe(
      `${ukDateOf(clock.time)}  Rude.\n  Quoted by their device: No [2J.\n  Their own words: Why?`,
    );
    expect(await operator('dismiss', item)).toBe('Closed 1 report.');
  },
);

describe('the operator', () => {
  it('reads and withdraws a lesson, which is then written again', async () => {
    const { courseId, uid, report } = await learnerOnNewCourse();
    const item = `${courseId}/lesson/${LESSON.id}`;
    await written(uid, courseId, [LESSON]);
    await report();
    expect(await operator('show', item)).toContain('The tip is £6.');
    expect(await operator('withdraw', item)).toContain('Closed 1 report.');
    await expect(operator('withdraw', item)).rejects.toMatchObject({ kind: 'notFound' });
    await written(uid, courseId, [LESSON]);
    expect(jobsAsked()).toEqual(['lesson', 'lesson']);
  });

  it('withdraws a lesson’s questions with it, and no others', async () => {
    const { courseId, uid } = await learnerOnNewCourse();
    const [, before] = await written(uid, courseId, [LESSON, BANK]);
    await operator('withdraw', `${courseId}/lesson/${LESSON.id}`);
    const [after] = await written(uid, courseId, [BANK]);
    const kept = after.questions.filter(({ id }) => before.questions.some((old) => old.id === id));
    expect(kept).toEqual(before.questions.filter(({ id }) => !id.startsWith(LESSON.id)));
    expect(after.questions).toHaveLength(before.questions.length);
  });

  it('withdraws one question: the rest keep their ids, and its replacement has a new one', async () => {
    const { courseId, uid } = await learnerOnNewCourse();
    const bank = async (using = ports) => (await written(uid, courseId, [BANK], using))[0]?.questions ?? [];
    const [faulty, ...others] = await bank();
    await operator('withdraw', `${courseId}/bank/percentages/${faulty?.id}`);
    expect(await bank({ ...ports, author: null })).toEqual(others);

    const mended = await bank();
    expect(mended.slice(0, -1)).toEqual(others);
    expect(mended.at(-1)).toMatchObject({
      difficulty: 1,
      id: expect.stringContaining(faulty.id.replace(/-q\w+$/, '-q')),
    });
    expect(mended.map(({ id }) => id)).not.toContain(faulty?.id);
    expect(await bank()).toEqual(mended);
  });

  it('is sent to content/ for a built-in course, and can dismiss its reports', async () => {
    const { courseId, report } = await learnerOnNewCourse();
    await outlineRef(db, courseId).update({ builtIn: true });
    await report({ part: BANK, questionId: 'q1' });
    await expect(operator('withdraw', `${courseId}/bank/percentages/q1`)).rejects.toThrow('content/');
    expect(await operator('dismiss', `${courseId}/bank/percentages`)).toBe('Closed 1 report.');
  });

  it.each(['withdraw', 'remove a/lesson/b', 'show a/chapter/b', 'show a/bank/b/c/d'])(
    'is shown the usage for "%s"',
    async (line) => {
      await expect(operator(...line.split(' '))).rejects.toThrow('Usage:');
    },
  );
});
