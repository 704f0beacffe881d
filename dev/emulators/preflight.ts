import { spawnSync } from 'node:child_process';
import { createServer } from 'node:net';
import { LOOPBACK } from './settings';

export function requireJava(): void {
  if (spawnSync('java', ['-version']).status === 0) return;
  throw new Error(
    'Java is missing. Install Java 17 or later, which the Firestore emulator needs, then try again.',
  );
}

export async function requireFreePorts(ports: number[]): Promise<void> {
  for (const port of ports) {
    await new Promise<void>((resolve, reject) => {
      const probe = createServer();
      probe.on('error', () =>
        reject(new Error(`Port ${port} is busy. Stop the program that is using it, then try again.`)),
      );
      probe.listen(port, LOOPBACK, () => probe.close(() => resolve()));
    });
  }
}
