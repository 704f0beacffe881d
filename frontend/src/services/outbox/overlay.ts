import { isMap } from '@stepwell/domain/core/upgrades';
import type { DocumentData, ListQuery } from '../services';
import type { Step } from './item';

/** As Firestore merges: maps by key, and anything else, an empty map included, by replacing. */
export function merged(document: DocumentData | null, change: DocumentData): DocumentData {
  const result = { ...document };
  for (const [key, value] of Object.entries(change)) {
    const old = result[key];
    result[key] = isMap(old) && isMap(value) && Object.keys(value).length > 0 ? merged(old, value) : value;
  }
  return result;
}

/** A document as it will be once these steps are sent. */
export function documentAfter(
  steps: readonly Step[],
  path: string,
  document: DocumentData | null,
): DocumentData | null {
  return steps.reduce((current, step) => {
    if (!('path' in step) || step.path !== path) return current;
    return step.type === 'create' ? (current ?? step.data) : merged(current, step.data);
  }, document);
}

/** A query's documents as they will be once these steps are sent. */
export function collectionAfter(
  steps: readonly Step[],
  path: string,
  { where = {} }: ListQuery,
  documents: Record<string, DocumentData>,
): Record<string, DocumentData> {
  const touchedIds = steps.flatMap((step) =>
    'path' in step && step.path.startsWith(`${path}/`) ? [step.path.slice(path.length + 1)] : [],
  );
  if (touchedIds.length === 0) return documents;

  const result = { ...documents };
  for (const id of new Set(touchedIds)) {
    const document = documentAfter(steps, `${path}/${id}`, documents[id] ?? null);
    // Every whole record has a version. Without one, this is a change to a record that the query does not hold.
    const belongs =
      document?.v !== undefined &&
      Object.entries(where).every(([field, values]) => values.some((value) => value === document[field]));
    if (belongs) result[id] = document;
    else delete result[id];
  }
  return result;
}
