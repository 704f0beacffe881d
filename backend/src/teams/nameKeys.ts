import { isDeepStrictEqual } from 'node:util';
import { chunked } from '@stepwell/domain/core/lists';
import { listed, listedPersonSchema, NAME_KEYS } from '@stepwell/domain/teams/person';
import type { CollectionReference, DocumentReference, DocumentSnapshot } from 'firebase-admin/firestore';

const ROWS_PER_TRANSACTION = 200;

/** Null if the stored ones are right. */
function newKeysFor(stored: DocumentSnapshot) {
  const person = listedPersonSchema.parse(stored.data());
  const { sortName, prefixes } = listed(person);
  const keys = { sortName, prefixes: [...new Set([...person.prefixes, ...prefixes])] };
  return isDeepStrictEqual(person, { ...person, ...keys }) ? null : keys;
}

/**
 * The database sorts and searches what is stored, so rows from an older release cannot be upgraded as they are
 * read. This rewrites them once, and notes that on `owner`, the team or assignment that holds the lists.
 */
export async function upgradeNameKeys(
  { nameKeys }: { nameKeys?: number },
  owner: DocumentReference,
  lists: CollectionReference[],
): Promise<void> {
  if (nameKeys === NAME_KEYS) return;
  for (const list of lists) {
    const { docs } = await list.select(...listedPersonSchema.keyof().options).get();
    for (const some of chunked(docs.filter(newKeysFor), ROWS_PER_TRANSACTION)) {
      await owner.firestore.runTransaction(async (transaction) => {
        for (const stored of await transaction.getAll(...some.map(({ ref }) => ref))) {
          const keys = stored.exists && newKeysFor(stored);
          if (keys) transaction.update(stored.ref, keys);
        }
      });
    }
  }
  await owner.update({ nameKeys: NAME_KEYS });
}
