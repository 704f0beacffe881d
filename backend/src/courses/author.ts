import type { Brief } from '@stepwell/domain/assessments/brief';
import type { Goal, GoalSkill, SkillNotes } from '@stepwell/domain/catalogue/goal';
import type { Block } from '@stepwell/domain/courses/lesson';
import type { AssessmentType, Authorship, CourseOutline } from '@stepwell/domain/courses/outline';
import type { Difficulty } from '@stepwell/domain/questions/question';
import type { Askable } from '@stepwell/domain/templates/template';
import type { SkillDraft } from '../catalogue/drafts';
import type { AllowancePorts } from '../model/allowance';

/** Courses are shared, so no job says anything about the learner who caused it. */
type Course = Pick<CourseOutline, 'title' | 'level'>;

export type LessonNotes = SkillNotes['curriculumLessons'][number];

export interface ConceptJob {
  course: Course;
  skill: SkillNotes;
  lessonTitles: string[];
}

export interface LessonJob extends ConceptJob {
  /** Which of the concept's lessons to write, from 0. */
  place: number;
}

/** One question that is wanted. */
export interface QuestionSlot {
  conceptId: string;
  difficulty: Difficulty;
  /** The lesson whose teaching it tests, or null for the concept as a whole. */
  lesson: { id: string; title: string } | null;
}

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
  writeQuestions: (job: QuestionsJob) => Promise<Askable[]>;
  writeBrief: (job: BriefJob) => Promise<Brief>;
  /** Decides what each lesson teaches, for a skill that no curriculum covers. */
  planLessons?: (job: ConceptJob) => Promise<LessonNotes[]>;
  /** Gives no skills when the title does not say what the qualification covers. */
  draftSkills?: (goal: Goal) => Promise<SkillDraft['skills']>;
}

export interface CoursePorts extends AllowancePorts {
  /** Null when no model is configured. Built-in courses still work. */
  author: CourseAuthor | null;
}
