import { join } from 'node:path';
import { parseArgs } from 'node:util';
import { Failure } from '@stepwell/domain/core/failure';
import type { Firestore } from 'firebase-admin/firestore';
import { loadCareers } from '../careers/loadCareers';
import { comparePublished, publishedIn } from '../careers/published';
import { loadBuiltInCourses } from '../content/loadCourse';
import { storeCourses } from '../content/publishContent';
import { buildCatalogue } from './build';
import { download, type Download } from './download';
import { beginEdition } from './publish';
import { describeImport } from './report';
import { readSources } from './sources/readSources';
import { connectTo, LOCAL_PROJECT } from './target';

const USAGE = 'Usage: npm run catalogue:import -- [--from FOLDER [--download]] [--project ID]';
const DOWNLOAD_FOLDER = join(__dirname, '../../.stepwell/sources');

const showStep = (step: string) => console.log(`${Math.round(process.uptime())} s`.padStart(6), step);

// Each step is a function that returns only what the next needs, so that the rest of its memory is freed.

async function writeCourses(db: Firestore) {
  showStep('Writing the built-in courses');
  const courses = loadBuiltInCourses();
  await storeCourses(db, courses);
  return courses.map(({ parts: _parts, ...course }) => course);
}

async function readAndLink(db: Firestore, folder: string) {
  const careers = loadCareers();
  const { sources, ...leftOut } = await readSources(folder, (source) => showStep(`Reading ${source}`));
  const outOfDate = comparePublished(careers, publishedIn(sources, leftOut.absent));
  const courses = await writeCourses(db);
  showStep('Linking qualifications, jobs and skills');
  const catalogue = buildCatalogue(sources, courses, careers);
  return { ...catalogue, report: describeImport(catalogue, leftOut, outOfDate) };
}

async function writeRecords(db: Firestore, folder: string) {
  const { records, ...rest } = await readAndLink(db, folder);
  const edition = await beginEdition({ db, now: Date.now }, showStep);
  await edition.writeRecords(records);
  return { edition, ...rest };
}

/** With no `--from`, it downloads the sources that have a fixed address and loads those. */
export async function importCatalogue(args: string[], downloads: Download[], ownFolder = DOWNLOAD_FOLDER) {
  const { values } = parseArgs({
    args,
    options: {
      from: { type: 'string' },
      download: { type: 'boolean' },
      project: { type: 'string', default: LOCAL_PROJECT },
    },
  });
  const folder = values.from ?? ownFolder;
  if (!folder || !values.project) throw new Failure('invalid', USAGE);

  const { db, name } = await connectTo(values.project);
  console.log(`Importing ${folder} into ${name}.`);
  for (const source of values.download || !values.from ? downloads : []) {
    showStep(`Downloading ${source.url}`);
    await download(source, folder);
  }
  const { edition, report, ...catalogue } = await writeRecords(db, folder);
  await edition.finish(catalogue);
  console.log(report);
}
