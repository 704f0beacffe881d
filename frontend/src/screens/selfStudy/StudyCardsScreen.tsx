import { roundOfCards } from '@stepwell/domain/selfStudy/round';
import { Round, ROUND_TITLE } from '../../components/selfStudy/Round';
import { WithNotebook } from '../../components/selfStudy/WithNotebook';
import type { PropsOf } from '../../navigation/params';

export function StudyCardsScreen({ route: { params } }: PropsOf<'StudyCards'>) {
  return (
    <WithNotebook pathwayId={params.pathwayId} title={ROUND_TITLE}>
      {(notebook) => <Round notebook={notebook} items={roundOfCards(notebook.due, notebook.topics)} />}
    </WithNotebook>
  );
}
