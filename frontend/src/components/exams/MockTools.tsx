import { freshTimer, MAX_WORKING_LENGTH } from '@stepwell/domain/exams/mockDraft';
import type { MockRun } from '../../hooks/exams/useMockRun';
import { Chip } from '../kit/Chip';
import { Row } from '../kit/Layout';
import { DictationField } from '../voice/DictationField';

/** What is on the desk beside a question: paper for working, and the timer. */
export function MockTools({ run, questionId }: { run: MockRun; questionId: string }) {
  const { draft } = run;
  const working = draft.working[questionId];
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
        {draft.timer ? (
          <Chip icon="cafe-outline" label="Take a break" onPress={run.takeBreak} />
        ) : (
          <Chip icon="timer-outline" label="Use a timer" onPress={() => run.runTimer(freshTimer(draft))} />
        )}
      </Row>
    </>
  );
}
