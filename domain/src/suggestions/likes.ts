import { z } from 'zod';
import { INTERESTS } from '../careers/vocabulary';
import { formatVersion, idSchema } from '../core/fields';
import { mean } from '../core/numbers';
import { ACTIVITIES, ACTIVITY_IDS, type ActivityId, type Interest } from './activities';

export const LIKES_PATH = 'profile/likes';

const answerSchema = z.enum(['no', 'maybe', 'yes']);
export type ActivityAnswer = z.infer<typeof answerSchema>;

const opinionSchema = z.enum(['saved', 'notForMe']).nullable();
export type Opinion = z.infer<typeof opinionSchema>;

/** What a learner has said about activities and jobs. Maps, so that two devices' answers merge. */
export const likesSchema = z.object({
  v: formatVersion(1),
  activities: z.record(idSchema, answerSchema).default({}),
  /** By guide id. Null takes an opinion back. */
  jobs: z.record(idSchema, opinionSchema).default({}),
});
export type Likes = z.infer<typeof likesSchema>;

export const NO_LIKES: Likes = { v: 1, activities: {}, jobs: {} };

const LIKING = { no: -1, maybe: 0, yes: 1 };

export const likingFor = (id: ActivityId, { activities }: Likes) => LIKING[activities[id] ?? 'maybe'];

/** From 0 to 1, in the order of `INTERESTS`. */
export function interestsOf(likes: Likes): number[] {
  return INTERESTS.map((interest) => {
    const cards = ACTIVITY_IDS.filter((id) => ACTIVITIES[id].interest === interest);
    return (1 + mean(cards.map((id) => likingFor(id, likes)))) / 2;
  });
}

/** One, or two that tie. None if nothing in them was liked, or if no interest stands out. */
export function strongestInterests(likes: Likes): Interest[] {
  const scores = interestsOf(likes);
  const isLiked = (interest: Interest) =>
    ACTIVITY_IDS.some((id) => ACTIVITIES[id].interest === interest && likingFor(id, likes) > 0);
  const strongest = INTERESTS.filter((each, place) => scores[place] === Math.max(...scores) && isLiked(each));
  return strongest.length <= 2 ? strongest : [];
}

/** The place of the first card with no answer, or -1. */
export const nextActivity = ({ activities }: Likes) => ACTIVITY_IDS.findIndex((id) => !activities[id]);
