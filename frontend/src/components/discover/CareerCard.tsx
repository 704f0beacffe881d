import { careerDraftSchema } from '@stepwell/domain/account/draftSchemas';
import { zodResolver } from '@hookform/resolvers/zod';
import { MAX_CAREER_GOAL_LENGTH } from '@stepwell/domain/profile/profile';
import { isUndecided } from '@stepwell/domain/suggestions/namedJobs';
import { useForm, useWatch } from 'react-hook-form';
import type { z } from 'zod';
import { useDraft } from '../../hooks/app/useDraft';
import { useJobSuggestions } from '../../hooks/discover/useJobSuggestions';
import { useProfile } from '../../hooks/profile/useProfile';
import { useGo } from '../../navigation/useGo';
import { sectorLook } from '../goals/sectorLooks';
import { ListCard } from '../kit/Card';
import { ListRow } from '../kit/ListRow';
import { Notice } from '../kit/Notice';
import { Section } from '../kit/Section';
import { Spinner } from '../kit/Spinner';
import { NotSureCard } from '../suggestions/NotSureCard';
import { DictationField } from '../voice/DictationField';
import { CardFrame, type CardFlow } from './CardFrame';

type Career = z.infer<typeof careerDraftSchema>;

export function CareerCard({ flow }: { flow: CardFlow }) {
  const { careerGoal, careerJobId } = useProfile();
  const { draft, save } = useDraft('career-goal', careerDraftSchema);
  if (draft === undefined) return null;
  return <CareerForm flow={flow} start={draft ?? { careerGoal, careerJobId }} saveDraft={save} />;
}

interface CareerFormProps {
  flow: CardFlow;
  start: Career;
  saveDraft: (career: Career | null) => unknown;
}

function CareerForm({ flow, start, saveDraft }: CareerFormProps) {
  const { control, handleSubmit, setValue } = useForm({
    resolver: zodResolver(careerDraftSchema),
    defaultValues: start,
  });
  const [goal, jobId] = useWatch({ control, name: ['careerGoal', 'careerJobId'] });
  const suggestions = useJobSuggestions(jobId ? '' : goal);
  const jobs = jobId ? [] : suggestions.jobs;
  const go = useGo();
  const undecided = !goal.trim() || isUndecided(goal);

  function change(careerGoal: string, careerJobId: string | null = null) {
    setValue('careerGoal', careerGoal);
    setValue('careerJobId', careerJobId);
    saveDraft({ careerGoal, careerJobId });
  }

  const submitThen = (next?: () => void) =>
    handleSubmit(async ({ careerGoal, careerJobId }) => {
      if (!(await flow.submit({ careerGoal: undecided ? '' : careerGoal.trim(), careerJobId }))) return;
      saveDraft(null);
      next?.();
    });

  return (
    <CardFrame
      flow={flow}
      question="What work are you aiming for?"
      hint="Type it or say it in your own words, or pick a job that matches."
      instruction={`Type the work that you want. You may press a job in the list. Then press ${flow.submitLabel}. If you do not know, press I’m not sure yet.`}
      spoken={[]}
      onSubmit={submitThen()}
    >
      <DictationField
        label="Career goal"
        placeholder="For example, care worker"
        icon="briefcase"
        maxLength={MAX_CAREER_GOAL_LENGTH}
        value={goal}
        onChangeText={change}
      />
      {undecided && <NotSureCard onPress={submitThen(() => go.to('Activities'))} />}
      {!!jobId && <Notice kind="good" message={`You picked the job: ${goal}.`} />}
      {!!suggestions.error && (
        <Notice kind="offline" message="Jobs cannot be suggested at the moment. Your own words are enough." />
      )}
      {suggestions.searching && <Spinner label="Finding jobs that match" />}
      {jobs.length > 0 && (
        <Section
          title="Jobs that match"
          detail={`Pick one, or press ${flow.submitLabel} to keep your own words.`}
        >
          <ListCard>
            {jobs.map(({ goalRef, title, sector }) => (
              <ListRow
                key={goalRef}
                title={title}
                {...sectorLook(sector)}
                onPress={() => change(title.slice(0, MAX_CAREER_GOAL_LENGTH), goalRef)}
              />
            ))}
          </ListCard>
        </Section>
      )}
    </CardFrame>
  );
}
