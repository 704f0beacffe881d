import { makeGetQuiz } from '@stepwell/backend/assessments/getQuiz';
import { CLAIM_MS } from '@stepwell/backend/core/claim';
import { readSources } from '@stepwell/backend/courses/answeredQuestions';
import { makeGetCourseParts } from '@stepwell/backend/courses/getCourseParts';
import { makeResumeWriting, makeWriteCourses } from '@stepwell/backend/courses/writing/functions';
import { forgetOrdersOf, jobRef, partsOrderedBy, writingJobs } from '@stepwell/backend/courses/writing/job';
import { REMIND_AFTER_MS } from '@stepwell/backend/courses/writing/order';
import { startTurn } from '@stepwell/backend/courses/writing/startTurn';
import { takeTurn } from '@stepwell/backend/courses/writing/takeTurn';
import { makeCreatePathway } from '@stepwell/backend/pathways/createPathway';
import { DEFAULT_AI_LIMITS } from '@stepwell/domain/ai/budget';
import { DAY_MS } from '@stepwell/domain/core/dates';
import { getCourseParts } from '@stepwell/domain/courses/callables';
import { describe, expect, it, vi } from 'vitest';
import { courseBackend } from '../support/courseBackend';
import { courseModel, dataIn, jobOf, LESSON_BLOCKS, percentQuestion } from '../support/courseModel';

const { db, clock, ports, server, signUp, addGoal, newCourse, jobsAsked, writeAll } = await courseBackend();
const sam = await signUp();
const deployment = { region: 'europe-west2', modelSecrets: [] };

const lesson = (id) => ({ kind: 'lesson', id });
const LESSON = lesson('percentages-l1');
const BANK = { kind: 'bank', id: 'discounts' };
const FIRST_LESSONS = ['percentages-l1', 'discounts-l1', 'tills-l1'].map(lesson);

async function ask(courseId, keys, caller = sam, more = {}) {
  return getCourseParts.output.parse(
    await makeGetCourseParts(ports).run(caller, { courseId, keys, ...more }),
  );
}

const paidJobsOf = async ({ uid }) => (await db.doc(`users/${uid}/usage/ai`).get()).get('jobs.writing') ?? 0;

/** Each request waits until the test answers it. */
function holdReplies() {
  const held = [];
  server.respondWith(() => new Promise((answer) => held.push(answer)));
  return {
    reach: (count) => vi.waitFor(() => expect(held).toHaveLength(count), { timeout: 20_000 }),
    release: (blocks = LESSON_BLOCKS) => held.forEach((answer) => answer({ json: { blocks } })),
  };
}

