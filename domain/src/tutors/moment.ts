import type { Career } from '../careers/published';
import type { Lesson } from '../courses/lesson';
import type { CourseOutline } from '../courses/outline';
import type { ExamReadiness } from '../exams/readiness';
import type { LivePathway } from '../pathways/livePathway';
import type { Message } from '../progress/sessionLog';
import type { Question, Response } from '../questions/question';
import type { Route } from '../routes/route';
import type { Material } from './methods/material';
import type { Move } from './move';
import type { CourseNotes } from './notes/courseNotes';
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

/** A moment, with all that the phone holds around it. A tutor with no model uses whatever is there. */
export interface Situation extends Moment {
  outline?: CourseOutline;
  notes?: CourseNotes;
  material?: Material;
  livePathway?: Pick<LivePathway, 'pathway' | 'courseMap' | 'finishDate' | 'today'>;
  readiness?: ExamReadiness;
  myRoute?: { career: Pick<Career, 'guide' | 'framework'>; route: Route };
  /** The learner's latest checked answer to the question on screen. */
  tried?: Response;
  /** What the tutor said last, in this step. */
  pending?: Move;
}

/** The question whose answer must not be given yet: it is open, and hints are left. */
export function guardedQuestion({ asked }: Pick<Moment, 'asked'>): Question | null {
  return asked?.open && asked.hintsShown < LADDER_STEPS ? asked.question : null;
}
