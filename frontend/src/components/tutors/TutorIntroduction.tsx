import type { TutorId } from '@stepwell/domain/tutors/tutorId';
import { TUTORS } from '@stepwell/domain/tutors/tutors';
import { HeroCard } from '../kit/Card';
import { Row, Stack } from '../kit/Layout';
import { Text } from '../kit/Text';
import { TutorPortrait } from './TutorPortrait';

/** Who teaches a pathway now. */
export function TutorIntroduction({ id, pathwayTitle }: { id: TutorId; pathwayTitle: string }) {
  return (
    <HeroCard>
      <Row stacks gap="lg">
        <TutorPortrait id={id} size={104} />
        <Stack gap="none" style={{ flexShrink: 1 }}>
          <Text variant="title" tone="onFill" level={2}>
            {TUTORS[id].name}
          </Text>
          <Text tone="onFill">Your tutor for {pathwayTitle}</Text>
        </Stack>
      </Row>
    </HeroCard>
  );
}
