import {
  filesIn,
  MAX_FILE_MEGABYTES,
  MAX_FILES,
  MAX_NOTES,
  type Note,
} from '@stepwell/domain/assessments/evidence';
import { isFailure } from '@stepwell/domain/core/failure';
import { useState } from 'react';
import { Linking } from 'react-native';
import type { EvidenceEditor } from '../../../hooks/assessments/useEvidence';
import { useOwnFiles } from '../../../hooks/assessments/useOwnFiles';
import { radius, space } from '../../../theme/metrics';
import { useTheme } from '../../../theme/useTheme';
import { ConfirmSheet } from '../../kit/ConfirmSheet';
import { Icon } from '../../kit/Icon';
import { Row } from '../../kit/Layout';
import { messageOf, Notice } from '../../kit/Notice';
import { Spinner } from '../../kit/Spinner';
import { Text } from '../../kit/Text';
import { useToast } from '../../kit/Toast';
import { Touchable } from '../../kit/Touchable';
import { EvidenceList } from './EvidenceList';
import { NoteSheet } from './NoteSheet';

const SOURCES = [
  { source: 'camera', icon: 'camera', name: 'Camera' },
  { source: 'library', icon: 'images', name: 'Photos' },
  { source: 'files', icon: 'document-attach', name: 'PDF' },
  { source: 'note', icon: 'create', name: 'Note' },
] as const;

const OPEN_SETTINGS = { label: 'Open settings', onPress: () => void Linking.openSettings() };

export function EvidenceAdvice() {
  return (
    <Notice
      icon="shield-checkmark"
      title="Protect other people’s privacy"
      message={`Do not show anyone else’s face or name. Stepwell removes the location from photos. Add up to ${MAX_FILES} files, of ${MAX_FILE_MEGABYTES} MB each.`}
    />
  );
}

/** The evidence for a portfolio, or for one step of a practical, with the ways to add more. */
export function EvidenceBox({
  editor,
  step,
}: {
  editor: EvidenceEditor;
  step?: { id: string; number: number };
}) {
  const { colours, textScale } = useTheme();
  const toast = useToast();
  const files = useOwnFiles();
  const [noting, setNoting] = useState(false);
  // It is evidence from its first letter. Until Add note is pressed, Note opens it again.
  const [note, setNote] = useState<Note | null>(null);
  const [removingId, setRemovingId] = useState<string | null>(null);
  const stepId = step?.id ?? null;

  function openNote() {
    const notes = editor.items.length - filesIn(editor.items).length;
    if (!editor.items.some(({ id }) => id === note?.id)) {
      if (notes >= MAX_NOTES) return toast.show(`You can add up to ${MAX_NOTES} notes. Remove one first.`);
      setNote(editor.newNote(stepId));
    }
    setNoting(true);
  }
  function writeNote(written: Note) {
    setNote(written);
    editor.writeNote(written);
  }
  function addNote() {
    setNote(null);
    setNoting(false);
  }

  return (
    <>
      <EvidenceList
        evidence={editor.items.filter((item) => item.stepId === stepId)}
        files={files}
        onRemove={setRemovingId}
      />
      {editor.refusalsFor(stepId).map((refusal, place) => (
        <Notice
          key={place}
          kind="error"
          message={messageOf(refusal)}
          action={isFailure(refusal, 'forbidden') ? OPEN_SETTINGS : undefined}
        />
      ))}
      {editor.busyOn === stepId && <Spinner label="Getting your file ready" />}
      <Row wrap gap="sm">
        {SOURCES.map(({ source, icon, name }) => (
          <Touchable
            key={source}
            label={`${name}: add evidence${step ? ` to step ${step.number}` : ''}`}
            disabled={editor.busyOn !== undefined}
            onPress={() => (source === 'note' ? openNote() : editor.addFiles(source, stepId))}
            style={{
              flexGrow: 1,
              flexBasis: 54 * textScale,
              alignItems: 'center',
              gap: space.xs,
              paddingVertical: space.sm,
              borderRadius: radius.md,
              backgroundColor: colours.hues.accent.tint,
            }}
          >
            <Icon name={icon} tone="accent" />
            <Text variant="caption" tone="accent">
              {name}
            </Text>
          </Touchable>
        ))}
      </Row>
      {removingId && (
        <ConfirmSheet
          title="Remove this evidence?"
          message="It will not be part of this attempt. The rest of your work is kept."
          confirmLabel="Remove"
          danger
          onConfirm={() => {
            editor.remove(removingId);
            setRemovingId(null);
          }}
          onClose={() => setRemovingId(null)}
        />
      )}
      {noting && note && (
        <NoteSheet
          text={note.text}
          onChange={(text) => writeNote({ ...note, text })}
          onAdd={addNote}
          onClose={() => setNoting(false)}
        />
      )}
    </>
  );
}
