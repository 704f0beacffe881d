/** Calls `onFrame` with a share that eases from 0 to 1. The function that it returns stops it. */
export function animate(ms: number, onFrame: (share: number) => void): () => void {
  let startedAt: number | undefined;
  let frame = requestAnimationFrame(function step(now) {
    startedAt ??= now;
    const time = Math.min(1, (now - startedAt) / ms);
    if (time < 1) frame = requestAnimationFrame(step);
    onFrame(1 - (1 - time) ** 2);
  });
  return () => cancelAnimationFrame(frame);
}
