import { readSkills } from '../../careers/readSkills';
import type { Library } from '../library';
import { writtenConcepts, type WrittenCourse } from '../readCourse';

/** A pass counts towards a career guide only through a skill that is on the shared list. */
export function checkSkillsBuilt(library: Library, course: WrittenCourse): void {
  const skills = readSkills(library);
  for (const { file, builds } of writtenConcepts(course)) {
    for (const id of builds.filter((skill) => !skills.has(skill))) {
      library.open(file).fault('builds', `There is no shared skill "${id}" in content/skills.`);
    }
  }
}
