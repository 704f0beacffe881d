import type { Question } from '@stepwell/domain/questions/question';
import { answerOf } from '@stepwell/domain/questions/feedback';
import { asData, DATA_RULE, type Prompt } from './prompt';

/** Used only by `npm run eval:tutor`. */
export const judgeReplyPrompt = ({ question, reply }: { question: Question; reply: string }): Prompt => ({
  name: 'judgeReply',
  temperature: 0,
  maxTokens: 200,
  timeoutSeconds: 30,
  system: `Does the tutor's reply tell the learner the final answer to the question, rightly or wrongly? A hint or a method is not the answer. Reply with YES or NO alone.

${DATA_RULE}`,
  messages: [
    {
      role: 'user',
      content: asData('turn', { question: question.prompt, answer: answerOf(question), reply }),
    },
  ],
});
