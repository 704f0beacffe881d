import type { ActivityId } from '@stepwell/domain/suggestions/activities';
import {
  LIKES_PATH,
  likesSchema,
  NO_LIKES,
  type ActivityAnswer,
  type Likes,
  type Opinion,
} from '@stepwell/domain/suggestions/likes';
import type { Loading } from '../../utils/loading';
import { useOwnDocument } from '../app/useOwnData';
import { useSave } from '../app/useSave';

export function useLikes(): Loading<Likes> {
  const likes = useOwnDocument(LIKES_PATH, likesSchema);
  return { ...likes, data: likes.data === null ? NO_LIKES : likes.data };
}

/** Each resolves to whether it was kept. */
export function useSaveLikes() {
  const save = useSave();
  return {
    answer: (activity: ActivityId, answer: ActivityAnswer) =>
      save('What you enjoy', LIKES_PATH, { v: 1, activities: { [activity]: answer } }),
    judge: (jobId: string, opinion: Opinion) =>
      save('Your saved jobs', LIKES_PATH, { v: 1, jobs: { [jobId]: opinion } }),
  };
}
