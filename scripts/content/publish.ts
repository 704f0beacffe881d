import { parseArgs } from 'node:util';
import { countOf } from '@stepwell/domain/core/wording';
import { loadCareers } from '../careers/loadCareers';
import { publishCareers } from '../careers/publishCareers';
import { connectTo, isEmulated, LOCAL_PROJECT } from '../catalogue/target';
import { runCommand } from '../runCommand';
import { checkContent } from './checkContent';
import { describeFaults, type Fault } from './contentFolder';
import { openLibrary } from './library';
import { lostInProject, publishContent, unpublished } from './publishContent';

function refuse(faults: Fault[]): void {
  if (faults.length > 0) throw new Error(`${describeFaults(faults)}\nNothing was published.`);
}

runCommand(async () => {
  const { project } = parseArgs({ options: { project: { type: 'string', default: LOCAL_PROJECT } } }).values;
  const library = openLibrary();
  const { courses, faults } = checkContent(undefined, library, []);
  refuse(faults);
  const careers = loadCareers();
  const { db, name } = await connectTo(project);
  // Trying every template takes minutes, so only what will be written is held to the quality rules.
  refuse(checkContent(await unpublished(db, courses), library).faults);
  if (!isEmulated(project)) refuse(await lostInProject(db, courses));
  const written = await publishContent(db, courses);
  await publishCareers(db, careers, courses);
  console.log(
    `Published ${countOf(courses.length, 'course')} and ${countOf(careers.guides.length, 'career guide')} to ${name}. ${countOf(written, 'part')} changed.`,
  );
});
