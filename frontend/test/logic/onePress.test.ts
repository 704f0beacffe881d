import { expect, it, onTestFinished, vi } from 'vitest';
import { onePress } from '../../src/components/kit/onePress';

let now = 0;
const tap = (afterMs: number, pageX = 100) => ({
  nativeEvent: { pageX, pageY: 700, timestamp: (now += afterMs) },
});

it.each([
  ['150 ms later, on the same spot', () => tap(150), 0],
  ['150 ms later, from a shaking hand', () => tap(150, 120), 0],
  ['at once, somewhere else', () => tap(50, 160), 1],
  ['from a quick learner', () => tap(320), 1],
  ['from a keyboard or a screen reader', () => undefined, 1],
])('a second press %s', (_, second, presses) => {
  const [first, replacement] = [vi.fn(), vi.fn()];
  onePress(first)(tap(5000));
  onePress(replacement)(second());
  expect(first).toHaveBeenCalledTimes(1);
  expect(replacement).toHaveBeenCalledTimes(presses);
});

it('counts every tap on a keypad, but not the second tap of the press that opened it', () => {
  const key = vi.fn();
  onePress(vi.fn())(tap(5000));
  for (const afterMs of [150, 400, 80, 80]) onePress(key, true)(tap(afterMs));
  expect(key).toHaveBeenCalledTimes(3);
});

it("makes two quick presses of a phone's hardware key one, except on a keypad", () => {
  let clock = performance.now();
  const spy = vi.spyOn(performance, 'now').mockImplementation(() => clock);
  onTestFinished(() => spy.mockRestore());
  function pressesCounted(repeats) {
    const act = vi.fn();
    for (const afterMs of [5000, 150, 320]) {
      clock += afterMs;
      onePress(act, repeats)({ nativeEvent: {} });
    }
    return act.mock.calls.length;
  }
  expect(pressesCounted(false)).toBe(2);
  expect(pressesCounted(true)).toBe(3);
});
