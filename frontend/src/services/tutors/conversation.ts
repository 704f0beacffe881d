import { isFailure } from '@stepwell/domain/core/failure';
import { MESSAGES } from '@stepwell/domain/core/messages';
import {
  MAX_LOGGED_MESSAGES,
  MAX_MESSAGE_LENGTH,
  type LoggedAnswer,
  type Message,
} from '@stepwell/domain/progress/sessionLog';
import type { TutorId } from '@stepwell/domain/tutors/tutorId';
import { helpFor } from '@stepwell/domain/tutors/helpFor';
import { SUPPORT_REPLY } from '@stepwell/domain/tutors/helplines';
import type { Moment, Said } from '@stepwell/domain/tutors/moment';
import { scriptedReply } from '@stepwell/domain/tutors/scriptedReply';
import { MAX_SENT_ANSWERS, MAX_SENT_MESSAGES, tutorReply } from '@stepwell/domain/tutors/tutorReply';
import { observable } from '../observable';
import type { Server } from '../services';

const TOO_SLOW = 'The tutor took too long to reply. Your message is kept.';
const FROM_BEFORE = 'These earlier replies came from AI or from the lesson’s own text.';
const FROM_LESSON = 'This reply comes from the lesson.';
const FROM_AI = 'AI replies can have mistakes.';
const TOO_LONG = `That message is too long. Use ${MAX_MESSAGE_LENGTH.toLocaleString('en-GB')} characters or fewer.`;

export interface ChatContext extends Omit<Moment, 'messages'> {
  courseId: string;
  pathwayId: string | null;
  answers: LoggedAnswer[];
}

export interface Turn extends Message {
  /** The tutor at the time, so that a switch does not change who said what. */
  by?: TutorId;
  /** A disclosure or its reply. It stays on this screen, and is neither logged nor sent with later messages. */
  sensitive?: boolean;
  /** A reply to a message that was not clearly about the lesson. */
  offersHelp?: boolean;
  /** A new reply that hands-free mode is not already reading out. */
  autoplay?: boolean;
}

interface ChatState {
  turns: Turn[];
  /** The learner's message, while its reply is awaited. */
  thinking: string | null;
  /** `unsent` is there when the same words are worth sending again. */
  problem: { message: string; unsent?: string } | null;
  /** Where the latest reply came from. */
  notice: string | null;
}

type Outcome =
  | { text: string; notice?: string | null; sensitive?: boolean; offersHelp?: boolean }
  | NonNullable<ChatState['problem']>;

const SUPPORT: Outcome = { text: SUPPORT_REPLY, sensitive: true };

export function keptMessages(turns: Turn[]): Message[] {
  return turns.filter(({ sensitive }) => !sensitive).map(({ role, text, at }) => ({ role, text, at }));
}

function requestFor(
  { characterId, courseId, pathwayId, lesson, asked, answers }: ChatContext,
  messages: Said[],
) {
  return {
    characterId,
    courseId,
    pathwayId,
    lessonId: lesson?.id ?? null,
    asked: asked && {
      questionId: asked.question.id,
      conceptId: asked.question.conceptId,
      open: asked.open,
      hintsShown: asked.hintsShown,
    },
    answers: answers.slice(-MAX_SENT_ANSWERS),
    messages: messages.slice(-MAX_SENT_MESSAGES),
  };
}

/** One session's chat. A message joins the thread only with its reply, so no retry can double a turn. */
export function openConversation(server: Pick<Server, 'call'>, saved: Message[]) {
  const state = observable<ChatState>({
    turns: saved,
    thinking: null,
    problem: null,
    notice: saved.length > 0 ? FROM_BEFORE : null,
  });
  /** Apart from the rest, so that typing redraws only the box. */
  const typed = observable('');
  const change = (changes: Partial<ChatState>) => state.set({ ...state.get(), ...changes });

  async function outcomeOf(text: string, context: ChatContext): Promise<Outcome> {
    const messages: Said[] = [...keptMessages(state.get().turns), { role: 'learner', text }];
    const help = helpFor({ ...context, messages });
    if (help === 'urgent') return SUPPORT;
    if (text.length > MAX_MESSAGE_LENGTH) return { message: TOO_LONG };
    const offersHelp = help === 'offered';
    const fromLesson = (notice = FROM_LESSON) => ({
      text: scriptedReply({ ...context, messages }),
      notice,
      offersHelp,
    });
    try {
      const reply = await server.call(tutorReply, requestFor(context, messages));
      if ('refused' in reply) return { message: MESSAGES.tutorRefused };
      if ('needsSupport' in reply) return SUPPORT;
      return 'useLesson' in reply
        ? fromLesson(reply.notice)
        : { ...reply, notice: reply.notice ?? FROM_AI, offersHelp };
    } catch (error) {
      // A downloaded question may have been withdrawn since. The phone still has its hints.
      if (isFailure(error, 'offline', 'notFound')) return fromLesson();
      if (isFailure(error, 'timeout')) return { message: TOO_SLOW, unsent: text };
      return { message: isFailure(error) ? error.message : MESSAGES.ourFault, unsent: text };
    }
  }

  /** Resolves to what the learner is told: the reply, or what went wrong. */
  async function send(words: string, context: ChatContext, { spoken = false } = {}): Promise<string> {
    const text = words.trim();
    if (!text || state.get().thinking) return '';
    const sentAt = Date.now();
    if (typed.get().trim() === text) typed.set('');
    change({ thinking: text, problem: null });

    const outcome = await outcomeOf(text, context);
    if ('message' in outcome) {
      if (!typed.get()) typed.set(text);
      change({ thinking: null, problem: outcome });
      return outcome.message;
    }
    const { sensitive, offersHelp, notice = null } = outcome;
    const turns: Turn[] = [
      ...state.get().turns,
      { role: 'learner', text, at: sentAt, sensitive },
      {
        role: 'tutor',
        text: outcome.text,
        at: Date.now(),
        sensitive,
        offersHelp,
        by: context.characterId,
        autoplay: !spoken,
      },
    ];
    change({ turns: turns.slice(-MAX_LOGGED_MESSAGES), thinking: null, notice });
    return outcome.text;
  }

  return { state, typed, send };
}
