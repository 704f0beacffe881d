import { countOf } from '@stepwell/domain/core/wording';
import { statusSchema, type Status } from '@stepwell/domain/teams/standing';
import type { Dashboard, Sort } from '@stepwell/domain/teams/views';
import { STATUS_NAMES } from '@stepwell/domain/teams/words';
import { useState } from 'react';
import { ChoiceSheet } from '../../kit/ChoiceSheet';
import { Chip } from '../../kit/Chip';
import { Row } from '../../kit/Layout';
import { STATUS_LOOKS } from '../StatusTag';

export interface Arrangement {
  status: Status | null;
  sort: Sort;
  descending: boolean;
}

export interface Arranging {
  arrangement: Arrangement;
  onArrange: (changes: Partial<Arrangement>) => void;
  totals: Dashboard['totals'];
}

const FILTERS = [null, ...statusSchema.options];
const filterName = (status: Status | null) => (status ? STATUS_NAMES[status] : 'All');

const ORDERS = [
  { title: 'Name', sort: 'sortName', descending: false },
  { title: 'Least progress', sort: 'progress', descending: false },
  { title: 'Most progress', sort: 'progress', descending: true },
  { title: 'Highest score', sort: 'score', descending: true },
  { title: 'No score, then lowest', sort: 'score', descending: false },
  { title: 'Most attempts', sort: 'attempts', descending: true },
  { title: 'Latest to complete', sort: 'completedOn', descending: true },
] as const;

export function StatusChips({ arrangement, onArrange }: Arranging) {
  return (
    <Row gap="sm" role="radiogroup" aria-label="Filter by status">
      {FILTERS.map((status) => (
        <Chip
          key={status}
          role="radio"
          label={filterName(status)}
          selected={status === arrangement.status}
          onPress={() => onArrange({ status })}
        />
      ))}
    </Row>
  );
}

/** Cards have no column headings to press, so their filter and order each open a sheet. */
export function CardControls({ arrangement, onArrange, totals }: Arranging) {
  const [sheet, setSheet] = useState<'filter' | 'sort' | null>(null);
  const close = () => setSheet(null);
  const { status, sort, descending } = arrangement;
  const place = ORDERS.findIndex((order) => order.sort === sort && order.descending === descending);

  function orderBy(chosen: number) {
    const order = ORDERS[chosen] ?? ORDERS[0];
    onArrange({ sort: order.sort, descending: order.descending });
  }

  return (
    <>
      <Chip
        icon="funnel-outline"
        label={status ? `Filter: ${filterName(status)}` : 'Filter'}
        selected={status !== null}
        onPress={() => setSheet('filter')}
      />
      <Chip
        icon="swap-vertical"
        label={place > 0 ? `Sort: ${ORDERS[place]?.title}` : 'Sort'}
        selected={place !== 0}
        onPress={() => setSheet('sort')}
      />
      {sheet === 'filter' && (
        <ChoiceSheet
          title="Filter by status"
          options={FILTERS.map((value) => ({
            value,
            title: filterName(value),
            icon: 'people',
            ...(value && {
              ...STATUS_LOOKS[value],
              detail: countOf(totals[value], 'person', 'people'),
            }),
          }))}
          value={status}
          onChange={(chosen) => onArrange({ status: chosen })}
          onClose={close}
        />
      )}
      {sheet === 'sort' && (
        <ChoiceSheet
          title="Sort by"
          options={ORDERS.map(({ title }, value) => ({ title, value }))}
          value={place}
          onChange={orderBy}
          onClose={close}
        />
      )}
    </>
  );
}
