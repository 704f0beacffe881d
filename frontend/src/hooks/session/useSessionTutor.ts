import { showQuestion } from '@stepwell/domain/questions/shown';
import { currentLesson, lessonBehind } from '@stepwell/domain/session/context';
import { speechOf } from '@stepwell/domain/session/speech';
import { isOffer } from '@stepwell/domain/session/state';
import { sentencesOf } from '@stepwell/domain/voice/speakable';
import { useState } from 'react';
import { useTutorChat } from '../tutors/useTutorChat';
import { useHandsFree } from '../voice/useHandsFree';
import type { LiveSession } from './useSession';

/** Joins the tutor to a session: the chat, the voice that reads each step, and hands-free use. */
export function useSessionTutor({ session, context, dispatch }: LiveSession) {
  const { step, characterId, courseId, pathwayId } = session;
  const asking = step.kind === 'question' ? step : null;

  const chat = useTutorChat({
    characterId,
    courseId,
    pathwayId,
    lesson:
      (asking && lessonBehind(asking.question, session, context)) ?? currentLesson(session, context) ?? null,

    asked: asking && { question: asking.question, open: !asking.marked, hintsShown: asking.hints },
    answers: session.asked.map(({ answer }) => answer),
    savedMessages: session.messages,
    onHint: () => dispatch({ type: 'hint' }),
  });

  const speech = speechOf(session, context);
  const open = asking && !asking.marked ? asking.question : null;
  const handsFree = useHandsFree({
    chat,
    step: { key: speech.key, speech: speech.latest },
    question: open && showQuestion(open, session.id),
    onNext: () => dispatch({ type: 'next' }),
    onDecline: isOffer(step) ? () => dispatch({ type: 'decline' }) : undefined,
    onAnswer: (response) => dispatch({ type: 'respond', response }, { type: 'next' }),
  });

  const [played, onSentence] = useState<number | null>(null);
  const beingRead = handsFree.on
    ? sentencesOf(speech.latest)[handsFree.sentence ?? -1]
    : sentencesOf(speech.whole)[played ?? -1];
  const playing = { text: speech.whole, voice: chat.tutor.voice, autoplay: !handsFree.on, onSentence };
  return { chat, handsFree, playing, beingRead };
}
