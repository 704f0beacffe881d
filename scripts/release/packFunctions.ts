import { rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { build, type Metafile } from 'esbuild';
import backend from '../../backend/package.json';
import { FUNCTIONS_BUNDLE } from './functionsBundle';
import { run } from '../runProgram';

/** Makes a folder that installs and runs by itself, as Cloud Functions needs. It holds no secret. Resolves to what went into it. */
export async function packFunctions(folder: string, env: NodeJS.ProcessEnv): Promise<Metafile> {
  rmSync(folder, { recursive: true, force: true });
  // Firebase lists the functions before it reads their .env, so what shapes that list is built in.
  const define = {
    'process.env.FUNCTIONS_REGION': JSON.stringify(env.EXPO_PUBLIC_FUNCTIONS_REGION ?? ''),
    'process.env.FUNCTIONS_MAX_INSTANCES': JSON.stringify(env.FUNCTIONS_MAX_INSTANCES ?? ''),
    'process.env.AI_MODEL': JSON.stringify(env.AI_MODEL ?? ''),
  };
  const { metafile } = await build({
    ...FUNCTIONS_BUNDLE,
    define,
    metafile: true,
    entryPoints: ['backend/index.ts'],
    outdir: folder,
  });

  const dependencies = Object.entries(backend.dependencies).filter(([name]) =>
    FUNCTIONS_BUNDLE.external.includes(name),
  );
  const manifest = {
    name: 'stepwell-functions',
    private: true,
    main: 'index.js',
    engines: { node: '22' },
    dependencies: Object.fromEntries(dependencies),
  };
  const settings = ['AI_BASE_URL', 'AI_MODEL', 'AI_EXTRA_FIELDS', 'AI_DAILY_CAP', 'AI_WRITING_JOBS']
    .filter((name) => env[name])
    .map((name) => `${name}=${JSON.stringify(env[name])}\n`);
  writeFileSync(join(folder, 'package.json'), JSON.stringify(manifest, null, 2));
  writeFileSync(join(folder, '.env'), settings.join(''));
  await run(['npm', 'install', '--no-audit', '--no-fund', '--loglevel=error'], { cwd: folder });
  return metafile;
}
