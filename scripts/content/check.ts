import { parseArgs } from 'node:util';
import { countOf, factLine } from '@stepwell/domain/core/wording';
import { conceptsOf, lessonsIn } from '@stepwell/domain/courses/outline';
import { runCommand } from '../runCommand';
import type { BuiltInCourse } from './buildCourse';
import { checkContent } from './checkContent';
import { describeFaults } from './contentFolder';
import { openLibrary } from './library';
import { recordRelease } from './released';

function describeCourse({ slug, outline, about }: BuiltInCourse): string {
  return `${slug}: ${factLine(
    countOf(outline.modules.length, 'module'),
    countOf(conceptsOf(outline).length, 'concept'),
    countOf(lessonsIn(outline).length, 'lesson'),
    countOf(about.syllabus?.statements.length ?? 0, 'statement'),
    countOf(about.sources.length, 'source'),
  )}`;
}

runCommand(() => {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { release: { type: 'boolean' } },
  });
  const library = openLibrary();
  const { courses, faults, needs, warnings } = checkContent(
    positionals.length > 0 ? positionals : undefined,
    library,
  );
  for (const course of courses) console.log(describeCourse(course));
  const notes = [...needs, ...warnings];
  if (notes.length > 0) console.log(describeFaults(notes));
  if (faults.length > 0) throw new Error(describeFaults(faults));
  if (values.release) courses.forEach(({ slug }) => recordRelease(library, slug));
  console.log(values.release ? 'No faults. These ids are now recorded as released.' : 'No faults.');
});
