import { levelName } from '@stepwell/domain/catalogue/levels';
import { sectorName } from '@stepwell/domain/catalogue/sectors';
import { countOf, factLine } from '@stepwell/domain/core/wording';
import type { SearchResult, SearchTab } from '@stepwell/domain/search/contract';
import { memo } from 'react';
import type { SearchTerms } from '../../../hooks/goals/useSearch';
import { Card } from '../../kit/Card';
import { Row } from '../../kit/Layout';
import { Chevron, RowBody } from '../../kit/ListRow';
import { Tag } from '../../kit/Tag';
import { Thumbnail } from '../../pictures/Picture';
import { pictureOf } from '../../pictures/pictureOf';
import { claimInWords, CourseTag } from '../CourseTag';
import { AVAILABILITY_NAMES, spokenLine } from '../goalWords';
import { sectorLook } from '../sectorLooks';

function detailOf(
  { title, officialTitle, kind, sector, awardingBodyCount }: SearchResult,
  tab: SearchTab,
): string {
  if (tab !== 'jobs')
    return factLine(
      kind,
      awardingBodyCount > 0 && countOf(awardingBodyCount, 'awarding body', 'awarding bodies'),
    );
  if (title.toLowerCase() !== officialTitle.toLowerCase())
    return factLine(kind, `listed under ${officialTitle}`);
  return factLine(kind, sector !== null && sectorName(sector));
}

export interface ResultCardProps {
  result: SearchResult;
  /** The search that found it. */
  terms: SearchTerms;
  onOpen: (result: SearchResult, terms: SearchTerms) => void;
}

/** Memoised, so that a long list of results does not slow typing. */
export const ResultCard = memo(function ResultCard({ result, terms, onOpen }: ResultCardProps) {
  const { title } = result;
  const detail = detailOf(result, terms.tab);
  const level = result.level && levelName(result.level);
  const hours = result.guidedHours ? countOf(result.guidedHours, 'guided hour') : null;
  const warning = AVAILABILITY_NAMES[result.availability];
  const tags = spokenLine(level, hours, warning, claimInWords(result));
  return (
    <Card label={spokenLine(title, detail, tags)} onPress={() => onOpen(result, terms)}>
      <RowBody
        {...sectorLook(result.sector)}
        leading={result.courseSlug && <Thumbnail name={pictureOf(result.sector, result.courseSlug)} />}
        title={title}
        detail={detail}
        trailing={<Chevron />}
      />
      {!!tags && (
        <Row wrap gap="sm">
          {!!level && <Tag label={level} hue="accent" />}
          {!!hours && <Tag label={hours} />}
          {!!warning && <Tag label={warning} hue="amber" />}
          <CourseTag goal={result} />
        </Row>
      )}
    </Card>
  );
});
