import { MEGABYTE, sizeInWords } from '@stepwell/domain/core/bytes';
import type { BuiltInCourse } from '../buildCourse';

/** Firestore holds a megabyte in a document. The rest is room for what is stored beside the part. */
const LARGEST_PART = 0.9 * MEGABYTE;

/** Each part is one document, and the skills check's grows with every concept. */
export function sizeFaults(parts: BuiltInCourse['parts']): string[] {
  return parts.flatMap(({ id, part }) => {
    const bytes = Buffer.byteLength(JSON.stringify(part));
    return bytes > LARGEST_PART
      ? `The ${part.kind} part of ${id} is ${sizeInWords(bytes)}, and the most allowed is ${sizeInWords(LARGEST_PART)}.`
      : [];
  });
}
