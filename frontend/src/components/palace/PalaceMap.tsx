import { distanceToBox, type Point, type Size } from '@stepwell/domain/core/geometry';
import type { PalaceCourse } from '@stepwell/domain/palace/courses';
import { orbAt } from '@stepwell/domain/palace/scene';
import { useEffect, useEffectEvent, useState } from 'react';
import { Circle } from 'react-native-svg';
import { useGrowth } from '../../hooks/palace/useGrowth';
import { useMapScene } from '../../hooks/palace/useMapScene';
import type { HueOf } from '../../hooks/palace/useModuleHues';
import type { ArrangedPalace } from '../../hooks/palace/usePalace';
import type { Replay } from '../../hooks/palace/useReplay';
import { useTheme } from '../../theme/useTheme';
import { CameraView } from './CameraView';
import { Labels } from './drawing/Labels';
import { Network } from './drawing/Network';
import { KeySheet } from './KeySheet';
import { MapButtons } from './MapButtons';
import { sizeInWords } from './wording';

export interface PalaceMapProps {
  arranged: ArrangedPalace;
  /** Those that the map shows. */
  courses: PalaceCourse[];
  replay: Replay;
  hueOf: HueOf;
  /** The concept whose sheet is open. */
  openId: string | undefined;
  /** The map moves to each new one of these. */
  sought: { id: string } | undefined;
  onOpen: (conceptId: string) => void;
  onChooseCourse: (courseId: string) => void;
}

export function PalaceMap({
  arranged,
  courses,
  replay,
  hueOf,
  openId,
  sought,
  onOpen,
  onChooseCourse,
  size,
}: PalaceMapProps & { size: Size }) {
  const { colours } = useTheme();
  const [keyOpen, setKeyOpen] = useState(false);
  const { scene, labels, camera, canvas, closeInOn } = useMapScene(
    arranged,
    courses,
    replay,
    size,
    sought?.id,
  );
  const growth = useGrowth(replay.shown, arranged.seenIds);
  const ringed = scene.orbs.find(({ id }) => id === (openId ?? sought?.id));

  const seek = useEffectEvent((id: string) => closeInOn([id]));
  useEffect(() => {
    if (sought) seek(sought.id);
  }, [sought]);

  function tap(point: Point) {
    const hit = labels.find((label) => distanceToBox(point, label) === 0) ?? orbAt(scene.orbs, point);
    if (!hit) return;
    if (scene.shows === 'courses') return onChooseCourse(hit.id);
    const module = replay.shown.modules.find(({ id }) => id === hit.id);
    if (module) closeInOn(module.concepts.map(({ id }) => id));
    else onOpen(hit.id);
  }

  return (
    <>
      <CameraView
        label={`Map of ${sizeInWords(replay.shown)}. The list has the same concepts.`}
        camera={camera}
        canvas={canvas}
        onTap={tap}
      >
        <Network scene={scene} hueOf={hueOf} growth={growth} />
        {ringed && (
          <Circle
            cx={ringed.x}
            cy={ringed.y}
            r={ringed.radius + 3.5}
            fill="none"
            stroke={colours.text}
            strokeWidth={2}
          />
        )}
        <Labels labels={labels} tethered={scene.shows !== 'concepts'} hueOf={hueOf} growth={growth} />
      </CameraView>
      <MapButtons camera={camera} onKey={() => setKeyOpen(true)} />
      {keyOpen && (
        <KeySheet
          courses={courses}
          modules={replay.shown.modules}
          hueOf={hueOf}
          onClose={() => setKeyOpen(false)}
        />
      )}
    </>
  );
}
