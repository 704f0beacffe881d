import type { TutorId } from '@stepwell/domain/tutors/tutorId';
import { Sheet } from '../kit/Sheet';
import { Text } from '../kit/Text';
import { TutorGrid } from './TutorGrid';

interface TutorSheetProps {
  current: TutorId;
  onChoose: (id: TutorId) => void;
  onClose: () => void;
}

export function TutorSheet({ current, onChoose, onClose }: TutorSheetProps) {
  function choose(id: TutorId) {
    onChoose(id);
    onClose();
  }
  return (
    <Sheet title="Switch tutor" onClose={onClose}>
      <Text tone="quiet">This is for this session only. Your place and your conversation are kept.</Text>
      <TutorGrid selected={current} onSelect={choose} />
    </Sheet>
  );
}
