import type { Tutor } from '@stepwell/backend/tutors/tutor';

/** Stands in for the model, so that the look-ups and the allowance still run when none is configured. */
export const lessonTutor: Tutor = async () => ({
  useLesson: true,
  notice: 'No AI model is set up, so this reply comes from your course.',
});
lessonTutor.keepsWordsHere = true;
