import { join } from 'node:path';
import type { OccupationDemand } from '@stepwell/domain/catalogue/labourMarket';
import type { BySoc, Skip } from '../model';
import { fileProblem } from '../reading/files';
import { amountReader } from '../reading/numbers';
import { readTable } from '../reading/table';
import { textKey } from '../text/tidy';
import { openGovernmentCredit } from './credits';
import { socGroupName } from './socGroups';

const COLUMNS = {
  soc: 'soc20_unit',
  name: 'soc20_label',
  level: 'demand_level',
  workers: 'workers',
  year: 'year',
};

const LEVELS = new Map<string, OccupationDemand['level']>([
  [textKey('Critical demand'), 'critical'],
  [textKey('Elevated demand'), 'elevated'],
  [textKey('Not in high demand'), 'notHigh'],
]);

/** A code or a year, which a spreadsheet may have saved as "2,025" or "2025.0". */
const fourDigits = (text: string) => /^\d{4}$/.exec(text.replace(/[.,]00?$|[\s,.'’]/g, ''))?.[0];

/** Skills England's Occupations in Demand. Of several years' rows, the newest year's are used. */
export function readDemand(folder: string, skip: Skip) {
  const file = join(folder, 'occupation_demand.csv');
  const people = amountReader(file, 'workers');
  const all = readTable(file, COLUMNS).flatMap((row): BySoc<OccupationDemand>[] => {
    const [soc, year, level] = [fourDigits(row.soc), fourDigits(row.year), LEVELS.get(textKey(row.level))];
    if (!row.soc || !row.name || !row.level) {
      skip('no occupation code, name or level of demand');
      return [];
    }
    const misplaced = (text: string, wanted: string) =>
      fileProblem(file, `row ${row.rowNumber} has "${text}" where ${wanted} belongs.`);
    if (!soc) throw misplaced(row.soc, 'a four-digit occupation code');
    if (!year) throw misplaced(row.year, 'a year');
    if (!level) throw misplaced(row.level, 'a level such as "Critical demand"');
    const workers = people(row.workers, row.rowNumber);
    return [{ soc, group: socGroupName(row.name), year: Number(year), level, workers }];
  });
  const newest = Math.max(...all.map(({ year }) => year));
  return {
    demand: all.filter(({ year }) => year === newest),
    credits: [openGovernmentCredit(`Occupations in Demand ${newest}`, 'Skills England', null)],
  };
}
