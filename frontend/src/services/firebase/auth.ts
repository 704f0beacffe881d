import { DELETING_CLAIM } from '@stepwell/domain/account/deletingClaim';
import { Failure, type FailureKind } from '@stepwell/domain/core/failure';
import { MESSAGES } from '@stepwell/domain/core/messages';
import { FirebaseError } from 'firebase/app';
import {
  createUserWithEmailAndPassword,
  EmailAuthProvider,
  OAuthProvider,
  onIdTokenChanged,
  reauthenticateWithCredential,
  sendEmailVerification,
  sendPasswordResetEmail,
  signInWithCredential,
  signInWithEmailAndPassword,
  signOut,
  updatePassword,
  verifyBeforeUpdateEmail,
  type User,
} from 'firebase/auth';
import type { Auth, Provider, ProviderProof, SignedInUser } from '../services';
import type { Firebase } from './connect';
import { revokeApple } from './revokeApple';

const PROVIDER_IDS: Record<Provider, string> = { Apple: 'apple.com', Google: 'google.com' };
const PROVIDERS = Object.keys(PROVIDER_IDS) as Provider[];

type Refusal = [FailureKind, string];

const NO_MATCH: Refusal = ['invalid', 'That email and password do not match. Check both, then try again.'];

const REFUSALS: Record<string, Refusal> = {
  'auth/invalid-credential': NO_MATCH,
  'auth/wrong-password': NO_MATCH,
  'auth/user-not-found': NO_MATCH,
  'auth/invalid-email': ['invalid', 'That email address does not look right. Check it, then try again.'],
  'auth/email-already-in-use': ['conflict', 'That email already has an account. Sign in instead.'],
  'auth/account-exists-with-different-credential': [
    'conflict',
    'That email already has an account. Sign in the way that you did before.',
  ],
  'auth/weak-password': ['invalid', 'That password is too easy to guess. Choose a longer one.'],
  'auth/user-mismatch': ['invalid', 'That is a different account. Choose the one that you use for Stepwell.'],
  'auth/user-disabled': ['forbidden', 'This account has been turned off.'],
  'auth/too-many-requests': ['limit', 'There have been too many tries. Wait a few minutes, then try again.'],
  'auth/requires-recent-login': ['signedOut', MESSAGES.signInAgain],
  'auth/user-token-expired': ['signedOut', MESSAGES.signInAgain],
  'auth/network-request-failed': ['offline', MESSAGES.offline],
};

async function attempt(action: () => Promise<unknown>, harmlessCode?: string): Promise<void> {
  try {
    await action();
  } catch (cause) {
    const code = cause instanceof FirebaseError ? cause.code : '';
    if (code === harmlessCode) return;
    const [kind, message] = REFUSALS[code] ?? ['unavailable', MESSAGES.ourFault];
    throw new Failure(kind, message, { cause });
  }
}

function describe({ uid, email, displayName, providerData }: User): SignedInUser {
  const has = (id: string) => providerData.some(({ providerId }) => providerId === id);
  return {
    uid,
    email: email ?? '',
    name: displayName ?? '',
    hasPassword: has(EmailAuthProvider.PROVIDER_ID),
    providers: PROVIDERS.filter((provider) => has(PROVIDER_IDS[provider])),
  };
}

const credentialOf = ({ provider, idToken, rawNonce }: ProviderProof) =>
  new OAuthProvider(PROVIDER_IDS[provider]).credential({ idToken, rawNonce });

export function firebaseAuth({ auth }: Firebase): Auth {
  const asUser = async (action: (user: User) => Promise<unknown>, harmlessCode?: string) => {
    // The app draws its saved learner before Firebase has restored its own.
    await auth.authStateReady();
    const user = auth.currentUser;
    if (!user) throw new Failure('signedOut', MESSAGES.signInAgain);
    await attempt(() => action(user), harmlessCode);
  };
  return {
    watch: (listener) => onIdTokenChanged(auth, (user) => listener(user && describe(user))),
    signUp: (email, password) =>
      attempt(async () => {
        const { user } = await createUserWithEmailAndPassword(auth, email, password);
        // Nothing waits for the email, and Settings can send it again.
        sendEmailVerification(user).catch(() => {});
      }),
    signIn: (email, password) => attempt(() => signInWithEmailAndPassword(auth, email, password)),
    signInWithProvider: (proof) => attempt(() => signInWithCredential(auth, credentialOf(proof))),
    // The reply is the same for an unknown address, so the form tells nobody who has an account.
    sendPasswordReset: (email) => attempt(() => sendPasswordResetEmail(auth, email), 'auth/user-not-found'),
    sendVerification: () => asUser(sendEmailVerification),
    async isEmailVerified() {
      await asUser(async (user) => {
        if (!user.emailVerified) await user.reload();
        if (user.emailVerified && !(await user.getIdTokenResult()).claims.email_verified)
          await user.getIdToken(true);
      });
      return auth.currentUser?.emailVerified ?? false;
    },
    confirmIdentity: (proof) =>
      asUser((user) =>
        reauthenticateWithCredential(
          user,
          'password' in proof
            ? EmailAuthProvider.credential(user.email ?? '', proof.password)
            : credentialOf(proof),
        ),
      ),
    changePassword: (password) => asUser((user) => updatePassword(user, password)),
    changeEmail: (email) =>
      asUser((user) => verifyBeforeUpdateEmail(user, email), 'auth/email-already-in-use'),
    async refresh() {
      await auth.authStateReady();
      await asUser((user) => user.reload());
    },
    revoke: ({ revocation }) =>
      attempt(async () => revocation && revokeApple(auth, revocation.code, revocation.bundleId)),
    async isBeingDeleted() {
      await asUser((user) => user.getIdToken(true));
      return (await auth.currentUser?.getIdTokenResult())?.claims[DELETING_CLAIM] === true;
    },
    signOut: () => attempt(() => signOut(auth)),
  };
}
