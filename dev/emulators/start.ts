import { existsSync, mkdirSync, rmSync, writeFileSync } from 'node:fs';
import { mkdtemp } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { context } from 'esbuild';
import template from '../../firebase.dev.json';
import { firebaseCommand } from '../../scripts/release/firebaseCommand';
import { FUNCTIONS_BUNDLE } from '../../scripts/release/functionsBundle';
import { requireFreePorts, requireJava } from './preflight';
import { onStop, ROOT, startProgram } from './processes';
import { LOOPBACK, PORT_OFFSET, PORTS, PROJECT_ID } from './settings';

interface EmulatorOptions {
  /** Holds the logs, the evidence files and any saved data. */
  folder: string;
  /** Saves the data on stopping and loads it on starting, and rebuilds the functions when their code changes. */
  lasting: boolean;
  host?: string;
}

/** One person's data needs no more, and Java then starts on about half the processor time. */
const QUICK_JAVA = '-XX:TieredStopAtLevel=1 -XX:+UseSerialGC';

/** The template's settings, on this host and with each port moved by the offset. */
function configure(host: string) {
  const ports = [PORTS.app];
  const text = JSON.stringify(template, (key, value) => {
    if (key === 'host') return host;
    if (!/port$/i.test(key)) return value;
    ports.push(value + PORT_OFFSET);
    return value + PORT_OFFSET;
  });
  return { text, ports };
}

export async function checkMachine(): Promise<void> {
  requireJava();
  await requireFreePorts(configure(LOOPBACK).ports);
}

/** Builds the functions, then starts the Auth, Firestore and Functions emulators. Firestore is ready long before all are. */
export async function startEmulators({ folder, lasting, host = LOOPBACK }: EmulatorOptions) {
  mkdirSync(folder, { recursive: true });
  const functions = join(ROOT, 'dev/functions');
  const bundle = await context({
    ...FUNCTIONS_BUNDLE,
    entryPoints: [join(functions, 'index.ts')],
    outdir: join(functions, 'lib'),
  });
  onStop(() => bundle.dispose());
  await bundle.rebuild();
  if (lasting) await bundle.watch();

  // The CLI takes its project folder from where this file is.
  const configFile = join(ROOT, `firebase.${PORTS.app}.local.json`);
  writeFileSync(configFile, configure(host).text);
  // The CLI finds a project's emulators through a file in the temporary folder, so each set has its own.
  const temporary = await mkdtemp(join(tmpdir(), 'sw'));
  process.on('exit', () =>
    [configFile, temporary].forEach((path) => rmSync(path, { recursive: true, force: true })),
  );

  const data = join(folder, 'data');
  const { prints } = startProgram({
    name: 'The emulators',
    command: [
      ...firebaseCommand(),
      ...[
        'emulators:start',
        '--only',
        'auth,firestore,functions',
        '--project',
        PROJECT_ID,
        '--config',
        configFile,
      ],
      ...(lasting ? [`--export-on-exit=${data}`] : []),
      ...(lasting && existsSync(data) ? ['--import', data] : []),
    ],
    env: {
      METADATA_SERVER_DETECTION: 'none',
      FUNCTIONS_DISCOVERY_TIMEOUT: '120',
      STEPWELL_DATA: folder,
      TMPDIR: temporary,
      ...(lasting && { JAVA_TOOL_OPTIONS: process.env.JAVA_TOOL_OPTIONS ?? QUICK_JAVA }),
    },
    logFile: join(folder, 'emulators.log'),
  });
  const all = prints(/All emulators ready/);
  return { all, firestore: Promise.race([all, prints(/Firestore Emulator UI websocket is running/)]) };
}
