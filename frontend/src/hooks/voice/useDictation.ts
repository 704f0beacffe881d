import { useCallback, useEffect, useRef, useState } from 'react';
import { useIsShowing } from '../../components/kit/useIsShowing';
import { listen, type ListeningEnd } from '../../services/device/recogniser';
import { useServices } from '../app/useServices';

/** Only one box is spoken into at a time. */
let latest: AbortController | undefined;

function takeMicrophone(): AbortController {
  latest?.abort();
  return (latest = new AbortController());
}

/** Adds speech to the end of some text. A pause ends one phrase and starts the next, and sends nothing. */
export function useDictation(text: string, onChange: (text: string) => void, { onePhrase = false } = {}) {
  const { narrator } = useServices();
  const [state, setState] = useState<ListeningEnd | 'listening'>('done');
  const listening = useRef<AbortController | null>(null);
  const latestOnChange = useRef(onChange);
  useEffect(() => void (latestOnChange.current = onChange));

  const stop = useCallback(() => listening.current?.abort(), []);
  const showing = useIsShowing();
  useEffect(() => (showing ? stop : undefined), [showing, stop]);
  // Otherwise the app would take down its own voice, or put back words that have just been sent.
  useEffect(() => narrator.reading.subscribe(stop), [narrator, stop]);
  const isEmpty = text === '';
  useEffect(() => (isEmpty ? stop() : undefined), [isEmpty, stop]);

  async function start(): Promise<ListeningEnd> {
    narrator.stop();
    const { signal } = (listening.current = takeMicrophone());
    setState('listening');

    async function addPhrases(before: string): Promise<ListeningEnd> {
      let after = before;
      const end = await listen((phrase) => {
        if (signal.aborted || !phrase) return;
        after = `${before.trimEnd()} ${phrase}`.trimStart();
        latestOnChange.current(after);
      }, signal);
      const goesOn = end === 'done' && after !== before && !onePhrase && !signal.aborted;
      return goesOn ? addPhrases(after) : end;
    }

    const end = await addPhrases(text);
    if (listening.current?.signal === signal) setState(end);
    return end;
  }

  /** Also takes away any notice of why listening did not work. */
  function dismiss() {
    stop();
    setState('done');
  }

  return { state, start, stop: dismiss };
}
