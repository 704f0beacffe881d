import type { LivePathway } from '@stepwell/domain/pathways/livePathway';
import { useChoosePathway } from '../../hooks/pathways/useChosenPathway';
import { usePutAway } from '../../hooks/pathways/usePathwayActions';
import { ListCard } from '../kit/Card';
import { Icon } from '../kit/Icon';
import { ListRow } from '../kit/ListRow';
import { Section } from '../kit/Section';

export function PutAwayPathways({ livePathways }: { livePathways: LivePathway[] }) {
  const { bringBack } = usePutAway();
  const choose = useChoosePathway();
  const away = livePathways.filter(({ pathway }) => pathway.putAway);
  if (away.length === 0) return null;
  return (
    <Section title="Put away">
      <ListCard>
        {away.map(({ pathway }) => (
          <ListRow
            key={pathway.id}
            icon="archive"
            hue="neutral"
            title={pathway.title}
            detail="Bring it back"
            trailing={<Icon name="arrow-undo" size={20} tone="accent" />}
            onPress={() => {
              choose(pathway.id);
              void bringBack(pathway);
            }}
          />
        ))}
      </ListCard>
    </Section>
  );
}
