import { freshTimer, MAX_WORKING_LENGTH } from '@stepwell/domain/exams/mockDraft';
import { hasParts } from '@stepwell/domain/questions/kinds';
import { useState } from 'react';
import type { MockRun } from '../../hooks/exams/useMockRun';
import { Chip } from '../kit/Chip';
import { Row } from '../kit/Layout';
import { Sheet } from '../kit/Sheet';
import { Markdown } from '../markdown/Markdown';
import { DictationField } from '../voice/DictationField';

/** What is on the desk beside a question: paper for working, the reading texts and the timer. */
export function MockTools({ run, questionId }: { run: MockRun; questionId: string }) {
  const { draft } = run;
  const working = draft.working[questionId];
  const [isReading, setIsReading] = useState(false);
  const texts = new Set(
    draft.sections.flatMap(({ questions }) => questions).flatMap((one) => (hasParts(one) && one.text) || []),
  );
  return (
    <>
      {working !== undefined && (
        <DictationField
          label="Rough working"
          hint="This box earns no marks. Put each answer in the question above."
          lines={3}
          maxLength={MAX_WORKING_LENGTH}
          value={working}
          onChangeText={(text) => run.write(questionId, text)}
        />
      )}
      <Row wrap gap="sm">
        {working === undefined && (
          <Chip icon="pencil-outline" label="Add rough working" onPress={() => run.write(questionId, '')} />
        )}
        {texts.size > 0 && (
          <Chip icon="book-outline" label="All the texts" onPress={() => setIsReading(true)} />
        )}
        {draft.timer ? (
          <Chip icon="cafe-outline" label="Take a break" onPress={run.takeBreak} />
        ) : (
          <Chip icon="timer-outline" label="Use a timer" onPress={() => run.runTimer(freshTimer(draft))} />
        )}
      </Row>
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
