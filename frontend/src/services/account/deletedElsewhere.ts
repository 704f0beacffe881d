import type { Services } from '../services';

/**
 * Erases the files of accounts that were deleted on another device. Firebase reports that just as it does a
 * changed password, after which unsent work must stay. So the rules let anyone see that an account is gone.
 */
export async function eraseDeletedAccounts(
  { server, openStore, storedAccounts }: Pick<Services, 'server' | 'openStore' | 'storedAccounts'>,
  signedInUid: string | undefined,
): Promise<void> {
  const others = (await storedAccounts()).filter((uid) => uid !== signedInUid);
  // The read is refused while the account exists. After any other failure, the next start asks again.
  await Promise.allSettled(
    others.map(async (uid) => {
      if ((await server.read(`users/${uid}`)) === null) await openStore(uid).erase();
    }),
  );
}
