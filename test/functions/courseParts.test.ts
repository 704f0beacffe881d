import { makeGetCourseParts } from '@stepwell/backend/courses/getCourseParts';
import { outlineRef } from '@stepwell/backend/courses/store';
import { getCourseParts, MAX_PARTS_PER_CALL } from '@stepwell/domain/courses/callables';
import { describe, expect, it } from 'vitest';
import { courseBackend } from '../support/courseBackend';
import { dataIn, jobOf } from '../support/courseModel';

const { db, now, ports, server, signUp, newCourse, jobsAsked, written } = await courseBackend();
const sam = await signUp('Samira');

const key = (kind, id) => ({ kind, id });
const LESSON = key('lesson', 'percentages-l1');

async function get(courseId, keys, using = ports) {
  return getCourseParts.output.parse(await makeGetCourseParts(using).run(sam, { courseId, keys })).parts;
}

const jobsQuoting = (words) => server.requests.filter(({ text }) => text.includes(words)).map(jobOf);

describe('writing a lesson', () => {
  it('is grounded in the level and the curriculum, with nothing about the learner', async () => {
    const courseId = await newCourse();
    await written(sam.uid, courseId, [LESSON, key('bank', 'percentages')]);
    for (const fact of ['Level 2', 'I can work with ten per cent.', 'To find 20%, divide by 20.']) {
      expect(server.requests[0]?.text).toContain(fact);
    }
    const collections = await outlineRef(db, courseId).listCollections();
    const stored = (await Promise.all(collections.map((each) => each.get()))).flatMap(({ docs }) => docs);
    expect(stored).toHaveLength(2);
    expect(JSON.stringify([server.requests, stored.map((part) => part.data())])).not.toMatch(
      new RegExp(`Samira|${sam.uid}`),
    );
  });

  it('takes one request where there is no curriculum, and the rest of its concept is written from it', async () => {
    const courseId = await newCourse();
    await written(sam.uid, courseId, [key('lesson', 'discounts-l1')]);
    expect(jobsAsked()).toEqual(['lesson']);

    const [bank] = await written(sam.uid, courseId, [key('bank', 'discounts')]);
    expect(jobsQuoting('Build 15% from 10% and 5%.').sort().join()).toBe(
      'lesson,lesson,questions,questions,questions',
    );
    expect(
      bank.questions
        .map(({ id, difficulty }) => `${id.split('-')[1]}:${difficulty}`)
        .sort()
        .join(),
    ).toBe('l1:1,l1:2,l1:3,l2:1,l2:2,l2:3,l3:1,l3:2,l3:3');
  });

  it('follows the plan that 1.0.0 stored, and is not held up by a claim that it left', async () => {
    const courseId = await newCourse();
    const lessons = [1, 2, 3].map((place) => ({
      title: `Lesson ${place}`,
      outcome: 'I can find a discount.',
      keyPoints: [`Planned point ${place}.`],
      keywords: [],
      misconceptions: [],
    }));
    await db
      .doc(`courses/${courseId}/lessonPlans/discounts`)
      .set({ v: 1, author: ports.author.authorship, lessons });
    await db.doc(`claims/${courseId}_lesson_discounts-l2`).set({ v: 1, expiresAt: now() + 30_000 });
    expect(await written(sam.uid, courseId, [key('lesson', 'discounts-l2')])).toMatchObject([
      { kind: 'lesson' },
    ]);
    expect([jobsAsked(), jobsQuoting('Planned point 2.')]).toEqual([['lesson'], ['lesson']]);
  });
});

describe('assessments', () => {
  it('writes each kind of brief, and keeps key points on the server', async () => {
    const courseId = await newCourse();
    const types = ['scenario', 'portfolio', 'practical'];
    const keys = types.map((type) => key('brief', `m-percentages-${type}`));
    const stored = await written(sam.uid, courseId, keys);
    const shown = await get(courseId, keys);
    expect(shown).toMatchObject(types.map((type) => ({ brief: { type } })));
    expect(JSON.stringify(shown)).not.toContain('Find ten per cent first');
    expect(JSON.stringify(stored)).toContain('Find ten per cent first');
  });

  it('writes sealed questions that differ from the open ones, and never sends them', async () => {
    const courseId = await newCourse();
    const [bank] = await written(sam.uid, courseId, [key('bank', 'percentages')]);
    const [sealed] = await written(sam.uid, courseId, [key('sealed', 'percentages')]);
    expect(sealed?.questions.length).toBeGreaterThanOrEqual(6);
    expect(new Set(sealed?.questions.map(({ difficulty }) => difficulty)).size).toBe(3);
    const avoided = server.requests.map((request) => dataIn(request, 'alreadyAsked'));
    expect(avoided).toContainEqual(bank?.questions.map(({ prompt }) => prompt).reverse());
    await expect(get(courseId, [key('sealed', 'percentages')])).rejects.toMatchObject({ kind: 'forbidden' });
  });

  it('writes a placement set without writing any bank', async () => {
    const courseId = await newCourse();
    const [placement] = await written(sam.uid, courseId, [key('placement', courseId)]);
    const threeEach = ['discounts', 'percentages', 'tills'].flatMap((id) => [id, id, id]);
    expect(placement?.questions.map(({ conceptId }) => conceptId).sort()).toEqual(threeEach);
    expect(jobsAsked().join()).toBe('questions,questions,questions,solve,solve,solve');
  });
});

describe('refusals', () => {
  it('refuses an unknown course, an unknown part and too many keys before any writing', async () => {
    const courseId = await newCourse();
    await expect(get('nothing', [LESSON])).rejects.toMatchObject({ kind: 'notFound' });
    for (const unknown of [key('lesson', 'percentages-l9'), key('brief', 'm-percentages-quiz')]) {
      await expect(get(courseId, [LESSON, unknown])).rejects.toMatchObject({ kind: 'notFound' });
    }
    const tooMany = Array.from({ length: MAX_PARTS_PER_CALL + 1 }, () => LESSON);
    await expect(get(courseId, tooMany)).rejects.toMatchObject({ kind: 'invalid' });
    expect(jobsAsked()).toEqual([]);
  });

  it('still serves what is written when there is no model', async () => {
    const courseId = await newCourse();
    await written(sam.uid, courseId, [LESSON]);
    const noModel = { ...ports, author: null };
    expect(await get(courseId, [LESSON], noModel)).toMatchObject([{ kind: 'lesson' }]);
    await expect(get(courseId, [key('lesson', 'percentages-l2')], noModel)).rejects.toThrow('switched off');
  });
});
