import type { SkillNotes } from '@stepwell/domain/catalogue/goal';
import { COURSE_STYLE, courseData, fromUser, skillData, type CourseSlots } from './courseStyle';
import { asData, type Prompt } from './prompt';
import { FURTHER_TYPES, TEMPLATES } from './questionFormats';

const PURPOSES = {
  bank: 'These are for practice. Make at most half chooseOne, and use the other types where they suit. Ask only what the slot’s lesson teaches.',
  sealed:
    'These are for a quiz that an employer sets. Make them all chooseOne, spread over the lessons, each in a new situation.',
  placement:
    'These find out whether a newcomer already has the skill, so common sense must not be enough. Prefer types that are hard to guess: number, order, match and chooseSeveral.',
};

interface Slots extends CourseSlots {
  purpose: keyof typeof PURPOSES;
  skills: SkillNotes[];
  wanted: { slot: number; skill?: string; lesson?: string; difficulty: number; lastProblem?: string }[];
  avoid: string[];
}

export const writeQuestionsPrompt = ({ course, purpose, skills, wanted, avoid, shape }: Slots): Prompt => ({
  name: 'writeQuestions',
  temperature: 0.5,
  maxTokens: 8000,
  timeoutSeconds: 100,
  system: `${COURSE_STYLE}

Write one question for each wanted slot. ${PURPOSES[purpose]}

- Difficulty 1 is recall, 2 is use in a familiar case, and 3 is use in a new one.
- Each question stands alone, has exactly one defensible answer, and differs from those already asked.
- A chooseOne has four options of up to 160 characters. "key" is the exact text of the right option, or for chooseSeveral a list of them.
- Wrong options are real misconceptions, each with "feedback" on why it is tempting and why it is wrong. Keep all options alike in length and grammar.
- Options are shuffled, so never refer to a letter or a place, and never offer "all of the above".
- "items" and "pairs" are written in the right order. The app shuffles them.
- The three "hints" are a nudge, the method, then nearly the answer. The first two never give it away.
- A calculated answer has a "sum" that gives it, using only digits, + - * / ^, brackets and pi. Say in the prompt how to round, and set "tolerance" to match.
- A number, fraction, ratio or time question, or one whose options are all quantities, has a "scaffold": a diagram and small steps that do not state the answer.
- A slot with a "lastProblem" was tried before. Write a new question without that problem.

${[FURTHER_TYPES, ...(purpose === 'bank' ? [TEMPLATES] : [])].join('\n\n')}

Reply as {"questions":[...]}. Each has its "slot" number. Unless it follows an example above, it fits this JSON Schema: ${shape}`,
  messages: fromUser(
    courseData(course),
    ...skills.map((skill) =>
      skillData(
        skill,
        wanted.flatMap(({ lesson }) => lesson ?? []),
      ),
    ),
    asData('alreadyAsked', avoid),
    asData('wanted', wanted),
  ),
});
