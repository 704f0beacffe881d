import type { GoalKey } from '@stepwell/domain/catalogue/goal';
import type { Route } from '@stepwell/domain/routes/route';
import { useState } from 'react';
import { useStartGoal } from '../../../hooks/goals/useStartGoal';
import { useShowRoute, useStartRoute } from '../../../hooks/routes/useStartRoute';
import type { WaysInState } from '../../../hooks/routes/useWaysIn';
import { Button } from '../../kit/Button';
import { ConfirmSheet } from '../../kit/ConfirmSheet';
import { Sheet } from '../../kit/Sheet';
import { StartingQuestions } from '../StartingQuestions';

export function StartRoute({ goal, ways }: { goal: GoalKey; ways: WaysInState }) {
  const {
    career: { guide, framework },
    saved,
    chosen,
    isMine,
  } = ways;
  const { start, starting } = useStartRoute(guide);
  const showRoute = useShowRoute();
  const preparation = useStartGoal(goal);
  const [sheet, setSheet] = useState<'questions' | 'change' | null>(null);
  const close = () => setSheet(null);

  function begin(route: Route) {
    close();
    start(route);
  }
  function press() {
    if (!saved.start) return setSheet('questions');
    return saved.jobId && !isMine ? setSheet('change') : begin(chosen);
  }

  if (isMine && !starting && saved.wayId === chosen.wayId)
    return <Button label="Open my route" onPress={showRoute} />;
  return (
    <>
      <Button
        label={isMine && !starting ? 'Change to this way in' : 'Make this my goal'}
        busy={starting}
        onPress={press}
      />
      {preparation.begun && !isMine && (
        <Button kind="quiet" label="Open my pathway" onPress={preparation.start} />
      )}
      {sheet === 'questions' && (
        <Sheet title="Where are you starting from?" onClose={close}>
          <StartingQuestions
            nations={framework.nations}
            answers={ways.answers}
            onChange={ways.setAnswers}
            onSaved={(answers) => begin(ways.planWith(answers).chosen)}
          />
        </Sheet>
      )}
      {sheet === 'change' && (
        <ConfirmSheet
          title={`Change your goal to ${guide.title}?`}
          message="This route takes the place of the one that you have. You keep all your lessons, passes, ticks and results."
          confirmLabel="Change my goal"
          onConfirm={() => begin(chosen)}
          onClose={close}
        />
      )}
    </>
  );
}
