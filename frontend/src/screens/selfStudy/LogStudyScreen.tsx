import { addDays, atLocalTime } from '@stepwell/domain/core/dates';
import { toggled } from '@stepwell/domain/core/lists';
import { durationOf } from '@stepwell/domain/core/wording';
import { MAX_LOGGED_IDS, MAX_SESSION_MINUTES } from '@stepwell/domain/progress/sessionLog';
import { studyOrder, type Topic } from '@stepwell/domain/selfStudy/topics';
import { useState } from 'react';
import { Button } from '../../components/kit/Button';
import { Chip } from '../../components/kit/Chip';
import { Choice } from '../../components/kit/Choice';
import { Row } from '../../components/kit/Layout';
import { Notice } from '../../components/kit/Notice';
import { Section } from '../../components/kit/Section';
import { Segmented } from '../../components/kit/Segmented';
import { useToast } from '../../components/kit/Toast';
import { TopicTicks } from '../../components/selfStudy/TopicList';
import { WithNotebook } from '../../components/selfStudy/WithNotebook';
import { Screen } from '../../components/shell/Screen';
import type { Notebook } from '../../hooks/selfStudy/useNotebook';
import { useNotebookChanges } from '../../hooks/selfStudy/useNotebookChanges';
import type { PropsOf } from '../../navigation/params';
import { useGo } from '../../navigation/useGo';

const TITLE = 'Log study';
const LENGTHS = [5, 10, 20, 30, 45, 60, 90, MAX_SESSION_MINUTES];
const DAYS = [
  { value: 'today', label: 'Today' },
  { value: 'yesterday', label: 'Yesterday' },
];

function StudyForm({ notebook, topicId }: { notebook: Notebook; topicId?: string }) {
  const { livePathway, topics } = notebook;
  const go = useGo();
  const toast = useToast();
  const { log } = useNotebookChanges(notebook);
  const named = topics.filter(({ id }) => id === topicId);
  const [showsAll, setShowsAll] = useState(named.length === 0);
  const [topicIds, setTopicIds] = useState(named.map(({ id }) => id));
  const [minutes, setMinutes] = useState<number>(livePathway.sessionMinutes);
  const [day, setDay] = useState('today');
  const [stage, setStage] = useState<'open' | 'tried' | 'saving'>('open');

  function tick(id: string) {
    const ids = toggled(topicIds, id);
    if (ids.length <= MAX_LOGGED_IDS) setTopicIds(ids);
    else toast.show(`You can log up to ${MAX_LOGGED_IDS} topics at a time.`);
  }

  const choiceFor = ({ id, label }: Pick<Topic, 'id' | 'label'>) => (
    <Choice
      key={id}
      role="checkbox"
      title={label}
      selected={topicIds.includes(id)}
      onPress={() => tick(id)}
    />
  );

  async function save() {
    if (topicIds.length === 0) return setStage('tried');
    setStage('saving');
    const endedAt = day === 'today' ? Date.now() : atLocalTime(addDays(livePathway.today, -1)).getTime();
    if (!(await log({ kind: 'selfStudy', topicIds, minutes, endedAt }))) return setStage('open');
    go.back();
    toast.show(`${durationOf(minutes)} logged. It counts for your streak and your Mind Palace.`);
  }

  return (
    <Screen
      title={TITLE}
      instruction="Choose when you studied and for how long. Tick the topics. Then press Save to my log."
      back
      footer={
        <>
          {stage === 'tried' && topicIds.length === 0 && (
            <Notice kind="warning" message="Tick at least one topic." />
          )}
          <Button label="Save to my log" busy={stage === 'saving'} onPress={() => void save()} />
        </>
      }
    >
      <Section title="When?">
        <Segmented label="When you studied" options={DAYS} value={day} onChange={setDay} />
      </Section>
      <Section title="For how long?">
        <Row wrap gap="sm" role="radiogroup" aria-label="How long you studied">
          {LENGTHS.map((length) => (
            <Chip
              key={length}
              role="radio"
              label={`${length} min`}
              selected={length === minutes}
              onPress={() => setMinutes(length)}
            />
          ))}
        </Row>
      </Section>
      <Section title="Which topics?" detail="Topics that you study together are linked in your Mind Palace.">
        {showsAll ? (
          <TopicTicks
            topics={topics}
            firstId={topicId ?? studyOrder(topics)[0]?.id}
            tickedIds={topicIds}
            choiceFor={choiceFor}
          />
        ) : (
          <>
            {named.map(choiceFor)}
            <Button kind="quiet" icon="add" label="Add other topics" onPress={() => setShowsAll(true)} />
          </>
        )}
      </Section>
    </Screen>
  );
}

export function LogStudyScreen({ route: { params } }: PropsOf<'LogStudy'>) {
  return (
    <WithNotebook pathwayId={params.pathwayId} title={TITLE}>
      {(notebook) => <StudyForm notebook={notebook} topicId={params.topicId} />}
    </WithNotebook>
  );
}
