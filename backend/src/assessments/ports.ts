import type { CoursePorts } from '../courses/author';
import type { FileStore } from './fileStore';
import type { Guesser, Marker } from './marker';

export interface AssessmentPorts extends CoursePorts {
  /** Null when no model is configured. The learner or their manager then marks written work. */
  marker: Marker | null;
  guesser?: Guesser;
  files: FileStore;
}
