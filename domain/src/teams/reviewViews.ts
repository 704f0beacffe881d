import { z } from 'zod';
import { workForReviewSchema } from '../assessments/review';
import { idSchema } from '../core/fields';
import { defineView, queuedWorkSchema } from './views';

const ofReview = { teamId: idSchema, reviewId: idSchema };

export const workView = defineView('work', ofReview, { queued: queuedWorkSchema, work: workForReviewSchema });

export const evidenceView = {
  ...defineView('evidence', { ...ofReview, fileId: idSchema }, { mime: z.string(), base64: z.string() }),
  // A file can be 20 MB.
  timeoutSeconds: 120,
};
