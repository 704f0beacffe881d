import type { LivePathway } from '@stepwell/domain/pathways/livePathway';
import { useWindowDimensions } from 'react-native';
import { useTheme } from '../../theme/useTheme';
import { Banner } from '../pictures/Picture';
import { pictureOfPathway } from '../pictures/pictureOf';

/** On a screen that is shorter than this for its text, the picture would push the lesson out of sight. */
const SHORTEST_SCREEN = 700;

/** The course's picture, over the first card of a lesson. */
export function OpeningScene({ livePathway }: { livePathway: LivePathway }) {
  const { textScale } = useTheme();
  if (useWindowDimensions().height / textScale < SHORTEST_SCREEN) return null;
  return <Banner name={pictureOfPathway(livePathway)} height={104} rounded />;
}
