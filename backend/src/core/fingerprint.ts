import { createHash } from 'node:crypto';

/** A short id that follows from content. */
export function fingerprint(content: unknown, length: number): string {
  return createHash('sha256').update(JSON.stringify(content)).digest('hex').slice(0, length);
}
