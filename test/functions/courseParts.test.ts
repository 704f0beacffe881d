import type { CoursePorts } from '@stepwell/backend/courses/author';
import { CLAIM_MS } from '@stepwell/backend/core/claim';
import { ensureParts } from '@stepwell/backend/courses/ensureParts';
import { makeGetCourseParts } from '@stepwell/backend/courses/getCourseParts';
import { readParts } from '@stepwell/backend/courses/store';
import { DEFAULT_AI_LIMITS } from '@stepwell/domain/ai/budget';
import { getCourseParts, MAX_PARTS_PER_CALL } from '@stepwell/domain/courses/callables';
import type { PartKey, PartKind } from '@stepwell/domain/courses/part';
import { describe, expect, it, vi } from 'vitest';
import { courseBackend } from '../support/courseBackend';
import { courseModel, dataIn, jobOf, LESSON_BLOCKS } from '../support/courseModel';
import type { ScriptedReply } from '../support/modelServer';

const { db, clock, ports, server, signUp, newCourse, jobsAsked } = await courseBackend();
const sam = await signUp('Samira');

const key = <Kind extends PartKind>(kind: Kind, id: string) => ({ kind, id });
const LESSON = key('lesson', 'percentages-l1');

async function get(courseId: string, keys: PartKey[], caller = sam, using: CoursePorts = ports) {
  return getCourseParts.output.parse(await makeGetCourseParts(using).run(caller, { courseId, keys })).parts;
}

describe('writing a lesson', () => {
  it('happens once for twenty learners who open it together, and only one of them pays', async () => {
    const courseId = await newCourse();
    const learners = await Promise.all(Array.from({ length: 20 }, () => signUp()));
    server.willReply({ json: { blocks: LESSON_BLOCKS }, delayMs: 300 });
    const replies = await Promise.all(learners.map((learner) => get(courseId, [LESSON], learner)));

    expect(jobsAsked()).toEqual(['lesson']);
    expect(new Set(replies.map((parts) => JSON.stringify(parts))).size).toBe(1);
    const usage = await db.getAll(...learners.map(({ uid }) => db.doc(`users/${uid}/usage/ai`)));
    expect(usage.filter(({ exists }) => exists)).toHaveLength(1);
  });

  it('is grounded in the level and the curriculum, with nothing about the learner', async () => {
    await get(await newCourse(), [LESSON]);
    const text = server.requests[0]?.text;
    for (const fact of ['Level 2', 'I can work with ten per cent.', 'To find 20%, divide by 20.']) {
      expect(text).toContain(fact);
    }
    expect(text).not.toMatch(new RegExp(`Samira|${sam.uid}`));
  });

  it('shares one plan with its bank, and asks only its own questions', async () => {
    const [lesson, bank] = await get(await newCourse(), [
      key('lesson', 'discounts-l2'),
      key('bank', 'discounts'),
    ]);
    expect(jobsAsked()).toEqual(['lesson', 'plan', 'questions', 'solve']);
    const fromPlan = server.requests.filter(({ text }) => text.includes('Planned point 2.'));
    expect(fromPlan.map(jobOf).sort()).toEqual(['lesson', 'questions']);

    const questions = bank?.kind === 'bank' ? bank.questions : [];
    expect(questions.map(({ difficulty }) => difficulty)).toEqual([1, 2, 3, 1, 2, 3, 1, 2, 3]);
    const questionIds = questions.slice(3, 6).map(({ id }) => id);
    expect(lesson?.kind === 'lesson' && lesson.lesson.blocks).toContainEqual({
      type: 'question',
      questionIds,
    });
  });

  it('stores nothing after a failure, and can be tried again at once', async () => {
    const courseId = await newCourse();
    server.willReply(
      { text: '{"blocks":[{"type":"expl', finish: 'length' },
      { status: 500 },
      { status: 500 },
    );
    await expect(get(courseId, [LESSON])).rejects.toMatchObject({ kind: 'unavailable' });
    expect(await readParts(db, courseId, [LESSON])).toEqual([null]);
    expect((await db.collection('claims').get()).size).toBe(0);
    expect(await get(courseId, [LESSON])).toMatchObject([
      { lesson: { id: LESSON.id, title: 'Ten per cent' } },
    ]);
  });

  it('is taken over when its writer hangs, and the late result changes nothing', async () => {
    const courseId = await newCourse();
    const hung: ((reply: ScriptedReply) => void)[] = [];
    server.respondWith(() => new Promise((resolve) => hung.push(resolve)));
    const late = get(courseId, [LESSON]);
    await vi.waitFor(() => expect(hung).toHaveLength(1), { timeout: 20_000 });

    server.respondWith(courseModel());
    const afterExpiry = { ...ports, now: () => clock.time + CLAIM_MS };
    const taken = await get(courseId, [LESSON], sam, afterExpiry);
    hung[0]?.({ json: { blocks: [...LESSON_BLOCKS, { type: 'recap', points: ['Too late.'] }] } });
    expect(await late).toEqual(taken);
    expect(JSON.stringify(taken)).not.toContain('Too late.');
  });
});

