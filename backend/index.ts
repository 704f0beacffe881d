import { DEFAULT_REGION } from '@stepwell/domain/core/region';
import { initializeApp } from 'firebase-admin/app';
import { serve } from './src/core/serve';
import { createPorts } from './src/createPorts';
import { allEndpoints } from './src/endpoints';

const ports = createPorts(initializeApp(), process.env);
const region = process.env.FUNCTIONS_REGION || DEFAULT_REGION;

// Firebase names each function after its export, and the names here come from the callables' contracts.
module.exports = serve(allEndpoints(ports), { region, modelSecrets: ports.author ? ['AI_API_KEY'] : [] });
