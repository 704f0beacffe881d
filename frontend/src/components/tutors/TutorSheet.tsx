import type { CharacterId } from '@stepwell/domain/tutor/characterId';
import { Sheet } from '../kit/Sheet';
import { Text } from '../kit/Text';
import { TutorGrid } from './TutorGrid';

interface TutorSheetProps {
  current: CharacterId;
  onChoose: (id: CharacterId) => void;
  onClose: () => void;
}

export function TutorSheet({ current, onChoose, onClose }: TutorSheetProps) {
  function choose(id: CharacterId) {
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
