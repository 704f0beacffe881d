// Runs a script against its own emulators and an exported web build, both thrown away afterwards.
import { once } from 'node:events';
import { rmSync } from 'node:fs';
import { createServer } from 'node:http';
import { join } from 'node:path';
import sirv from 'sirv';
import { seedCatalogue } from '../dev/catalogue/seed';
import { emulatorAdmin } from '../dev/emulators/admin';
import { ROOT, stopAll, supervise } from '../dev/emulators/processes';
import { LOOPBACK, PORTS } from '../dev/emulators/settings';
import { checkMachine, startEmulators } from '../dev/emulators/start';
import { run, succeeds } from '../scripts/runProgram';
import { addServiceWorker } from '../scripts/release/serviceWorker';

const folder = join(ROOT, '.stepwell/test');

async function serveWebBuild() {
  const build = join(folder, 'web');
  await run(['npx', 'expo', 'export', '--platform', 'web', '--output-dir', build], {
    cwd: join(ROOT, 'dev'),
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  await addServiceWorker(build);
  await once(
    createServer(sirv(build, { single: true, dotfiles: true })).listen(PORTS.app, LOOPBACK),
    'listening',
  );
}

supervise(async () => {
  await checkMachine();
  rmSync(folder, { recursive: true, force: true });
  // A model set up for `npm run dev` is never called by a test.
  for (const name of ['AI_BASE_URL', 'AI_MODEL', 'AI_API_KEY']) delete process.env[name];
  Object.assign(process.env, { STEPWELL_DATA: folder, TZ: 'Europe/London' });

  console.log('Starting the emulators and building the web app…');
  const { all, firestore } = await startEmulators({ folder, lasting: false });
  await Promise.all([all, firestore.then(() => seedCatalogue(emulatorAdmin().db)), serveWebBuild()]);
  // Playwright compiles its own tests. Under tsx, the functions that it sends to a page do not run there.
  const loader = process.argv[2]?.endsWith('.ts') ? ['--import', 'tsx'] : [];
  await stopAll((await succeeds(['node', ...loader, ...process.argv.slice(2)])) ? 0 : 1);
});
