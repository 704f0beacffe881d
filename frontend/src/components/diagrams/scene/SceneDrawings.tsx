import { placedThings } from '@stepwell/domain/diagrams/scene/slots';
import { ABOUT } from '@stepwell/domain/diagrams/scene/things';
import { View } from 'react-native';
import Svg from 'react-native-svg';
import { radius, space } from '../../../theme/metrics';
import { useTheme } from '../../../theme/useTheme';
import { Row, Stack } from '../../kit/Layout';
import { Text } from '../../kit/Text';
import type { DrawingProps } from '../drawing';
import { C, disc, words } from './art/pen';
import { THING_ART } from './art/things';
import { ArtView } from './ArtView';
import { SceneView } from './SceneView';

const LARGEST_PICTURE = 200;

function Pin({ number }: { number: number }) {
  const side = 16 + 6 * useTheme().textScale;
  return (
    <Svg width={side} height={side} viewBox="0 0 24 24" style={{ flexShrink: 0 }}>
      <ArtView
        art={[disc(12, 12, 12, C.white), disc(12, 12, 10.5, C.ink), words(`${number}`, 12, 17, 14, C.white)]}
      />
    </Svg>
  );
}

export function SceneDrawing({ diagram }: DrawingProps<'scene'>) {
  const noted = placedThings(diagram).filter(({ note }) => note);
  return (
    <Stack gap="sm">
      <SceneView
        scene={diagram}
        over={({ thing, note }) =>
          !!note && (
            <View
              style={{
                flex: 1,
                padding: 2,
                justifyContent: ABOUT[thing].home === 'flat' ? 'center' : 'flex-start',
              }}
            >
              <Pin number={noted.findIndex((other) => other.thing === thing) + 1} />
            </View>
          )
        }
      />
      {noted.map(({ thing, note }, place) => (
        <Row key={thing} gap="sm">
          <Pin number={place + 1} />
          <Text variant="small">{note}</Text>
        </Row>
      ))}
    </Stack>
  );
}

export function PicturesDrawing({ diagram: { things, labels }, width }: DrawingProps<'pictures'>) {
  const { cramped } = useTheme();
  const across = things.length === 1 || (cramped && labels) ? 1 : 2;
  const side = Math.min(LARGEST_PICTURE, Math.floor((width - space.sm) / across));
  return (
    <Row wrap gap="sm" align="flex-start" justify="center">
      {things.map((thing, place) => (
        <Stack key={place} gap="xs" align="center" style={{ width: across === 1 ? width : side }}>
          <View style={{ borderRadius: radius.lg, backgroundColor: C.backing }}>
            <Svg
              width={side}
              height={side}
              viewBox={ABOUT[thing].home === 'door' ? '-22 -24 144 144' : '-10 -9 120 120'}
            >
              <ArtView art={THING_ART[thing]} />
            </Svg>
          </View>
          {labels && (
            <Text variant="label" centred>
              {labels[place]}
            </Text>
          )}
        </Stack>
      ))}
    </Row>
  );
}
