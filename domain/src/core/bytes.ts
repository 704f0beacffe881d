export const MEGABYTE = 1024 * 1024;

/** Rounds up, so that a file just over the limit never reads as being on it. */
export function sizeInWords(bytes: number): string {
  return bytes < MEGABYTE ? `${Math.ceil(bytes / 1024)} KB` : `${Math.ceil((bytes * 10) / MEGABYTE) / 10} MB`;
}
