import { countOf, factLine } from '@stepwell/domain/core/wording';
import { nextTaskIds, startWritingPaper, type WritingPaper } from '@stepwell/domain/exams/writingPaper';
import type { MockChoices } from '@stepwell/domain/profile/mockChoices';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useServices } from '../../../hooks/app/useServices';
import { useWritingPaperDraft } from '../../../hooks/exams/useMockDrafts';
import { useWritingBriefs } from '../../../hooks/exams/useWritingPaper';
import { useProfile, useSaveProfile } from '../../../hooks/profile/useProfile';
import { TimerChoices } from '../../assessments/intro/QuizChoices';
import { Bullets } from '../../kit/Bullets';
import { Button } from '../../kit/Button';
import { ListCard } from '../../kit/Card';
import { ErrorNotice } from '../../kit/Notice';
import { Section } from '../../kit/Section';
import { SwitchRow } from '../../kit/SwitchRow';
import { Screen } from '../../shell/Screen';
import { PaperHeading } from '../PaperHeading';
import type { MockContext } from '../WithExam';

export function WritingIntro({ livePathway, exam, part, last }: MockContext & { last: WritingPaper | null }) {
  const { pathway, progress } = livePathway;
  const { newId } = useServices();
  const ids = nextTaskIds(part, (id) => progress.assessments[id]?.attempts ?? 0, last);
  const briefs = useWritingBriefs(livePathway, ids);
  const paper = useWritingPaperDraft({ pathwayId: pathway.id, partId: part.id });
  const { mockChoices } = useProfile();
  const saveProfile = useSaveProfile();
  const [changes, setChanges] = useState<Partial<MockChoices>>({});
  const [withHelp, setWithHelp] = useState(false);
  const { timed = false, extraPercent = 0 } = { ...mockChoices, ...changes };
  const facts = factLine(countOf(ids.length, 'task'), countOf(part.minutes, 'minute'));
  const points = [
    'The tasks are AI-written, to the shape of the real paper.',
    ...(part.note ? [part.note] : []),
    pathway.assignment
      ? 'This course is assigned, so your manager can read what you hand in. No examiner marks it.'
      : 'An AI or you will mark it, not an examiner.',
  ];

  const starting = useMutation({
    async mutationFn() {
      await saveProfile({ mockChoices: { timed, extraPercent } });
      const start = { id: newId(), part, briefs: briefs.data ?? [], now: Date.now() };
      await paper.save(startWritingPaper(start, { timed, extraPercent, withHelp }));
    },
  });

  return (
    <Screen
      title="Mock paper"
      instruction="Choose how you want to sit this paper. Then press Start mock paper."
      speech={[exam.title, part.title, facts, ...points].join('\n')}
      back
      footer={
        <>
          <ErrorNotice error={starting.error} />
          <Button
            label="Start mock paper"
            icon="play"
            busy={starting.isPending || (!briefs.data && !briefs.error)}
            disabled={!briefs.data?.length}
            onPress={() => starting.mutate()}
          />
        </>
      }
    >
      <PaperHeading livePathway={livePathway} label={exam.title} title={part.title} facts={facts} />
      <ErrorNotice error={briefs.error} onRetry={briefs.refetch} />
      <Bullets icon="checkmark-circle" items={points} />
      <Section title="Make it suit you">
        <ListCard>
          <TimerChoices
            minutes={part.minutes}
            options={{ timed, extraPercent }}
            onChange={(more) => setChanges({ ...changes, ...more })}
          />
          <SwitchRow
            icon="map"
            hue="teal"
            title="Writing help"
            detail="Plan prompts, sentence starters and your spellchecker. The real paper has none of these."
            value={withHelp}
            onChange={setWithHelp}
          />
        </ListCard>
      </Section>
    </Screen>
  );
}
