import { parseArgs } from 'node:util';
import { Failure } from '@stepwell/domain/core/failure';
import { loadBuiltInCourses } from '../content/loadCourse';
import { runCommand } from '../runCommand';
import { buildCatalogue } from './build';
import { download, DOWNLOADS } from './download';
import { publishCatalogue } from './publish';
import { describeImport } from './report';
import { readSources } from './sources/readSources';
import { connectTo, LOCAL_PROJECT } from './target';

const USAGE = 'Usage: npm run catalogue:import -- --from FOLDER [--download] [--project ID]';

const showStep = (step: string) => console.log(`${Math.round(process.uptime())} s`.padStart(6), step);

async function importCatalogue() {
  const { values } = parseArgs({
    options: {
      from: { type: 'string' },
      download: { type: 'boolean' },
      project: { type: 'string', default: LOCAL_PROJECT },
    },
  });
  if (!values.from || !values.project) throw new Failure('invalid', USAGE);

  const { db, name } = await connectTo(values.project);
  console.log(`Importing ${values.from} into ${name}.`);
  for (const source of values.download ? DOWNLOADS : []) {
    showStep(`Downloading ${source.url}`);
    await download(source, values.from);
  }
  const { sources, skipped } = await readSources(values.from, (source) => showStep(`Reading ${source}`));
  showStep('Linking qualifications, jobs and skills');
  const catalogue = buildCatalogue(sources, loadBuiltInCourses());
  await publishCatalogue({ db, now: Date.now }, catalogue, showStep);
  console.log(describeImport(catalogue, skipped));
}

runCommand(importCatalogue);
