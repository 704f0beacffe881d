import { existsSync } from 'node:fs';
import { resolve } from 'node:path';
import { applicationDefault } from 'firebase-admin/app';
import { runCommand } from '../runCommand';
import { checkBeforeDeploying } from './beforeDeploying';
import { exportApp } from './exportApp';
import { firebaseCommand } from './firebaseCommand';
import { packFunctions } from './packFunctions';
import { run, succeeds } from '../runProgram';

const WEB_FOLDER = 'dist/web';

const resourceManager = {
  address: 'https://cloudresourcemanager.googleapis.com',
  accessToken: async () => (await applicationDefault().getAccessToken()).access_token,
};

runCommand(async () => {
  if (existsSync('.env')) process.loadEnvFile();
  await checkBeforeDeploying(process.env, { resourceManager, succeeds });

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
