import { chunked } from '@stepwell/domain/core/lists';
import { assessmentsOf } from '@stepwell/domain/courses/outline';
import type { Bundle, Download } from '@stepwell/domain/downloads/bundles';
import type { LivePathway } from '@stepwell/domain/pathways/livePathway';
import type { Pathway } from '@stepwell/domain/pathways/pathway';
import { downloadAssessments, quizFileName } from '../assessments/offline';
import { partFileName } from './downloads';
import type { Learner } from '../account/openLearner';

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
  signal?: AbortSignal,
): Promise<void> {
  const { downloads } = device;
  const keys = [...own, ...revision].flatMap(({ kind, id }) =>
    kind === 'lesson' || kind === 'bank' ? { kind, id } : [],
  );
  for (const some of chunked(keys, PARTS_A_STEP)) {
    if (signal?.aborted) return;
    await downloads.parts(pathway.courseId, some);
  }

  const assessed = [...own, ...revision].flatMap(({ kind, id }) =>
    kind === 'quiz' || kind === 'brief' ? id : [],
  );
  for (const assessment of assessmentsOf(outline).filter(({ id }) => assessed.includes(id))) {
    if (signal?.aborted) return;
    await downloadAssessments(device, pathway, { assessments: [assessment] });
  }
}
