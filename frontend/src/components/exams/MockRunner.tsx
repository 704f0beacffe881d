import { factLine } from '@stepwell/domain/core/wording';
import type { MockDraft } from '@stepwell/domain/exams/mockDraft';
import { spokenQuestion } from '@stepwell/domain/questions/spoken';
import { useEffect, useRef } from 'react';
import type { ScrollView } from 'react-native';
import { useMockRun } from '../../hooks/exams/useMockRun';
import { QuizBar } from '../assessments/quiz/QuizBar';
import { QuizOverview } from '../assessments/quiz/QuizOverview';
import { Button } from '../kit/Button';
import { Chip } from '../kit/Chip';
import { IconButton } from '../kit/IconButton';
import { Row } from '../kit/Layout';
import { ErrorNotice } from '../kit/Notice';
import { AnswerForm } from '../questions/AnswerForm';
import { Screen } from '../shell/Screen';
import { MockPause } from './MockPause';
import { MockTexts } from './MockTexts';
import { MockTools } from './MockTools';
import type { MockContext } from './WithExam';

export function MockRunner({ livePathway, part, opened }: MockContext & { opened: MockDraft }) {
  const run = useMockRun(livePathway, opened);
  const { questions, secondsLeft, goTo } = run;
  const { place, timer, sections, handedIn } = run.draft;
  const current = questions[place];
  const scroll = useRef<ScrollView>(null);
  useEffect(() => void scroll.current?.scrollTo({ y: 0, animated: false }), [place]);

  if (timer && 'msLeft' in timer) return <MockPause run={run} msLeft={timer.msLeft} />;
  if (secondsLeft === 0) return <MockPause run={run} msLeft={0} />;

  const main = current
    ? { label: questions[place + 1] ? 'Next' : 'Review answers', onPress: () => goTo(place + 1) }
    : { label: 'Hand in', busy: run.busy, onPress: run.handIn };
  const review = () => goTo(questions.length);
  return (
    <Screen
      title={sections.length > 1 ? `Section ${handedIn + 1} of ${sections.length}` : 'Mock paper'}
      instruction={
        current
          ? 'Answer, then press Next. Press Flag on a question that you want to come back to.'
          : 'Press a number to change that answer. Then press Hand in. You cannot change them afterwards.'
      }
      speech={current && spokenQuestion(current.shown)}
      autoplay={part.readAloud}
      back
      action={current && <IconButton label="See all questions" icon="grid-outline" onPress={review} />}
      scrollRef={scroll}
      footer={
        <>
          <ErrorNotice error={run.error} />
          <Row gap="sm">
            {place > 0 && (
              <IconButton
                label="Previous question"
                icon="arrow-back"
                hue="accent"
                onPress={() => goTo(place - 1)}
              />
            )}
            <Button style={{ flex: 1 }} {...main} />
          </Row>
        </>
      }
    >
      <QuizBar
        heading={
          current
            ? factLine(
                `Question ${place + 1} of ${questions.length}`,
                part.calculator === false && 'no calculator',
              )
            : 'Check before you hand in'
        }
        answeredShare={questions.filter(({ answered }) => answered).length / Math.max(1, questions.length)}
        secondsLeft={secondsLeft}
      >
        {current && (
          <Chip
            label="Flag"
            role="checkbox"
            icon="flag-outline"
            selected={current.flagged}
            onPress={() => run.toggleFlag(current.id)}
          />
        )}
      </QuizBar>
      {current ? (
        <>
          <MockTexts sections={sections} />
          <AnswerForm
            question={current.shown}
            response={current.response}
            calculator={part.calculator}
            onChange={(response) => run.answer(current.id, response)}
            onSubmit={main.onPress}
          />
          <MockTools key={current.id} run={run} questionId={current.id} />
        </>
      ) : (
        <QuizOverview questions={questions} onOpen={goTo} locked={false} />
      )}
    </Screen>
  );
}
