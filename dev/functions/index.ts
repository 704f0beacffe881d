import { serve } from '@stepwell/backend/core/serve';
import { makeWriteCourses } from '@stepwell/backend/courses/writing/functions';
import { ENDPOINTS } from '@stepwell/backend/endpoints';
import { DEFAULT_REGION } from '@stepwell/domain/core/region';
import { initializeApp } from 'firebase-admin/app';
import { fileServer } from '../standIns/fileServer';
import { devPorts } from './ports';

const ports = devPorts(initializeApp(), process.env);
// There is no Secret Manager here: the emulator passes the model's key on from the shell.
const deployment = { region: DEFAULT_REGION, modelSecrets: [] };

const takeTurn = async () => (await import('@stepwell/backend/courses/writing/takeTurn')).takeTurn(ports);

module.exports = {
  ...serve(ENDPOINTS, ports, deployment),
  files: fileServer(ports),
  // The emulator holds back each event until the last has been answered, and keeps a process running after it answers.
  writeCourses: makeWriteCourses(ports, deployment, () => void takeTurn().catch(console.error)),
};
