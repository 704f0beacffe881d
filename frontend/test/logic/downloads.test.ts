import { Failure, type FailureKind } from '@stepwell/domain/core/failure';
import { getCourseParts } from '@stepwell/domain/courses/callables';
import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { loadCourse } from '../../../scripts/content/loadCourse';
import { memoryStore } from '../../../test/support/memoryStore';
import { correctDownloads } from '../../src/services/downloads/corrections';
import { openDownloads, RECHECK_MS } from '../../src/services/downloads/downloads';
import { MOMENT_MS, watchForDelay } from '../../src/services/outbox/delay';
import { openOutbox } from '../../src/services/outbox/outbox';

const [template] = loadCourse('food-safety').parts.flatMap(({ part }) =>
  part.kind === 'lesson' ? part : [],
);
const lessonKeys = (count: number) =>
  Array.from({ length: count }, (_, id) => ({ kind: 'lesson' as const, id: `l${id}` }));
const failing = (kind: FailureKind) => () => Promise.reject(new Failure(kind, 'No.'));
const pass = (ms: number) => vi.advanceTimersByTimeAsync(ms);

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

async function aPhone() {
  const store = memoryStore();
  const course = { title: 'First' };
  const call = vi.fn().mockImplementation(async (_, input) => ({
    parts: getCourseParts.input
      .parse(input)
      .keys.map(({ id }) => ({ ...template, lesson: { ...template?.lesson, ...course, id } })),
  }));
  const restart = () => openDownloads(store, { call });
  const downloads = await restart();
  const title = async () => (await downloads.parts('course', lessonKeys(1)))[0]?.lesson.title;
  let ids = 0;
  const outbox = (send: () => Promise<void>) =>
    openOutbox({ store, send, newId: () => `id${(ids += 1)}`, settle: async () => {} });
  return { store, course, call, downloads, restart, title, outbox };
}
const WORK = { label: 'Your session', steps: [{ type: 'create' as const, path: 'logs/one', data: {} }] };

it('8 MB of lessons all open after a restart, with no network', async () => {
  const { call, downloads, restart } = await aPhone();
  const keys = lessonKeys(Math.ceil(8.5e6 / JSON.stringify(template).length));
  await downloads.parts('course', keys);
  call.mockImplementation(failing('offline'));

  const reopened = await restart();
  expect([...reopened.sizes.get().values()].reduce((sum, bytes) => sum + bytes)).toBeGreaterThan(8e6);
  expect((await reopened.parts('course', keys)).map(({ lesson }) => lesson.id)).toEqual(
    keys.map(({ id }) => id),
  );
});

it('on a full phone a download fails with a message, and queued work and earlier downloads are kept', async () => {
  const { store, downloads, title, outbox } = await aPhone();
  await title();
  await (await outbox(failing('offline'))).add(WORK);
  store.full = true;
  await expect(downloads.parts('course', lessonKeys(5))).rejects.toMatchObject({ kind: 'limit' });
  expect([await title(), downloads.sizes.get().size]).toEqual(['First', 1]);
  expect((await outbox(failing('offline'))).items.get()).toMatchObject([WORK]);
});

it('opens an old copy at once, and has the correction by the next opening', async () => {
  const { course, call, title } = await aPhone();
  await title();
  course.title = 'Corrected';
  expect([await title(), call.mock.calls.length]).toEqual(['First', 1]);
  await pass(RECHECK_MS + 1);
  expect(await title()).toBe('First');
  await pass(0);
  expect([await title(), call.mock.calls.length]).toEqual(['Corrected', 2]);
});

it.each([
  ['never answers', () => new Promise(() => {}), 1],
  ['refuses', failing('limit'), 1],
  ['cannot be reached', failing('offline'), 3],
])('keeps opening an old copy when the server %s', async (_, reply, checks) => {
  const { call, title } = await aPhone();
  await title();
  call.mockReset().mockImplementation(reply);
  for (const wait of [RECHECK_MS + 1, 1000, 1000]) {
    await pass(wait);
    expect(await title()).toBe('First');
  }
  expect(call).toHaveBeenCalledTimes(checks);
});

it('does not bring back a download that was removed while it was being checked', async () => {
  const { call, downloads, store, title } = await aPhone();
  await title();
  await pass(RECHECK_MS + 1);
  call.mockImplementation(() => new Promise((reply) => setTimeout(reply, 500, { parts: [template] })));
  await title();
  await downloads.remove([...downloads.sizes.get().keys()]);
  await pass(500);
  expect([store.files.size, downloads.sizes.get().size]).toEqual([0, 0]);
});

it('mentions waiting work only once one item has waited more than a moment', async () => {
  let sendMs = MOMENT_MS / 2;
  const outbox = await (await aPhone()).outbox(() => new Promise((sent) => setTimeout(sent, sendMs)));
  const delayed = watchForDelay(outbox.items);
  const seen: boolean[] = [];
  delayed.subscribe(() => seen.push(delayed.get()));
  await Promise.all([WORK, WORK, WORK].map(outbox.add));
  await pass(MOMENT_MS * 2);
  expect([seen, outbox.items.get()]).toEqual([[], []]);

  sendMs = MOMENT_MS + 1;
  await outbox.add(WORK);
  await pass(MOMENT_MS * 2);
  expect(seen).toEqual([true, false]);
});

it('keeps what 1.0.0 downloaded, for every version of its course', async () => {
  const { store, call, restart } = await aPhone();
  await store.write('courses', 'food-safety-0b65aaa0e3.lesson.l0', JSON.stringify(template));
  call.mockImplementation(failing('offline'));
  const downloads = await restart();
  for (const courseId of ['food-safety-0b65aaa0e3', 'food-safety-0123456789'])
    expect(await downloads.parts(courseId, lessonKeys(1))).toEqual([template]);
  expect(downloads.sizes.get().size).toBe(1);
});

it('corrects downloads before they are opened, once for each correction, and again after a failure', async () => {
  const { store, course, call, downloads, title } = await aPhone();
  const outline = { id: 'course', modules: [], contentStamp: 'second' };
  const correct = () =>
    correctDownloads({ store, downloads, server: { call } }, { pathway: { id: 'p' }, outline });
  await title();
  course.title = 'Corrected';
  call.mockImplementationOnce(failing('offline'));
  await expect(correct()).rejects.toMatchObject({ kind: 'offline' });
  expect(await title()).toBe('First');

  await correct();
  call.mockClear();
  await correct();
  expect(await title()).toBe('Corrected');
  expect(call).not.toHaveBeenCalled();
});
