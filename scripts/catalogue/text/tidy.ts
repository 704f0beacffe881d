import { hash } from 'node:crypto';

export function tidy(text: string): string {
  return text.replace(/[\s\0]{2,}|[^\S ]|\0/g, ' ').trim();
}

/** Leaves names such as "iOS" and "eDiscovery" alone. */
export function capitalised(text: string): string {
  return text.replace(/^\p{Ll}(?!\p{Lu})/u, (letter) => letter.toUpperCase());
}

/** The same for texts that differ only in case, spacing, punctuation or "&". */
export function textKey(text: string): string {
  return text
    .toLowerCase()
    .replaceAll('&', 'and')
    .replace(/[^a-z0-9+#]+/g, '');
}

/** An id that follows from the text alone, so that every import gives the same one. */
export function idFromText(prefix: string, text: string): string {
  return `${prefix}-${hash('sha256', textKey(text)).slice(0, 12)}`;
}
