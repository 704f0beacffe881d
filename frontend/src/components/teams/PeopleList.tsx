import type { Page } from '@stepwell/domain/teams/cursor';
import { MAX_SEARCH_LENGTH } from '@stepwell/domain/teams/views';
import { useContext, useRef, type ReactNode } from 'react';
import { View } from 'react-native';
import type { Loading } from '../../utils/loading';
import type { Listing } from '../../hooks/teams/useListing';
import { space } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import { EmptyState } from '../kit/EmptyState';
import { IconButton } from '../kit/IconButton';
import { Loadable } from '../kit/Loadable';
import { Notice } from '../kit/Notice';
import { TextField } from '../kit/TextField';
import { ScrollToView } from './ListScreen';
import { Pager } from './Pager';

interface PeopleListProps<Row> {
  listing: Listing;
  source: Loading<Page<Row>>;
  /** Between the search box and the rows. */
  controls?: ReactNode;
  /** Shown when there are no rows and no search. */
  empty: ReactNode;
  children: (rows: Row[]) => ReactNode;
}

/** A search box over one page of people. */
export function PeopleList<Row>({ listing, source, controls, empty, children }: PeopleListProps<Row>) {
  const { typed, setTyped, asked, pages } = listing;
  const { cramped } = useTheme();
  const top = useRef<View>(null);
  const scrollToView = useContext(ScrollToView);

  const nobody = asked.search ? (
    <EmptyState
      icon="search"
      hue="neutral"
      title="Nobody matches"
      message="Check the spelling, or type less of the name."
    />
  ) : (
    empty
  );
  return (
    <View ref={top} collapsable={false} style={{ gap: space.md }}>
      <TextField
        label="Search by name or email"
        placeholder={cramped ? 'Search' : 'Name or email'}
        hideLabel
        icon="search"
        autoCapitalize="none"
        autoCorrect={false}
        maxLength={MAX_SEARCH_LENGTH}
        value={typed}
        onChangeText={setTyped}
        action={
          typed !== '' && (
            <IconButton label="Clear the search" icon="close" tone="quiet" onPress={() => setTyped('')} />
          )
        }
      />
      {controls}
      <Loadable source={source} skeleton={[72, 72, 72]}>
        {({ rows, next }) => (
          <>
            {rows.length > 0 && children(rows)}
            {rows.length === 0 && next && (
              <Notice message="Nobody matches in this part of the list. Try the next page." />
            )}
            {rows.length === 0 && !next && pages.page === 0 && nobody}
            <Pager
              pages={pages}
              next={next}
              rowCount={rows.length}
              onTurn={() => scrollToView?.(top.current)}
            />
          </>
        )}
      </Loadable>
    </View>
  );
}
