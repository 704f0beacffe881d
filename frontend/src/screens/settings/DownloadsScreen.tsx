import { FortnightCard } from '../../components/downloads/FortnightCard';
import { ModuleDownload } from '../../components/downloads/ModuleDownload';
import { SpaceUsed } from '../../components/downloads/SpaceUsed';
import { ListCard } from '../../components/kit/Card';
import { Stack } from '../../components/kit/Layout';
import { Loadable } from '../../components/kit/Loadable';
import { Screen } from '../../components/kit/Screen';
import { Section } from '../../components/kit/Section';
import { NoPathway } from '../../components/pathway/NoPathway';
import { PathwaySwitcher } from '../../components/pathway/PathwaySwitcher';
import { useDownloadedBytes } from '../../hooks/downloads/useDownloadedBytes';
import { useChosenJourney } from '../../hooks/pathways/useChosenJourney';

export function DownloadsScreen() {
  const chosen = useChosenJourney();
  const bytes = useDownloadedBytes();
  return (
    <Screen
      title="Downloads"
      instruction="Press Download two weeks, or press the arrow beside a module. You can then learn with no internet."
      back
    >
      <Loadable source={chosen} skeleton={[220, 320]}>
        {({ journey, journeys }) => (
          <>
            {journey ? (
              <Stack key={journey.pathway.id} gap="lg">
                <PathwaySwitcher journey={journey} journeys={journeys} />
                <FortnightCard journey={journey} />
                <Section title="Modules" detail={journey.pathway.title}>
                  <ListCard>
                    {journey.route.modules.map((module) => (
                      <ModuleDownload key={module.id} journey={journey} module={module} />
                    ))}
                  </ListCard>
                </Section>
              </Stack>
            ) : (
              <NoPathway
                icon="cloud-download"
                title="Nothing to download yet"
                message="Choose a goal first. You can then keep its lessons on this device."
              />
            )}
            {bytes > 0 && <SpaceUsed />}
          </>
        )}
      </Loadable>
    </Screen>
  );
}
