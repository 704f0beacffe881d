import { percentOf } from '@stepwell/domain/assessments/score';
import { dayInWords } from '@stepwell/domain/core/dateWords';
import { Failure } from '@stepwell/domain/core/failure';
import { countOf, factLine } from '@stepwell/domain/core/wording';
import { drawPaper } from '@stepwell/domain/exams/drawPaper';
import { mockBanksOf, mockMinutesOf } from '@stepwell/domain/exams/exam';
import { startMock } from '@stepwell/domain/exams/mockDraft';
import { roundsIn, scoreOf } from '@stepwell/domain/exams/results';
import type { MockChoices } from '@stepwell/domain/profile/mockChoices';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useServices } from '../../hooks/app/useServices';
import { useCourseParts } from '../../hooks/courses/useCourseParts';
import { useMockDraft } from '../../hooks/exams/useMockDrafts';
import { useProfile, useSaveProfile } from '../../hooks/profile/useProfile';
import { useGo } from '../../navigation/useGo';
import { TimerChoices } from '../assessments/intro/QuizChoices';
import { Bullets } from '../kit/Bullets';
import { Button } from '../kit/Button';
import { ListCard } from '../kit/Card';
import { ListRow } from '../kit/ListRow';
import { ErrorNotice, Notice } from '../kit/Notice';
import { Section } from '../kit/Section';
import { SwitchRow } from '../kit/SwitchRow';
import { Screen } from '../shell/Screen';
import { calculatorRule } from './examWords';
import { PaperHeading } from './PaperHeading';
import type { MockContext } from './WithExam';

const NO_QUESTIONS = 'These questions need a newer version of Stepwell. Update the app, then try again.';

function pointsAbout({ part }: MockContext): string[] {
  return [
    'The questions are AI-written, to the shape of the real paper.',
    'There are no hints. You can flag a question and come back.',
    part.calculator !== undefined && 'Where a question asks for your steps, they earn marks too.',
    !part.readAloud && 'In the real exam, no person can read this paper to you.',
    part.note,
  ].filter((point) => typeof point === 'string');
}

function EarlierMocks({ livePathway: { pathway, progress, today }, part }: MockContext) {
  const go = useGo();
  const results = (progress.mocks ?? []).filter(({ partId }) => partId === part.id).reverse();
  if (results.length === 0) return null;
  return (
    <Section title="Your earlier mocks">
      <ListCard>
        {results.map((result) => {
          const { paperId, date, minutesLeft } = result;
          const { marks, outOf } = scoreOf(result);
          return (
            <ListRow
              key={paperId}
              icon="stats-chart"
              title={`${percentOf(marks, outOf)}% · ${marks} of ${countOf(outOf, 'mark')}`}
              detail={factLine(dayInWords(date, today), minutesLeft > 0 && 'not finished')}
              onPress={() => go.to('MockResult', { pathwayId: pathway.id, partId: part.id, paperId })}
            />
          );
        })}
      </ListCard>
    </Section>
  );
}

export function MockIntro(context: MockContext) {
  const { livePathway, exam, part } = context;
  const { pathway, outline, concepts, sessionMinutes } = livePathway;
  const { newId } = useServices();
  const keys = mockBanksOf(exam);
  const banks = useCourseParts(outline.id, keys);
  const paper = useMockDraft({ pathwayId: pathway.id, partId: part.id });
  const { mockChoices } = useProfile();
  const saveProfile = useSaveProfile();
  const [changes, setChanges] = useState<Partial<MockChoices>>({});
  const change = (more: Partial<MockChoices>) => setChanges({ ...changes, ...more });
  const minutes = mockMinutesOf(part);
  const choices = {
    inSections: sessionMinutes < minutes,
    timed: false,
    extraPercent: 0,
    ...mockChoices,
    ...changes,
  };
  const facts = factLine(countOf(part.mockMarks, 'mark'), countOf(minutes, 'minute'), calculatorRule(part));

  const starting = useMutation({
    async mutationFn() {
      const id = newId();
      const askedIds = keys.flatMap((key) => concepts[key.id]?.unseen?.mockIds ?? []);
      const order = { exam, part, askedIds, key: id, sector: pathway.sector ?? null, mayRepeat: true };
      const questions = drawPaper({ ...order, banks: banks.data ?? [] });
      if (questions.length === 0) throw new Failure('invalid', NO_QUESTIONS);
      await saveProfile({ mockChoices: choices });
      await paper.save(startMock({ id, part, questions, askedIds, now: Date.now() }, choices));
    },
  });

  return (
    <Screen
      title="Mock paper"
      instruction="Choose how you want to sit this paper. Then press Start mock paper."
      speech={[exam.title, part.title, facts, ...pointsAbout(context)].join('\n')}
      back
      footer={
        <>
          <ErrorNotice error={starting.error} />
          <Button
            label="Start mock paper"
            icon="play"
            busy={starting.isPending || (!banks.data && !banks.error)}
            disabled={!banks.data}
            onPress={() => starting.mutate()}
          />
        </>
      }
    >
      <PaperHeading livePathway={livePathway} label={exam.title} title={part.title} facts={facts} />
      <ErrorNotice error={banks.error} onRetry={banks.refetch} />
      {part.mockMarks !== part.marks && (
        <Notice message={`This mock is shorter than the real paper, which has ${part.marks} marks.`} />
      )}
      <Bullets icon="checkmark-circle" items={pointsAbout(context)} />
      <Section title="Make it suit you">
        <ListCard>
          {roundsIn(minutes) > 1 && (
            <SwitchRow
              icon="layers"
              hue="teal"
              title="About ten minutes at a time"
              detail="Hand in one short section, and do the next when you like."
              value={choices.inSections}
              onChange={(inSections) => change({ inSections })}
            />
          )}
          <TimerChoices minutes={minutes} options={choices} onChange={change} />
        </ListCard>
      </Section>
      <EarlierMocks {...context} />
    </Screen>
  );
}
