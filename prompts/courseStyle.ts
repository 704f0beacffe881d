import type { SkillNotes } from '@stepwell/domain/catalogue/goal';
import { LEVEL_IN_PLAIN_WORDS, levelName } from '@stepwell/domain/catalogue/levels';
import { shortened } from '@stepwell/domain/core/wording';
import type { CourseOutline } from '@stepwell/domain/courses/outline';
import { asData, DATA_RULE } from './prompt';

export interface CourseSlots {
  course: Pick<CourseOutline, 'title' | 'level'>;
  /** The type that the reply must fit. */
  shape: string;
}

/** Opens every prompt that writes part of a course. */
export const COURSE_STYLE = `You write for Stepwell, which prepares UK learners aged 17 or over for qualifications and jobs. Many have ADHD, dyslexia, autism or dyscalculia, and all read on a phone.

- Use British English, short sentences and no idioms. Write for an adult, at the course's level.
- Set examples in real UK workplaces and daily life, with named people.
- Keep to the notes that you are given. Add only facts that you are sure of. Never invent a law, figure or source. Say where the UK nations differ.
- Write maths in plain text, such as 3/4 × 8 ÷ 2 and 5 cm². Never use LaTeX, HTML, links or images. The only markdown is **bold** and lists.
- Leave out an optional field that you do not need. Never set it to null. Write the JSON with no indentation.

${DATA_RULE}`;

export function courseData({ title, level }: CourseSlots['course']): string {
  const pitch = level
    ? `${levelName(level)}, ${LEVEL_IN_PLAIN_WORDS[level]}`
    : 'An adult who is new to this work';
  return asData('course', { title, level: pitch });
}

export const asType = (shape: string) =>
  `this type, where string≤9 has at most 9 characters, and Array<…>1..3 has 1 to 3 items:\n${shape}`;

/** The first items that fit in so many characters. Notes can be any length, and a small model's context cannot. */
export function asManyAsFit<Item>(items: readonly Item[], characters: number): Item[] {
  let left = characters;
  return items.filter((item) => (left -= JSON.stringify(item).length) >= 0);
}

type LessonNotes = SkillNotes['curriculumLessons'][number];

export const notesInBrief = ({ title, outcome, keyPoints, keywords, misconceptions }: LessonNotes) => ({
  title,
  ...(outcome && { outcome }),
  keyPoints: asManyAsFit(keyPoints, 800),
  ...(keywords.length > 0 && { keywords: asManyAsFit(keywords, 400) }),
  ...(misconceptions.length > 0 && { misconceptions: asManyAsFit(misconceptions, 400) }),
});

/** What questions are written from: the lessons that are named, or else the whole skill in outline. */
export function materialOf({ name, description, curriculumLessons }: SkillNotes, lessonTitles: string[]) {
  const inHand = curriculumLessons.filter(({ title }) => lessonTitles.includes(title));
  if (inHand.length > 0) return { name, lessons: inHand.map(notesInBrief) };
  const taught = curriculumLessons.flatMap(({ outcome, keyPoints }) => outcome || keyPoints.slice(0, 4));
  return { name, description: shortened(description, 700), taught: asManyAsFit(taught, 1200) };
}

export const fromUser = (...parts: string[]) => [{ role: 'user' as const, content: parts.join('\n') }];
