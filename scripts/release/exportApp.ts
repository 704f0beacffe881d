import { run } from '../runProgram';
import { addServiceWorker } from './serviceWorker';

/** What is released is built from an empty cache. */
export async function exportApp(folder: string, options: string[], env?: NodeJS.ProcessEnv): Promise<void> {
  await run(['npx', 'expo', 'export', '--clear', '--output-dir', folder, ...options], {
    cwd: 'frontend',
    env,
  });
  await addServiceWorker(folder);
}
