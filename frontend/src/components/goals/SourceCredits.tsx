import { dateInWords } from '@stepwell/domain/core/dateWords';
import { useCatalogueOverview } from '../../hooks/goals/useCatalogue';
import { ListCard } from '../kit/Card';
import { Stack } from '../kit/Layout';
import { ListRow } from '../kit/ListRow';
import { Loadable } from '../kit/Loadable';
import { Tag } from '../kit/Tag';
import { Text } from '../kit/Text';
import { describeSize } from './goalWords';

/** The catalogue's size, and who published each of its sources, on what terms and when. */
export function SourceCredits() {
  return (
    <Loadable source={useCatalogueOverview()} skeleton={[48, 200]}>
      {({ counts, sources, importedOn }) => (
        <Stack>
          <Text tone="quiet">
            The catalogue has {describeSize(counts)}. It was last updated on{' '}
            {dateInWords(importedOn, 'withYear')}.
          </Text>
          <ListCard>
            {sources.map(({ name, publisher, terms, dated }) => (
              <ListRow key={name} title={name} detail={`${publisher}\n${terms}`}>
                <Tag
                  icon="calendar-outline"
                  label={`${dated ? 'Dated' : 'Added'} ${dateInWords(dated ?? importedOn, 'withYear')}`}
                />
              </ListRow>
            ))}
          </ListCard>
        </Stack>
      )}
    </Loadable>
  );
}
