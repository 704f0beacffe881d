import { DOUBLE_TAP, type Tap } from './doubleTap';

/** Covers the spot for a moment, so that a second tap cannot select text or move the focus either. */
export function expectSecondTap({ pageX, pageY }: Tap) {
  const { withinMs, withinPx } = DOUBLE_TAP;
  const cover = document.createElement('div');
  Object.assign(cover.style, {
    position: 'fixed',
    left: `${pageX - window.scrollX - withinPx}px`,
    top: `${pageY - window.scrollY - withinPx}px`,
    padding: `${withinPx}px`,
    borderRadius: '50%',
    cursor: 'pointer',
    zIndex: 2 ** 31 - 1,
    webkitTapHighlightColor: 'transparent',
  });
  for (const type of ['mousedown', 'touchend'])
    cover.addEventListener(type, (event) => event.preventDefault());
  document.body.append(cover);
  // Unlike a timer, an animation starts with the next frame, so slow drawing does not use up the time.
  cover.animate(null, withinMs).onfinish = () => cover.remove();
}

/** The cover takes a second tap before any control hears of it. */
export const isSecondTap = () => false;

/** Drops Enter or Space if it comes again at once, or is held down. Any other key ends the press, so Tab is never slowed. */
export function expectSecondKey() {
  const pressedAt = performance.now();
  function drop(event: KeyboardEvent) {
    const isAgain = event.repeat || event.timeStamp - pressedAt < DOUBLE_TAP.withinMs;
    if (!isAgain || !['Enter', ' '].includes(event.key))
      return window.removeEventListener('keydown', drop, true);
    event.preventDefault();
    event.stopPropagation();
  }
  window.addEventListener('keydown', drop, true);
}

/** A second key is dropped before any control hears of it. */
export const isSecondKey = () => false;
