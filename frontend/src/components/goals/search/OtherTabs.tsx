import type { SearchTab } from '@stepwell/domain/search/contract';
import type { Search } from '../../../hooks/goals/useSearch';
import { Chip } from '../../kit/Chip';
import { Row } from '../../kit/Layout';

/** Offers the same words to the other tabs, since a job's name is often typed under Qualifications. */
export function OtherTabs({
  search: { terms, change },
  tabs,
}: {
  search: Search;
  tabs: readonly SearchTab[];
}) {
  return (
    <Row wrap gap="sm" justify="center">
      {tabs
        .filter((tab) => tab !== terms.tab)
        .map((tab) => (
          <Chip key={tab} icon="search" label={`Look in ${tab}`} onPress={() => change({ tab })} />
        ))}
    </Row>
  );
}
