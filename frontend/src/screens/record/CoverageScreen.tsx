import type { LivePathway } from '@stepwell/domain/pathways/livePathway';
import { useState } from 'react';
import { WaitingScreen } from '../../components/assessments/WaitingScreen';
import { Button } from '../../components/kit/Button';
import { Card } from '../../components/kit/Card';
import { Text } from '../../components/kit/Text';
import {
  CoverageGrid,
  CoverageRows,
  SkillsOrStandards,
  spokenCoverage,
} from '../../components/record/CoverageGrid';
import { Screen } from '../../components/shell/Screen';
import { useChoosePathway } from '../../hooks/pathways/useChosenPathway';
import { useLivePathway } from '../../hooks/pathways/usePathways';
import { useCoverage, type CoverageKind } from '../../hooks/record/useCoverage';
import type { PropsOf } from '../../navigation/params';
import { useGo } from '../../navigation/useGo';

const TITLE = 'What is covered';

function Coverage({ livePathway }: { livePathway: LivePathway }) {
  const go = useGo();
  const choose = useChoosePathway();
  const coverage = useCoverage(livePathway);
  const [kind, setKind] = useState<CoverageKind>('skills');
  const { id, title } = livePathway.pathway;
  function add() {
    choose(id);
    go.to('AddEvidence');
  }
  return (
    <Screen
      title={TITLE}
      instruction="Each row says how it is covered. Press Add evidence to fill a gap."
      speech={[title, ...spokenCoverage(coverage[kind])].join('\n')}
      back
      footer={<Button icon="add" label="Add evidence" onPress={add} />}
    >
      <Text variant="heading" level={2}>
        {title}
      </Text>
      {coverage.standards.length > 0 && <SkillsOrStandards value={kind} onChange={setKind} />}
      <Card>
        <CoverageGrid rows={coverage[kind]} />
      </Card>
      <CoverageRows rows={coverage[kind]} />
    </Screen>
  );
}

export function CoverageScreen({ route }: PropsOf<'Coverage'>) {
  const source = useLivePathway(route.params.pathwayId);
  return source.data ? (
    <Coverage livePathway={source.data} />
  ) : (
    <WaitingScreen title={TITLE} source={source} />
  );
}
