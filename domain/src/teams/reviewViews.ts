import { z } from 'zod';
import { workForReviewSchema } from '../assessments/review';
import { idSchema } from '../core/fields';
import { defineView, queuedWorkSchema } from './views';

const ofReview = { teamId: idSchema, reviewId: idSchema };

export const workView = defineView('work', ofReview, { queued: queuedWorkSchema, work: workForReviewSchema });

export const needHelpView = defineView(
  'needHelp',
  { teamId: idSchema },
  {
    rows: z.array(
      z.object({
        uid: z.string(),
        name: z.string(),
        goalTitle: z.string(),
        title: z.string(),
        attempts: z.number().int(),
      }),
    ),
    more: z.boolean(),
  },
);

export const evidenceView = {
  ...defineView('evidence', { ...ofReview, fileId: idSchema }, { mime: z.string(), base64: z.string() }),
  // A file can be 20 MB.
  timeoutSeconds: 120,
};
