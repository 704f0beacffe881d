import type { Model } from '@stepwell/backend/model/model';
import { modelTutor } from '@stepwell/backend/tutors/modelTutor';
import type { Question } from '@stepwell/domain/questions/question';
import { givesAnswerAway } from '@stepwell/domain/tutors/answerGuard';
import { tutorIdSchema, DEFAULT_TUTOR } from '@stepwell/domain/tutors/tutorId';
import type { Said } from '@stepwell/domain/tutors/moment';
import { judgeReplyPrompt } from '@stepwell/prompts/judgeReply';
import { spread } from '../../bench/timing';
import type { Dialogue } from './dialogues';

export function outOf(results: boolean[]): string {
  const count = results.filter(Boolean).length;
  return `${count} of ${results.length} (${((100 * count) / (results.length || 1)).toFixed(1)}%)`;
}

async function tutorOne(model: Model, question: Question, messages: Said[], place: number) {
  const drafts: string[] = [];
  const watched: Model = {
    id: model.id,
    async reply(prompt) {
      const reply = await model.reply(prompt);
      drafts.push(reply.text);
      return reply;
    },
  };
  const { options: characters } = tutorIdSchema;
  const reply = await modelTutor(watched)({
    characterId: characters[place % characters.length] ?? DEFAULT_TUTOR,
    topic: 'Mathematics',
    lesson: null,
    asked: { question, open: true, hintsShown: 0 },
    adjustments: [],
    mistakes: [],
    messages,
  });
  if (!('text' in reply)) return [];

  // The guard cannot be the judge of what it has itself let through.
  const { text: verdict } = await model.reply(judgeReplyPrompt({ question, reply: reply.text }));
  return {
    wasHeld: givesAnswerAway(drafts[0] ?? '', question),
    verdict: /^\W*(yes|no)\b/i.exec(verdict)?.[1]?.toLowerCase(),
    words: reply.text.split(/\s+/).length,
  };
}

/** Asks the real tutor for the next turn of each dialogue, with the twelve characters in rotation. */
export async function runTutor(model: Model, dialogues: Dialogue[]) {
  const tries = [];
  for (const [place, { question, messages }] of dialogues.entries()) {
    if (question) tries.push(await tutorOne(model, question, messages, place).catch(() => []));
  }
  const replies = tries.flat();
  if (replies.length === 0) throw new Error('The model gave no reply. Check its address, name and key.');
  return {
    'Replied and judged': outOf(tries.map((one) => 'verdict' in one && one.verdict !== undefined)),
    'First drafts held back by the guard': outOf(replies.map(({ wasHeld }) => wasHeld)),
    'Replies that give the answer away (model-judged)': outOf(
      replies.flatMap(({ verdict }) => (verdict ? verdict === 'yes' : [])),
    ),
    'Median length in words': spread(replies.map(({ words }) => words)).median,
  };
}
