import { DAY_MS } from '@stepwell/domain/core/dates';
import { isFailure } from '@stepwell/domain/core/failure';
import { chunked } from '@stepwell/domain/core/lists';
import { getCourseParts, MAX_PARTS_PER_CALL, partKeySchema } from '@stepwell/domain/courses/callables';
import { courseIdentity, isSameCourse, sharedPartId } from '@stepwell/domain/courses/identity';
import {
  readablePartSchema,
  type CoursePart,
  type PartKey,
  type PartKind,
  type PartOf,
} from '@stepwell/domain/courses/part';
import { z } from 'zod';
import { observable } from '../observable';
import { readSaved } from '../readSaved';
import type { DeviceStore, Server } from '../services';

export const DOWNLOADS_FOLDER = 'courses';
/** A copy older than this is fetched again in the background, so that corrections arrive. */
export const RECHECK_MS = DAY_MS / 4;

const stampSchema = z.object({ savedAt: z.number() });

export type OpenKind = Exclude<PartKind, 'sealed'>;

/** All versions of a course share its parts, so a download outlives a move to a newer one. */
export const partFileName = (courseId: string, key: PartKey) =>
  `${courseIdentity(courseId)}.${key.kind}.${sharedPartId(key)}`;

/** The files that are parts. The folder holds quizzes too. */
function partFiles(names: Iterable<string>) {
  return [...names].flatMap((name) => {
    const [courseId = '', kind, id] = name.split('.');
    const key = partKeySchema.safeParse({ kind, id }).data as PartKey<OpenKind> | undefined;
    return key ? { name, courseId, key } : [];
  });
}

/** 1.0.0 named each file after one version of its course. It gives whether any file was renamed. */
async function renameVersionFiles(store: DeviceStore, names: Iterable<string>): Promise<boolean> {
  const old = partFiles(names).filter(({ name, courseId, key }) => name !== partFileName(courseId, key));
  for (const { name, courseId, key } of old) {
    const text = await store.read(DOWNLOADS_FOLDER, name);
    if (text) await store.write(DOWNLOADS_FOLDER, partFileName(courseId, key), text);
    await store.remove(DOWNLOADS_FOLDER, name);
  }
  return old.length > 0;
}

/** The course parts on this device. A part that has been fetched once opens with no network. */
export async function openDownloads(store: DeviceStore, server: Pick<Server, 'call'>) {
  const listSizes = async () =>
    new Map((await store.list(DOWNLOADS_FOLDER)).map(({ name, bytes }) => [name, bytes]));
  /** Bytes, by file name. */
  const sizes = observable<ReadonlyMap<string, number>>(await listSizes());
  const relist = async () => sizes.set(await listSizes());
  // On a full device the rest are renamed at the next start.
  if (await renameVersionFiles(store, sizes.get().keys()).catch(() => true)) await relist();
  /** When each file's last check began. One that the server refused is not tried again at every opening. */
  const checkedAt = new Map<string, number>();

  async function saved(courseId: string, key: PartKey<OpenKind>) {
    const name = partFileName(courseId, key);
    const content = await readSaved(store, DOWNLOADS_FOLDER, name);
    const since = checkedAt.get(name) ?? stampSchema.safeParse(content).data?.savedAt ?? 0;
    const part = readablePartSchema.safeParse(content).data;
    return { key, name, part, isOld: Math.abs(Date.now() - since) > RECHECK_MS };
  }

  async function fetchAndSave(
    courseId: string,
    keys: PartKey<OpenKind>[],
    isWanted: (name: string) => boolean = () => true,
  ): Promise<CoursePart[]> {
    const fetched: CoursePart[] = [];
    for (const batch of chunked(keys, MAX_PARTS_PER_CALL)) {
      const { parts } = await server.call(getCourseParts, { courseId, keys: batch });
      const writes = batch.map(async (key, index) => {
        const name = partFileName(courseId, key);
        if (isWanted(name))
          await store.write(DOWNLOADS_FOLDER, name, JSON.stringify({ ...parts[index], savedAt: Date.now() }));
      });
      await Promise.all(writes).finally(relist);
      fetched.push(...parts);
    }
    return fetched;
  }

  /** If this fails, the old copies stay and still open. */
  function recheck(courseId: string, old: Awaited<ReturnType<typeof saved>>[]): void {
    old.forEach(({ name }) => checkedAt.set(name, Date.now()));
    const keys = old.map(({ key }) => key);
    fetchAndSave(courseId, keys, (name) => sizes.get().has(name)).catch((error) => {
      if (isFailure(error, 'offline')) old.forEach(({ name }) => checkedAt.delete(name));
    });
  }

  return {
    sizes,
    /** For after something else has written to the folder. */
    relist,
    /** In the order of `keys`. It waits only for the parts that are not here yet. */
    async parts<Kind extends OpenKind>(courseId: string, keys: PartKey<Kind>[]): Promise<PartOf<Kind>[]> {
      const copies = await Promise.all(keys.map((key) => saved(courseId, key)));
      const old = copies.filter(({ part, isOld }) => part && isOld);
      const missing = copies.flatMap(({ part, key }) => (part ? [] : key));
      recheck(courseId, old);
      const fetched = await fetchAndSave(courseId, missing);
      return copies.map(({ part }) => part ?? fetched.shift()) as PartOf<Kind>[];
    },
    /** Replaces every part of a course that is on the device. */
    async refresh(courseId: string): Promise<void> {
      const here = partFiles(sizes.get().keys()).filter((file) => isSameCourse(file.courseId, courseId));
      await fetchAndSave(
        courseId,
        here.map(({ key }) => key),
        (name) => sizes.get().has(name),
      );
    },
    async remove(names: string[]): Promise<void> {
      await Promise.all(names.map((name) => store.remove(DOWNLOADS_FOLDER, name))).finally(relist);
    },
  };
}
