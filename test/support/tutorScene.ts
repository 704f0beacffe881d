import { ownRef } from '@stepwell/backend/core/documents';
import type { Caller } from '@stepwell/backend/core/endpoint';
import { publishCourse } from '@stepwell/backend/courses/store';
import type { InputOf } from '@stepwell/domain/core/callable';
import { newPathway } from '@stepwell/domain/pathways/newPathway';
import { pathwayPath } from '@stepwell/domain/pathways/pathway';
import { newProfile, PROFILE_PATH, type Profile } from '@stepwell/domain/profile/profile';
import type { tutorReply } from '@stepwell/domain/tutors/tutorReply';
import type { Firestore } from 'firebase-admin/firestore';
import { loadCourse } from '../../scripts/content/loadCourse';

export const PATHWAY_TITLE = 'Level 2 Award in Kitchen Hygiene';

/** Publishes the food safety course, and gives a request about an open question in its first lesson. */
export async function tutorScene(db: Firestore) {
  const course = loadCourse('food-safety');
  await publishCourse(db, course);
  const parts = course.parts.map(({ part }) => part);
  const lesson = parts.find((part) => part.kind === 'lesson')?.lesson;
  const question = parts
    .find((part) => part.kind === 'bank')
    ?.questions.find((one) => one.type === 'chooseOne');
  const sealed = parts.find((part) => part.kind === 'sealed')?.questions[0];
  if (!lesson || !question || !sealed) throw new Error('The course lacks a lesson or a question.');

  const asked = { questionId: question.id, conceptId: question.conceptId, open: true, hintsShown: 0 };
  const request: InputOf<typeof tutorReply> = {
    characterId: 'navigator',
    courseId: course.outline.id,
    pathwayId: 'kitchen',
    lessonId: lesson.id,
    asked,
    answers: [],
    messages: [{ role: 'learner', text: 'Where do I start?' }],
  };

  async function enrol({ uid }: Caller, profile: Partial<Profile> = {}) {
    const pathway = newPathway({
      id: 'kitchen',
      userId: uid,
      goal: { goalType: 'qualification', goalRef: '50051866', title: PATHWAY_TITLE },
      outline: course.outline,
      heldConceptIds: [],
      createdAt: 0,
      today: '2027-01-11',
    });
    await ownRef(db, uid, pathwayPath(pathway.id)).set(pathway);
    await ownRef(db, uid, PROFILE_PATH).set({ ...newProfile(uid, 0), aiConsent: true, ...profile });
  }

  return { lesson, question, sealed, asked, request, enrol };
}
