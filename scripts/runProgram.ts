import { spawn, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';

/** Runs a command in this terminal, and resolves to whether it succeeded. */
export async function succeeds([file = '', ...args]: string[], options: SpawnOptions = {}): Promise<boolean> {
  const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...options.env };
  const [exitCode] = await once(spawn(file, args, { stdio: 'inherit', ...options, env }), 'exit');
  return exitCode === 0;
}

export async function run(command: string[], options?: SpawnOptions): Promise<void> {
  if (!(await succeeds(command, options))) throw new Error(`"${command.join(' ')}" failed.`);
}
