import { spawnSync } from 'node:child_process';
import { PROJECT_ID } from '../../dev/emulators/settings';
import { firebaseCommand } from '../../scripts/release/firebaseCommand';

// Apart from `npm test`, because the Storage emulator must download its rules runtime the first time.
const [program = '', ...start] = firebaseCommand();
const emulators = ['--config', 'firebase.dev.json', '--project', PROJECT_ID, '--only', 'firestore,storage'];
const tests = 'vitest run --config test/storage/vitest.config.mts';

const { status } = spawnSync(program, [...start, 'emulators:exec', ...emulators, tests], {
  stdio: 'inherit',
  env: { ...process.env, METADATA_SERVER_DETECTION: 'none' },
});
process.exit(status ?? 1);
