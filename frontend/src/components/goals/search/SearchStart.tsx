import { useState } from 'react';
import { useOnline } from '../../../hooks/app/useLearner';
import { useCareerSuggestions } from '../../../hooks/goals/useCareerSuggestions';
import { useCatalogueOverview } from '../../../hooks/goals/useCatalogue';
import { useRecentSearches } from '../../../hooks/goals/useRecentSearches';
import type { Search } from '../../../hooks/goals/useSearch';
import { useProfile } from '../../../hooks/profile/useProfile';
import { Chip } from '../../kit/Chip';
import { Row, Stack } from '../../kit/Layout';
import { Notice } from '../../kit/Notice';
import { Section } from '../../kit/Section';
import { Sheet } from '../../kit/Sheet';
import { Skeleton } from '../../kit/Skeleton';
import { Text } from '../../kit/Text';
import { NotSureCard } from '../../suggestions/NotSureCard';
import { CareerChangeCard } from '../career/CareerChangeCard';
import { CourseReadyGoals } from '../CourseReadyGoals';
import { GoalSection } from '../GoalList';
import { describeSize } from '../goalWords';
import { SourceCredits } from '../SourceCredits';
import { TextLink } from '../../kit/TextLink';
import { SectorGrid } from './SectorGrid';

const SOURCES = 'Where this information comes from';

type Changes = Pick<Search, 'change'>;

function CatalogueSize() {
  const online = useOnline();
  const counts = useCatalogueOverview().data?.counts;
  if (!online) return <Notice kind="offline" message="You are offline. Search needs a connection." />;
  return (
    <Text variant="small" tone="quiet">
      Search {counts ? describeSize(counts) : 'qualifications, job titles and skills'}.
    </Text>
  );
}

function RecentSearches({ change }: Changes) {
  const { recent, forget } = useRecentSearches();
  if (recent.length === 0) return null;
  return (
    <Section title="Recent searches">
      <Row wrap gap="sm">
        {recent.map((search) => (
          <Chip key={search.query} icon="time-outline" label={search.query} onPress={() => change(search)} />
        ))}
        <TextLink label="Clear" about="recent searches" icon="close" onPress={forget} />
      </Row>
    </Section>
  );
}

function Suggestions() {
  const { careerGoal } = useProfile();
  const { data: suggested, error } = useCareerSuggestions();
  if (!suggested && !error) return <Skeleton heights={[48, 320]} />;
  return (
    <>
      <GoalSection
        title="Suggested for you"
        detail={`From your career goal: ${careerGoal}`}
        goals={suggested ?? []}
      />
      <NotSureCard />
      <CourseReadyGoals except={suggested} />
    </>
  );
}

/** What an empty search box offers. */
export function SearchStart({ change }: Changes) {
  const [crediting, setCrediting] = useState(false);
  return (
    <Stack gap="lg">
      <CatalogueSize />
      <Stack gap="xl">
        <RecentSearches change={change} />
        <Suggestions />
        <CareerChangeCard />
        <Section title="Browse by sector">
          <SectorGrid onPick={(sector) => change({ sector, query: '' })} />
        </Section>
      </Stack>
      <TextLink label={SOURCES} icon="information-circle-outline" onPress={() => setCrediting(true)} />
      {crediting && (
        <Sheet title="Sources" onClose={() => setCrediting(false)}>
          <SourceCredits />
        </Sheet>
      )}
    </Stack>
  );
}