describe('assessments', () => {
  it('writes each kind of brief, and keeps key points on the server', async () => {
    const courseId = await newCourse();
    const types = ['scenario', 'portfolio', 'practical'];
    const keys = types.map((type) => key('brief', `m-percentages-${type}`));
    const shown = await get(courseId, keys);
    expect(shown).toMatchObject(types.map((type) => ({ brief: { type } })));
    expect(JSON.stringify(shown)).not.toContain('Find ten per cent first');
    expect(JSON.stringify(await ensureParts(ports, sam.uid, courseId, keys))).toContain(
      'Find ten per cent first',
    );
  });

  it('writes sealed questions that differ from the open ones, and never sends them', async () => {
    const courseId = await newCourse();
    const [bank] = await ensureParts(ports, sam.uid, courseId, [key('bank', 'percentages')]);
    const [sealed] = await ensureParts(ports, sam.uid, courseId, [key('sealed', 'percentages')]);
    expect(sealed?.questions.map(({ difficulty }) => difficulty)).toEqual([1, 2, 2, 3]);
    const avoided = server.requests.map((request) => dataIn(request, 'alreadyAsked'));
    expect(avoided).toContainEqual(bank?.questions.map(({ prompt }) => prompt));
    await expect(get(courseId, [key('sealed', 'percentages')])).rejects.toMatchObject({ kind: 'forbidden' });
  });

  it('writes a placement set without writing any bank', async () => {
    const courseId = await newCourse();
    const [placement] = await ensureParts(ports, sam.uid, courseId, [key('placement', courseId)]);
    const threeEach = ['percentages', 'discounts', 'tills'].flatMap((id) => [id, id, id]);
    expect(placement?.questions.map(({ conceptId }) => conceptId)).toEqual(threeEach);
    expect(jobsAsked()).toEqual(['questions', 'solve']);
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

  it('keeps what the allowance covered, and still serves it over the limit or with no model', async () => {
    const [courseId, learner] = await Promise.all([newCourse(), signUp()]);
    const oneADay = { ...ports, aiLimits: { ...DEFAULT_AI_LIMITS, writing: 1 } };
    const keys = [LESSON, key('lesson', 'percentages-l2')];
    await expect(get(courseId, keys, learner, oneADay)).rejects.toMatchObject({ kind: 'limit' });

    const stored = await readParts(db, courseId, keys);
    const written = keys.filter((_, place) => stored[place]);
    const noModel = { ...oneADay, author: null };
    expect(await get(courseId, written, learner, noModel)).toHaveLength(1);
    await expect(get(courseId, keys, learner, noModel)).rejects.toThrow('switched off');
  });
});
