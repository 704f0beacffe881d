import type { Stage, StagedBrief } from '@stepwell/domain/assessments/brief';
import { askedAt, offeredAt } from '@stepwell/domain/assessments/stages';
import { describeDiagram } from '@stepwell/domain/diagrams/diagram';
import { useEffect, useRef, useState } from 'react';
import { View, type ScrollView } from 'react-native';
import type { AssessmentContext } from '../../../hooks/assessments/useAssessment';
import { useStagedRun } from '../../../hooks/assessments/useStagedRun';
import { DiagramView } from '../../diagrams/DiagramView';
import { Appear } from '../../kit/Appear';
import { Button } from '../../kit/Button';
import { Card } from '../../kit/Card';
import { Icon } from '../../kit/Icon';
import { Row, Stack } from '../../kit/Layout';
import { ErrorNotice } from '../../kit/Notice';
import { Text } from '../../kit/Text';
import { useFocusOnArrival } from '../../kit/useFocusOnArrival';
import { Markdown } from '../../markdown/Markdown';
import { OptionCard } from '../../questions/OptionCard';
import { ReportMistake } from '../../questions/ReportMistake';
import { Screen } from '../../shell/Screen';
import { Consequence, spokenConsequence } from '../Consequence';
import { CHOICE_LOOKS } from './choiceLooks';

const BADGES = 'ABCD';

function spokenStage(stage: Stage, attemptId: string): string[] {
  return [
    stage.text,
    ...(stage.diagram ? [describeDiagram(stage.diagram)] : []),
    askedAt(stage),
    ...offeredAt(stage, attemptId).map(({ text }, place) => `${BADGES[place]}: ${text}`),
  ];
}

/** Where a scenario is played: a decision, then what follows from it, until it ends. */
export function StagedRunner({ context, brief }: { context: AssessmentContext; brief: StagedBrief }) {
  const { id, made, ahead, justMade, ...run } = useStagedRun(context, brief);
  const [picked, setPicked] = useState<string | null>(null);
  const stage = justMade ? undefined : ahead;
  const heading = stage ? `Decision ${made.length + 1}` : `After decision ${made.length}`;
  const start = useFocusOnArrival(heading);
  const scroll = useRef<ScrollView>(null);
  useEffect(() => void scroll.current?.scrollTo({ y: 0, animated: false }), [heading]);

  function decide() {
    if (picked) run.decide(picked);
    setPicked(null);
  }
  const opening = made.length === 0 ? [brief.situation] : [];

  return (
    <Screen
      title="Scenario"
      instruction={
        stage
          ? 'Choose one action. Then press Do this.'
          : 'Read what happened. Then press the button at the bottom.'
      }
      speech={
        stage
          ? [...opening, ...spokenStage(stage, id)].join('\n')
          : justMade && spokenConsequence(justMade.choice)
      }
      autoplay
      back
      scrollRef={scroll}
      footer={
        <>
          <ErrorNotice error={run.error} />
          {stage ? (
            <Button label="Do this" disabled={!picked} onPress={decide} />
          ) : (
            <Button label={ahead ? 'Carry on' : 'See my result'} busy={run.busy} onPress={run.carryOn} />
          )}
        </>
      }
    >
      <Row wrap gap="sm" justify="space-between">
        <View ref={start} collapsable={false} tabIndex={-1} aria-live="polite">
          <Text variant="label" tone="quiet" level={2}>
            {heading}
          </Text>
        </View>
        <Row wrap gap="xs">
          {made.map(({ stage: { id: key }, choice }) => (
            <Icon
              key={key}
              name={CHOICE_LOOKS[choice.kind].icon}
              size={20}
              tone={CHOICE_LOOKS[choice.kind].hue}
            />
          ))}
          {stage && <Icon name="ellipse-outline" size={20} tone="quiet" />}
        </Row>
      </Row>
      {justMade && (
        <Appear key={heading}>
          <Stack gap="lg">
            <Markdown text={justMade.stage.text} variant="body" />
            <Card>
              <Consequence {...justMade.choice} />
            </Card>
          </Stack>
        </Appear>
      )}
      {stage && (
        <>
          <Markdown text={[...opening, stage.text].join('\n\n')} variant="lesson" />
          {stage.diagram && <DiagramView diagram={stage.diagram} />}
          <Text variant="subheading" level={3}>
            {askedAt(stage)}
          </Text>
          <Stack gap="sm" role="radiogroup" aria-label={askedAt(stage)}>
            {offeredAt(stage, id).map((choice, place) => (
              <OptionCard
                key={choice.id}
                role="radio"
                badge={BADGES.charAt(place)}
                text={choice.text}
                chosen={picked === choice.id}
                onPress={() => setPicked(choice.id)}
              />
            ))}
          </Stack>
        </>
      )}
      <ReportMistake courseId={context.livePathway.outline.id} part={{ kind: 'brief', id: brief.id }} />
    </Screen>
  );
}
