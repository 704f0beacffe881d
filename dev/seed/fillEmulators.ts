import { serveContent } from '../catalogue/liveContent';
import { emulatorAdmin } from '../emulators/admin';
import { SAMPLE_PASSWORD } from './learners';
import { SAMPLE_LOGINS, seedWhatIsMissing } from './samples';

/** Publishes the content and adds the sample accounts, each as soon as its emulators are ready. */
export async function fillEmulators(ready: Record<'firestore' | 'all', Promise<void>>) {
  await serveContent(ready.firestore.then(() => emulatorAdmin().db));
  await ready.all;
  await seedWhatIsMissing();
  return { logins: SAMPLE_LOGINS, password: SAMPLE_PASSWORD };
}
