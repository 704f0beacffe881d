import type { SkillNotes } from '@stepwell/domain/catalogue/goal';
import { COURSE_STYLE, courseData, fromUser, skillData, type CourseSlots } from './courseStyle';
import { asData, type Prompt } from './prompt';

interface Slots extends CourseSlots {
  skill: SkillNotes;
  lessonTitles: string[];
}

export const planLessonsPrompt = ({ course, skill, lessonTitles, shape }: Slots): Prompt => ({
  name: 'planLessons',
  temperature: 0.3,
  maxTokens: 2500,
  timeoutSeconds: 40,
  system: `${COURSE_STYLE}

Plan the lessons for one skill: one plan for each title, in the same order. Other writers will make the lessons and their questions from your plan alone.

- A lesson takes five minutes, builds on those before it, and repeats none of them.
- "outcome" is one sentence that starts "I can".
- "keyPoints" are three or four facts or steps, each stated in full. "Chilled food is kept at 8°C or below" is a key point. "Storage temperatures" is not.
- "keywords" are up to three terms that a newcomer would not know.
- "misconceptions" are one or two things that beginners really believe, each with its correction.

Your reply must fit this JSON Schema: ${shape}`,
  messages: fromUser(courseData(course), skillData(skill), asData('titles', lessonTitles)),
});
