import { sumBy } from '../core/numbers';
import type { Download } from './bundles';

/** Rounded from the built-in courses. A file's real size is known only once it is here. */
const TYPICAL_BYTES: Record<Download['kind'], number> = {
  lesson: 3000,
  bank: 8000,
  brief: 2000,
  quiz: 28_000,
};

interface Tally {
  /** How many of the files are on the device, from 0 to 1. */
  share: number;
  bytesHere: number;
  /** An estimate. */
  bytesToFetch: number;
}

/** `sizeOf` gives undefined for a file that is not on the device. */
export function tallyOf(files: Download[], sizeOf: (file: Download) => number | undefined): Tally {
  const missing = files.filter((file) => sizeOf(file) === undefined);
  return {
    share: missing.length === 0 ? 1 : 1 - missing.length / files.length,
    bytesHere: sumBy(files, (file) => sizeOf(file) ?? 0),
    bytesToFetch: sumBy(missing, ({ kind }) => TYPICAL_BYTES[kind]),
  };
}
