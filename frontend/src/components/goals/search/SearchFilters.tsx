import { LEVEL_IN_PLAIN_WORDS, levelName, LEVELS } from '@stepwell/domain/catalogue/levels';
import { sectorName, SECTORS } from '@stepwell/domain/catalogue/sectors';
import { useState } from 'react';
import type { Search } from '../../../hooks/goals/useSearch';
import { Button } from '../../kit/Button';
import { ListCard } from '../../kit/Card';
import { Chip } from '../../kit/Chip';
import { Row } from '../../kit/Layout';
import { Sheet } from '../../kit/Sheet';
import { SwitchRow } from '../../kit/SwitchRow';
import { ChoiceSheet } from '../../kit/ChoiceSheet';
import { sectorLook } from '../sectorLooks';

const ANY_LEVEL = 'Any level';
const ANY_SECTOR = 'Any sector';

const LEVEL_OPTIONS = [
  { value: null, title: ANY_LEVEL },
  // Levels 1 and 2 each include level 1/2, so it needs no filter of its own.
  ...LEVELS.filter((level) => level !== '1/2').map((value) => ({
    value,
    title: levelName(value),
    detail: LEVEL_IN_PLAIN_WORDS[value],
  })),
];

const SECTOR_OPTIONS = [
  { value: null, title: ANY_SECTOR, icon: 'apps', hue: 'neutral' } as const,
  ...SECTORS.map(({ code, name }) => ({ value: code, title: name, ...sectorLook(code) })),
];

export function SearchFilters({ search: { terms, change } }: { search: Search }) {
  const [open, setOpen] = useState<'level' | 'sector' | 'more' | null>(null);
  const { tab, level, sector, includeWithdrawn, includeEndPoint } = terms;
  const extras = Number(includeWithdrawn) + Number(includeEndPoint);
  const close = () => setOpen(null);

  return (
    <Row wrap gap="sm">
      {tab !== 'skills' && (
        <Chip
          icon="chevron-down"
          label={level ? levelName(level) : 'Level'}
          selected={level !== null}
          onPress={() => setOpen('level')}
        />
      )}
      <Chip
        icon="chevron-down"
        label={sector ? sectorName(sector) : 'Sector'}
        selected={sector !== null}
        onPress={() => setOpen('sector')}
      />
      {tab === 'qualifications' && (
        <Chip
          label={extras > 0 ? `More (${extras})` : 'More'}
          selected={extras > 0}
          onPress={() => setOpen('more')}
        />
      )}
      {open === 'level' && (
        <ChoiceSheet
          title="Level"
          options={LEVEL_OPTIONS}
          value={level}
          onChange={(chosen) => change({ level: chosen })}
          onClose={close}
        />
      )}
      {open === 'sector' && (
        <ChoiceSheet
          title="Sector"
          options={SECTOR_OPTIONS}
          value={sector}
          onChange={(chosen) => change({ sector: chosen })}
          onClose={close}
        />
      )}
      {open === 'more' && (
        <Sheet title="Also show" onClose={close} footer={<Button label="Done" onPress={close} />}>
          <ListCard>
            <SwitchRow
              title="Withdrawn qualifications"
              detail="These no longer take new learners."
              value={includeWithdrawn}
              onChange={(on) => change({ includeWithdrawn: on })}
            />
            <SwitchRow
              title="End-point assessments"
              detail="These are the final tests of apprenticeships."
              value={includeEndPoint}
              onChange={(on) => change({ includeEndPoint: on })}
            />
          </ListCard>
        </Sheet>
      )}
    </Row>
  );
}
