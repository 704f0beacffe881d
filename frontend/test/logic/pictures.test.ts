import { existsSync, readdirSync } from 'node:fs';
import { FIELDS } from '@stepwell/domain/careers/vocabulary';
import { SECTORS } from '@stepwell/domain/catalogue/sectors';
import { expect, it } from 'vitest';
import { COURSE_SCENES, SCENES } from '../../src/components/pictures/gallery';
import { pictureOf, pictureOfPathway } from '../../src/components/pictures/pictureOf';

const slugs = readdirSync('content').filter((folder) => existsSync(`content/${folder}/course.yaml`));

it('has a picture for every built-in course, and for no course that is gone', () => {
  expect(Object.keys(COURSE_SCENES).sort()).toEqual([...slugs].sort());
});

it('gives every sector and every kind of work a picture of its own', () => {
  expect(new Set(SECTORS.map(({ code }) => pictureOf(code))).size).toBe(SECTORS.length);
  expect(Object.keys(SCENES)).toEqual(expect.arrayContaining(Object.keys(FIELDS)));
});

it('shows a built-in course’s picture in any version, and the sector’s for any other course', () => {
  const shown = (id: string, builtIn: boolean, sector?: number) =>
    pictureOfPathway({ pathway: { sector }, outline: { id, builtIn } });
  for (const slug of slugs) expect(shown(`${slug}-0a1b2c3d4e`, true, 5)).toBe(slug);
  expect(shown('roofing-0a1b2c3d4e', true, 5)).toBe('construction');
  expect(shown('first-aid-0a1b2c3d4e', false, 3)).toBe('land');
  expect(shown('written', false)).toBe('signpost');
});

it('shows what a pathway is about, whatever job its learner is heading for', () => {
  const outline = { id: 'written', builtIn: false };
  expect(pictureOfPathway({ pathway: { sector: 1, goalSector: 2 }, outline })).toBe('science');
});

// A browser skips a path that it cannot read, but a phone's parser throws.
it('draws each scene differently, with few paths, all of them well formed', () => {
  const drawings = Object.entries(SCENES).map(([name, draw]) => ({ name, json: JSON.stringify(draw()) }));
  expect(new Set(drawings.map(({ json }) => json)).size).toBe(drawings.length);
  const takes: Record<string, number> = { m: 2, l: 2, t: 2, h: 1, v: 1, q: 4, s: 4, c: 6, a: 7 };
  const isWhole = (command: string) => {
    const count = command.match(/\d*\.?\d+/g)?.length ?? 0;
    const letter = command.charAt(0).toLowerCase();
    return letter === 'z' ? count === 0 : count > 0 && count % (takes[letter] ?? NaN) === 0;
  };
  for (const { name, json } of drawings) {
    const paths = [...json.matchAll(/"d":"(.*?)"/g)].map(([, path = '']) => path);
    expect(paths.length, name).toBeLessThan(200);
    expect(
      paths.filter((path) => !path.split(/(?=[a-z])/i).every(isWhole)),
      name,
    ).toEqual([]);
  }
});
