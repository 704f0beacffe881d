import type { App } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { findAuthUser } from './account/ports';
import { bucketFileStore } from './assessments/fileStore';
import { modelMarker } from './assessments/modelMarker';
import { modelAuthor } from './courses/modelAuthor/modelAuthor';
import {
  aiLimitsFromEnvironment,
  modelFromEnvironment,
  writingJobsFromEnvironment,
} from './model/environment';
import { withRests } from './model/withRests';
import type { Ports } from './ports';

/**
 * The real ports. Those that need a language model are null when none is configured.
 * Every function loads this file, so their prompts and checks are imported on first use.
 */
export function createPorts(app: App, env: NodeJS.ProcessEnv): Ports {
  const core = { db: getFirestore(app), now: Date.now };
  const configured = modelFromEnvironment(env);
  const model = configured && withRests(configured, core);
  const auth = getAuth(app);
  return {
    ...core,
    auth,
    aiLimits: aiLimitsFromEnvironment(env),
    // Asked of Auth, because a token can be an hour old and background work has none.
    hasVerifiedEmail: async (uid) => (await findAuthUser(auth, uid))?.emailVerified ?? false,
    files: bucketFileStore(app),
    marker: model && modelMarker(model),
    tutor: model && (async (slots) => (await import('./tutors/modelTutor')).modelTutor(model)(slots)),
    author: model && modelAuthor(model),
    writingJobs: writingJobsFromEnvironment(env),
  };
}
