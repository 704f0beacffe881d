import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { z } from 'zod';
import { dump } from 'js-yaml';
import { idsOf } from './buildCourse';
import type { Library } from './library';
import { readCourse, writtenConcepts, type WrittenCourse } from './readCourse';

const ids = z.array(z.string());
const releasedSchema = z.object({ concepts: ids, lessons: ids, assessments: ids });

const HEADING =
  "# Learners' progress holds these ids. `npm run content:check -- --release` writes this file.\n";
const fileOf = (slug: string) => `${slug}/released.yaml`;

export const isReleased = (library: Library, slug: string) => library.has(fileOf(slug));

function idsIn(course: WrittenCourse): z.infer<typeof releasedSchema> {
  const concepts = writtenConcepts(course);
  return {
    concepts: idsOf(concepts),
    lessons: concepts.flatMap(({ lessons }) => idsOf(lessons)),
    assessments: course.modules.flatMap(({ assessmentIds }) => assessmentIds),
  };
}

/** A released lesson, concept or assessment can be reworded or moved, but stays in its course. */
export function checkReleased(library: Library, course: WrittenCourse): void {
  const file = library.open(fileOf(course.slug));
  const data = library.has(file.path) ? file.read() : null;
  const released = data && file.check(releasedSchema, data);
  // What could not be read has a fault of its own, and is not lost.
  if (!released || course.modules.length === 0 || writtenConcepts(course).some(({ isWhole }) => !isWhole))
    return;

  const present = idsIn(course);
  for (const kind of releasedSchema.keyof().options) {
    for (const id of released[kind].filter((each) => !present[kind].includes(each))) {
      library
        .open(course.file)
        .fault(
          'modules',
          `${id} is one of the released ${kind}. Keep its id, or learners lose their progress.`,
        );
    }
  }
}

/** Call it only for a course that has passed the check, whose ids therefore include all earlier ones. */
export function recordRelease(library: Library, slug: string): void {
  writeFileSync(join(library.root, fileOf(slug)), HEADING + dump(idsIn(readCourse(library, slug))));
}
