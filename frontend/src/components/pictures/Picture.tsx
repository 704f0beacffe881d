import { memo, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg from 'react-native-svg';
import { radius, space } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import { ArtView } from '../diagrams/scene/ArtView';
import { Icon, type IconName } from '../kit/Icon';
import { SCENES, type PictureName } from './gallery';
import { P, REACH } from './stage';

const BANNER_SHAPE = 120 / 320;
const TALLEST_BANNER = 176;
/** On a screen that is narrower than this for its text, a banner would push the main button out of sight. */
const NARROWEST_SCREEN = 220;

interface Named {
  name: PictureName;
}

/** As wide as its parent. A narrower one shows less of the scene's sides. */
const Picture = memo(function Picture({ name, height, whole }: Named & { height: number; whole: boolean }) {
  const art = SCENES[name]()
    .filter((layer) => whole || !('aside' in layer))
    .map((layer) => ('aside' in layer ? layer.aside : layer));
  return (
    <View aria-hidden style={styles.untouched}>
      <Svg
        width="100%"
        height={height}
        viewBox={`${-REACH} 0 ${2 * REACH} 120`}
        preserveAspectRatio="xMidYMid slice"
      >
        <ArtView art={art} />
      </Svg>
    </View>
  );
});

/** Tells one job or assessment from the others that share its picture. */
function Badge({ icon, size, inset }: { icon: IconName; size: number; inset: number }) {
  return (
    <View style={[styles.centred, styles.badge, { width: size, height: size, right: inset, bottom: inset }]}>
      <Icon name={icon} size={size * 0.56} colour={P.navy} />
    </View>
  );
}

export interface BannerProps extends Named {
  /** Without it, the banner is as tall as shows the whole scene across the screen. */
  height?: number;
  /** Leaves out what stands at the sides. */
  plain?: boolean;
  /** For one that is on no card. */
  rounded?: boolean;
  icon?: IconName;
  /** Stands in the middle of the scene, and stays when pictures are put away. */
  figure?: ReactNode;
}

/** A scene across the top of a card, which rounds its corners. */
export function Banner({ name, height, plain, rounded, icon, figure }: BannerProps) {
  const { width } = useWindowDimensions();
  const { oneThingOnScreen, textScale } = useTheme();
  if (oneThingOnScreen || width / textScale < NARROWEST_SCREEN) return figure;
  const usual = Math.min(TALLEST_BANNER, Math.round((width - 2 * space.lg) * BANNER_SHAPE));
  return (
    <View style={rounded && styles.rounded}>
      <Picture name={name} height={height ?? usual} whole={!plain} />
      {figure && <View style={[StyleSheet.absoluteFill, styles.centred]}>{figure}</View>}
      {icon && <Badge icon={icon} size={40} inset={space.md} />}
    </View>
  );
}

/** The middle of a scene, beside some words. Large text takes its room. */
export function Thumbnail({ name, size = 56, icon }: Named & { size?: number; icon?: IconName }) {
  const { cramped, oneThingOnScreen } = useTheme();
  if (cramped || oneThingOnScreen) return null;
  return (
    <View>
      <View style={{ width: size, borderRadius: size / 4, overflow: 'hidden' }}>
        <Picture name={name} height={size} whole={false} />
      </View>
      {icon && <Badge icon={icon} size={24} inset={-space.xs} />}
    </View>
  );
}

const styles = StyleSheet.create({
  rounded: { borderRadius: radius.xl, overflow: 'hidden' },
  untouched: { pointerEvents: 'none' },
  centred: { alignItems: 'center', justifyContent: 'center' },
  badge: {
    position: 'absolute',
    borderRadius: radius.round,
    backgroundColor: P.white,
    borderWidth: 1,
    borderColor: P.silver,
  },
});
