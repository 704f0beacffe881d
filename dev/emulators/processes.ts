import { spawn } from 'node:child_process';
import { createWriteStream } from 'node:fs';
import { join } from 'node:path';

export const ROOT = join(__dirname, '../..');

/** Long enough for the emulators to save a full catalogue. */
const STOP_GRACE_MS = 90_000;

interface Program {
  name: string;
  command: string[];
  cwd?: string;
  env?: Record<string, string>;
  logFile: string;
}

const stoppers: (() => Promise<unknown>)[] = [];
let stopping = false;

export function onStop(stop: () => Promise<unknown>): void {
  stoppers.push(stop);
}

/** Stops everything that was started, waits for it, and exits. */
export async function stopAll(exitCode: number, message?: string): Promise<void> {
  if (stopping) return;
  stopping = true;
  if (message) console.error(message);
  await Promise.allSettled(stoppers.map((stop) => stop()));
  process.exit(exitCode);
}

/** Runs `main`, and stops everything on Ctrl-C or, with one clear line, if it fails. */
export function supervise(main: () => Promise<void>): void {
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP'])
    process.on(signal, () => void stopAll(130, '\nStopping…'));
  // A closed terminal must not end this process before the data is saved.
  for (const stream of [process.stdout, process.stderr]) stream.on('error', () => {});
  main().catch((error: Error) => stopAll(1, error.message));
}

/** Gives a way to wait for some output. The program gets its own process group, so it hears Ctrl-C once, from us. */
export function startProgram({ name, command: [file = '', ...args], cwd = ROOT, env, logFile }: Program) {
  const child = spawn(file, args, {
    cwd,
    env: { ...process.env, ...env },
    detached: true,
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  const ended = new Promise((resolve) => child.on('close', resolve).on('error', resolve));
  const signalGroup = (signal: NodeJS.Signals) => child.pid && process.kill(-child.pid, signal);

  onStop(async () => {
    signalGroup('SIGINT');
    setTimeout(() => signalGroup('SIGKILL'), STOP_GRACE_MS).unref();
    await ended;
  });
  void ended.then(() => stopAll(1, `${name} stopped. The reason is at the end of ${logFile}.`));

  const log = createWriteStream(logFile);
  const onOutput = (listener: (chunk: Buffer) => unknown) =>
    [child.stdout, child.stderr].forEach((output) => output.on('data', listener));
  onOutput((chunk) => log.write(chunk));
  return {
    prints: (pattern: RegExp) =>
      new Promise<void>((resolve) => onOutput((chunk) => pattern.test(String(chunk)) && resolve())),
  };
}
