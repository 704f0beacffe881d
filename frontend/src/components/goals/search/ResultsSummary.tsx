import { MESSAGES } from '@stepwell/domain/core/messages';
import { countOf } from '@stepwell/domain/core/wording';
import { NO_FILTERS, type Found, type Search } from '../../../hooks/goals/useSearch';
import { Announced } from '../../kit/Announced';
import { Row, Stack } from '../../kit/Layout';
import { Spinner } from '../../kit/Spinner';
import { Text } from '../../kit/Text';
import { spokenLine } from '../goalWords';
import { TextLink } from '../../kit/TextLink';
import { bestMatchIn } from './FoundElsewhere';
import { TAB_WORDS } from './tabWords';

const CORRECTED = 'Showing results for';

/** How many results there are, and for which words. */
export function ResultsSummary({ found, search: { updating, change } }: { found: Found; search: Search }) {
  const { total, correctedQuery, partial, terms, elsewhere } = found;
  const count = `${countOf(total, TAB_WORDS[terms.tab].one)}${partial ? ' with some of your words' : ''}`;
  return (
    <Stack gap="none">
      <Row stacks gap="sm">
        <Announced
          message={spokenLine(
            correctedQuery && `${CORRECTED} ${correctedQuery}`,
            total > 0 || elsewhere ? count : MESSAGES.noMatches,
            elsewhere && `${bestMatchIn(elsewhere.tab)}: ${elsewhere.result.title}`,
          )}
          style={{ flexGrow: 1, flexShrink: 1 }}
        >
          {!!correctedQuery && (
            <Text variant="small" tone="quiet">
              {CORRECTED} <Text variant="label">{correctedQuery}</Text>
            </Text>
          )}
          <Text variant="small" tone="quiet">
            {count}
          </Text>
        </Announced>
        <Row>
          {updating && <Spinner label="Searching" />}
          <TextLink
            label="Clear"
            about="search"
            icon="close"
            onPress={() => change({ query: '', ...NO_FILTERS })}
          />
        </Row>
      </Row>
      {!!correctedQuery && (
        <TextLink
          label={`Search for “${terms.query}” instead`}
          onPress={() => change({ exactWords: true })}
        />
      )}
      {terms.exactWords && (
        <TextLink label="Include close spellings" onPress={() => change({ exactWords: false })} />
      )}
    </Stack>
  );
}
