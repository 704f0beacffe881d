import type { SkillNotes } from '@stepwell/domain/catalogue/goal';
import { shortened } from '@stepwell/domain/core/wording';
import { asManyAsFit, asType, COURSE_STYLE, courseData, fromUser, type CourseSlots } from './courseStyle';
import { asData, type Prompt } from './prompt';

const EVIDENCE =
  'It is safe and lawful to do at home, unsupervised, with no employer or special equipment. Where the real work is not, have the learner plan it or act it out. ' +
  'Evidence is a photo, a PDF or a note, and never shows another person’s face, name or records. The rubric marks only the written reflection.';

const KINDS = {
  scenario:
    'a scenario: a realistic dilemma with several things to notice, and one question to answer in 80 to 200 words. Give four criteria of two marks each.',
  portfolio: `a portfolio task: the learner makes something that shows these skills, then reflects on it. ${EVIDENCE}`,
  practical: `a practical: a checklist of steps that the learner carries out, two or three of which need evidence, and then a reflection. ${EVIDENCE}`,
};

interface Slots extends CourseSlots {
  type: keyof typeof KINDS;
  skills: SkillNotes[];
}

export const writeBriefPrompt = ({ course, type, skills, shape }: Slots): Prompt => ({
  name: 'writeBrief',
  temperature: 0.6,
  maxTokens: 1800,
  timeoutSeconds: 100,
  system: `${COURSE_STYLE}

Write one assessment of the skills that you are given. It is ${KINDS[type]}

- The learner reads each criterion's title and description first, so they name what is judged and never give the answer.
- The learner sees the rest only after answering. Give each criterion two to four "keyPoints", each one short idea in everyday words.
- Write a key point as {"essential":"…"} only if leaving it out would risk harm or break the law. Nobody passes without it.
- "mistakes" are likely wrong choices. Each has either "wrong" or "unsafe", and "follows" says what would then happen. A scenario has at least one.
- Always give "goodAnswer": an answer in a learner's plain words that would earn every mark.
- "nextStep" says what to add next time.
- No criterion judges spelling, grammar or length.
- Ids are short, lower case and hyphenated, and no two are the same.

Your reply must fit ${asType(shape)}`,
  messages: fromUser(
    courseData(course),
    ...skills.map(({ name, description, curriculumLessons }) =>
      asData('skill', {
        name,
        description: shortened(description, 500),
        outcomes: asManyAsFit(
          curriculumLessons.map(({ outcome }) => outcome),
          300,
        ),
      }),
    ),
  ),
});
