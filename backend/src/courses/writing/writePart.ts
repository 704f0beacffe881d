import {
  assessmentsOf,
  conceptsOf,
  type ConceptOutline,
  type CourseOutline,
} from '@stepwell/domain/courses/outline';
import type { PartKey } from '@stepwell/domain/courses/part';
import type { BriefJob } from '../author';
import { notesOn, taughtIn } from '../grounding';
import { slotsOf } from '../questionSlots';
import { needsWriting, partRef } from '../store';
import { signed, type Outcome, type Turn } from './turn';
import { writeQuestions } from './writeQuestions';

type Recipe = (turn: Turn) => Promise<Outcome>;

/** Null when the course has no such part. */
export function recipeFor(outline: CourseOutline, key: PartKey): Recipe | null {
  const { kind, id } = key;
  if (kind === 'lesson') {
    const concept = conceptsOf(outline).find(({ lessons }) => lessons.some((lesson) => lesson.id === id));
    return concept ? (turn) => writeLesson(turn, concept, id) : null;
  }
  if (kind === 'brief') {
    const { type, conceptIds = [] } = assessmentsOf(outline).find((each) => each.id === id) ?? {};
    return type && type !== 'quiz' ? (turn) => writeBrief(turn, { id, type }, conceptIds) : null;
  }
  const slots = slotsOf(outline, key);
  return slots.length > 0 ? (turn) => writeQuestions(turn, kind, slots) : null;
}

export async function writePart(turn: Turn): Promise<Outcome> {
  const { db, outline, job } = turn;
  const recipe = recipeFor(outline, job.key);
  // The part may have been finished just as this job was ordered.
  const isWanted = needsWriting(await partRef(db, outline.id, job.key).get());
  return recipe && isWanted ? recipe(turn) : 'whole';
}

async function writeWhole(turn: Turn, write: () => Promise<object>): Promise<Outcome> {
  const { db, job } = turn;
  await turn.paid(async () => {
    const part = signed(turn, { kind: job.key.kind, ...(await write()) });
    await turn.commit((transaction) => transaction.set(partRef(db, job.courseId, job.key), part));
  });
  return 'whole';
}

async function writeLesson(turn: Turn, concept: ConceptOutline, lessonId: string): Promise<Outcome> {
  const { db, outline, author } = turn;
  const place = concept.lessons.findIndex(({ id }) => id === lessonId);
  const { skill, unknown } = await taughtIn(db, outline.id, concept);
  const earlier = concept.lessons.slice(0, place).find((lesson) => unknown.includes(lesson));
  if (earlier) return { needs: { kind: 'lesson', id: earlier.id } };

  const lessonTitles = concept.lessons.map(({ title }) => title);
  return writeWhole(turn, async () => {
    const blocks = await author.writeLesson({ course: outline, skill, lessonTitles, place });
    return { lesson: { ...concept.lessons[place], conceptId: concept.id, blocks } };
  });
}

async function writeBrief(turn: Turn, brief: Pick<BriefJob, 'id' | 'type'>, conceptIds: string[]) {
  const { db, outline, author } = turn;
  const concepts = conceptsOf(outline).filter(({ id }) => conceptIds.includes(id));
  const skills = await notesOn(db, concepts);
  return writeWhole(turn, async () => ({
    brief: await author.writeBrief({ ...brief, course: outline, skills }),
  }));
}
