// Builds what a release ships, and checks it without deploying anything.
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { gzipSync } from 'node:zlib';
import { z } from 'zod';
import { runCommand } from '../runCommand';
import { exportApp } from './exportApp';
import { packFunctions } from './packFunctions';
import { run } from '../runProgram';
import { REQUIRED_SETTINGS } from './settings';

const BUILD = resolve('dist/check');
const PROJECT_ID = 'demo-release';
const FIRST_SCREEN_LIMIT_KB = 450;
/** Of our bundle. Most of it is zod, which every callable needs. */
const FUNCTION_START_LIMIT_KB = 1100;

const LOAD_FUNCTIONS = `
  const functions = require('.');
  for (const [name, { __endpoint }] of Object.entries(functions))
    require('node:assert').equal(typeof __endpoint.maxInstances, 'number', name + ' has no cap on its instances');
  console.log('Loaded outside the checkout: ' + Object.keys(functions));
  const ours = Object.keys(require.cache).filter((path) => !path.includes('node_modules'));
  const size = Math.round(ours.reduce((sum, path) => sum + require('node:fs').statSync(path).size, 0) / 1000);
  const summary = 'Every function starts with ' + size + ' KB of the bundle (limit ${FUNCTION_START_LIMIT_KB} KB)';
  require('node:assert')(size <= ${FUNCTION_START_LIMIT_KB}, summary);
  console.log(summary);
  const parts = require('node:fs').readdirSync('parts');
  for (const part of parts) require('./parts/' + part);
  console.log('All ' + parts.length + ' parts load, those that wait for a first call included');`;

const isTooling = (source: string) => !source.includes('node_modules') && /(^|\/)(dev|test)\//.test(source);

function checkSources(bundle: string, sources: string[]): void {
  const strays = sources.filter(isTooling);
  if (strays.length > 0) throw new Error(`${bundle} holds development code: ${strays.join(', ')}`);
  if (!sources.some((source) => source.includes('domain/src/')))
    throw new Error(`The sources of ${bundle} could not be listed.`);
  console.log(`${bundle}: ${sources.length} modules, none from dev/ or test/`);
}

function sourcesOf(platform: string): string[] {
  const folder = join(BUILD, '_expo/static/js', platform);
  const sourceMap = z.object({ sources: z.array(z.string()) });
  return readdirSync(folder)
    .filter((file) => file.endsWith('.map'))
    .flatMap((file) => sourceMap.parse(JSON.parse(readFileSync(join(folder, file), 'utf8'))).sources)
    .map((source) => source.replace(process.cwd(), ''));
}

function checkFirstScreen(): void {
  const scripts = [...readFileSync(join(BUILD, 'index.html'), 'utf8').matchAll(/<script src="([^"]+)"/g)];
  const bytes = scripts.reduce(
    (sum, [, path = '']) => sum + gzipSync(readFileSync(join(BUILD, path))).length,
    0,
  );
  const summary = `Welcome and signing in need ${Math.round(bytes / 1000)} KB of gzipped script (limit ${FIRST_SCREEN_LIMIT_KB} KB)`;
  if (bytes > FIRST_SCREEN_LIMIT_KB * 1000) throw new Error(summary);
  console.log(summary);
}

async function checkFunctions(): Promise<void> {
  const folder = mkdtempSync(join(tmpdir(), 'stepwell-functions-'));
  const { inputs } = await packFunctions(folder, {});
  checkSources('The functions', Object.keys(inputs));
  const env = { GCLOUD_PROJECT: PROJECT_ID, METADATA_SERVER_DETECTION: 'none' };
  await run(['node', '-e', LOAD_FUNCTIONS], { cwd: folder, env });
  rmSync(folder, { recursive: true });
}

runCommand(async () => {
  await exportApp(
    BUILD,
    ['--platform', 'all', '--source-maps'],
    Object.fromEntries(REQUIRED_SETTINGS.map((name) => [name, PROJECT_ID])),
  );
  for (const platform of ['web', 'ios', 'android'])
    checkSources(`The ${platform} bundle`, sourcesOf(platform));
  checkFirstScreen();
  await checkFunctions();
});
