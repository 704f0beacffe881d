import { findProgram } from '../findProgram';

/** The installed Firebase CLI, or else the last one that runs on Java 17. At 280 MB, it is not a dependency. */
export function firebaseCommand(): string[] {
  return findProgram('firebase') ? ['firebase'] : ['npx', '--yes', 'firebase-tools@14.27.0'];
}
