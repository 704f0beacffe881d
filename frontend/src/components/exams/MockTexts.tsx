import type { MockDraft } from '@stepwell/domain/exams/mockDraft';
import { hasParts } from '@stepwell/domain/questions/kinds';
import { useState } from 'react';
import { Button } from '../kit/Button';
import { Sheet } from '../kit/Sheet';
import { Markdown } from '../markdown/Markdown';

/** A reading paper's texts. A question may be about one that came with an earlier question, so this goes above it. */
export function MockTexts({ sections }: Pick<MockDraft, 'sections'>) {
  const [isReading, setIsReading] = useState(false);
  const texts = new Set(
    sections.flatMap(({ questions }) => questions).flatMap((one) => (hasParts(one) && one.text) || []),
  );
  if (texts.size === 0) return null;
  return (
    <>
      <Button kind="secondary" icon="book-outline" label="All the texts" onPress={() => setIsReading(true)} />
      {isReading && (
        <Sheet title="The texts" onClose={() => setIsReading(false)}>
          {[...texts].map((text) => (
            <Markdown key={text} text={text} />
          ))}
        </Sheet>
      )}
    </>
  );
}
