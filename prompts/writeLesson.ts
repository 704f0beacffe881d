import type { SkillNotes } from '@stepwell/domain/catalogue/goal';
import { COURSE_STYLE, courseData, fromUser, type CourseSlots } from './courseStyle';
import { asData, type Prompt } from './prompt';

interface Slots extends CourseSlots {
  skill: SkillNotes;
  lessonTitles: string[];
  place: number;
}

export const writeLessonPrompt = ({ course, skill, lessonTitles, place, shape }: Slots): Prompt => ({
  name: 'writeLesson',
  temperature: 0.5,
  maxTokens: 3500,
  timeoutSeconds: 60,
  system: `${COURSE_STYLE}

Write one five-minute lesson as five or six blocks. Teach every key point, explain each keyword where you first use it, and correct each misconception. Leave the subjects of the other lessons to them.

- One "explanation" of 60 to 110 words. "plain" keeps every fact, in literal sentences. "anotherWay" is a different angle for someone who is stuck, not a rewording.
- One "example", worked through in small steps.
- One "diagram" where a picture really helps, with labels of a few words. Marks, zones and jumps lie on their number line.
- One "task" that is safe and can be done on the spot, with what a good attempt includes. It is not marked, so it is never a sum. Set "opener" to true only if it needs nothing that the lesson teaches.
- One "question" block, written as {"type":"question"}. The app fills it.
- A "recap" comes last.

The app may reorder the blocks, so never write "above" or "below" about them.

Your reply must fit this JSON Schema: ${shape}`,
  messages: fromUser(
    courseData(course),
    asData('skill', { name: skill.name, description: skill.description }),
    asData('otherLessons', { earlier: lessonTitles.slice(0, place), later: lessonTitles.slice(place + 1) }),
    asData('lesson', { ...skill.curriculumLessons[place], title: lessonTitles[place] }),
  ),
});
