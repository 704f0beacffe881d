import { setImmediate as otherWork } from 'node:timers/promises';
import { countOf } from '@stepwell/domain/core/wording';
import { watch } from 'chokidar';
import type { Firestore } from 'firebase-admin/firestore';
import { checkContent } from '../../scripts/content/checkContent';
import { CONTENT_FOLDER, describeFaults } from '../../scripts/content/contentFolder';
import { openLibrary } from '../../scripts/content/library';
import { prepareStarter, refreshCatalogue } from './seed';

/** An editor, or a change of branch, writes several files at once. */
const SETTLING_MS = 300;

/** A course with a fault is reported and left as it was last published. The others go ahead. */
export async function prepareContent() {
  const library = openLibrary();
  const courses = [];
  for (const slug of library.courseSlugs()) {
    await otherWork();
    const { courses: sound, faults } = checkContent([slug], library);
    if (faults.length > 0) console.error(`${describeFaults(faults)}\n${slug} was not published.`);
    courses.push(...sound);
  }
  return prepareStarter(courses);
}

/** Publishes each edit to `content/`, one at a time. */
export function watchContent(db: Firestore): void {
  async function publish() {
    const written = await refreshCatalogue(db, await prepareContent());
    console.log(`Content: ${countOf(written, 'part')} changed. Reload the app to see your edit.`);
  }
  let last = Promise.resolve();
  let timer: ReturnType<typeof setTimeout> | undefined;
  const enqueue = () => (last = last.then(publish).catch((error: Error) => console.error(error.message)));
  watch(CONTENT_FOLDER, { ignoreInitial: true })
    .on('error', (error) =>
      console.error(`Edits are not being watched, so use npm run content:publish. ${error}`),
    )
    .on('all', () => {
      clearTimeout(timer);
      timer = setTimeout(enqueue, SETTLING_MS);
    });
}
