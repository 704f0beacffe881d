import { markupFaults } from '@stepwell/backend/courses/modelAuthor/replies';
import { asksForEvidence } from '@stepwell/domain/assessments/brief';
import { briefFaults } from '@stepwell/domain/assessments/briefFaults';
import { sealedNeededOnEach } from '@stepwell/domain/assessments/sealedPaper';
import { templatesIn } from '@stepwell/domain/courses/pools';
import { idsOf } from '../buildCourse';
import type { ContentFile } from '../contentFolder';
import type { Library } from '../library';
import { askablesOf } from '../readConcept';
import { writtenAssessments, writtenConcepts, type WrittenCourse } from '../readCourse';
import { isReleased } from '../released';
import { repeatsIn } from './conceptRules';

/** A required course can be as short as an hour, with its quizzes. */
const FEWEST = { modules: 2, concepts: 4, lessons: 8 };
/** From this size, a course has two portfolio tasks and two practicals. */
const MODULES_IN_A_LONG_COURSE = 4;

function checkSize({ fault }: ContentFile, course: WrittenCourse): void {
  const { modules } = course;
  const concepts = writtenConcepts(course);
  const lists = { modules, concepts, lessons: concepts.flatMap(({ lessons }) => lessons) };
  for (const name of ['modules', 'concepts', 'lessons'] as const) {
    if (lists[name].length < FEWEST[name]) fault('modules', `A course has at least ${FEWEST[name]} ${name}.`);
  }
  for (const { id, assessments } of modules) {
    if (assessments.every(({ brief }) => asksForEvidence(brief)))
      fault(`modules[${id}].assessments`, 'Every module has a scenario.');
  }
  const count = (type: string) =>
    writtenAssessments(course).filter(({ brief }) => brief.type === type).length;
  if (modules.length >= MODULES_IN_A_LONG_COURSE && Math.min(count('portfolio'), count('practical')) < 2)
    fault('modules', 'A course of this size has two portfolio tasks and two practicals.');
  else if (count('portfolio') + count('practical') === 0)
    fault('modules', 'A course has a portfolio task or a practical.');
}

function checkSealed({ fault }: ContentFile, { modules }: WrittenCourse): void {
  for (const { id, concepts } of modules) {
    const needed = sealedNeededOnEach(concepts.length);
    // A template gives new numbers at every try.
    const short = concepts.filter(
      (each) => templatesIn(each, 'sealed').length === 0 && each.sealedQuestions.length < needed,
    );
    for (const { ref } of short)
      fault(`modules[${id}].concepts`, `In a module of this size, ${ref} needs ${needed} sealed questions.`);
  }
}

function checkOrder({ fault }: ContentFile, course: WrittenCourse): void {
  const refs = writtenConcepts(course).map(({ ref }) => ref);
  for (const [place, { id, requires, concepts }] of course.modules.entries()) {
    const earlier = idsOf(course.modules.slice(0, place));
    for (const other of requires.filter((needed) => !earlier.includes(needed)))
      fault(`modules[${id}].requires`, `${other} is not an earlier module.`);
    for (const concept of concepts) {
      for (const later of concept.requires.filter((ref) => refs.indexOf(ref) > refs.indexOf(concept.ref)))
        fault(`modules[${id}].concepts`, `${concept.ref} requires ${later}, so it must come after it.`);
    }
  }
}

function checkIds({ fault }: ContentFile, course: WrittenCourse): void {
  const listed = writtenConcepts(course);
  // A concept's own repeats are reported in its file. Here, `a-b` + `c` can meet `a` + `b-c`.
  const across = (itemsOf: (concept: (typeof listed)[number]) => { id: string }[]) =>
    [...new Set(listed)].flatMap((concept) => [...new Set(idsOf(itemsOf(concept)))]);
  const lists = [
    idsOf(course.modules),
    idsOf(listed),
    across(({ lessons }) => lessons),
    across(askablesOf),
    course.modules.flatMap(({ assessmentIds }) => assessmentIds),
  ];
  for (const id of lists.flatMap(repeatsIn)) fault('modules', `The id ${id} is used twice.`);
}

function checkAssessments(library: Library, course: WrittenCourse): void {
  for (const { file, brief, concepts } of writtenAssessments(course)) {
    const { fault } = library.open(file);
    for (const message of [...briefFaults(brief), ...markupFaults(brief)]) fault('', message);
    for (const { ref } of concepts.filter((concept) => !writtenConcepts(course).includes(concept)))
      fault('concepts', `${ref} is not in this course.`);
  }
}

function checkNothingIsLeftOut(library: Library, course: WrittenCourse): void {
  const { slug, modules } = course;
  const listed = {
    concepts: idsOf(writtenConcepts(course)),
    assessments: modules.flatMap(({ assessmentIds }) => assessmentIds),
  };
  for (const [folder, ids] of Object.entries(listed)) {
    for (const name of library
      .namesIn(`${slug}/${folder}`)
      .filter((each) => !ids.includes(`${slug}-${each}`)))
      library.open(`${slug}/${folder}/${name}.yaml`).fault('', 'No module of its course lists it.');
  }
}

/** What must hold of a course as a whole. */
export function checkCourse(library: Library, course: WrittenCourse): void {
  const { head, modules } = course;
  const file = library.open(course.file);
  if (head && head.sources.length > 0 !== (head.checkedOn !== null))
    file.fault('checkedOn', 'Give both `sources` and `checkedOn`, or neither.');
  if (head && !isReleased(library, course.slug)) {
    if (head.sources.length === 0) file.fault('sources', 'A new course names its sources.');
    if (!library.has(`${course.slug}/syllabus.yaml`)) file.fault('', 'A new course has a syllabus.yaml.');
  }
  if (modules.length === 0) return;

  const isWhole = modules.every(
    ({ concepts, assessments, assessmentIds: [, ...written] }) =>
      concepts.every((concept) => concept.isWhole) && assessments.length === written.length,
  );
  if (isWhole) checkSize(file, course);
  if (isWhole) checkSealed(file, course);
  checkOrder(file, course);
  checkIds(file, course);
  checkAssessments(library, course);
  checkNothingIsLeftOut(library, course);
}
