import type { Auth } from 'firebase-admin/auth';
import type { AssessmentPorts } from './assessments/ports';
import type { CoursePorts } from './courses/author';

/** Everything that an entry point hands to the handlers. */
export interface Ports extends CoursePorts, AssessmentPorts {
  auth: Auth;
}
