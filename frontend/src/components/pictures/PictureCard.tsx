import type { ReactNode } from 'react';
import { radius, space } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import { Card, HeroCard } from '../kit/Card';
import { Stack } from '../kit/Layout';
import { Banner, type BannerProps } from './Picture';

/** A card under a scene. As a `hero` it has the gradient, and its text uses the `onFill` tone. */
export function PictureCard({
  hero,
  children,
  ...banner
}: BannerProps & { hero?: boolean; children: ReactNode }) {
  const { cramped } = useTheme();
  const Surface = hero ? HeroCard : Card;
  return (
    <Surface style={{ padding: 0, gap: 0, borderRadius: radius.xl, overflow: 'hidden' }}>
      <Banner {...banner} />
      <Stack gap={hero ? 'lg' : 'md'} style={{ padding: cramped ? space.md : space.lg }}>
        {children}
      </Stack>
    </Surface>
  );
}
