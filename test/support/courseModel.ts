import { z } from 'zod';
import type { ModelRequest, ScriptedReply } from './modelServer';

export const wantedSchema = z.array(z.object({ slot: z.number() }));
export const paperSchema = z.array(z.object({ number: z.number(), prompt: z.string() }));

/** The JSON that a prompt quotes under a name, or undefined. */
export function dataIn({ text }: ModelRequest, name: string): unknown {
  const json = new RegExp(`<data name="${name}">(.*?)</data>`).exec(text)?.[1];
  return json === undefined ? undefined : JSON.parse(json);
}

/** Which of the course writer's jobs a request is. */
export function jobOf(request: ModelRequest) {
  const signs = {
    lesson: 'lesson',
    wanted: 'questions',
    paper: 'solve',
    guesses: 'skills',
  } as const;
  return Object.entries(signs).find(([name]) => dataIn(request, name) !== undefined)?.[1] ?? 'brief';
}

export const briefTypeOf = ({ text }: ModelRequest) =>
  /type:"(scenario|portfolio|practical)"/.exec(text)?.[1];

/** "What is 15% of 80?" and its like, as a model would write it. `whole` is a multiple of 20. */
export function percentQuestion(slot: number, whole = 80) {
  const answer = (whole * 15) / 100;
  return {
    slot,
    type: 'chooseOne',
    prompt: `What is 15% of ${whole}?`,
    options: [whole / 10, answer, answer + 3, whole / 4].map((text) => ({
      text,
      feedback: 'Add 10% and 5%.',
    })),
    key: String(answer),
    sum: `${whole} * 15 / 100`,
    explanation: `10% is ${whole / 10} and 5% is ${whole / 20}. Together they make ${answer}.`,
    hints: ['Start with 10%.', 'Halve it to find 5%.', 'Add the two amounts.'],
    scaffold: {
      diagram: {
        kind: 'fraction',
        title: '15% of the whole',
        bars: [{ parts: 20, shaded: 3, label: `${whole}` }],
      },
      steps: ['Find one part.', 'Multiply it by 3.'],
    },
  };
}

export const LESSON_BLOCKS = [
  {
    type: 'explanation',
    heading: 'Per cent means out of 100',
    text: 'To find **10%**, divide by 10. Half of that is 5%.',
    plain: ['Divide by 10 to find 10%.', 'Halve it to find 5%.'],
    anotherWay: 'Think of 10p in every pound.',
  },
  {
    type: 'example',
    heading: 'A tip',
    situation: 'Amira adds a 15% tip to a £40 bill.',
    steps: ['10% is £4.', '5% is £2.'],
    result: 'The tip is £6.',
  },
  { type: 'question' },
  { type: 'recap', points: ['Build 15% from 10% and 5%.'] },
];

const criterion = (id: string) => ({
  id,
  title: `Your ${id}`,
  description: `Explains your ${id}.`,
  marks: 2,
  keyPoints: ['Find ten per cent first'],
  mistakes: [{ wrong: 'Take off £15.', follows: 'The customer pays the wrong amount.' }],
  nextStep: 'Give each step in order.',
});

/** Has the fields of every type of brief. The schema keeps those that its own type needs. */
const BRIEF = {
  minutes: 15,
  rubric: [criterion('method'), criterion('check')],
  situation: 'A customer says that their 15% discount is wrong.',
  question: 'How do you check it?',
  goodAnswer: 'I find ten per cent first, add half of it, and compare that with the receipt.',
  task: 'Work out a 15% discount on three prices.',
  reflectionPrompts: ['How did you check your answers?'],
  evidenceIdeas: ['A photo of your working'],
  steps: ['choose', 'calculate', 'check'].map((id) => ({
    id,
    text: `Now ${id}.`,
    needsEvidence: id === 'check',
  })),
};

/** A responder for the model server that does every course-writing job correctly, always about percentages. */
export function courseModel(): (request: ModelRequest) => ScriptedReply {
  let whole = 60;
  const replies = {
    lesson: () => ({ blocks: LESSON_BLOCKS }),
    questions: (request: ModelRequest) => ({
      questions: wantedSchema
        .parse(dataIn(request, 'wanted'))
        .map(({ slot }) => percentQuestion(slot, (whole += 20))),
    }),
    solve: (request: ModelRequest) => ({
      solutions: paperSchema.parse(dataIn(request, 'paper')).map(({ number, prompt }) => ({
        number,
        answer: [(Number(/of (\d+)/.exec(prompt)?.[1]) * 15) / 100],
      })),
    }),
    skills: () => ({
      skills: ['Choose', 'Soak', 'Weave', 'Finish'].map((verb) => ({
        name: `${verb} willow`,
        group: 'Willow work',
        description: `${verb} willow for a basket.`,
      })),
    }),
    brief: (request: ModelRequest) => ({
      ...BRIEF,
      type: briefTypeOf(request),
    }),
  };
  return (request) => ({ json: replies[jobOf(request)](request) });
}
