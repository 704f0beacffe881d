import { rmSync } from 'node:fs';
import { materialOf } from '@stepwell/prompts/courseStyle';
import Papa from 'papaparse';
import { describe, expect, it, onTestFinished } from 'vitest';
import { dump } from 'js-yaml';
import { readSyllabuses } from '../../catalogue/syllabuses/readSyllabuses';
import { buildFiles, registerRow, writeFolder } from './sampleSources';

const POINTS = 'Reed lasts longest | Straw costs less';
const syllabus = (title, modules, rest = {}) => ({
  follows: title,
  serves: [{ level: 2, title }],
  modules,
  ...rest,
});

function listFor(title, written) {
  const folder = writeFolder({ 'crafts.yaml': dump(written) });
  onTestFinished(() => rmSync(folder, { recursive: true }));
  return readSyllabuses(folder).forFamily({ title, level: '2', kind: 'Diploma', members: [{}] });
}
const names = (skills) => skills.map(({ name }) => name);

describe('a syllabus', () => {
  const thatching = syllabus('Thatching', {
    Roofs: { Materials: POINTS, 'Ridges [higher]': POINTS, 'Netting [unshared]': POINTS },
    'Extras [option]': { Finials: POINTS },
  });

  it('gives topics in order, by tier, with options apart', () => {
    const list = listFor('Thatching', { thatching });
    expect(list.skills).toMatchObject([
      { name: 'Materials', group: 'Roofs', essential: true },
      { name: 'Netting' },
      { name: 'Finials', group: 'Extras', essential: false },
    ]);
    expect(names(list.higherTierSkills)).toEqual(['Materials', 'Ridges', 'Netting', 'Finials']);
  });

  it('serves only a whole title', () => {
    expect(listFor('Thatching Surveys', { thatching })).toBeUndefined();
  });

  it('keeps a topic’s id where it is shared, moved or renamed', () => {
    const [{ id }] = listFor('Thatching', { thatching }).skills;
    const roofing = syllabus('Roofing', { Roofs: 'thatching' });
    expect(listFor('Roofing', { thatching, roofing }).skills).toMatchObject([{ id }]);
    const edited = syllabus('Thatching', { Basics: { Reed: POINTS } }, { firstNamed: { Reed: 'Materials' } });
    expect(listFor('Thatching', { thatching: edited }).skills).toMatchObject([{ id, name: 'Reed' }]);
  });

  it.each([
    [{ Roofs: { Materials: 'Only one point' } }, /crafts.yaml: .*two or more key points[^]*Roofs.Materials/],
    [{ Roofs: 'tiling' }, /shares "Roofs" with "tiling"/],
    [{ Roofs: { Reed: POINTS }, Walls: { Reed: POINTS } }, /two topics called "Reed"/],
  ])('is refused by cause: %#', (modules, cause) => {
    expect(() => listFor('Thatching', { thatching: syllabus('Thatching', modules) })).toThrow(cause);
  });
});

it('gives A level Biology its topics, shares them with the AS level, and hands their key points to the course writer', async () => {
  const rows = ['Advanced GCE', 'Advanced Subsidiary GCE'].map((kind, at) =>
    registerRow(`900/0000/${at}`, `Acme Level 3 ${kind} in Biology`, { 'Qualification Level': 'Level 3' }),
  );
  const { records } = await buildFiles({ 'ofqual/Qualifications.csv': Papa.unparse(rows) });
  const [whole, half] = ['90000000', '90000001'].map((id) =>
    records.family.get(records.qualification.get(id).familyId),
  );

  expect(whole.basis).toBe('syllabus');
  expect(whole.skills.length).toBeGreaterThanOrEqual(35);
  expect(half.skills.length).toBeLessThan(whole.skills.length);
  expect(whole.skills).toEqual(expect.arrayContaining(half.skills));
  expect(JSON.stringify(materialOf(records.skill.get(whole.skills[0].id), []))).toContain('glycosidic bonds');
});
