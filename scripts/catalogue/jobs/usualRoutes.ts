import { join } from 'node:path';
import { levelNumber } from '@stepwell/domain/catalogue/levels';
import { groupBy } from '@stepwell/domain/core/lists';
import { z } from 'zod';
import type { LinkedFamily } from '../qualifications/linkSkills';
import { patternSchema, readYaml } from '../reading/yamlFile';

const routesSchema = z.record(z.string(), z.tuple([z.number(), z.number()], patternSchema));

/** Finds the qualifications that routes.yaml gives for a SOC code. */
export function makeUsualRouteFinder(families: LinkedFamily[]) {
  const widestFirst = families.toSorted(
    (a, b) => b.members.length - a.members.length || a.title.length - b.title.length,
  );
  const byLevel = groupBy(widestFirst, ({ level }) => levelNumber(level));
  const routes = new Map(
    Object.entries(readYaml(join(__dirname, 'routes.yaml'), routesSchema)).flatMap(
      ([codes, [lowest, highest, ...patterns]]) => {
        const inRange = [...byLevel].filter(([level]) => level >= lowest && level <= highest);
        const picked = patterns.flatMap((pattern) =>
          inRange.flatMap(([, offered]) => offered.find(({ title }) => pattern.test(title)) ?? []),
        );
        return codes.split(' ').map((code) => [code, picked] as const);
      },
    ),
  );

  return (soc = ''): LinkedFamily[] => {
    // A code that ends in 9 holds whatever fits nowhere else, so its neighbours' routes say nothing about it.
    const lengths = soc[3] === '9' ? [4] : [4, 3, 2];
    return lengths.map((length) => routes.get(soc.slice(0, length))).find(Boolean) ?? [];
  };
}
