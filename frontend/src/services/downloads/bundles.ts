import { chunked } from '@stepwell/domain/core/lists';
import type { Bundle, Download } from '@stepwell/domain/downloads/bundles';
import type { LivePathway } from '@stepwell/domain/pathways/livePathway';
import type { Pathway } from '@stepwell/domain/pathways/pathway';
import { downloadQuiz, quizFileName, savedQuiz } from '../assessments/offline';
import { partFileName } from './downloads';
import type { Learner } from '../account/openLearner';
import type { Wait } from './writing';

/** Small, so that progress shows, stopping is prompt and a dropped connection loses little. */
const PARTS_A_STEP = 8;

export function fileNameOf(pathway: Pathway, { kind, id }: Download): string {
  return kind === 'quiz' ? quizFileName(pathway, id) : partFileName(pathway.courseId, { kind, id });
}

/** Fetches whatever a bundle still lacks. It stops at the first failure, and keeps what has arrived. */
export async function downloadBundle(
  device: Pick<Learner, 'store' | 'server' | 'downloads'>,
  { pathway, outline }: Pick<LivePathway, 'pathway' | 'outline'>,
  { own, revision }: Bundle,
  { name, signal }: Wait = {},
): Promise<void> {
  const wait = { name, signal, ahead: true };
  const files = [...own, ...revision];
  const keys = files.flatMap(({ kind, id }) => (kind === 'quiz' ? [] : { kind, id }));
  // What has to be written is all ordered at once, so that the server carries on if the app is closed.
  for (const some of outline.builtIn ? chunked(keys, PARTS_A_STEP) : [keys])
    await device.downloads.parts(pathway.courseId, some, wait);

  for (const { id } of files.filter(({ kind }) => kind === 'quiz')) {
    if (!(await savedQuiz(device, pathway, id))) await downloadQuiz(device, pathway, id, wait);
  }
}
