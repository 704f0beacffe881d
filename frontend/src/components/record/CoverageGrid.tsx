import { STANDING_NAMES, type Covered } from '@stepwell/domain/assessments/coverage';
import { countOf } from '@stepwell/domain/core/wording';
import { View } from 'react-native';
import type { CoverageKind } from '../../hooks/record/useCoverage';
import { STANDING_LOOKS } from '../goals/skills/SkillRow';
import { ListCard } from '../kit/Card';
import { IconTile } from '../kit/IconTile';
import { Row } from '../kit/Layout';
import { ListRow } from '../kit/ListRow';
import { Segmented } from '../kit/Segmented';
import { Tag } from '../kit/Tag';

const heldLook = (standing: keyof typeof STANDING_NAMES) => ({
  label: STANDING_NAMES[standing],
  icon: STANDING_LOOKS[standing].icon,
  hue: STANDING_LOOKS[standing].tone,
});

const LOOKS = {
  signedOff: heldLook('signedOff'),
  shown: heldLook('shown'),
  selfMarked: heldLook('selfMarked'),
  evidence: { label: 'Evidence only', icon: 'attach', hue: 'amber' },
  none: { label: 'Not covered', icon: 'ellipse-outline', hue: 'neutral' },
} as const;

const lookOf = ({ standing, entries }: Covered) => LOOKS[standing ?? (entries > 0 ? 'evidence' : 'none')];
const entriesInWords = (entries: number) => countOf(entries, 'evidence entry', 'evidence entries');

export const spokenCoverage = (rows: readonly Covered[]) =>
  rows.map((row) => [row.label, lookOf(row).label, row.how].filter(Boolean).join('. '));

/** A square for each row. The key beneath says the same in words. */
export function CoverageGrid({ rows }: { rows: readonly Covered[] }) {
  return (
    <>
      <View aria-hidden>
        <Row wrap gap="xs">
          {rows.map((row) => (
            <IconTile
              key={row.id}
              icon={lookOf(row).icon}
              hue={lookOf(row).hue}
              size={rows.length > 40 ? 26 : 40}
            />
          ))}
        </Row>
      </View>
      <Row wrap gap="sm">
        {Object.values(LOOKS).map((look) => {
          const count = rows.filter((row) => lookOf(row) === look).length;
          return count > 0 && <Tag key={look.label} {...look} label={`${look.label}: ${count}`} />;
        })}
      </Row>
    </>
  );
}

export function CoverageRows({ rows }: { rows: readonly Covered[] }) {
  return (
    <ListCard>
      {rows.map((row) => (
        <ListRow key={row.id} title={row.label} detail={row.how ?? undefined}>
          <Row wrap gap="sm">
            {(row.standing || row.entries === 0) && <Tag {...lookOf(row)} />}
            {row.entries > 0 && <Tag {...LOOKS.evidence} label={entriesInWords(row.entries)} />}
          </Row>
        </ListRow>
      ))}
    </ListCard>
  );
}

const KINDS = [
  { value: 'skills', label: 'Skills' },
  { value: 'standards', label: 'Standards' },
] as const;

export function SkillsOrStandards(props: { value: CoverageKind; onChange: (kind: CoverageKind) => void }) {
  return <Segmented label="List by" options={KINDS} {...props} />;
}
