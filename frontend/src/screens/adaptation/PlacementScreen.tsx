import { unaskedIn } from '@stepwell/domain/adaptation/checkRecord';
import type { LogContext } from '@stepwell/domain/progress/sessionEvent';
import type { ReactNode } from 'react';
import { PLACEMENT_TITLE, PlacementIntro } from '../../components/adaptation/PlacementIntro';
import { PlacementQuestion } from '../../components/adaptation/PlacementQuestion';
import { PlacementResult } from '../../components/adaptation/PlacementResult';
import { Button } from '../../components/kit/Button';
import { EmptyState } from '../../components/kit/EmptyState';
import { Waiting } from '../../components/kit/Loadable';
import { ErrorNotice } from '../../components/kit/Notice';
import { Screen } from '../../components/shell/Screen';
import { usePlacement } from '../../hooks/adaptation/usePlacement';
import { usePlacementContext } from '../../hooks/adaptation/usePlacementContext';
import type { Params, PropsOf } from '../../navigation/params';
import { useGo } from '../../navigation/useGo';

export function PlacementScreen({ route: { params } }: PropsOf<'Placement'>) {
  const context = usePlacementContext(params.courseId, params.pathwayId, params.moduleId);
  const go = useGo();
  if (context.data) return <Placement context={context.data} {...params} />;
  const { next, pathwayId } = params;
  const skip = next === 'session' && pathwayId ? () => go.instead('Session', { pathwayId }) : go.back;
  return (
    <Between instruction="Wait while the questions load.">
      <Waiting source={context} />
      {context.writing && <Button kind="secondary" label="Skip the check for now" onPress={skip} />}
    </Between>
  );
}

function Placement({ context, moduleId, next }: { context: LogContext } & Params['Placement']) {
  const { outline, pathway, checks } = context;
  const questions = unaskedIn(context.questions, checks);
  const { check, question, start, answer, finish } = usePlacement(context, moduleId);
  const go = useGo();
  const onward =
    next === 'session' && pathway
      ? { label: 'Start my session', onPress: () => go.instead('Session', { pathwayId: pathway.id }) }
      : undefined;

  if (finish.data) {
    const askedIds = finish.data.answers.map(({ conceptId }) => conceptId);
    const hasMore = questions.some(({ conceptId }) => !askedIds.includes(conceptId));
    return (
      <PlacementResult
        outline={outline}
        check={finish.data}
        done={onward ?? { label: 'Done', onPress: go.back }}
        onCheckMore={hasMore ? finish.reset : undefined}
      />
    );
  }
  if (check === undefined) return null;
  if (check && question && !finish.isPending) {
    return (
      <PlacementQuestion
        key={question.id}
        courseId={outline.id}
        question={question}
        number={check.answers.length + 1}
        seed={check.id}
        onAnswer={answer}
      />
    );
  }
  if (check || finish.isPending) {
    return (
      <Between instruction="Press See my result.">
        <ErrorNotice error={finish.error} />
        <EmptyState
          icon="flag"
          title="That was the last question"
          message="Your answers are ready to be counted."
        >
          <Button
            label="See my result"
            busy={finish.isPending}
            onPress={() => check && finish.mutate(check)}
          />
        </EmptyState>
      </Between>
    );
  }
  const { title } = outline.modules.find(({ id }) => id === moduleId) ?? outline;
  if (questions.length > 0) return <PlacementIntro subject={title} onStart={start} />;
  return (
    <Between instruction="Press Go back.">
      <EmptyState
        icon="checkmark-done"
        title="Nothing to check"
        message="There are no new questions about skills that you still need to learn."
        action={{ label: 'Go back', onPress: go.back }}
      />
    </Between>
  );
}

function Between({ instruction, children }: { instruction: string; children: ReactNode }) {
  return (
    <Screen back title={PLACEMENT_TITLE} instruction={instruction}>
      {children}
    </Screen>
  );
}
