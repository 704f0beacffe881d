import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import { parseArgs } from 'node:util';
import { modelForCommand } from '@stepwell/backend/model/environment';
import { ROOT, startProgram, supervise } from './emulators/processes';
import { LOOPBACK, PORTS } from './emulators/settings';
import { checkMachine, startEmulators } from './emulators/start';

const FOLDER = join(ROOT, '.stepwell');
const ADDRESS = `http://${LOOPBACK}:${PORTS.app}`;

async function serveApp(lan: boolean): Promise<void> {
  const expo = startProgram({
    name: 'Expo',
    command: ['npx', 'expo', 'start', lan ? '--lan' : '--localhost', '--port', String(PORTS.app)],
    cwd: join(ROOT, 'dev'),
    // One bundle, so that every screen opens with the network off, as it does on a phone.
    env: {
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_NO_METRO_LAZY: '1',
      NODE_OPTIONS: '--dns-result-order=ipv4first',
    },
    logFile: join(FOLDER, 'app.log'),
  });
  await expo.prints(/Waiting on/);
  // The first bundle takes a while. Building it now means that the address works as soon as it is printed.
  const page = await (await fetch(ADDRESS)).text();
  await (await fetch(new URL(/<script src="([^"]+)"/.exec(page)?.[1] ?? '', ADDRESS))).arrayBuffer();
}

async function serveData(lan: boolean) {
  const ready = await startEmulators({ folder: FOLDER, lasting: true, host: lan ? '0.0.0.0' : LOOPBACK });
  // This is most of the server's code, which takes seconds to load. The other programs start meanwhile.
  const { fillEmulators } = await import('./seed/fillEmulators');
  return fillEmulators(ready);
}

const phoneLine = (lan: boolean) =>
  lan
    ? 'open the development build, as docs/phones.md says. Anyone on this network can reach the data'
    : 'npm run dev -- --lan opens it to your network. See docs/phones.md';

supervise(async () => {
  const { lan } = parseArgs({ options: { lan: { type: 'boolean', default: false } } }).values;
  const model = modelForCommand(process.env);
  await checkMachine();

  console.log('Starting the emulators and building the app. The first run takes a minute or two…');
  mkdirSync(FOLDER, { recursive: true });
  const [{ logins, password }] = await Promise.all([serveData(lan), serveApp(lan)]);

  console.log(`
Stepwell is running at ${ADDRESS}

  Sign up in the app, or use a sample login. The password is ${password}
${logins.map(({ email, about }) => `    ${email}  ${about}`).join('\n')}

  Model      ${model?.id ?? 'none, so stand-ins tutor and mark. To add one, set AI_BASE_URL, AI_MODEL and AI_API_KEY'}
  Catalogue  for the whole register, run this in a second terminal: npm run catalogue:import
  Courses    an edit in content/ is checked and published when you save it
  Phone      ${phoneLine(lan)}
  Data       kept in .stepwell/, with the logs and any password reset link. Delete the folder to start afresh

Press Ctrl-C to save the data and stop.`);
});
