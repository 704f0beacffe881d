import { toggled } from '@stepwell/domain/core/lists';
import { countOf } from '@stepwell/domain/core/wording';
import { assessmentsOf, type AssessmentType, type CourseOutline } from '@stepwell/domain/courses/outline';
import { extraProofSchema, RENEWAL_MONTHS, type Terms } from '@stepwell/domain/teams/assignment';
import { LATE_JOINER_DAYS } from '@stepwell/domain/teams/rounds';
import { RENEWAL_NOTICE_DAYS } from '@stepwell/domain/teams/standing';
import { useController, type Control } from 'react-hook-form';
import { useHasModel } from '../../../hooks/ai/useAiConsent';
import { Chip } from '../../kit/Chip';
import { Choice } from '../../kit/Choice';
import { Row, Stack } from '../../kit/Layout';
import { Section } from '../../kit/Section';
import { ASSESSMENT_LOOKS } from '../../pathways/assessmentLooks';
import { renewalPeriod } from '../teamWords';
import { DueDateField, PeopleField } from './TermFields';

const PROOF_DETAILS = {
  scenario: 'What they would do in a situation at work. You sign off each one.',
  portfolio: 'Evidence from their own work. You sign off each one.',
  practical: 'A task with a checklist. You sign off each one.',
};

const MARKED_BY_AI = 'AI may mark a first written answer. You sign off the rest, and any in doubt.';

interface TermsFormProps {
  teamId: string;
  outlines: CourseOutline[];
  control: Control<Terms>;
}

export function TermsForm({ teamId, outlines, control }: TermsFormProps) {
  const hasModel = useHasModel();
  const dueDate = useController({ control, name: 'dueDate' });
  const people = useController({ control, name: 'memberIds' });
  const { field: renewal } = useController({ control, name: 'renewMonths' });
  const { field: proof } = useController({ control, name: 'extraProof' });
  const howMany = (type: AssessmentType) =>
    outlines.flatMap((outline) => assessmentsOf(outline)).filter((one) => one.type === type).length;
  const extras = extraProofSchema.options.filter(howMany);
  const always = howMany('quiz') > 0 ? countOf(howMany('quiz'), 'quiz', 'quizzes') : 'the last assessment';
  const forEveryone = people.field.value === null;

  return (
    <Stack gap="xl">
      <DueDateField outlines={outlines} {...dueDate} />
      <Section
        title="Renew after"
        detail={`People get the training again ${RENEWAL_NOTICE_DAYS} days before their pass expires.`}
      >
        <Row wrap gap="sm" role="radiogroup" aria-label="Renew after">
          {[null, ...RENEWAL_MONTHS].map((months) => (
            <Chip
              key={months}
              role="radio"
              label={months ? renewalPeriod(months) : 'No renewal'}
              selected={renewal.value === months}
              onPress={() => renewal.onChange(months)}
            />
          ))}
        </Row>
      </Section>
      <Section
        title="What they must pass"
        detail={`Everyone does the lessons and passes ${always}. You can ask for more.`}
      >
        {extras.map((type) => {
          const { name, ...look } = ASSESSMENT_LOOKS[type];
          return (
            <Choice
              key={type}
              role="checkbox"
              {...look}
              title={countOf(howMany(type), name.toLowerCase())}
              detail={type === 'scenario' && hasModel ? MARKED_BY_AI : PROOF_DETAILS[type]}
              selected={proof.value.includes(type)}
              onPress={() => proof.onChange(toggled(proof.value, type))}
            />
          );
        })}
      </Section>
      <Section title="Who it is for">
        <Stack role="radiogroup" aria-label="Who it is for">
          <Choice
            role="radio"
            icon="people"
            hue="blue"
            title="Everyone"
            detail={`People who join on a later day get it too, with at least ${LATE_JOINER_DAYS} days to finish.`}
            selected={forEveryone}
            onPress={() => people.field.onChange(null)}
          />
          <Choice
            role="radio"
            icon="person"
            hue="purple"
            title="Chosen people"
            selected={!forEveryone}
            onPress={() => people.field.onChange(people.field.value ?? [])}
          />
        </Stack>
        {!forEveryone && <PeopleField teamId={teamId} {...people} />}
      </Section>
    </Stack>
  );
}
