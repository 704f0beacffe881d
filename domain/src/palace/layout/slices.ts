/** Work that can be put down at each `yield`. */
export type Steps<Result> = Generator<void, Result, void>;

/** Half a frame at 60 Hz. */
const SLICE_MS = 8;

interface Pacing {
  /** In milliseconds. */
  now: () => number;
  /** Lets the screen draw and answer touches. */
  rest: () => Promise<void>;
}

export async function runInSlices<Result>(steps: Steps<Result>, { now, rest }: Pacing): Promise<Result> {
  for (;;) {
    await rest();
    const until = now() + SLICE_MS;
    do {
      const step = steps.next();
      if (step.done) return step.value;
    } while (now() < until);
  }
}

export function runAtOnce<Result>(steps: Steps<Result>): Result {
  for (;;) {
    const step = steps.next();
    if (step.done) return step.value;
  }
}
