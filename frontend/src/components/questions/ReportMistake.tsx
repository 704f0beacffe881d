import { zodResolver } from '@hookform/resolvers/zod';
import { mistakeReportSchema, type MistakeReport } from '@stepwell/domain/courses/callables';
import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useReportMistake, type Reported } from '../../hooks/session/useReportMistake';
import { radius, space } from '../../theme/metrics';
import { Button } from '../kit/Button';
import { Icon } from '../kit/Icon';
import { Row } from '../kit/Layout';
import { ErrorNotice } from '../kit/Notice';
import { Sheet } from '../kit/Sheet';
import { Text } from '../kit/Text';
import { useToast } from '../kit/Toast';
import { Touchable } from '../kit/Touchable';
import { DictationField } from '../voice/DictationField';

const noteSchema = mistakeReportSchema.pick({ note: true });

type ReportMistakeProps =
  | (Pick<MistakeReport, 'courseId' | 'part'> & { questionId?: string | null })
  | Exclude<Reported, { courseId: string }>;

/** A quiet link that opens the form. What was typed is kept if the sheet is closed. */
export function ReportMistake(about: ReportMistakeProps) {
  const reported: Reported = 'courseId' in about ? { ...about, questionId: about.questionId ?? null } : about;
  const [open, setOpen] = useState(false);
  const toast = useToast();
  const report = useReportMistake();
  const { control, handleSubmit, reset } = useForm({
    resolver: zodResolver(noteSchema),
    defaultValues: { note: '' },
  });
  const { field, fieldState } = useController({ control, name: 'note' });

  function onSuccess() {
    setOpen(false);
    reset();
    toast.show('Thank you. Your report is saved.');
  }
  const send = handleSubmit(({ note }) => report.mutate({ ...reported, note }, { onSuccess }));

  return (
    <>
      <Touchable
        label="Report a mistake"
        onPress={() => setOpen(true)}
        style={{
          alignSelf: 'flex-start',
          maxWidth: '100%',
          paddingHorizontal: space.xs,
          borderRadius: radius.sm,
        }}
      >
        <Row gap="xs">
          <Icon name="flag-outline" size={14} tone="quiet" />
          <Text variant="caption" tone="quiet">
            Report a mistake
          </Text>
        </Row>
      </Touchable>
      {open && (
        <Sheet
          title="Report a mistake"
          onClose={() => setOpen(false)}
          footer={<Button label="Send report" busy={report.isPending} onPress={() => void send()} />}
        >
          <Text tone="quiet">
            {'courseId' in about ? 'Lessons and questions' : 'This page'} can have mistakes. Your report helps
            us to correct them for everyone.
          </Text>
          <DictationField
            label="What is wrong?"
            hint="Do not include personal details."
            lines={3}
            value={field.value}
            onChangeText={field.onChange}
            error={fieldState.error?.message}
          />
          <ErrorNotice error={report.error} />
        </Sheet>
      )}
    </>
  );
}
