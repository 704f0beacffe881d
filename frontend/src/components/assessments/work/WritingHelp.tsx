import { MAX_TEXT_LENGTH } from '@stepwell/domain/assessments/attempt';
import type { BriefOf } from '@stepwell/domain/assessments/brief';
import { MAX_PLAN_NOTE_LENGTH } from '@stepwell/domain/assessments/scenarioDrafts';
import { useState } from 'react';
import { useWritingPlan } from '../../../hooks/assessments/useDrafts';
import { useEditable } from '../../../hooks/assessments/useEditable';
import type { AssessmentKey } from '../../../navigation/params';
import { space } from '../../../theme/metrics';
import { ListCard } from '../../kit/Card';
import { Chip } from '../../kit/Chip';
import { FoldingRow } from '../../kit/FoldingRow';
import { Row, Stack } from '../../kit/Layout';
import { Text } from '../../kit/Text';
import { DictationField } from '../../voice/DictationField';

export function aimOf({ words: [fewest, most], spoken }: BriefOf<'writing'>): string {
  const aim = `Aim for ${fewest} to ${most} words.`;
  return spoken
    ? `Press the microphone and say it aloud, or type it. Only your words are marked. ${aim}`
    : aim;
}

/** A box of notes for each prompt of a plan. */
export function WritingPlan({ ids, prompts }: { ids: AssessmentKey; prompts: string[] }) {
  const [open, setOpen] = useState(false);
  const [plan, edit] = useEditable(
    () => ({ id: ids.assessmentId, notes: prompts.map(() => '') }),
    useWritingPlan(ids),
  );
  const notes = prompts.map((_, place) => plan.notes[place] ?? '');
  const written = notes.filter((note) => note.trim()).length;
  return (
    <ListCard>
      <FoldingRow
        icon="map"
        hue="teal"
        title="Make a plan first"
        detail={
          written > 0
            ? `${written} of ${prompts.length} notes made`
            : 'A few words for each question. It is not marked.'
        }
        open={open}
        onChange={setOpen}
      />
      {open && (
        <Stack gap="lg" style={{ padding: space.lg }}>
          {prompts.map((prompt, place) => (
            <DictationField
              key={prompt}
              label={prompt}
              lines={2}
              maxLength={MAX_PLAN_NOTE_LENGTH}
              value={notes[place] ?? ''}
              onChangeText={(text) => edit({ notes: notes.map((note, at) => (at === place ? text : note)) })}
            />
          ))}
        </Stack>
      )}
    </ListCard>
  );
}

interface StartersProps {
  starters: string[];
  text: string;
  onChange: (text: string) => void;
}

export function SentenceStarters({ starters, text, onChange }: StartersProps) {
  const withStarter = (starter: string) => `${text}${/\S$/.test(text) ? ' ' : ''}${starter} `;
  return (
    <Stack gap="sm">
      <Text variant="small" tone="quiet">
        Press a sentence starter to add it to the end.
      </Text>
      <Row wrap gap="sm">
        {starters.map((starter) => (
          <Chip
            key={starter}
            icon="add"
            label={`${starter.replace(/[,.]$/, '')}…`}
            disabled={withStarter(starter).length > MAX_TEXT_LENGTH}
            onPress={() => onChange(withStarter(starter))}
          />
        ))}
      </Row>
    </Stack>
  );
}
