import { idsOf } from '../buildCourse';
import type { Library } from '../library';
import { askablesOf, conceptRef, type WrittenConcept } from '../readConcept';
import { writtenAssessments, writtenConcepts, type WrittenCourse } from '../readCourse';
import { repeatsIn } from './conceptRules';

/** `name` is `concept.question`, or an assessment's. Either must be about a concept that teaches the statement. */
function assesses(course: WrittenCourse, name: string, taughtIn: WrittenConcept[]): boolean {
  const [first = '', questionId] = name.split('.');
  if (questionId === undefined) {
    const assessment = writtenAssessments(course).find((each) => each.name === name);
    return !!assessment?.concepts.some((concept) => taughtIn.includes(concept));
  }
  const concept = taughtIn.find(({ ref }) => ref === conceptRef(course.slug, first));
  if (!concept) return false;
  const ids = idsOf(askablesOf(concept));
  return !concept.isWhole || ids.includes(`${concept.id}-${questionId}`);
}

/** Every statement is both taught and assessed, and every concept is accounted for. */
export function checkSyllabus(library: Library, course: WrittenCourse): void {
  if (!course.syllabus || course.modules.length === 0) return;
  const { file, statements, beyond } = course.syllabus;
  const { fault } = library.open(file);
  const concepts = writtenConcepts(course);

  for (const number of repeatsIn(statements.map((statement) => statement.number)))
    fault('statements', `${number} is there twice.`);
  for (const { number, taughtIn, assessedBy } of statements) {
    const field = `statements[${number}]`;
    if (taughtIn.length === 0) fault(`${field}.taughtIn`, 'No concept teaches it.');
    for (const { ref } of taughtIn.filter((concept) => !concepts.includes(concept)))
      fault(`${field}.taughtIn`, `${ref} is not in this course.`);
    if (assessedBy.length === 0) fault(`${field}.assessedBy`, 'Nothing assesses it.');
    for (const name of assessedBy.filter((each) => !assesses(course, each, taughtIn)))
      fault(`${field}.assessedBy`, `${name} is not a question or an assessment on a concept in taughtIn.`);
  }
  const named = [...beyond, ...statements.flatMap(({ taughtIn }) => taughtIn)];
  for (const { ref } of concepts.filter((concept) => !named.includes(concept)))
    fault('statements', `${ref} teaches no statement. Name it in taughtIn, or in beyond.`);
}
