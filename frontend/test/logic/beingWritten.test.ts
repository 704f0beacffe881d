import { Failure } from '@stepwell/domain/core/failure';
import { QueryClient } from '@tanstack/react-query';
import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { loadCourse } from '../../../scripts/content/loadCourse';
import { anOutline, aPathwayCourse } from '../../../test/support/livePathways';
import { memoryStore } from '../../../test/support/memoryStore';
import { chosenDownload, forgetDownloadsOf, resumeDownloads } from '../../src/services/downloads/chosen';
import { openDownloads } from '../../src/services/downloads/downloads';

const { part: LESSON } = loadCourse('food-safety').parts.find(({ part }) => part.kind === 'lesson');
const KEYS = ['one', 'two'].map((id) => ({ kind: 'lesson', id }));
const ON_COURSE = aPathwayCourse({}, { ...anOutline(), builtIn: false });
const WRITING = { status: 'writing', passed: 0, wanted: 0, problem: null, retryInMs: 0 };
const STOPPED = { ...WRITING, status: 'stopped', problem: 'The AI is not answering.', retryInMs: 30_000 };
const pass = (ms) => vi.advanceTimersByTimeAsync(ms);

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

/** The server has written the first of two lessons. */
async function aPhone() {
  const course = { written: ['one'], writing: WRITING };
  const store = memoryStore();
  async function open() {
    const call = vi.fn(async (_, { keys }) => {
      const parts = keys.map(({ id }) => (course.written.includes(id) ? LESSON : null));
      return { parts, writing: parts.includes(null) ? course.writing : undefined };
    });
    const downloads = await openDownloads(store, { call });
    return { store, server: { call }, downloads, queryClient: new QueryClient() };
  }
  return { course, open, ...(await open()) };
}

it('keeps and offers each part as it comes, and waits out a stop without pestering the server', async () => {
  const { course, downloads, server } = await aPhone();
  const parts = downloads.parts('course', KEYS, { name: 'screen' });
  await pass(0);
  expect(downloads.unfinished.get().screen).toEqual({ writing: WRITING, soFar: [LESSON] });
  expect(downloads.sizes.get().size).toBe(1);

  course.writing = STOPPED;
  await pass(STOPPED.retryInMs);
  expect(server.call.mock.calls.map(([, { keys }]) => keys.length)).toEqual([2, 1]);
  course.written.push('two');
  await pass(1000);
  expect([await parts, downloads.unfinished.get().screen]).toEqual([
    [LESSON, LESSON],
    { soFar: [LESSON, LESSON] },
  ]);
});

it('asks no more once its screen has gone, and gives up at a stop if it has no screen', async () => {
  const { course, downloads, server } = await aPhone();
  const screen = new AbortController();
  const left = expect(
    downloads.parts('course', KEYS, { name: 'screen', signal: screen.signal }),
  ).rejects.toThrow();
  await pass(0);
  screen.abort();
  await Promise.all([left, pass(60_000)]);
  expect(server.call).toHaveBeenCalledTimes(1);

  course.writing = STOPPED;
  await expect(downloads.parts('course', KEYS)).rejects.toThrow(STOPPED.problem);
});

it.each([
  ['carries on after the app is closed', async () => {}, 2],
  ['stays stopped', async (_, control) => control.abort(), 1],
  ['stays removed', (phone) => forgetDownloadsOf(phone, ['course.lesson.one']), 1],
])('a download %s', async (_, act, filesAfter) => {
  const phone = await aPhone();
  const control = new AbortController();
  const { mutationFn } = chosenDownload(phone, ON_COURSE, 'p.module', { own: KEYS, revision: [] });
  mutationFn(control).catch(() => {});
  await pass(0);
  await act(phone, control);
  phone.server.call.mockRejectedValue(new Failure('offline', 'Closed.'));
  await pass(60_000);

  phone.course.written.push('two');
  const reopened = await phone.open();
  await resumeDownloads(reopened, [ON_COURSE]);
  expect(reopened.downloads.sizes.get().size).toBe(filesAfter);
});
