import { SECTORS, type Sector } from '@stepwell/domain/catalogue/sectors';
import { space } from '../../../theme/metrics';
import { useTheme } from '../../../theme/useTheme';
import { Card } from '../../kit/Card';
import { Row } from '../../kit/Layout';
import { Text } from '../../kit/Text';
import { Banner } from '../../pictures/Picture';
import { pictureOf } from '../../pictures/pictureOf';

const NARROWEST_TILE = 136;

export function SectorGrid({ onPick }: { onPick: (sector: Sector) => void }) {
  const { textScale } = useTheme();
  const tile = {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: NARROWEST_TILE * textScale,
    justifyContent: 'flex-start',
    padding: 0,
    gap: 0,
    overflow: 'hidden',
  } as const;
  return (
    <Row wrap gap="sm" align="stretch">
      {SECTORS.map(({ code, name }) => (
        <Card key={code} label={name} onPress={() => onPick(code)} style={tile}>
          <Banner name={pictureOf(code)} height={76} plain />
          <Text variant="label" style={{ padding: space.md }}>
            {name}
          </Text>
        </Card>
      ))}
    </Row>
  );
}
