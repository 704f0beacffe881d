import { NO_WORK, writtenMarkOf, type Attempt } from '@stepwell/domain/assessments/attempt';
import { asksForEvidence, type WrittenBrief } from '@stepwell/domain/assessments/brief';
import { briefVersionOf } from '@stepwell/domain/assessments/briefVersion';
import { promptsOf, stillToDo, taskInWords } from '@stepwell/domain/assessments/completeness';
import { STAY_SAFE } from '@stepwell/domain/assessments/safeTask';
import type { WorkDraft } from '@stepwell/domain/account/draftSchemas';
import { toggled } from '@stepwell/domain/core/lists';
import { conceptRefs } from '@stepwell/domain/progress/event';
import { useState } from 'react';
import { useServices } from '../../../hooks/app/useServices';
import { isAssigned, nextNumberOf, type AssessmentContext } from '../../../hooks/assessments/useAssessment';
import { useWorkDraft } from '../../../hooks/assessments/useDrafts';
import { useEditable } from '../../../hooks/assessments/useEditable';
import { useEvidence } from '../../../hooks/assessments/useEvidence';
import { useHandIn } from '../../../hooks/assessments/useHandIn';
import { useAiQuestion } from '../../ai/AiQuestion';
import { Button } from '../../kit/Button';
import { Card } from '../../kit/Card';
import { Chip } from '../../kit/Chip';
import { Choice } from '../../kit/Choice';
import { Row } from '../../kit/Layout';
import { ErrorNotice, Notice } from '../../kit/Notice';
import { Screen } from '../../shell/Screen';
import { Section } from '../../kit/Section';
import { Sheet } from '../../kit/Sheet';
import { assessmentLookOf } from '../../pathways/assessmentLooks';
import { ReportMistake } from '../../questions/ReportMistake';
import { Bullets } from '../../kit/Bullets';
import { EvidenceAdvice, EvidenceBox } from '../evidence/EvidenceBox';
import { Rubric, spellingRule, spokenRubric } from '../Rubric';
import { Answers } from './Answers';
import { Checklist } from './Checklist';
import { TaskCard } from './TaskCard';
import { aimOf, SentenceStarters, WritingPlan } from './WritingHelp';

const INSTRUCTIONS = {
  scenario: 'Read the situation. Type or speak your answer in the box. Then press Submit.',
  writing: 'Read the task. Make a plan if it helps. Type or speak your answer. Then press Submit.',
  portfolio: 'Do the task. Add at least one piece of evidence. Answer each question. Then press Submit.',
  practical:
    'Do each step and tick it. Add evidence where a step asks. Answer each question. Then press Submit.',
};

function adviceFrom({ mark = null, decision, problem }: Partial<Attempt> = {}): string {
  const advice = (writtenMarkOf({ mark })?.criteria ?? [])
    .filter(({ marks, outOf, missedEssentials }) => marks < outOf || missedEssentials.length > 0)
    .map(({ title, comments, nextStep }) =>
      [`${title}:`, ...comments.map(({ quote, comment }) => `“${quote}”\n${comment}`), nextStep]
        .filter(Boolean)
        .join('\n'),
    );
  return [problem, decision?.comment, ...advice].filter(Boolean).join('\n\n');
}

interface WorkRunnerProps {
  context: AssessmentContext;
  brief: WrittenBrief;
  saved: WorkDraft | null;
  /** Newest first. With no draft, the work starts from the latest, so that it can be improved. */
  attempts: Attempt[];
}

