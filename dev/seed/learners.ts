import { randomUUID } from 'node:crypto';
import { makeOpenAccount } from '@stepwell/backend/account/openAccount';
import { ownRef } from '@stepwell/backend/core/documents';
import type { Caller } from '@stepwell/backend/core/endpoint';
import type { Ports } from '@stepwell/backend/ports';
import { PROFILE_PATH, type Profile } from '@stepwell/domain/profile/profile';

/** Every sample and test account has this password. It opens nothing outside the emulators. */
export const SAMPLE_PASSWORD = 'stepwell-sample';

export const randomEmail = () => `learner-${randomUUID().slice(0, 8)}@example.test`;

export interface NewLearner {
  name?: string;
  email?: string;
  profile?: Partial<Profile>;
}

/** An account that has been through Discover. */
export async function createLearner(
  ports: Ports,
  { name = 'Sam Taylor', email = randomEmail(), profile }: NewLearner = {},
): Promise<Caller> {
  const { uid } = await ports.auth.createUser({ email, password: SAMPLE_PASSWORD, emailVerified: true });
  const caller = { uid, email, signedInAt: ports.now() };
  await makeOpenAccount(ports).run(caller, { displayName: name, ageConfirmed17: true });
  const supportConsentAt = profile?.supportNeeds?.length ? ports.now() : null;
  await ownRef(ports.db, uid, PROFILE_PATH).update({ discoverFinished: true, supportConsentAt, ...profile });
  return caller;
}
