import type { GoalSkill, SkillNotes } from '@stepwell/domain/catalogue/goal';
import { shortened } from '@stepwell/domain/core/wording';
import { assessmentTypeSchema, DEFAULT_LESSONS_PER_CONCEPT } from '@stepwell/domain/courses/outline';
import type { Model } from '../../model/model';
import type { CourseAuthor } from '../author';

const ID_PREFIX = 'model:';
const STAGES = ['the main ideas', 'in practice', 'harder cases'];
const LONGEST_NAME_IN_TITLE = 120;

export function modelAuthor(model: Model): CourseAuthor {
  // Most functions only make outlines, and need none of the prompts.
  const writer = async () => (await import('./modelWriter')).modelWriter(model);
  return {
    authorship: { id: `${ID_PREFIX}${model.id}`, notice: null },
    assessmentTypes: assessmentTypeSchema.options,
    continues: ({ id }) => id.startsWith(ID_PREFIX),
    lessonTitles,
    writeQuestions: async (job) => (await writer()).writeQuestions(job),
    writeLesson: async (job) => (await writer()).writeLesson(job),
    writeBrief: async (job) => (await writer()).writeBrief(job),
    draftSkills: async (goal) => (await writer()).draftSkills(goal),
  };
}

function lessonTitles({ name, lessonCount }: GoalSkill, { curriculumLessons }: SkillNotes): string[] {
  return Array.from(
    { length: lessonCount ?? DEFAULT_LESSONS_PER_CONCEPT },
    (_, place) =>
      curriculumLessons[place]?.title ??
      `${shortened(name, LONGEST_NAME_IN_TITLE)}: ${STAGES[place] ?? `part ${place + 1}`}`,
  );
}
