import { MINUTE_MS } from '@stepwell/domain/core/dates';
import { countOf } from '@stepwell/domain/core/wording';
import type { MockRun } from '../../hooks/exams/useMockRun';
import { Button } from '../kit/Button';
import { EmptyState } from '../kit/EmptyState';
import { ErrorNotice } from '../kit/Notice';
import { Screen } from '../shell/Screen';

const MORE_MINUTES = 10;

type TimedRun = Pick<MockRun, 'runTimer' | 'handIn' | 'busy' | 'error'>;

/** In place of the questions, while the timer is stopped or has run out. */
export function MockPause({ run, msLeft }: { run: TimedRun; msLeft: number }) {
  const isOver = msLeft === 0;
  const title = isOver ? 'Your time is up' : 'The timer is stopped';
  const message = isOver
    ? 'Your answers are saved. You can hand them in, or take more time.'
    : `Rest for as long as you need. You have ${countOf(Math.ceil(msLeft / MINUTE_MS), 'minute')} left.`;
  return (
    <Screen
      title="Mock paper"
      instruction={isOver ? 'Press Hand in, or add more time.' : 'Press Carry on when you are ready.'}
      speech={`${title}. ${message}`}
      autoplay
      back
      footer={
        isOver ? (
          <Button label="Hand in" busy={run.busy} onPress={run.handIn} />
        ) : (
          <Button label="Carry on" icon="play" onPress={() => run.runTimer({ msLeft })} />
        )
      }
    >
      <ErrorNotice error={run.error} />
      <EmptyState icon={isOver ? 'timer' : 'cafe'} hue={isOver ? 'amber' : 'teal'} {...{ title, message }}>
        {isOver && (
          <Button
            kind="secondary"
            label={`Add ${MORE_MINUTES} minutes`}
            onPress={() => run.runTimer({ msLeft: MORE_MINUTES * MINUTE_MS })}
          />
        )}
        <Button kind="quiet" label="Turn the timer off" onPress={() => run.runTimer(null)} />
      </EmptyState>
    </Screen>
  );
}
