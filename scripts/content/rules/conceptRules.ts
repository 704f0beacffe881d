import { FEWEST_PLACEMENT_QUESTIONS } from '@stepwell/domain/adaptation/placement';
import { markupFaults } from '@stepwell/backend/courses/modelAuthor/replies';
import { sumBy } from '@stepwell/domain/core/numbers';
import { lessonFaults, questionFaults } from '@stepwell/domain/courses/faults';
import { giveawayFaults } from '@stepwell/domain/courses/giveaways';
import { blocksOf } from '@stepwell/domain/courses/lesson';
import { practiceIn, templatesIn } from '@stepwell/domain/courses/pools';
import { taskFaults } from '@stepwell/domain/courses/tasks';
import { answerOf } from '@stepwell/domain/questions/feedback';
import type { Question } from '@stepwell/domain/questions/question';
import { isTemplate, type Askable } from '@stepwell/domain/templates/template';
import { idsOf } from '../buildCourse';
import type { ContentFile } from '../contentFolder';
import type { Library } from '../library';
import { askablesOf, conceptFile, type WrittenConcept } from '../readConcept';
import { checkTemplate } from './templateRules';

const FEWEST = { open: 8, quiz: 6, sealed: 4, placement: FEWEST_PLACEMENT_QUESTIONS };

/** A template counts as two questions. */
const sizeOf = (pool: Askable[]) => sumBy(pool, (askable) => (isTemplate(askable) ? 2 : 1));
const lacksADifficulty = (pool: Askable[]) => new Set(pool.map(({ difficulty }) => difficulty)).size < 3;
const wordingOf = (question: Question) =>
  JSON.stringify([question.prompt, question.diagram, answerOf(question)]);

export const repeatsIn = (texts: string[]) => texts.filter((text, place) => texts.indexOf(text) !== place);

const shortId = (concept: WrittenConcept, id: string) => id.slice(concept.id.length + 1);

function checkItems({ fault }: ContentFile, concept: WrittenConcept): void {
  function each<Item extends { id: string }>(
    field: string,
    items: Item[],
    faultsOf: (item: Item) => string[],
  ) {
    for (const item of items) {
      for (const message of [...faultsOf(item), ...markupFaults(item)])
        fault(`${field}[${shortId(concept, item.id)}]`, message);
    }
  }
  const { lessons, questions, quiz, mock, sealedQuestions, templates, glossary } = concept;
  each('lessons', lessons, ({ blocks }) => [...lessonFaults(blocks), ...taskFaults(blocks)]);
  const pools = [questions, quiz, mock, sealedQuestions];
  for (const [place, pool] of pools.entries()) {
    const earlier = pools.slice(0, place).flat().map(wordingOf);
    each(pool === sealedQuestions ? 'sealedQuestions' : 'questions', pool, (question) => [
      ...questionFaults(question),
      ...giveawayFaults(question),
      ...(earlier.includes(wordingOf(question)) ? ['Another pool has this question.'] : []),
    ]);
  }
  for (const template of templates) {
    for (const message of checkTemplate(template))
      fault(`templates[${shortId(concept, template.id)}]`, message);
  }
  for (const id of [lessons, askablesOf(concept)].flatMap((items) => repeatsIn(idsOf(items))))
    fault('', `The id ${shortId(concept, id)} is used twice.`);
  for (const word of repeatsIn(glossary.map((entry) => entry.word.toLowerCase())))
    fault('glossary', `“${word}” is there twice.`);
}

function checkPools({ fault }: ContentFile, concept: WrittenConcept): void {
  const practice = practiceIn(concept);
  const quiz = [...concept.quiz, ...templatesIn(concept, 'quiz')];
  if (sizeOf(practice) < FEWEST.open) fault('questions', `Write at least ${FEWEST.open}.`);
  if (lacksADifficulty(practice)) fault('questions', 'Use all three difficulties.');
  if (sizeOf(practice.filter(({ difficulty }) => difficulty > 1)) < FEWEST.placement)
    fault('questions', `The skills check needs ${FEWEST.placement} at difficulty 2 or 3.`);
  if (sizeOf([...concept.sealedQuestions, ...templatesIn(concept, 'sealed')]) < FEWEST.sealed)
    fault('sealedQuestions', `Write at least ${FEWEST.sealed}.`);
  if (quiz.length > 0 && (sizeOf(quiz) < FEWEST.quiz || lacksADifficulty(quiz)))
    fault(
      'questions',
      `Its quiz needs ${FEWEST.quiz} questions over all three difficulties. Add templates or "pool: quiz" questions, or give its templates "pool: practice".`,
    );
}

function checkListed({ fault }: ContentFile, concept: WrittenConcept): void {
  const practice = practiceIn(concept);
  const listed = concept.lessons.flatMap((lesson) =>
    blocksOf(lesson, 'question').flatMap((block) => block.questionIds),
  );
  for (const id of listed.filter((wanted) => !idsOf(practice).includes(wanted)))
    fault('lessons', `${shortId(concept, id)} is listed in questionIds, but is not a practice question.`);
  for (const unlisted of practice.filter(({ id }) => !listed.includes(id))) {
    const field = isTemplate(unlisted) ? 'templates' : 'questions';
    fault(`${field}[${shortId(concept, unlisted.id)}]`, 'No lesson lists it in questionIds.');
  }
}

function requiresItself(library: Library, { ref, requires }: WrittenConcept): boolean {
  const needed = new Set(requires);
  for (const other of needed) library.concept(other)?.requires.forEach((next) => needed.add(next));
  return needed.has(ref);
}

/** What must hold of a concept, whichever courses list it. */
export function checkConcept(library: Library, concept: WrittenConcept): void {
  const file = library.open(concept.file);
  checkItems(file, concept);
  if (concept.isWhole) for (const check of [checkPools, checkListed]) check(file, concept);
  for (const field of ['related', 'requires'] as const) {
    for (const ref of concept[field].filter((other) => !library.has(conceptFile(other))))
      file.fault(field, `There is no concept at content/${conceptFile(ref)}.`);
  }
  if (concept.related.includes(concept.ref)) file.fault('related', 'It names itself.');
  if (requiresItself(library, concept)) file.fault('requires', 'These lead back to this concept.');
}
