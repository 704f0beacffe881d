import { sumBy } from '@stepwell/domain/core/numbers';
import { marksIn } from '@stepwell/domain/exams/drawPaper';
import { asksQuestions, type Exam, type ExamPart } from '@stepwell/domain/exams/exam';
import { idsOf } from '../buildCourse';
import type { ContentFile } from '../contentFolder';
import type { Library } from '../library';
import { writtenAssessments, writtenConcepts, type WrittenCourse } from '../readCourse';
import { FRESH_MOCKS } from '../tryMocks';
import { repeatsIn } from './conceptRules';

/** How far the stated figures may be from one set of mocks, since each draw differs a little. */
const TYPICAL_LEEWAY = { shareOfMarks: 0.15, luck: 0.03, difficulty: 0.15 };

function checkTypical({ fault }: ContentFile, stated: Exam['typical'], drawn: Exam['typical']): void {
  const { marks, luck, difficulty } = drawn;
  const isNear =
    Math.abs(stated.marks - marks) <= marks * TYPICAL_LEEWAY.shareOfMarks &&
    Math.abs(stated.luck - luck) <= TYPICAL_LEEWAY.luck &&
    Math.abs(stated.difficulty - difficulty) <= TYPICAL_LEEWAY.difficulty;
  if (!isNear)
    fault(
      'typical',
      `The mocks differ. Write { marks: ${marks}, luck: ${luck}, difficulty: ${difficulty} }.`,
    );
}

function checkTopics({ fault }: ContentFile, course: WrittenCourse, { topics, parts }: Exam): void {
  const weights = sumBy(topics, ({ weight }) => weight);
  if (weights !== 100) fault('topics', `The weights add up to ${weights}, and must add up to 100.`);
  const taught = idsOf(writtenConcepts(course));
  for (const { id, conceptIds } of topics) {
    for (const unknown of conceptIds.filter((each) => !taught.includes(each)))
      fault(`topics[${id}].concepts`, `${unknown} is not in this course.`);
    if (!parts.some((part) => asksQuestions(part) && part.topicIds.includes(id)))
      fault(`topics[${id}]`, 'No part asks questions on it.');
  }
}

function checkPart({ fault }: ContentFile, course: WrittenCourse, exam: Exam, part: ExamPart): void {
  const at = `parts[${part.id}]`;
  for (const id of part.topicIds.filter((each) => !idsOf(exam.topics).includes(each)))
    fault(`${at}.topics`, `${id} is not a topic.`);

  const mock = writtenConcepts(course).flatMap((concept) => concept.mock);
  for (const [place, { questionIds }] of part.sets.entries()) {
    const field = `${at}.sets[${place + 1}]`;
    for (const id of questionIds.filter((each) => !idsOf(mock).includes(each)))
      fault(field, `${id} is not a question with "pool: mock" in this course.`);
    const marks = marksIn(mock.filter(({ id }) => questionIds.includes(id)));
    if (marks !== part.marks) fault(field, `It has ${marks} marks, and the part has ${part.marks ?? 0}.`);
  }

  const writing = writtenAssessments(course).flatMap(({ brief }) =>
    brief.type === 'writing' ? brief.id : [],
  );
  for (const [place, { assessmentIds }] of part.tasks.entries()) {
    const field = `${at}.tasks[${place + 1}]`;
    for (const id of assessmentIds.filter((each) => !writing.includes(each)))
      fault(field, `${id} is not a writing task that a module lists.`);
    if (assessmentIds.length < FRESH_MOCKS && !course.exam?.shortOfQuestions)
      fault(field, `Name ${FRESH_MOCKS}, so that each mock has a new one.`);
  }
}

export function checkExam(library: Library, course: WrittenCourse): void {
  if (!course.exam) return;
  const { exam, drawMocks, shortOfQuestions } = course.exam;
  const file = library.open(course.exam.file);
  checkTopics(file, course, exam);
  for (const part of exam.parts) checkPart(file, course, exam, part);
  const lists = [
    idsOf(exam.parts),
    idsOf(exam.topics),
    exam.topics.flatMap(({ conceptIds }) => conceptIds),
    exam.parts.flatMap(({ sets }) => sets).flatMap(({ questionIds }) => questionIds),
    exam.parts.flatMap(({ tasks }) => tasks).flatMap(({ assessmentIds }) => assessmentIds),
  ];
  for (const id of lists.flatMap(repeatsIn)) file.fault('', `${id} is listed twice.`);
  if (shortOfQuestions) return;
  const drawn = drawMocks();
  for (const need of drawn.needs) file.fault('', need);
  if (drawn.needs.length === 0) checkTypical(file, exam.typical, drawn.exam.typical);
}
