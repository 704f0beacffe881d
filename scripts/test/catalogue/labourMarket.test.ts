import Papa from 'papaparse';
import { describe, expect, it } from 'vitest';
import writeExcelFile from 'write-excel-file/node';
import { buildFiles, readFiles, SAMPLE_FILES } from './sampleSources';

const HEADER = ['Description', 'Code', 'Median', 'Mean', 25, 75];
const GROUPS = [
  ['All employees', null, 40000, 45000, 30000, 50000],
  ['Farming and Related Trades', '511', 28000, 29000, 24000, 33000],
  ['Insect farmers n.e.c.', '5119', 'x', 26000, '..', ':'],
  ['IT trainers', 3573, '£36,500', 37000, 'x', 41000.4],
];

async function workbook({ year = 2025, rows = GROUPS, sheet = 'Full-Time', title = 'Annual pay' } = {}) {
  const data = [[`Table 14.7a ${title}: United Kingdom, ${year}`], [null], HEADER, ...rows];
  return { [`ons-ashe/Table 14.7a   Pay ${year}.xlsx`]: await writeExcelFile(data, { sheet }).toBuffer() };
}

const demandFile = (...changes) => ({
  'occupations-in-demand/occupation_demand.csv': Papa.unparse(
    changes.map((change) => ({
      soc20_unit: '5119',
      soc20_label: 'Insect farmers n.e.c.',
      demand_level: 'Elevated demand',
      workers: '12,300',
      year: '2025',
      ...change,
    })),
  ),
});

describe('the pay workbook', () => {
  it('gives each group’s median and quartiles, and no figure for a mark', async () => {
    const { sources, skipped } = await readFiles(await workbook());
    expect(sources.pay).toMatchObject([
      { soc: '511', group: 'Farming and related trades', year: 2025, median: 28000, lowerQuartile: 24000 },
      { soc: '3573', group: 'IT trainers', median: 36500, lowerQuartile: null, upperQuartile: 41000 },
    ]);
    expect(skipped).toMatchObject([{ reason: 'no reliable median', count: 1 }]);
  });

  it('is the newest of several', async () => {
    const { sources } = await readFiles({ ...(await workbook({ year: 2026 })), ...(await workbook()) });
    expect(sources.pay.map(({ year }) => year)).toEqual([2026, 2026]);
  });

  it.each([
    [{ sheet: 'Part-Time' }, /a sheet "Full-Time"/],
    [{ title: 'Coefficients of variation for Annual pay' }, /its title/],
    [{ rows: [['Cooks', '5435', 'lots']] }, /row 4 has "lots" where pounds belong/],
  ])('is refused by cause: %j', async (change, cause) => {
    await expect(readFiles(await workbook(change))).rejects.toThrow(cause);
  });
});

describe('the demand list', () => {
  it('keeps the newest year', async () => {
    const { sources } = await readFiles(demandFile({ year: '2024', demand_level: 'Critical demand' }, {}));
    expect(sources.demand).toEqual([
      { soc: '5119', group: 'Other insect farmers', year: 2025, level: 'elevated', workers: 12300 },
    ]);
  });

  it('refuses a level or a code that it cannot read', async () => {
    await expect(readFiles(demandFile({ soc20_unit: '5.1E+03' }))).rejects.toThrow(/four-digit/);
    await expect(readFiles(demandFile({ demand_level: 'Busy' }))).rejects.toThrow(/row 2 has "Busy"/);
  });
});

it('gives a job the figures of the narrowest group that has them, and names that group', async () => {
  const { records } = await buildFiles({ ...SAMPLE_FILES, ...(await workbook()), ...demandFile({}) });
  expect([...records.job.values()].find(({ title }) => title === 'Beekeeper')).toMatchObject({
    soc: '5119',
    pay: { median: 28000, group: 'Farming and related trades' },
    demand: { level: 'elevated', group: 'Other insect farmers' },
  });
});
