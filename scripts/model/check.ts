import { existsSync } from 'node:fs';
import { settingsForCommand } from '@stepwell/backend/model/environment';
import { runCommand } from '../runCommand';
import { checkModel } from './checkModel';

runCommand(async () => {
  if (existsSync('.env')) process.loadEnvFile();
  const settings = settingsForCommand(process.env);
  if (!settings) throw new Error('There is no model to check. Set AI_BASE_URL, AI_MODEL and AI_API_KEY.');
  // Loaded now, so that it is no part of the first job's time.
  await import('@stepwell/backend/model/chatCompletion');
  console.log(`Checking ${settings.model} at ${new URL(settings.baseUrl).host}\n`);
  if (!(await checkModel(settings, console.log))) process.exitCode = 1;
});
