import type { DocumentReference } from 'firebase-admin/firestore';

/** Every path and value at and below a document, as text to search. */
export async function everythingUnder(ref: DocumentReference): Promise<string> {
  const children = await Promise.all(
    (await ref.listCollections()).map((collection) => collection.listDocuments()),
  );
  const below = await Promise.all(children.flat().map(everythingUnder));
  return [ref.path, JSON.stringify((await ref.get()).data()), ...below].join('\n');
}
