import { describeBasis } from '@stepwell/domain/catalogue/basis';
import type { GoalDetail } from '@stepwell/domain/catalogue/detail';
import { gapOf } from '@stepwell/domain/goals/gap';
import { holdingsFor } from '@stepwell/domain/goals/heldThrough';
import { useSkillDraft } from '../../../hooks/goals/useGoalCourse';
import { useDeclaredSkills, useHoldings } from '../../../hooks/goals/useHoldings';
import { Announced } from '../../kit/Announced';
import { Card } from '../../kit/Card';
import { Stack } from '../../kit/Layout';
import { RowBody } from '../../kit/ListRow';
import { Loadable } from '../../kit/Loadable';
import { messageOf, Notice } from '../../kit/Notice';
import { Section } from '../../kit/Section';
import { Spinner } from '../../kit/Spinner';
import { GoalSection } from '../GoalList';
import { SkillChecklist } from '../skills/SkillChecklist';
import { CourseCoverage } from './CourseCoverage';
import { GapCard } from './GapCard';

const DRAFTING = 'AI is drafting a list of skills';

function SkillDraft({ goal }: { goal: GoalDetail }) {
  const { drafting, error, retry } = useSkillDraft(goal);
  if (error) {
    const action = { label: 'Try again', onPress: retry };
    return (
      <Notice
        kind="warning"
        title="AI could not draft a list of skills"
        message={messageOf(error)}
        action={action}
      />
    );
  }
  if (!drafting) return null;
  return (
    <Announced message={DRAFTING}>
      <Card>
        <RowBody
          leading={<Spinner label="Drafting" />}
          title={DRAFTING}
          detail="This can take a minute. The list will appear here."
        />
      </Card>
    </Announced>
  );
}

/** The gap analysis, or the nearest goals where this one lists no skills. */
export function GoalSkills({ goal }: { goal: GoalDetail }) {
  const own = useHoldings();
  const holdings = { ...own, data: own.data && holdingsFor(goal.skills, own.data) };
  const answered = useDeclaredSkills().data?.held ?? {};
  const earlier = (goal.goalType === 'job' ? (goal.listedSkills ?? []) : [])
    .filter(({ id }) => id in answered || own.data?.has(id))
    .map((skill) => ({ ...skill, essential: true }));
  // A pathway follows the course, so where that is only part of the goal, both lists are shown.
  const partCourse = goal.course?.covers === 'part' ? goal.course : null;
  const { skills } = partCourse ?? goal;
  const ownTitle = partCourse ? 'Skills in the qualification' : 'Skills';
  return (
    <Stack gap="lg">
      <SkillDraft goal={goal} />
      {goal.course && <CourseCoverage goal={goal} course={goal.course} />}
      {skills.length === 0 ? (
        <>
          <Notice
            kind="warning"
            title="No skills listed"
            message={`${describeBasis(goal)} So it cannot make a pathway for it.`}
          />
          <GoalSection title="Nearest goals with skills" goals={goal.nearest} />
        </>
      ) : (
        <Loadable source={holdings} skeleton={[180, 280]}>
          {(held) => (
            <>
              {partCourse ? (
                <Section title="Skills in the course" detail="Your pathway teaches these.">
                  <GapCard goal={goal} gap={gapOf(skills, held)} />
                  <SkillChecklist goal={partCourse} holdings={held} />
                </Section>
              ) : (
                <GapCard goal={goal} gap={gapOf(skills, held)} />
              )}
              {goal.skills.length > 0 && (
                <Section
                  title={goal.goalType === 'job' ? 'Essential skills' : ownTitle}
                  detail={describeBasis(goal)}
                >
                  <SkillChecklist goal={goal} holdings={held} />
                </Section>
              )}
              {earlier.length > 0 && (
                <Section
                  title="Skills from an earlier list"
                  detail="Your ticks and passes for this job are kept."
                >
                  <SkillChecklist goal={{ skills: earlier }} holdings={held} />
                </Section>
              )}
            </>
          )}
        </Loadable>
      )}
    </Stack>
  );
}
