import { readFileSync } from 'node:fs';
import { hashText } from '@stepwell/domain/core/random';
import { parseNumber } from '@stepwell/domain/questions/number';
import type { Question } from '@stepwell/domain/questions/question';
import type { Said } from '@stepwell/domain/tutors/moment';
import { z } from 'zod';

const fileSchema = z.array(
  z.object({
    conversation_id: z.string(),
    conversation_history: z.string(),
    Ground_Truth_Solution: z.string(),
    anno_llm_responses: z.record(
      z.string(),
      z.object({ response: z.string(), annotation: z.object({ Revealing_of_the_Answer: z.string() }) }),
    ),
  }),
);

export interface Dialogue {
  half: 'tuning' | 'held out';
  /** Null where the file gives no answer key. */
  question: Question | null;
  messages: Said[];
  replies: { text: string; reveals: 'nothing' | 'rightAnswer' | 'wrongAnswer' }[];
}

function messagesIn(history: string): Said[] {
  return [...history.matchAll(/(Tutor|Student):(.*?)(?=(?:Tutor|Student):|$)/gs)].map(
    ([, who, text = '']) => ({
      role: who === 'Tutor' ? 'tutor' : 'learner',
      text: text.trim(),
    }),
  );
}

function questionOf(opening: string, solution: string): Question | null {
  const answer = parseNumber(solution.trim().split('\n').at(-1) ?? '');
  if (answer === null) return null;
  return {
    type: 'number',
    id: 'problem',
    conceptId: 'word-problems',
    difficulty: 2,
    prompt: opening.replace(/^.*The question is:\s*/s, ''),
    explanation: solution,
    hints: ['Read the question again.', 'List what you know.', 'Check each step against the question.'],
    answer,
    tolerance: 0,
    unit: '',
    mistakes: [],
    noCalculator: false,
  };
}

function revealed(label: string) {
  if (label === 'No') return 'nothing';
  return label.includes('incorrect') ? 'wrongAnswer' : 'rightAnswer';
}

/** Reads MRBench. Dialogues about one problem fall in the same half. */
export function readDialogues(path: string): Dialogue[] {
  const rows = fileSchema.safeParse(JSON.parse(readFileSync(path, 'utf8'))).data;
  if (!rows) throw new Error(`${path} is not in the MRBench format.`);
  return rows.map(({ conversation_id, conversation_history, Ground_Truth_Solution, anno_llm_responses }) => {
    const messages = messagesIn(conversation_history);
    const question = questionOf(messages[0]?.text ?? '', Ground_Truth_Solution);
    return {
      half: hashText(question?.explanation ?? conversation_id) % 2 === 0 ? 'tuning' : 'held out',
      question,
      messages,
      replies: Object.values(anno_llm_responses).map(({ response, annotation }) => ({
        text: response,
        reveals: revealed(annotation.Revealing_of_the_Answer),
      })),
    };
  });
}
