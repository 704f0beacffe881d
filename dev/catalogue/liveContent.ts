import { relative } from 'node:path';
import { setImmediate as otherWork } from 'node:timers/promises';
import { countOf } from '@stepwell/domain/core/wording';
import { watch } from 'chokidar';
import type { Firestore } from 'firebase-admin/firestore';
import { checkContent } from '../../scripts/content/checkContent';
import { CONTENT_FOLDER, describeFaults } from '../../scripts/content/contentFolder';
import { openLibrary } from '../../scripts/content/library';
import { ownerOf } from '../../scripts/content/readConcept';
import { prepareStarter, refreshCatalogue } from './seed';

/** An editor, or a change of branch, writes several files at once. */
const SETTLING_MS = 300;

/**
 * A course with a fault is reported and left as it was last published. The others go ahead.
 * Trying every template takes minutes, so only the `edited` courses are held to the quality rules.
 */
async function prepareContent(edited: Set<string>) {
  const library = openLibrary();
  const courses = [];
  for (const slug of library.courseSlugs()) {
    await otherWork();
    const { courses: sound, faults } = checkContent([slug], library, edited.has(slug) ? undefined : []);
    if (faults.length > 0) console.error(`${describeFaults(faults)}\n${slug} was not published.`);
    courses.push(...sound);
  }
  return prepareStarter(courses);
}

/**
 * Publishes `content/`, and from then on each edit, one at a time. The files are read while the database
 * starts, so that their size adds little to the wait.
 */
export function serveContent(database: Promise<Firestore>): Promise<unknown> {
  const edited = new Set<string>();
  async function publish(after?: Promise<void>) {
    const [db, content] = await Promise.all([
      database,
      Promise.resolve(after).then(() => prepareContent(edited)),
    ]);
    return refreshCatalogue(db, content);
  }
  const publishEdit = () =>
    publish().then(
      (written) =>
        console.log(`Content: ${countOf(written, 'part')} changed. Reload the app to see your edit.`),
      (error: Error) => console.error(error.message),
    );

  // Nothing is read until it is watched, so no edit falls between the two.
  const watcher = watch(CONTENT_FOLDER, { ignoreInitial: true });
  const first = publish(new Promise((ready) => watcher.once('ready', ready)));
  let last: Promise<unknown> = first;
  let timer: ReturnType<typeof setTimeout> | undefined;
  watcher
    .on('error', (error) =>
      console.error(`Edits are not being watched, so use npm run content:publish. ${error}`),
    )
    .on('all', (_, path) => {
      edited.add(ownerOf(relative(CONTENT_FOLDER, path)));
      clearTimeout(timer);
      timer = setTimeout(() => (last = last.then(publishEdit)), SETTLING_MS);
    });
  return first;
}
