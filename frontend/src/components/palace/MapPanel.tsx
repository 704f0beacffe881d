import { conceptsToRevise, isDue } from '@stepwell/domain/adaptation/revision';
import { countOf, listOf } from '@stepwell/domain/core/wording';
import type { Size } from '@stepwell/domain/core/geometry';
import type { Palace } from '@stepwell/domain/palace/graph';
import { startTransition, useState } from 'react';
import { useWindowDimensions, type LayoutChangeEvent } from 'react-native';
import { useNow } from '../../hooks/app/useToday';
import { useGo } from '../../navigation/useGo';
import { space, TARGET } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import { Button } from '../kit/Button';
import { Row, Stack } from '../kit/Layout';
import { Text } from '../kit/Text';
import { Sky } from './drawing/Sky';
import { PalaceMap, type PalaceMapProps } from './PalaceMap';
import { Timeline } from './Timeline';
import { sizeInWords } from './wording';

const LEAST_HEIGHT = { usual: 400, largeText: 420 };
/** A zoomed map takes swipes, so on a page that scrolls it leaves some of the window free. */
const MOST_OF_WINDOW = 0.65;

function Overview({ palace }: { palace: Palace }) {
  const { cramped } = useTheme();
  const go = useGo();
  const now = useNow();
  const due = palace.concepts.filter((concept) => isDue(concept, now));
  // A session covers one course: where the concept most in need was last studied.
  const [first] = conceptsToRevise(due, now);
  const next = conceptsToRevise(
    due.filter(({ courseId, pathwayId }) => courseId === first?.courseId && pathwayId === first.pathwayId),
    now,
  );
  return (
    <Row stacks gap="sm">
      <Stack grow={!cramped} gap="none">
        <Text variant="strong">{sizeInWords(palace)}</Text>
        <Text variant="small" tone="quiet">
          {due.length > 0
            ? `${countOf(due.length, 'is', 'are')} ready to revise`
            : 'Tap a concept to open it'}
        </Text>
      </Stack>
      {next.length > 0 && (
        <Button
          label="Revise"
          about={listOf(next.map(({ label }) => label))}
          onPress={() => go.to('Revise', { conceptIds: next.map(({ id }) => id).join() })}
          style={{ minHeight: TARGET }}
        />
      )}
    </Row>
  );
}

/** The map with its counts and its timeline. It stays mounted while hidden, so that it keeps its view. */
export function MapPanel({ hidden, ...map }: PalaceMapProps & { hidden: boolean }) {
  const { cramped } = useTheme();
  const { height } = useWindowDimensions();
  const [size, setSize] = useState<Size>();

  function measure({ nativeEvent: { layout } }: LayoutChangeEvent) {
    if (layout.width > 0) startTransition(() => setSize({ width: layout.width, height: layout.height }));
  }

  return (
    <Stack
      style={{
        flexGrow: 1,
        marginTop: -space.xs,
        marginBottom: -space.lg,
        display: hidden ? 'none' : 'flex',
      }}
    >
      <Overview palace={map.arranged.palace} />
      <Sky
        onLayout={measure}
        style={{
          flexGrow: 1,
          minHeight: Math.min(LEAST_HEIGHT[cramped ? 'largeText' : 'usual'], height * MOST_OF_WINDOW),
          marginHorizontal: -space.sm,
        }}
      >
        {size && <PalaceMap key={map.arranged.courseId} {...map} size={size} />}
      </Sky>
      <Timeline replay={map.replay} />
    </Stack>
  );
}
