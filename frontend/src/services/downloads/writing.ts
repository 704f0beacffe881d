import { Failure } from '@stepwell/domain/core/failure';
import { clamp } from '@stepwell/domain/core/numbers';
import type { CoursePart } from '@stepwell/domain/courses/part';
import type { WritingProgress } from '@stepwell/domain/courses/writing';
import { observable } from '../observable';

const ASK_AGAIN_MS = { awaited: 1000, ahead: 5000, longest: 60_000 };

/** How to wait for parts that the server has yet to write. */
export interface Wait {
  /** A screen follows the wait by this name. Only such a wait goes on after the writing has stopped. */
  name?: string;
  signal?: AbortSignal;
  /** The parts are for later, so they give way to those that any learner needs now. */
  ahead?: boolean;
}

interface Unfinished {
  writing?: WritingProgress;
  /** What can be used meanwhile: the parts that have come, and banks with some of their questions. */
  soFar?: CoursePart[];
}

export function followWriting() {
  /** By the name of each wait. */
  const unfinished = observable<Readonly<Record<string, Unfinished | undefined>>>({});

  function report({ name }: Wait, latest: Unfinished | undefined) {
    if (name && (latest || unfinished.get()[name])) unfinished.set({ ...unfinished.get(), [name]: latest });
  }

  /** Asks until the reply no longer says that something is being written. */
  async function untilWritten<Reply extends object>(
    ask: () => Promise<Reply & Unfinished>,
    wait: Wait,
    alreadyHere: CoursePart[] = [],
  ) {
    let soFar = alreadyHere;
    if (soFar.length > 0) report(wait, { soFar });
    try {
      while (!wait.signal?.aborted) {
        const reply = await ask();
        const { writing } = reply;
        if (writing || soFar.length > 0) soFar = [...alreadyHere, ...(reply.soFar ?? [])];
        if (!writing) return reply as Exclude<Reply, { writing: WritingProgress }>;
        const { status, problem, retryInMs } = writing;
        if (status === 'stopped' && problem && !wait.name) throw new Failure('unavailable', problem);
        report(wait, { writing, soFar });
        const soonest = wait.ahead ? ASK_AGAIN_MS.ahead : ASK_AGAIN_MS.awaited;
        await new Promise((resume) => setTimeout(resume, clamp(retryInMs, soonest, ASK_AGAIN_MS.longest)));
      }
      throw new Error('The wait was given up.');
    } finally {
      // A screen may be using what was offered, so that stays.
      report(wait, soFar.length > 0 ? { soFar } : undefined);
    }
  }

  return { unfinished, untilWritten };
}
