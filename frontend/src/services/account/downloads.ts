import { getCourseParts } from '@stepwell/domain/courses/callables';
import {
  coursePartSchema,
  type CoursePart,
  type PartKey,
  type PartKind,
  type PartOf,
} from '@stepwell/domain/courses/part';
import { observable } from '../observable';
import type { DeviceStore, Server } from '../services';

const FOLDER = 'courses';
const PARTS_PER_REQUEST = 24;

export type OpenKind = Exclude<PartKind, 'sealed'>;

export const partFileName = (courseId: string, { kind, id }: PartKey) => `${courseId}.${kind}.${id}`;

/** The course parts on this device. A part that has been fetched once opens with no network. */
export async function openDownloads(store: DeviceStore, server: Pick<Server, 'call'>) {
  const listSizes = async () => new Map((await store.list(FOLDER)).map(({ name, bytes }) => [name, bytes]));
  /** Bytes, by file name. */
  const sizes = observable<ReadonlyMap<string, number>>(await listSizes());

  async function saved(courseId: string, key: PartKey): Promise<CoursePart | undefined> {
    const text = await store.read(FOLDER, partFileName(courseId, key));
    return coursePartSchema.safeParse(JSON.parse(text ?? 'null')).data;
  }

  async function fetchAndSave(courseId: string, keys: PartKey<OpenKind>[]): Promise<CoursePart[]> {
    const fetched: CoursePart[] = [];
    for (let start = 0; start < keys.length; start += PARTS_PER_REQUEST) {
      const batch = keys.slice(start, start + PARTS_PER_REQUEST);
      const { parts } = await server.call(getCourseParts, { courseId, keys: batch });
      await Promise.all(
        batch.map((key, index) =>
          store.write(FOLDER, partFileName(courseId, key), JSON.stringify(parts[index])),
        ),
      );
      sizes.set(await listSizes());
      fetched.push(...parts);
    }
    return fetched;
  }

  return {
    sizes,
    /** In the order of `keys`. Only the parts that are not here yet are fetched. */
    async parts<Kind extends OpenKind>(courseId: string, keys: PartKey<Kind>[]): Promise<PartOf<Kind>[]> {
      const here = await Promise.all(keys.map((key) => saved(courseId, key)));
      const fetched = await fetchAndSave(
        courseId,
        keys.filter((_, index) => !here[index]),
      );
      return here.map((part) => part ?? fetched.shift()) as PartOf<Kind>[];
    },
  };
}
