import { createPorts } from '@stepwell/backend/createPorts';
import type { Ports } from '@stepwell/backend/ports';
import type { App } from 'firebase-admin/app';
import { folderFileStore } from '../standIns/folderFileStore';
import { keyPointGuesser } from '../standIns/keyPointGuesser';
import { lessonTutor } from '../standIns/lessonTutor';

/** The real ports, with a stand-in wherever this machine lacks the real thing. */
export function devPorts(app: App, env: NodeJS.ProcessEnv): Ports {
  const real = createPorts(app, env);
  return {
    ...real,
    files: folderFileStore(),
    guesser: keyPointGuesser,
    tutor: real.tutor ?? lessonTutor,
  };
}
