import { parseArgs } from 'node:util';
import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import { runCommand } from '../runCommand';
import { runReportsCommand, USAGE } from './commands';

runCommand(async () => {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { project: { type: 'string' } },
  });
  if (!values.project) throw new Error(USAGE);
  if (values.project.startsWith('demo-') && !process.env.FIRESTORE_EMULATOR_HOST) {
    throw new Error(
      'A demo project exists only in the emulator. Set FIRESTORE_EMULATOR_HOST to its address.',
    );
  }
  console.log(
    await runReportsCommand(getFirestore(initializeApp({ projectId: values.project })), positionals),
  );
});
