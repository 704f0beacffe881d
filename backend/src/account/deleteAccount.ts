import { DELETING_CLAIM } from '@stepwell/domain/account/deletingClaim';
import { deleteAccount, RECENT_SIGN_IN_MS } from '@stepwell/domain/account/deletion';
import { filesFolder } from '@stepwell/domain/assessments/evidence';
import { MINUTE_MS } from '@stepwell/domain/core/dates';
import { Failure } from '@stepwell/domain/core/failure';
import { PROFILE_PATH } from '@stepwell/domain/profile/profile';
import type { Firestore } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import { ownRef, userRef } from '../core/documents';
import { endpoint } from '../core/endpoint';
import { forgetOrdersOf } from '../courses/writing/job';
import { forgetTeamsOf } from '../teams/personalData';
import { findAuthUser, type AccountPorts } from './ports';

/** Longer than the app's own calls can take. */
export const STALLED_DELETION_MS = 10 * MINUTE_MS;

/** One document for each deletion that has begun and not finished, by uid. */
const deletions = (db: Firestore) => db.collection('deletions');

async function erase(ports: AccountPorts, uid: string, { keepSignIn }: { keepSignIn: boolean }) {
  const { db, auth, files } = ports;
  const user = await findAuthUser(auth, uid);
  if (user) await auth.setCustomUserClaims(uid, { [DELETING_CLAIM]: true });

  // Without the account, no rule or function accepts another write. Without the profile, the app does not open.
  await db
    .batch()
    .delete(userRef(db, uid))
    .delete(ownRef(db, uid, PROFILE_PATH))
    .commit();
  await forgetTeamsOf(ports, uid);
  await forgetOrdersOf(db, uid);
  await files.removeAll(filesFolder(uid));
  await db.recursiveDelete(userRef(db, uid));

  if (keepSignIn) return;
  if (user) await auth.deleteUser(uid);
  await deletions(db).doc(uid).delete();
}

export function makeDeleteAccount(ports: AccountPorts) {
  const { db, now } = ports;
  return endpoint(deleteAccount, async ({ uid, signedInAt }, options) => {
    if (now() - signedInAt > RECENT_SIGN_IN_MS) {
      throw new Failure('forbidden', 'Stepwell needs to check that this is you once more. Please try again.');
    }
    await deletions(db).doc(uid).set({ v: 1, begunAt: now() });
    await erase(ports, uid, options);
    return {};
  });
}

/** Finishes the deletions that stopped partway. One that fails again holds up no other. */
export async function finishDeletions(ports: AccountPorts): Promise<void> {
  const stalled = deletions(ports.db).where('begunAt', '<=', ports.now() - STALLED_DELETION_MS);
  for (const { id } of (await stalled.get()).docs) {
    await erase(ports, id, { keepSignIn: false }).catch((error) =>
      logger.error('A deletion could not be finished', error),
    );
  }
}
