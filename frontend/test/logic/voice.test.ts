import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { createNarrator } from '../../src/services/narrator';
import { takeTurns, type TurnTaking } from '../../src/services/voice/takeTurns';

const STYLE = { rate: 1, pitch: 1 };
const SENTENCE_MS = 1000;

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

function voice() {
  const spoken: string[] = [];
  let finish = () => {};
  const narrator = createNarrator({
    say: (sentence) =>
      new Promise((resolve) => {
        spoken.push(sentence);
        setTimeout((finish = resolve), SENTENCE_MS);
      }),
    stop: () => finish(),
  });
  return { narrator, spoken };
}

const LONG_LESSON = Array.from({ length: 300 }, (_, place) => `This is the sentence numbered ${place}.`);

it('reads 9,000 characters in order, a sentence at a time', async () => {
  const { narrator, spoken } = voice();
  const reading = narrator.read('lesson', LONG_LESSON.join(' '), STYLE);
  await vi.runAllTimersAsync();
  expect([await reading, spoken]).toEqual(['finished', LONG_LESSON]);
});

it('Stop silences the rest too', async () => {
  const { narrator, spoken } = voice();
  const reading = narrator.read('lesson', LONG_LESSON.join(' '), STYLE);
  await vi.advanceTimersByTimeAsync(1.5 * SENTENCE_MS);
  narrator.stop();
  await vi.runAllTimersAsync();
  expect([await reading, spoken.length]).toEqual(['stopped', 2]);
});

it('reports a device with no voice', async () => {
  const narrator = createNarrator({ say: () => Promise.reject(new Error('No voice')), stop() {} });
  expect([await narrator.read('lesson', 'One. Two.', STYLE), narrator.reading.get()]).toEqual([
    'noVoice',
    null,
  ]);
});

function handsFree(changes: Partial<TurnTaking> = {}) {
  const { narrator, spoken } = voice();
  const microphone: { hear?: (phrase: string) => void; pause?: () => void } = {};
  const respond = vi.fn(async (phrase: string) => `You said ${phrase}.`);
  const listen: TurnTaking['listen'] = (onHeard, signal) =>
    new Promise((resolve) => {
      microphone.hear = onHeard;
      microphone.pause = () => {
        microphone.hear = undefined;
        resolve('done');
      };
      signal.addEventListener('abort', microphone.pause);
    });
  const say = (line: string) => narrator.read('tutor', line, STYLE);
  const ports = {
    reading: narrator.reading,
    say,
    listen,
    closeMicrophone: async () => {},
    respond,
    ...changes,
  };
  return {
    narrator,
    spoken,
    microphone,
    respond,
    ended: takeTurns('One. Two. Three.', ports, new AbortController().signal),
  };
}

it('listens only after it has finished speaking, then responds', async () => {
  const { spoken, microphone } = handsFree();
  await vi.advanceTimersByTimeAsync(3 * SENTENCE_MS);
  expect(microphone.hear).toBeUndefined();
  await vi.runAllTimersAsync();
  microphone.hear?.('next');
  microphone.pause?.();
  await vi.runAllTimersAsync();
  expect(spoken).toEqual(['One.', 'Two.', 'Three.', 'You said next.']);
});

it('listens at once when it is interrupted', async () => {
  const { narrator, spoken, microphone } = handsFree();
  await vi.advanceTimersByTimeAsync(10);
  narrator.stop();
  await vi.advanceTimersByTimeAsync(400);
  expect([spoken, typeof microphone.hear]).toEqual([['One.'], 'function']);
});

it('drops what it hears when another part of the app starts to read', async () => {
  const { narrator, microphone, respond } = handsFree();
  await vi.runAllTimersAsync();
  microphone.hear?.('stop');
  void narrator.read('a play button', 'Stop the line.', STYLE);
  expect(microphone.hear).toBeUndefined();
  await vi.runAllTimersAsync();
  expect([respond.mock.calls, typeof microphone.hear]).toEqual([[], 'function']);
});

it.each(['done', 'denied'] as const)(
  'gives up when listening keeps ending with "%s" and no words',
  async (end) => {
    const { ended } = handsFree({ listen: async () => end });
    await vi.runAllTimersAsync();
    expect(await ended).toBe(end);
  },
);
