import { run } from '../runProgram';
import { addServiceWorker } from './serviceWorker';

/** Expo keeps the settings inside its cached modules, so a build with other settings needs a cleared cache. */
export async function exportApp(folder: string, options: string[], env?: NodeJS.ProcessEnv): Promise<void> {
  await run(['npx', 'expo', 'export', '--clear', '--output-dir', folder, ...options], {
    cwd: 'frontend',
    env,
  });
  await addServiceWorker(folder);
}
