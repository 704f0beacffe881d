import { View } from 'react-native';
import type { HueOf } from '../../hooks/palace/useModuleHues';
import { useTheme } from '../../theme/useTheme';
import { Row, Stack } from '../kit/Layout';
import { Sheet } from '../kit/Sheet';
import { Tag } from '../kit/Tag';
import { Text } from '../kit/Text';
import { Sketch, type Figure } from './drawing/Sketch';

/** With more than this, colours repeat too often for a key to help. */
const MOST_MODULES_NAMED = 10;
const SIZE = { width: 104, height: 64 };

const KEY: (Pick<Figure, 'orbs' | 'links'> & { title: string; detail: string })[] = [
  {
    title: 'Size is mastery',
    detail: 'A concept grows with each lesson and quiz.',
    orbs: [
      [24, 32, 5, 0],
      [66, 32, 12, 0],
    ],
  },
  {
    title: 'Colour is the module',
    detail: 'Concepts from one module sit together.',
    orbs: [
      [20, 32, 7, 1],
      [52, 32, 7, 2],
      [84, 32, 7, 3],
    ],
  },
  {
    title: 'A line is a link',
    detail: 'It gets thicker each time you study the two concepts together.',
    orbs: [
      [20, 40, 7, 4],
      [84, 24, 7, 1],
    ],
    links: [[0, 1, 0.5]],
  },
  {
    title: 'A dashed ring is ready to revise',
    detail: 'Revise it to make it bright again.',
    orbs: [[52, 32, 13, 0, 'due']],
  },
];

interface KeySheetProps {
  /** Those in view. */
  modules: { id: string; label: string }[];
  hueOf: HueOf;
  onClose: () => void;
}

export function KeySheet({ modules, hueOf, onClose }: KeySheetProps) {
  const { cramped } = useTheme();
  return (
    <Sheet title="How to read the map" onClose={onClose}>
      {KEY.map(({ title, detail, ...figure }) => (
        <Row key={title} stacks>
          <View style={SIZE}>
            <Sketch figure={{ ...SIZE, ...figure }} />
          </View>
          <Stack grow={!cramped} gap="none">
            <Text variant="strong">{title}</Text>
            <Text variant="small" tone="quiet">
              {detail}
            </Text>
          </Stack>
        </Row>
      ))}
      <Text variant="small" tone="quiet">
        Drag to move around. Zoom in to see more names. A large palace shows modules first: tap one to open
        it.
      </Text>
      {modules.length > 0 && modules.length <= MOST_MODULES_NAMED && (
        <Row wrap gap="sm">
          {modules.map(({ id, label }) => (
            <Tag key={id} label={label} icon="ellipse" hue={hueOf(id)} />
          ))}
        </Row>
      )}
    </Sheet>
  );
}
