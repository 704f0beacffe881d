import { briefSchema } from '@stepwell/domain/assessments/brief';
import type { GoalSkill, SkillNotes } from '@stepwell/domain/catalogue/goal';
import { shortened } from '@stepwell/domain/core/wording';
import { assessmentTypeSchema, DEFAULT_LESSONS_PER_CONCEPT } from '@stepwell/domain/courses/outline';
import { draftSkillsPrompt } from '@stepwell/prompts/draftSkills';
import { diagramsForLesson } from '@stepwell/prompts/suitedFormats';
import { writeBriefPrompt } from '@stepwell/prompts/writeBrief';
import { writeLessonPrompt } from '@stepwell/prompts/writeLesson';
import { askForJson } from '../../model/askForJson';
import type { Model } from '../../model/model';
import { stringsIn } from '../../model/readJson';
import type { CourseAuthor } from '../author';
import { writeCheckedQuestions } from './checkedQuestions';
import { briefReply, lessonReply, skillsReply } from './replies';
import { shapeOf } from './shapeOf';

const ID_PREFIX = 'model:';
const STAGES = ['the main ideas', 'in practice', 'harder cases'];
const LONGEST_NAME_IN_TITLE = 120;

export function modelAuthor(model: Model): CourseAuthor {
  return {
    authorship: { id: `${ID_PREFIX}${model.id}`, notice: null },
    assessmentTypes: assessmentTypeSchema.options,
    continues: ({ id }) => id.startsWith(ID_PREFIX),
    lessonTitles,
    writeQuestions: (job) => writeCheckedQuestions(model, job),

    async writeLesson(job) {
      const { skill, lessonTitles, place } = job;
      const subject = [skill.name, skill.description, lessonTitles[place], skill.curriculumLessons[place]];
      const shape = shapeOf(lessonReply, diagramsForLesson(stringsIn(subject).join('\n')));
      const prompt = writeLessonPrompt({ ...job, shape });
      const { blocks } = await askForJson(model, prompt, lessonReply);
      // The model has not seen the bank, so any id that it lists is made up.
      return blocks.map((block) => (block.type === 'question' ? { ...block, questionIds: [] } : block));
    },

    async writeBrief(job) {
      const reply = briefReply(job.type);
      const brief = await askForJson(model, writeBriefPrompt({ ...job, shape: shapeOf(reply) }), reply);
      return briefSchema.parse({ ...brief, id: job.id });
    },

    async draftSkills(goal) {
      const prompt = draftSkillsPrompt({ goal, shape: shapeOf(skillsReply) });
      return (await askForJson(model, prompt, skillsReply)).skills;
    },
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
