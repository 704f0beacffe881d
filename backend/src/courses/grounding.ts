import { formatVersion } from '@stepwell/domain/core/fields';
import { skillNotesSchema, type SkillNotes } from '@stepwell/domain/catalogue/goal';
import { authorshipSchema, type ConceptOutline, type CourseOutline } from '@stepwell/domain/courses/outline';
import type { Firestore } from 'firebase-admin/firestore';
import { z } from 'zod';
import { readSkillNotes } from '../catalogue/reader';
import { parsed } from '../core/documents';
import type { CorePorts } from '../core/endpoint';
import type { ConceptJob, CourseAuthor } from './author';
import { onlyOnce, wonRace } from '../core/claim';
import { outlineRef } from './store';

/** What it takes to add to one course. */
export interface Writing extends CorePorts {
  author: CourseAuthor;
  outline: CourseOutline;
}

export const lessonPlanSchema = z.object({
  v: formatVersion(1),
  author: authorshipSchema,
  lessons: skillNotesSchema.shape.curriculumLessons,
});

/** Pairs each skill with the catalogue's notes, or with its name alone where there are none. */
export async function withNotes<Skill extends { id: string; name: string }>(db: Firestore, skills: Skill[]) {
  const ids = skills.map(({ id }) => id);
  const known = new Map((await readSkillNotes(db, ids)).map((notes) => [notes.id, notes]));
  return skills.map((skill) => {
    const { id, name } = skill;
    return { skill, notes: known.get(id) ?? { id, name, description: '', curriculumLessons: [] } };
  });
}

export async function notesOn(db: Firestore, concepts: ConceptOutline[]): Promise<SkillNotes[]> {
  const skills = concepts.map(({ id, label }) => ({ id, name: label }));
  return (await withNotes(db, skills)).map(({ notes }) => notes);
}

/**
 * A concept's lessons and questions are written apart, and must agree. So where no curriculum says what
 * each lesson teaches, the author decides that first, once, and everything else is written from its plan.
 */
export async function conceptJob(writing: Writing, concept: ConceptOutline): Promise<ConceptJob> {
  const { db, outline, author } = writing;
  const [skill] = await notesOn(db, [concept]);
  if (!skill) throw new Error(`No notes were made for ${concept.id}.`);
  const job = { course: outline, skill, lessonTitles: concept.lessons.map(({ title }) => title) };
  const { planLessons } = author;
  if (!planLessons || skill.curriculumLessons.length >= concept.lessons.length) return job;

  const ref = outlineRef(db, outline.id).collection('lessonPlans').doc(concept.id);
  const { lessons } = await onlyOnce(writing, `${outline.id}_plan_${concept.id}`, {
    find: async () => parsed(lessonPlanSchema, await ref.get()),
    make: async () =>
      wonRace(ref.create({ v: 1, author: author.authorship, lessons: await planLessons(job) })),
  });
  return { ...job, skill: { ...skill, curriculumLessons: lessons } };
}
