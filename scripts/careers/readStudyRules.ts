import { studyRulesOf, type StudyRules } from '@stepwell/domain/catalogue/studyTerms';
import { Failure } from '@stepwell/domain/core/failure';
import { openContentFolder } from '../content/contentFolder';
import { readFramework } from './readFramework';

export function readStudyRules(): StudyRules {
  const framework = readFramework(openContentFolder());
  if (!framework) throw new Failure('invalid', 'content/careers has a fault. Run "npm run careers:check".');
  return studyRulesOf(framework);
}
