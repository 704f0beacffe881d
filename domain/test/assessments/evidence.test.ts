import { expect, it } from 'vitest';
import { withNoteAsEvidence, workDraftSchema } from '../../src/account/draftSchemas';
import {
  abandonedUploads,
  MAX_ACCOUNT_BYTES,
  mimeOf,
  uploadPath,
  withNote,
} from '../../src/assessments/evidence';
import { unsafeInstructionIn } from '../../src/assessments/safeTask';
import { DAY_MS } from '../../src/core/dates';

it('takes a PDF after a byte order mark, but not one inside a ZIP', () => {
  expect(mimeOf(Buffer.from('\ufeff\r\n%PDF-1.7'))).toBe('application/pdf');
  expect(mimeOf(Buffer.from('PK\x03\x04rota.pdf%PDF-1.7'))).toBeNull();
});

it('keeps a note under its own step as it is typed, and drops it only when it is emptied', () => {
  const first = { id: 'a', stepId: 'wash', text: 'Dry ' };
  const both = withNote(withNote([], first), { id: 'b', stepId: 'rinse', text: 'Wet' });
  expect(withNote(both, { ...first, text: 'Dry now' })).toMatchObject([
    { stepId: 'wash', text: 'Dry now' },
    { stepId: 'rinse', text: 'Wet' },
  ]);
  expect(withNote(both, { ...first, text: ' ' })).toMatchObject([{ id: 'b' }]);
});

it('keeps the unfinished note of a 1.0.0 draft', () => {
  const draft = workDraftSchema.parse({ id: 'w', texts: [], stepsDone: [], evidence: [], note: 'Half done' });
  expect(withNoteAsEvidence(withNoteAsEvidence(draft)).evidence).toMatchObject([
    { kind: 'note', text: 'Half done' },
  ]);
});

it('abandons uploads after a week, or beyond what their account could keep', () => {
  const sent = (uid: string, daysAgo: number, sizeBytes: number) => ({
    path: uploadPath(uid, `day${daysAgo}`),
    savedAt: -daysAgo * DAY_MS,
    sizeBytes,
  });
  const abandoned = [sent('jo', 2, 1), sent('sam', 8, 1)];
  expect(abandonedUploads([...abandoned, sent('sam', 6, 1), sent('jo', 1, MAX_ACCOUNT_BYTES)], 0)).toEqual(
    abandoned,
  );
});

it.each([
  ['Turn off the power. Then install a double socket.', true],
  ['Climb a ladder to check the gutter.', true],
  ['Give a relative their medication.', true],
  ['Weld two plates together.', true],
  ['Write how you would install a socket.', false],
  ['Take a photo of a socket.', false],
  ['Use the hoist only while a trained colleague supervises you.', false],
])('judges whether "%s" is unsafe to set', (task, unsafe) => {
  expect(unsafeInstructionIn([task]) !== undefined).toBe(unsafe);
});
