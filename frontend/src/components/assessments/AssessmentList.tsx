import { ATTEMPTS } from '@stepwell/domain/assessments/attempt';
import { countOf, factLine } from '@stepwell/domain/core/wording';
import { assessmentsOf } from '@stepwell/domain/courses/outline';
import type { LivePathway } from '@stepwell/domain/pathways/livePathway';
import { countPasses } from '@stepwell/domain/progress/proof';
import { useState } from 'react';
import { useRefreshOnReturn } from '../../hooks/app/useRefreshOnReturn';
import { useAttempts } from '../../hooks/assessments/useAttempts';
import { useGo } from '../../navigation/useGo';
import { ListCard } from '../kit/Card';
import { FoldingRow } from '../kit/FoldingRow';
import { ListRow } from '../kit/ListRow';
import { Notice } from '../kit/Notice';
import { PieceBar } from '../kit/ProgressBar';
import { Section } from '../kit/Section';
import { hueOfModule } from '../pathways/moduleLooks';
import { AssessmentRow } from './AssessmentRow';
import { Rosette } from './Rosette';

/** Every assessment, folded under its module. */
export function AssessmentList({ livePathway }: { livePathway: LivePathway }) {
  const go = useGo();
  const { pathway, outline, progress, courseMap } = livePathway;
  const attempts = useAttempts({ pathwayId: pathway.id }).data ?? [];
  useRefreshOnReturn(ATTEMPTS);
  const [openId, setOpenId] = useState<string | null>(null);

  const isPassed = ({ id }: { id: string }) => !!progress.assessments[id]?.passedOn;
  const isNeeded = (one: { id: string }) => pathway.requiredAssessmentIds.includes(one.id) && !isPassed(one);
  const all = assessmentsOf(outline);
  const needed = all.filter(isNeeded).length;
  const standing =
    needed > 0
      ? `You need ${countOf(needed, 'more pass', 'more passes')} to finish.`
      : 'You have every pass that you need.';
  const hasOptional = all.some((one) => !isPassed(one) && !isNeeded(one));

  return (
    <>
      {outline.author.notice && <Notice message={outline.author.notice} />}
      <Section title={pathway.title} detail={hasOptional ? `${standing} The rest are optional.` : standing}>
        {courseMap.modules
          .filter(({ assessments }) => assessments.length > 0)
          .map(({ id, title, assessments }) => {
            const { passed, selfMarked } = countPasses(
              assessments.map((one) => progress.assessments[one.id]),
            );
            const hue = hueOfModule(livePathway, id);
            const toPass = assessments.filter(isNeeded).length;
            return (
              <ListCard key={id}>
                <FoldingRow
                  title={title}
                  detail={
                    factLine(
                      passed > 0 && `${passed} passed`,
                      selfMarked > 0 && `${selfMarked} self-marked`,
                      toPass > 0 && `${toPass} needed to finish`,
                    ) || 'Optional'
                  }
                  leading={<Rosette hue={hue} won={toPass === 0 && passed > 0} />}
                  open={id === openId}
                  onChange={(open) => setOpenId(open ? id : null)}
                >
                  <PieceBar
                    label={`Assessments passed in ${title}`}
                    hue={hue}
                    share={passed / assessments.length}
                    done={passed}
                    of={assessments.length}
                  />
                </FoldingRow>
                {(id === openId ? assessments : []).map((assessment) => (
                  <AssessmentRow
                    key={assessment.id}
                    {...{ livePathway, assessment }}
                    attempts={attempts.filter(({ assessmentId }) => assessmentId === assessment.id)}
                  />
                ))}
              </ListCard>
            );
          })}
      </Section>
      <ListCard>
        <ListRow
          icon="document-text"
          title="My record"
          detail="Your passes, skills and evidence"
          onPress={() => go.to('Record')}
        />
      </ListCard>
    </>
  );
}
