import { PAPER, type Evidence, type EvidenceFile } from '@stepwell/domain/assessments/evidence';
import { sizeInWords } from '@stepwell/domain/core/bytes';
import { shortened } from '@stepwell/domain/core/wording';
import { skipToken, useMutation, useQuery } from '@tanstack/react-query';
import { Image } from 'expo-image';
import { useState } from 'react';
import type { FileAccess } from '../../../hooks/assessments/useOwnFiles';
import { radius } from '../../../theme/metrics';
import { useTheme } from '../../../theme/useTheme';
import { IconButton } from '../../kit/IconButton';
import { IconTile } from '../../kit/IconTile';
import { Row, Stack } from '../../kit/Layout';
import { Spinner } from '../../kit/Spinner';
import { Text } from '../../kit/Text';
import { useToast } from '../../kit/Toast';
import { Touchable } from '../../kit/Touchable';
import { PhotoViewer } from './PhotoViewer';

const THUMBNAIL = 56;

function FileItem({ file, files }: { file: EvidenceFile; files: FileAccess }) {
  const toast = useToast();
  const [enlarged, setEnlarged] = useState(false);
  const isPhoto = file.mime.startsWith('image/');
  const { data: uri } = useQuery({
    queryKey: ['photo', file.id],
    queryFn: isPhoto ? () => files.addressOf(file) : skipToken,
    networkMode: 'always',
    staleTime: Infinity,
    gcTime: 0,
  });
  const opening = useMutation({ mutationFn: () => files.open(file), onError: toast.failure });
  const thumbnail = {
    width: THUMBNAIL,
    height: THUMBNAIL,
    borderRadius: radius.lg,
    backgroundColor: PAPER,
  };

  return (
    <>
      <Touchable
        label={`Open ${file.name}`}
        onPress={() => (uri ? setEnlarged(true) : opening.mutate())}
        style={{ flex: 1, borderRadius: radius.sm }}
      >
        <Row stacks>
          {uri ? (
            <Image source={{ uri }} alt="" accessibilityLabel="" cachePolicy="memory" style={thumbnail} />
          ) : (
            <IconTile
              icon={isPhoto ? 'image' : 'document-text'}
              hue={isPhoto ? 'amber' : 'pink'}
              size={THUMBNAIL}
            />
          )}
          <Stack gap="none" style={{ flexShrink: 1 }}>
            <Text variant="strong">{file.name}</Text>
            <Text
              variant="small"
              tone="quiet"
            >{`${isPhoto ? 'Photo' : 'PDF'} · ${sizeInWords(file.sizeBytes)}`}</Text>
          </Stack>
          {opening.isPending && <Spinner label="Opening" />}
        </Row>
      </Touchable>
      {enlarged && uri && <PhotoViewer name={file.name} uri={uri} onClose={() => setEnlarged(false)} />}
    </>
  );
}

function NoteItem({ text }: { text: string }) {
  const { cramped } = useTheme();
  return (
    <Row grow align="flex-start">
      {!cramped && <IconTile icon="create" hue="teal" size={THUMBNAIL} />}
      <Stack grow gap="none">
        <Text variant="strong">Note</Text>
        <Text variant="small" tone="quiet">
          {text}
        </Text>
      </Stack>
    </Row>
  );
}

interface EvidenceListProps {
  evidence: Evidence[];
  files: FileAccess;
  onRemove?: (id: string) => void;
}

export function EvidenceList({ evidence, files, onRemove }: EvidenceListProps) {
  return evidence.map((item) => (
    <Row key={item.id} gap="xs">
      {item.kind === 'file' ? <FileItem file={item} files={files} /> : <NoteItem text={item.text} />}
      {onRemove && (
        <IconButton
          label={`Remove ${item.kind === 'file' ? item.name : `the note: ${shortened(item.text, 40)}`}`}
          icon="trash-outline"
          tone="quiet"
          onPress={() => onRemove(item.id)}
        />
      )}
    </Row>
  ));
}
