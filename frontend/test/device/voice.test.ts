import { speak, stop } from 'expo-speech';
import { listen } from '../../src/services/device/recogniser';
import { speech } from '../../src/services/device/speech';
import { createNarrator } from '../../src/services/narrator';

jest.mock('expo-speech', () => ({ speak: jest.fn(), stop: jest.fn() }));

const ANDROID_LIMIT = 4000;
const STYLE = { rate: 1, pitch: 1 };
const SENTENCES = Array.from({ length: 150 }, (_, place) => `Wash your hands before task ${place}.`);
const LESSON = `${SENTENCES.join(' ')} ${'and on '.repeat(700)}for ever.`;
const spoken = () => jest.mocked(speak).mock.calls.map(([text]) => text);

beforeEach(() => jest.mocked(speak).mockReset());

test('a lesson of over 9,000 characters is read whole and in order, in pieces that Android accepts', async () => {
  jest.mocked(speak).mockImplementation((_, { onDone }) => onDone());
  expect(LESSON.length).toBeGreaterThan(9000);
  expect(await createNarrator(speech).read('lesson', LESSON, STYLE)).toBe('finished');
  expect(spoken().slice(0, SENTENCES.length)).toEqual(SENTENCES);
  expect(spoken().join(' ').match(/\w+/g)).toEqual(LESSON.match(/\w+/g));
  expect(Math.max(...spoken().map(({ length }) => length))).toBeLessThan(ANDROID_LIMIT);
});

test('Stop silences the rest too', async () => {
  jest.mocked(stop).mockImplementation(async () => jest.mocked(speak).mock.lastCall[1].onStopped());
  const narrator = createNarrator(speech);
  const reading = narrator.read('lesson', LESSON, STYLE);
  narrator.stop();
  expect(await reading).toBe('stopped');
  expect(spoken()).toEqual([SENTENCES[0]]);
});

test('without the recogniser, as in Expo Go, only dictation is off', async () => {
  expect(await listen(jest.fn(), new AbortController().signal)).toBe('unavailable');
});
