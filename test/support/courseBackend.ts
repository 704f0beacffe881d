import type { CoursePorts } from '@stepwell/backend/courses/author';
import { ensureCourse } from '@stepwell/backend/courses/ensureCourse';
import { modelAuthor } from '@stepwell/backend/courses/modelAuthor/modelAuthor';
import { requestParts } from '@stepwell/backend/courses/requestParts';
import { writingJobs } from '@stepwell/backend/courses/writing/job';
import { takeTurn } from '@stepwell/backend/courses/writing/takeTurn';
import { afterAll, beforeEach } from 'vitest';
import { freshBackend } from './backend';
import { smallCatalogue } from './courseCatalogue';
import { courseModel, jobOf } from './courseModel';
import { startModelServer } from './modelServer';

/** A fresh backend with a small catalogue, whose author is the real adapter on a local model server. */
export async function courseBackend(builtInCourses: Record<string, string> = {}) {
  const backend = freshBackend();
  const server = await startModelServer();
  const addGoal = await smallCatalogue(backend.db, builtInCourses);
  const ports: CoursePorts = { db: backend.db, now: backend.now, author: modelAuthor(server.model) };

  afterAll(server.close);
  beforeEach(async () => {
    await backend.db.recursiveDelete(writingJobs(backend.db));
    server.reset();
    server.respondWith(courseModel());
  });

  /** Does what the trigger would, until no job can start. */
  async function writeAll(using = ports) {
    while (await takeTurn(using));
  }

  async function written(uid, courseId, keys, using = ports) {
    await requestParts(using, uid, { courseId, keys });
    await writeAll(using);
    return (await requestParts(using, uid, { courseId, keys })).parts;
  }

  return {
    ...backend,
    server,
    ports,
    addGoal,
    writeAll,
    written,
    newCourse: async () => (await ensureCourse(ports, await addGoal())).outline.id,
    jobsAsked: () => server.requests.map(jobOf).sort(),
  };
}
