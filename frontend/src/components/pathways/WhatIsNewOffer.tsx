import { dateInWords } from '@stepwell/domain/core/dateWords';
import { countOf, listOf } from '@stepwell/domain/core/wording';
import { deadlineAtRisk, type LivePathway } from '@stepwell/domain/pathways/livePathway';
import type { WhatIsNew } from '@stepwell/domain/pathways/newVersion';
import { useState } from 'react';
import { useStartGoal } from '../../hooks/goals/useStartGoal';
import { useAddWhatIsNew, useWhatIsNew } from '../../hooks/pathways/useWhatIsNew';
import { Bullets } from '../kit/Bullets';
import { Button } from '../kit/Button';
import { ListCard } from '../kit/Card';
import { FoldingRow } from '../kit/FoldingRow';
import { Stack } from '../kit/Layout';
import { ListRow, rowStyles } from '../kit/ListRow';
import { ErrorNotice, Notice } from '../kit/Notice';
import { Sheet } from '../kit/Sheet';
import { Text } from '../kit/Text';
import { useToast } from '../kit/Toast';
import { useIsShowing } from '../kit/useIsShowing';

const TITLE = 'New in this course';

interface OfferProps {
  livePathway: LivePathway;
  news: WhatIsNew;
  onClose: () => void;
}

function NewModules({ news }: Pick<OfferProps, 'news'>) {
  const [openId, setOpenId] = useState<string | null>(null);
  return (
    <ListCard>
      {news.modules.map(({ id, title, added }) => (
        <Stack key={id} gap="none">
          <FoldingRow
            title={title}
            detail={`${added.length} new`}
            open={id === openId}
            onChange={(open) => setOpenId(open ? id : null)}
          />
          {id === openId && (
            <Stack style={[rowStyles.row, { paddingTop: 0 }]}>
              <Bullets icon="sparkles-outline" items={added} />
            </Stack>
          )}
        </Stack>
      ))}
    </ListCard>
  );
}

function AddToPathway({ livePathway, news, onClose }: OfferProps) {
  const toast = useToast();
  const { add, after } = useAddWhatIsNew(livePathway, () => toast.show('Added to your pathway.'));
  const [was, willBe] = [livePathway, after ?? livePathway].map(({ finishDate }) =>
    dateInWords(finishDate, 'withYear'),
  );
  const footer = (
    <>
      <ErrorNotice error={add.error} />
      <Button label="Add to my pathway" busy={add.isPending} onPress={() => add.mutate()} />
      <Button kind="quiet" label="Not now" onPress={onClose} />
    </>
  );
  return (
    <Sheet title={TITLE} onClose={onClose} footer={footer}>
      <Text>You choose whether to add these. You keep every lesson and pass that you have.</Text>
      {was !== willBe && (
        <Notice icon="calendar" message={`Your finish date would move from ${was} to ${willBe}.`} />
      )}
      {after && deadlineAtRisk(after) && (
        <Notice
          kind="warning"
          message="You would finish after your exam. You can change your plan to finish sooner."
        />
      )}
      <NewModules news={news} />
    </Sheet>
  );
}

function StartAnother({ livePathway, news, onClose }: OfferProps) {
  const { begun, start, starting, error } = useStartGoal(livePathway.pathway);
  const footer = (
    <>
      <ErrorNotice error={error} />
      <Button label={begun ? 'Open my pathway' : 'Learn what is new'} busy={starting} onPress={start} />
    </>
  );
  return (
    <Sheet title={TITLE} onClose={onClose} footer={footer}>
      <Text>
        Your finished pathway stays on your record. A new pathway leaves out the skills that you already have.
      </Text>
      <NewModules news={news} />
    </Sheet>
  );
}

/** Nothing, unless the course has grown since the pathway began. */
export function WhatIsNewOffer({ livePathway }: Pick<OfferProps, 'livePathway'>) {
  const news = useWhatIsNew(livePathway);
  const [open, setOpen] = useState(false);
  const showing = useIsShowing();
  if (!news) return null;
  const counts = { lesson: news.lessons, assessment: news.assessments };
  const detail = listOf(
    Object.entries(counts).flatMap(([name, count]) => (count ? countOf(count, name) : [])),
  );
  const Offer = livePathway.status === 'completed' ? StartAnother : AddToPathway;
  return (
    <>
      <ListCard>
        <ListRow icon="sparkles" hue="amber" title={TITLE} detail={detail} onPress={() => setOpen(true)} />
      </ListCard>
      {open && showing && <Offer livePathway={livePathway} news={news} onClose={() => setOpen(false)} />}
    </>
  );
}
