import { run } from './run';

/** Expo keeps the settings inside its cached modules, so a build with other settings needs a cleared cache. */
export function exportApp(folder: string, options: string[], env?: NodeJS.ProcessEnv): Promise<void> {
  return run(['npx', 'expo', 'export', '--clear', '--output-dir', folder, ...options], {
    cwd: 'frontend',
    env,
  });
}