/** Where any work that is answered in words is done. */
export function WorkRunner({ context, brief, saved, attempts }: WorkRunnerProps) {
  const { newId } = useServices();
  const stored = useWorkDraft(context.ids);
  const [draft, edit] = useEditable<WorkDraft>(() => {
    // The app may have closed between handing a draft in and clearing it.
    if (saved && !attempts.some(({ id }) => id === saved.id)) return saved;
    const { texts, stepsDone, evidence, skillIds } = attempts[0] ?? NO_WORK;
    return { id: newId(), note: '', texts, stepsDone, evidence, skillIds };
  }, stored);
  const editor = useEvidence(draft, edit, attempts);
  const { handIn, busy, error } = useHandIn(context, () => stored.save(null));
  const ai = useAiQuestion();
  const [sheet, setSheet] = useState<'rubric' | 'missing' | null>(null);

  const prompts = promptsOf(brief);
  const skills =
    brief.type === 'portfolio' ? conceptRefs(context.livePathway.outline, context.assessment.conceptIds) : [];
  const unticked = skills.length > 1 && draft.skillIds.length === 0;
  const missing = [
    ...stillToDo(brief, draft),
    ...(unticked ? ['Tick the skills that your work shows.'] : []),
  ];
  const advice = adviceFrom(attempts[0]);
  const steps = brief.type === 'practical' ? brief.steps : [];
  const writing = brief.type === 'writing' ? brief : null;
  const close = () => setSheet(null);
  function submit() {
    if (missing.length > 0) return setSheet('missing');
    const send = () =>
      handIn({ ...draft, number: nextNumberOf(context), briefVersion: briefVersionOf(brief) });
    // Assigned evidence goes only to a person.
    return isAssigned(context) && asksForEvidence(brief) ? send() : ai.askIfNew(send);
  }

  return (
    <Screen
      title={assessmentLookOf(context.assessment).name}
      instruction={INSTRUCTIONS[brief.type]}
      speech={[
        taskInWords(brief),
        ...(asksForEvidence(brief) ? [STAY_SAFE] : []),
        ...steps.map(({ text }, place) => `Step ${place + 1}. ${text}`),
        ...(writing ? [aimOf(writing), 'To plan it, ask yourself:', ...writing.plan] : prompts),
        ...(advice ? ['From your last attempt.', advice] : []),
        ...spokenRubric(brief.rubric),
      ].join('\n')}
      autoplay
      back
      footer={
        <>
          <ErrorNotice error={error} />
          <Button label="Submit" busy={busy || editor.busyOn !== undefined} onPress={submit} />
        </>
      }
    >
      <TaskCard title={context.assessment.title} brief={brief} />
      {!!advice && <Notice icon="arrow-up-circle" title="From your last attempt" message={advice} />}
      {brief.type === 'portfolio' && (
        <Section title="Your evidence" detail="Add at least one piece. Here are some ideas.">
          <Bullets items={brief.evidenceIdeas} icon="bulb" tone="amber" />
          <EvidenceAdvice />
          <Card>
            <EvidenceBox editor={editor} />
          </Card>
        </Section>
      )}
      {skills.length > 1 && (
        <Section title="Which skills does it show?" detail="Only those that you tick go in your record.">
          {skills.map(({ id, label }) => (
            <Choice
              key={id}
              role="checkbox"
              title={label}
              selected={draft.skillIds.includes(id)}
              onPress={() => edit({ skillIds: toggled(draft.skillIds, id) })}
            />
          ))}
        </Section>
      )}
      {steps.length > 0 && (
        <Checklist
          steps={steps}
          done={draft.stepsDone}
          onChange={(stepsDone) => edit({ stepsDone })}
          editor={editor}
        />
      )}
      {writing && <WritingPlan ids={context.ids} prompts={writing.plan} />}
      <Section
        title={asksForEvidence(brief) ? 'Your reflection' : 'Your answer'}
        detail={[...(writing ? [aimOf(writing)] : []), spellingRule(brief.rubric)].join(' ')}
      >
        <Row>
          <Chip icon="list" label="How it is marked" onPress={() => setSheet('rubric')} />
        </Row>
        <Answers prompts={prompts} texts={draft.texts} onChange={(texts) => edit({ texts })} />
        {writing && (
          <SentenceStarters
            starters={writing.starters}
            text={draft.texts[0] ?? ''}
            onChange={(text) => edit({ texts: [text] })}
          />
        )}
      </Section>
      <ReportMistake courseId={context.livePathway.outline.id} part={{ kind: 'brief', id: brief.id }} />

      {ai.sheet}
      {sheet === 'rubric' && (
        <Sheet title="How it is marked" onClose={close}>
          <Rubric rubric={brief.rubric} />
        </Sheet>
      )}
      {sheet === 'missing' && (
        <Sheet
          title="Before you submit"
          onClose={close}
          footer={<Button label="Back to my work" onPress={close} />}
        >
          <Bullets items={missing} icon="ellipse-outline" tone="amber" />
        </Sheet>
      )}
    </Screen>
  );
}
