import { basename } from 'node:path';
import { parseArgs } from 'node:util';
import type { Guide } from '@stepwell/domain/careers/guide';
import { localDateOf } from '@stepwell/domain/core/dates';
import { countOf, factLine } from '@stepwell/domain/core/wording';
import { planRoutes } from '@stepwell/domain/routes/planRoutes';
import { startingPointSchema } from '@stepwell/domain/routes/startingPoint';
import { lengthInWords } from '@stepwell/domain/routes/words';
import { describeFaults, openContentFolder } from '../content/contentFolder';
import { runCommand } from '../runCommand';
import type { Careers } from './careers';
import { readCareers } from './loadCareers';
import { numbersNamed, writeNamedQualification } from './namedQualifications';
import { comparePublished, readPublished } from './published';
import { guideFile } from './readGuide';

/** Each way's length for a 19-year-old with no qualifications, so that a writer can see one that is untrue. */
function describeLengths(guide: Guide, careers: Careers): string {
  const today = localDateOf(new Date());
  const start = startingPointSchema.parse({
    statedOn: today,
    age: '19-20',
    english: 'none',
    maths: 'none',
    highest: 'none',
  });
  const { routes } = planRoutes(guide, {
    ...careers,
    start,
    today,
    courses: new Set(),
    marks: {},
    pastJobs: [],
  });
  return `${guide.id}: ${factLine(...routes.map(({ wayId, months }) => `${wayId} ${lengthInWords(months)}`))}`;
}

async function differencesFrom(folder: string, write: boolean) {
  const published = await readPublished(folder);
  const { careers } = readCareers();
  if (write) {
    const named = new Set(numbersNamed(careers.guides, careers.framework).map(({ number }) => number));
    published.qualifications
      .filter(
        ({ qualNumber, availability }) => qualNumber && named.has(qualNumber) && availability === 'open',
      )
      .forEach(writeNamedQualification);
  }
  return comparePublished(careers, published);
}

runCommand(async () => {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { from: { type: 'string' }, write: { type: 'boolean', default: false } },
  });
  if (values.write && !values.from) throw new Error('--write needs --from, the folder of published files.');
  const chosen = positionals.map((name) => guideFile(basename(name, '.yaml')));
  const missing = chosen.find((file) => !openContentFolder().has(file));
  if (missing) throw new Error(`There is no guide at content/${missing}.`);
  const isChosen = (file: string) =>
    chosen.length === 0 || chosen.includes(file) || !file.includes('/guides/');

  const differences = values.from ? await differencesFrom(values.from, values.write) : [];
  const { careers, faults } = readCareers();
  const shown = [...faults, ...differences].filter(({ file }) => isChosen(file));
  if (shown.length > 0) throw new Error(describeFaults(shown.sort((a, b) => a.file.localeCompare(b.file))));

  const guides = careers.guides.filter(({ id }) => isChosen(guideFile(id)));
  if (chosen.length > 0) for (const guide of guides) console.log(describeLengths(guide, careers));
  console.log(`No faults in ${countOf(guides.length, 'guide')}.`);
});
