import { levelSchema, type Level } from '@stepwell/domain/catalogue/levels';
import { SECTORS, sectorSchema, type Sector } from '@stepwell/domain/catalogue/sectors';
import { memoized } from '../collections';
import type { Qualification, Skip } from '../model';
import { isEndPoint } from '../qualifications/title';
import { textKey, tidy } from '../text/tidy';

/** Each sector's second-tier areas, which the funding list names without their codes. */
const AREA_NAMES: Record<Sector, RegExp> = {
  1: /^(medicine|nursing|health|public services|child development)/i,
  2: /^(science|mathematics)/i,
  3: /^(agriculture|horticulture|animal care|environmental)/i,
  4: /^(engineering|manufacturing|transportation)/i,
  5: /^(architecture|building|urban)/i,
  6: /^(ict|digital technology)/i,
  7: /^(retailing|warehousing|service enterprises|hospitality)/i,
  8: /^(sport|travel)/i,
  9: /^(performing arts|crafts|media|publishing)/i,
  10: /^(history|archaeology|philosophy|theology)/i,
  11: /^(geography|sociology|politics|economics|anthropology)/i,
  12: /^(languages|other languages|linguistics)/i,
  13: /^(teaching|direct learning)/i,
  14: /^(foundations for learning|preparation for)/i,
  15: /^(accounting|administration|business|marketing|law)/i,
};

export const parseSector = memoized((text: string): Sector | null => {
  const named = SECTORS.find(
    ({ code, official }) => textKey(official) === textKey(text) || AREA_NAMES[code]?.test(tidy(text)),
  );
  return sectorSchema.safeParse(Number.parseInt(text, 10)).data ?? named?.code ?? null;
});

const parseLevel = memoized((text: string): Level | null => {
  if (/entry/i.test(text)) return 'entry';
  return levelSchema.safeParse(text.match(/\d+/g)?.join('/')).data ?? null;
});

type RegisterRow = Record<'number' | 'title' | 'body' | 'level' | 'sector' | 'type', string>;

/** The columns that the register and the funding list share. Null, with the reason counted, for an unusable row. */
export function toQualification(row: RegisterRow, skip: Skip): Qualification | null {
  const refuse = (reason: string) => {
    skip(reason);
    return null;
  };
  const id = row.number.toUpperCase().replace(/\.0+$|[\s/,.'’]/g, '');
  const level = parseLevel(row.level);
  const sector = parseSector(row.sector);
  if (!/^(\d{7}[\dX]|Q\d{7})$/.test(id)) return refuse('no readable qualification number');
  if (!row.title) return refuse('no title');
  if (!level) return refuse('no single level');
  if (!sector) return refuse('no known sector');

  return {
    goalRef: id,
    // The oldest numbers start with Q, and have no slashes.
    qualNumber: id.startsWith('Q') ? id : `${id.slice(0, 3)}/${id.slice(3, 7)}/${id.slice(7)}`,
    officialTitle: tidy(row.title),
    awardingBody: tidy(row.body),
    type: tidy(row.type),
    level,
    sector,
    availability: isEndPoint(row.title, row.type) ? 'endPoint' : 'open',
    guidedHours: null,
    funding: [],
    standardId: null,
  };
}
