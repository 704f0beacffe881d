import { maxInstancesFrom } from '@stepwell/backend/core/serve';
import {
  aiLimitsFromEnvironment,
  modelFromEnvironment,
  writingJobsFromEnvironment,
} from '@stepwell/backend/model/environment';
import { checkText, EMAIL } from '@stepwell/domain/account/signUpRules';

export const REQUIRED_SETTINGS = [
  'EXPO_PUBLIC_FIREBASE_PROJECT_ID',
  'EXPO_PUBLIC_FIREBASE_API_KEY',
  'EXPO_PUBLIC_FIREBASE_APP_ID',
  'EXPO_PUBLIC_FIREBASE_STORAGE_BUCKET',
  'EXPO_PUBLIC_OPERATOR_NAME',
  'EXPO_PUBLIC_OPERATOR_EMAIL',
];

export function checkSettings(env: NodeJS.ProcessEnv): void {
  const missing = REQUIRED_SETTINGS.filter((name) => !env[name]?.trim());
  if (missing.length > 0) throw new Error(`Set ${missing.join(', ')} in .env, then try again.`);
  if (checkText(EMAIL, env.EXPO_PUBLIC_OPERATOR_EMAIL ?? '').problem)
    throw new Error('EXPO_PUBLIC_OPERATOR_EMAIL must be one email address, which learners can write to.');
  modelFromEnvironment(env);
  aiLimitsFromEnvironment(env);
  writingJobsFromEnvironment(env);
  maxInstancesFrom(env.FUNCTIONS_MAX_INSTANCES);
}
