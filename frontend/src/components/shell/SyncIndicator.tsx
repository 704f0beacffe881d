import { countOf } from '@stepwell/domain/core/wording';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useLearner, useOnline } from '../../hooks/app/useLearner';
import { useObservable } from '../../hooks/app/useObservable';
import { useUnsentWork } from '../../hooks/app/useSignOut';
import type { OutboxItem } from '../../services/outbox/item';
import { Button } from '../kit/Button';
import { Card, ListCard } from '../kit/Card';
import { IconButton } from '../kit/IconButton';
import { Row } from '../kit/Layout';
import { ListRow, RowBody } from '../kit/ListRow';
import { Notice } from '../kit/Notice';
import { Sheet } from '../kit/Sheet';

function RefusedItem({ item }: { item: OutboxItem }) {
  const { outbox } = useLearner();
  const [warned, setWarned] = useState(false);
  return (
    <Card>
      <RowBody icon="alert-circle" hue="amber" title={item.label} detail={item.refusal ?? ''} />
      {warned && <Notice kind="warning" message="If you discard this work, you cannot get it back." />}
      <Row wrap gap="sm">
        {!item.unreadable && (
          <Button
            kind="secondary"
            label="Try again"
            about={item.label}
            onPress={() => void outbox.retry(item)}
          />
        )}
        <Button
          kind="danger"
          label={warned ? 'Yes, discard it' : 'Discard'}
          about={item.label}
          onPress={() => (warned ? void outbox.discard(item.id) : setWarned(true))}
        />
      </Row>
    </Card>
  );
}

function SendNow() {
  const send = useMutation({ mutationFn: useLearner().outbox.flush });
  return <Button kind="secondary" label="Send now" busy={send.isPending} onPress={send.mutate} />;
}

function lookOf(online: boolean, waiting: number, refused: number) {
  if (refused > 0)
    return {
      icon: 'alert-circle',
      tone: 'amber',
      label: `${countOf(refused, 'item')} could not be saved`,
    } as const;
  const label = [!online && 'Offline', waiting > 0 && `${countOf(waiting, 'item')} waiting to sync`]
    .filter(Boolean)
    .join(', ');
  return { icon: online ? 'cloud-upload-outline' : 'cloud-offline-outline', tone: 'quiet', label } as const;
}

/** One quiet button in the header, there only when the device is offline or work has waited more than a moment. */
export function SyncIndicator() {
  const [open, setOpen] = useState(false);
  const online = useOnline();
  const delayed = useObservable(useLearner().syncDelayed);
  const items = useUnsentWork();
  const waiting = items.filter(({ refusal }) => refusal === null);
  const refused = items.filter(({ refusal }) => refusal !== null);
  return (
    <>
      {(!online || delayed || refused.length > 0) && (
        <IconButton {...lookOf(online, waiting.length, refused.length)} onPress={() => setOpen(true)} />
      )}
      {open && (
        <Sheet title="Sync" onClose={() => setOpen(false)}>
          {!online && (
            <Notice
              kind="offline"
              title="You are offline"
              message="You can keep learning. Your work is saved on this device, and is sent when you connect."
            />
          )}
          {online && items.length === 0 && <Notice kind="good" message="Everything is sent." />}
          {refused.map((item) => (
            <RefusedItem key={item.id} item={item} />
          ))}
          {waiting.length > 0 && (
            <ListCard>
              {[...new Set(waiting.map(({ label }) => label))].map((label) => (
                <ListRow
                  key={label}
                  icon="time"
                  hue="neutral"
                  title={label}
                  detail={`${waiting.filter((item) => item.label === label).length} waiting to sync`}
                />
              ))}
            </ListCard>
          )}
          {online && waiting.length > 0 && <SendNow />}
        </Sheet>
      )}
    </>
  );
}
