import {
  CV_PATH,
  NO_CV,
  savedCvSchema,
  type CvAbout,
  type CvEntry,
  type SavedCv,
} from '@stepwell/domain/cv/savedCv';
import type { DocumentData } from '../../services/services';
import { loadingFrom, type Loading } from '../../utils/loading';
import { useOwnDocument } from '../app/useOwnData';
import { useSave } from '../app/useSave';
import { useAccount } from '../profile/useAccount';

/** The name is the account's until the learner gives another. */
export function useSavedCv(): Loading<SavedCv> {
  const account = useAccount();
  const stored = useOwnDocument(CV_PATH, savedCvSchema);
  const cv = stored.data === null ? NO_CV : stored.data;
  return loadingFrom(
    [account, stored],
    cv && account.data ? { ...cv, name: cv.name || account.data.displayName } : undefined,
  );
}

/** Each resolves to whether the change was kept. */
export function useSaveCv() {
  const save = useSave();
  const change = (data: DocumentData) => save('Your CV', CV_PATH, { v: 1, ...data });
  return {
    setAbout: (about: Partial<CvAbout>) => change(about),
    setEntry: (id: string, entry: CvEntry | null) => change({ entries: { [id]: entry } }),
    show: (id: string, shown: boolean) => change({ hidden: { [id]: !shown } }),
  };
}
