import Papa from 'papaparse';
import { describe, expect, it } from 'vitest';
import { filesOf, fundedRow, readFiles, REGISTER, registerRow, SAMPLE_FILES } from './sampleSources';

const register = Papa.unparse(REGISTER);
const readRegister = (content: string | Buffer) => readFiles({ 'ofqual/Qualifications.csv': content });
const readOffers = async (...dates: string[]) =>
  (await readFiles({ 'dfe-funded/approved.csv': Papa.unparse([fundedRow(...dates)]) })).sources
    .qualifications[0]?.funding;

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
  ])('reads the same with %s', async (_change, content) => {
    expect(await readRegister(content)).toEqual(await readRegister(register));
  });

  it('keeps letters of any alphabet, and trims a no-break space', async () => {
    const [first] = REGISTER;
    const { sources } = await readRegister(
      Papa.unparse([{ ...first, 'Owner Organisation Name': '\u00A0Tŷ Ąžuolas 学 à' }]),
    );
    expect(sources.qualifications[0].awardingBody).toBe('Tŷ Ąžuolas 学 à');
  });

  it.each([
    ['01/09/2022', '31/07/2027'],
    ['9/1/22', '7/31/27'],
    ['2022-09-01 00:00', '2027-07-31T22:59:59'],
    ['1-Sep-22', '31 July 2027'],
    ['01.09.2022', 'Jul 31, 2027'],
    ['44805', '46599'],
  ])('reads the dates %s and %s', async (from, to) => {
    expect(await readOffers(from, to)).toEqual([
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
  ])('register %#', async (content, cause) => {
    await expect(readRegister(content)).rejects.toThrow(new RegExp(`Qualifications.csv: ${cause.source}`));
  });

  it('has an impossible date, or dates in both orders', async () => {
    await expect(readOffers('31/02/2022')).rejects.toThrow(/approved.csv: row 2 has "31\/02\/2022"/);
    await expect(readOffers('13/01/2022', '07/31/2027')).rejects.toThrow(/has the day first but/);
  });

  it('is cut short, or missing from its set', async () => {
    await expect(readFiles({ 'skills-england/apprenticeshipstandards.json': '[{"title":' })).rejects.toThrow(
      /standards.json: .* valid JSON/,
    );
    await expect(readFiles({ 'oak-curriculum/art-key-stage-4.ttl': '<a> <b>' })).rejects.toThrow(
      /4.ttl: .* valid Turtle/,
    );
    await expect(readFiles({ 'esco/notes.txt': '' })).rejects.toThrow(/csv: this file is missing/);
    await expect(readFiles({ 'photos/cat.txt': '' })).rejects.toThrow(/no source was found/);
  });
});

describe('reading the sources', () => {
  it('counts each kind of skipped row', async () => {
    const bad = [
      registerRow('6.01E+07', 'Acme Award'),
      registerRow('900/0009/9', 'Acme Award', { 'Qualification Level': 'None' }),
    ];
    const { skipped } = await readFiles({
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

  it('takes zero hours as not stated, and falls back on the older columns', async () => {
    const { qualifications } = (await readFiles(filesOf('ofqual'))).sources;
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

  const readRow = async (number, rest = {}) =>
    (await readRegister(Papa.unparse([registerRow(number, 'Acme Award', rest)]))).sources.qualifications[0];

  it('keeps the oldest form of number, and does not count "not yet available" as open', async () => {
    expect(await readRow('Q1019900')).toMatchObject({ goalRef: 'Q1019900', qualNumber: 'Q1019900' });
    const coming = await readRow('900/0009/9', { 'Qualification Status': 'Not yet available to learners' });
    expect(coming.availability).toBe('notYet');
  });

  it('lists the assessment methods', async () => {
    const row = await readRow('900/0009/9', { 'Assessment Methods': ' Coursework, Written Examination' });
    expect(row.assessmentMethods).toEqual(['Coursework', 'Written Examination']);
  });

  it.each([
    ['HTTPS://example.test/a spec.pdf', 'https://example.test/a%20spec.pdf'],
    ['javascript:alert(1)', undefined],
    ['http://tbc', undefined],
  ])('keeps the specification link %s only if it is a web address', async (link, kept) => {
    expect((await readRow('900/0009/9', { 'Link To Specification': link })).specificationUrl).toBe(kept);
  });

  it('reads ESCO under its own file names', async () => {
    const renamed = Object.entries(filesOf('esco')).map(([file, text]) => [
      file.replace(/(_en)?\.csv/, '_en.csv'),
      text,
    ]);
    expect(await readFiles(Object.fromEntries(renamed))).toEqual(await readFiles(filesOf('esco')));
  });

  it('dates each source from its own contents', async () => {
    const dates = (await readFiles(SAMPLE_FILES)).sources.credits.map(({ dated }) => dated);
    expect(dates).toEqual(['2020-03-16', '2025-02-18', '2026-05-27', '2021-07-05', null, null]);
  });
});
