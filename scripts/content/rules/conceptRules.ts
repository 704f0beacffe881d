import { markupFaults } from '@stepwell/backend/courses/modelAuthor/replies';
import { lessonFaults, questionFaults } from '@stepwell/domain/courses/faults';
import { giveawayFaults } from '@stepwell/domain/courses/giveaways';
import { blocksOf } from '@stepwell/domain/courses/lesson';
import { taskFaults } from '@stepwell/domain/courses/tasks';
import { idsOf, placementQuestions } from '../buildCourse';
import type { ContentFile } from '../contentFolder';
import type { Library } from '../library';
import { conceptFile, type WrittenConcept } from '../readConcept';

const FEWEST = { open: 8, sealed: 4, placement: 3 };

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
  const { lessons, questions, sealedQuestions, glossary } = concept;
  each('lessons', lessons, ({ blocks }) => [...lessonFaults(blocks), ...taskFaults(blocks)]);
  each('questions', questions, (question) => [...questionFaults(question), ...giveawayFaults(question)]);
  each('sealedQuestions', sealedQuestions, (sealed) => [
    ...questionFaults(sealed),
    ...giveawayFaults(sealed),
    ...(questions.some(({ prompt }) => prompt === sealed.prompt)
      ? ['An open question has this prompt.']
      : []),
  ]);
  for (const id of [lessons, [...questions, ...sealedQuestions]].flatMap((items) => repeatsIn(idsOf(items))))
    fault('', `The id ${shortId(concept, id)} is used twice.`);
  for (const word of repeatsIn(glossary.map((entry) => entry.word.toLowerCase())))
    fault('glossary', `“${word}” is there twice.`);
}

function checkBank({ fault }: ContentFile, concept: WrittenConcept): void {
  const { questions, sealedQuestions, lessons } = concept;
  if (questions.length < FEWEST.open) fault('questions', `Write at least ${FEWEST.open}.`);
  if (new Set(questions.map(({ difficulty }) => difficulty)).size < 3)
    fault('questions', 'Use all three difficulties.');
  if (placementQuestions(concept).length < FEWEST.placement)
    fault('questions', `The skills check needs ${FEWEST.placement} at difficulty 2 or 3.`);
  if (sealedQuestions.length < FEWEST.sealed) fault('sealedQuestions', `Write at least ${FEWEST.sealed}.`);

  const listed = lessons.flatMap((lesson) =>
    blocksOf(lesson, 'question').flatMap((block) => block.questionIds),
  );
  for (const id of listed.filter((wanted) => !idsOf(questions).includes(wanted)))
    fault('lessons', `${shortId(concept, id)} is listed in questionIds, but is not an open question.`);
  for (const id of idsOf(questions).filter((written) => !listed.includes(written)))
    fault(`questions[${shortId(concept, id)}]`, 'No lesson lists it in questionIds.');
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
  if (concept.isWhole) checkBank(file, concept);
  for (const field of ['related', 'requires'] as const) {
    for (const ref of concept[field].filter((other) => !library.has(conceptFile(other))))
      file.fault(field, `There is no concept at content/${conceptFile(ref)}.`);
  }
  if (concept.related.includes(concept.ref)) file.fault('related', 'It names itself.');
  if (requiresItself(library, concept)) file.fault('requires', 'These lead back to this concept.');
}
