import type { Lesson } from '../courses/lesson';
import type { Message } from '../progress/sessionLog';
import type { Question } from '../questions/question';
import type { TutorId } from './tutorId';

/** Every question has this many hints. */
export const LADDER_STEPS = 3;

export type Said = Pick<Message, 'role' | 'text'>;

/** Where a learner is in a session when they speak to the tutor. */
export interface Moment {
  characterId: TutorId;
  lesson: Lesson | null;
  /** The question on screen. It is open until its answer has been shown. */
  asked: { question: Question; open: boolean; hintsShown: number } | null;
  /** Oldest first. The last is the learner's. */
  messages: Said[];
}

/** The question whose answer must not be given yet: it is open, and hints are left. */
export function guardedQuestion({ asked }: Pick<Moment, 'asked'>): Question | null {
  return asked?.open && asked.hintsShown < LADDER_STEPS ? asked.question : null;
}
