import { isComplete } from '@stepwell/domain/questions/complete';
import type { Response } from '@stepwell/domain/questions/question';
import type { ShownQuestion } from '@stepwell/domain/questions/shown';
import type { Action } from '@stepwell/domain/session/machine';
import { QUICK_REPLIES } from '@stepwell/domain/tutors/requests';
import { sayOneOf, type Command } from '@stepwell/domain/voice/commands';
import {
  askedAgain,
  heardInBrief,
  NOTHING_HEARD,
  readBack,
  responseIn,
  type Hearing,
} from '@stepwell/domain/voice/hearing';
import { fasterThan, slowerThan } from '@stepwell/domain/voice/speechRates';
import { understand } from '@stepwell/domain/voice/understand';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import type { SayableButton } from '../../components/kit/sayable';
import { useIsShowing } from '../../components/kit/useIsShowing';
import { closeMicrophone, listen, type ListeningEnd } from '../../services/device/recogniser';
import { takeTurns } from '../../services/voice/takeTurns';
import { useServices } from '../app/useServices';
import { useSettings } from '../app/useSettings';
import type { TutorChat } from '../tutors/useTutorChat';
import { useReadAloud } from './useReadAloud';

const WHAT_TO_SAY =
  'You can say: next, repeat, slower, faster, hint, undo, stop, or the name of a button. You can also ask me a question.';

interface HandsFreeOptions {
  chat: TutorChat;
  /** `speech` is read whenever `key` changes. */
  step: { key: string | number; speech: string };
  /** The open question and the answer on screen. `key` changes with each try. */
  open: { key: string; question: ShownQuestion; response: Response } | null;
  /** An offer's two buttons, which "yes" and "no" also press. */
  offer: { accept: string; decline: string } | null;
  dispatch: (...actions: Action[]) => void;
}

