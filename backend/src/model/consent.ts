import { PROFILE_PATH, profileSchema } from '@stepwell/domain/profile/profile';
import type { Firestore } from 'firebase-admin/firestore';
import { ifReadable, ownRef } from '../core/documents';

/** A port that is given what a learner wrote. */
export interface ReaderOfWords {
  /** Only for one that sends nothing anywhere. */
  keepsWordsHere?: boolean;
}

export const sendsWordsOut = (reader: ReaderOfWords | null) => !!reader && !reader.keepsWordsHere;

/** Whether `reader` may have this learner's words. Null if they have not been asked, which allows nothing. */
export async function consentFor(reader: ReaderOfWords, db: Firestore, uid: string): Promise<boolean | null> {
  if (!sendsWordsOut(reader)) return true;
  return ifReadable(profileSchema, await ownRef(db, uid, PROFILE_PATH).get())?.aiConsent ?? null;
}
