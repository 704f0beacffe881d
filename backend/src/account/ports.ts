import type { Auth, UserRecord } from 'firebase-admin/auth';
import type { Ports } from '../ports';

export type AccountPorts = Pick<Ports, 'db' | 'auth' | 'files' | 'now'>;

/** A deleted account's token stays valid for up to an hour, so a caller may have no auth user. */
export async function findAuthUser(auth: Auth, uid: string): Promise<UserRecord | undefined> {
  return (await auth.getUsers([{ uid }])).users[0];
}