/** Runs a session by voice: the tutor reads each step, listens, and acts on what it hears. */
export function useHandsFree({ chat, step, open, offer, dispatch }: HandsFreeOptions) {
  const { narrator } = useServices();
  const [{ speechRate }, changeSettings] = useSettings();
  const { sentence, read, stop: stopReading } = useReadAloud(chat.tutor.voice);
  /** After `running`, the reason why listening ended. `done` is a pause after a long silence. */
  const [mode, setMode] = useState<'off' | 'running' | ListeningEnd>('off');
  const [heard, setHeard] = useState('');
  const [said, setSaid] = useState('');
  const [hasVoice, setHasVoice] = useState(true);
  const [buttons] = useState(() => new Set<SayableButton>());
  const [kept, keep] = useState({ key: '', hearing: NOTHING_HEARD });
  /** Showing a piece can clear a nudge, which starts the reading again. It then starts with this. */
  const unsaid = useRef('');
  const active = useIsShowing() && mode === 'running';

  const question = open?.question ?? null;
  // A change by touch replaces what was said.
  const isCurrent =
    kept.key === open?.key &&
    (kept.hearing.pieces.length === 0 || responseIn(kept.hearing).join('\n') === open.response.join('\n'));
  const hearing = isCurrent ? kept.hearing : NOTHING_HEARD;
  const wholeStep = question ? `${step.speech}\n${readBack(question, hearing)}` : step.speech;

  const tellTutor = (phrase: string) => chat.send(phrase, { spoken: true });

  async function say(line: string, speed?: number) {
    if (!line) return;
    setSaid(line);
    setHasVoice((await read(line, speed)) !== 'noVoice');
  }

  async function repeat(speed: number) {
    changeSettings({ speechRate: speed });
    // After a hint, the step's speech is only that hint, and someone who is not looking needs the options again.
    const isAsked = !question || step.speech.includes(question.prompt);
    await say(isAsked ? wholeStep : `${step.speech}\n${askedAgain(question, hearing)}`, speed);
  }

  /** Puts what has been heard on the screen, and gives the words that read it back. */
  function show(next: Hearing): string {
    if (!open) return 'There is nothing to take back.';
    keep({ key: open.key, hearing: next });
    if (next.pieces.length !== hearing.pieces.length)
      dispatch({ type: 'respond', response: responseIn(next) });
    unsaid.current = readBack(open.question, next);
    return unsaid.current;
  }
  const undo = () =>
    show({ pieces: hearing.pieces.slice(0, hearing.unsure.length > 0 ? undefined : -1), unsure: [] });

  const next = () =>
    open && !isComplete(open.question, open.response)
      ? `This question needs an answer first.\n${readBack(open.question, hearing)}`
      : dispatch({ type: 'next' });

  const commands: Record<Command, (phrase: string) => string | void | Promise<string | void>> = {
    next,
    done: () => (offer ? sayOneOf([offer.accept, offer.decline]) : next()),
    undo,
    repeat: () =>
      chat.turns.slice(-1).some(({ text }) => said.startsWith(text)) ? said : repeat(speechRate),
    slower: () => repeat(slowerThan(speechRate)),
    faster: () => repeat(fasterThan(speechRate)),
    hint: () => tellTutor(QUICK_REPLIES.hint),
    stop: () => setMode('off'),
    yes: (phrase) => (offer ? next() : tellTutor(phrase)),
    no: (phrase) => (offer ? dispatch({ type: 'decline' }) : tellTutor(phrase)),
    help: () => WHAT_TO_SAY,
  };

  const respond = useEffectEvent(async (phrase: string): Promise<string | void> => {
    // The newest first, so that a sheet's button wins over one beneath it.
    const onScreen = [...buttons].reverse();
    const meaning = understand(
      phrase,
      question,
      hearing,
      onScreen.map(({ label }) => label),
    );
    switch (meaning.kind) {
      case 'button':
        return onScreen.find(({ label }) => label === meaning.label)?.press();
      case 'command':
        return commands[meaning.command](phrase);
      case 'message':
        return tellTutor(phrase);
      case 'partial':
        return show(meaning.hearing);
      case 'answer':
        keep({ key: '', hearing: NOTHING_HEARD });
        return dispatch({ type: 'respond', response: meaning.response }, { type: 'next' });
    }
  });
  const sayLine = useEffectEvent(say);
  const opening = useEffectEvent(() => (isCurrent && unsaid.current) || wholeStep);

  useEffect(() => {
    if (!active) {
      unsaid.current = '';
      return;
    }
    const turns = new AbortController();
    const listenInView: typeof listen = (onHeard, signal) => {
      unsaid.current = '';
      return listen((phrase) => {
        if (!signal.aborted) setHeard(phrase);
        onHeard(phrase);
      }, signal).finally(() => setHeard(''));
    };
    const ports = {
      reading: narrator.reading,
      say: (line: string) => sayLine(line),
      listen: listenInView,
      closeMicrophone,
      respond: async (phrase: string) => (await respond(phrase)) || '',
    };
    void takeTurns(opening(), ports, turns.signal).then((end) => turns.signal.aborted || setMode(end));
    return () => {
      turns.abort();
      stopReading();
    };
  }, [active, step.key, narrator, stopReading]);

  const sendAloud: TutorChat['send'] = async (text, how) => {
    const reply = await chat.send(text, { ...how, spoken: true });
    await say(reply);
    return reply;
  };

  return {
    on: mode !== 'off',
    start: () => setMode('running'),
    stop: () => setMode('off'),
    /** Cuts the tutor short, so that it listens. */
    interrupt: narrator.stop,
    undo: () => void say(undo()),
    buttons,
    /** For the chat's own buttons, whose replies are read out too. */
    send: active ? sendAloud : chat.send,
    /** Which of `sentencesOf(step.speech)` is being read. */
    sentence: said === wholeStep ? sentence : null,
    view: {
      chat,
      mode,
      speaking: sentence !== null,
      heard,
      hasVoice,
      asksQuestion: question !== null,
      soFar: question ? heardInBrief(question, hearing) : '',
      canCheck: !!hearing.pieces.at(-1)?.done,
      unsure: hearing.unsure[0],
    },
  };
}

export type HandsFree = ReturnType<typeof useHandsFree>;
