import { useState } from 'react';
import { Dimensions } from 'react-native';
import { useTheme } from '../../theme/useTheme';

const SHORTEST_FOR_PINNING = 700;

/** Whether anything can stay at the top. The height is read once, because a browser's keyboard changes it. */
export function useRoomToPin(): boolean {
  const [height] = useState(() => Dimensions.get('window').height);
  return !useTheme().cramped && height >= SHORTEST_FOR_PINNING;
}
