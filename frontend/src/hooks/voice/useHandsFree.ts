import type { Response } from '@stepwell/domain/questions/question';
import type { ShownQuestion } from '@stepwell/domain/questions/shown';
import { QUICK_REPLIES } from '@stepwell/domain/tutors/requests';
import type { Command } from '@stepwell/domain/voice/commands';
import { fasterThan, slowerThan } from '@stepwell/domain/voice/speechRates';
import { askedAgain, howToAnswer, understand } from '@stepwell/domain/voice/understand';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useIsShowing } from '../../components/kit/useIsShowing';
import { closeMicrophone, listen, type ListeningEnd } from '../../services/device/recogniser';
import { takeTurns } from '../../services/voice/takeTurns';
import { useServices } from '../app/useServices';
import { useSettings } from '../app/useSettings';
import type { TutorChat } from '../tutors/useTutorChat';
import { useReadAloud } from './useReadAloud';

const WHAT_TO_SAY =
  'You can say: next, repeat, slower, faster, hint or stop. You can also ask me a question.';

interface HandsFreeOptions {
  chat: TutorChat;
  /** `speech` is read whenever `key` changes. */
  step: { key: string | number; speech: string };
  question: ShownQuestion | null;
  onNext: () => void;
  /** Given while the step is an offer, which "yes" takes and "no" turns down. */
  onDecline?: () => void;
  /** Sets the answer and submits it. */
  onAnswer: (response: Response) => void;
}

/** Runs a session by voice: the tutor reads each step, listens, and acts on what it hears. */
export function useHandsFree({ chat, step, question, onNext, onDecline, onAnswer }: HandsFreeOptions) {
  const { narrator } = useServices();
  const [{ speechRate }, changeSettings] = useSettings();
  const { sentence, read, stop: stopReading } = useReadAloud(chat.tutor.voice);
  /** After `running`, the reason why listening ended. `done` is a pause after a long silence. */
  const [mode, setMode] = useState<'off' | 'running' | ListeningEnd>('off');
  const [heard, setHeard] = useState('');
  const [said, setSaid] = useState('');
  const [hasVoice, setHasVoice] = useState(true);
  const picked = useRef<string[]>([]);
  const active = useIsShowing() && mode === 'running';
  const wholeStep = question ? `${step.speech}\n${howToAnswer(question)}` : step.speech;

  const tellTutor = (phrase: string) => chat.send(phrase, { spoken: true });

  async function say(line: string, speed?: number) {
    setSaid(line);
    setHasVoice((await read(line, speed)) !== 'noVoice');
  }

  async function repeat(speed: number) {
    picked.current = [];
    changeSettings({ speechRate: speed });
    // After a hint, the step's speech is only that hint, and someone who is not looking needs the options again.
    const isAsked = !question || step.speech.includes(question.prompt);
    await say(isAsked ? wholeStep : `${step.speech}\n${askedAgain(question)}`, speed);
  }

  const commands: Record<Command, (phrase: string) => string | void | Promise<string | void>> = {
    next: () =>
      question ? `This question needs an answer first.\n${howToAnswer(question, picked.current)}` : onNext(),
    repeat: () => (said === chat.turns.at(-1)?.text ? said : repeat(speechRate)),
    slower: () => repeat(slowerThan(speechRate)),
    faster: () => repeat(fasterThan(speechRate)),
    hint: () => tellTutor(QUICK_REPLIES.hint),
    stop: () => setMode('off'),
    yes: (phrase) => (onDecline ? onNext() : tellTutor(phrase)),
    no: (phrase) => (onDecline ? onDecline() : tellTutor(phrase)),
    help: () => WHAT_TO_SAY,
  };

  const respond = useEffectEvent(async (phrase: string): Promise<string | void> => {
    const meaning = understand(phrase, question, picked.current);
    if (meaning.kind === 'command') return commands[meaning.command](phrase);
    if (meaning.kind === 'message' || !question) return tellTutor(phrase);
    picked.current = meaning.kind === 'partial' ? meaning.picked : [];
    return meaning.kind === 'partial' ? howToAnswer(question, meaning.picked) : onAnswer(meaning.response);
  });
  const sayLine = useEffectEvent(say);
  const opening = useEffectEvent(() => wholeStep);

  useEffect(() => {
    if (!active) return;
    const turns = new AbortController();
    picked.current = [];
    const listenInView: typeof listen = (onHeard, signal) =>
      listen((phrase) => {
        if (!signal.aborted) setHeard(phrase);
        onHeard(phrase);
      }, signal).finally(() => setHeard(''));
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

  return {
    on: mode !== 'off',
    start: () => setMode('running'),
    stop: () => setMode('off'),
    /** Cuts the tutor short, so that it listens. */
    interrupt: narrator.stop,
    /** Which of `sentencesOf(step.speech)` is being read. */
    sentence: said === wholeStep ? sentence : null,
    view: { chat, mode, speaking: sentence !== null, heard, hasVoice, asksQuestion: question !== null },
  };
}

export type HandsFree = ReturnType<typeof useHandsFree>;
