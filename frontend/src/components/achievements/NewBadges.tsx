import { BADGE_CODES, BADGES } from '@stepwell/domain/achievements/badges';
import { ListCard } from '../kit/Card';
import { ListRow } from '../kit/ListRow';
import { Section } from '../kit/Section';
import { BadgeArt } from './BadgeArt';

export function NewBadges({ codes }: { codes: string[] }) {
  const earned = BADGE_CODES.filter((code) => codes.includes(code));
  if (earned.length === 0) return null;
  return (
    <Section title={earned.length === 1 ? 'New badge' : 'New badges'}>
      <ListCard>
        {earned.map((code) => (
          <ListRow
            key={code}
            leading={<BadgeArt code={code} earned size={56} />}
            title={BADGES[code].name}
            detail={BADGES[code].how}
          />
        ))}
      </ListCard>
    </Section>
  );
}
