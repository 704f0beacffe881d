import Papa from 'papaparse';
import { describe, expect, it } from 'vitest';
import { filesOf, fundedRow, readFiles, REGISTER, registerRow, SAMPLE_FILES } from './sampleSources';

const register = Papa.unparse(REGISTER);
const readRegister = (content: string | Buffer) => readFiles({ 'ofqual/Qualifications.csv': content });
const readOffers = (...dates: string[]) =>
  readFiles({ 'dfe-funded/approved.csv': Papa.unparse([fundedRow(...dates)]) }).sources.qualifications[0]
    ?.funding;

describe('a file re-saved by a spreadsheet', () => {
  it.each([
    ['semicolons', Papa.unparse(REGISTER, { delimiter: ';' })],
    ['tabs', Papa.unparse(REGISTER, { delimiter: '\t' })],
    ['a title row', `Register extract, March\r\n\r\n${register}`],
    ['capital headings', register.replace(/.*/, (header) => header.toUpperCase())],
    ['blank rows', `${register.replaceAll('\r\n', '\r\n,,,\r\n')}\r\n\r\n`],
    ['a byte order mark', `\uFEFF${register}`],
    [
      'columns in another order',
      Papa.unparse(REGISTER, { columns: Object.keys(registerRow('', '')).reverse() }),
    ],
  ])('reads the same with %s', (_change, content) => {
    expect(readRegister(content)).toEqual(readRegister(register));
  });

  it.each([
    ['01/09/2022', '31/07/2027'],
    ['9/1/22', '7/31/27'],
    ['2022-09-01 00:00', '2027-07-31T22:59:59'],
    ['1-Sep-22', '31 July 2027'],
    ['01.09.2022', 'Jul 31, 2027'],
    ['44805', '46599'],
  ])('reads the dates %s and %s', (from, to) => {
    expect(readOffers(from, to)).toEqual([
      { name: 'Funding for ages 16 to 19', from: '2022-09-01', to: '2027-07-31' },
    ]);
  });
});

describe('a file that cannot be trusted is refused by name and cause', () => {
  it.each([
    [register.replace('Qualification Level', 'Stage'), /there is no column "Qualification Level"/],
    [`${register}\r\n"900/0009/9,Cut off`, /row 10 cannot be read/],
    [register.replace('"1,020"', 'lots'), /row 2 has "lots" where hours belong/],
    [register.replace(/\r[^]*/, ''), /there are no rows/],
    [Buffer.from(register.replace('Acme', 'Café'), 'latin1'), /this is not UTF-8/],
    ['', /this file is empty/],
  ])('register %#', (content, cause) => {
    expect(() => readRegister(content)).toThrow(new RegExp(`Qualifications.csv: ${cause.source}`));
  });

  it('has an impossible date, or dates in both orders', () => {
    expect(() => readOffers('31/02/2022')).toThrow(/approved.csv: row 2 has "31\/02\/2022"/);
    expect(() => readOffers('13/01/2022', '07/31/2027')).toThrow(/has the day first but/);
  });

  it('is cut short, or missing from its set', () => {
    expect(() => readFiles({ 'skills-england/apprenticeshipstandards.json': '[{"title":' })).toThrow(
      /standards.json: .* valid JSON/,
    );
    expect(() => readFiles({ 'oak-curriculum/art-key-stage-4.ttl': '<a> <b>' })).toThrow(
      /4.ttl: .* valid Turtle/,
    );
    expect(() => readFiles({ 'esco/notes.txt': '' })).toThrow(/csv: this file is missing/);
    expect(() => readFiles({ 'photos/cat.txt': '' })).toThrow(/no source was found/);
  });
});

describe('reading the sources', () => {
  it('counts each kind of skipped row', () => {
    const bad = [
      registerRow('6.01E+07', 'Acme Award'),
      registerRow('900/0009/9', 'Acme Award', { 'Qualification Level': 'None' }),
    ];
    const { skipped } = readFiles({
      ...SAMPLE_FILES,
      'ofqual/Qualifications.csv': Papa.unparse([...REGISTER, ...bad, ...bad]),
    });
    expect(skipped.map(({ source, reason, count }) => `${source}: ${reason} ${count}`)).toEqual([
      'ofqual: no readable qualification number 2',
      'ofqual: no single level 2',
      'skills-england: not approved for delivery 1',
      'skills-england: a newer version is listed 1',
      'skills-england: a job title is a sentence 1',
      'ons-soc2020: a job title is only a fragment 1',
    ]);
  });

  it('takes zero hours as not stated, and falls back on the older columns', () => {
    const { qualifications } = readFiles(filesOf('ofqual')).sources;
    expect(
      qualifications.slice(0, 5).map(({ guidedHours, availability }) => [guidedHours, availability]),
    ).toEqual([
      [1020, 'open'],
      [380, 'withdrawn'],
      [7, 'open'],
      [null, 'open'],
      [null, 'endPoint'],
    ]);
  });

  it('dates each source from its own contents', () => {
    const dates = readFiles(SAMPLE_FILES).sources.credits.map(({ dated }) => dated);
    expect(dates).toEqual(['2020-03-16', '2025-02-18', '2026-05-27', '2021-07-05', null, null]);
  });
});
