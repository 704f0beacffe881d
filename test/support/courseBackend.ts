import type { CoursePorts } from '@stepwell/backend/courses/author';
import { ensureCourse } from '@stepwell/backend/courses/ensureCourse';
import { modelAuthor } from '@stepwell/backend/courses/modelAuthor/modelAuthor';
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
  beforeEach(() => {
    server.reset();
    server.respondWith(courseModel());
  });

  return {
    ...backend,
    server,
    ports,
    addGoal,
    newCourse: async () => (await ensureCourse(ports, await addGoal())).outline.id,
    jobsAsked: () => server.requests.map(jobOf).sort(),
  };
}
