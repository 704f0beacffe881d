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
import { followWriting, type Wait } from './writing';

export const DOWNLOADS_FOLDER = 'courses';
/** A copy older than this is fetched again in the background, so that corrections arrive. */
export const RECHECK_MS = DAY_MS / 4;

const stampSchema = z.object({ savedAt: z.number() });

export type OpenKind = Exclude<PartKind, 'sealed'>;

interface Fetching extends Wait {
  /** Whether to save a file, by the time that it comes. */
  isWanted?: (name: string) => boolean;
  alreadyHere?: CoursePart[];
}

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
  const { unfinished, untilWritten } = followWriting();
  const replacing: Fetching = { ahead: true, isWanted: (name) => sizes.get().has(name) };

  async function saved(courseId: string, key: PartKey<OpenKind>) {
    const name = partFileName(courseId, key);
    const content = await readSaved(store, DOWNLOADS_FOLDER, name);
    const since = checkedAt.get(name) ?? stampSchema.safeParse(content).data?.savedAt ?? 0;
    const part = readablePartSchema.safeParse(content).data;
    return { key, name, part, isOld: Math.abs(Date.now() - since) > RECHECK_MS };
  }

  /** Saves each part as it comes. The result is in the order of `keys`. */
  async function fetchAndSave(
    courseId: string,
    keys: PartKey<OpenKind>[],
    { isWanted = () => true, alreadyHere, ...wait }: Fetching,
  ) {
    const fetched = new Map<PartKey, CoursePart>();
    async function fetchBatch(batch: PartKey<OpenKind>[]) {
      const reply = await server.call(getCourseParts, { courseId, keys: batch, ahead: wait.ahead });
      const writes = batch.flatMap((key, index) => {
        const [name, part] = [partFileName(courseId, key), reply.parts[index]];
        if (part) fetched.set(key, part);
        if (!part || !isWanted(name)) return [];
        return store.write(DOWNLOADS_FOLDER, name, JSON.stringify({ ...part, savedAt: Date.now() }));
      });
      if (writes.length > 0) await Promise.all(writes).finally(relist);
      return reply;
    }
    async function fetchTheRest() {
      const replies = [];
      const rest = keys.filter((key) => !fetched.has(key));
      for (const batch of chunked(rest, MAX_PARTS_PER_CALL)) replies.push(await fetchBatch(batch));
      return {
        writing: replies.find(({ writing }) => writing)?.writing,
        soFar: [...fetched.values(), ...replies.flatMap(({ soFar = [] }) => soFar)],
      };
    }
    if (keys.length > 0) await untilWritten(fetchTheRest, wait, alreadyHere);
    return keys.map((key) => fetched.get(key));
  }

  /** If this fails, the old copies stay and still open. */
  function recheck(courseId: string, old: Awaited<ReturnType<typeof saved>>[]): void {
    old.forEach(({ name }) => checkedAt.set(name, Date.now()));
    const keys = old.map(({ key }) => key);
    fetchAndSave(courseId, keys, replacing).catch((error) => {
      if (isFailure(error, 'offline')) old.forEach(({ name }) => checkedAt.delete(name));
    });
  }

  return {
    sizes,
    /** For after something else has written to the folder. */
    relist,
    unfinished,
    untilWritten,
    /** In the order of `keys`. It waits only for the parts that are not here yet. */
    async parts<Kind extends OpenKind>(
      courseId: string,
      keys: PartKey<Kind>[],
      wait: Wait = {},
    ): Promise<PartOf<Kind>[]> {
      const copies = await Promise.all(keys.map((key) => saved(courseId, key)));
      const old = copies.filter(({ part, isOld }) => part && isOld);
      const missing = copies.flatMap(({ part, key }) => (part ? [] : key));
      recheck(courseId, old);
      const alreadyHere = copies.flatMap(({ part }) => part ?? []);
      const fetched = await fetchAndSave(courseId, missing, { ...wait, alreadyHere });
      return copies.map(({ part }) => part ?? fetched.shift()) as PartOf<Kind>[];
    },
    /** Replaces every part of a course that is on the device. */
    async refresh(courseId: string): Promise<void> {
      const here = partFiles(sizes.get().keys()).filter((file) => isSameCourse(file.courseId, courseId));
      await fetchAndSave(
        courseId,
        here.map(({ key }) => key),
        replacing,
      );
    },
    async remove(names: string[]): Promise<void> {
      await Promise.all(names.map((name) => store.remove(DOWNLOADS_FOLDER, name))).finally(relist);
    },
  };
}
