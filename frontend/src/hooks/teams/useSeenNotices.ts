import { z } from 'zod';
import { useDraft } from '../app/useDraft';

const MOST_KEPT = 100;
const seenSchema = z.array(z.string());

/** The notices that have been read on this device. All count as read until the list has loaded. */
export function useSeenNotices() {
  const { draft: seen, save } = useDraft('seen-notices', seenSchema);
  return {
    isNew: (key: string) => seen !== undefined && !seen?.includes(key),
    markSeen: (...keys: string[]) => void save([...(seen ?? []), ...keys].slice(-MOST_KEPT)),
  };
}
