import fc from 'fast-check';
import { z } from 'zod';
import { arbitraryOf } from './arbitraryOf';

const ANYWHERE = [null, NaN, 1, 'a b', { a: 1 }];

/** Values that are nearly this one, or that hold one odd thing somewhere inside it. */
function nearMisses(value) {
  if (typeof value === 'number') return [-1, value + 0.5, 1e300, `${value}`];
  if (/^\d{4}-\d\d-\d\d$/.test(value)) return ['2027-02-29', '2027-02-30', '2027-04-31', '1999-01-01'];
  if (typeof value === 'string')
    return ['', `${value} ${value}`, 'constructor', 'x'.repeat(4001), '😀'.repeat(150)];
  const inPlaceOf = (inner) => [...nearMisses(inner), null, NaN, 1];
  if (Array.isArray(value)) {
    return [
      [],
      ...value
        .slice(0, 1)
        .flatMap((first) => [Array(101).fill(first), ...inPlaceOf(first).map((odd) => [odd])]),
    ];
  }
  return Object.entries(value ?? {}).flatMap(([key, inner]) =>
    inPlaceOf(inner).map((odd) => ({ ...value, [key]: odd })),
  );
}

/** Changes of one field that a record's schema refuses. They follow from the schema, so they cover a new field. */
export function refusedChanges({ schema, sound }) {
  return Object.entries(z.toJSONSchema(schema).properties).flatMap(([field, shape]) => {
    const misses = fc.sample(arbitraryOf(shape), 8).map(nearMisses);
    const [fullest] = misses.sort((a, b) => b.length - a.length);
    return [...ANYWHERE, ...fullest]
      .map((value) => ({ [field]: value }))
      .filter((change) => !schema.safeParse({ ...sound, ...change }).success);
  });
}
