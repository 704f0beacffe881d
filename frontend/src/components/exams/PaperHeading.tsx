import type { LivePathway } from '@stepwell/domain/pathways/livePathway';
import { Stack } from '../kit/Layout';
import { Text } from '../kit/Text';
import { PictureCard } from '../pictures/PictureCard';
import { pictureOfPathway } from '../pictures/pictureOf';

interface PaperHeadingProps {
  livePathway: LivePathway;
  label: string;
  title: string;
  facts: string;
}

export function PaperHeading({ livePathway, label, title, facts }: PaperHeadingProps) {
  return (
    <PictureCard hero name={pictureOfPathway(livePathway)} height={104}>
      <Stack gap="xs">
        <Text variant="label" tone="onFill">
          {label}
        </Text>
        <Text variant="title" tone="onFill" level={2}>
          {title}
        </Text>
        <Text tone="onFill">{facts}</Text>
      </Stack>
    </PictureCard>
  );
}
