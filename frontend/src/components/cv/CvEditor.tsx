import { factLine } from '@stepwell/domain/core/wording';
import { CV_SKILLS_ID, type CvItem } from '@stepwell/domain/cv/items';
import { CV_SECTIONS } from '@stepwell/domain/cv/page';
import { cvEntryKindSchema, type CvEntryKind } from '@stepwell/domain/cv/savedCv';
import type { Cv } from '../../hooks/cv/useCv';
import { useSaveCv } from '../../hooks/cv/useSavedCv';
import { useGo } from '../../navigation/useGo';
import { space } from '../../theme/metrics';
import { Button } from '../kit/Button';
import { ListCard } from '../kit/Card';
import { Stack } from '../kit/Layout';
import { ListRow } from '../kit/ListRow';
import { Section } from '../kit/Section';
import { SwitchRow } from '../kit/SwitchRow';
import { TextLink } from '../kit/TextLink';
import { ENTRY_WORDS } from './cvWords';

const SOURCES: Record<CvItem['source'], { from?: string; change?: string }> = {
  own: { change: 'Edit' },
  pastJob: { from: 'From your past jobs', change: 'Add where and when' },
  result: { from: 'From your results', change: 'Add details' },
  start: { from: 'From your starting point', change: 'Give the exact name and grade' },
  record: {},
};

function Items({ cv, kind }: { cv: Cv; kind: CvItem['kind'] }) {
  const go = useGo();
  const { show } = useSaveCv();
  const items = cv.items.filter((item) => item.kind === kind);
  const switchFor = (id: string) => ({
    value: !cv.saved.hidden[id],
    onChange: (on: boolean) => void show(id, on),
  });
  if (items.length === 0) return null;
  return (
    <ListCard>
      {items.map(({ id, title, place, dates, source }) => {
        const { from, change } = SOURCES[source];
        return (
          <Stack key={id} gap="none">
            <SwitchRow title={title} detail={factLine(place, dates, from)} {...switchFor(id)} />
            {!!change && kind !== 'study' && (
              <Stack style={{ paddingHorizontal: space.lg }}>
                <TextLink
                  icon="create-outline"
                  label={change}
                  about={title}
                  onPress={() => go.to('CvEntry', { kind, entryId: id })}
                />
              </Stack>
            )}
          </Stack>
        );
      })}
      {kind === 'study' && (
        <SwitchRow
          title="Skills that you showed"
          detail="Self-marked skills are left out."
          {...switchFor(CV_SKILLS_ID)}
        />
      )}
    </ListCard>
  );
}

function Entries({ cv, kind }: { cv: Cv; kind: CvEntryKind }) {
  const go = useGo();
  const { advice, add } = ENTRY_WORDS[kind];
  return (
    <Section title={CV_SECTIONS[kind].title} detail={advice}>
      <Items cv={cv} kind={kind} />
      <Button kind="secondary" icon="add" label={add} onPress={() => go.to('CvEntry', { kind })} />
    </Section>
  );
}

/** Where the learner adds to the CV, and switches each line on or off. */
export function CvEditor({ cv }: { cv: Cv }) {
  const go = useGo();
  return (
    <Stack gap="xl">
      <ListCard>
        <ListRow
          icon="person"
          title="Contact details and profile"
          detail="How to reach you, and what you offer"
          onPress={() => go.to('CvAbout')}
        />
      </ListCard>
      {cvEntryKindSchema.options.map((kind) => (
        <Entries key={kind} cv={cv} kind={kind} />
      ))}
      <Section
        title={CV_SECTIONS.study.title}
        detail="Each course in your record goes here. It is never called a qualification."
      >
        <Items cv={cv} kind="study" />
      </Section>
    </Stack>
  );
}
