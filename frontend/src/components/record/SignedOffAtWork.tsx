import { standardName } from '@stepwell/domain/teams/careStandards';
import { describeSignOff, describeSignOffs, OBSERVED_AT_WORK } from '@stepwell/domain/teams/inspection';
import type { SignOffs } from '@stepwell/domain/teams/observation';
import { ListCard } from '../kit/Card';
import { ListRow } from '../kit/ListRow';
import { Section } from '../kit/Section';

export function SignedOffAtWork({ signOffs }: { signOffs: SignOffs }) {
  return (
    <Section title={OBSERVED_AT_WORK} detail={describeSignOffs(signOffs)}>
      <ListCard>
        {signOffs.standards.map((signOff) => (
          <ListRow
            key={signOff.standard}
            icon="shield-checkmark"
            title={standardName(signOff.standard)}
            detail={describeSignOff(signOff)}
          />
        ))}
      </ListCard>
    </Section>
  );
}
