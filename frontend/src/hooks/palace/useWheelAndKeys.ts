import type { Ref } from 'react';
import type { View, ViewProps } from 'react-native';
import type { CameraControls } from './useCamera';

/** The map's props for a mouse wheel and arrow keys. A phone has neither. */
export function useWheelAndKeys(_camera: CameraControls): ViewProps & { ref?: Ref<View> } {
  return {};
}
