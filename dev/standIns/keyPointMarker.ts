import type { Marker } from '@stepwell/backend/assessments/marker';
import { pointsOf } from '@stepwell/domain/assessments/rubric';
import { keyPointGuesser } from './keyPointGuesser';

/** Takes every guess as right. It plays the model in tests and benchmarks, and never marks a learner's work. */
export const keyPointMarker: Marker = {
  authorship: { id: 'key-point-matcher', notice: 'This was marked by matching words, for a test.' },
  metered: false,
  keepsWordsHere: true,
  async judge(job) {
    const guesses = keyPointGuesser(job);
    const criteria = job.rubric.map((criterion) => {
      const points = pointsOf(criterion);
      const made = points.map(({ id }) => id).filter((id) => id in guesses);
      const marks = Math.ceil((criterion.marks * made.length) / Math.max(1, points.length));
      return { id: criterion.id, made, marks, quotes: made.flatMap((id) => guesses[id] ?? []) };
    });
    return { criteria, confidence: 0.8 };
  },
};
