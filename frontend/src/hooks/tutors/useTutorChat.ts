import type { Message } from '@stepwell/domain/progress/sessionLog';
import { TUTORS } from '@stepwell/domain/tutors/tutors';
import { guardedQuestion } from '@stepwell/domain/tutors/moment';
import { offersIn } from '@stepwell/domain/tutors/replies/offers';
import { commandIn } from '@stepwell/domain/voice/commands';
import { useMemo, useState } from 'react';
import { keptMessages, openConversation, type ChatContext } from '../../services/tutors/conversation';
import { notesReader } from '../../services/tutors/courseNotes';
import { useLearner } from '../app/useLearner';
import { useObservable } from '../app/useObservable';
import { useProfile } from '../profile/useProfile';

interface ChatOptions extends ChatContext {
  /** The conversation of a session that is being picked up again. It is read once. */
  savedMessages?: Message[];
  /** Shows the open question's next hint. The session counts hints, so the chat never shows one itself. */
  onHint: () => void;
}

export function useTutorChat({ savedMessages = [], onHint, ...situation }: ChatOptions) {
  const { server, store, outbox } = useLearner();
  const context = { ...situation, aiConsent: useProfile().aiConsent };
  const [conversation] = useState(() =>
    openConversation(server, savedMessages, notesReader(store, context.courseId)),
  );
  const state = useObservable(conversation.state);
  const messages = useMemo(() => keptMessages(state.turns), [state.turns]);
  const { characterId, asked } = context;
  const hasHint = guardedQuestion(context) !== null;

  /** `justAllowed` is an answer about the AI that was given a moment ago. */
  async function send(text: string, how: { spoken?: boolean; justAllowed?: boolean } = {}) {
    const aiConsent = how.justAllowed ?? context.aiConsent;
    if (!hasHint || commandIn(text) !== 'hint')
      return conversation.send(
        text,
        { ...context, aiConsent },
        { ...how, after: how.justAllowed ? outbox.flush() : undefined },
      );
    if (!how.spoken) conversation.typed.set('');
    onHint();
    return '';
  }

  return {
    ...state,
    characterId,
    courseId: context.courseId,
    tutor: TUTORS[characterId],
    /** For the session's draft and its log. */
    messages,
    typed: conversation.typed,
    send,
    /** What the tutor says under the card. */
    underCard: context.pending,
    offers: () => offersIn(context),
    isAsking: asked?.open === true,
    hasHint,
    hint: onHint,
  };
}

export type TutorChat = ReturnType<typeof useTutorChat>;
