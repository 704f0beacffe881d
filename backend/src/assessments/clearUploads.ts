import { abandonedUploads, uploadPath } from '@stepwell/domain/assessments/evidence';
import { UK_TIME_ZONE } from '@stepwell/domain/core/ukTime';
import { onSchedule } from 'firebase-functions/scheduler';
import type { Deployment } from '../core/serve';
import type { AssessmentPorts } from './ports';

/** Each night, removes uploads that no attempt came for. The device that sent one still has its own copy. */
export function makeClearUploads(
  { files, now }: Pick<AssessmentPorts, 'files' | 'now'>,
  { region }: Pick<Deployment, 'region'>,
) {
  const when = { schedule: 'every day 03:00', timeZone: UK_TIME_ZONE };
  return onSchedule({ ...when, region, timeoutSeconds: 540 }, async () => {
    const uploads = await files.matching(uploadPath('*', '*'));
    for (const { path } of abandonedUploads(uploads, now())) await files.remove(path);
  });
}
