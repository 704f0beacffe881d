import { assessmentsOf, conceptsOf, type CourseOutline } from '@stepwell/domain/courses/outline';
import { coursePartSchema, type CoursePart, type PartKey } from '@stepwell/domain/courses/part';
import { sourcesIn } from '@stepwell/domain/courses/pools';
import type { Question } from '@stepwell/domain/questions/question';
import { isTemplate, promptOf, type Askable } from '@stepwell/domain/templates/template';
import type { QuestionsJob, QuestionSlot } from './author';
import { conceptJob, notesOn, type Writing } from './grounding';
import { bankSlots, placementSlots, sealedSlots, slotOf } from './questionSlots';
import { readPracticeQuestions } from './store';

/** Writes one part, and does not store it. */
export type Recipe = (writing: Writing) => Promise<CoursePart>;

type QuestionsPart = Extract<CoursePart, { questions: Question[] }>;

/** Null when the course has no such part. */
export function recipeFor(outline: CourseOutline, { kind, id }: PartKey): Recipe | null {
  if (kind === 'lesson') return lessonRecipe(outline, id);
  if (kind === 'brief') return briefRecipe(outline, id);
  if (kind === 'placement') return id === outline.id ? questionsRecipe(kind, placementSlots(outline)) : null;
  const concept = conceptsOf(outline).find((candidate) => candidate.id === id);
  if (!concept) return null;
  return questionsRecipe(kind, kind === 'bank' ? bankSlots(concept) : sealedSlots(concept));
}

/** Fills the places of withdrawn questions. The others keep their ids, so answers to them still count. */
export function replacementRecipe(part: QuestionsPart, withdrawn: Question[]): Recipe {
  return async (writing) => {
    const slots = withdrawn.map((question) => slotOf(question, writing.outline));
    const added = await writeQuestions(writing, part.kind, slots, [...sourcesIn(part), ...withdrawn]);
    return signed(writing, holding(part.kind, [...sourcesIn(part), ...added]));
  };
}

function holding(kind: QuestionsPart['kind'], written: Askable[]) {
  const templates = written.filter(isTemplate);
  return {
    kind,
    questions: written.filter((each) => !isTemplate(each)),
    ...(templates.length > 0 && { templates }),
  };
}

function signed({ author }: Writing, body: object): CoursePart {
  return coursePartSchema.parse({ v: 1, author: author.authorship, ...body });
}

function lessonRecipe(outline: CourseOutline, lessonId: string): Recipe | null {
  const concept = conceptsOf(outline).find(({ lessons }) => lessons.some(({ id }) => id === lessonId));
  if (!concept) return null;
  const place = concept.lessons.findIndex(({ id }) => id === lessonId);
  return async (writing) => {
    const blocks = await writing.author.writeLesson({ ...(await conceptJob(writing, concept)), place });
    return signed(writing, {
      kind: 'lesson',
      lesson: { ...concept.lessons[place], conceptId: concept.id, blocks },
    });
  };
}

function briefRecipe(outline: CourseOutline, id: string): Recipe | null {
  const assessment = assessmentsOf(outline).find((candidate) => candidate.id === id);
  if (!assessment || assessment.type === 'quiz') return null;
  const { type, conceptIds } = assessment;
  const concepts = conceptsOf(outline).filter((concept) => conceptIds.includes(concept.id));
  return async (writing) => {
    const skills = await notesOn(writing.db, concepts);
    return signed(writing, {
      kind: 'brief',
      brief: await writing.author.writeBrief({ course: outline, id, type, skills }),
    });
  };
}

function questionsRecipe(kind: QuestionsPart['kind'], slots: QuestionSlot[]): Recipe {
  return async (writing) => signed(writing, holding(kind, await writeQuestions(writing, kind, slots, [])));
}

async function writeQuestions(
  writing: Writing,
  purpose: QuestionsJob['purpose'],
  slots: QuestionSlot[],
  existing: Askable[],
): Promise<Askable[]> {
  const { db, outline, author } = writing;
  const concepts = conceptsOf(outline).filter(({ id }) => slots.some(({ conceptId }) => conceptId === id));
  // Placement asks what a learner knew before the course, so it does not wait for lesson plans.
  const skills = await (purpose === 'placement'
    ? notesOn(db, concepts)
    : Promise.all(concepts.map(async (concept) => (await conceptJob(writing, concept)).skill)));
  const sealedIds = purpose === 'sealed' ? concepts.map(({ id }) => id) : [];
  const open = await readPracticeQuestions(db, outline.id, sealedIds);
  const avoid = [...existing, ...open].map(promptOf);
  return author.writeQuestions({ course: outline, purpose, skills, slots, avoid });
}
