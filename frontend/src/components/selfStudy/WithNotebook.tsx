import { Failure } from '@stepwell/domain/core/failure';
import type { LivePathway } from '@stepwell/domain/pathways/livePathway';
import type { ReactNode } from 'react';
import { useLivePathway } from '../../hooks/pathways/usePathways';
import { useNotebook, type Notebook } from '../../hooks/selfStudy/useNotebook';
import { WaitingScreen } from '../assessments/WaitingScreen';

interface Frame {
  title: string;
  children: (notebook: Notebook) => ReactNode;
}

export function MissingScreen({ title, message }: { title: string; message: string }) {
  const source = { data: undefined, error: new Failure('notFound', message), refetch() {} };
  return <WaitingScreen title={title} source={source} />;
}

function Opened({ livePathway, title, children }: Frame & { livePathway: LivePathway }) {
  const notebook = useNotebook(livePathway);
  return notebook.data ? children(notebook.data) : <WaitingScreen title={title} source={notebook} />;
}

/** The loading, offline and missing states of every self-study screen. */
export function WithNotebook({ pathwayId, ...frame }: Frame & { pathwayId: string }) {
  const livePathway = useLivePathway(pathwayId);
  if (!livePathway.data) return <WaitingScreen title={frame.title} source={livePathway} />;
  if (!livePathway.data.selfStudy)
    return (
      <MissingScreen title={frame.title} message="This pathway has lessons. Open it from the Pathway tab." />
    );
  return <Opened livePathway={livePathway.data} {...frame} />;
}
