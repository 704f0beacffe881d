import { AI_IS_OFF, AI_QUESTION, AI_QUESTION_IN_FULL } from '@stepwell/domain/ai/consent';
import { isFailure } from '@stepwell/domain/core/failure';
import { MESSAGES } from '@stepwell/domain/core/messages';
import { shortened } from '@stepwell/domain/core/wording';
import {
  MAX_LOGGED_MESSAGES,
  MAX_MESSAGE_LENGTH,
  type LoggedAnswer,
  type Message,
} from '@stepwell/domain/progress/sessionLog';
import type { TutorId } from '@stepwell/domain/tutors/tutorId';
import { helpFor } from '@stepwell/domain/tutors/helpFor';
import { SUPPORT_REPLY } from '@stepwell/domain/tutors/helplines';
import type { Said, Situation } from '@stepwell/domain/tutors/moment';
import { paragraphs, type Move } from '@stepwell/domain/tutors/move';
import type { CourseNotes } from '@stepwell/domain/tutors/notes/courseNotes';
import { buttonsOf } from '@stepwell/domain/tutors/replies/offers';
import { scriptedReply } from '@stepwell/domain/tutors/scriptedReply';
import {
  MAX_SENT_ANSWERS,
  MAX_SENT_MESSAGES,
  MAX_SENT_TOPICS,
  tutorReply,
} from '@stepwell/domain/tutors/tutorReply';
import { sayOneOf } from '@stepwell/domain/voice/commands';
import { observable } from '../observable';
import type { Server } from '../services';

const TOO_SLOW = 'The tutor took too long to reply. Your message is kept.';
const FROM_BEFORE = 'These earlier replies came from AI or from the lesson’s own text.';
const FROM_LESSON = 'This reply comes from your course.';
const FROM_AI = 'AI replies can have mistakes.';
const TOO_LONG = `That message is too long. Use ${MAX_MESSAGE_LENGTH.toLocaleString('en-GB')} characters or fewer.`;

export interface ChatContext extends Omit<Situation, 'messages'> {
  courseId: string;
  pathwayId: string | null;
  answers: LoggedAnswer[];
  /** When the step on screen began. What the tutor asked before then is no longer waiting for an answer. */
  since?: number;
  /** As this device knows it. The server goes by its own copy. */
  aiConsent?: boolean | null;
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
  /** A reply with no model, with its buttons and its way to hear an answer. */
  move?: Move;
}

interface ChatState {
  turns: Turn[];
  /** The learner's message, while its reply is awaited. */
  thinking: string | null;
  /** `unsent` is there when the same words are worth sending again. `meanwhile` is the course's own reply to them. */
  problem: { message: string; unsent?: string; meanwhile?: Turn[] } | null;
  /** A message that waits for the learner to say whether an AI may read it. */
  held: Pick<Message, 'text' | 'at'> | null;
  /** Where the latest reply came from. */
  notice: string | null;
}

type Reply = Pick<Turn, 'text' | 'sensitive' | 'offersHelp' | 'move'> & { notice?: string | null };
type Outcome = Reply | { message: string; meanwhile?: Reply } | { needsConsent: true };

interface Sending {
  spoken?: boolean;
  /** What must reach the server first. */
  after?: Promise<void>;
}

const SUPPORT: Outcome = { text: SUPPORT_REPLY, sensitive: true };

export function keptMessages(turns: Turn[]): Message[] {
  return turns.filter(({ sensitive }) => !sensitive).map(({ role, text, at }) => ({ role, text, at }));
}

function requestFor(
  { characterId, courseId, pathwayId, lesson, asked, answers, readiness, pending }: ChatContext,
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
    readiness:
      readiness && readiness.level !== 'unknown'
        ? {
            level: readiness.level,
            weakestTopicIds: readiness.topics.slice(0, MAX_SENT_TOPICS).map(({ topic }) => topic.id),
          }
        : null,
    underCard: pending ? shortened(pending.says, MAX_MESSAGE_LENGTH) : null,
    messages: messages.slice(-MAX_SENT_MESSAGES),
  };
}

