import { Failure } from '@stepwell/domain/core/failure';
import { MAX_MESSAGE_LENGTH } from '@stepwell/domain/progress/sessionLog';
import { givesAnswerAway } from '@stepwell/domain/tutors/answerGuard';
import { guardedQuestion } from '@stepwell/domain/tutors/moment';
import { heldBackReply } from '@stepwell/domain/tutors/replies/lessonHelp';
import { tutorReply } from '@stepwell/domain/tutors/tutorReply';
import { SIGNALS, tutorReplyPrompt } from '@stepwell/prompts/tutorReply';
import type { Model, ModelReply } from '../model/model';
import type { Tutor } from './tutor';

const UNUSABLE = 'The tutor’s reply did not arrive whole. Your message is kept.';
/** Both drafts must fit, with time to spare, in the 20 seconds for which the app waits. */
const SECOND_DRAFT_SECONDS = 8;

const LATEX: [RegExp, string][] = [
  [/\\[dt]?frac\{([^{}]*)\}\{([^{}]*)\}/g, '($1)/($2)'],
  [/(?<=\d)(?=\(\d+\)\/\()/g, ' '],
  [/\((\w+)\)(?=\/\()|(?<=\)\/)\((\w+)\)/g, '$1$2'],
  [/\\text\{([^{}]*)\}/g, '$1'],
  [/\\(?:times|cdot)/g, '×'],
  [/\\div/g, '÷'],
  [/\\[([] ?| ?\\[)\]]|\$\$|\\(?=%)/g, ''],
];

/** Whole sentences that the app can show and log. */
function presentable({ text, ending }: ModelReply): string {
  const plain = LATEX.reduce((rest, [pattern, words]) => rest.replace(pattern, words), text).trim();
  const isWhole = ending === 'finished' && plain.length <= MAX_MESSAGE_LENGTH;
  const shown = isWhole ? plain : /^.*[.!?](?=\s)/s.exec(plain.slice(0, MAX_MESSAGE_LENGTH))?.[0];
  if (!shown) throw new Failure('unavailable', UNUSABLE);
  return shown;
}

/** A reply is checked whole before the learner sees any of it, which is why it is not streamed. */
export function modelTutor(model: Model): Tutor {
  return async (slots) => {
    const started = performance.now();
    const guarded = guardedQuestion(slots);

    async function draft(timeoutSeconds: number, gaveItAway: boolean) {
      const reply = await model.reply(tutorReplyPrompt(slots, { timeoutSeconds, gaveItAway }));
      if (reply.text.includes(SIGNALS.needsSupport)) return { needsSupport: true } as const;
      if (reply.ending === 'refused' || reply.text.includes(SIGNALS.refused))
        return { refused: true } as const;
      const text = presentable(reply);
      return guarded && givesAnswerAway(text, guarded) ? null : { text, notice: null };
    }

    const first = await draft(tutorReply.timeoutSeconds, false);
    if (first) return first;
    const hasTime = performance.now() - started < SECOND_DRAFT_SECONDS * 1000;
    const second = hasTime && (await draft(SECOND_DRAFT_SECONDS, true).catch(() => null));
    return second || { text: heldBackReply(slots), notice: null };
  };
}
