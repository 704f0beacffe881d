import { cvPageOf, spokenCv, type CvPage } from '@stepwell/domain/cv/page';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { CvEditor } from '../../components/cv/CvEditor';
import { CvPreview } from '../../components/cv/CvPreview';
import { Button } from '../../components/kit/Button';
import { EmptyState } from '../../components/kit/EmptyState';
import { Loadable } from '../../components/kit/Loadable';
import { ErrorNotice, Notice } from '../../components/kit/Notice';
import { Segmented } from '../../components/kit/Segmented';
import { Text } from '../../components/kit/Text';
import { Screen } from '../../components/shell/Screen';
import { useCv } from '../../hooks/cv/useCv';
import { useGo } from '../../navigation/useGo';
import { shareAsPdf } from '../../services/device/share';
import { cvHtml } from '../../services/record/cvHtml';

const VIEWS = [
  { value: 'preview', label: 'Preview' },
  { value: 'edit', label: 'Edit' },
] as const;

export function CvScreen() {
  const go = useGo();
  const source = useCv({ whole: true });
  const [view, setView] = useState<'preview' | 'edit'>('preview');
  const sharing = useMutation({
    mutationFn: (shared: CvPage) => shareAsPdf(cvHtml(shared), `${shared.name} CV.pdf`),
  });
  const whole = source.data && cvPageOf(source.data.saved, source.data.items);
  const page = whole && (whole.profile || whole.sections.length > 0) ? whole : undefined;

  return (
    <Screen
      title="My CV"
      instruction="Press Edit to add to your CV, and to switch each line on or off. Check it in Preview. Then press Share as a PDF."
      speech={page && view === 'preview' ? spokenCv(page) : undefined}
      back
      footer={
        page && (
          <>
            <ErrorNotice error={sharing.error} />
            <Button
              icon="share-outline"
              label="Share as a PDF"
              busy={sharing.isPending || source.data?.filling}
              onPress={() => sharing.mutate(page)}
            />
          </>
        )
      }
    >
      <Loadable source={source} skeleton={[56, 420]}>
        {(cv) => (
          <>
            <Segmented tabs label="View" options={VIEWS} value={view} onChange={setView} />
            {cv.incomplete && (
              <Notice
                kind="warning"
                message="Some past jobs or earlier courses could not be loaded, so they are missing. Open My CV again when you are online."
              />
            )}
            {view === 'edit' && <CvEditor cv={cv} />}
            {view === 'preview' && !page && (
              <EmptyState
                icon="id-card"
                title="Your CV starts here"
                message="Add your work, volunteering and education. Your Stepwell courses join them as you learn."
                action={{ label: 'Start my CV', onPress: () => setView('edit') }}
              />
            )}
            {view === 'preview' && page && (
              <>
                {!cv.saved.phone && !cv.saved.email && (
                  <Button
                    kind="secondary"
                    icon="call"
                    label="Add my contact details"
                    onPress={() => go.to('CvAbout')}
                  />
                )}
                <CvPreview {...page} />
                <Text variant="small" tone="quiet">
                  The PDF holds only these words. Stepwell never adds your age, support needs or scores.
                </Text>
              </>
            )}
          </>
        )}
      </Loadable>
    </Screen>
  );
}
