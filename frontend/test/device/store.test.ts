import { randomUUID } from 'node:crypto';
import { File, Paths } from 'expo-file-system';
import { openStore } from '../../src/services/device/store';

afterEach(() => jest.restoreAllMocks());

test('8 MB of lessons are all there after a restart, and only for their account', async () => {
  const uid = randomUUID();
  const lesson = 'Keep food below 8°C. '.repeat(24_000);
  const names = Array.from({ length: 16 }, (_, place) => `lesson-${place}`);
  for (const name of names) await openStore(uid).write('downloads', name, lesson);

  const restarted = openStore(uid);
  const listed = await restarted.list('downloads');
  expect(listed.reduce((sum, { bytes }) => sum + bytes, 0)).toBeGreaterThan(8_000_000);
  expect(listed.map(({ name }) => name).sort()).toEqual(names.sort());
  for (const name of names) expect((await restarted.read('downloads', name)) === lesson).toBe(true);
  expect(await openStore(randomUUID()).list('downloads')).toEqual([]);
});

test('a phone that fills up midway says so, and keeps the queued work as it was', async () => {
  const store = openStore(randomUUID());
  await store.write('outbox', 'quiz', 'all of my answers');
  const { write } = File.prototype;
  jest.spyOn(File.prototype, 'write').mockImplementationOnce(function (this: File, text) {
    write.call(this, text.slice(0, 3));
    throw new Error('No space left on device');
  });

  await expect(store.write('outbox', 'quiz', 'newer answers')).rejects.toThrow(/Free some space/);
  expect(await store.read('outbox', 'quiz')).toBe('all of my answers');
  await store.write('outbox', 'quiz', 'later');
  expect(await store.list('outbox')).toEqual([{ name: 'quiz', bytes: 5 }]);
});

test('a kept file outlives the picker’s copy, and nothing comes back after erasing', async () => {
  const store = openStore(randomUUID());
  const picked = new File(Paths.cache, 'picked.pdf');
  picked.write('%PDF-');
  await store.keepFile('evidence', 'one', picked.uri);
  picked.delete();
  expect(await new File(await store.fileUri('evidence', 'one')).text()).toBe('%PDF-');

  await store.erase();
  await store.write('evidence', 'late', 'still in flight');
  expect(await store.list('evidence')).toEqual([]);
});
