import { DEFAULT_REGION } from '@stepwell/domain/core/region';
import { initializeApp } from 'firebase-admin/app';
import { setGlobalOptions } from 'firebase-functions/options';
import { maxInstancesFrom, serve } from './src/core/serve';
import { makeResumeWriting, makeWriteCourses } from './src/courses/writing/functions';
import { createPorts } from './src/createPorts';
import { ENDPOINTS } from './src/endpoints';
import { scheduledJobs } from './src/scheduledJobs';

setGlobalOptions({ maxInstances: maxInstancesFrom(process.env.FUNCTIONS_MAX_INSTANCES) });

const ports = createPorts(initializeApp(), process.env);
const deployment = {
  region: process.env.FUNCTIONS_REGION || DEFAULT_REGION,
  modelSecrets: process.env.AI_MODEL ? ['AI_API_KEY'] : [],
};

// Firebase names each function after its export, and the callables' names come from their contracts.
module.exports = {
  ...serve(ENDPOINTS, ports, deployment),
  ...scheduledJobs(ports, deployment),
  resumeWriting: makeResumeWriting(ports, deployment),
  writeCourses: makeWriteCourses(ports, deployment),
};
