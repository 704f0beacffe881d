/** Work that can be put down at each `yield`. */
export type Steps<Result> = Generator<void, Result, void>;

/** Leaves most of a 60 Hz frame for drawing. */
const SLICE_MS = 6;
const ITEMS_PER_STEP = 32;

export function* inSteps<Item>(items: readonly Item[], work: (item: Item) => void): Steps<void> {
  for (let start = 0; start < items.length; start += ITEMS_PER_STEP) {
    items.slice(start, start + ITEMS_PER_STEP).forEach(work);
    yield;
  }
}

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
