import type { Sector } from '@stepwell/domain/catalogue/sectors';
import type { HueName } from '../../theme/colours';
import type { IconName } from '../kit/Icon';

interface Look {
  icon: IconName;
  hue: HueName;
}

const LOOKS: Record<Sector, Look> = {
  1: { icon: 'heart', hue: 'pink' },
  2: { icon: 'flask', hue: 'blue' },
  3: { icon: 'leaf', hue: 'good' },
  4: { icon: 'cog', hue: 'teal' },
  5: { icon: 'hammer', hue: 'amber' },
  6: { icon: 'code-slash', hue: 'purple' },
  7: { icon: 'storefront', hue: 'amber' },
  8: { icon: 'bicycle', hue: 'good' },
  9: { icon: 'color-palette', hue: 'pink' },
  10: { icon: 'library', hue: 'purple' },
  11: { icon: 'people', hue: 'teal' },
  12: { icon: 'chatbubbles', hue: 'blue' },
  13: { icon: 'school', hue: 'accent' },
  14: { icon: 'compass', hue: 'teal' },
  15: { icon: 'briefcase', hue: 'blue' },
};

const NO_SECTOR: Look = { icon: 'bulb', hue: 'accent' };

export function sectorLook(sector: Sector | null): Look {
  return (sector && LOOKS[sector]) || NO_SECTOR;
}
