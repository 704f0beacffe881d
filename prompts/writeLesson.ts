import type { SkillNotes } from '@stepwell/domain/catalogue/goal';
import { shortened } from '@stepwell/domain/core/wording';
import {
  asManyAsFit,
  asType,
  COURSE_STYLE,
  courseData,
  fromUser,
  notesInBrief,
  type CourseSlots,
} from './courseStyle';
import { asData, type Prompt } from './prompt';

interface Slots extends CourseSlots {
  skill: SkillNotes;
  lessonTitles: string[];
  place: number;
}

function lessonData({ skill, lessonTitles, place }: Omit<Slots, keyof CourseSlots>): string[] {
  const notes = skill.curriculumLessons[place];
  const earlier = skill.curriculumLessons.slice(0, place).reverse();
  const isPlanned = !!notes && (!!notes.outcome || notes.keyPoints.length > 0);
  const taught = earlier.flatMap(({ title, keyPoints }) => (isPlanned ? title : keyPoints.slice(0, 5)));
  return [
    asData('skill', { name: skill.name, description: shortened(skill.description, isPlanned ? 300 : 1200) }),
    asData('alreadyTaught', asManyAsFit(taught, isPlanned ? 300 : 1000)),
    asData('laterLessons', asManyAsFit(lessonTitles.slice(place + 1), 300)),
    asData('lesson', { ...(isPlanned && notesInBrief(notes)), title: lessonTitles[place] }),
  ];
}

export const writeLessonPrompt = ({ course, shape, ...lesson }: Slots): Prompt => ({
  name: 'writeLesson',
  temperature: 0.5,
  maxTokens: 1500,
  timeoutSeconds: 100,
  system: `${COURSE_STYLE}

Write one five-minute lesson as five or six blocks. Teach every key point, explain each keyword where you first use it, and correct each misconception. If the lesson lists no key points, choose three or four from the skill that suit its title. Repeat nothing that is already taught, and leave the later lessons their subjects.

- One "explanation" of 60 to 110 words. "plain" keeps every fact, in literal sentences. "anotherWay" is a different angle for someone who is stuck, not a rewording.
- One "example", worked through in small steps.
- One "diagram" where a picture really helps, with labels of a few words. Marks, zones and jumps lie on their number line.
- One "task" that is safe and can be done on the spot, with what a good attempt includes. It is not marked, so it is never a sum. Set "opener" to true only if it needs nothing that the lesson teaches.
- One "question" block, written as {"type":"question"}. The app fills it.
- A "recap" comes last.

The app may reorder the blocks, so never write "above" or "below" about them.

Your reply must fit ${asType(shape)}`,
  messages: fromUser(courseData(course), ...lessonData(lesson)),
});
