import type { ListeningEnd } from '../device/recogniser';
import type { Observable } from '../observable';

/** Lets the last word fade from the room before the microphone opens. */
const ECHO_MS = 300;
/** A recogniser gives up after some seconds of silence, so this is a minute or two to think. */
const MOST_SILENCES = 15;

export interface TurnTaking {
  /** Not null while the app is reading anything aloud, whoever asked for it. */
  reading: Observable<unknown>;
  say(line: string): Promise<unknown>;
  listen(onHeard: (phrase: string) => void, signal: AbortSignal): Promise<ListeningEnd>;
  closeMicrophone(): Promise<void>;
  /** Acts on a phrase, and resolves to what to say back, which may be nothing. */
  respond(phrase: string): Promise<string>;
}

function untilQuiet(reading: Observable<unknown>): Promise<void> {
  return new Promise((resolve) => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const finish = () => {
      unsubscribe();
      resolve();
    };
    const wait = () => {
      clearTimeout(timer);
      if (!reading.get()) timer = setTimeout(finish, ECHO_MS);
    };
    const unsubscribe = reading.subscribe(wait);
    wait();
  });
}

/** If the app starts to speak, the microphone closes and the phrase is dropped, so it never hears itself. */
async function hearPhrase({ reading, listen }: TurnTaking, signal: AbortSignal) {
  await untilQuiet(reading);
  const turn = new AbortController();
  const cutShort = () => turn.abort();
  const unsubscribe = reading.subscribe(cutShort);
  signal.addEventListener('abort', cutShort);

  let phrase = '';
  const end = signal.aborted ? 'done' : await listen((heard) => (phrase = heard || phrase), turn.signal);
  unsubscribe();
  signal.removeEventListener('abort', cutShort);
  return { end, phrase: turn.signal.aborted ? '' : phrase };
}

/** Speaks, then listens and responds in turn. It ends with `done` when stopped, or after a long silence. */
export async function takeTurns(
  opening: string,
  ports: TurnTaking,
  signal: AbortSignal,
): Promise<ListeningEnd> {
  let line = opening;
  let silences = 0;
  await ports.closeMicrophone();
  while (!signal.aborted && silences < MOST_SILENCES) {
    if (line) await ports.say(line);
    const { end, phrase } = await hearPhrase(ports, signal);
    if (end !== 'done') return end;
    silences = phrase ? 0 : silences + 1;
    line = phrase && (await ports.respond(phrase));
  }
  return 'done';
}
