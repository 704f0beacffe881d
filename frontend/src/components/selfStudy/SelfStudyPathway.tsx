import { dayInWords } from '@stepwell/domain/core/dateWords';
import { countOf } from '@stepwell/domain/core/wording';
import type { LivePathway } from '@stepwell/domain/pathways/livePathway';
import { comingUp, isConfident } from '@stepwell/domain/selfStudy/topics';
import { useNextAction } from '../../hooks/pathways/useNextAction';
import { useNotebook, type Notebook } from '../../hooks/selfStudy/useNotebook';
import { useGo } from '../../navigation/useGo';
import { Button } from '../kit/Button';
import { ListCard } from '../kit/Card';
import { Row, Stack } from '../kit/Layout';
import { ListRow } from '../kit/ListRow';
import { Loadable } from '../kit/Loadable';
import { ProgressRing } from '../kit/ProgressRing';
import { Section } from '../kit/Section';
import { Tag } from '../kit/Tag';
import { Text } from '../kit/Text';
import { describeDeadline, STATUS_NAMES } from '../pathways/pathwayWords';
import { PictureCard } from '../pictures/PictureCard';
import { pictureOfPathway } from '../pictures/pictureOf';
import { AddEvidenceRow } from './AddEvidenceRow';
import { LessonsOffer } from './LessonsOffer';
import { nextStudyStep } from './NextStudyCard';
import { RecentStudy } from './RecentStudy';
import { describeCards, SELF_STUDY } from './studyWords';
import { TopicList } from './TopicList';

const SESSIONS_AHEAD = 3;

function Header({ notebook }: { notebook: Notebook }) {
  const { livePathway, topics } = notebook;
  const { pathway, status, today } = livePathway;
  const go = useGo();
  const whenNotActive = useNextAction(livePathway);
  const confident = topics.filter(isConfident).length;
  const deadline = describeDeadline(livePathway, today);
  return (
    <PictureCard name={pictureOfPathway(livePathway)}>
      <Row stacks gap="lg">
        <ProgressRing
          label="Topics that you rated confident"
          hue="teal"
          share={confident / topics.length}
          figure={`${confident}/${topics.length}`}
          size={topics.length < 100 ? 88 : 100}
        />
        <Stack gap="xs" style={{ flexShrink: 1 }}>
          <Text variant="heading" level={2}>
            {pathway.title}
          </Text>
          <Text variant="small" tone="quiet">
            {topics.some(({ rating }) => rating)
              ? `You said that you are confident in ${confident} of ${countOf(topics.length, 'topic')}.`
              : `${countOf(topics.length, 'topic')} to rate.`}
          </Text>
        </Stack>
      </Row>
      <Row wrap gap="sm">
        <Tag hue="accent" icon="book" label={SELF_STUDY} />
        {status !== 'active' && <Tag label={STATUS_NAMES[status]} />}
        {deadline && <Tag hue="amber" icon="calendar" label={deadline} />}
      </Row>
      <Button {...(status === 'active' ? nextStudyStep(notebook, go).action : whenNotActive)} />
    </PictureCard>
  );
}

function Tools({ notebook }: { notebook: Notebook }) {
  const go = useGo();
  const { livePathway, topics } = notebook;
  const pathwayId = livePathway.pathway.id;
  return (
    <ListCard>
      <ListRow
        icon="time"
        hue="blue"
        title="Log study"
        detail="Classes and reading count."
        onPress={() => go.to('LogStudy', { pathwayId })}
      />
      <ListRow
        icon="albums"
        hue="purple"
        title="Revision cards"
        detail={describeCards(notebook)}
        onPress={() => go.to('StudyCards', { pathwayId })}
      />
      <ListRow
        icon="options"
        hue="amber"
        title="Rate topics"
        detail={`${topics.filter(({ rating }) => rating).length} of ${topics.length} rated.`}
        onPress={() => go.to('RateTopics', { pathwayId })}
      />
      <AddEvidenceRow pathwayId={pathwayId} />
    </ListCard>
  );
}

function ComingUp({ notebook: { livePathway, topics } }: { notebook: Notebook }) {
  const go = useGo();
  const { pathway, today } = livePathway;
  return (
    <Section
      title="Coming up"
      detail={
        topics.some(({ rating }) => rating)
          ? 'Suggested from your ratings.'
          : 'Rate your topics to put the least known first.'
      }
    >
      <ListCard>
        {comingUp(livePathway, topics, SESSIONS_AHEAD).map(({ date, topic }, place) => (
          <ListRow
            key={place}
            icon="calendar"
            hue={date === today ? 'accent' : 'neutral'}
            title={date === today ? 'Today' : dayInWords(date, today)}
            detail={topic.label}
            onPress={() => go.to('Topic', { pathwayId: pathway.id, topicId: topic.id })}
          />
        ))}
      </ListCard>
    </Section>
  );
}

/** The Pathway tab's body, in place of modules and lessons. */
export function SelfStudyPathway({ livePathway }: { livePathway: LivePathway }) {
  return (
    <Loadable source={useNotebook(livePathway)} skeleton={[200, 280, 200]}>
      {(notebook) => (
        <>
          <Header notebook={notebook} />
          <LessonsOffer pathway={livePathway.pathway} />
          <Tools notebook={notebook} />
          {livePathway.status === 'active' && <ComingUp notebook={notebook} />}
          <Section title="Your topics">
            <TopicList notebook={notebook} />
          </Section>
          <RecentStudy notebook={notebook} />
        </>
      )}
    </Loadable>
  );
}
