import { moduleBundle } from '@stepwell/domain/downloads/bundles';
import type { LivePathway } from '@stepwell/domain/pathways/livePathway';
import type { MappedModule } from '@stepwell/domain/pathways/courseMap';
import { useMemo } from 'react';
import { useBundle } from '../../hooks/downloads/useBundle';
import { IconButton } from '../kit/IconButton';
import { Row, Stack } from '../kit/Layout';
import { RowBody, rowStyles } from '../kit/ListRow';
import { ProgressBar } from '../kit/ProgressBar';
import { Tag } from '../kit/Tag';
import { ConfirmRemoval } from './ConfirmRemoval';
import { DownloadNotice } from './DownloadNotice';
import { describeContents, describeState } from './downloadWords';

export function ModuleDownload({ livePathway, module }: { livePathway: LivePathway; module: MappedModule }) {
  const { id, title } = module;
  const bundle = useMemo(() => moduleBundle(livePathway, module), [livePathway, module]);
  const state = useBundle(`module-${id}`, livePathway, bundle);
  const { busy, share, start, stop, removal } = state;
  const ready = share === 1 && !busy;
  return (
    <Stack gap="sm" role="group" aria-label={title} style={rowStyles.row}>
      <Row stacks gap="sm">
        <Stack style={{ flexGrow: 1, flexShrink: 1 }}>
          <RowBody title={title} detail={describeContents(bundle)}>
            <Tag label={describeState(state)} {...(ready && { hue: 'good', icon: 'checkmark-circle' })} />
          </RowBody>
        </Stack>
        <Row gap="none">
          {busy && (
            <IconButton label={`Stop downloading: ${title}`} icon="stop" hue="neutral" onPress={stop} />
          )}
          {!busy && (
            <ConfirmRemoval title="Remove this download?" removal={removal}>
              {(ask) => (
                <IconButton label={`Remove: ${title}`} icon="trash-outline" tone="quiet" onPress={ask} />
              )}
            </ConfirmRemoval>
          )}
          {!busy && !ready && (
            <IconButton label={`Download: ${title}`} icon="arrow-down" hue="accent" onPress={start} />
          )}
        </Row>
      </Row>
      {busy && <ProgressBar label={`Downloading ${title}`} share={share} />}
      {!ready && <DownloadNotice state={state} />}
    </Stack>
  );
}
