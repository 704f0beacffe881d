import { CARE_STANDARDS, ONLY_AN_EMPLOYER, standardName } from '@stepwell/domain/teams/careStandards';
import { signedOffStandards, type ObservationRow } from '@stepwell/domain/teams/observation';
import { describeSignOff } from '@stepwell/domain/teams/inspection';
import { useState } from 'react';
import { ListCard } from '../../kit/Card';
import { FoldingRow } from '../../kit/FoldingRow';
import { Icon } from '../../kit/Icon';
import { ListRow } from '../../kit/ListRow';

/** Which of the standards one person has had signed off. */
export function StandardsCard({ observations }: { observations: ObservationRow[] }) {
  const [open, setOpen] = useState(false);
  const signedOff = signedOffStandards(observations);
  return (
    <ListCard>
      <FoldingRow
        icon="shield-checkmark"
        hue="good"
        title={`${signedOff.length} of ${CARE_STANDARDS.length} standards signed off`}
        detail={ONLY_AN_EMPLOYER}
        open={open}
        onChange={setOpen}
      />
      {open &&
        CARE_STANDARDS.map((number) => {
          const signed = signedOff.find(({ standard }) => standard === number)?.signed;
          return (
            <ListRow
              key={number}
              leading={
                <Icon
                  name={signed ? 'checkmark-circle' : 'ellipse-outline'}
                  size={24}
                  tone={signed ? 'good' : 'quiet'}
                />
              }
              title={standardName(number)}
              detail={signed ? describeSignOff({ signed }) : 'Not signed off yet'}
            />
          );
        })}
    </ListCard>
  );
}
