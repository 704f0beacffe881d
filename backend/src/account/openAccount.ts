import { accountSchema, openAccount, type Account } from '@stepwell/domain/account/account';
import { DELETING_CLAIM } from '@stepwell/domain/account/deletingClaim';
import { Failure } from '@stepwell/domain/core/failure';
import { MESSAGES } from '@stepwell/domain/core/messages';
import { DECLARED_SKILLS_PATH, type DeclaredSkills } from '@stepwell/domain/profile/declaredSkills';
import { newProfile, PROFILE_PATH } from '@stepwell/domain/profile/profile';
import type { Auth } from 'firebase-admin/auth';
import { ownRef, parsed, userRef } from '../core/documents';
import { endpoint, type CorePorts } from '../core/endpoint';
import { findAuthUser } from './ports';

export function makeOpenAccount({ db, auth, now }: CorePorts & { auth: Auth }) {
  return endpoint(openAccount, ({ uid, email }, { displayName }) =>
    db.runTransaction(async (transaction) => {
      const existing = parsed(accountSchema, await transaction.get(userRef(db, uid)));
      if (existing) return existing;

      const user = await findAuthUser(auth, uid);
      if (!user) throw new Failure('signedOut', MESSAGES.signInAgain);
      if (user.customClaims?.[DELETING_CLAIM]) {
        throw new Failure(
          'conflict',
          'This account is partly deleted. Finish deleting it, then sign up again.',
        );
      }

      const account: Account = { v: 1, id: uid, email, displayName, role: 'learner', createdAt: now() };
      transaction.create(userRef(db, uid), account);
      transaction.set(ownRef(db, uid, PROFILE_PATH), newProfile(uid, now()));
      transaction.set(ownRef(db, uid, DECLARED_SKILLS_PATH), { v: 1, held: {} } satisfies DeclaredSkills);
      return account;
    }),
  );
}
