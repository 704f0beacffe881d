import { serve } from '@stepwell/backend/core/serve';
import { allEndpoints } from '@stepwell/backend/endpoints';
import { DEFAULT_REGION } from '@stepwell/domain/core/region';
import { initializeApp } from 'firebase-admin/app';
import { devPorts } from './ports';

// There is no Secret Manager here: the emulator passes the model's key on from the shell.
module.exports = serve(allEndpoints(devPorts(initializeApp(), process.env)), {
  region: DEFAULT_REGION,
  modelSecrets: [],
});
