import type { BriefOf } from '@stepwell/domain/assessments/brief';
import { taskInWords, wordCountOf } from '@stepwell/domain/assessments/completeness';
import { countOf, factLine } from '@stepwell/domain/core/wording';
import { isWritten, type WritingPaper } from '@stepwell/domain/exams/writingPaper';
import { Fragment, useEffect, useRef, useState } from 'react';
import type { ScrollView } from 'react-native';
import { useWritingRun } from '../../../hooks/exams/useWritingPaper';
import { QuizBar } from '../../assessments/quiz/QuizBar';
import { Answers } from '../../assessments/work/Answers';
import { TaskCard } from '../../assessments/work/TaskCard';
import { aimOf, SentenceStarters, WritingPlan } from '../../assessments/work/WritingHelp';
import { useAiQuestion } from '../../ai/AiQuestion';
import { Bullets } from '../../kit/Bullets';
import { Button } from '../../kit/Button';
import { Chip } from '../../kit/Chip';
import { ConfirmSheet } from '../../kit/ConfirmSheet';
import { IconButton } from '../../kit/IconButton';
import { Row } from '../../kit/Layout';
import { Text } from '../../kit/Text';
import { Screen } from '../../shell/Screen';
import { taskTitle } from '../examWords';
import { MockPause } from '../MockPause';
import type { MockContext } from '../WithExam';

interface WritingRunnerProps extends MockContext {
  opened: WritingPaper;
  briefs: BriefOf<'writing'>[];
}

export function WritingRunner({ livePathway, part, opened, briefs }: WritingRunnerProps) {
  const run = useWritingRun(livePathway, part.id, opened, briefs);
  const { tasks, place, timer, withHelp } = run.paper;
  const ai = useAiQuestion();
  const [confirming, setConfirming] = useState(false);
  const scroll = useRef<ScrollView>(null);
  useEffect(() => void scroll.current?.scrollTo({ y: 0, animated: false }), [place]);

  if (timer && 'msLeft' in timer) return <MockPause run={run} msLeft={timer.msLeft} />;
  if (run.secondsLeft === 0) return <MockPause run={run} msLeft={0} />;

  const task = tasks[place];
  const brief = briefs.find(({ id }) => id === task?.assessmentId);
  const main = tasks[place + 1]
    ? { label: 'Next task', onPress: () => run.goTo(place + 1) }
    : { label: 'Finish paper', onPress: () => setConfirming(true) };
  return (
    <Screen
      title="Mock paper"
      instruction={`Read the task. Type or speak your answer. Then press ${main.label}.`}
      speech={brief && [taskInWords(brief), aimOf(brief), ...(withHelp ? brief.plan : [])].join('\n')}
      autoplay={part.readAloud}
      back
      scrollRef={scroll}
      footer={
        <Row gap="sm">
          {place > 0 && (
            <IconButton
              label="Previous task"
              icon="arrow-back"
              hue="accent"
              onPress={() => run.goTo(place - 1)}
            />
          )}
          <Button style={{ flex: 1 }} {...main} />
        </Row>
      }
    >
      <QuizBar
        heading={factLine(`Task ${place + 1} of ${tasks.length}`, countOf(task?.outOf ?? 0, 'mark'))}
        answeredShare={tasks.filter(isWritten).length / tasks.length}
        secondsLeft={run.secondsLeft}
      >
        {timer && <Chip icon="cafe-outline" label="Take a break" onPress={run.takeBreak} />}
      </QuizBar>
      {task && brief && (
        <Fragment key={brief.id}>
          <TaskCard title={taskTitle(livePathway, brief.id)} brief={brief} />
          <Text tone="quiet">{aimOf(brief)}</Text>
          {withHelp && (
            <WritingPlan
              ids={{ pathwayId: livePathway.pathway.id, assessmentId: brief.id }}
              prompts={brief.plan}
            />
          )}
          <Answers
            prompts={['Your answer']}
            texts={[task.text]}
            noSpellchecker={!withHelp}
            onChange={([text = '']) => run.write(brief.id, text)}
          />
          {withHelp && (
            <SentenceStarters
              starters={brief.starters}
              text={task.text}
              onChange={(text) => run.write(brief.id, text)}
            />
          )}
        </Fragment>
      )}
      {ai.sheet}
      {confirming && !ai.sheet && (
        <ConfirmSheet
          title="Hand in this paper?"
          message="You cannot change the paper afterwards."
          confirmLabel="Hand in"
          busy={run.busy}
          error={run.error}
          onConfirm={() => ai.askIfNew(run.handIn)}
          onClose={() => setConfirming(false)}
        >
          <Bullets
            icon="create"
            items={tasks.map(
              (one, at) =>
                `Task ${at + 1}: ${isWritten(one) ? countOf(wordCountOf(one.text), 'word') : 'blank, so it earns no marks'}`,
            )}
          />
        </ConfirmSheet>
      )}
    </Screen>
  );
}
