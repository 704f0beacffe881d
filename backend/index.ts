import { DEFAULT_REGION } from '@stepwell/domain/core/region';
import { initializeApp } from 'firebase-admin/app';
import { setGlobalOptions } from 'firebase-functions/options';
import { makeFinishDeletions } from './src/account/deleteAccount';
import { makeRefitPredictor } from './src/adaptation/refitPredictor';
import { makeClearUploads } from './src/assessments/clearUploads';
import { maxInstancesFrom, serve } from './src/core/serve';
import { makeResumeWriting, makeWriteCourses } from './src/courses/writing/functions';
import { createPorts } from './src/createPorts';
import { allEndpoints } from './src/endpoints';
import { makeRenewTraining } from './src/teams/renewals';

setGlobalOptions({ maxInstances: maxInstancesFrom(process.env.FUNCTIONS_MAX_INSTANCES) });

const ports = createPorts(initializeApp(), process.env);
const deployment = {
  region: process.env.FUNCTIONS_REGION || DEFAULT_REGION,
  modelSecrets: process.env.AI_MODEL ? ['AI_API_KEY'] : [],
};

// Firebase names each function after its export, and the callables' names come from their contracts.
module.exports = {
  ...serve(allEndpoints(ports), deployment),
  clearUploads: makeClearUploads(ports, deployment),
  finishDeletions: makeFinishDeletions(ports, deployment),
  refitPredictor: makeRefitPredictor(ports, deployment),
  renewTraining: makeRenewTraining(ports, deployment),
  resumeWriting: makeResumeWriting(ports, deployment),
  writeCourses: makeWriteCourses(ports, deployment),
};
