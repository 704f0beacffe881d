import { isShown } from '@stepwell/domain/assessments/coverage';
import { ENTRIES_MISSING, NOT_A_CERTIFICATE, UNCHECKED_MEANS } from '@stepwell/domain/assessments/record';
import { countOf } from '@stepwell/domain/core/wording';
import { realResults } from '@stepwell/domain/routes/marks';
import { useState } from 'react';
import { CvLink } from '../../components/cv/CvLink';
import { Button } from '../../components/kit/Button';
import { HeroCard } from '../../components/kit/Card';
import { EmptyState } from '../../components/kit/EmptyState';
import { Icon } from '../../components/kit/Icon';
import { Row, Stack } from '../../components/kit/Layout';
import { Loadable } from '../../components/kit/Loadable';
import { Notice } from '../../components/kit/Notice';
import { Screen } from '../../components/shell/Screen';
import { StatTiles } from '../../components/kit/StatTiles';
import { Text } from '../../components/kit/Text';
import { GoalRecordCard } from '../../components/record/GoalRecordCard';
import { ShareSheet } from '../../components/record/ShareSheet';
import { SignedOffAtWork } from '../../components/record/SignedOffAtWork';
import { RealResults } from '../../components/routes/RealResults';
import { useRecord } from '../../hooks/record/useRecord';
import { useSignOffs } from '../../hooks/record/useSignOffs';
import { useSavedRoute } from '../../hooks/routes/useSavedRoute';
import { useGo } from '../../navigation/useGo';

export function RecordScreen() {
  const go = useGo();
  const [whole, setWhole] = useState(false);
  const record = useRecord(whole);
  const [sharing, setSharing] = useState(false);
  const { data } = record;
  const goals = data?.goals ?? [];
  const earlier = data?.earlierGoals ?? 0;
  const results = realResults(useSavedRoute().data?.marks ?? {});
  const signOffs = useSignOffs().data?.filter(({ standards }) => standards.length > 0) ?? [];
  const isEmpty = goals.length + earlier + results.length + signOffs.length === 0;
  const passes = goals.flatMap((goal) => goal.passes);
  const skills = new Set(goals.flatMap((goal) => goal.skills.filter(isShown).map(({ id }) => id)));
  const ownWord = passes.filter(({ basis }) => basis === 'self' || basis === 'selfMarked').length;
  const marked = passes.filter(({ basis }) => basis !== 'unknown').length - ownWord;
  const addEvidence = (
    <Button kind="secondary" icon="add" label="Add evidence" onPress={() => go.to('AddEvidence')} />
  );

  return (
    <Screen
      title="My record"
      instruction={`This lists what you have shown, by goal. Press ${earlier > 0 ? 'Show my whole record, then ' : ''}Share as a PDF to save it or send it.`}
      footer={
        (data ? !isEmpty : whole && !record.error) &&
        (earlier > 0 ? (
          <Button icon="document-text" label="Show my whole record" onPress={() => setWhole(true)} />
        ) : (
          <Button icon="share-outline" label="Share as a PDF" busy={!data} onPress={() => setSharing(true)} />
        ))
      }
    >
      <Loadable source={record} skeleton={[140, 96, 220]}>
        {({ name, entriesMissing }) =>
          isEmpty ? (
            <>
              <EmptyState
                icon="document-text"
                title="Your record starts with one pass"
                message="Skills that you show, assessments that you pass and your evidence are all kept here."
                action={{ label: 'See my assessments', onPress: () => go.to('Assessments') }}
              >
                {addEvidence}
                {entriesMissing && (
                  <Text variant="small" tone="quiet" centred>
                    {ENTRIES_MISSING}
                  </Text>
                )}
              </EmptyState>
              <CvLink />
            </>
          ) : (
            <>
              <HeroCard>
                <Row justify="space-between" align="flex-start">
                  <Stack grow gap="none">
                    <Text variant="label" tone="onFill">
                      Learning record
                    </Text>
                    <Text variant="title" tone="onFill" level={2}>
                      {name}
                    </Text>
                  </Stack>
                  <Icon name="ribbon" size={40} tone="onFill" />
                </Row>
                <Text variant="small" tone="onFill">
                  {NOT_A_CERTIFICATE}
                </Text>
              </HeroCard>
              {earlier > 0 && (
                <Notice
                  message={`These are your latest goals. Your whole record has ${countOf(earlier, 'earlier goal')} too, and you can share it.`}
                />
              )}
              <StatTiles
                stats={[
                  { icon: 'sparkles', hue: 'accent', figure: String(skills.size), label: 'Skills shown' },
                  {
                    icon: 'checkmark-circle',
                    hue: 'good',
                    figure: String(marked),
                    label: 'Marked passes',
                  },
                  { icon: 'person', hue: 'teal', figure: String(ownWord), label: 'Self-assessed' },
                ]}
              />
              <CvLink />
              {addEvidence}
              <RealResults results={results} />
              {signOffs.map((ofTeam) => (
                <SignedOffAtWork key={ofTeam.teamId} signOffs={ofTeam} />
              ))}
              {goals.map((goal) => (
                <GoalRecordCard key={goal.pathwayId} goal={goal} />
              ))}
              {sharing && (
                <ShareSheet
                  name={name}
                  goals={goals}
                  results={results}
                  signOffs={signOffs}
                  onClose={() => setSharing(false)}
                />
              )}
              {(ownWord > 0 || goals.some(({ entries }) => entries.length > 0)) && (
                <Text variant="small" tone="quiet">
                  {UNCHECKED_MEANS}
                </Text>
              )}
            </>
          )
        }
      </Loadable>
    </Screen>
  );
}
