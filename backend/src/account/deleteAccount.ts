import { DELETING_CLAIM } from '@stepwell/domain/account/deletingClaim';
import { deleteAccount, RECENT_SIGN_IN_MS } from '@stepwell/domain/account/deletion';
import { filesFolder } from '@stepwell/domain/assessments/evidence';
import { Failure } from '@stepwell/domain/core/failure';
import { PROFILE_PATH } from '@stepwell/domain/profile/profile';
import { ownRef, userRef } from '../core/documents';
import { endpoint } from '../core/endpoint';
import { forgetTeamsOf } from '../teams/personalData';
import { findAuthUser, type AccountPorts } from './ports';

export function makeDeleteAccount(ports: AccountPorts) {
  const { db, auth, files, now } = ports;
  return endpoint(deleteAccount, async ({ uid, signedInAt }, { keepSignIn }) => {
    if (now() - signedInAt > RECENT_SIGN_IN_MS) {
      throw new Failure('forbidden', 'Stepwell needs to check that this is you once more. Please try again.');
    }
    const user = await findAuthUser(auth, uid);
    if (user) await auth.setCustomUserClaims(uid, { [DELETING_CLAIM]: true });

    // Without the account, no rule or function accepts another write. Without the profile, the app does not open.
    await db
      .batch()
      .delete(userRef(db, uid))
      .delete(ownRef(db, uid, PROFILE_PATH))
      .commit();
    await forgetTeamsOf(ports, uid);
    await files.removeAll(filesFolder(uid));
    await db.recursiveDelete(userRef(db, uid));

    if (user && !keepSignIn) await auth.deleteUser(uid);
    return {};
  });
}
