import { formatVersion } from '@stepwell/domain/core/fields';
import { skillNotesSchema, type SkillNotes } from '@stepwell/domain/catalogue/goal';
import { blocksOf, type Lesson } from '@stepwell/domain/courses/lesson';
import { authorshipSchema, type ConceptOutline } from '@stepwell/domain/courses/outline';
import type { Firestore } from 'firebase-admin/firestore';
import { z } from 'zod';
import { readSkillNotes } from '../catalogue/reader';
import { parsed } from '../core/documents';
import type { LessonNotes } from './author';
import { outlineRef, readParts } from './store';

/** 1.0.0 planned a concept before writing it. What it left unwritten still follows that plan. */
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

function notesFrom(title: string, lesson: Lesson | null): LessonNotes {
  const keyPoints = [
    ...blocksOf(lesson, 'recap').flatMap(({ points }) => points),
    ...blocksOf(lesson, 'explanation').flatMap(({ plain }) => plain),
  ];
  return { title, outcome: '', keyPoints, keywords: [], misconceptions: [] };
}

/**
 * What each of a concept's lessons teaches. Where no curriculum says, only the lesson itself can, so it is
 * `unknown` until it is written. Later lessons and the questions are then written from it, and so agree with it.
 */
export async function taughtIn(db: Firestore, courseId: string, concept: ConceptOutline) {
  const [[skill], storedPlan] = await Promise.all([
    notesOn(db, [concept]),
    outlineRef(db, courseId).collection('lessonPlans').doc(concept.id).get(),
  ]);
  if (!skill) throw new Error(`No notes were made for ${concept.id}.`);
  const planned = parsed(lessonPlanSchema, storedPlan)?.lessons ?? skill.curriculumLessons;
  const unplanned = concept.lessons.slice(planned.length);
  const keys = unplanned.map(({ id }) => ({ kind: 'lesson' as const, id }));
  const written = await readParts(db, courseId, keys);
  const rest = unplanned.map(({ title }, place) => notesFrom(title, written[place]?.lesson ?? null));
  return {
    skill: { ...skill, curriculumLessons: [...planned, ...rest] },
    unknown: unplanned.filter((_, place) => !written[place]),
  };
}
