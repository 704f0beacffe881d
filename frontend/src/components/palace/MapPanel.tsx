import { conceptsToRevise, isDue } from '@stepwell/domain/adaptation/revision';
import { countOf, listOf } from '@stepwell/domain/core/wording';
import type { Size } from '@stepwell/domain/core/geometry';
import type { Palace } from '@stepwell/domain/palace/graph';
import { startTransition, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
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

const LEAST_HEIGHT = { usual: 320, largeText: 420 };

function Overview({ palace }: { palace: Palace }) {
  const { cramped } = useTheme();
  const go = useGo();
  const now = useNow();
  const due = palace.concepts.filter((concept) => isDue(concept, now));
  // A session covers one course: that of the concept most in need.
  const courseId = conceptsToRevise(due, now)[0]?.courseId;
  const next = conceptsToRevise(
    due.filter((concept) => concept.courseId === courseId),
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
          minHeight: LEAST_HEIGHT[cramped ? 'largeText' : 'usual'],
          marginHorizontal: cramped ? 0 : -space.sm,
        }}
      >
        {size && <PalaceMap {...map} size={size} />}
      </Sky>
      <Timeline replay={map.replay} />
    </Stack>
  );
}
