import type { CvPage } from '@stepwell/domain/cv/page';
import type { ReactNode } from 'react';
import { space } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import { Card } from '../kit/Card';
import { Row, Stack } from '../kit/Layout';
import { Text } from '../kit/Text';

function Quiet({ words }: { words?: string }) {
  return words ? (
    <Text variant="small" tone="quiet">
      {words}
    </Text>
  ) : null;
}

function Part({ title, note, children }: { title: string; note?: string; children: ReactNode }) {
  return (
    <Stack gap="md">
      <Stack gap="none">
        <Text variant="subheading" tone="accent" level={3}>
          {title}
        </Text>
        <Quiet words={note} />
      </Stack>
      {children}
    </Stack>
  );
}

/** The words of the PDF, in the learner's own font and colours. */
export function CvPreview({ name, contact, profile, sections }: CvPage) {
  const { colours } = useTheme();
  return (
    <Card style={{ gap: space.xl }}>
      <Stack gap="xs" style={{ borderBottomWidth: 3, borderColor: colours.fill, paddingBottom: space.md }}>
        <Text variant="title" level={2}>
          {name}
        </Text>
        <Quiet words={contact} />
      </Stack>
      {!!profile && (
        <Part title="Profile">
          <Text>{profile}</Text>
        </Part>
      )}
      {sections.map(({ items, ...heading }) => (
        <Part key={heading.title} {...heading}>
          {items.map(({ id, title, facts, points }) => (
            <Stack key={id} gap="none">
              <Text variant="strong">{title}</Text>
              <Quiet words={facts} />
              {points.map((point, place) => (
                <Row key={place} gap="sm" align="flex-start">
                  <Text variant="small" tone="quiet" style={{ flexShrink: 0 }}>
                    •
                  </Text>
                  <Text variant="small">{point}</Text>
                </Row>
              ))}
            </Stack>
          ))}
        </Part>
      ))}
    </Card>
  );
}
