import { shortened } from '@stepwell/domain/core/wording';
import { asManyAsFit, asType, COURSE_STYLE, courseData, fromUser, type CourseSlots } from './courseStyle';
import { asData, type Prompt } from './prompt';
import { furtherTypes, TEMPLATES } from './questionFormats';
import type { formatsForQuestions } from './suitedFormats';

const PURPOSES = {
  bank: 'These are for practice. Make at most half chooseOne, and use the other types where they suit. Ask only what the lesson teaches.',
  sealed:
    'These are for a quiz that an employer sets. Spread them over the lessons, each in a new situation. Make at most a third chooseOne, and prefer types that are hard to guess: number, order, match and chooseSeveral.',
  placement:
    'These find out whether a newcomer already has the skill, so common sense must not be enough. Prefer types that are hard to guess: number, order, match and chooseSeveral.',
};

interface Slots extends CourseSlots {
  purpose: keyof typeof PURPOSES;
  material: object[];
  wanted: { slot: number; difficulty: number; lastProblem?: string }[];
  avoid: string[];
  formats: ReturnType<typeof formatsForQuestions>;
}

function furtherFormats(purpose: Slots['purpose'], { examples, calculates }: Slots['formats']): string {
  return [
    ...(purpose !== 'sealed' && examples.length > 0 ? [furtherTypes(examples)] : []),
    ...(purpose === 'bank' && calculates ? [TEMPLATES] : []),
  ].join('\n\n');
}

/** The latest are the likeliest to be repeated. Code checks against them all. */
const latestOf = (asked: string[]) => asManyAsFit(asked.map((text) => shortened(text, 90)).reverse(), 600);

export const writeQuestionsPrompt = ({
  course,
  purpose,
  material,
  wanted,
  avoid,
  formats,
  shape,
}: Slots): Prompt => ({
  name: 'writeQuestions',
  temperature: 0.5,
  maxTokens: 1400,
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

${furtherFormats(purpose, formats)}

Reply as {"questions":[...]}. Each has its "slot" number. Unless it follows an example above, it fits ${asType(shape)}`,
  messages: fromUser(
    courseData(course),
    ...material.map((skill) => asData('skill', skill)),
    asData('alreadyAsked', latestOf(avoid)),
    asData(
      'wanted',
      wanted.map((slot) => ({ ...slot, lastProblem: slot.lastProblem && shortened(slot.lastProblem, 120) })),
    ),
  ),
});
