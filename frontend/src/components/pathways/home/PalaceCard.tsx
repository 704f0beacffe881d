import { isDue } from '@stepwell/domain/adaptation/revision';
import { countOf, factLine } from '@stepwell/domain/core/wording';
import type { Progress } from '@stepwell/domain/progress/state';
import { useNow } from '../../../hooks/app/useToday';
import { useGo } from '../../../navigation/useGo';
import { ListCard } from '../../kit/Card';
import { ListRow } from '../../kit/ListRow';

export function PalaceCard({ progress }: { progress: Progress }) {
  const go = useGo();
  const now = useNow();
  const { concepts } = progress.summary.totals;
  const due = Object.values(progress.concepts).filter((concept) => isDue(concept, now)).length;
  const counts = factLine(countOf(concepts, 'concept'), due > 0 && `${due} ready to revise`);
  return (
    <ListCard>
      <ListRow
        icon="git-network"
        hue="purple"
        title="Mind Palace"
        detail={concepts > 0 ? counts : 'It grows as you learn.'}
        onPress={() => go.to('MindPalace')}
      />
    </ListCard>
  );
}
