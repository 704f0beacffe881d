import { abandonedUploads, uploadPath } from '@stepwell/domain/assessments/evidence';
import type { AssessmentPorts } from './ports';

/** Removes uploads that no attempt came for. The device that sent one still has its own copy. */
export async function clearUploads({ files, now }: Pick<AssessmentPorts, 'files' | 'now'>): Promise<void> {
  const uploads = await files.matching(uploadPath('*', '*'));
  for (const { path } of abandonedUploads(uploads, now())) await files.remove(path);
}
