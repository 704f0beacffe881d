import { checkSettings } from './settings';
import { checkStorageRole, type ResourceManager } from './storageRole';

interface Outside {
  resourceManager: ResourceManager;
  succeeds(command: string[]): Promise<boolean>;
}

/** Rejects, with what to do, unless it is safe to deploy. It changes nothing, and the quickest check comes first. */
export async function checkBeforeDeploying(env: NodeJS.ProcessEnv, outside: Outside): Promise<void> {
  checkSettings(env);
  await checkStorageRole(env.EXPO_PUBLIC_FIREBASE_PROJECT_ID ?? '', outside.resourceManager);
  if (!(await outside.succeeds(['npm', 'run', 'test:storage'])))
    throw new Error(
      'The Storage rules tests did not pass, so nothing was deployed. They need Java, the internet, and "npm run dev" to be stopped.',
    );
}
