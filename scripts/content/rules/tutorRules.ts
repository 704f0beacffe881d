import { fingerprint } from '@stepwell/backend/core/fingerprint';
import { stringsIn } from '@stepwell/backend/model/readJson';
import type { Lesson } from '@stepwell/domain/courses/lesson';
import { rulesFor } from '@stepwell/domain/questions/kinds';
import type { Question } from '@stepwell/domain/questions/question';
import { questionFrom } from '@stepwell/domain/templates/draw';
import { givesAnswerAway } from '@stepwell/domain/tutors/answerGuard';
import { offersIn } from '@stepwell/domain/tutors/replies/offers';
import { QUICK_REPLIES } from '@stepwell/domain/tutors/requests';
import { needsSupport } from '@stepwell/domain/tutors/safeguarding/needsSupport';
import { sentencesOf, speakable } from '@stepwell/domain/voice/speakable';
import { spokenChoices } from '@stepwell/domain/voice/spokenAnswer';
import { cached, codeOf } from '../cache';
import type { Library } from '../library';
import { fixedQuestionsOf, type WrittenConcept } from '../readConcept';
import { writtenAssessments, writtenConcepts, type WrittenCourse } from '../readCourse';

const UNSPOKEN_SIGN = /[*#_=+×÷−£%°²³<>|]/;
/** A course may quote a real disclosure, and that is rightly noticed. */
const QUOTED = /“[^”]*”|"[^"]*"|^>.*/gm;

function wordingFaults(content: unknown): string[] {
  const texts = [...new Set(stringsIn(content))].filter((text) => text.includes(' '));
  return [
    ...texts
      .filter((text) => needsSupport(text.replace(QUOTED, '.')))
      .map((text) => `A learner who repeats this gets helplines. Quote it as speech, or reword it: ${text}`),
    ...texts
      .flatMap(sentencesOf)
      .filter((sentence) => UNSPOKEN_SIGN.test(speakable(sentence)))
      .map((sentence) => `A voice cannot say every sign in this: ${sentence}`),
  ];
}

const hintFaults = (question: Question) =>
  givesAnswerAway(question.hints[0], question) ? `${question.id}: Its first hint gives the answer away.` : [];

function optionFaults(question: Question): string[] {
  const options = (rulesFor(question).rivals?.(question) ?? []).map(({ text }) => text);
  return options
    .filter((text) => spokenChoices(speakable(text), options).join() !== text)
    .map((text) => `${question.id}: “${text}” cannot be chosen by saying it.`);
}

function replyFaults(lesson: Lesson): string[] {
  const offers = offersIn({ characterId: 'navigator', lesson, asked: null });
  return [QUICK_REPLIES.anotherWay, QUICK_REPLIES.example]
    .filter((text) => !offers.includes(text))
    .map((text) => `${lesson.id}: With no model, the tutor has no reply to “${text}”.`);
}

/** Each template gives way to one of its questions. */
function conceptFaults(concept: WrittenConcept): string[] {
  const { lessons, templates, misconceptions } = concept;
  const drawn = templates.flatMap(
    (template) => questionFrom(template, { pool: template.pool ?? 'practice', key: '', sector: null }) ?? [],
  );
  const questions = [...fixedQuestionsOf(concept), ...drawn];
  return [
    ...wordingFaults([lessons, questions, misconceptions]),
    // A quiz or a mock paper shows no hints.
    ...[...concept.questions, ...drawn].flatMap(hintFaults),
    ...questions.flatMap(optionFaults),
    ...lessons.flatMap(replyFaults),
  ];
}

/** What the tutors and the voice need of a course. */
export function checkTutoring(library: Library, course: WrittenCourse): void {
  const code = fingerprint(
    ['tutors', 'voice', 'questions'].map((feature) => codeOf(feature)),
    20,
  );
  function check<Content>(file: string, content: Content, faultsOf: (content: Content) => string[]) {
    if (library.faults.some((fault) => fault.file === file)) return;
    for (const message of cached(`tutoring/${file}`, [content, code], () => faultsOf(content)))
      library.open(file).fault('', message);
  }
  for (const concept of writtenConcepts(course)) check(concept.file, concept, conceptFaults);
  for (const { file, brief } of writtenAssessments(course)) check(file, brief, wordingFaults);
}
