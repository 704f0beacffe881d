import { useGo } from '../../navigation/useGo';
import { EmptyState } from '../kit/EmptyState';
import { Screen } from '../shell/Screen';

export function NoMock(words: { title: string; message: string }) {
  const go = useGo();
  return (
    <Screen title="Mock paper" instruction="Press Open Assessments." back>
      <EmptyState
        icon="document-text"
        {...words}
        action={{ label: 'Open Assessments', onPress: () => go.to('Assessments') }}
      />
    </Screen>
  );
}
