import type { BuildOptions } from 'esbuild';

/** The functions run from one file. Only the two Firebase SDKs are installed beside it. */
export const FUNCTIONS_BUNDLE = {
  bundle: true,
  platform: 'node',
  target: 'node20',
  external: ['firebase-admin', 'firebase-functions'],
  logLevel: 'error',
} satisfies BuildOptions;
