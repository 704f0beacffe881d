import type { HueName } from '../../theme/colours';
import { space } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

export interface Stat {
  icon: IconName;
  hue: HueName;
  figure: string;
  label: string;
}

/** Tinted tiles, each a big figure over a short label. Three share a line, and four go two by two. */
export function StatTiles({ stats }: { stats: Stat[] }) {
  const { textScale, wide } = useTheme();
  const flexBasis = (stats.length > 3 && !wide ? 136 : 88) * textScale;
  return (
    <Row wrap gap="sm" align="stretch">
      {stats.map(({ icon, hue, figure, label }) => (
        <Card
          key={label}
          hue={hue}
          style={{ flexGrow: 1, flexBasis, gap: 2, padding: space.md, paddingRight: space.xs }}
        >
          <Icon name={icon} size={20} tone={hue} />
          <Text variant="heading">{figure}</Text>
          <Text variant="small">{label}</Text>
        </Card>
      ))}
    </Row>
  );
}
