import type { Brief } from '@stepwell/domain/assessments/brief';
import type { Goal, GoalSkill, SkillNotes } from '@stepwell/domain/catalogue/goal';
import { Failure } from '@stepwell/domain/core/failure';
import type { Block } from '@stepwell/domain/courses/lesson';
import type { AssessmentType, Authorship, CourseOutline } from '@stepwell/domain/courses/outline';
import type { Difficulty } from '@stepwell/domain/questions/question';
import type { Askable } from '@stepwell/domain/templates/template';
import type { SkillDraft } from '../catalogue/drafts';
import type { AllowancePorts } from '../model/allowance';
import type { Reading } from '../model/readJson';

/** Three questions and their prompt fit a small model's context. */
export const QUESTIONS_A_BATCH = 3;
export const REPEAT = { problem: 'It repeated another question.' };

const NO_AUTHOR =
  'This has not been written, and the AI that writes it is switched off. Lessons that are already written still work. For self-study, put this pathway away and choose the goal again.';
const OTHER_AUTHOR =
  'Stepwell can no longer add to this version of the course. Choose the goal again to get a new one.';

/** Courses are shared, so no job says anything about the learner who caused it. */
type Course = Pick<CourseOutline, 'title' | 'level'>;

export type LessonNotes = SkillNotes['curriculumLessons'][number];

export interface LessonJob {
  course: Course;
  skill: SkillNotes;
  lessonTitles: string[];
  /** Which of the concept's lessons to write, from 0. */
  place: number;
}

/** One question that is wanted. */
export interface QuestionSlot {
  conceptId: string;
  difficulty: Difficulty;
  /** The lesson whose teaching it tests, or null for the concept as a whole. */
  lesson: { id: string; title: string } | null;
  /** Why the last try at it was thrown away. */
  lastProblem?: string;
}

/** One batch. */
export interface QuestionsJob {
  course: Course;
  purpose: 'bank' | 'sealed' | 'placement';
  skills: SkillNotes[];
  slots: QuestionSlot[];
  /** The wording of questions that must not be asked again. */
  avoid: string[];
}

export interface BriefJob {
  course: Course;
  id: string;
  type: Exclude<Brief['type'], 'staged' | 'writing'>;
  skills: SkillNotes[];
}

/** Writes the courses that are not built in. Whatever it returns is checked and fit to show. */
export interface CourseAuthor {
  authorship: Authorship;
  assessmentTypes: readonly AssessmentType[];
  /** Whether it may add to a course that `other` began. */
  continues: (other: Authorship) => boolean;
  /** The lessons that it can make for a skill. This is instant, so an outline needs no model call. */
  lessonTitles: (skill: GoalSkill, notes: SkillNotes) => string[];
  writeLesson: (job: LessonJob) => Promise<Block[]>;
  /** For each slot, its question or why there is none. */
  writeQuestions: (job: QuestionsJob) => Promise<Reading<Askable>[]>;
  writeBrief: (job: BriefJob) => Promise<Brief>;
  /** Gives no skills when the title does not say what the qualification covers. */
  draftSkills?: (goal: Goal) => Promise<SkillDraft['skills']>;
}

export interface CoursePorts extends AllowancePorts {
  /** Null when no model is configured. Built-in courses still work. */
  author: CourseAuthor | null;
  /** The most parts that are written at one time. */
  writingJobs?: number;
}

export const canWrite = ({ author }: CoursePorts, outline: CourseOutline) =>
  !outline.builtIn && !!author?.continues(outline.author);

export function authorFor({ author }: CoursePorts, outline: CourseOutline): CourseAuthor {
  if (!author) throw new Failure('unavailable', NO_AUTHOR);
  if (!author.continues(outline.author)) throw new Failure('conflict', OTHER_AUTHOR);
  return author;
}
