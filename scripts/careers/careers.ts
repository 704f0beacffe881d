import type { Framework } from '@stepwell/domain/careers/framework';
import type { Guide } from '@stepwell/domain/careers/guide';
import type { SharedSkill } from '@stepwell/domain/careers/skills';
import type { NamedQualification } from './namedQualifications';

export interface Careers {
  framework: Framework;
  guides: Guide[];
  skills: Map<string, SharedSkill>;
  qualifications: NamedQualification[];
}
