// Runs a long TypeScript command as one bundle, which saves it several seconds over compiling and linking each file.
import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { dirname, resolve } from 'node:path';
import { compileFunction } from 'node:vm';
import { build, stop, type Plugin } from 'esbuild';
import { runCommand } from './runCommand';

/** Other people's packages stay where they are, and each of our files still finds what lies beside it. */
const inPlace: Plugin = {
  name: 'in-place',
  setup({ onResolve, onLoad }) {
    onResolve({ filter: /^[^.]/ }, ({ path, importer }) =>
      importer && !path.startsWith('@stepwell/')
        ? { path: createRequire(importer).resolve(path), external: true }
        : null,
    );
    onLoad({ filter: /\.ts$/ }, async ({ path }) => ({
      loader: 'ts',
      contents: `const __dirname = ${JSON.stringify(dirname(path))}; ${await readFile(path, 'utf8')}`,
    }));
  },
};

runCommand(async () => {
  // The command then reads its arguments as if it had been run itself.
  process.argv.splice(1, 1);
  const { outputFiles } = await build({
    entryPoints: [resolve(process.argv[1] ?? '')],
    bundle: true,
    platform: 'node',
    write: false,
    logLevel: 'silent',
    plugins: [inPlace],
  });
  await stop();
  for (const { text } of outputFiles) compileFunction(text, ['require'])(require);
});
