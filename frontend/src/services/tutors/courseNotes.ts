import { courseIdentity } from '@stepwell/domain/courses/identity';
import type { CourseOutline } from '@stepwell/domain/courses/outline';
import {
  courseNotesSchema,
  getCourseNotes,
  notesStamp,
  type CourseNotes,
} from '@stepwell/domain/tutors/notes/courseNotes';
import { readSaved } from '../readSaved';
import type { DeviceStore, Server } from '../services';

const FOLDER = 'tutorNotes';

/** One file a course. Its stamp is kept apart, so that checking it does not read the notes. */
export async function keepNotes(store: DeviceStore, server: Pick<Server, 'call'>, outline: CourseOutline) {
  const [name, stamp] = [courseIdentity(outline.id), notesStamp(outline, Date.now())];
  if ((await store.read(FOLDER, `${name}.stamp`)) === stamp) return stamp;
  await store.write(
    FOLDER,
    name,
    JSON.stringify(await server.call(getCourseNotes, { courseId: outline.id })),
  );
  await store.write(FOLDER, `${name}.stamp`, stamp);
  return stamp;
}

/** Reads the notes at the first message that finds them on the device. No reply waits for the network. */
export function notesReader(store: DeviceStore, courseId: string) {
  let notes: CourseNotes | undefined;
  const saved = () => readSaved(store, FOLDER, courseIdentity(courseId)).catch(() => null);
  return async () => (notes ??= courseNotesSchema.safeParse(await saved()).data);
}
