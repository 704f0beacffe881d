import type { GoalDetail } from '@stepwell/domain/catalogue/detail';
import type { GoalKey } from '@stepwell/domain/catalogue/goal';
import { otherVersionsOf, versionTitle } from '@stepwell/domain/goals/versions';
import { useState } from 'react';
import { useStartGoal } from '../../../hooks/goals/useStartGoal';
import { usePutAway } from '../../../hooks/pathways/usePathwayActions';
import { useOpenPathways } from '../../../hooks/pathways/usePathways';
import { useGo } from '../../../navigation/useGo';
import { Button } from '../../kit/Button';
import { ErrorNotice } from '../../kit/Notice';
import { Sheet } from '../../kit/Sheet';
import { Text } from '../../kit/Text';

export function StartGoal({
  goal,
  detail,
  teachable,
}: {
  goal: GoalKey;
  detail?: GoalDetail;
  teachable: boolean;
}) {
  const go = useGo();
  const { begun, start, startThen, starting, error } = useStartGoal(goal);
  const { putAway } = usePutAway();
  const [asking, setAsking] = useState(false);
  const inUse = useOpenPathways().data?.filter((pathway) => !pathway.assignment && !pathway.putAway) ?? [];
  const qualification = detail?.goalType === 'qualification' ? { ...detail, ...goal } : undefined;
  const [other] = qualification && !begun ? otherVersionsOf(qualification, inUse) : [];

  function answer(onOpened?: () => void) {
    setAsking(false);
    startThen(onOpened);
  }

  if (!begun && !teachable)
    return (
      <Button
        kind="secondary"
        icon="search"
        label="Find another goal"
        onPress={() => go.backTo('GoalSearch')}
      />
    );
  return (
    <>
      <ErrorNotice error={error} />
      <Button
        label={begun ? 'Open my pathway' : 'Make this my goal'}
        busy={starting}
        onPress={() => (other ? setAsking(true) : start())}
      />
      {asking && qualification && other && (
        <Sheet
          title="Switch to this version?"
          onClose={() => setAsking(false)}
          footer={
            <>
              <Button label="Switch" onPress={() => answer(() => void putAway(other))} />
              <Button kind="secondary" label="Keep both" onPress={() => answer()} />
            </>
          }
        >
          <Text>
            You have a pathway for {versionTitle(qualification, other.goalRef)}. This is{' '}
            {versionTitle(qualification)}.
          </Text>
          <Text tone="quiet">
            If you switch, the first pathway is put away. Its progress is kept, and you can bring it back.
          </Text>
        </Sheet>
      )}
    </>
  );
}
