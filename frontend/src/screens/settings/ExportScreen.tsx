import { Button } from '../../components/kit/Button';
import { ErrorNotice, Notice } from '../../components/kit/Notice';
import { Screen } from '../../components/shell/Screen';
import { Text } from '../../components/kit/Text';
import { ExportReady } from '../../components/settings/ExportReady';
import { FactCard, spokenFacts, type Facts } from '../../components/settings/FactCard';
import { useUnsentWork } from '../../hooks/app/useSignOut';
import { useExport } from '../../hooks/settings/useExport';

const INCLUDED: Facts = {
  title: 'Everything, in one file',
  icon: 'download',
  hue: 'blue',
  points: [
    'Your account, profile and support needs.',
    'Your pathways, sessions and tutor chats.',
    'Your answers, marks and progress.',
    'What Stepwell has worked out about how you learn.',
    'What your teams hold about you.',
    'A list of your photos and PDFs, which you can then save.',
  ],
};

export function ExportScreen() {
  const { gather, save } = useExport();
  const hasUnsent = useUnsentWork().length > 0;
  const ready = gather.data;
  return (
    <Screen
      title="Export my data"
      instruction="Press Prepare my file. When it is ready, press Save the file."
      speech={spokenFacts([INCLUDED])}
      back
      footer={
        <>
          <ErrorNotice error={gather.error ?? save.error} />
          {ready ? (
            <Button
              icon="download"
              label="Save the file"
              busy={save.isPending}
              onPress={() => save.mutate(ready)}
            />
          ) : (
            <Button label="Prepare my file" busy={gather.isPending} onPress={gather.mutate} />
          )}
        </>
      }
    >
      {hasUnsent && (
        <Notice
          kind="warning"
          message="Some work on this device is not sent yet, so it will not be in the file."
        />
      )}
      {ready ? <ExportReady {...ready} /> : <FactCard {...INCLUDED} />}
      <Text variant="small" tone="quiet">
        The file is in a format called JSON. Any text editor or web browser can open it.
      </Text>
    </Screen>
  );
}
