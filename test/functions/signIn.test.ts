// The app's own sign-in code, through the Firebase SDK, against the Auth emulator.
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import { makeRefreshEmail } from '@stepwell/backend/account/refreshEmail';
import { userRef } from '@stepwell/backend/core/documents';
import { membersView } from '@stepwell/domain/teams/views';
import { initializeApp } from 'firebase/app';
import { connectAuthEmulator, initializeAuth } from 'firebase/auth';
import { expect, it, onTestFinished } from 'vitest';
import { LOOPBACK, PORTS, PROJECT_ID } from '../../dev/emulators/settings';
import { firebaseAuth } from '../../frontend/src/services/firebase/auth';
import { revokeApple } from '../../frontend/src/services/firebase/revokeApple';
import { linksSentTo } from '../browser/support/emails';
import { teamBackend } from '../support/teamBackend';

const { db, auth, ports, newTeam, read } = await teamBackend();

const PASSWORD = 'three random words';
const newAddress = () => `${randomUUID()}@example.test`;

function device() {
  const sdk = initializeAuth(initializeApp({ apiKey: 'emulator', projectId: PROJECT_ID }, randomUUID()));
  connectAuthEmulator(sdk, `http://${LOOPBACK}:${PORTS.auth}`, { disableWarnings: true });
  const self = { ...firebaseAuth({ auth: sdk }), sdk, user: null };
  self.watch((user) => (self.user = user));
  return self;
}

// The emulator takes a token's claims as plain JSON.
const proofOf = (provider, email) => ({
  provider,
  idToken: JSON.stringify({ sub: `${provider}-${email}`, email, email_verified: true }),
});

async function openLink(address, kind, extra = '') {
  const [link] = await linksSentTo(address, kind);
  const { pathname, search } = new URL(link.replace(/&newPassword=\w+/, ''));
  expect((await fetch(`http://${LOOPBACK}:${PORTS.auth}${pathname}${search}${extra}`)).status).toBe(200);
}

it.each(['Apple', 'Google'])('%s signs in, and confirms only the same person', async (provider) => {
  const [phone, email] = [device(), newAddress()];
  await phone.signInWithProvider(proofOf(provider, email));
  await expect.poll(() => phone.user).toMatchObject({ email, hasPassword: false, providers: [provider] });
  await phone.confirmIdentity(proofOf(provider, email));
  await expect(phone.confirmIdentity(proofOf(provider, newAddress()))).rejects.toThrow('a different account');
});

it('keeps the account when Google replaces an unverified password, and a link adds one again', async () => {
  const [laptop, phone, email] = [device(), device(), newAddress()];
  await laptop.signUp(email, PASSWORD);
  const { uid } = laptop.sdk.currentUser;
  await phone.signInWithProvider(proofOf('Google', email));
  await expect.poll(() => phone.user).toMatchObject({ uid, hasPassword: false, providers: ['Google'] });
  await expect(device().signIn(email, PASSWORD)).rejects.toMatchObject({ kind: 'invalid' });

  await phone.sendPasswordReset(email);
  await openLink(email, 'PASSWORD_RESET', '&newPassword=another-password');
  await laptop.signIn(email, 'another-password');
  await expect.poll(() => laptop.user).toMatchObject({ uid, hasPassword: true });
});

it('changes an address only when its link is opened, and no device goes on showing the old one', async () => {
  const [phone, tablet, old, email] = [device(), device(), newAddress(), newAddress()];
  await phone.signUp(old, PASSWORD);
  await tablet.signIn(old, PASSWORD);
  await phone.changeEmail(email);
  await tablet.refresh();
  expect(tablet.user.email).toBe(old);

  // The emulator files this link under the old address.
  await openLink(old, 'VERIFY_AND_CHANGE_EMAIL');
  await tablet.refresh();
  await expect.poll(() => tablet.user).toMatchObject({ uid: phone.user.uid, email });
  await expect(device().signIn(old, PASSWORD)).rejects.toThrow('do not match');
});

it('carries a new address to the account and its team, even when asked with an old token', async () => {
  const { members, manager, teamId, ...team } = await newTeam('Ann');
  const [ann] = members;
  const assigned = await team.assign();
  await assigned.finish(ann);

  const email = `quayside.${newAddress()}`;
  await auth.createUser({ uid: ann.uid, email });
  expect(await makeRefreshEmail({ ...ports, auth }).run(ann, {})).toEqual({ email });
  expect((await userRef(db, ann.uid).get()).get('email')).toBe(email);
  const listed = await read(manager, membersView, { view: 'members', teamId, search: 'quayside' });
  for (const rows of [listed.rows, await assigned.rows(), await team.records('quayside')])
    expect(rows).toMatchObject([{ name: 'Ann', email }]);
});

// The emulator lacks accounts:revokeToken, so this server follows its reference.
it('revokes Apple’s token with its code, and reports a refusal', async () => {
  const requests = [];
  const server = createServer(async (request, response) => {
    const body = await json(request);
    requests.push({ url: request.url, app: request.headers['x-ios-bundle-identifier'], body });
    response.writeHead(body.token === 'fresh' ? 200 : 400).end('{}');
  }).listen(0, LOOPBACK);
  await once(server, 'listening');
  onTestFinished(() => void server.close());

  const phone = device();
  await phone.signInWithProvider(proofOf('Apple', newAddress()));
  const { config, currentUser, emulatorConfig } = phone.sdk;
  const sdk = { config, currentUser, emulatorConfig: { ...emulatorConfig, port: server.address().port } };

  await revokeApple(sdk, 'fresh', 'uk.stepwell.app');
  expect(requests).toEqual([
    {
      url: '/identitytoolkit.googleapis.com/v2/accounts:revokeToken?key=emulator',
      app: 'uk.stepwell.app',
      body: {
        providerId: 'apple.com',
        tokenType: 'CODE',
        token: 'fresh',
        idToken: await currentUser.getIdToken(),
      },
    },
  ]);
  await expect(revokeApple(sdk, 'used', 'uk.stepwell.app')).rejects.toThrow('400');
});
