import { existsSync } from 'node:fs';
import { resolve } from 'node:path';
import { maxInstancesFrom } from '@stepwell/backend/core/serve';
import { aiLimitsFromEnvironment, modelFromEnvironment } from '@stepwell/backend/model/environment';
import { runCommand } from '../runCommand';
import { exportApp } from './exportApp';
import { firebaseCommand } from './firebaseCommand';
import { packFunctions } from './packFunctions';
import { run } from '../runProgram';
import { REQUIRED_SETTINGS } from './settings';

const WEB_FOLDER = 'dist/web';

runCommand(async () => {
  if (existsSync('.env')) process.loadEnvFile();
  const missing = REQUIRED_SETTINGS.filter((name) => !process.env[name]);
  if (missing.length > 0) throw new Error(`Set ${missing.join(', ')} in .env, then try again.`);
  modelFromEnvironment(process.env);
  aiLimitsFromEnvironment(process.env);
  maxInstancesFrom(process.env.FUNCTIONS_MAX_INSTANCES);

  await packFunctions('dist/functions', process.env);
  await exportApp(resolve(WEB_FOLDER), ['--platform', 'web']);
  await run([
    ...firebaseCommand(),
    'deploy',
    `--project=${process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID}`,
    ...process.argv.slice(2),
  ]);
  console.log(`The web app is in ${WEB_FOLDER}. Copy it to your static host, as docs/deployment.md says.`);
});
