import { FortnightCard } from '../../components/downloads/FortnightCard';
import { ModuleDownload } from '../../components/downloads/ModuleDownload';
import { SpaceUsed } from '../../components/downloads/SpaceUsed';
import { ListCard } from '../../components/kit/Card';
import { Stack } from '../../components/kit/Layout';
import { Loadable } from '../../components/kit/Loadable';
import { Notice } from '../../components/kit/Notice';
import { Screen } from '../../components/shell/Screen';
import { Section } from '../../components/kit/Section';
import { NoPathway } from '../../components/pathways/NoPathway';
import { PathwaySwitcher } from '../../components/pathways/PathwaySwitcher';
import { useDownloadedBytes } from '../../hooks/downloads/useDownloadedBytes';
import { useChosenPathway } from '../../hooks/pathways/useChosenPathway';

export function DownloadsScreen() {
  const chosen = useChosenPathway();
  const bytes = useDownloadedBytes();
  return (
    <Screen
      title="Downloads"
      instruction="Press Download two weeks, or press the arrow beside a module. You can then learn with no internet."
      back
    >
      <Loadable source={chosen} skeleton={[220, 320]}>
        {({ livePathway, livePathways }) => (
          <>
            {livePathway ? (
              <Stack key={livePathway.pathway.id} gap="lg">
                <PathwaySwitcher livePathway={livePathway} livePathways={livePathways} />
                {livePathway.selfStudy ? (
                  <Notice
                    icon="book"
                    title="Nothing to download"
                    message={`${livePathway.pathway.title} is self-study. Its topics, your cards and your log work offline.`}
                  />
                ) : (
                  <>
                    <FortnightCard livePathway={livePathway} />
                    <Section title="Modules" detail={livePathway.pathway.title}>
                      <ListCard>
                        {livePathway.courseMap.modules.map((module) => (
                          <ModuleDownload key={module.id} livePathway={livePathway} module={module} />
                        ))}
                      </ListCard>
                    </Section>
                  </>
                )}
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
