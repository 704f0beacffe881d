import type { Hold } from '@stepwell/domain/assessments/sights';
import { localDateOf, localTimeOf, MINUTE_MS, type LocalDate } from '@stepwell/domain/core/dates';
import { whenInWords } from '@stepwell/domain/core/dateWords';
import { conceptRefs } from '@stepwell/domain/progress/event';
import { TRIES_BEFORE_HELP } from '@stepwell/domain/teams/needHelp';
import { useOnline } from '../../../hooks/app/useLearner';
import { useToday } from '../../../hooks/app/useToday';
import { nextNumberOf, type AssessmentContext } from '../../../hooks/assessments/useAssessment';
import { useSecondsLeft } from '../../../hooks/assessments/useSecondsLeft';
import type { NoPaper } from '../../../hooks/assessments/useWhyNoPaper';
import { useGo } from '../../../navigation/useGo';
import { Bullets } from '../../kit/Bullets';
import { Button } from '../../kit/Button';
import { Card } from '../../kit/Card';
import { RowBody } from '../../kit/ListRow';
import { Notice } from '../../kit/Notice';
import { Section } from '../../kit/Section';

const WHY = 'Everyone revises and takes a break between tries, so that a pass means something.';
const TOLD =
  'Your manager has been told that this quiz is taking a few tries, so that they can help. You can ask them for more time.';
const NOT_YET = {
  marking:
    'Your last try is saved. It has to be marked before you can have another, and that needs a connection.',
  spent: 'Each try has its own paper. Stepwell needs a connection to get your next one.',
};
const DONE = { icon: 'checkmark', hue: 'good' } as const;

function opensInWords(until: number, today: LocalDate): string {
  const opens = new Date(Math.ceil(until / MINUTE_MS) * MINUTE_MS);
  return `Your next try opens ${whenInWords(localDateOf(opens), today)} at ${localTimeOf(opens)}.`;
}

const topicsIn = ({ livePathway }: AssessmentContext, { reviseIds }: Hold) =>
  conceptRefs(livePathway.outline, reviseIds).map(({ label }) => label);

export function useSpokenNextTry(context: AssessmentContext, why: NoPaper | null): string[] {
  const today = useToday();
  if (typeof why === 'string') return [NOT_YET[why]];
  return why
    ? [WHY, ...topicsIn(context, why).map((topic) => `Revise: ${topic}.`), opensInWords(why.until, today)]
    : [];
}

function Steps({ context, hold }: { context: AssessmentContext; hold: Hold }) {
  const today = useToday();
  const hasWaited = useSecondsLeft(hold.until) === 0;
  const topics = topicsIn(context, hold);
  return (
    <Section title="Before your next try" detail={WHY}>
      <Card>
        {topics.length > 0 ? (
          <>
            <RowBody
              icon="book"
              hue="accent"
              title="Revise these topics"
              detail="One short session, with hints."
            />
            <Bullets items={topics} icon="bookmark" tone="accent" />
          </>
        ) : (
          <RowBody {...DONE} title="Nothing more to revise" detail="You can still practise, if you like." />
        )}
      </Card>
      <Card>
        {hasWaited ? (
          <RowBody {...DONE} title="Your break is over" />
        ) : (
          <RowBody
            icon="time"
            hue="blue"
            title="Take a break"
            detail={`${opensInWords(hold.until, today)} Your lessons stay open.`}
          />
        )}
      </Card>
    </Section>
  );
}

/** What stands between a learner and their next paper at an assigned quiz. */
export function NextTry({ context, why }: { context: AssessmentContext; why: NoPaper }) {
  const online = useOnline();
  if (typeof why === 'string') return <Notice kind={online ? 'info' : 'offline'} message={NOT_YET[why]} />;
  const passed = context.livePathway.progress.assessments[context.assessment.id]?.passedOn;
  return (
    <>
      <Steps context={context} hold={why} />
      {!online && (
        <Notice kind="offline" message="Revision that you do offline is ticked here when you connect." />
      )}
      {!passed && nextNumberOf(context) > TRIES_BEFORE_HELP && <Notice icon="people" message={TOLD} />}
    </>
  );
}

export const topicsToRevise = (why: NoPaper | null) =>
  typeof why === 'string' ? [] : (why?.reviseIds ?? []);

export function ReviseForNextTry({
  context,
  conceptIds,
}: {
  context: AssessmentContext;
  conceptIds: string[];
}) {
  const go = useGo();
  const { pathwayId } = context.ids;
  return (
    <Button
      icon="book"
      label="Revise, then try again"
      onPress={() => go.to('Revise', { pathwayId, conceptIds: conceptIds.join() })}
    />
  );
}
