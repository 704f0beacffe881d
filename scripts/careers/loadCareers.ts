import { describeFaults, openContentFolder, type Fault } from '../content/contentFolder';
import type { Careers } from './careers';
import { checkGuides } from './guideRules';
import { numbersNamed, readNamedQualifications } from './namedQualifications';
import { readFramework } from './readFramework';
import { readGuide } from './readGuide';
import { readSkills } from './readSkills';

/** All that can be read, and every fault in it. */
export function readCareers(root?: string): { careers: Careers; faults: Fault[] } {
  const folder = openContentFolder(root);
  const framework = readFramework(folder);
  if (!framework) throw new Error(describeFaults(folder.faults));
  const guides = folder
    .namesIn('careers/guides')
    .sort()
    .flatMap((id) => readGuide(folder, id) ?? []);
  const careers = {
    framework,
    guides,
    skills: readSkills(folder),
    qualifications: readNamedQualifications(folder),
  };

  checkGuides(folder, careers);
  const held = new Set(careers.qualifications.map(({ number }) => number));
  for (const { file, field, number } of numbersNamed(guides, framework)) {
    if (held.has(number)) continue;
    folder
      .open(file)
      .fault(
        `${field}.number`,
        `${number} has no file in careers/qualifications. Check with --from and --write.`,
      );
  }
  return { careers, faults: folder.faults };
}

/** Refuses content with a fault. */
export function loadCareers(): Careers {
  const { careers, faults } = readCareers();
  if (faults.length > 0) throw new Error(describeFaults(faults));
  return careers;
}