describe('a job', () => {
  it('is made once for twenty learners, runs once however often it is triggered, and one of them pays', async () => {
    const courseId = await newCourse();
    const learners = await Promise.all(Array.from({ length: 20 }, () => signUp()));
    for (const reply of await Promise.all(learners.map((learner) => ask(courseId, [LESSON], learner))))
      expect(reply).toMatchObject({ parts: [null], writing: { status: 'queued' } });

    const data = { after: await jobRef(db, courseId, LESSON).get() };
    await Promise.all([1, 2, 3].map(() => makeWriteCourses(ports, deployment).run({ data })));
    expect(jobsAsked()).toEqual(['lesson']);
    expect((await Promise.all(learners.map(paidJobsOf))).filter(Boolean)).toEqual([1]);
    expect(await ask(courseId, [LESSON])).toEqual({ parts: [expect.objectContaining({ kind: 'lesson' })] });
    expect((await writingJobs(db).get()).size).toBe(0);
  });

  it('begins when a goal is chosen, with the first lesson, and a quiz tells of its progress', async () => {
    const pathway = await makeCreatePathway(ports).run(sam, await addGoal());
    await takeTurn(ports);
    expect((await ask(pathway.courseId, [LESSON])).parts).toMatchObject([{ kind: 'lesson' }]);

    const quiz = () =>
      makeGetQuiz(ports).run(sam, { pathwayId: pathway.id, assessmentId: 'm-percentages-quiz' });
    await takeTurn(ports);
    expect(await quiz()).toMatchObject({ writing: { passed: 9, wanted: 30 } });
    await writeAll();
    expect((await quiz()).questions).toHaveLength(30);
  });

  it('waits while the most are running, and work for later leaves half of the places free', async () => {
    const [later, wanted] = [await newCourse(), await newCourse()];
    const two = { ...ports, writingJobs: 2 };
    const model = holdReplies();
    await ask(later, FIRST_LESSONS, sam, { ahead: true });
    const turns = [1, 2, 3].map(() => takeTurn(two));
    await model.reach(1);
    expect(await takeTurn(two)).toBe(false);

    await ask(wanted, FIRST_LESSONS);
    turns.push(...[1, 2, 3].map(() => takeTurn(two)));
    await model.reach(2);
    expect(await takeTurn(two)).toBe(false);
    expect((await writingJobs(db).where('status', '==', 'writing').get()).size).toBe(2);
    expect((await ask(wanted, [LESSON])).writing.status).toBe('writing');
    server.respondWith(courseModel());
    model.release();
    await Promise.all(turns);
  });

  it('goes to the front when a learner reaches it', async () => {
    const courseId = await newCourse();
    await ask(courseId, FIRST_LESSONS, sam, { ahead: true });
    await ask(courseId, [lesson('tills-l1')]);
    await takeTurn(ports);
    expect((await ask(courseId, FIRST_LESSONS)).parts.map(Boolean)).toEqual([false, false, true]);
  });

  it('stops for a learner whose allowance is used, and goes on at once for another', async () => {
    const [courseId, spent] = await Promise.all([newCourse(), signUp()]);
    await ask(courseId, [LESSON, lesson('tills-l1')], spent);
    await writeAll({ ...ports, aiLimits: { ...DEFAULT_AI_LIMITS, writing: 3 } });
    expect((await ask(courseId, [lesson('tills-l1')], spent)).writing.problem).toContain(
      'allowance has left',
    );
    expect((await ask(courseId, [lesson('tills-l1')])).writing).toMatchObject({
      status: 'queued',
      problem: null,
    });
  });

  it('is in its payer’s export, and goes with their account', async () => {
    const courseId = await newCourse();
    await ask(courseId, [LESSON]);
    expect(await partsOrderedBy(db, sam.uid)).toEqual([{ courseId, ...LESSON, status: 'queued' }]);
    await forgetOrdersOf(db, sam.uid);
    expect((await writingJobs(db).get()).size).toBe(0);
  });
});

describe('recovery', () => {
  it('takes over from a writer that hangs, whose late result is neither stored nor charged', async () => {
    const [courseId, learner] = await Promise.all([newCourse(), signUp()]);
    const model = holdReplies();
    await ask(courseId, [LESSON], learner);
    const late = takeTurn(ports);
    await model.reach(1);

    server.respondWith(courseModel());
    await takeTurn({ ...ports, now: () => clock.time + CLAIM_MS });
    model.release([...LESSON_BLOCKS, { type: 'recap', points: ['Too late.'] }]);
    await late;
    const [part] = (await ask(courseId, [LESSON])).parts;
    expect(part.lesson.blocks).toHaveLength(LESSON_BLOCKS.length);
    expect(await paidJobsOf(learner)).toBe(1);
  });

  it.each([
    ['lost its trigger', async () => {}],
    ['died', () => startTurn(ports, 1)],
  ])('fires again for a learner who is waiting on a job that %s', async (_, mishap) => {
    const courseId = await newCourse();
    await ask(courseId, [LESSON]);
    await mishap();
    const before = await jobRef(db, courseId, LESSON).get();
    clock.time += Math.max(REMIND_AFTER_MS.awaited, CLAIM_MS);
    await ask(courseId, [LESSON]);
    const after = await before.ref.get();
    expect(after.updateTime).not.toEqual(before.updateTime);
    await makeWriteCourses(ports, deployment).run({ data: { before, after } });
    expect(jobsAsked()).toEqual(['lesson']);
  });

  it('needs no trigger or learner at all, and clears what nobody has wanted for a day', async () => {
    const [old, recent] = [await newCourse(), await newCourse()];
    await ask(old, [LESSON]);
    clock.time += DAY_MS;
    await ask(recent, [BANK]);
    await makeResumeWriting(ports, deployment).run({});
    expect((await ask(recent, [BANK])).parts[0].questions).toHaveLength(9);
    expect((await ask(old, [LESSON])).parts).toEqual([null]);
  });

  it('is called overdue after 30 silent seconds, and its slow reply is still used', async () => {
    const courseId = await newCourse();
    const held = holdReplies();
    await ask(courseId, [LESSON]);
    const turn = takeTurn(ports);
    await held.reach(1);
    clock.time += 29_000;
    expect((await ask(courseId, [LESSON])).writing.overdue).toBeUndefined();
    clock.time += 2000;
    expect((await ask(courseId, [LESSON], await signUp())).writing).toMatchObject({
      overdue: true,
      problem: null,
    });
    held.release();
    await turn;
    expect((await ask(courseId, [LESSON])).parts).toMatchObject([{ kind: 'lesson' }]);
    expect(jobsAsked()).toEqual(['lesson']);
  });

  it('stops a job that has died three times', async () => {
    const courseId = await newCourse();
    await ask(courseId, [LESSON]);
    for (let deaths = 0; deaths < 3; deaths += 1) {
      await startTurn(ports, 1);
      clock.time += CLAIM_MS;
    }
    await writeAll();
    expect((await ask(courseId, [LESSON])).writing.problem).toContain('A fault on our side');
    expect(jobsAsked()).toEqual([]);
  });
});

