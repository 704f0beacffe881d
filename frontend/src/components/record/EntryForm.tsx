import {
  ENTRY_FILE_PREFIX,
  entryProblems,
  MAX_ENTRY_TITLE_LENGTH,
  MOST_TIES,
  type EntryDraft,
} from '@stepwell/domain/assessments/evidenceEntry';
import { toggled } from '@stepwell/domain/core/lists';
import type { LivePathway } from '@stepwell/domain/pathways/livePathway';
import { useState, type ReactNode } from 'react';
import type { useDraft } from '../../hooks/app/useDraft';
import { useServices } from '../../hooks/app/useServices';
import { useEditable } from '../../hooks/assessments/useEditable';
import { useEvidence } from '../../hooks/assessments/useEvidence';
import { useCoverage, type CoverageKind } from '../../hooks/record/useCoverage';
import { useAddEntry } from '../../hooks/record/useEvidenceEntries';
import { useGo } from '../../navigation/useGo';
import { EvidenceAdvice, EvidenceBox } from '../assessments/evidence/EvidenceBox';
import { Button } from '../kit/Button';
import { Card } from '../kit/Card';
import { Choice } from '../kit/Choice';
import { Stack } from '../kit/Layout';
import { ErrorNotice, Notice } from '../kit/Notice';
import { Section } from '../kit/Section';
import { useToast } from '../kit/Toast';
import { TopicTicks } from '../selfStudy/TopicList';
import { Screen } from '../shell/Screen';
import { DictationField } from '../voice/DictationField';
import { SkillsOrStandards } from './CoverageGrid';

interface EntryFormProps {
  livePathway: LivePathway;
  stored: ReturnType<typeof useDraft<EntryDraft>>;
  /** The entries that are already in the record. */
  savedIds: string[];
  /** Names the goal, and offers another. */
  heading: ReactNode;
}

export function EntryForm({ livePathway, stored, savedIds, heading }: EntryFormProps) {
  const go = useGo();
  const toast = useToast();
  const { newId } = useServices();
  const [draft, edit] = useEditable<EntryDraft>(
    () =>
      stored.draft && !savedIds.includes(stored.draft.id)
        ? stored.draft
        : { id: newId(), title: '', evidence: [], skillIds: [], standardIds: [] },
    stored,
  );
  const editor = useEvidence(draft, edit, [], ENTRY_FILE_PREFIX);
  const coverage = useCoverage(livePathway);
  const adding = useAddEntry(livePathway.pathway.id);
  const [kind, setKind] = useState<CoverageKind>('skills');
  const [tried, setTried] = useState(false);
  const field = kind === 'skills' ? 'skillIds' : 'standardIds';
  const problems = entryProblems(draft);
  const skills = livePathway.outline.modules.flatMap(({ title, concepts }) =>
    concepts.map(({ id, label }) => ({ id, label, moduleTitle: title })),
  );

  function tie(id: string) {
    const ids = toggled(draft[field], id);
    if (ids.length > MOST_TIES) toast.show(`You can tick up to ${MOST_TIES} ${kind}.`);
    else edit({ [field]: ids });
  }
  const choiceFor = ({ id, label }: { id: string; label: string }) => (
    <Choice
      key={id}
      role="checkbox"
      title={label}
      selected={draft[field].includes(id)}
      onPress={() => tie(id)}
    />
  );
  function save() {
    setTried(true);
    if (problems.length > 0) return;
    adding.mutate(draft, {
      onSuccess() {
        go.backTo('Record');
        void stored.save(null);
      },
    });
  }

  return (
    <Screen
      title="Add evidence"
      instruction="Say what you did. Add a photo, a PDF or a note. Tick what it is evidence of. Then press Add to my record."
      back
      footer={
        <>
          {tried && problems[0] && <Notice kind="warning" message={problems[0]} />}
          <ErrorNotice error={adding.error} />
          <Button
            label="Add to my record"
            busy={adding.isPending || adding.isSuccess || editor.busyOn !== undefined}
            onPress={save}
          />
        </>
      }
    >
      {heading}
      <DictationField
        label="What did you do?"
        hint="At work, at college or at home"
        maxLength={MAX_ENTRY_TITLE_LENGTH}
        value={draft.title}
        onChangeText={(title) => edit({ title })}
      />
      <Section title="Your evidence" detail="Nobody marks it. You choose whether to share it.">
        <Card>
          <EvidenceBox editor={editor} />
        </Card>
        <EvidenceAdvice />
      </Section>
      <Section title="What is it evidence of?" detail="Tick one or more.">
        {coverage.standards.length > 0 && <SkillsOrStandards value={kind} onChange={setKind} />}
        {kind === 'skills' ? (
          <TopicTicks
            topics={skills}
            firstId={draft.skillIds[0] ?? skills[0]?.id}
            tickedIds={draft.skillIds}
            choiceFor={choiceFor}
          />
        ) : (
          <Stack gap="sm">{coverage.standards.map(choiceFor)}</Stack>
        )}
      </Section>
    </Screen>
  );
}
