import { fortnightBundle } from '@stepwell/domain/downloads/bundles';
import type { LivePathway } from '@stepwell/domain/pathways/livePathway';
import { useMemo } from 'react';
import { View } from 'react-native';
import { useToday } from '../../hooks/app/useToday';
import { useBundle } from '../../hooks/downloads/useBundle';
import { radius } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import { Announced } from '../kit/Announced';
import { Button } from '../kit/Button';
import { HeroCard } from '../kit/Card';
import { Icon } from '../kit/Icon';
import { Row, Stack } from '../kit/Layout';
import { progressRole } from '../kit/ProgressBar';
import { Text } from '../kit/Text';
import { DownloadNotice } from './DownloadNotice';
import { describeContents, describeState } from './downloadWords';

function BarOnHero({ share }: { share: number }) {
  const bar = { height: 8, borderRadius: radius.round, backgroundColor: useTheme().colours.onFill };
  return (
    <View {...progressRole({ label: 'The next two weeks on this device', share })}>
      <View style={[bar, { opacity: 0.25 }]} />
      <View style={[bar, { position: 'absolute', width: `${share * 100}%` }]} />
    </View>
  );
}

export function FortnightCard({ livePathway }: { livePathway: LivePathway }) {
  const today = useToday();
  const { cramped } = useTheme();
  const bundle = useMemo(() => fortnightBundle(livePathway, today), [livePathway, today]);
  // The card promises revision too, so it is not ready without it.
  const state = useBundle('fortnight', livePathway, {
    own: [...bundle.own, ...bundle.revision],
    revision: [],
  });
  const { busy, share, start, stop } = state;
  const ready = share === 1 && !busy;
  if (bundle.own.length === 0) return null;
  return (
    <>
      <HeroCard>
        <Row align="flex-start">
          <Stack grow gap="xs">
            <Text variant="title" tone="onFill" level={2}>
              The next two weeks
            </Text>
            <Text tone="onFill">{describeContents(bundle)}, with their questions and your revision.</Text>
          </Stack>
          {!cramped && <Icon name={ready ? 'cloud-done' : 'cloud-download'} size={40} tone="onFill" />}
        </Row>
        <Stack gap="sm">
          <BarOnHero share={share} />
          <Announced message={ready ? describeState(state) : ''}>
            <Text variant="label" tone="onFill">
              {describeState(state)}
            </Text>
          </Announced>
        </Stack>
        {!ready && (
          <Button
            kind="onHero"
            icon={busy ? 'stop' : 'arrow-down'}
            label={busy ? 'Stop downloading' : 'Download two weeks'}
            onPress={busy ? stop : start}
          />
        )}
      </HeroCard>
      {!ready && <DownloadNotice state={state} />}
    </>
  );
}
