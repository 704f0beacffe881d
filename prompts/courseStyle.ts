import type { SkillNotes } from '@stepwell/domain/catalogue/goal';
import { LEVEL_IN_PLAIN_WORDS, levelName } from '@stepwell/domain/catalogue/levels';
import type { CourseOutline } from '@stepwell/domain/courses/outline';
import { asData, DATA_RULE } from './prompt';

export interface CourseSlots {
  course: Pick<CourseOutline, 'title' | 'level'>;
  /** The JSON Schema that the reply must fit. */
  shape: string;
}

/** Opens every prompt that writes part of a course. */
export const COURSE_STYLE = `You write for Stepwell, which prepares UK learners aged 17 or over for qualifications and jobs. Many have ADHD, dyslexia, autism or dyscalculia, and all read on a phone.

- Use British English, short sentences and no idioms. Write for an adult, at the course's level.
- Set examples in real UK workplaces and daily life, with named people.
- Keep to the notes that you are given. Add only facts that you are sure of. Never invent a law, figure or source. Say where the UK nations differ.
- Write maths in plain text, such as 3/4 × 8 ÷ 2 and 5 cm². Never use LaTeX, HTML, links or images. The only markdown is **bold** and lists.
- Leave out an optional field that you do not need. Never set it to null.

${DATA_RULE}`;

export function courseData({ title, level }: CourseSlots['course']): string {
  const pitch = level
    ? `${levelName(level)}, ${LEVEL_IN_PLAIN_WORDS[level]}`
    : 'An adult who is new to this work';
  return asData('course', { title, level: pitch });
}

/** `lessonTitles` narrows a long unit to the lessons in hand. */
export function skillData(
  { name, description, curriculumLessons }: SkillNotes,
  lessonTitles: string[] = [],
): string {
  const inHand = curriculumLessons.filter(({ title }) => lessonTitles.includes(title));
  return asData('skill', { name, description, lessons: inHand.length > 0 ? inHand : curriculumLessons });
}

export const fromUser = (...parts: string[]) => [{ role: 'user' as const, content: parts.join('\n') }];
