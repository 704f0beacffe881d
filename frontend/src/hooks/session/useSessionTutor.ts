import { examReadinessOf } from '@stepwell/domain/exams/readiness';
import type { LivePathway } from '@stepwell/domain/pathways/livePathway';
import { showQuestion } from '@stepwell/domain/questions/shown';
import { usualTutorOf } from '@stepwell/domain/session/machine';
import { speechOf } from '@stepwell/domain/session/speech';
import { isOffer } from '@stepwell/domain/session/state';
import { situationIn } from '@stepwell/domain/session/tutoring';
import { offerWords } from '@stepwell/domain/session/wording';
import type { TutorId } from '@stepwell/domain/tutors/tutorId';
import { sentencesOf } from '@stepwell/domain/voice/speakable';
import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import { useMyRoute } from '../routes/useMyRoute';
import { useKeptNotes } from '../tutors/useKeptNotes';
import { useTutorChat } from '../tutors/useTutorChat';
import { useHandsFree } from '../voice/useHandsFree';
import type { LiveSession } from './useSession';

/** Joins the tutor to a session: the chat, the voice that reads each step, and hands-free use. */
export function useSessionTutor({ session, context, dispatch }: LiveSession, livePathway?: LivePathway) {
  const { step, courseId, pathwayId, startedAt } = session;
  const asking = step.kind === 'question' ? step : null;

  // A tutor who is chosen for the pathway takes over a session that is open, or was saved part-way.
  const chosen = livePathway?.pathway.characterId;
  const newTutor = chosen === usualTutorOf(session) ? undefined : chosen;
  const takeOver = useEffectEvent((characterId: TutorId) =>
    dispatch({ type: 'switchTutor', characterId, isUsual: true }),
  );
  useEffect(() => newTutor && takeOver(newTutor), [newTutor]);

  const { outline } = context;
  useKeptNotes([outline]);
  const readiness = useMemo(
    () => outline.exam && livePathway && examReadinessOf(outline.exam, livePathway, startedAt),
    [outline, livePathway, startedAt],
  );
  const chat = useTutorChat({
    ...situationIn(session, context),
    courseId,
    pathwayId,
    livePathway,
    readiness,
    myRoute: useMyRoute().data ?? undefined,
    since: session.stepStartedAt,
    answers: session.asked.map(({ answer }) => answer),
    savedMessages: session.messages,
    onHint: () => dispatch({ type: 'hint' }),
  });

  const speech = speechOf(session, context);
  const open = asking && !asking.marked ? asking : null;
  const handsFree = useHandsFree({
    chat,
    step: { key: speech.key, speech: speech.latest },
    open: open && {
      key: `${session.place}/${session.past.length}/${open.missed !== null}`,
      question: showQuestion(open.question, session.id),
      response: open.response,
    },
    offer: isOffer(step) ? offerWords(step) : null,
    dispatch,
  });

  const [played, onSentence] = useState<number | null>(null);
  const beingRead = handsFree.on
    ? sentencesOf(speech.latest)[handsFree.sentence ?? -1]
    : sentencesOf(speech.whole)[played ?? -1];
  const playing = { text: speech.whole, voice: chat.tutor.voice, autoplay: !handsFree.on, onSentence };
  return { chat: { ...chat, send: handsFree.send }, handsFree, playing, beingRead };
}
