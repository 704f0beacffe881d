import type { ReactNode } from 'react';
import { useTheme } from '../../../theme/useTheme';
import { Stack } from '../../kit/Layout';
import { Text } from '../../kit/Text';
import type { BannerProps } from '../../pictures/Picture';
import { PictureCard } from '../../pictures/PictureCard';

interface GoalHeroProps extends BannerProps {
  lead: string;
  title: string;
  children: ReactNode;
}

/** Some names in the catalogue are whole sentences. */
function sizeOf({ length }: string) {
  if (length > 60) return 'heading';
  return length > 22 ? 'title' : 'display';
}

export function GoalHero({ lead, title, children, ...banner }: GoalHeroProps) {
  const { cramped } = useTheme();
  return (
    <PictureCard {...banner}>
      <Stack gap="none">
        <Text variant="label" tone="accent">
          {lead}
        </Text>
        <Text variant={cramped ? 'heading' : sizeOf(title)} level={2}>
          {title}
        </Text>
      </Stack>
      {children}
    </PictureCard>
  );
}
