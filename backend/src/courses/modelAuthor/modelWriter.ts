import { briefSchema } from '@stepwell/domain/assessments/brief';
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

type Writer = Required<Pick<CourseAuthor, 'writeQuestions' | 'writeLesson' | 'writeBrief' | 'draftSkills'>>;

export function modelWriter(model: Model): Writer {
  return {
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
