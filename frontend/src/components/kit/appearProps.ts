import type { ViewProps } from 'react-native';

export interface AppearProps extends ViewProps {
  delay?: number;
  rise?: number;
  /** Makes it grow, for something earned. */
  pop?: boolean;
}

export const LIFT = { ms: 240, rise: 12 };
export const POP = { ms: 420, fromScale: 0.5 };
