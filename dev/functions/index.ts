import { serve } from '@stepwell/backend/core/serve';
import { allEndpoints } from '@stepwell/backend/endpoints';
import { DEFAULT_REGION } from '@stepwell/domain/core/region';
import { initializeApp } from 'firebase-admin/app';
import { fileServer } from '../standIns/fileServer';
import { devPorts } from './ports';

const ports = devPorts(initializeApp(), process.env);

module.exports = {
  // There is no Secret Manager here: the emulator passes the model's key on from the shell.
  ...serve(allEndpoints(ports), { region: DEFAULT_REGION, modelSecrets: [] }),
  files: fileServer(ports),
};
