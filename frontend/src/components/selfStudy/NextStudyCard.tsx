import { whenInWords } from '@stepwell/domain/core/dateWords';
import { countOf } from '@stepwell/domain/core/wording';
import type { LivePathway } from '@stepwell/domain/pathways/livePathway';
import { comingUp } from '@stepwell/domain/selfStudy/topics';
import { useNotebook, type Notebook } from '../../hooks/selfStudy/useNotebook';
import { useGo } from '../../navigation/useGo';
import { Button } from '../kit/Button';
import { Row } from '../kit/Layout';
import { Waiting } from '../kit/Loadable';
import { Words } from '../pathways/home/TodayCard';
import { describeDeadline } from '../pathways/pathwayWords';
import { PictureCard } from '../pictures/PictureCard';
import { pictureOfPathway } from '../pictures/pictureOf';
import { SELF_STUDY } from './studyWords';

/** The one thing to do next: cards that are due, a first rating of the topics, or the plan's next topic. */
export function nextStudyStep({ livePathway, topics, due }: Notebook, go: ReturnType<typeof useGo>) {
  const { pathway, progress, today } = livePathway;
  const pathwayId = pathway.id;
  if (due.length > 0) {
    return {
      lead: 'Today',
      headline: `${countOf(due.length, 'card')} to revise`,
      action: { label: 'Revise my cards', icon: 'albums', onPress: () => go.to('StudyCards', { pathwayId }) },
    } as const;
  }
  const [next] = comingUp(livePathway, topics, 1);
  const hasRated = topics.some(({ id, rating }) => rating && !pathway.heldConceptIds.includes(id));
  if (!next || (!hasRated && !progress.lastStudied && topics.some(({ rating }) => !rating))) {
    return {
      lead: 'Your first step',
      headline: 'What do you know already?',
      action: { label: 'Rate my topics', icon: 'options', onPress: () => go.to('RateTopics', { pathwayId }) },
    } as const;
  }
  const rest = progress.lastStudied?.date === today ? 'Done for today' : 'Rest day';
  const open = () => go.to('Topic', { pathwayId, topicId: next.topic.id });
  return {
    lead: next.date === today ? 'Today’s topic' : `${rest} · next ${whenInWords(next.date, today)}`,
    headline: next.topic.label,
    action: { label: 'Open next topic', icon: 'book', onPress: open },
  } as const;
}

/** Home's first card, for an active self-study pathway. */
export function NextStudyCard({ livePathway }: { livePathway: LivePathway }) {
  const go = useGo();
  const notebook = useNotebook(livePathway);
  if (!notebook.data) return <Waiting source={notebook} skeleton={[190]} />;
  const { action, ...words } = nextStudyStep(notebook.data, go);
  const lines = [livePathway.pathway.title, SELF_STUDY, describeDeadline(livePathway, livePathway.today)];
  return (
    <PictureCard hero name={pictureOfPathway(livePathway)} height={104}>
      <Row>
        <Words {...words} pathway={livePathway.pathway} detail={lines.filter(Boolean).join('\n')} />
      </Row>
      <Button kind="onHero" {...action} />
    </PictureCard>
  );
}
