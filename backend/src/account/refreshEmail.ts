import { refreshEmail } from '@stepwell/domain/account/account';
import { Failure } from '@stepwell/domain/core/failure';
import { MESSAGES } from '@stepwell/domain/core/messages';
import type { Auth } from 'firebase-admin/auth';
import { userRef } from '../core/documents';
import { endpoint, type CorePorts } from '../core/endpoint';
import { refreshName } from '../teams/names';
import { findAuthUser } from './ports';

export function makeRefreshEmail(ports: CorePorts & { auth: Auth }) {
  return endpoint(refreshEmail, async ({ uid }) => {
    // Not the caller's token: on a second device, that holds the old address for up to an hour.
    const [user, account] = await Promise.all([findAuthUser(ports.auth, uid), userRef(ports.db, uid).get()]);
    if (!user || !account.exists) throw new Failure('signedOut', MESSAGES.signInAgain);
    const email = user.email ?? '';
    // The account comes last, because the app asks again for as long as that is out of date.
    await refreshName(ports, uid, email);
    await account.ref.update({ email });
    return { email };
  });
}
