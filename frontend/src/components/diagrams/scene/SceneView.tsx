import type { DiagramOf } from '@stepwell/domain/diagrams/diagram';
import {
  COLUMNS,
  placedThings,
  SCENE_SIZE,
  type PlacedThing,
  type Row,
} from '@stepwell/domain/diagrams/scene/slots';
import { ABOUT } from '@stepwell/domain/diagrams/scene/things';
import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg from 'react-native-svg';
import { radius } from '../../../theme/metrics';
import { useTheme } from '../../../theme/useTheme';
import { FLOOR_LINE, SCENERY } from './art/backdrops';
import { box, moved, type Art } from './art/pen';
import { THING_ART } from './art/things';
import { ArtView } from './ArtView';

type Scene = Pick<DiagramOf<'scene'>, 'backdrop' | 'things'>;

const { width: WIDTH, height: HEIGHT } = SCENE_SIZE;
const WIDEST = 520;
/** Takes the glare off the room on a dark page, and leaves the things bright. */
const DUSK = box(0, 0, WIDTH, HEIGHT, '#1E1B4B14', 0);

const inColumn = (column: number, art: Art) => moved(((column - 1) * WIDTH) / COLUMNS.length, 0, 1, art);

function inRow({ thing, row }: PlacedThing): Art {
  const art = THING_ART[thing];
  const onFloor = row === 'back' ? moved(2, 131, 0.96, art) : moved(1, 234, 0.98, art);
  return {
    wall: moved(13, 10, 0.74, art),
    door: moved(0, FLOOR_LINE - 98, 1, art),
    table: moved(9, 91, 0.82, art),
    flat: moved(4, 228, 0.92, art),
    furniture: onFloor,
    standing: onFloor,
  }[ABOUT[thing].home];
}

function pictureOf(scene: Scene, dark: boolean): Art {
  const { room, high, low, table, mount = [] } = SCENERY[scene.backdrop];
  const placed = placedThings(scene);
  const fittings = COLUMNS.map((column, place) => {
    const thingIn = (row: Row) => placed.find((other) => other.row === row && other.column === column)?.thing;
    const behind = thingIn('back');
    const support = behind && ABOUT[behind].home === 'table' ? table : [];
    return inColumn(column, [
      thingIn('wall') ? mount : (high[place % high.length] ?? []),
      behind ? support : (low[place % low.length] ?? []),
    ]);
  });
  return [room, fittings, dark ? DUSK : [], placed.map((item) => inColumn(item.column, inRow(item)))];
}

const share = (part: number) => `${part * 100}%` as const;

/** `over` lays a view on each thing, in a box that no other thing shares. */
export function SceneView({
  scene: { backdrop, things },
  over,
}: {
  scene: Scene;
  over?: (placed: PlacedThing) => ReactNode;
}) {
  const { dark } = useTheme();
  const picture = useMemo(() => pictureOf({ backdrop, things }, dark), [backdrop, things, dark]);
  return (
    <View style={{ width: '100%', maxWidth: WIDEST, aspectRatio: WIDTH / HEIGHT, alignSelf: 'center' }}>
      <View aria-hidden style={{ flex: 1, borderRadius: radius.lg, overflow: 'hidden' }}>
        <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
          <ArtView art={picture} />
        </Svg>
      </View>
      {over &&
        placedThings({ things }).map((placed) => {
          const { left, top, width, height } = placed.box;
          return (
            <View
              key={placed.thing}
              style={{
                position: 'absolute',
                left: share(left),
                top: share(top),
                width: share(width),
                height: share(height),
              }}
            >
              {over(placed)}
            </View>
          );
        })}
    </View>
  );
}
