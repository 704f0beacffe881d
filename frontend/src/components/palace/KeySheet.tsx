import type { PalaceCourse } from '@stepwell/domain/palace/courses';
import type { PalaceModule } from '@stepwell/domain/palace/graph';
import { View } from 'react-native';
import { palaceHue, type HueOf } from '../../hooks/palace/useModuleHues';
import { useTheme } from '../../theme/useTheme';
import { Row, Stack } from '../kit/Layout';
import { Sheet } from '../kit/Sheet';
import { Tag } from '../kit/Tag';
import { Text } from '../kit/Text';
import { Sketch, type Figure } from './drawing/Sketch';

const SIZE = { width: 104, height: 64 };

type Entry = Pick<Figure, 'orbs' | 'links'> & { title: string; detail: string };

const keyFor = (group: 'course' | 'module'): Entry[] => [
  {
    title: 'Size is mastery',
    detail: 'A concept grows with each lesson and quiz.',
    orbs: [
      [24, 32, 5, 0],
      [66, 32, 12, 0],
    ],
  },
  {
    title: `Colour is the ${group}`,
    detail: `Each ${group} is listed below with its colour.`,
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
  courses: PalaceCourse[];
  modules: PalaceModule[];
  hueOf: HueOf;
  onClose: () => void;
}

export function KeySheet({ courses, modules, hueOf, onClose }: KeySheetProps) {
  const { cramped } = useTheme();
  const group = courses.length > 1 ? 'course' : 'module';
  const coloured =
    group === 'course'
      ? courses.map(({ id, title }, index) => ({ id, title, hue: palaceHue(index) }))
      : modules.map(({ id, title }) => ({ id, title, hue: hueOf(id) }));
  const repeats = new Set(coloured.map(({ hue }) => hue)).size < coloured.length;
  return (
    <Sheet title="How to read the map" onClose={onClose}>
      {keyFor(group).map(({ title, detail, ...figure }) => (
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
        {`Zoom in to see more names, then drag to move around. A large map shows ${group}s first: tap one to open it.`}
        {repeats && ` There are more ${group}s than colours, so check the name too.`}
      </Text>
      <Row wrap gap="sm">
        {coloured.map(({ id, title, hue }) => (
          <Tag key={id} label={title} icon="ellipse" hue={hue} />
        ))}
      </Row>
    </Sheet>
  );
}
