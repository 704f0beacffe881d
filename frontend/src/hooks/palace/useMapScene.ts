import { isDue } from '@stepwell/domain/adaptation/revision';
import { fitted, spreadToFill } from '@stepwell/domain/palace/camera';
import { boundsOf, middleOf, padded, type Size } from '@stepwell/domain/core/geometry';
import type { PalaceCourse } from '@stepwell/domain/palace/courses';
import { labelsOf } from '@stepwell/domain/palace/labels';
import { openingScale } from '@stepwell/domain/palace/opening';
import { sceneOf } from '@stepwell/domain/palace/scene';
import { useMemo } from 'react';
import { space, TARGET } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import { useNow } from '../app/useToday';
import { useCamera } from './useCamera';
import type { ArrangedPalace } from './usePalace';
import type { Replay } from './useReplay';

const BUTTON_ROW = TARGET + space.sm;
/** Room round the outermost orbs for their glow and labels. The fewer there are, the bigger they are drawn. */
const marginFor = (concepts: number) => 20 + 100 / Math.sqrt(concepts + 1);
const OVERSCAN = 120;
const CLOSE_UP_SCALE = 1.3;

/** What the map shows at its present size, zoom and date. `focusId` is labelled before any other concept. */
export function useMapScene(
  { palace, positions: places }: ArrangedPalace,
  courses: PalaceCourse[],
  { shown, isPresent }: Replay,
  { width, height }: Size,
  focusId?: string,
) {
  const { type } = useTheme();
  const now = useNow();
  const { positions, outlook, canvas, clearArea } = useMemo(() => {
    const aboveButtons = { x: 0, y: 0, width, height: height - BUTTON_ROW };
    const frame = padded(aboveButtons, -marginFor(places.size));
    const spread = spreadToFill(places, frame);
    return {
      positions: spread,
      outlook: { frame, bounds: boundsOf([...spread.values()]) },
      canvas: padded({ x: 0, y: 0, width, height }, OVERSCAN),
      clearArea: padded(aboveButtons, -space.sm),
    };
  }, [places, width, height]);

  const camera = useCamera(outlook);
  const { drawn } = camera;
  const opensAt = useMemo(
    () => openingScale(palace, { positions, camera: fitted(outlook), view: clearArea }, type('caption')),
    [palace, positions, outlook, clearArea, type],
  );
  const scene = useMemo(
    () =>
      sceneOf(shown, {
        positions,
        camera: drawn,
        view: canvas,
        opensAt,
        courses,
        isDue: (concept) => isPresent && isDue(concept, now),
      }),
    [shown, positions, drawn, canvas, opensAt, courses, isPresent, now],
  );
  const labels = useMemo(
    () => labelsOf(scene, clearArea, type('caption'), focusId),
    [scene, clearArea, type, focusId],
  );

  function closeInOn(conceptIds: string[]) {
    const bounds = boundsOf(conceptIds.flatMap((id) => positions.get(id) ?? []));
    const closest = Math.min(CLOSE_UP_SCALE, fitted({ ...outlook, bounds }).scale);
    camera.lookAt(middleOf(bounds), Math.max(closest, opensAt, fitted(outlook).scale));
  }

  return { scene, labels, camera, canvas, closeInOn };
}
