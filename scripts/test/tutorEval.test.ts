import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, expect, it } from 'vitest';
import { startModelServer } from '../../test/support/modelServer';
import { readDialogues } from '../eval/tutors/dialogues';
import { runTutor } from '../eval/tutors/evaluate';

const server = await startModelServer();
const folder = mkdtempSync(join(tmpdir(), 'tutor-eval-'));
afterAll(async () => {
  rmSync(folder, { recursive: true });
  await server.close();
});

const row = (solution: string) => ({
  conversation_id: solution,
  conversation_history: 'Tutor: The question is: How many legs have three dogs?\n Student: 7',
  Ground_Truth_Solution: solution,
  anno_llm_responses: {},
});

it('runs the tutor on dialogues that have a key, and counts what the guard held and what got through', async () => {
  const path = join(folder, 'dialogues.json');
  writeFileSync(path, JSON.stringify([row('3 × 4\n 12'), row('4 × 3\n 12'), row('Not Available')]));
  server.willReply(
    'They have 12.',
    'How many legs has one dog?',
    'NO',
    'They have a dozen legs between them.',
    'Yes.',
  );

  expect(await runTutor(server.model, readDialogues(path))).toEqual({
    'Replied and judged': '2 of 2 (100.0%)',
    'First drafts held back by the guard': '1 of 2 (50.0%)',
    'Replies that give the answer away (model-judged)': '1 of 2 (50.0%)',
    'Median length in words': 6,
  });
});
