import { join } from 'node:path';
import { parseArgs } from 'node:util';
import { Failure } from '@stepwell/domain/core/failure';
import { loadCareers } from '../careers/loadCareers';
import { comparePublished, publishedIn } from '../careers/published';
import { loadBuiltInCourses } from '../content/loadCourse';
import { buildCatalogue } from './build';
import { download, type Download } from './download';
import { publishCatalogue } from './publish';
import { describeImport } from './report';
import { readSources } from './sources/readSources';
import { connectTo, LOCAL_PROJECT } from './target';

const USAGE = 'Usage: npm run catalogue:import -- [--from FOLDER [--download]] [--project ID]';
const DOWNLOAD_FOLDER = join(__dirname, '../../.stepwell/sources');

const showStep = (step: string) => console.log(`${Math.round(process.uptime())} s`.padStart(6), step);

/** Apart from the publishing, so that the sources' memory is free before that begins. */
async function readAndLink(folder: string) {
  const careers = loadCareers();
  const { sources, ...leftOut } = await readSources(folder, (source) => showStep(`Reading ${source}`));
  showStep('Linking qualifications, jobs and skills');
  const outOfDate = comparePublished(careers, publishedIn(folder, sources, leftOut.absent));
  return { catalogue: buildCatalogue(sources, loadBuiltInCourses(), careers), leftOut, outOfDate };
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
  const { catalogue, leftOut, outOfDate } = await readAndLink(folder);
  await publishCatalogue({ db, now: Date.now }, catalogue, showStep);
  console.log(describeImport(catalogue, leftOut, outOfDate));
}