describe('a bank', () => {
  it('keeps each batch that has passed, serves it meanwhile, and never asks for it again', async () => {
    const courseId = await newCourse();
    const working = courseModel();
    server.respondWith((request) => (server.requests.length > 3 ? { status: 500 } : working(request)));
    await ask(courseId, [lesson('discounts-l1'), BANK]);
    await writeAll();
    const { parts, soFar, writing } = await ask(courseId, [lesson('discounts-l1'), BANK]);
    expect(parts.map(Boolean)).toEqual([true, false]);
    expect(writing).toMatchObject({ status: 'stopped', passed: 3, wanted: 9 });
    expect(await readSources(db, courseId, [BANK])).toEqual(soFar[0].questions);

    server.respondWith(working);
    clock.time += writing.retryInMs;
    await ask(courseId, [BANK]);
    await writeAll();
    expect((await ask(courseId, [BANK])).parts[0].questions.slice(0, 3)).toEqual(soFar[0].questions);
    expect(jobsAsked().filter((job) => job === 'questions')).toHaveLength(3);
  });

  /** The model gets the first question of a batch wrong, as often as it is told to. */
  async function writtenWith(mistakes) {
    const courseId = await newCourse();
    const working = courseModel();
    server.respondWith((request) => {
      const reply = working(request);
      if (jobOf(request) !== 'questions') return reply;
      if ((mistakes -= 1) >= 0) reply.json.questions[0] = { ...percentQuestion(1), key: 'E' };
      return reply;
    });
    await ask(courseId, [BANK]);
    await writeAll();
    return ask(courseId, [BANK]);
  }

  it('asks again for only the question that failed, and says why', async () => {
    expect((await writtenWith(1)).parts[0].questions).toHaveLength(9);
    const wanted = server.requests.flatMap((request) => dataIn(request, 'wanted') ?? []);
    expect(wanted).toHaveLength(10);
    expect(wanted.flatMap(({ lastProblem }) => lastProblem ?? [])).toEqual([
      'The key is not the text of an option.',
    ]);
  });

  it('is kept if it is good enough when the model fails at a second try', async () => {
    const courseId = await newCourse();
    const working = courseModel();
    const placement = { kind: 'placement', id: courseId };
    server.willReply({ json: { questions: [percentQuestion(1, 2000), percentQuestion(3, 4000)] } });
    server.respondWith((request) =>
      request.text.includes('"lastProblem":') ? { refusal: 'No.' } : working(request),
    );
    await ask(courseId, [placement]);
    await writeAll();
    expect((await ask(courseId, [placement])).parts[0].questions).toHaveLength(8);
  });

  it('stops, and says why, when too few pass', async () => {
    const { parts, writing } = await writtenWith(Infinity);
    expect(parts).toEqual([null]);
    expect(writing).toMatchObject({ passed: 6, problem: expect.stringContaining('did not pass our checks') });
  });
});
