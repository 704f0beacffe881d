import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import type { OccupationPay } from '@stepwell/domain/catalogue/labourMarket';
import { readSheet } from 'read-excel-file/node';
import type { BySoc, Skip } from '../model';
import { fileProblem } from '../reading/files';
import { amountReader } from '../reading/numbers';
import { textKey, tidy } from '../text/tidy';
import { openGovernmentCredit } from './credits';
import { socGroupName } from './socGroups';

/** The name changes each year. One that starts with "~" or "." is the lock of an open workbook. */
const WORKBOOK = /^(?![~.]).*14\.7a.*\.xlsx$/i;
const SHEET = 'Full-Time';

async function readRows(file: string): Promise<string[][]> {
  const rows = await readSheet(file, SHEET).catch((error: unknown) => {
    throw fileProblem(file, `this is not a workbook with a sheet "${SHEET}". ${String(error)}`);
  });
  return rows.map((cells) =>
    cells.map((cell) => tidy(String(typeof cell === 'number' ? Math.round(cell) : (cell ?? '')))),
  );
}

async function readWorkbook(file: string) {
  const rows = await readRows(file);
  const headerAt = rows.findIndex((cells) => cells.map(textKey).includes('median'));
  const column = (heading: string) => {
    const place = rows[headerAt]?.map(textKey).indexOf(textKey(heading)) ?? -1;
    if (place < 0) throw fileProblem(file, `there is no column "${heading}". Keep the publisher's headings.`);
    return (cells: string[]) => cells[place] ?? '';
  };
  const [median, code, name] = [column('Median'), column('Code'), column('Description')];
  const [lower, upper] = [column('25'), column('75')];
  const year = Number(/\b20\d\d\b/.exec(rows.slice(0, headerAt).flat().find(isTitle) ?? '')?.[0]);
  if (!year) throw fileProblem(file, 'its title, "Annual pay" with the year, is missing from the top rows.');

  const pounds = amountReader(file, 'pounds');
  const groups = rows.flatMap((cells, place) => {
    if (place <= headerAt || !/^\d{1,4}$/.test(code(cells))) return [];
    return {
      soc: code(cells),
      group: socGroupName(name(cells)),
      year,
      median: pounds(median(cells), place + 1),
      lowerQuartile: pounds(lower(cells), place + 1),
      upperQuartile: pounds(upper(cells), place + 1),
    };
  });
  return { year, groups };
}

/** Table 14.7b has the same layout, but holds percentages of error. */
const isTitle = (text: string) => /annual pay/i.test(text) && !/coefficient/i.test(text);

/** Table 14.7a of the Annual Survey of Hours and Earnings. Of several years' workbooks, the newest is used. */
export async function readPay(folder: string, skip: Skip) {
  const names = readdirSync(folder).filter((name) => WORKBOOK.test(name));
  const workbooks = await Promise.all(names.map((name) => readWorkbook(join(folder, name))));
  const [newest] = workbooks.sort((a, b) => b.year - a.year);
  if (!newest) throw fileProblem(folder, 'there is no .xlsx workbook with "14.7a" in its name.');

  const pay = newest.groups.flatMap(({ median, ...group }): BySoc<OccupationPay>[] => {
    if (!median) skip('no reliable median');
    return median ? [{ ...group, median }] : [];
  });
  const name = `Annual Survey of Hours and Earnings ${newest.year}`;
  return { pay, credits: [openGovernmentCredit(name, 'Office for National Statistics', null)] };
}
