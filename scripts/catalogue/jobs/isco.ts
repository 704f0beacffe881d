import type { Sector } from '@stepwell/domain/catalogue/sectors';

/** The ISCO-08 groups that belong to each sector. The longest prefix that fits a code decides. */
const PREFIXES: Record<Sector, string> = {
  1: '0 1341 1342 1343 1344 22 2634 2635 32 3351 3355 3412 5311 532 54',
  2: '211 212 213 3111 314',
  3: '131 2132 2133 225 3142 3143 324 5164 6 8341 92',
  4: '132 214 215 31 72 73 74 75 8 93',
  5: '1323 2142 2161 2162 2164 2165 3112 3123 71 7411 8342 8343 9312 9313',
  6: '133 25 35',
  7: '1324 14 3434 4321 51 52 7511 7512 8157 9333 9334 91 94 95 96',
  8: '1431 342 4212 4221 511',
  9: '2163 2166 262 264 265 343 3521 4411 731 732 5241',
  10: '2633 2636 3413',
  11: '2631 2632',
  12: '2643',
  13: '1345 23 5165 5312',
};
const BUSINESS: Sector = 15;

const SECTOR_BY_PREFIX = new Map(
  Object.entries(PREFIXES).flatMap(([sector, prefixes]) =>
    prefixes.split(' ').map((prefix) => [prefix, Number(sector)]),
  ),
);

export function sectorOfIsco(isco: string): Sector {
  return [4, 3, 2, 1].map((length) => SECTOR_BY_PREFIX.get(isco.slice(0, length))).find(Boolean) ?? BUSINESS;
}

/** The qualification level that each major group usually needs, from armed forces (0) to elementary work (9). */
const USUAL_LEVELS = [3, 5, 6, 3.5, 2.5, 2, 2, 2.5, 2, 1];

export function usualLevelOfIsco(isco: string): number | undefined {
  return USUAL_LEVELS[Number(isco[0])];
}

/** A spreadsheet drops the leading zero of the armed forces' codes. */
export function parseIsco(text: string): string | null {
  return /^\d{3,4}$/.test(text) ? text.padStart(4, '0') : null;
}
