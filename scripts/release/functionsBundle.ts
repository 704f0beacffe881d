import { mkdirSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { transform, type BuildOptions, type Plugin } from 'esbuild';

const PARTS = 'parts';
const TARGET = { platform: 'node', target: 'node20' } as const;

async function writeAsCommonJs(path: string, module: string, footer = ''): Promise<void> {
  const supported = { 'dynamic-import': false };
  writeFileSync(path, (await transform(module, { ...TARGET, format: 'cjs', supported, footer })).code);
}

/** esbuild splits only ES modules, and those cannot take the names of their exports from a table. */
const commonJsFiles: Plugin = {
  name: 'commonjs-files',
  setup({ onEnd, initialOptions: { outdir = '' } }) {
    const partsFolder = resolve(outdir, PARTS);
    onEnd(async ({ outputFiles = [] }) => {
      const entry = outputFiles.find(({ path }) => !path.startsWith(partsFolder));
      if (!entry) return;
      const parts = outputFiles.filter((file) => file !== entry);
      mkdirSync(partsFolder, { recursive: true });
      await Promise.all(parts.map(({ path, text }) => writeAsCommonJs(path, text)));
      // Last, because the emulator reloads when it changes.
      await writeAsCommonJs(entry.path, entry.text, 'module.exports = module.exports.default;');
      for (const path of readdirSync(partsFolder).map((name) => join(partsFolder, name)))
        if (!parts.some((part) => part.path === path)) rmSync(path);
    });
  },
};

/** The code is split at each `import()`, so a function reads only what it uses. Only the two Firebase SDKs are installed beside it. */
export const FUNCTIONS_BUNDLE = {
  ...TARGET,
  bundle: true,
  splitting: true,
  format: 'esm',
  chunkNames: `${PARTS}/[name]-[hash]`,
  write: false,
  plugins: [commonJsFiles],
  external: ['firebase-admin', 'firebase-functions'],
  logLevel: 'error',
} satisfies BuildOptions;
