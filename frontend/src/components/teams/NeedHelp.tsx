import { countOf } from '@stepwell/domain/core/wording';
import { needHelpView } from '@stepwell/domain/teams/reviewViews';
import { useState } from 'react';
import { useTeamView } from '../../hooks/teams/useTeamView';
import { ListCard } from '../kit/Card';
import { ListRow } from '../kit/ListRow';
import { Notice } from '../kit/Notice';
import { Sheet } from '../kit/Sheet';
import { Text } from '../kit/Text';
import { Initials } from './Initials';

const ADVICE =
  'Their wait between tries grows, up to a week. Ask what would help, such as going through the topic together, a quieter place or a later due date.';

/** Tells a manager who has tried a quiz three times with no pass. It goes when they pass. */
export function NeedHelp({ teamId }: { teamId: string }) {
  const [open, setOpen] = useState(false);
  const { rows = [], more } = useTeamView(needHelpView, { view: 'needHelp', teamId }).data ?? {};
  const [first] = rows;
  if (!first) return null;
  const who = more || rows.some(({ uid }) => uid !== first.uid) ? 'Some people have' : `${first.name} has`;
  return (
    <>
      <Notice
        kind="warning"
        icon="hand-left"
        message={`${who} tried a quiz at least three times, and may need help.`}
        action={{ label: 'See how to help', onPress: () => setOpen(true) }}
      />
      {open && (
        <Sheet title="May need help" onClose={() => setOpen(false)}>
          <Text tone="quiet">{ADVICE}</Text>
          <ListCard>
            {rows.map(({ name, goalTitle, title, attempts }, place) => (
              <ListRow
                key={place}
                leading={<Initials name={name} />}
                title={name}
                detail={`${title} · ${countOf(attempts, 'attempt')}\n${goalTitle}`}
              />
            ))}
          </ListCard>
          {more && (
            <Text variant="small" tone="quiet">
              There are more. Sort the dashboard by attempts to find them.
            </Text>
          )}
        </Sheet>
      )}
    </>
  );
}
