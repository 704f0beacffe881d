import { expect, test } from 'vitest';
import { z } from 'zod';
import { formatVersion } from '../../src/core/fields';
import { MESSAGES } from '../../src/core/messages';
import { renamed } from '../../src/core/upgrades';
import { versioned } from '../../src/core/versioned';

const noteSchema = versioned(
  z.object({ v: formatVersion(3), words: z.array(z.string()), ticks: z.record(z.string(), z.boolean()) }),
  renamed('marks', 'ticks'),
  ({ text, ...note }) => ({ words: text.split(' '), ...note }),
);
const NOTE = { v: 3, words: ['wash', 'hands'], ticks: { a: true } };

test.each([
  { text: 'wash hands', marks: { a: true } },
  { v: 1, text: 'wash hands', marks: { a: true } },
  { v: 2, text: 'wash hands', ticks: { a: true } },
  NOTE,
])('a record at version $v is read as the current one, alone or inside another', (stored) => {
  expect(noteSchema.parse(stored)).toEqual(NOTE);
  expect(z.array(noteSchema).parse([stored])).toEqual([NOTE]);
});

test('what a partial write added to an old document is kept', () => {
  const stored = { v: 1, text: 'wash', marks: { a: true, b: true }, ticks: { b: false } };
  expect(noteSchema.parse(stored).ticks).toEqual({ a: true, b: false });
});

test('a record from a newer version is refused, with what to do', () => {
  expect(noteSchema.safeParse({ ...NOTE, v: 4 }).error.issues[0].message).toBe(MESSAGES.newerRecord);
});

test.each([null, 'text', [], { v: 0 }, { v: '1' }, { v: 1, text: 7 }])(
  '%j is refused without a throw',
  (stored) => {
    expect(noteSchema.safeParse(stored).success).toBe(false);
  },
);
