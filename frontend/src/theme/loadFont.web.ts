import interCyrillicRare from '@fontsource-variable/inter/files/inter-cyrillic-ext-wght-normal.woff2';
import interCyrillic from '@fontsource-variable/inter/files/inter-cyrillic-wght-normal.woff2';
import interSymbols from '@fontsource-variable/inter/files/inter-extra-wght-normal.woff2';
import interGreekRare from '@fontsource-variable/inter/files/inter-greek-ext-wght-normal.woff2';
import interGreek from '@fontsource-variable/inter/files/inter-greek-wght-normal.woff2';
import interAccents from '@fontsource-variable/inter/files/inter-latin-ext-wght-normal.woff2';
import inter from '@fontsource-variable/inter/files/inter-latin-wght-normal.woff2';
import interVietnamese from '@fontsource-variable/inter/files/inter-vietnamese-wght-normal.woff2';
import lexendSymbols from '@fontsource-variable/lexend/files/lexend-extra-wght-normal.woff2';
import lexendAccents from '@fontsource-variable/lexend/files/lexend-latin-ext-wght-normal.woff2';
import lexend from '@fontsource-variable/lexend/files/lexend-latin-wght-normal.woff2';
import lexendVietnamese from '@fontsource-variable/lexend/files/lexend-vietnamese-wght-normal.woff2';
import { FAMILIES, type Font } from './typography';

type Subset = [address: string, unicodeRange?: string];

const SYMBOLS = 'U+2B0-3FF, U+E3F, U+1DC0-1DFF, U+2000-2E18, U+FB01-FB02';
const ACCENTS = 'U+100-36F, U+1D00-1EFF, U+2020, U+20A0-20C0, U+2113, U+2C60-2C7F, U+A720-A7FF';
const VIETNAMESE = 'U+1EA0-1EF9';

/**
 * A browser looks for a letter from the last file to the first, and fetches a file only when it gets that far.
 * So a range may be wider than its file, and English needs only the last.
 */
const SUBSETS: Record<Font, Subset[]> = {
  standard: [
    [interSymbols, SYMBOLS],
    [interAccents, ACCENTS],
    [interVietnamese, VIETNAMESE],
    [interCyrillicRare, 'U+460-52F'],
    [interCyrillic, 'U+400-4B1, U+2116'],
    [interGreekRare, 'U+1F00-1FFF'],
    [interGreek, 'U+370-3FF'],
    [inter],
  ],
  readable: [[lexendSymbols, SYMBOLS], [lexendAccents, ACCENTS], [lexendVietnamese, VIETNAMESE], [lexend]],
};

/** One file holds every weight. Each family is pinned to the weight in its name, as on a phone. */
function declare(family: string, subsets: Subset[]): Promise<unknown> | undefined {
  const weight = family.replace(/\D/g, '');
  const faces = subsets.map(
    ([address, unicodeRange]) =>
      new FontFace(family, `url("${address}")`, { weight, unicodeRange, display: 'swap' }),
  );
  faces.forEach((face) => document.fonts.add(face));
  return faces.at(-1)?.load();
}

const asked: Partial<Record<Font, Promise<unknown>>> = {};

export function loadFont(font: Font): Promise<unknown> {
  const families = [...new Set(Object.values(FAMILIES[font]))];
  const loading = (asked[font] ??= Promise.all(families.map((family) => declare(family, SUBSETS[font]))));
  loading.catch(() => delete asked[font]);
  return loading;
}

// The entry imports this file first, so the usual font arrives while the rest of the script runs.
void loadFont('standard');
