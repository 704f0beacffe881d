import { execSync } from 'node:child_process';
import { join } from 'node:path';

/** What `expo prebuild` would write, without writing it. */
export function nativeConfig() {
  const json = execSync('npx expo config --type introspect --json', {
    cwd: join(__dirname, '../..'),
    encoding: 'utf8',
  });
  return JSON.parse(json)._internal.modResults;
}
