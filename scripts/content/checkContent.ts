import { buildCourse, type BuiltInCourse } from './buildCourse';
import type { Fault } from './contentFolder';
import { openLibrary, type Library } from './library';
import { ownerOf } from './readConcept';
import { readCourse, writtenConcepts, type WrittenCourse } from './readCourse';
import { checkReleased } from './released';
import { checkConcept } from './rules/conceptRules';
import { checkCourse } from './rules/courseRules';
import { checkExam } from './rules/examRules';
import { checkGuessing, guessingWarnings } from './rules/guessingRules';
import { checkNames } from './rules/nameRules';
import { sizeFaults } from './rules/sizeRules';
import { checkSkillsBuilt } from './rules/skillRules';
import { checkSyllabus } from './rules/syllabusRules';
import { checkTutoring } from './rules/tutorRules';

/** Its folder's concepts, so that their faults show even while the course's own file cannot be read. */
function checkOwnConcepts(library: Library, { slug }: WrittenCourse): void {
  for (const name of library.namesIn(`${slug}/concepts`)) {
    const concept = library.concept(`${slug}/${name}`);
    if (concept) checkConcept(library, concept);
  }
}

const RULES = [
  checkOwnConcepts,
  checkCourse,
  checkGuessing,
  checkSyllabus,
  checkExam,
  checkNames,
  checkSkillsBuilt,
  checkReleased,
  checkTutoring,
];

interface CheckedContent {
  /** Those with no fault in their own files or in a concept that they use. */
  courses: BuiltInCourse[];
  faults: Fault[];
  /** What the exams that are marked as short of questions still need. */
  needs: Fault[];
  warnings: Fault[];
}

/** Holds the named courses, or all of them, to every rule. With no rules, it still finds what cannot be read. */
export function checkContent(slugs?: string[], library = openLibrary(), rules = RULES): CheckedContent {
  const checked = (slugs ?? library.courseSlugs()).map((slug) => {
    const written = readCourse(library, slug);
    for (const rule of rules) rule(library, written);
    const built = buildCourse(library, written);
    for (const message of sizeFaults(built?.parts ?? [])) library.open(written.file).fault('', message);
    return { written, built };
  });

  function faultsOf(course: WrittenCourse): Fault[] {
    const concepts = writtenConcepts(course);
    const required = concepts.flatMap(({ requires }) =>
      requires.flatMap((ref) => library.concept(ref) ?? []),
    );
    const used = new Set([...concepts, ...required].map(({ file }) => file));
    return library.faults.filter(({ file }) => ownerOf(file) === course.slug || used.has(file));
  }
  const faults = [...new Set(checked.flatMap(({ written }) => faultsOf(written)))];
  return {
    courses: checked.flatMap(({ written, built }) => (built && faultsOf(written).length === 0 ? built : [])),
    faults: faults.sort((a, b) => a.file.localeCompare(b.file)),
    warnings: rules.includes(checkGuessing)
      ? checked.flatMap(({ written }) => guessingWarnings(written))
      : [],
    needs: checked.flatMap(({ written: { exam } }) =>
      exam?.shortOfQuestions
        ? exam.drawMocks().needs.map((message) => ({ file: exam.file, field: '', message }))
        : [],
    ),
  };
}
