import fc from 'fast-check';
import { expect, it } from 'vitest';
import { AI_USES, DEFAULT_AI_LIMITS, limitReached, usageNow, usageSchema } from '../../src/ai/budget';
import { sum } from '../../src/core/numbers';

const NOW = Date.parse('2027-01-11T12:00:00Z');

it('keeps each share of the pool, in whatever order new accounts ask', () => {
  const limits = { ...DEFAULT_AI_LIMITS, everyone: 40 };
  const job = fc.record({ use: fc.constantFrom(...AI_USES, 'writing', 'tutor'), verified: fc.boolean() });
  fc.assert(
    fc.property(fc.array(job, { minLength: 80, maxLength: 120 }), (jobs) => {
      const pool = {
        all: { tutor: 0, marking: 0, writing: 0 },
        unverified: { tutor: 0, marking: 0, writing: 0 },
      };
      for (const { use, verified } of jobs) {
        if (limitReached({ use, verified, usage: usageNow(null, NOW), pool, limits })) continue;
        pool.all[use] += 1;
        if (!verified) pool.unverified[use] += 1;
      }
      expect(sum(Object.values(pool.all))).toBeGreaterThan(10);
      for (const [{ tutor, marking, writing }, size] of [
        [pool.all, 40],
        [pool.unverified, 10],
      ]) {
        expect(tutor + marking + writing).toBeLessThanOrEqual(size);
        expect(tutor + writing).toBeLessThanOrEqual(size * 0.8);
        expect(writing).toBeLessThanOrEqual(size / 2);
      }
    }),
  );
});

it('carries on from the jobs that 1.0.0 counted that day', () => {
  const stored = usageSchema.parse({ v: 1, date: '2027-01-11', used: { tutor: 3 } });
  expect(usageNow(stored, NOW)).toMatchObject({ jobs: { tutor: 3 }, used: { tutor: 12_000 } });
});
