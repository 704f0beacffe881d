import { memoized } from '../catalogue/collections';
import { openContentFolder } from './contentFolder';
import { readConcept } from './readConcept';

/** The content folder as it is now. A concept is read once, and only when a course asks for it. */
export function openLibrary(root?: string) {
  const folder = openContentFolder(root);
  return { ...folder, concept: memoized((ref: string) => readConcept(folder, ref)) };
}
export type Library = ReturnType<typeof openLibrary>;
