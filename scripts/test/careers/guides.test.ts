import { cpSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { guideSchema } from '@stepwell/domain/careers/guide';
import { skillsShown } from '@stepwell/domain/careers/skills';
import { afterAll, expect, test } from 'vitest';
import { readCareers } from '../../careers/loadCareers';
import { comparePublished } from '../../careers/published';
import { CONTENT_FOLDER, describeFaults } from '../../content/contentFolder';
import { careers, guideTo } from './learners';

const copy = mkdtempSync(join(tmpdir(), 'careers-'));
for (const name of ['careers', 'skills'])
  cpSync(join(CONTENT_FOLDER, name), join(copy, name), { recursive: true });
afterAll(() => rmSync(copy, { recursive: true }));

test('everything that a guide names resolves, and a stored guide reads back the same', () => {
  const {
    careers: { guides },
    faults,
  } = readCareers();
  expect(describeFaults(faults)).toBe('');
  expect(guideSchema.array().parse(JSON.parse(JSON.stringify(guides)))).toStrictEqual(guides);
});

test.each([
  ['install-wiring', 'juggling', 'skills: There is no shared skill "juggling".'],
  ['[ecs-card]', '[gold-card]', 'usual[1]: There is no milestone "gold-card".'],
  ['standard: ST0152, ', '', 'ways[1].steps[1]: State its standard.'],
  ['months: 54', 'months: long', 'ways[1].steps[1].months: '],
  ['610/3899/4', '999/9999/9', 'ways[2].steps[1].number: 999/9999/9 has no file'],
  ['solar-panel-installer', 'wizard', 'leadsTo: There is no guide "wizard".'],
  ['{ group: 39647 }', '39647', 'pay: 5241 covers other jobs too. Write { group: 39647 }.'],
  ['Sparky', 'Nurse', 'names: "Nurse" is also a name in nurse.yaml.'],
  ['kind: tLevel', 'kind: college', 'ways: Two ways are "college".'],
  [
    'kind: tLevel',
    'kind: tLevel\n    from: { job: electrician, months: 6 }',
    'ways: The jobs that come first lead back',
  ],
])('a fault names its file and field: %s as %s', (right, wrong, fault) => {
  const file = 'careers/guides/electrician.yaml';
  writeFileSync(join(copy, file), readFileSync(join(CONTENT_FOLDER, file), 'utf8').replace(right, wrong));
  expect(describeFaults(readCareers(copy).faults)).toContain(`content/${file}: ${fault}`);
});

test('what the publishers have changed or withdrawn is reported', () => {
  const guide = guideTo('electrician');
  const register = (closed) =>
    careers.qualifications.map(({ number, level }) => ({
      qualNumber: number,
      level,
      availability: number === closed ? 'withdrawn' : 'open',
    }));
  const same = {
    socCodes: new Set([guide.soc]),
    qualifications: register(null),
    pay: [{ soc: guide.soc, median: guide.pay.group }],
    demand: [{ soc: guide.soc, level: 'elevated' }],
    standards: [{ referenceNumber: 'ST0152', level: '3', typicalDuration: 54 }],
  };
  const reported = (changes) =>
    comparePublished({ ...careers, guides: [guide] }, { ...same, ...changes }).map(({ message }) => message);

  expect(reported({})).toEqual([]);
  expect(reported({ socCodes: new Set() })).toEqual(['5241 is not a SOC 2020 code.']);
  expect(
    reported({
      qualifications: register('610/3899/4'),
      pay: [{ soc: '524', median: 41000 }],
      demand: [],
      standards: [],
    }),
  ).toEqual([
    '610/3899/4 is not open to learners.',
    'The published figure is { group: 41000 }.',
    'The published list makes this false.',
    'ST0152 is not approved for delivery.',
  ]);
});

test('a shared skill is shown once all of one course’s concepts that build it are passed', () => {
  const courses = [
    { hands: ['food-hygiene', 'keep-clean'], fridges: ['food-hygiene'] },
    { mops: ['keep-clean'] },
  ];
  expect([...skillsShown(courses, new Set(['hands']))]).toEqual(['keep-clean']);
  expect([...skillsShown(courses, new Set(['hands', 'fridges']))]).toEqual(['food-hygiene', 'keep-clean']);
});
