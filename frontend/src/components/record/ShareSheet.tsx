import type { Evidence } from '@stepwell/domain/assessments/evidence';
import type { GoalRecord } from '@stepwell/domain/assessments/record';
import {
  evidenceIn,
  resultsToShare,
  sharedRecord,
  USUAL_SHARING,
  type Sharing,
} from '@stepwell/domain/assessments/sharedRecord';
import { toggled } from '@stepwell/domain/core/lists';
import { factLine, shortened } from '@stepwell/domain/core/wording';
import type { RealResult } from '@stepwell/domain/routes/marks';
import { gradeInWords } from '@stepwell/domain/routes/words';
import { OBSERVED_AT_WORK } from '@stepwell/domain/teams/inspection';
import type { SignOffs } from '@stepwell/domain/teams/observation';
import { useState } from 'react';
import { useShareRecord } from '../../hooks/record/useRecord';
import { Button } from '../kit/Button';
import { ListCard } from '../kit/Card';
import { Choice } from '../kit/Choice';
import { ErrorNotice } from '../kit/Notice';
import { Section } from '../kit/Section';
import { Sheet } from '../kit/Sheet';
import { SwitchRow } from '../kit/SwitchRow';

function wordsFor(item: Evidence, from: string) {
  if (item.kind === 'note')
    return { icon: 'create', title: shortened(item.text, 120), detail: factLine('Note', from) } as const;
  return item.mime === 'application/pdf'
    ? ({ icon: 'document', title: item.name, detail: factLine('PDF, by name only', from) } as const)
    : ({ icon: 'image', title: item.name, detail: factLine('Photo', from) } as const);
}

/** The learner chooses what the PDF holds. */
export function ShareSheet({
  name,
  goals,
  results,
  signOffs,
  onClose,
}: {
  name: string;
  goals: GoalRecord[];
  results: RealResult[];
  signOffs: SignOffs[];
  onClose: () => void;
}) {
  const [sharing, setSharing] = useState(USUAL_SHARING);
  const [hiddenResults, setHiddenResults] = useState<string[]>([]);
  const chosenResults = results.filter(({ id }) => !hiddenResults.includes(id));
  const [hiddenTeams, setHiddenTeams] = useState<string[]>([]);
  const chosenSignOffs = signOffs.filter(({ teamId }) => !hiddenTeams.includes(teamId));
  const share = useShareRecord();
  const change = (changed: Partial<Sharing>) => setSharing({ ...sharing, ...changed });
  const chosen = resultsToShare(goals, sharing);
  const evidence = evidenceIn(chosen);
  const hasSelfMarked = goals.some(
    ({ passes, skills }) =>
      passes.some(({ basis }) => basis === 'selfMarked') ||
      skills.some(({ standing }) => standing === 'selfMarked'),
  );

  return (
    <Sheet
      title="What goes in the PDF?"
      onClose={onClose}
      footer={
        <>
          <ErrorNotice error={share.error} />
          <Button
            icon="share-outline"
            label="Make the PDF"
            disabled={chosen.length + chosenResults.length + chosenSignOffs.length === 0}
            busy={share.isPending}
            onPress={() =>
              share.mutate({
                name,
                goals: sharedRecord(goals, sharing),
                results: chosenResults,
                signOffs: chosenSignOffs,
              })
            }
          />
        </>
      }
    >
      <ListCard>
        {goals.map(({ pathwayId, title }) => (
          <SwitchRow
            key={pathwayId}
            title={title}
            detail="Its skills and passes"
            value={!sharing.hiddenPathwayIds.includes(pathwayId)}
            onChange={() => change({ hiddenPathwayIds: toggled(sharing.hiddenPathwayIds, pathwayId) })}
          />
        ))}
        {results.map(({ id, title, grade }) => (
          <SwitchRow
            key={id}
            title={title}
            detail={gradeInWords(grade)}
            value={!hiddenResults.includes(id)}
            onChange={() => setHiddenResults(toggled(hiddenResults, id))}
          />
        ))}
        {signOffs.map(({ teamId, teamName }) => (
          <SwitchRow
            key={teamId}
            title={OBSERVED_AT_WORK}
            detail={teamName}
            value={!hiddenTeams.includes(teamId)}
            onChange={() => setHiddenTeams(toggled(hiddenTeams, teamId))}
          />
        ))}
        <SwitchRow title="Scores" value={sharing.scores} onChange={(scores) => change({ scores })} />
        {hasSelfMarked && (
          <SwitchRow
            title="Self-marked work"
            value={sharing.selfMarked}
            onChange={(selfMarked) => change({ selfMarked })}
          />
        )}
      </ListCard>
      {evidence.length > 0 && (
        <Section title="Photos, files and notes" detail="Each stays private unless you tick it.">
          {evidence.map(({ item, from }) => (
            <Choice
              key={item.id}
              role="checkbox"
              {...wordsFor(item, from)}
              selected={sharing.evidenceIds.includes(item.id)}
              onPress={() => change({ evidenceIds: toggled(sharing.evidenceIds, item.id) })}
            />
          ))}
        </Section>
      )}
    </Sheet>
  );
}
