import type { Lesson } from '@stepwell/domain/courses/lesson';
import { useState } from 'react';
import { Button } from '../kit/Button';
import { Card } from '../kit/Card';
import { Row, Stack } from '../kit/Layout';
import { Sheet } from '../kit/Sheet';
import { Text } from '../kit/Text';
import { Markdown } from '../markdown/Markdown';
import { ReadAloud } from '../voice/ReadAloud';

/** A lesson's glossary. It is not offered beside a question, whose answer it could hold. */
export function KeyWords({ glossary = [] }: Pick<Lesson, 'glossary'>) {
  const [open, setOpen] = useState(false);
  if (glossary.length === 0) return null;
  return (
    <>
      <Button kind="secondary" icon="book" label="Key words" onPress={() => setOpen(true)} />
      {open && (
        <Sheet title="Key words" onClose={() => setOpen(false)}>
          {glossary.map(({ word, meaning }) => (
            <Card key={word}>
              <Row>
                <Stack gap="xs" style={{ flex: 1 }}>
                  <Text variant="subheading" tone="accent" level={3}>
                    {word}
                  </Text>
                  <Markdown text={meaning} variant="body" />
                </Stack>
                <ReadAloud label={`Hear ${word}`} text={`${word}. ${meaning}`} />
              </Row>
            </Card>
          ))}
        </Sheet>
      )}
    </>
  );
}
