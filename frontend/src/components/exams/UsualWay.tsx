import { toggled } from '@stepwell/domain/core/lists';
import { bulleted } from '@stepwell/domain/core/wording';
import { usualWayOf } from '@stepwell/domain/exams/usualWay';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTeachingPlan } from '../../hooks/adaptation/useTeachingPlan';
import { useProfile } from '../../hooks/profile/useProfile';
import { shareFile } from '../../services/device/share';
import { useTheme } from '../../theme/useTheme';
import { Button } from '../kit/Button';
import { Choice } from '../kit/Choice';
import { ErrorNotice } from '../kit/Notice';
import { Section } from '../kit/Section';

const TITLE = 'How I usually work';
const FOOTNOTE =
  'These are my own settings in the Stepwell learning app. They are not an assessment or a diagnosis.';

/** A summary for an exam centre. The learner chooses each line, and who gets it. */
export function UsualWay({ examTitle }: { examTitle: string }) {
  const lines = usualWayOf(useTeachingPlan(), useTheme().textScale, useProfile().mockChoices);
  const [leftOut, setLeftOut] = useState<string[]>([]);
  const chosen = lines.filter((line) => !leftOut.includes(line));
  const sharing = useMutation({
    mutationFn: () =>
      shareFile({
        name: `${TITLE}.txt`,
        mime: 'text/plain',
        content: [TITLE, `I am preparing for: ${examTitle}`, bulleted(chosen), FOOTNOTE].join('\n\n'),
      }),
  });
  return (
    <Section
      title={TITLE}
      detail={
        lines.length > 0
          ? 'Tick what you want your centre to know. Nobody sees it unless you share it.'
          : 'If you use adjustments, or sit a mock with extra time, a summary for your centre will be here.'
      }
    >
      {lines.map((line) => (
        <Choice
          key={line}
          role="checkbox"
          title={line}
          selected={chosen.includes(line)}
          onPress={() => setLeftOut(toggled(leftOut, line))}
        />
      ))}
      <ErrorNotice error={sharing.error} />
      {lines.length > 0 && (
        <Button
          kind="secondary"
          icon="share-outline"
          label="Share this summary"
          disabled={chosen.length === 0}
          busy={sharing.isPending}
          onPress={() => sharing.mutate()}
        />
      )}
    </Section>
  );
}
