import { sizeInWords } from '@stepwell/domain/core/bytes';
import { countOf, listOf } from '@stepwell/domain/core/wording';
import type { Bundle, Download } from '@stepwell/domain/downloads/bundles';
import type { BundleState } from '../../hooks/downloads/useBundle';

/** "6 lessons and 3 assessments". */
export function describeContents({ own }: Bundle): string {
  const counted = (noun: string, ...kinds: Download['kind'][]) => {
    const count = own.filter(({ kind }) => kinds.includes(kind)).length;
    return count > 0 ? [countOf(count, noun)] : [];
  };
  return listOf([...counted('lesson', 'lesson'), ...counted('assessment', 'quiz', 'brief')]);
}

export function describeState({ busy, writing, share, bytesHere, bytesToFetch }: BundleState): string {
  const soFar = `${Math.floor(share * 100)}%`;
  if (writing) return `${writing.problem ? 'Paused' : 'Being written'}: ${soFar}`;
  if (busy) return `Downloading: ${soFar}`;
  return share === 1
    ? `Ready offline · ${sizeInWords(bytesHere)}`
    : `About ${sizeInWords(bytesToFetch)} to download`;
}