/** One session's chat. A message joins the thread only with its reply, so no retry can double a turn. */
export function openConversation(
  server: Pick<Server, 'call'>,
  saved: Message[],
  savedNotes?: () => Promise<CourseNotes | undefined>,
) {
  const state = observable<ChatState>({
    turns: saved,
    thinking: null,
    problem: null,
    held: null,
    notice: saved.length > 0 ? FROM_BEFORE : null,
  });
  /** Apart from the rest, so that typing redraws only the box. */
  const typed = observable('');
  const change = (changes: Partial<ChatState>) => state.set({ ...state.get(), ...changes });

  async function outcomeOf(text: string, context: ChatContext): Promise<Outcome> {
    const { turns } = state.get();
    const messages: Said[] = [...keptMessages(turns), { role: 'learner', text }];
    const latest = turns.filter(({ at }) => at >= (context.since ?? 0)).at(-1);
    const pressed = [latest?.move, context.pending].find((move) => move?.choices?.includes(text));
    const pending = pressed ?? (latest?.by === context.characterId ? latest.move : context.pending);
    const situation = { ...context, messages, pending, notes: await savedNotes?.() };
    const help = helpFor(situation);
    if (help === 'urgent') return SUPPORT;
    if (text.length > MAX_MESSAGE_LENGTH) return { message: TOO_LONG };
    const offersHelp = help === 'offered' && !pressed && !buttonsOf(context).has(text);
    function fromCourse(notice = FROM_LESSON): Reply {
      const move = scriptedReply(situation);
      return { text: move.says, move, notice, offersHelp };
    }
    // An exercise knows the reply to each of its own buttons.
    if (pressed) return fromCourse();
    if (context.aiConsent === false) return fromCourse(AI_IS_OFF);
    try {
      const reply = await server.call(tutorReply, requestFor(context, messages));
      if ('refused' in reply) return { message: MESSAGES.tutorRefused };
      if ('needsSupport' in reply) return SUPPORT;
      if ('useLesson' in reply && reply.needsConsent)
        return context.aiConsent ? fromCourse() : { needsConsent: true };
      return 'useLesson' in reply
        ? fromCourse(reply.notice)
        : { ...reply, notice: reply.notice ?? FROM_AI, offersHelp };
    } catch (error) {
      // A downloaded question may have been withdrawn since. The phone still has its hints.
      if (isFailure(error, 'offline', 'notFound')) return fromCourse();
      const reason = isFailure(error) ? error.message : MESSAGES.ourFault;
      return { message: isFailure(error, 'timeout') ? TOO_SLOW : reason, meanwhile: fromCourse() };
    }
  }

  /** Resolves to what the learner is told: the reply, or what went wrong. */
  async function send(
    words: string,
    context: ChatContext,
    { spoken = false, after }: Sending = {},
  ): Promise<string> {
    const text = words.trim();
    const { thinking, problem, turns: before } = state.get();
    if (!text || thinking) return '';
    const sentAt = Date.now();
    // A learner who goes on from the course's reply has taken it as the answer. Retry replaces it.
    const taken = (problem?.unsent !== text && problem?.meanwhile) || [];
    if ([text, taken[0]?.text].includes(typed.get().trim())) typed.set('');
    change({
      thinking: text,
      problem: null,
      held: null,
      turns: [...before, ...taken].slice(-MAX_LOGGED_MESSAGES),
    });

    const exchange = ({ notice: _notice, ...reply }: Reply): Turn[] => [
      { role: 'learner', text, at: sentAt, sensitive: reply.sensitive },
      { ...reply, role: 'tutor', at: Date.now(), by: context.characterId, autoplay: !spoken },
    ];
    await after;
    // A fault in making one reply must not leave the chat waiting for ever, or lose the message.
    const outcome = await outcomeOf(text, context).catch((): Outcome => ({ message: MESSAGES.ourFault }));
    if (!('text' in outcome) && !typed.get()) typed.set(text);
    if ('needsConsent' in outcome) {
      change({ thinking: null, held: { text, at: sentAt } });
      return paragraphs(AI_QUESTION_IN_FULL, sayOneOf([AI_QUESTION.allow, AI_QUESTION.refuse]));
    }
    if ('message' in outcome) {
      const { message, meanwhile } = outcome;
      change({ thinking: null, problem: { message } });
      if (!meanwhile) return message;
      change({ problem: { message, unsent: text, meanwhile: exchange(meanwhile) }, notice: FROM_LESSON });
      return `${message}\n\n${meanwhile.text}`;
    }
    const turns = [...state.get().turns, ...exchange(outcome)].slice(-MAX_LOGGED_MESSAGES);
    change({ turns, thinking: null, notice: outcome.notice ?? null });
    return paragraphs(outcome.text, spoken && sayOneOf(outcome.move?.choices));
  }

  return { state, typed, send };
}
