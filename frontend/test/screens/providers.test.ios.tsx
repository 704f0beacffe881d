import { createHash } from 'node:crypto';
import { act, screen } from '@testing-library/react-native';
import { AppleAuthenticationButton, signInAsync } from 'expo-apple-authentication';
import { AuthRequest } from 'expo-auth-session';
import { signInProviders } from '../../src/services/device/signInProviders';
import { labelled, press, see, until } from '../support/fingers';
import { ask, backend, launch } from '../support/phone';

jest.mock('expo-apple-authentication', () => ({
  ...jest.requireActual('expo-apple-authentication'),
  signInAsync: jest.fn(),
}));
jest.mock('expo-auth-session', () => ({
  ...jest.requireActual('expo-auth-session'),
  makeRedirectUri: ({ native }) => native,
  exchangeCodeAsync: async () => ({ idToken: 'from-google' }),
}));
jest.mock('expo-crypto', () => {
  const crypto = jest.requireActual('node:crypto');
  return {
    ...jest.requireActual('expo-crypto'),
    randomUUID: () => crypto.randomUUID(),
    digestStringAsync: async (algorithm, text) => crypto.createHash(algorithm).update(text).digest('hex'),
  };
});

const CONFIRM = 'Yes, delete everything';
const FROM_APPLE = {
  identityToken: 'from-apple',
  authorizationCode: 'code',
  fullName: { givenName: 'Ada', familyName: 'Okoye' },
};

async function start(provider?: string) {
  const auth = { confirmIdentity: jest.fn(), signInWithProvider: jest.fn(), revoke: jest.fn(async () => {}) };
  const learner = provider && {
    ...(await backend.learnerWithPathway()).learner,
    hasPassword: false,
    providers: [provider],
  };
  const askProvider = signInProviders({ ios: 'client' });
  await launch(learner ?? null, learner ? 'settings/delete' : 'sign-in', { auth, askProvider });
  return { auth, account: () => ask('read', `users/${learner.uid}`) };
}

test('our sheet is out of the way of Google’s page, comes back if that is closed, and then deletes', async () => {
  const pages = [];
  jest
    .spyOn(AuthRequest.prototype, 'promptAsync')
    .mockImplementation(() => new Promise((close) => pages.push(close)));
  async function confirmAtGoogle(reply) {
    await press(CONFIRM);
    const close = await until('Google’s page', () => pages.pop());
    await until('the sheet to go', () => labelled(CONFIRM).length === 0);
    expect(screen.UNSAFE_queryAllByProps({ accessibilityContainerViewIsModal: true })).toHaveLength(0);
    close(reply);
  }
  const { auth, account } = await start('Google');
  await press('Delete my account');
  await confirmAtGoogle({ type: 'cancel' });
  await see(/^Google did not confirm/);
  expect(await account()).not.toBeNull();

  await confirmAtGoogle({ type: 'success', params: { code: 'code' } });
  await see('Your account is deleted.');
  expect(auth.confirmIdentity).toHaveBeenCalledWith({ provider: 'Google', idToken: 'from-google' });
  expect(await account()).toBeNull();
});

test.each([
  ['is revoked', async () => {}, 'Your account is deleted.'],
  ['cannot be revoked', () => Promise.reject(new Error()), /Now remove Stepwell from/],
])('an Apple account is deleted when its token %s', async (_, revoke, message) => {
  jest.mocked(signInAsync).mockResolvedValue(FROM_APPLE);
  const { auth, account } = await start('Apple');
  auth.revoke.mockImplementation(revoke);
  await press('Delete my account');
  await press(CONFIRM);
  await see(message);
  expect(auth.revoke.mock.calls).toMatchObject([[{ revocation: { code: 'code' } }]]);
  expect(await account()).toBeNull();
});

test('Apple is offered beside Google, and is given only the hash of the nonce', async () => {
  jest.mocked(signInAsync).mockResolvedValue(FROM_APPLE);
  const { auth } = await start();
  await press('Use Apple or Google');
  await press('Yes, I am 17 or over');
  await see('Continue with Google');
  await act(async () => screen.UNSAFE_getByType(AppleAuthenticationButton).props.onPress());

  const [proof] = await until('a sign-in', () => auth.signInWithProvider.mock.lastCall);
  expect(proof).toMatchObject({ provider: 'Apple', idToken: 'from-apple', name: 'Ada Okoye' });
  const [{ nonce }] = jest.mocked(signInAsync).mock.lastCall;
  expect(nonce).toBe(createHash('sha256').update(proof.rawNonce).digest('hex'));
});
