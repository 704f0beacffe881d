import { availableParallelism } from 'node:os';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    env: { TZ: 'Europe/London', METADATA_SERVER_DETECTION: 'none' },
    setupFiles: ['test/support/seedProperties.ts', 'test/support/answerRunner.ts'],
    testTimeout: 60_000,
    hookTimeout: 120_000,
    // Left alone, Vitest would use only one of two cores.
    maxWorkers: Math.max(2, availableParallelism() - 1),
    projects: [
      {
        extends: true,
        test: {
          name: 'unit',
          include: [
            '{domain,backend,scripts,dev}/test/**/*.test.ts',
            'frontend/test/logic/**/*.test.ts',
            'test/upgrades/*.test.ts',
          ],
        },
      },
      { extends: true, test: { name: 'emulator', include: ['test/{rules,functions}/**/*.test.ts'] } },
    ],
  },
});
