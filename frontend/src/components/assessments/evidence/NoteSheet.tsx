import { MAX_NOTE_LENGTH } from '@stepwell/domain/assessments/evidence';
import { Button } from '../../kit/Button';
import { Sheet } from '../../kit/Sheet';
import { DictationField } from '../../voice/DictationField';

interface NoteSheetProps {
  text: string;
  onChange: (text: string) => void;
  onAdd: () => void;
  onClose: () => void;
}

export function NoteSheet({ text, onChange, onAdd, onClose }: NoteSheetProps) {
  return (
    <Sheet
      title="Write a note"
      onClose={onClose}
      footer={<Button label="Add note" disabled={!text.trim()} onPress={onAdd} />}
    >
      <DictationField
        label="Your note"
        hint="Say what you did or found. Leave out other people’s names."
        lines={5}
        maxLength={MAX_NOTE_LENGTH}
        value={text}
        onChangeText={onChange}
      />
    </Sheet>
  );
}
