import type { App } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { findAuthUser } from './account/ports';
import { bucketFileStore } from './assessments/fileStore';
import { modelMarker } from './assessments/marker';
import { modelAuthor } from './courses/modelAuthor/modelAuthor';
import { aiLimitsFromEnvironment, modelFromEnvironment } from './model/environment';
import type { Ports } from './ports';
import { modelTutor } from './tutors/modelTutor';

/** The real ports. Those that need a language model are null when none is configured. */
export function createPorts(app: App, env: NodeJS.ProcessEnv): Ports {
  const model = modelFromEnvironment(env);
  const auth = getAuth(app);
  return {
    db: getFirestore(app),
    auth,
    now: Date.now,
    aiLimits: aiLimitsFromEnvironment(env),
    // Asked of Auth, because a token can be an hour old and background work has none.
    hasVerifiedEmail: async (uid) => (await findAuthUser(auth, uid))?.emailVerified ?? false,
    files: bucketFileStore(app),
    marker: model && modelMarker(model),
    tutor: model && modelTutor(model),
    author: model && modelAuthor(model),
  };
}
