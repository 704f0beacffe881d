import type { CoursePorts } from '../courses/author';
import type { FileStore } from './fileStore';
import type { Marker } from './marker';

export interface AssessmentPorts extends CoursePorts {
  /** Null when no model is configured. Written work then waits. */
  marker: Marker | null;
  files: FileStore;
}
