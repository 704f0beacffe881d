import type { CameraControls } from '../../hooks/palace/useCamera';
import { radius, space } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import { IconButton } from '../kit/IconButton';
import { Row } from '../kit/Layout';

/** Floats along the foot of the map. */
export function MapButtons({ camera, onKey }: { camera: CameraControls; onKey: () => void }) {
  const { colours } = useTheme();
  const floating = {
    position: 'absolute',
    bottom: space.sm,
    borderRadius: radius.round,
    borderWidth: 1,
    borderColor: colours.divider,
    backgroundColor: `${colours.page}D9`,
  } as const;
  return (
    <>
      <Row style={[floating, { left: space.sm }]}>
        <IconButton label="How to read the map" icon="help" tone="quiet" onPress={onKey} />
      </Row>
      <Row gap="none" style={[floating, { right: space.sm }]}>
        <IconButton label="Zoom out" repeats icon="remove" tone="quiet" onPress={camera.zoomOut} />
        <IconButton label="Zoom in" repeats icon="add" tone="quiet" onPress={camera.zoomIn} />
        <IconButton label="Fit to screen" icon="scan-outline" tone="quiet" onPress={camera.fit} />
      </Row>
    </>
  );
}
