import type { Auth } from 'firebase-admin/auth';
import type { AssessmentPorts } from './assessments/ports';
import type { TutorPorts } from './tutors/tutor';

/** Everything that an entry point hands to the handlers. */
export interface Ports extends AssessmentPorts, TutorPorts {
  auth: Auth;
}
