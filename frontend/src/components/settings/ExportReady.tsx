import type { DataExport } from '@stepwell/domain/account/dataExport';
import { sizeInWords } from '@stepwell/domain/core/bytes';
import { useSaveEvidence } from '../../hooks/settings/useExport';
import { ListCard } from '../kit/Card';
import { IconButton } from '../kit/IconButton';
import { ListRow } from '../kit/ListRow';
import { Notice } from '../kit/Notice';
import { Section } from '../kit/Section';
import { Spinner } from '../kit/Spinner';
import { StatTiles } from '../kit/StatTiles';

const COUNTED = [
  { collection: 'pathways', noun: 'Pathway', icon: 'footsteps', hue: 'accent' },
  { collection: 'sessionLogs', noun: 'Session', icon: 'chatbubbles', hue: 'teal' },
  { collection: 'attempts', noun: 'Attempt', icon: 'ribbon', hue: 'amber' },
  { collection: 'concepts', noun: 'Concept', icon: 'git-network', hue: 'purple' },
] as const;

function EvidenceRow({ file }: { file: DataExport['files'][number] }) {
  const { mutate, isPending } = useSaveEvidence(file);
  const save = (
    <IconButton label={`Save ${file.name}`} icon="download-outline" hue="accent" onPress={mutate} />
  );
  return (
    <ListRow
      icon={file.mime.startsWith('image/') ? 'image' : 'document-text'}
      hue="pink"
      title={file.name}
      trailing={isPending ? <Spinner label="Saving" /> : save}
    />
  );
}

export function ExportReady({ text, counts, files }: DataExport) {
  return (
    <>
      <Notice
        kind="good"
        title="Your file is ready"
        message={`It is about ${sizeInWords(text.length)}. It holds personal details, so keep it somewhere safe.`}
      />
      <StatTiles
        stats={COUNTED.map(({ collection, noun, ...look }) => {
          const count = counts[collection] ?? 0;
          return { ...look, figure: count.toLocaleString('en-GB'), label: count === 1 ? noun : `${noun}s` };
        })}
      />
      {files.length > 0 && (
        <Section title="Your evidence" detail="Photos and PDFs are saved one at a time.">
          <ListCard>
            {files.map((file) => (
              <EvidenceRow key={file.path} file={file} />
            ))}
          </ListCard>
        </Section>
      )}
    </>
  );
}
