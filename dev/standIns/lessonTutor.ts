import type { Tutor } from '@stepwell/backend/tutors/tutor';
import { scriptedReply } from '@stepwell/domain/tutors/scriptedReply';

/** Stands in for the model, so that the look-ups and the allowance still run when none is configured. */
export const lessonTutor: Tutor = async (slots) => ({
  text: scriptedReply(slots),
  notice: 'No AI model is set up, so this reply comes from the lesson.',
});
