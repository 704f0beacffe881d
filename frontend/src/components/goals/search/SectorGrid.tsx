import { SECTORS, type Sector } from '@stepwell/domain/catalogue/sectors';
import { space } from '../../../theme/metrics';
import { useTheme } from '../../../theme/useTheme';
import { Card } from '../../kit/Card';
import { IconTile } from '../../kit/IconTile';
import { Row } from '../../kit/Layout';
import { Text } from '../../kit/Text';
import { sectorLook } from '../sectorLooks';

const NARROWEST_TILE = 160;

export function SectorGrid({ onPick }: { onPick: (sector: Sector) => void }) {
  const { textScale } = useTheme();
  const tile = { flexGrow: 1, flexShrink: 1, flexBasis: NARROWEST_TILE * textScale, padding: space.md };
  return (
    <Row wrap gap="sm" align="stretch">
      {SECTORS.map(({ code, name }) => (
        <Card key={code} label={name} onPress={() => onPick(code)} style={tile}>
          <Row gap="sm">
            <IconTile {...sectorLook(code)} size={36} />
            <Text variant="label">{name}</Text>
          </Row>
        </Card>
      ))}
    </Row>
  );
}
