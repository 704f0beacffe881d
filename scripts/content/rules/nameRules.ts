import { namesCourse } from '@stepwell/domain/search/withCourses';
import { courseHeadSchema } from '../courseFile';
import type { Library } from '../library';
import type { WrittenCourse } from '../readCourse';

const namedSchema = courseHeadSchema.pick({ title: true, names: true, level: true });

/** Only one course can come first under a name. */
export function checkNames(library: Library, { slug, file, head }: WrittenCourse): void {
  if (!head) return;
  for (const otherSlug of library.courseSlugs().filter((each) => each !== slug)) {
    const other = namedSchema.safeParse(library.open(`${otherSlug}/course.yaml`).read()).data;
    for (const name of [head.title, ...head.names].filter((each) => other && namesCourse(each, other)))
      library
        .open(file)
        .fault('names', `“${name}” also finds ${otherSlug}. Add the level, or use other words.`);
  }
}
