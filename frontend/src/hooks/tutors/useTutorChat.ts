import type { Message } from '@stepwell/domain/progress/sessionLog';
import { CHARACTERS } from '@stepwell/domain/tutor/characters';
import { guardedQuestion } from '@stepwell/domain/tutor/moment';
import { commandIn } from '@stepwell/domain/voice/commands';
import { useMemo, useState } from 'react';
import { keptMessages, openConversation, type Setting } from '../../services/tutors/conversation';
import { useLearner } from '../app/useLearner';
import { useObservable } from '../app/useObservable';

interface ChatOptions extends Setting {
  /** The conversation of a session that is being picked up again. It is read once. */
  savedMessages?: Message[];
  /** Shows the open question's next hint. The session counts hints, so the chat never shows one itself. */
  onHint: () => void;
}

export function useTutorChat({ savedMessages = [], onHint, ...setting }: ChatOptions) {
  const { server } = useLearner();
  const [conversation] = useState(() => openConversation(server, savedMessages));
  const state = useObservable(conversation.state);
  const messages = useMemo(() => keptMessages(state.turns), [state.turns]);
  const { characterId, asked } = setting;
  const hasHint = guardedQuestion(setting) !== null;

  async function send(text: string, how?: { spoken: boolean }) {
    if (!hasHint || commandIn(text) !== 'hint') return conversation.send(text, setting, how);
    if (!how?.spoken) conversation.typed.set('');
    onHint();
    return '';
  }

  return {
    ...state,
    characterId,
    tutor: CHARACTERS[characterId],
    /** For the session's draft and its log. */
    messages,
    typed: conversation.typed,
    send,
    isAsking: asked?.open === true,
    hasHint,
    hint: onHint,
  };
}

export type TutorChat = ReturnType<typeof useTutorChat>;
