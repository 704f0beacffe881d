import fc from 'fast-check';
import Papa from 'papaparse';
import { expect, it } from 'vitest';
import { seededRandom } from '../../src/core/random';
import { standingsCsv } from '../../src/teams/csv';
import { joinCodeSchema, newJoinCode } from '../../src/teams/joinCode';
import { listed, matchesSearch, prefixesToFind } from '../../src/teams/person';
import { standingRow } from '../../src/teams/rows';
import { NEW_STANDING, TODAY } from './builders';

it('makes codes with no look-alike characters, which read back however they are typed', () => {
  fc.assert(
    fc.property(fc.string(), (seed) => {
      const code = newJoinCode(seededRandom(seed));
      expect(code).toMatch(/^[^0OQ1IL2Z5S6G8BUV]{6}$/);
      expect(joinCodeSchema.parse(` ${code.slice(0, 3).toLowerCase()}-${code.slice(3)} `)).toBe(code);
    }),
  );
});

it.each(['', 'K7MP4', 'K7MP4XX', '../K7M', 'K'.repeat(500)])(
  'refuses a code of the wrong shape (%#)',
  (typed) => {
    expect(joinCodeSchema.safeParse(typed).error?.issues[0]?.message).toMatch(/6 letters and numbers/);
  },
);

it('any name comes back from the CSV as one cell that is not a formula', () => {
  const anyName = fc.string({ unit: fc.constantFrom(...'=+-@\t\n",\'â aZ1'), minLength: 1 });
  fc.assert(
    fc.property(anyName, (name) => {
      const csv = standingsCsv(
        { title: name, teamName: name, asOf: TODAY },
        [standingRow({ ...NEW_STANDING, name }, TODAY)],
        new Map(),
      );
      const text = '=+-@\t'.includes(name.charAt(0)) ? `'${name}` : name;
      expect(Papa.parse(csv, { header: true, delimiter: ',' }).data).toMatchObject([
        { Name: text, Training: text, Team: text, Status: 'Not started', 'Score %': '' },
      ]);
    }),
  );
});

it('finds anyone from any start of their name, through a prefix that is stored for them', () => {
  const anyName = fc.string({ unit: fc.constantFrom(...'aÉłŞßσ李𠮷’-. '), minLength: 1, maxLength: 20 });
  fc.assert(
    fc.property(anyName, fc.nat(20), (name, length) => {
      const person = listed({ uid: 'u', name, email: 'cook@example.test' });
      const typed = [...name].slice(0, length).join('');
      expect(matchesSearch(person, typed)).toBe(true);
      expect(person.prefixes).toEqual(expect.arrayContaining(prefixesToFind(typed)));
    }),
  );
});
