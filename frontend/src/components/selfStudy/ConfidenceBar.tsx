import type { LivePathway } from '@stepwell/domain/pathways/livePathway';
import { isConfident } from '@stepwell/domain/selfStudy/topics';
import { useNotebook } from '../../hooks/selfStudy/useNotebook';
import { ProgressBar } from '../kit/ProgressBar';
import { Text } from '../kit/Text';
import { describeCards } from './studyWords';

/** Takes the place of a bar of lessons done. */
export function ConfidenceBar({ livePathway }: { livePathway: LivePathway }) {
  const notebook = useNotebook(livePathway).data;
  if (!notebook) return null;
  const { topics, due } = notebook;
  return (
    <>
      {due.length > 0 && livePathway.status === 'active' && (
        <Text variant="small" tone="accent">
          {describeCards(notebook)}
        </Text>
      )}
      <ProgressBar
        label="Topics that you rated confident"
        hue="teal"
        share={topics.filter(isConfident).length / topics.length}
      />
    </>
  );
}
